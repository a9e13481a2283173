import { sql } from 'kysely'
import { FAULT_NAMES } from '../../operators/testing/mockServer.js'
import { adapterOn } from '../testing/mockedShop.js'
import { randomFrom } from '../testing/random.js'

const FAULT_RATE = 0.15
const FAULTS = [...FAULT_NAMES, [429, { code: 'too-many-requests' }], [403, { code: 'NOT_ALLOWED' }]]

// The server's jobs call about many payments at once. For a seed to replay, a fault follows from the step, the
// payment and the route, never from the order of the calls. Tokens are shared, so they get none.
const faultOf = (world, paymentId, route) => {
	if (route === 'token') return undefined
	if (world.waitingItsTurn.has(paymentId)) return 'error'
	const random = randomFrom(world.seed, world.step, world.numberOf(paymentId), route)
	if (world.isCalm || !random.chance(FAULT_RATE)) return undefined
	const fault = random.oneOf(FAULTS)
	world.count(`operator: ${Array.isArray(fault) ? 'refusal' : fault}`)
	return fault
}

/** A real adapter whose mock misbehaves. Calls take turns, and a hang ends the deadline at once. */
export const unreliableAdapter = (world, mocks, operator) => {
	const mock = mocks[operator]
	let [deadline, turn] = [null, Promise.resolve()]
	mock.onHang = () => deadline.abort()
	const adapter = adapterOn(mocks, operator, { startTimer: () => (deadline ?? new AbortController()).signal })

	const spoiling = (paymentId, onlyRoute, call) => {
		const result = turn.then(() => {
			deadline = new AbortController()
			mock.faultFor = ({ name }) => ((onlyRoute ?? name) === name ? faultOf(world, paymentId, name) : undefined)
			return call().finally(() => {
				deadline = null
				mock.faultFor = () => undefined
			})
		})
		turn = result.catch(() => {})
		return result
	}

	return {
		...adapter,
		// An early callback arrives during the start call, and shares its deadline.
		start: (payment, options) => spoiling(payment.id, 'start', () => adapter.start(payment, options)),
		async status(payment, options) {
			const report = await spoiling(payment.id, null, () => adapter.status(payment, options))
			await world.whileReplyTravels?.()
			return report
		},
		close: adapter.close && ((payment, options) => spoiling(payment.id, null, () => adapter.close(payment, options))),
		refund: (owed, payment, options) => spoiling(payment.id, null, () => adapter.refund(owed, payment, options)),
	}
}

/**
 * Which of two payments on one order is refunded depends on which the shop hears of first. So that a seed replays,
 * the operator is down for the later one until the earlier is booked. The crash run lets such pairs race.
 */
export const takeTurnsOnEachOrder = async (world) => {
	world.waitingItsTurn.clear()
	if (world.unbooked.length < 2) return
	const ids = world.unbooked.map(({ id }) => id)
	const { rows } = await sql`
		select id from payments where id = any (${ids}::uuid[])
			and exists (select from ledger where order_id = payments.order_id and payment_id = payments.id)`.execute(world.shop.db)
	world.unbooked = world.unbooked.filter(({ id }) => !rows.some((row) => row.id === id))
	const orders = new Set()
	for (const { id, orderId } of world.unbooked) {
		if (orders.has(orderId)) world.waitingItsTurn.add(id)
		orders.add(orderId)
	}
}
