import { dueNowOf, hasSchedule, nextDueDateOf, nextPaymentOf, previewSettling } from '@installment-shopping/rules'
import { useI18n } from '../../hooks/useI18n'
import { useShortDays } from '../../hooks/useShortDays'
import Card from '../../ui/atoms/Card'
import Fact from '../../ui/Fact'

/** Which installments an amount will settle, what comes next, and what will be left. */
const SettlingPreview = ({ order, amount, now }) => {
	const { t, money } = useI18n()
	const { shortDay } = useShortDays(now)
	const { completed, partial, balance } = previewSettling(order, amount)
	// The app cannot tell how a frequency that it does not know is settled.
	if (!hasSchedule(order)) return null
	const count = completed && completed.last - completed.first + 1
	const settled = { ...order, paidTotal: order.paidTotal + amount }
	const nextDueOn = nextDueDateOf(settled)
	const dueNowAfter = dueNowOf(settled, now)
	return (
		<Card aria-live="polite">
			{completed ? (
				<Fact
					label={t('pay.preview.range', { ...completed, count })}
					value={t('pay.preview.settled', { count })}
					tone="success"
				/>
			) : null}
			{partial ? (
				<Fact
					label={t('pay.preview.range', { first: partial.index, count: 1 })}
					value={t('pay.preview.partial', partial)}
					tone="warning"
				/>
			) : null}
			{dueNowAfter > 0 ? <Fact label={t('pay.preview.stillDue')} value={money(dueNowAfter)} tone="danger" /> : null}
			{nextDueOn && dueNowAfter === 0 ? (
				<Fact
					label={t('pay.preview.next')}
					value={`${money(nextPaymentOf(settled).amount)} ${t('orders.onDay', { day: shortDay(nextDueOn) })}`}
				/>
			) : null}
			<Fact label={t('pay.preview.balance')} value={money(balance)} />
		</Card>
	)
}

export default SettlingPreview
