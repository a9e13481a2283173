import { formatShortDay } from '@installment-shopping/rules'
import { useI18n } from './useI18n'

const MONTH_LENGTH = 'YYYY-MM'.length

/** Dates for tight places: `shortDay` gives "13 mai", and `dayRange` "9 au 11 mai". Another year is spelled out. */
export const useShortDays = (now) => {
	const { t, language } = useI18n()
	const shortDay = (day) => formatShortDay(day, now, language)
	const dayRange = (first, last) => {
		if (first === last) return shortDay(last)
		const isOneMonth = first.slice(0, MONTH_LENGTH) === last.slice(0, MONTH_LENGTH)
		const from = isOneMonth ? shortDay(first).split(' ')[0] : shortDay(first)
		return t('orders.dayRange', { from, to: shortDay(last) })
	}
	return { shortDay, dayRange }
}
