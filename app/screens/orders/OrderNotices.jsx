import { isCancelled, isKnownOrder, MINUTE, toEpochMs } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { minutesReserved } from '../../helpers/reservation'
import { useI18n } from '../../hooks/useI18n'
import { useUnpaidStage } from '../../hooks/useUnpaidStage'
import { ROUTES } from '../../routes'
import Notice from '../../ui/Notice'
import PendingNotice from '../payment/PendingNotice'

const JUST_PAID = 10 * MINUTE

const findNewPayment = ({ payments = [] }, paidPaymentId, now) =>
	payments.find(
		({ id, status, createdAt }) =>
			status === 'success' && (id === paidPaymentId || now - toEpochMs(createdAt) < JUST_PAID),
	)

const wasDeliveryUndone = ({ status, timeline }) =>
	status === 'out_for_delivery' && timeline.at(-2)?.status === 'delivered'

const explainEnd = (order, t) => {
	if (isCancelled(order)) return t([`orders.cancelled.${order.cancelReason}`, 'orders.cancelled.other'])
	if (order.closedAs) return t([`orders.closed.${order.closedAs}`, 'orders.closed.other'])
	if (wasDeliveryUndone(order)) return t(`orders.deliveryUndone.${order.mode === 'credit' ? 'credit' : 'cash'}`)
	return null
}

/** What asks for the buyer's attention: a new receipt, how the order ended, a pending payment, its 30 minutes. */
const OrderNotices = ({ order, paidPaymentId, now }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const unpaidStage = useUnpaidStage(order, now)
	const paid = !isCancelled(order) && !order.closedAs && findNewPayment(order, paidPaymentId, now)
	const seeReceipt = () => navigation.navigate(ROUTES.RECEIPT, { paymentId: paid.id })
	const unpaidText = t(`orders.unpaid.${unpaidStage}`, { minutes: minutesReserved(order, now) })

	return (
		<>
			<Notice tone="warning" text={!isKnownOrder(order) && t('orders.needsUpdate')} />
			<Notice
				tone="success"
				text={paid && t('orders.justPaid', { amount: paid.amount })}
				action={{ title: t('orders.seeReceipt'), onPress: seeReceipt }}
			/>
			<Notice tone="accent" text={explainEnd(order, t)} />
			{unpaidStage === 'waiting' ? null : <PendingNotice order={order} payment={pendingPaymentOf(order)} now={now} />}
			<Notice tone="warning" icon="clock" text={unpaidStage && unpaidStage !== 'pending' && unpaidText} />
		</>
	)
}

export default OrderNotices
