import { balanceOf, isHistory, nextDueDateOf } from '#rules'
import { asId, asJson } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { markPaidRemindersRead } from '../notifications/inbox.js'

/** The query for one order. With a `userId`, it finds only that buyer's order. */
export const orderQuery = (db, { id, userId }) => {
	const query = db.selectFrom('orders').selectAll('orders').where('orders.id', '=', asId(id))
	return userId ? query.where('orders.userId', '=', userId) : query
}

/** Locks an order and returns it, or throws a 404. Every change to an order or its money happens under this lock. */
export const lockOrder = async (db, id, userId) =>
	found(await orderQuery(db, { id, userId }).forNoKeyUpdate().executeTakeFirst(), 'order')

/** Refuses a staff action that was decided on amounts which have since changed. Each is checked only if given. */
export const checkAmountsSeen = (order, { expectedPaid = order.paidTotal, expectedBalance = balanceOf(order) }) => {
	const amounts = { paidTotal: order.paidTotal, balance: balanceOf(order) }
	if (expectedPaid !== amounts.paidTotal || expectedBalance !== amounts.balance) {
		throw new Refusal(409, 'amount_changed', amounts)
	}
}

/** Writes a change to a locked order, with its timeline and the columns that lists filter on. */
export const saveOrder = async ({ db, now }, order, changes) => {
	const saved = { ...order, ...changes }
	if (saved.status !== order.status) saved.timeline = [...order.timeline, { status: saved.status, at: now }]
	const derived = { nextDueOn: nextDueDateOf(saved), inHistory: isHistory(saved) }
	await db
		.updateTable('orders')
		.set({ ...changes, ...derived, timeline: asJson(saved.timeline) })
		.where('id', '=', order.id)
		.execute()
	if (order.nextDueOn && order.nextDueOn !== derived.nextDueOn)
		await markPaidRemindersRead(db, { ...saved, ...derived })
	return { ...saved, ...derived }
}
