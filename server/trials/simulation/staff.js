import { isBilling, nextStatusesOf } from '#rules'
import { ok } from '../../testing/driver.js'
import { payQueuedRefunds, refundHeldMoney } from '../testing/backOffice.js'
import { addTo, expectEqual } from '../testing/facts.js'
import { newPhone, pickOpenOrder } from './buyers.js'
import { decide, pickRecentPayment } from './payers.js'

/** The reason that staff give wherever one is asked for. */
export const REASON = 'Seen with the buyer'

/** Makes a call that only the owner may. A clerk sometimes tries it first. */
export const callOwnerOnly = async (world, method, path, body) => {
	if (world.random.chance(0.2)) {
		expectEqual((await world.asClerk(method, path, body)).status, 403, `The answer to a clerk’s ${method} ${path}`)
		world.count('staff: clerk refused')
	}
	return world.asOwner(method, path, body)
}

const moveOrder = async (world) => {
	const order = await pickOpenOrder(world)
	if (!order) return
	const choices = nextStatusesOf(order)
	const status = world.random.chance(0.1) ? choices.at(-1) : choices.find((choice) => choice !== 'cancelled')
	if (!status) return
	await ok(world.asClerk('POST', `/orders/${order.id}/status`, { status, from: order.status }))
	if (status !== 'delivered') return
	world.delivered.push(order)
	if (!isBilling(order) || !world.random.chance(0.5)) return
	world.orders = world.orders.filter(({ id }) => id !== order.id)
	world.unpaidCredits.push(order)
}

// The stock that staff last saw is long out of date, so only the difference may count.
const restock = async (world) => {
	const product = world.random.oneOf(world.products)
	const added = world.random.between(1, 30)
	const change = { stockSeen: 5, stock: 5 + added, cashPrice: world.random.between(5000, 300_000) }
	Object.assign(product, await ok(world.asClerk('PATCH', `/products/${product.id}`, change)))
	addTo(world.facts.supplied, product.id, added)
}

// The payer acts while the operator's answer is on its way, so the answer arrives out of date.
const askAgain = async (world) => {
	const payment = pickRecentPayment(world)
	if (!payment) return
	world.whileReplyTravels = () => decide(world, payment, { late: world.random.chance(0.3) })
	await world.asClerk('POST', `/payments/${payment.id}/ask`)
	world.whileReplyTravels = null
}

const changeNumber = async (world) => {
	const buyer = world.random.oneOf(world.buyers)
	const phone = newPhone(world)
	await ok(callOwnerOnly(world, 'PATCH', `/buyers/${buyer.id}`, { phone, reason: REASON }))
	expectEqual((await world.call('GET', '/me', { token: buyer.token })).status, 401, 'The answer to the old phone')
	buyer.phone = phone
	await buyer.signIn()
	world.count('staff: changed number')
}

const changeCeiling = async (world) => {
	const { random, buyers } = world
	const buyer = buyers.find(({ ceiling }) => ceiling === 0) ?? random.oneOf(buyers)
	const creditCeiling = random.oneOf([null, null, null, 0, random.between(50_000, 3_000_000)])
	await ok(callOwnerOnly(world, 'PATCH', `/buyers/${buyer.id}`, { creditCeiling, reason: REASON }))
	buyer.ceiling = creditCeiling
}

const changeCreditPolicy = async (world) => {
	const { random } = world
	const settings = { creditWhileLate: random.chance(0.5), creditCeiling: random.between(500_000, 4_000_000) }
	await ok(callOwnerOnly(world, 'PATCH', '/settings', settings))
	world.settings = settings
}

/** The daily work of staff, by weight. */
export const STAFF_STEPS = [
	[10, moveOrder],
	[1, restock],
	[2, askAgain],
	[1, payQueuedRefunds],
	[0.5, refundHeldMoney],
	[0.3, changeNumber],
	[0.8, changeCeiling],
	[0.2, changeCreditPolicy],
]
