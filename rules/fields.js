import Joi from 'joi'
import { parseAmount } from './money.js'
import { OPERATORS } from './operators.js'
import { parsePhone } from './phone.js'
import { BLANK_TEXT } from './typedText.js'

/** Turns a parser into a Joi rule whose error carries the parser's own problem. */
export const parsedBy = (parse) => (input, helpers) => {
	const { value, problem } = parse(input, helpers.state.ancestors[0])
	return problem ? helpers.error('any.invalid', { problem }) : value
}

// PostgreSQL cannot store NUL or half of a surrogate pair, and no other control character is worth keeping.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u

const storable = (text) => (UNSTORABLE.test(text) ? { problem: { code: 'field_control_characters' } } : { value: text })

/** Free text, trimmed and bounded. A text of only invisible characters counts as empty. */
export const textField = (max) => Joi.string().replace(BLANK_TEXT, '').trim().max(max).custom(parsedBy(storable))

/** An id. One that names nothing is a 404, not a validation error. */
export const idField = textField(64)

/** A phone number in any usual spelling, converted to +225 and ten digits. */
export const phoneField = Joi.string().max(64).custom(parsedBy(parsePhone))

/** One of the four operators. */
export const operatorField = Joi.string().valid(...Object.keys(OPERATORS))

const withAmounts = Joi.extend({
	type: 'number',
	base: Joi.number(),
	// Runs before Joi's own conversion, which would read "25.000" as 25.
	prepare: (input, helpers) => {
		if (typeof input !== 'string' || input === '') return undefined
		const { value, problem } = parseAmount(input)
		return problem ? { value: input, errors: helpers.error('any.invalid', { problem }) } : { value }
	},
})

/** Whole francs, as a number or as typed text. */
export const amountField = (min, max) => withAmounts.number().integer().min(min).max(max)
