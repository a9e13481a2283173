import { balanceOf } from '#rules'
import { ok } from '../../testing/driver.js'
import { expectEqual, expectRefusal } from '../testing/facts.js'
import { createOnce, pickOpenOrder, readOrder } from './buyers.js'
import { payAtTill } from './payers.js'
import { callOwnerOnly, REASON } from './staff.js'

const takesMoney = (order) => order?.mode === 'credit' && order.paidTotal > 0 && balanceOf(order) > 0

const sendDirect = (world, order, body, headers) =>
	world.asClerk('POST', `/orders/${order.id}/direct-payments`, body, headers)

const record = async (world, order, body, details) => {
	const { id } = await ok(createOnce(world, (headers) => sendDirect(world, order, body, headers)))
	const { paidTotal } = await readOrder(world, order)
	expectEqual(paidTotal, order.paidTotal + body.amount, `The paid total of ${order.ref} after a direct payment`)
	world.facts.directPayments.push({ id, order, orderId: order.id, amount: body.amount, ...details })
	if (!world.random.chance(0.1)) return
	const retyped = { ...body, amount: 1, reference: ` ${body.reference.toLowerCase()}` }
	expectRefusal(await sendDirect(world, order, retyped), 'reference_used', 'a reference recorded twice')
}

const randomAmount = ({ random }, order) => random.oneOf([balanceOf(order), random.between(1, balanceOf(order))])

const takeCash = async (world) => {
	const order = await pickOpenOrder(world)
	if (!takesMoney(order)) return
	await record(world, order, { amount: randomAmount(world, order), channel: 'cash', reference: `Slip ${world.step}` })
	world.count('staff: cash')
}

/** A buyer shows a transfer to the shop's Wave number. Wave's own callback for it comes later. */
const takeTransfer = async (world) => {
	const order = await pickOpenOrder(world)
	if (!takesMoney(order)) return
	const charge = payAtTill(world, randomAmount(world, order))
	await record(world, order, { amount: charge.taken, channel: 'wave', reference: charge.transactionId }, { charge })
	charge.isDirectPayment = true
	world.lateCallbacks.push({ operator: 'wave', callback: world.mocks.wave.callbackOf(charge), mustArrive: true })
	world.count('staff: transfer')
}

/** A buyer paid in the app, and shows the operator's SMS before the shop has heard. Staff record it by hand. */
const recordAppPayment = async (world) => {
	const { payment, charge } = world.random.oneOf(world.paid.slice(-2)) ?? {}
	if (!charge || charge.isRecordedByStaff || charge.stated || charge.taken !== charge.amount) return
	const order = await readOrder(world, payment.order)
	if (!takesMoney(order) || charge.taken > balanceOf(order)) return
	const body = { amount: charge.taken, channel: payment.operator, reference: charge.transactionId }
	const payments = world.shop.db.selectFrom('payments').select('status')
	const { status } = await payments.where('id', '=', payment.id).executeTakeFirst()
	if (status === 'success') {
		expectRefusal(await sendDirect(world, order, body), 'reference_used', 'the id of a successful payment')
		return
	}
	charge.isRecordedByStaff = true
	await record(world, order, body, { isReplaced: true })
	world.count('staff: payment recorded before its callback')
}

const reverse = async (world) => {
	const direct = world.random.oneOf(world.facts.directPayments.slice(-8))
	if (!direct || direct.isReplaced) return
	const before = await readOrder(world, direct.order)
	const reply = await callOwnerOnly(world, 'POST', `/direct-payments/${direct.id}/reverse`, { reason: REASON })
	const isCancelled = before.status === 'cancelled'
	if (!direct.isMistake && !isCancelled && world.facts.closings.has(before.id)) {
		expectRefusal(reply, 'order_closed', 'a reversal on a closed order')
	} else if (!direct.isMistake && direct.isHandedBack) {
		expectRefusal(reply, 'refund_already_sent', 'the reversal of a refunded payment')
	} else {
		await ok(reply)
		const removed = direct.isMistake || isCancelled ? 0 : direct.amount
		const { paidTotal } = await readOrder(world, before)
		expectEqual(paidTotal, before.paidTotal - removed, `The paid total of ${before.ref} after a reversal`)
		direct.isMistake = true
		if (direct.charge) direct.charge.isDirectPayment = false
		world.reopen(before)
		world.count('staff: reversal')
	}
}

/** What staff do with money that comes outside the app, by weight. */
export const DIRECT_PAYMENT_STEPS = [
	[3, takeCash],
	[1.5, takeTransfer],
	[3, recordAppPayment],
	[0.7, reverse],
]
