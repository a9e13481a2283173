import { splitFinanced } from './creditPlan.js'
import { dayOf, lastLateDay } from './dates.js'
import { dueDateOf, dueDatesThrough, isKnownFrequency } from './frequencies.js'
import { isBilling, isCancelled } from './orderStatus.js'

// Money always settles the oldest installment first, so the whole schedule follows from an order's terms and its
// paid total. Nothing here walks the schedule: a 730-day plan costs what a 3-month one does.

/** What the installments add up to. */
export const financedOf = (order) => order.creditTotal - order.downPayment

const splitOf = (order) => splitFinanced(financedOf(order), order.count)
const repaidOf = (order) => Math.max(0, order.paidTotal - order.downPayment)
const sumThrough = (order, index) => (index >= order.count ? financedOf(order) : splitOf(order).installment * index)

/** Whether the order has installments to show. */
export const hasSchedule = (order) =>
	order.mode === 'credit' && !isCancelled(order) && isKnownFrequency(order.frequency)

/** Whether its installments have dates, which delivery gives them. */
export const isDated = (order) => hasSchedule(order) && Boolean(order.deliveredOn)

/** How many installments are fully paid. */
export const paidCountOf = (order) =>
	repaidOf(order) >= financedOf(order)
		? order.count
		: Math.min(order.count - 1, Math.floor(repaidOf(order) / splitOf(order).installment))

/** How many installments, paid or not, are dated on or before a day. */
export const countDatedThrough = (order, day) =>
	isDated(order) ? Math.min(order.count, dueDatesThrough(order.deliveredOn, order.frequency, day)) : 0

/** How many installments, paid or not, are past their last minute. */
export const elapsedCountOf = (order, now) => countDatedThrough(order, lastLateDay(now))

/** What is still owed of installments 1 to `index`. */
export const unpaidThrough = (order, index) =>
	isBilling(order) ? Math.max(0, sumThrough(order, index) - repaidOf(order)) : 0

/** The amount of installment `index` (from 1) and the part of it that is paid. */
export const installmentAmountsOf = (order, index) => {
	const before = sumThrough(order, index - 1)
	const amount = sumThrough(order, index) - before
	return { amount, paidAmount: Math.min(amount, Math.max(0, repaidOf(order) - before)) }
}

const statusOf = ({ amount, paidAmount }, dueDate, today, lateDay) => {
	if (paidAmount === amount) return 'paid'
	if (dueDate && dueDate <= lateDay) return 'late'
	if (paidAmount > 0) return 'partial'
	return dueDate === today ? 'due' : 'upcoming'
}

const createInstallmentReader = (order, now) => {
	const today = dayOf(now)
	const lateDay = lastLateDay(now)
	return (index) => {
		const share = installmentAmountsOf(order, index)
		const dueDate = isDated(order) ? dueDateOf(order.deliveredOn, order.frequency, index) : null
		// What is left of a closed credit was not paid, but is never due or late.
		const status = statusOf(share, isBilling(order) ? dueDate : null, today, lateDay)
		return { id: `${order.id}.${index}`, orderId: order.id, index, dueDate, ...share, status }
	}
}

/** Installment `index` (from 1) as it stands at that moment. It has no date until delivery. */
export const installmentAt = (order, index, now) => createInstallmentReader(order, now)(index)

/** Every installment as it stands at that moment. */
export const buildSchedule = (order, now) => {
	const read = createInstallmentReader(order, now)
	return hasSchedule(order) ? Array.from({ length: order.count }, (_, position) => read(position + 1)) : []
}

/** The date to show for an installment: its own, or an estimate as if delivery were today. */
export const shownDateOf = (order, index, now) => dueDateOf(order.deliveredOn ?? dayOf(now), order.frequency, index)

/** A quote as the unpaid order it would become, so that the simulator shows the real schedule. */
export const buildDraftOrder = (quote) => ({
	...quote,
	id: 'draft',
	mode: 'credit',
	status: 'awaiting_payment',
	paidTotal: 0,
	writtenOff: 0,
	deliveredOn: null,
})
