import { OPERATORS } from '#rules'
import { createPace } from './pacing.js'

/** The operators that have an adapter. Each one's is the file in this folder that has its name. */
export const REAL_OPERATORS = Object.keys(OPERATORS).filter((operator) => !OPERATORS[operator].isDemoOnly)

const ADAPTER_MODULES = new Map()
for (const operator of REAL_OPERATORS) ADAPTER_MODULES.set(operator, await import(`./${operator}.js`))

/**
 * The operators that the environment configures, and what is wrong with any that it half configures. `common` holds
 * `publicUrl`, and may set `timeout`.
 */
export const configureOperators = (env, common) => {
	const configured = { operators: {}, problems: [] }
	for (const [operator, { readSettings, createAdapter }] of ADAPTER_MODULES) {
		const { settings, problems } = readSettings(env, common.publicUrl)
		configured.problems.push(...problems)
		if (!settings || problems.length > 0) continue
		const options = { ...settings, ...common }
		configured.operators[operator] = { ...createAdapter(options), pace: createPace(options) }
	}
	return configured
}
