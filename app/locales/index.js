import { formatAmount, formatDay, formatMoney } from '@installment-shopping/rules'
import i18n from 'i18next'
import { initReactI18next } from 'react-i18next'
import { deviceLanguage } from '../device/language'
import * as en from './en'
import * as fr from './fr'

// On Hermes, which has no plural rules, i18next takes `_one` for 1 and `_other` for the rest. French differs only
// at 0, so no string is given a count of 0.
i18n.use(initReactI18next).init({
	resources: { fr: { translation: { ...fr } }, en: { translation: { ...en } } },
	lng: deviceLanguage(),
	fallbackLng: false,
	initAsync: false,
	interpolation: { escapeValue: false },
})

// A string can say {{total, money}}, {{total, amount}} or {{dueDate, day}}.
i18n.services.formatter.add('money', formatMoney)
i18n.services.formatter.add('amount', formatAmount)
i18n.services.formatter.add('day', formatDay)

export default i18n
