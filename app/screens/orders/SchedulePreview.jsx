import { paidCountOf } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import InstallmentRow from '../../ui/InstallmentRow'
import LinkRow from '../../ui/LinkRow'
import Section from '../../ui/Section'

const ROWS = 6

/** The installments around the next one due, starting with the last one paid. */
const SchedulePreview = ({ order, now, onOpen }) => {
	const { t } = useI18n()
	const paid = paidCountOf(order)
	const first = Math.max(1, Math.min(paid, order.count - ROWS + 1))
	const indexes = Array.from({ length: Math.min(ROWS, order.count) }, (_, offset) => first + offset)
	return (
		<Section title={t('orders.schedule.title')} note={t('orders.schedule.progress', { paid, total: order.count })}>
			<Card>
				{indexes.map((index) => (
					<InstallmentRow key={index} order={order} index={index} now={now} />
				))}
				{order.count > ROWS ? (
					<LinkRow title={t('orders.schedule.seeAll', { total: order.count })} onPress={onOpen} />
				) : null}
			</Card>
			{order.deliveredOn ? null : (
				<Text variant="caption" tone="muted">
					{t('orders.schedule.estimated')}
				</Text>
			)}
		</Section>
	)
}

export default SchedulePreview
