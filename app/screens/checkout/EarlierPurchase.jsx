import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { attemptEnded } from '../../store/purchases'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import EmptyState from '../../ui/EmptyState'
import Fact from '../../ui/Fact'
import ItemRow from '../../ui/ItemRow'
import Screen from '../../ui/Screen'
import { leavePurchase } from './purchase'

const ICONS = { paid: 'circle-check', bought: 'bag-shopping', pending: 'hourglass-half', refunded: 'rotate-left' }

/** Stands in for a buying screen, to tell of an order that exists already. Buying another takes a deliberate tap. */
const EarlierPurchase = ({ purchase: { order, outcome, isFromAttempt }, onBuyAnother }) => {
	const { t, money, moment } = useI18n()
	const navigation = useNavigation()
	const dispatch = useDispatch()
	const pending = outcome === 'pending' && pendingPaymentOf(order)

	const acknowledge = () => isFromAttempt && dispatch(attemptEnded(order.productId))
	const open = () => {
		if (pending) leavePurchase(navigation, ROUTES.PAYMENT, { paymentId: pending.id })
		else leavePurchase(navigation, ROUTES.ORDER, { orderId: order.id })
		acknowledge()
	}
	const buyAnother = () => {
		onBuyAnother?.()
		acknowledge()
	}

	const footer = (
		<>
			<Button title={t(pending ? 'payment.seePayment' : 'payment.seeOrder')} onPress={open} />
			<Button variant="secondary" title={t('checkout.earlier.buyAnother')} onPress={buyAnother} />
		</>
	)
	return (
		<Screen footer={footer}>
			<EmptyState
				icon={ICONS[outcome]}
				title={t(`checkout.earlier.${outcome}.title`)}
				text={t(`checkout.earlier.${outcome}.text`)}
			/>
			<Card>
				<ItemRow
					imageUrl={order.productImageUrl}
					name={order.qty > 1 ? `${order.qty} × ${order.productName}` : order.productName}
					detail={moment(order.createdAt)}
				/>
				<Fact label={t('payment.order')} value={order.ref} />
				{pending ? <Fact label={t('payment.status.pending')} value={money(pending.amount)} tone="warning" /> : null}
				{order.paidTotal > 0 ? (
					<Fact label={t('checkout.earlier.amountPaid')} value={money(order.paidTotal)} tone="success" />
				) : null}
			</Card>
		</Screen>
	)
}

export default EarlierPurchase
