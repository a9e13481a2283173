import { sql } from 'kysely'
import { isHistory, nextDueDateOf } from '#rules'
import { prepare, prepareOne, slotsFor } from '../db/prepared.js'
import { asId, jsonb } from '../db/values.js'
import { found } from '../http/refusal.js'

/** The query for one order, narrowed to its buyer unless staff ask, who give null. */
export const orderQuery = (db, { id, userId }) =>
	db
		.selectFrom('orders')
		.selectAll('orders')
		.where('orders.id', '=', id)
		.where('orders.userId', '=', sql`coalesce(${userId}, orders.user_id)`)

const selectLocked = prepareOne((db, $) => orderQuery(db, $).forNoKeyUpdate())

/** The order under its lock, or a 404. Every change to an order or its money happens under this lock. */
export const lockOrder = async (db, id, userId) => found(await selectLocked(db, { id: asId(id), userId }), 'order')

const CHANGING = slotsFor('status', 'cancelReason', 'paidTotal', 'writtenOff', 'deliveredOn', 'nextDueOn', 'inHistory')

const updateOrder = prepare((db, $) =>
	db
		.updateTable('orders')
		.set({ ...CHANGING, timeline: jsonb($.timeline) })
		.where('id', '=', $.id),
)

/** Writes a change to a locked order, with its timeline and the columns that lists filter on. */
export const saveOrder = async ({ db, now }, order, changes) => {
	const saved = { ...order, ...changes }
	if (saved.status !== order.status) saved.timeline = [...order.timeline, { status: saved.status, at: now }]
	Object.assign(saved, { nextDueOn: nextDueDateOf(saved), inHistory: isHistory(saved) })
	await updateOrder(db, { ...saved, timeline: JSON.stringify(saved.timeline) })
	return saved
}
