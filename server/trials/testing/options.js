import { parseArgs } from 'node:util'

/** A trial's `--name N` options, each a whole number with a default. */
export const readCounts = (defaults) => {
	const options = Object.fromEntries(Object.keys(defaults).map((name) => [name, { type: 'string' }]))
	const given = Object.entries(parseArgs({ options }).values).map(([name, text]) => {
		if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} must be a whole number above 0, not "${text}".`)
		return [name, Number(text)]
	})
	return { ...defaults, ...Object.fromEntries(given) }
}
