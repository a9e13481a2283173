import { UTCDateMini } from '@date-fns/utc/date/mini'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { fr } from 'date-fns/locale/fr'
import { DAY, HOUR, MINUTE } from './limits.js'

// A day is a UTC calendar day written YYYY-MM-DD. A moment is a Date, an ISO string or epoch milliseconds.
const LOCALES = { fr, en: enUS }
const inUtc = (moment) => new UTCDateMini(moment)

/** Epoch milliseconds of a moment, or of a day's start. */
export const timeOf = (moment) => new Date(moment).getTime()

/** The moment a length of time after another. */
export const after = (moment, milliseconds) => new Date(timeOf(moment) + milliseconds)

/** The calendar day on which a moment falls in Côte d'Ivoire. */
export const dayOf = (moment) => new Date(moment).toISOString().slice(0, 10)

/** Due date number `index`. Months count from the start each time, so February shortens only itself. */
export const dueDateOf = (startDay, frequency, index) =>
	dayOf(frequency === 'daily' ? after(startDay, index * DAY) : addMonths(inUtc(startDay), index))

/** How many due dates fall on or before a day, without walking the schedule. */
export const dueDatesThrough = (startDay, frequency, day) => {
	if (day <= startDay) return 0
	if (frequency === 'daily') return (timeOf(day) - timeOf(startDay)) / DAY
	const months = differenceInCalendarMonths(inUtc(day), inUtc(startDay))
	return dueDateOf(startDay, frequency, months) <= day ? months : months - 1
}

const LATE_AFTER = DAY - MINUTE

/** An unpaid installment is late from 23:59:00 on its date. */
export const lateMomentOf = (dueDate) => after(dueDate, LATE_AFTER)

/** The latest due date that is already late at that moment. */
export const lastLateDay = (now) => dayOf(after(now, -LATE_AFTER))

/** 08:00 on a daily due date, or on the eve of a monthly one. */
export const reminderMomentOf = (dueDate, frequency) => after(dueDate, 8 * HOUR - (frequency === 'daily' ? 0 : DAY))

/** "6 févr. 2027" or "6 Feb 2027", whatever the device's time zone. */
export const formatDay = (day, language) => format(inUtc(day), 'd MMM yyyy', { locale: LOCALES[language] })

/** The day and the time of day in Côte d'Ivoire. */
export const formatMoment = (moment, language) => `${formatDay(moment, language)}, ${format(inUtc(moment), 'HH:mm')}`
