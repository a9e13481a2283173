import { fillMessage, problemText } from '#rules'
import en from './messages/en.js'
import fr from './messages/fr.js'

const MESSAGES = { fr, en }

/** A request that the shop turns down. Thrown inside a transaction, it also undoes what was begun. */
export class Refusal extends Error {
	constructor(status, code, details = {}) {
		super(code)
		Object.assign(this, { status, code, details })
	}

	/** The `{ error }` that goes to the caller, in their language. */
	bodyIn(language) {
		const { code, details } = this
		const own = MESSAGES[language][code]
		const text = own ? fillMessage(own, details) : problemText({ code, ...details }, language)
		// A form shows these under the field; on their own they must name it.
		const message = /^(field|amount)_/.test(code) && details.field ? `${details.field}: ${text}` : text
		return { error: { ...details, code, message } }
	}
}

const CONFLICTS = new Set([
	'order_cancelled',
	'order_closed',
	'nothing_owed',
	'not_a_confirmed_credit',
	'credit_late',
	'credit_ceiling',
])

/** Throws a problem that the rules found, if there is one. */
export const refuseProblem = (problem) => {
	if (!problem) return
	const { code, ...details } = problem
	throw new Refusal(CONFLICTS.has(code) ? 409 : 400, code, details)
}

/** The record, or a 404. Someone else's record is never found, so it answers the same. */
export const found = (record, what) => {
	if (!record) throw new Refusal(404, 'not_found', { what })
	return record
}
