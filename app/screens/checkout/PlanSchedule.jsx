import { buildDraftOrder } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import ScheduleList from '../../ui/ScheduleList'
import Screen from '../../ui/Screen'

/** Every installment of the plan in the simulator. */
const PlanSchedule = ({ route }) => {
	const { t } = useI18n()
	return (
		<Screen title={t('orders.schedule.title')} scroll={false}>
			<ScheduleList order={buildDraftOrder(route.params)} />
		</Screen>
	)
}

export default PlanSchedule
