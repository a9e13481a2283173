import { canWriteOff, isSmallWriteOff, nextStatusesOf } from '#rules'
import { ok } from '../../testing/driver.js'
import { payQueuedRefunds, refundHeldMoney } from '../testing/backOffice.js'
import { openOrder } from './buyers.js'
import { decide, recentPayment } from './payers.js'

const moveOrder = async (world) => {
	const order = await openOrder(world)
	if (!order) return
	if (canWriteOff(order) && isSmallWriteOff(order) && world.random.chance(0.5)) {
		world.count('staff: write-off')
		await ok(world.asStaff('POST', `/orders/${order.id}/write-off`, {}))
		return
	}
	const choices = nextStatusesOf(order)
	const status = world.random.chance(0.1) ? choices.at(-1) : choices.find((choice) => choice !== 'cancelled')
	if (status) await ok(world.asStaff('POST', `/orders/${order.id}/status`, { status }))
}

// The stock that staff last saw is long out of date, so only the difference may count.
const restock = async (world) => {
	const product = world.random.oneOf(world.products)
	const added = world.random.between(1, 30)
	const change = { stockSeen: 5, stock: 5 + added, cashPrice: world.random.between(5000, 300_000) }
	Object.assign(product, await ok(world.asStaff('PATCH', `/products/${product.id}`, change)))
	world.supplied.set(product.id, world.supplied.get(product.id) + added)
}

// The payer acts while the operator's answer is on its way, so the answer arrives out of date.
const askAgain = async (world) => {
	const payment = recentPayment(world)
	if (!payment) return
	world.whileReplyTravels = () => decide(world, payment, { late: world.random.chance(0.3) })
	await world.asStaff('POST', `/payments/${payment.id}/ask`)
	world.whileReplyTravels = null
}

/** What staff do, by weight. */
export const STAFF_STEPS = [
	[9, moveOrder],
	[1, restock],
	[2, askAgain],
	[1, payQueuedRefunds],
	[0.5, refundHeldMoney],
]
