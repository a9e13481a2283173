import Joi from 'joi'

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/

const isPrivateChannel = ({ protocol, hostname }) =>
	protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname))

/** A URL that keys or payers may be sent to. */
export const urlField = Joi.string().custom((value, helpers) =>
	URL.canParse(value) && isPrivateChannel(new URL(value))
		? value
		: helpers.message('{{#label}} must be an https:// URL, or http:// on loopback'),
)

/** A key or an identifier, which may travel in a header. */
export const keyField = Joi.string()
	.pattern(/^[\x21-\x7e]+$/)
	.message('{{#label}} must hold no space or accented letter')

const readText = (env, name) => env[name]?.trim() || undefined

/**
 * Reads `{ setting: [VARIABLE, field] }` from the environment. `settings` is null when a variable is wrong. A problem
 * names its variable and never quotes the value.
 */
export const readVariables = (env, variables) => {
	const settings = {}
	const problems = []
	for (const [setting, [name, field]] of Object.entries(variables)) {
		const { value, error } = field.label(name).validate(readText(env, name), { errors: { wrap: { label: false } } })
		if (error) problems.push(`${error.message}.`)
		settings[setting] = value
	}
	return { settings: problems.length > 0 ? null : settings, problems }
}

/** The same for a group that may be left out. With none of its variables set, there are no settings and no problems. */
export const readOptionalVariables = (env, variables) => {
	const isUsed = Object.values(variables).some(([name]) => readText(env, name))
	return isUsed ? readVariables(env, variables) : { settings: null, problems: [] }
}
