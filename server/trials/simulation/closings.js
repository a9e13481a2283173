import { balanceOf } from '#rules'
import { ok } from '../../testing/driver.js'
import { expectEqual, expectRefusal } from '../testing/facts.js'
import { pickOpenOrder, readOrder } from './buyers.js'
import { callOwnerOnly, REASON } from './staff.js'

// Enough to keep some buyers late, and few enough that their reminders do not slow the run.
const UNPAID_CREDITS_KEPT = 6

const hasPendingPayment = async ({ shop }, order) => {
	const pending = shop.db.selectFrom('payments').select('id').where('status', '=', 'pending')
	return Boolean(await pending.where('orderId', '=', order.id).executeTakeFirst())
}

const recordClosing = (world, order, detail, closing) => {
	expectEqual(detail.balance + detail.dueNow, 0, `What order ${order.ref} asks for after its closing`)
	world.facts.closings.set(order.id, { paidTotal: order.paidTotal, ...closing })
	world.count(`staff: ${closing.closedAs}`)
}

/** A credit that has long gone unpaid. Its buyer may still pay, if the write-off does not come first. */
const takeOldestUnpaid = (world) => {
	const order = world.unpaidCredits.shift()
	world.reopen(order)
	return readOrder(world, order)
}

const writeOff = async (world) => {
	const order = await (world.unpaidCredits.length > UNPAID_CREDITS_KEPT
		? takeOldestUnpaid(world)
		: pickOpenOrder(world))
	if (!order || order.paidTotal === 0 || balanceOf(order) === 0) return
	const path = `/orders/${order.id}/write-off`
	if (balanceOf(order) < 500) {
		recordClosing(world, order, await ok(world.asClerk('POST', path, {})), { closedAs: 'written_off' })
		return
	}
	if (order.status !== 'delivered') return
	const isPending = await hasPendingPayment(world, order)
	const reply = await callOwnerOnly(world, 'POST', path, { reason: REASON })
	if (isPending) {
		expectRefusal(reply, 'payment_pending', 'a write-off during a payment')
		return
	}
	recordClosing(world, order, await ok(reply), { closedAs: 'written_off' })
	order.buyer.ceiling = 0
}

/** One of the latest orders to be delivered, if it still is. It may be fully paid or closed. */
const pickDelivered = async (world) => {
	const known = world.random.oneOf(world.delivered.slice(-10))
	const order = known && (await readOrder(world, known))
	return order?.status === 'delivered' ? order : null
}

const takeReturn = async (world) => {
	const { random } = world
	const order = await pickDelivered(world)
	if (!order) return
	const refund = random.oneOf([0, order.paidTotal, random.between(1, order.paidTotal)])
	const restock = random.chance(0.5)
	const reply = await callOwnerOnly(world, 'POST', `/orders/${order.id}/return`, { refund, restock, reason: REASON })
	if (world.facts.closings.has(order.id)) expectRefusal(reply, 'order_closed', 'the return of a closed order')
	else recordClosing(world, order, await ok(reply), { closedAs: 'returned', refund, isRestocked: restock })
}

const undoDelivery = async (world) => {
	const order = await pickDelivered(world)
	if (!order) return
	const change = { status: 'out_for_delivery', from: 'delivered', reason: REASON }
	const reply = await callOwnerOnly(world, 'POST', `/orders/${order.id}/status`, change)
	if (world.facts.closings.has(order.id)) {
		expectRefusal(reply, 'order_closed', 'undoing the delivery of a closed order')
		return
	}
	const { dueNow, nextDueOn, paidTotal } = await ok(reply)
	expectEqual(`${dueNow} ${nextDueOn} ${paidTotal}`, `0 null ${order.paidTotal}`, 'What is due and paid after an undo')
	world.reopen(order)
	world.count('staff: undone delivery')
}

/** How staff end a credit, or take back a delivery, by weight. */
export const CLOSING_STEPS = [
	[2, writeOff],
	[0.6, takeReturn],
	[0.5, undoDelivery],
]
