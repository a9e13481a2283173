import { draftOrderOf } from '@installment-shopping/rules'
import { useWords } from '../../hooks/useWords'
import ScheduleList from '../../ui/ScheduleList'
import Screen from '../../ui/Screen'

/** Every installment of the plan in the simulator. */
const PlanSchedule = ({ route }) => {
	const { t } = useWords()
	return (
		<Screen title={t('orders.schedule.title')} scroll={false}>
			<ScheduleList order={draftOrderOf(route.params)} />
		</Screen>
	)
}

export default PlanSchedule
