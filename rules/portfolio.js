import { after, dayOf, lastLateDay } from './dates.js'
import { DAY } from './limits.js'
import { dueDatesThrough } from './frequencies.js'

// What a shop is owed on all its delivered credits together.

/** The bands into which late credits are sorted, by days late. */
export const AGEING_BANDS = [
	{ minDays: 1, maxDays: 7 },
	{ minDays: 8, maxDays: 30 },
	{ minDays: 31, maxDays: 90 },
	{ minDays: 91, maxDays: null },
]

/** A credit is at least that many days late when its oldest unpaid installment is dated on or before this day. */
export const lastDayLateBy = (days, now) => (days === 1 ? lastLateDay(now) : dayOf(after(now, -days * DAY)))

const sumBy = (groups, field) => groups.reduce((sum, group) => sum + group[field], 0)

// The same rule as for one credit. It holds for sums because every credit of the group is behind on that day.
const sumUnpaidThrough = ({ deliveredOn, frequency, count, installments, repaid, outstanding }, day) => {
	const dated = dueDatesThrough(deliveredOn, frequency, day)
	return dated >= count ? outstanding : installments * dated - repaid
}

/**
 * Adds up groups of credits, so that a large shop need not read each one. Every group has `credits` (how many) and
 * their `outstanding` sum. `minDays` is null if they have nothing due, 0 if only today's installment is, or else
 * that of their ageing band. A group with something due shares `deliveredOn`, `frequency` and `count`, and has the
 * sums of its `installments` (one of each credit) and of what is `repaid` since the down payment.
 */
export const summarizePortfolio = (groups, now) => {
	const today = dayOf(now)
	const lateDay = lastLateDay(now)
	const due = groups
		.filter(({ minDays }) => minDays !== null)
		.map((group) => ({
			...group,
			dueNow: sumUnpaidThrough(group, today),
			arrears: group.minDays > 0 ? sumUnpaidThrough(group, lateDay) : 0,
		}))
	const ageing = AGEING_BANDS.map((band) => {
		const late = due.filter(({ minDays }) => minDays === band.minDays)
		return {
			...band,
			credits: sumBy(late, 'credits'),
			outstanding: sumBy(late, 'outstanding'),
			arrears: sumBy(late, 'arrears'),
		}
	})
	return {
		credits: sumBy(groups, 'credits'),
		outstanding: sumBy(groups, 'outstanding'),
		dueCredits: sumBy(due, 'credits'),
		dueNow: sumBy(due, 'dueNow'),
		lateCredits: sumBy(ageing, 'credits'),
		arrears: sumBy(ageing, 'arrears'),
		ageing,
	}
}
