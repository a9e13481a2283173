import { nextPaymentOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { isAwaitingApproval, pendingPaymentOf } from '../../helpers/pendingPayment'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'

/** The ways to pay an order that has a balance. While a payment awaits approval, the only way is to follow it. */
const OrderActions = ({ order, now }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const pending = pendingPaymentOf(order)
	const { kind, amount } = nextPaymentOf(order)
	const pay = (wish) => () => navigation.navigate(ROUTES.PAY, { orderId: order.id, ...wish })

	if (isAwaitingApproval(pending, now)) {
		return (
			<Button
				title={t('payment.seePayment')}
				onPress={() => navigation.navigate(ROUTES.PAYMENT, { paymentId: pending.id })}
			/>
		)
	}
	return (
		<>
			<OfflineNotice />
			<MoneyButton
				title={t(kind === 'installment' ? 'orders.payNext' : 'payment.payAmount', { amount })}
				onPress={pay()}
			/>
			{kind === 'installment' ? (
				<MoneyButton variant="secondary" title={t('orders.payAmount')} onPress={pay({ editable: true })} />
			) : null}
		</>
	)
}

export default OrderActions
