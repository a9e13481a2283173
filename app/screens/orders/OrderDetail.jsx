import { hasSchedule, isBilling, isKnownStatus, MINUTE } from '@installment-shopping/rules'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { RefreshControl } from 'react-native'
import { useMarkOrderReadMutation } from '../../api/notificationsApi'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { minutesReserved } from '../../helpers/reservation'
import { useI18n } from '../../hooks/useI18n'
import { useIsOnline } from '../../hooks/useIsOnline'
import { useNow } from '../../hooks/useNow'
import { usePaymentPolling } from '../../hooks/usePaymentPolling'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useOrder } from '../../hooks/useRecord'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import IconButton from '../../ui/atoms/IconButton'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import CancelOrder from './CancelOrder'
import DeliverySection from './DeliverySection'
import OrderActions from './OrderActions'
import OrderNotices from './OrderNotices'
import PaymentsSection from './PaymentsSection'
import RefundsSection from './RefundsSection'
import RepaymentSummary from './RepaymentSummary'
import SchedulePreview from './SchedulePreview'
import ShareCredit from './ShareCredit'
import Timeline from './Timeline'

/** One order. Statuses are computed from the shop's clock, so they are right offline and between two refreshes. */
const OrderDetail = ({ navigation, route }) => {
	const { orderId, paidPaymentId } = route.params
	const { t } = useI18n()
	const now = useNow()
	const isOnline = useIsOnline()
	// While Pay covers this screen, a payment must not make it spend data.
	const isFocused = useIsFocused()
	const [order, query] = useOrder(orderId, { withPayments: isFocused })
	const pull = usePullToRefresh(query)
	const pending = pendingPaymentOf(order)
	usePaymentPolling(pending?.id, now)

	const [markOrderRead] = useMarkOrderReadMutation()
	useEffect(() => {
		if (isOnline) markOrderRead(orderId)
	}, [isOnline, markOrderRead, orderId])

	// The server cancels a lapsed order, or hears from the operator. In case that push is lost, ask each minute.
	const hasLapsed = order?.status === 'awaiting_payment' && minutesReserved(order, now) === 0
	const minute = Math.floor(now / MINUTE)
	const { refetch } = query
	useEffect(() => {
		if (hasLapsed && isFocused) refetch()
	}, [hasLapsed, isFocused, minute, refetch])

	if (!order) return <WaitingScreen query={query} />
	const open = (name) => () => navigation.navigate(name, { orderId })
	const contactSupport = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.CHAT, params: { orderRef: order.ref } })
	const hasActions = isKnownStatus(order.status) && isBilling(order) && (!hasLapsed || pending)
	const isDelivered = order.status === 'delivered'

	return (
		<Screen
			title={order.productName}
			action={<IconButton icon="headset" tone="accent" label={t('orders.help')} onPress={contactSupport} />}
			refreshControl={<RefreshControl {...pull} />}
			footer={hasActions && <OrderActions order={order} hasLapsed={hasLapsed} now={now} />}
		>
			<RepaymentSummary order={order} now={now} />
			<OrderNotices order={order} paidPaymentId={paidPaymentId} now={now} />
			<RefundsSection order={order} />
			{isDelivered ? null : <Timeline order={order} />}
			{hasSchedule(order) && isKnownStatus(order.status) ? (
				<SchedulePreview order={order} now={now} onOpen={open(ROUTES.ORDER_SCHEDULE)} />
			) : null}
			<PaymentsSection order={order} now={now} onOpen={open(ROUTES.ORDER_PAYMENTS)} />
			<DeliverySection order={order} />
			{isDelivered ? <Timeline order={order} /> : null}
			<ShareCredit order={order} now={now} />
			<Button variant="secondary" icon="headset" title={t('orders.contactSupport')} onPress={contactSupport} />
			<CancelOrder order={order} />
		</Screen>
	)
}

export default OrderDetail
