import { arrearsOf, catchUpAmountOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { minutesReserved } from '../../helpers/reservation'
import { useIsOnline } from '../../hooks/useIsOnline'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Notice from '../../ui/Notice'
import PendingNotice from '../payment/PendingNotice'

/** What asks for the buyer's attention: a cancellation, a pending payment, a reservation running out, arrears. */
const OrderNotices = ({ order, now }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	const pending = pendingPaymentOf(order)
	const arrears = arrearsOf(order, now)
	const minutes = minutesReserved(order, now)
	// A payment may have started since this copy was read, and a copy from the disk lists none.
	const knowsPayments = isOnline && Boolean(order.payments)
	const unpaidText = knowsPayments ? t('orders.reserved', { minutes }) : t('orders.unpaidWhenLastRead')
	const catchUp = () =>
		navigation.navigate(ROUTES.PAY, { orderId: order.id, amount: catchUpAmountOf(order, now), editable: true })

	return (
		<>
			<Notice tone="accent" text={order.cancelReason && t(`orders.cancelled.${order.cancelReason}`)} />
			<PendingNotice order={order} payment={pending} now={now} />
			<Notice tone="warning" icon="clock" text={order.status === 'awaiting_payment' && !pending && unpaidText} />
			<Notice
				text={arrears.amount > 0 && t('orders.arrears', arrears)}
				action={{ title: t('orders.payArrears'), disabled: !isOnline, onPress: catchUp }}
			/>
		</>
	)
}

export default OrderNotices
