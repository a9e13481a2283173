import Joi from 'joi'

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/

const isPrivateChannel = ({ protocol, hostname }) =>
	protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname))

/** An address that keys or payers may be sent to. */
export const addressField = Joi.string().custom((value, helpers) =>
	URL.canParse(value) && isPrivateChannel(new URL(value))
		? value
		: helpers.message('{{#label}} must be an https:// address, or http:// on loopback'),
)

/** A key or an identifier, which may travel in a header. */
export const keyField = Joi.string()
	.pattern(/^[\x21-\x7e]+$/)
	.message('{{#label}} must hold no space or accented letter')

/**
 * Reads `{ setting: [VARIABLE, field] }` from the environment. `settings` is null when no variable is set or one is
 * wrong. A problem names its variable and never quotes the value.
 */
export const readSettings = (env, variables) => {
	const entries = Object.entries(variables).map(([setting, [name, field]]) => {
		const text = env[name]?.trim() || undefined
		return { setting, text, ...field.label(name).validate(text, { errors: { wrap: { label: false } } }) }
	})
	if (entries.every(({ text }) => text === undefined)) return { settings: null, problems: [] }
	const problems = entries.filter(({ error }) => error).map(({ error }) => `${error.message}.`)
	const settings = Object.fromEntries(entries.map(({ setting, value }) => [setting, value]))
	return { settings: problems.length > 0 ? null : settings, problems }
}
