import { after, dayOf, daysBetween, monthsAfter, monthsBetween } from './dates.js'
import { DAY, HOUR } from './limits.js'

/** All that differs from one frequency of installments to another, shortest period first. */
export const FREQUENCY_RULES = {
	daily: {
		productField: 'allowedDailyDays',
		maxCount: 730,
		periodsAYear: 365,
		reminderDaysBefore: 0,
		// How many installments Pay offers to add as "a week more".
		countInAWeek: 7,
		addPeriods: (day, count) => after(day, count * DAY),
		periodsBetween: daysBetween,
	},
	monthly: {
		productField: 'allowedMonthlyMonths',
		maxCount: 60,
		periodsAYear: 12,
		reminderDaysBefore: 1,
		countInAWeek: 0,
		addPeriods: monthsAfter,
		periodsBetween: monthsBetween,
	},
}

/** How often installments can fall. */
export const FREQUENCIES = Object.keys(FREQUENCY_RULES)

/** An installed app can meet a frequency that a later server added. It must not guess its dates. */
export const isKnownFrequency = (frequency) => FREQUENCIES.includes(frequency)

/** Due date number `index`. It is counted from the start each time, so February shortens only itself. */
export const dueDateOf = (startDay, frequency, index) => dayOf(FREQUENCY_RULES[frequency].addPeriods(startDay, index))

/** How many due dates fall on or before a day, without walking the schedule. */
export const dueDatesThrough = (startDay, frequency, day) => {
	if (day <= startDay) return 0
	const periods = FREQUENCY_RULES[frequency].periodsBetween(startDay, day)
	return dueDateOf(startDay, frequency, periods) <= day ? periods : periods - 1
}

/** 08:00 on a daily due date, or on the eve of a monthly one. */
export const reminderMomentOf = (dueDate, frequency) =>
	after(dueDate, 8 * HOUR - FREQUENCY_RULES[frequency].reminderDaysBefore * DAY)
