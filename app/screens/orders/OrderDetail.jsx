import { balanceOf, hasSchedule, isConfirmed } from '@installment-shopping/rules'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { RefreshControl } from 'react-native'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { minutesReserved } from '../../helpers/reservation'
import { useNow } from '../../hooks/useNow'
import { usePaymentPolling } from '../../hooks/usePaymentPolling'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useOrder } from '../../hooks/useRecord'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import IconButton from '../../ui/atoms/IconButton'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'
import RepaymentSummary from './RepaymentSummary'
import CancelOrder from './CancelOrder'
import DeliverySection from './DeliverySection'
import OrderActions from './OrderActions'
import OrderNotices from './OrderNotices'
import PaymentsSection from './PaymentsSection'
import RefundsSection from './RefundsSection'
import SchedulePreview from './SchedulePreview'
import Timeline from './Timeline'

/** One order. Statuses are computed from the shop's clock, so they are right offline and between two refreshes. */
const OrderDetail = ({ navigation, route }) => {
	const { orderId } = route.params
	const { t } = useI18n()
	const now = useNow()
	const isFocused = useIsFocused()
	const [order, query] = useOrder(orderId, { withPayments: isFocused })
	const pull = usePullToRefresh(query)
	usePaymentPolling(order && pendingPaymentOf(order)?.id, now)

	// The server cancels a lapsed order within a minute: ask at each tick of the clock until it has.
	const hasLapsed = order?.status === 'awaiting_payment' && minutesReserved(order, now) === 0
	const { refetch } = query
	useEffect(() => {
		if (hasLapsed && isFocused) refetch()
	}, [hasLapsed, isFocused, now, refetch])

	if (!order) return <WaitingScreen query={query} />
	const open = (name) => () => navigation.navigate(name, { orderId })
	const contactSupport = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.CHAT, params: { orderRef: order.ref } })

	return (
		<Screen
			title={order.ref}
			action={<IconButton icon="headset" tone="accent" label={t('orders.help')} onPress={contactSupport} />}
			refreshControl={<RefreshControl {...pull} />}
			footer={balanceOf(order) > 0 && !hasLapsed && <OrderActions order={order} now={now} />}
		>
			<RepaymentSummary order={order} now={now} />
			<OrderNotices order={order} now={now} />
			<RefundsSection order={order} />
			{isConfirmed(order) ? <Timeline order={order} /> : null}
			{hasSchedule(order) ? <SchedulePreview order={order} now={now} onOpen={open(ROUTES.ORDER_SCHEDULE)} /> : null}
			<PaymentsSection order={order} onOpen={open(ROUTES.ORDER_PAYMENTS)} />
			<DeliverySection order={order} />
			<Button variant="secondary" icon="headset" title={t('orders.contactSupport')} onPress={contactSupport} />
			<CancelOrder order={order} />
		</Screen>
	)
}

export default OrderDetail
