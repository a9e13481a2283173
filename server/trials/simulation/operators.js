import { HOUR, MINUTE } from '#rules'
import { REAL_OPERATORS } from '../../operators/testing/index.js'
import { FAULT_NAMES } from '../../operators/testing/mockServer.js'
import { expectEqual } from '../testing/facts.js'
import { createMockedAdapter } from '../testing/mockedShop.js'
import { randomFrom } from '../testing/random.js'

const FAULT_RATE = 0.15
const FAULTS = [...FAULT_NAMES, [429, { code: 'too-many-requests' }], [403, { code: 'NOT_ALLOWED' }]]
const LONGEST_TROUBLES = [
	[6, 2 * HOUR],
	[2, 20 * HOUR],
	[1, 40 * HOUR],
]

/** The operator's trouble at this moment: `{ fault }` for an outage, `{ limit }` for a lowered rate limit, or none. */
export const findTrouble = (world, operator) => {
	const trouble = world.troubles.get(operator)
	return !world.isCalm && trouble?.until > world.clock.now() ? trouble : undefined
}

// A fault follows from the step, the payment and the route. A change in the number of calls then moves no other fault.
const chooseFault = (world, paymentId, route) => {
	const random = randomFrom(world.seed, world.step, world.numberFor(paymentId), route)
	if (world.isCalm || route === 'token' || !random.chance(FAULT_RATE)) return undefined
	const fault = random.oneOf(FAULTS)
	world.count(`operator: ${Array.isArray(fault) ? 'refusal' : fault}`)
	return fault
}

/** A real adapter whose mock misbehaves. The shop's calls come one at a time, except those that callbacks cause. */
export const createUnreliableAdapter = (world, mock, operator) => {
	const adapter = createMockedAdapter(mock, operator, world.timer)
	const documentedLimit = mock.rateLimit.max
	let current = null

	mock.faultFor = ({ name }) => {
		const trouble = findTrouble(world, operator)
		mock.rateLimit.max = trouble?.limit ?? documentedLimit
		// A hang would also end the other copies of a callback, in an order that differs from run to run.
		if (trouble?.fault) return current ? trouble.fault : 'error'
		// An early callback arrives during the start call, and is not spoiled.
		return current && (current.onlyRoute ?? name) === name ? chooseFault(world, current.paymentId, name) : undefined
	}

	const spoil = async (paymentId, call, onlyRoute) => {
		const refusedBefore = mock.rateLimit.refused
		current = { paymentId, onlyRoute }
		try {
			return await call()
		} finally {
			current = null
			if (mock.rateLimit.refused > refusedBefore)
				world.count(findTrouble(world, operator) ? 'operator: rate limit' : 'shop: too fast')
		}
	}

	return {
		...adapter,
		start: (payment, options) => spoil(payment.id, () => adapter.start(payment, options), 'start'),
		async status(payment, options) {
			const report = await spoil(payment.id, () => adapter.status(payment, options)).catch((error) => {
				world.facts.lastSilence.set(payment.id, options.now)
				throw error
			})
			await world.whileReplyTravels?.()
			return report
		},
		close: adapter.close && ((payment, options) => spoil(payment.id, () => adapter.close(payment, options))),
		refund: (owed, payment, options) => spoil(payment.id, () => adapter.refund(owed, payment, options)),
	}
}

/** The shop must never pass a rate limit that it was told of. */
export const checkPace = (world) =>
	expectEqual(world.events['shop: too fast'] ?? 0, 0, 'The number of calls over an operator’s documented limit')

const startTrouble = (world, event, trouble) => {
	const { random, clock } = world
	const until = clock.now().getTime() + random.between(10 * MINUTE, random.weighted(LONGEST_TROUBLES))
	world.troubles.set(random.oneOf(REAL_OPERATORS), { ...trouble, until })
	world.count(event)
}

/** What operators do unasked, by weight. */
export const OPERATOR_STEPS = [
	[0.5, (world) => startTrouble(world, 'operator: outage', { fault: world.random.oneOf(['hang', 'drop', 'error']) })],
	[0.4, (world) => startTrouble(world, 'operator: lower limit', { limit: world.random.between(1, 3) })],
]
