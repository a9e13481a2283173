import { dayOf, daysBetween } from './dates.js'
import { dueDateOf } from './frequencies.js'
import { balanceOf, isBilling, isConfirmed } from './orderStatus.js'
import { countDatedThrough, elapsedCountOf, isDated, paidCountOf, unpaidThrough } from './schedule.js'

// Where a credit stands at one moment. The app, the server and the console all read these figures from here.

const dateOf = (order, index) => dueDateOf(order.deliveredOn, order.frequency, index)

/** What is unpaid of the late installments, and how many they are. */
export const arrearsOf = (order, now) => {
	const elapsed = elapsedCountOf(order, now)
	const amount = elapsed && unpaidThrough(order, elapsed)
	return { amount, count: amount && elapsed - paidCountOf(order) }
}

/** The arrears plus what is unpaid of today's installment. Paying it keeps the credit from turning late tonight. */
export const dueNowOf = (order, now) => {
	const dated = countDatedThrough(order, dayOf(now))
	return dated && unpaidThrough(order, dated)
}

/** The due date of the oldest unpaid installment, or null when nothing is dated and owed. */
export const nextDueDateOf = (order) =>
	isDated(order) && isBilling(order) ? dateOf(order, paidCountOf(order) + 1) : null

/** The day on which the credit ends, or null before delivery. */
export const lastDueDateOf = (order) => (isDated(order) ? dateOf(order, order.count) : null)

/** The due date of the last installment that is fully paid, or null. */
export const paidThroughOf = (order) =>
	isDated(order) && paidCountOf(order) > 0 ? dateOf(order, paidCountOf(order)) : null

/** Days since the date of the oldest late installment. It is at least 1 from 23:59 on that date, and 0 before. */
export const daysLateOf = (order, now) =>
	arrearsOf(order, now).amount && Math.max(1, daysBetween(nextDueDateOf(order), dayOf(now)))

/** Null until the down payment succeeds, and after cancellation. */
export const creditStatusOf = (order, now) => {
	if (order.mode !== 'credit' || !isConfirmed(order)) return null
	if (balanceOf(order) === 0) return 'completed'
	return arrearsOf(order, now).amount > 0 ? 'late' : 'active'
}

/** The figures that the API gives with every order. */
export const standingOf = (order, now) => ({
	arrears: arrearsOf(order, now).amount,
	dueNow: dueNowOf(order, now),
	daysLate: daysLateOf(order, now),
	nextDueOn: nextDueDateOf(order),
	lastDueOn: lastDueDateOf(order),
})
