import { formatAmount, formatDay, formatMoment, formatMoney } from '@installment-shopping/rules'
import { useLocaleState, useTranslate } from 'react-admin'

/** The catalogue and the rules' formats, in the console's language. Only held money can be in another currency. */
export const useI18n = () => {
	const [language] = useLocaleState()
	const t = useTranslate()
	return {
		language,
		t,
		// The three texts of a dialog, which stand under one key.
		question: (key, values) =>
			Object.fromEntries(['title', 'text', 'confirm'].map((part) => [part, t(`${key}.${part}`, values)])),
		money: (amount, currency = 'XOF') =>
			currency === 'XOF' ? formatMoney(amount, language) : `${formatAmount(amount, language)} ${currency}`,
		day: (day) => formatDay(day, language),
		moment: (moment) => formatMoment(moment, language),
	}
}
