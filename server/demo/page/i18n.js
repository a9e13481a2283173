// The server answers this URL with the rules' own file.
import { STATUS_LABELS } from '/demo/statusLabels.js'
import { MESSAGES } from './messages/index.js'

/** French, or English on an English browser, as in the app. */
export const language = navigator.language.startsWith('en') ? 'en' : 'fr'

/** The page's sentences. */
export const texts = { ...MESSAGES[language], statuses: STATUS_LABELS[language].order }

// The page has no build, so it cannot import the rules' formats, which need packages.
const dateFormat = (options) => (moment) =>
	new Date(moment).toLocaleString(language === 'en' ? 'en-GB' : 'fr', {
		timeZone: 'UTC',
		dateStyle: 'medium',
		...options,
	})

/** A day in Côte d'Ivoire. */
export const dayText = dateFormat()

/** A day and a time of day in Côte d'Ivoire. */
export const momentText = dateFormat({ timeStyle: 'short' })

/** An amount with its currency. */
export const moneyText = (amount) => `${amount.toLocaleString(language)}\u00a0FCFA`
