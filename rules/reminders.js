import { dueDateOf, lateMomentOf, reminderMomentOf, timeOf } from './dates.js'
import { elapsedCountOf, nextDueDateOf, paidCountOf, shareOf } from './schedule.js'

const firstOpenIndex = (order, now) => Math.max(paidCountOf(order), elapsedCountOf(order, now)) + 1

/**
 * The reminders of installments that are neither paid nor late, soonest first; the first one's moment may have
 * passed. The server and the phone both name a reminder by its `tag`, so it never shows twice.
 */
export const remindersOf = (order, now, limit) => {
	if (!nextDueDateOf(order)) return []
	const first = firstOpenIndex(order, now)
	return Array.from({ length: Math.min(limit, order.count - first + 1) }, (_, offset) => {
		const index = first + offset
		const dueDate = dueDateOf(order.deliveredOn, order.frequency, index)
		const { amount, paidAmount } = shareOf(order, index)
		const at = reminderMomentOf(dueDate, order.frequency)
		return { tag: `reminder:${order.id}:${index}`, orderId: order.id, index, dueDate, owed: amount - paidAmount, at }
	})
}

/** The reminder whose moment has come, if any, and the moment of the one after it. */
export const reminderStateOf = (order, now) => {
	const [first, second] = remindersOf(order, now, 2)
	const isDue = first && timeOf(first.at) <= timeOf(now)
	return { due: isDue ? first : null, nextAt: (isDue ? second : first)?.at ?? null }
}

/** The next moment at which another installment turns late if nothing is paid, or null. */
export const nextLateMomentOf = (order, now) => {
	const [first] = remindersOf(order, now, 1)
	return first ? lateMomentOf(first.dueDate) : null
}
