import { createHash } from 'node:crypto'

/** Random choices that follow from the labels alone. */
export const randomFrom = (...labels) => {
	let draws = 0
	const fraction = () =>
		createHash('sha256')
			.update(`${labels} ${(draws += 1)}`)
			.digest()
			.readUInt32BE() /
		2 ** 32
	const between = (min, max) => min + Math.floor(fraction() * (max - min + 1))
	return {
		between,
		chance: (probability) => fraction() < probability,
		oneOf: (items) => items[between(0, items.length - 1)],
		/** One of `[weight, value]` pairs. */
		weighted(pairs) {
			let left = fraction() * pairs.reduce((sum, [weight]) => sum + weight, 0)
			return pairs.find(([weight]) => (left -= weight) < 0)[1]
		},
	}
}
