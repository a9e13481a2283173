import { balanceOf, canReturn, canWriteOff, isSmallWriteOff } from '#rules'
import { releaseStock } from '../catalog/products.js'
import { updateRow } from '../db/rows.js'
import { Refusal } from '../http/refusal.js'
import { addEntry } from '../ledger/entries.js'
import { oweRefund } from '../ledger/refunds.js'
import { markPaidRemindersRead } from '../notifications/inbox.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { abandonPendingPayments } from './cancel.js'
import { saveOrder } from './store.js'

// The two ways in which an order ends with its balance unpaid. Both are final, and what was paid stays as it was.

/** Refuses any change to an order that was returned or written off. */
export const refuseClosed = ({ closedAs }) => {
	if (closedAs) throw new Refusal(409, 'order_closed', { closedAs })
}

const close = async (tx, order, changes) => {
	const closed = await saveOrder(tx, order, changes)
	await abandonPendingPayments(tx, order.id)
	await markPaidRemindersRead(tx.db, closed)
}

const findPendingPayment = (db, orderId) =>
	db
		.selectFrom('payments')
		.select('id')
		.where('orderId', '=', orderId)
		.where('status', '=', 'pending')
		.executeTakeFirst()

/** Gives up a locked order's balance. One of 500 or more also stops the buyer's credit, so lock the buyer first. */
export const writeOffBalance = async (tx, order, { author }) => {
	refuseClosed(order)
	if (!canWriteOff(order)) throw new Refusal(409, 'cannot_write_off')
	const amount = balanceOf(order)
	const isSmall = isSmallWriteOff(order)
	if (!isSmall) {
		const pending = await findPendingPayment(tx.db, order.id)
		if (pending) throw new Refusal(409, 'payment_pending', { paymentId: pending.id })
		await updateRow(tx.db, 'users', order.userId, { creditCeiling: 0 })
	}
	await close(tx, order, { closedAs: 'written_off', writtenOff: amount })
	await addEntry(tx, 'written_off', amount, { orderId: order.id, author })
	await notify(tx, [orderNotice(order, isSmall ? 'written_off' : 'credit_closed', { amount })])
}

/** Takes a locked order's goods back. `refund` is the part of what was paid that staff will send back by hand. */
export const takeReturn = async (tx, order, { refund, restock, author }) => {
	refuseClosed(order)
	if (!canReturn(order)) throw new Refusal(409, 'cannot_return')
	const { paidTotal } = order
	if (refund > paidTotal) throw new Refusal(400, 'refund_above_paid', { field: 'refund', paidTotal })
	const source = { orderId: order.id, author }
	await close(tx, order, { closedAs: 'returned', restocked: restock })
	await addEntry(tx, 'returned', balanceOf(order), source)
	if (refund > 0) await oweRefund(tx, 'returned', refund, source)
	await notify(tx, [orderNotice(order, 'returned', { refund })])
	if (restock) await releaseStock(tx.db, order.productId, order.qty)
}
