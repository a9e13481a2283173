import { UTCDateMini } from '@date-fns/utc/date/mini'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { fr } from 'date-fns/locale/fr'
import { DAY, MINUTE } from './limits.js'

// A day is a UTC calendar day written YYYY-MM-DD. A moment is a Date, an ISO string or epoch milliseconds.
const LOCALES = { fr, en: enUS }
const inUtc = (moment) => new UTCDateMini(moment)

/** Epoch milliseconds of a moment, or of a day's start. */
export const toEpochMs = (moment) => new Date(moment).getTime()

/** The moment a length of time after another. */
export const after = (moment, milliseconds) => new Date(toEpochMs(moment) + milliseconds)

/** The calendar day on which a moment falls in Côte d'Ivoire. */
export const dayOf = (moment) => new Date(moment).toISOString().slice(0, 10)

/** Whether a text is a real calendar day of this millennium, written YYYY-MM-DD. */
export const isDay = (text) => /^2\d{3}-/.test(text) && !Number.isNaN(toEpochMs(text)) && dayOf(text) === text

/** The same day so many months later, or that month's last day. */
export const monthsAfter = (day, count) => addMonths(inUtc(day), count)

/** How many days the second day is after the first. */
export const daysBetween = (first, second) => (toEpochMs(second) - toEpochMs(first)) / DAY

/** How many months the second day's month is after the first's. */
export const monthsBetween = (first, second) => differenceInCalendarMonths(inUtc(second), inUtc(first))

const LATE_AFTER = DAY - MINUTE

/** An unpaid installment is late from 23:59:00 on its date. */
export const lateMomentOf = (dueDate) => after(dueDate, LATE_AFTER)

/** The latest due date that is already late at that moment. */
export const lastLateDay = (now) => dayOf(after(now, -LATE_AFTER))

// French writes the first day of a month as "1er".
const formatDate = (day, pattern, language) => {
	const text = format(inUtc(day), pattern, { locale: LOCALES[language] })
	return language === 'fr' ? text.replace(/^1 /, '1er ') : text
}

/** "6 févr. 2027" or "6 Feb 2027", whatever the device's time zone. */
export const formatDay = (day, language) => formatDate(day, 'd MMM yyyy', language)

/** "6 févr." in the current year, and the whole date in another. */
export const formatShortDay = (day, now, language) =>
	inUtc(day).getFullYear() === inUtc(now).getFullYear() ? formatDate(day, 'd MMM', language) : formatDay(day, language)

/** The time of day in Côte d'Ivoire. */
export const formatTime = (moment) => format(inUtc(moment), 'HH:mm')

/** The day and the time of day in Côte d'Ivoire. */
export const formatMoment = (moment, language) => `${formatDay(moment, language)}, ${formatTime(moment)}`
