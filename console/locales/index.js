import { LANGUAGES } from '@installment-shopping/rules'
import polyglotI18nProvider from 'ra-i18n-polyglot'
import adminEn from 'ra-language-english'
import adminFr from 'ra-language-french'
import en from './en/index.js'
import fr from './fr/index.js'

const MESSAGES = { fr: { ...adminFr, ...fr }, en: { ...adminEn, ...en } }

/** French by default. The shop's refusals arrive as sentences, which `allowMissing` lets through as they are. */
export const i18nProvider = polyglotI18nProvider(
	(language) => {
		document.documentElement.lang = language
		return MESSAGES[language]
	},
	LANGUAGES[0],
	LANGUAGES.map((locale) => ({ locale, name: MESSAGES[locale].languageName })),
	{ allowMissing: true },
)
