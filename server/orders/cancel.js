import { sql } from 'kysely'
import { canCancel, isCancelled } from '#rules'
import { releaseStock } from '../catalog/products.js'
import { transact } from '../db/transaction.js'
import { Refusal } from '../http/refusal.js'
import { refundApplied } from '../ledger/refunds.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { lockOrder, saveOrder } from './store.js'
import { recordAbandonedOrder } from './unpaidLimits.js'

/** Marks the order's pending payments, so that a job asks their operator about them and closes them if it can. */
export const abandonPendingPayments = async ({ db, now, announce }, orderId) => {
	const payments = await db
		.updateTable('payments')
		.set({ closeRequested: true, nextCheckAt: now })
		.where('orderId', '=', orderId)
		.where(sql`status = 'pending'`)
		.returning('operator')
		.execute()
	for (const { operator } of payments) announce('operatorWork', operator)
}

/** Cancels a locked order: the stock returns, and all that was paid is owed back. */
export const cancelLocked = async (tx, order, reason) => {
	if (order.status === 'awaiting_payment' && reason !== 'staff') await recordAbandonedOrder(tx, order)
	await refundApplied(tx, order.id)
	await abandonPendingPayments(tx, order.id)
	// The buyer is paying the new order at this moment, and "Order cancelled" would make them stop.
	if (reason !== 'replaced') await notify(tx, [orderNotice(order, 'cancelled', { reason, amount: order.paidTotal })])
	await saveOrder(tx, order, { status: 'cancelled', cancelReason: reason, paidTotal: 0, closedAs: null })
	await releaseStock(tx.db, order.productId, order.qty)
}

/** Cancels for a buyer, or for staff when no buyer is given. A second time changes nothing. */
export const cancelOrder = (shop, id, userId) =>
	transact(shop, async (tx) => {
		const order = await lockOrder(tx.db, id, userId)
		if (isCancelled(order)) return
		if (!canCancel(order)) throw new Refusal(409, 'cannot_cancel')
		await cancelLocked(tx, order, userId ? 'buyer' : 'staff')
	})
