import { isHistory, nextDueDateOf } from '#rules'
import { asId, asJson } from '../db/values.js'
import { found } from '../http/refusal.js'

/** The query for one order, narrowed to its buyer unless staff ask. */
export const orderQuery = (db, id, userId) =>
	db
		.selectFrom('orders')
		.selectAll('orders')
		.where('orders.id', '=', asId(id))
		.$if(userId !== undefined, (query) => query.where('orders.userId', '=', userId))

/** The order under its lock, or a 404. Every change to an order or its money happens under this lock. */
export const lockOrder = async (db, id, userId) =>
	found(await orderQuery(db, id, userId).forNoKeyUpdate().executeTakeFirst(), 'order')

/** Writes a change to a locked order, with its timeline and the columns that lists filter on. */
export const saveOrder = async ({ db, now }, order, changes) => {
	const changed = { ...order, ...changes }
	const { status, cancelReason, paidTotal, writtenOff, deliveredOn } = changed
	const timeline = status === order.status ? order.timeline : [...order.timeline, { status, at: now }]
	const derived = { nextDueOn: nextDueDateOf(changed), inHistory: isHistory(changed) }
	await db
		.updateTable('orders')
		.set({ status, cancelReason, paidTotal, writtenOff, deliveredOn, timeline: asJson(timeline), ...derived })
		.where('id', '=', order.id)
		.execute()
	return { ...changed, timeline, ...derived }
}
