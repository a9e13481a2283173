import { sql } from 'kysely'
import { isCancelled } from '#rules'
import { found, Refusal } from '../http/refusal.js'
import { cancelLocked } from './cancel.js'
import { lockOrder } from './store.js'

const findPendingPayment = (db, orderId) =>
	db
		.selectFrom('payments')
		.select('id')
		.where('orderId', '=', orderId)
		.where(sql`status = 'pending'`)
		.executeTakeFirst()

/**
 * Cancels the unpaid order that a new one replaces. It runs in the new order's transaction, so the stock passes from
 * one to the other, and a refusal of the new one keeps the old.
 */
export const cancelReplacedOrder = async (tx, userId, { replaces, productId }) => {
	const order = await lockOrder(tx.db, replaces, userId)
	// Only for the same product: locking two products in one transaction could deadlock.
	found(order.productId === productId, 'order')
	if (isCancelled(order)) return
	if (order.status !== 'awaiting_payment' || (await findPendingPayment(tx.db, order.id))) {
		throw new Refusal(409, 'cannot_replace', { orderId: order.id })
	}
	await cancelLocked(tx, order, 'replaced')
}
