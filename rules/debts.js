import { dayOf, toEpochMs } from './dates.js'
import { FREQUENCY_RULES, isKnownFrequency } from './frequencies.js'
import { LIMITS } from './limits.js'
import { balanceOf, isConfirmed, isKnownStatus } from './orderStatus.js'
import { countDatedThrough, elapsedCountOf, hasSchedule, paidCountOf, shownDateOf, unpaidThrough } from './schedule.js'
import { nextPaymentOf } from './settling.js'
import { dueNowOf, standingOf } from './standing.js'

// What the app shows a buyer of their debts, and the amounts that it offers to pay.

/** Whether these rules understand an order. An installed app can meet a status or a frequency from a later server. */
export const isKnownOrder = (order) =>
	isKnownStatus(order.status) && (order.mode === 'cash' || isKnownFrequency(order.frequency))

/** An order's standing and balance at that moment. An unknown order keeps the figures that the server last gave. */
export const debtOf = (order, now) => {
	if (isKnownOrder(order)) return { ...standingOf(order, now), balance: balanceOf(order) }
	const { arrears, dueNow, daysLate, nextDueOn, lastDueOn, balance } = order
	return { arrears, dueNow, daysLate, nextDueOn, lastDueOn, balance }
}

const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0)

// An unpaid order lapses within minutes, so it comes before every date. Orders with no date come last.
const urgencyOf = (order, now) => {
	if (order.status === 'awaiting_payment') return 0
	const { nextDueOn } = debtOf(order, now)
	return nextDueOn ? toEpochMs(nextDueOn) : Number.MAX_SAFE_INTEGER
}

/** The orders that await payment, then credits by their oldest unpaid date, then the rest, newest first. */
export const sortByUrgency = (orders, now) =>
	[...orders].sort(
		(one, other) =>
			urgencyOf(one, now) - urgencyOf(other, now) || toEpochMs(other.createdAt) - toEpochMs(one.createdAt),
	)

/**
 * All of a buyer's debts. `credits` are those with a balance, most urgent first, and `due` those with something due
 * now. `next` is the earliest date on which something is owed, with the credits owed on it and their total.
 */
export const summarizeDebts = (orders, now) => {
	const debt = (order) => debtOf(order, now)
	const credits = sortByUrgency(orders, now).filter(
		(order) => order.status !== 'awaiting_payment' && order.mode === 'credit' && debt(order).balance > 0,
	)
	const due = credits.filter((order) => debt(order).dueNow > 0)
	const day = credits[0] && debt(credits[0]).nextDueOn
	const soonest = credits.filter((order) => debt(order).nextDueOn === day)
	const amount = soonest.every(isKnownOrder) ? sumOf(soonest, (order) => nextPaymentOf(order).amount) : null
	return {
		credits,
		due,
		dueNow: sumOf(due, (order) => debt(order).dueNow),
		balance: sumOf(credits, (order) => debt(order).balance),
		next: credits.length > 0 ? { day, amount, credits: soonest } : null,
	}
}

/** What Pay starts with: all that is due now, or else the next payment, within what one payment can carry. */
export const suggestPayment = (order, now) => {
	const next = isKnownOrder(order) || !isConfirmed(order) ? nextPaymentOf(order) : null
	return Math.min(LIMITS.maxPayment, debtOf(order, now).dueNow || (next?.amount ?? 0))
}

/**
 * The amounts that Pay offers for a confirmed credit, smallest first, as `{ name, amount }`: `due` or `next`, `week`
 * on a daily plan, and `balance`. Those that one payment cannot carry give way to `limit`.
 */
export const listPaymentChoices = (order, now) => {
	if (!hasSchedule(order) || !nextPaymentOf(order)) return []
	const dueNow = dueNowOf(order, now)
	const { countInAWeek } = FREQUENCY_RULES[order.frequency]
	const coveredCount = Math.max(paidCountOf(order), countDatedThrough(order, dayOf(now)))
	const choices = [
		dueNow > 0 ? { name: 'due', amount: dueNow } : { name: 'next', amount: nextPaymentOf(order).amount },
		countInAWeek > 0 && { name: 'week', amount: unpaidThrough(order, coveredCount + countInAWeek) },
		{ name: 'balance', amount: balanceOf(order) },
	]
		.filter(Boolean)
		.map((choice) => (choice.amount > LIMITS.maxPayment ? { name: 'limit', amount: LIMITS.maxPayment } : choice))
	// Of two equal amounts, the later name says more.
	return choices.filter(({ amount }, position) => amount !== choices[position + 1]?.amount)
}

const SHORT_SCHEDULE = 6
const UPCOMING_ROWS = 2

/**
 * The rows of a schedule's preview, as runs of installments `{ first, last }`. The late ones are one run. A long
 * schedule shows only them or else the last one paid, today's, and the next two.
 */
export const foldSchedule = (order, now) => {
	const paid = paidCountOf(order)
	const elapsed = elapsedCountOf(order, now)
	const today = countDatedThrough(order, dayOf(now))
	const lastLate = unpaidThrough(order, elapsed) > 0 ? elapsed : paid
	const isToday = (index) => index === today && shownDateOf(order, index, now) === dayOf(now)
	const isShown = (index) =>
		order.count <= SHORT_SCHEDULE || isToday(index) || (index >= lastLate && index <= lastLate + UPCOMING_ROWS)
	return Array.from({ length: order.count }, (_, position) => position + 1)
		.filter((index) => isShown(index) && (index <= paid || index >= lastLate))
		.map((index) => ({ first: index === lastLate ? Math.min(index, paid + 1) : index, last: index }))
}
