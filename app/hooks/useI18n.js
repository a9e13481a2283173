import { formatAmount, formatDay, formatMoment, formatMoney, problemText } from '@installment-shopping/rules'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

/** `t`, and the rules' formatters bound to the buyer's language. */
export const useI18n = () => {
	const { t, i18n } = useTranslation()
	const { language } = i18n
	return useMemo(
		() => ({
			t,
			language,
			amount: (value) => formatAmount(value, language),
			money: (value) => formatMoney(value, language),
			day: (value) => formatDay(value, language),
			moment: (value) => formatMoment(value, language),
			problem: (problem) => (problem ? problemText(problem, language) : undefined),
			/** The message for a failed call: the server's own, if it sent one. */
			failure: (error) =>
				error.status && error.message ? error.message : t([`common.errors.${error.code}`, 'common.errors.unknown']),
		}),
		[t, language],
	)
}
