// Joi's own messages are never shown: they are in English, and some repeat the value, which may be a wallet number.
const PREFERENCES = { abortEarly: false, stripUnknown: { objects: true }, errors: { render: false } }

const CODES = {
	'any.required': 'field_required',
	'string.empty': 'field_required',
	'string.max': 'field_too_long',
	'array.max': 'field_too_many',
	'array.unique': 'field_repeated',
	'number.min': 'field_too_small',
	'number.max': 'field_too_large',
	'number.integer': 'field_not_whole',
	'number.base': 'field_not_number',
	'string.base': 'field_not_text',
	'any.only': 'field_not_listed',
}

const problemOf = ({ type, path, context }) => ({
	field: path[0] ?? 'body',
	...(context.problem ?? { code: CODES[type] ?? 'field_invalid', limit: context.limit, choices: context.valids }),
})

/** Checks input against a schema. Gives the cleaned `value` and `problems`, each with its `field` and `code`. */
export const validate = (schema, input) => {
	const { value, error } = schema.validate(input, PREFERENCES)
	return { value, problems: error?.details.map(problemOf) ?? [] }
}
