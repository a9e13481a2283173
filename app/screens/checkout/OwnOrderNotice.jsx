import { useNavigation } from '@react-navigation/native'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Notice from '../../ui/Notice'
import { toCheckoutParams } from './purchase'

/** Leads to the buyer's own recent order of a product. With `canCheckOut`, an unpaid one reopens its checkout. */
const OwnOrderNotice = ({ earlier: { isKnown, purchases, unpaid }, canCheckOut }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const order = purchases[0]?.order ?? unpaid
	if (!isKnown || !order) return null
	const action =
		canCheckOut && order === unpaid
			? { title: t('product.finish'), onPress: () => navigation.navigate(ROUTES.CHECKOUT, toCheckoutParams(order)) }
			: { title: t('payment.seeOrder'), onPress: () => navigation.navigate(ROUTES.ORDER, { orderId: order.id }) }
	const text = t(order === unpaid ? 'product.unpaidOrder' : 'product.recentOrder', { ref: order.ref })
	return <Notice tone="accent" text={text} action={action} />
}

export default OwnOrderNotice
