import { createMtn, MTN_REFUND_SETTINGS, MTN_SETTINGS } from './mtn.js'
import { createOrange, MAX_PUBLIC_URL_LENGTH, ORANGE_SETTINGS } from './orange.js'
import { createPace } from './pacing.js'
import { readOptionalVariables } from './settings.js'
import { createWave, WAVE_SETTINGS } from './wave.js'

const readMtn = (env) => {
	const payments = readOptionalVariables(env, MTN_SETTINGS)
	const refunds = readOptionalVariables(env, MTN_REFUND_SETTINGS)
	const problems = [...payments.problems, ...refunds.problems]
	if (refunds.settings && !payments.settings && problems.length === 0)
		problems.push('The MTN_REFUND_ keys also need MTN_SUBSCRIPTION_KEY, MTN_API_USER and MTN_API_KEY.')
	return { settings: payments.settings && { ...payments.settings, refunds: refunds.settings }, problems }
}

const readOrange = (env, publicUrl) => {
	const { settings, problems } = readOptionalVariables(env, ORANGE_SETTINGS)
	if (settings && publicUrl?.length > MAX_PUBLIC_URL_LENGTH)
		problems.push(`Orange needs a public address of at most ${MAX_PUBLIC_URL_LENGTH} characters.`)
	return { settings, problems }
}

const ADAPTERS = {
	orange: { read: readOrange, create: createOrange },
	mtn: { read: readMtn, create: createMtn },
	wave: { read: (env) => readOptionalVariables(env, WAVE_SETTINGS), create: createWave },
}

const withPace = (create, settings) => ({ ...create(settings), pace: createPace(settings) })

/**
 * The operators that the environment configures, and what is wrong with any that it half configures. `common` holds
 * `publicUrl`, and may set `timeout`.
 */
export const configureOperators = (env, common) => {
	const found = Object.entries(ADAPTERS).map(([id, { read, create }]) => ({
		id,
		create,
		...read(env, common.publicUrl),
	}))
	const ready = found.filter(({ settings, problems }) => settings && problems.length === 0)
	return {
		operators: Object.fromEntries(
			ready.map(({ id, create, settings }) => [id, withPace(create, { ...settings, ...common })]),
		),
		problems: found.flatMap(({ problems }) => problems),
	}
}
