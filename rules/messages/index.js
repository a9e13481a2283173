import en from './en.js'
import fr from './fr.js'

const MESSAGES = { fr, en }

/** Why a payment can fail, in terms that mean the same for every operator. */
export const FAILURE_REASONS = Object.keys(en.failures)

/** A catalogue entry is a sentence, or a function from details to one. */
export const fillMessage = (entry, details) => (typeof entry === 'function' ? entry(details) : entry)

/** A rule's problem as a sentence, the same under a form's field and in the server's refusal. */
export const problemText = (problem, language) => fillMessage(MESSAGES[language].problems[problem.code], problem)

/** A payment's `failureReason` in plain words. */
export const failureText = (reason, language) =>
	MESSAGES[language].failures[reason] ?? MESSAGES[language].failures.operator_refused
