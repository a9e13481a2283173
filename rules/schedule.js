import { splitFinanced } from './creditPlan.js'
import { dayOf, dueDateOf, dueDatesThrough, lastLateDay } from './dates.js'
import { balanceOf, isConfirmed } from './orderStatus.js'

// Money always settles the oldest installment first, so the whole schedule follows from an order's terms and its
// paid total. Nothing here walks the schedule: a 730-day plan costs what a 3-month one does.

const financedOf = (order) => order.creditTotal - order.downPayment
const splitOf = (order) => splitFinanced(financedOf(order), order.count)
const repaidOf = (order) => Math.max(0, order.paidTotal + order.writtenOff - order.downPayment)
const sumThrough = (order, index) => (index >= order.count ? financedOf(order) : splitOf(order).installment * index)

/** Whether the order has installments to show. */
export const hasSchedule = (order) => order.mode === 'credit' && order.status !== 'cancelled'

/** How many installments are fully paid. */
export const paidCountOf = (order) =>
	repaidOf(order) >= financedOf(order)
		? order.count
		: Math.min(order.count - 1, Math.floor(repaidOf(order) / splitOf(order).installment))

/** How many installments, paid or not, are past their last minute. */
export const elapsedCountOf = (order, now) =>
	order.deliveredOn ? Math.min(order.count, dueDatesThrough(order.deliveredOn, order.frequency, lastLateDay(now))) : 0

/** The amount of installment `index` (from 1) and the part of it that is paid. */
export const shareOf = (order, index) => {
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

const installmentReader = (order, now) => {
	const [today, lateDay] = [dayOf(now), lastLateDay(now)]
	return (index) => {
		const share = shareOf(order, index)
		const dueDate = order.deliveredOn ? dueDateOf(order.deliveredOn, order.frequency, index) : null
		const status = statusOf(share, dueDate, today, lateDay)
		return { id: `${order.id}.${index}`, orderId: order.id, index, dueDate, ...share, status }
	}
}

/** Installment `index` (from 1) as it stands at that moment. It has no date until delivery. */
export const installmentAt = (order, index, now) => installmentReader(order, now)(index)

/** Every installment as it stands at that moment. */
export const scheduleOf = (order, now) => {
	const read = installmentReader(order, now)
	return hasSchedule(order) ? Array.from({ length: order.count }, (_, position) => read(position + 1)) : []
}

/** The date to show for an installment: its own, or an estimate as if delivery were today. */
export const shownDateOf = (order, index, now) => dueDateOf(order.deliveredOn ?? dayOf(now), order.frequency, index)

/** What is unpaid of the late installments, and how many they are. */
export const arrearsOf = (order, now) => {
	const elapsed = hasSchedule(order) ? elapsedCountOf(order, now) : 0
	const amount = elapsed && Math.max(0, sumThrough(order, elapsed) - repaidOf(order))
	return { amount, count: amount && elapsed - paidCountOf(order) }
}

/** The due date of the oldest unpaid installment, or null when nothing is dated and owed. */
export const nextDueDateOf = (order) =>
	hasSchedule(order) && order.deliveredOn && balanceOf(order) > 0
		? dueDateOf(order.deliveredOn, order.frequency, paidCountOf(order) + 1)
		: null

/** Null until the down payment succeeds, and after cancellation. */
export const creditStatusOf = (order, now) => {
	if (order.mode !== 'credit' || !isConfirmed(order)) return null
	if (balanceOf(order) === 0) return 'completed'
	return arrearsOf(order, now).amount > 0 ? 'late' : 'active'
}

/** A quote as the unpaid order it would become, so that the simulator shows the real schedule. */
export const draftOrderOf = (quote) => ({
	...quote,
	id: 'draft',
	mode: 'credit',
	status: 'awaiting_payment',
	paidTotal: 0,
	writtenOff: 0,
	deliveredOn: null,
})
