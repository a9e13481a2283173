import { useOrder } from '../../hooks/useRecord'
import { useI18n } from '../../hooks/useI18n'
import ScheduleList from '../../ui/ScheduleList'
import Screen from '../../ui/Screen'
import WaitingScreen from '../../ui/WaitingScreen'

/** Every installment of an order. */
const OrderSchedule = ({ route }) => {
	const { t } = useI18n()
	const [order, query] = useOrder(route.params.orderId)
	if (!order) return <WaitingScreen title={t('orders.schedule.title')} query={query} />
	return (
		<Screen title={t('orders.schedule.title')} scroll={false}>
			<ScheduleList order={order} />
		</Screen>
	)
}

export default OrderSchedule
