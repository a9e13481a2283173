import { after, dayOf, lastLateDay, lateMomentOf, toEpochMs } from './dates.js'
import { dueDateOf, reminderMomentOf } from './frequencies.js'
import { DAY, HOUR, MINUTE } from './limits.js'
import { elapsedCountOf, paidCountOf, installmentAmountsOf } from './schedule.js'
import { arrearsOf, nextDueDateOf } from './standing.js'

const WEEK = 7 * DAY
const SMS_HOURS = { from: 9 * HOUR, until: 18 * HOUR }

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
		const { amount, paidAmount } = installmentAmountsOf(order, index)
		const at = reminderMomentOf(dueDate, order.frequency)
		return { tag: `reminder:${order.id}:${index}`, orderId: order.id, index, dueDate, owed: amount - paidAmount, at }
	})
}

/** The reminder whose moment has come, if any, and the moment of the one after it. */
export const findDueReminder = (order, now) => {
	const [first, second] = remindersOf(order, now, 2)
	const isDue = first && toEpochMs(first.at) <= toEpochMs(now)
	return { due: isDue ? first : null, nextAt: (isDue ? second : first)?.at ?? null }
}

/** When a late notice is next due if nothing is paid: as an installment turns late, and weekly while one is. */
export const nextLateMomentOf = (order, now) => {
	const [next] = remindersOf(order, now, 1)
	const inAWeek = arrearsOf(order, now).amount > 0 && dayOf(after(lastLateDay(now), WEEK))
	const [day] = [next?.dueDate, inAWeek].filter(Boolean).sort()
	return day ? lateMomentOf(day) : null
}

/** The hours, as `{ from, until }`, in which a late buyer can next get an SMS. They may have begun already. */
export const lateSmsHoursAt = (now) => {
	const day = dayOf(after(now, DAY - SMS_HOURS.until))
	return { from: after(day, SMS_HOURS.from), until: after(day, SMS_HOURS.until) }
}

/** When the SMS after this one may go. The seconds are dropped, or each week's would go a minute later. */
export const nextLateSmsMomentOf = (sentAt) => after(sentAt, WEEK - (toEpochMs(sentAt) % MINUTE))
