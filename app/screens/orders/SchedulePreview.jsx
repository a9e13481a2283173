import {
	arrearsOf,
	foldSchedule,
	isBilling,
	paidCountOf,
	paidThroughOf,
	shownDateOf,
} from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import { useShortDays } from '../../hooks/useShortDays'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import InstallmentRow from '../../ui/InstallmentRow'
import LinkRow from '../../ui/LinkRow'
import Section from '../../ui/Section'
import StatusRow from '../../ui/StatusRow'

const LateRun = ({ order, first, last, now }) => {
	const { t, money } = useI18n()
	const { dayRange } = useShortDays(now)
	const days = dayRange(shownDateOf(order, first, now), shownDateOf(order, last, now))
	return (
		<StatusRow
			title={money(arrearsOf(order, now).amount)}
			detail={`${t('orders.schedule.numbers', { first, last })} · ${days}`}
			badge={{ title: t('orders.installment.late'), tone: 'danger' }}
		/>
	)
}

/** The installments that matter now: the late ones as one row, today's, and the next. */
const SchedulePreview = ({ order, now, onOpen }) => {
	const { t } = useI18n()
	const { shortDay } = useShortDays(now)
	const runs = foldSchedule(order, now)
	const paidThrough = isBilling(order) && paidThroughOf(order)
	const note = paidThrough
		? t('orders.schedule.paidThrough', { day: shortDay(paidThrough) })
		: t('orders.schedule.progress', { paid: paidCountOf(order), total: order.count })
	return (
		<Section title={t('orders.schedule.title')} note={note}>
			<Card>
				{runs.map(({ first, last }) =>
					first < last ? (
						<LateRun key={last} order={order} first={first} last={last} now={now} />
					) : (
						<InstallmentRow key={last} order={order} index={last} now={now} />
					),
				)}
				{runs.length < order.count ? (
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
