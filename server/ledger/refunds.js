import { insertRow } from '../db/rows.js'
import { dateTime, oneOf, nullable, record, text, integer } from '../http/schemas.js'
import { noticeOf, notify } from '../notifications/notify.js'
import { addEntry, sourceOf } from './entries.js'

export const refundReplySchema = record({
	id: text,
	paymentId: nullable(text),
	amount: integer,
	operator: nullable(text),
	// The number given for the payment. Anyone can pay an Orange link, so another wallet may have paid.
	walletNumber: nullable(text),
	status: oneOf(['owed', 'sent']),
	reason: oneOf(['cancelled', 'surplus', 'held']),
	createdAt: dateTime,
	sentAt: nullable(dateTime),
})

/** Books money as owed back to the wallet that paid it. The refund job sends it after the commit. */
export const oweRefund = async (tx, reason, amount, source) => {
	const { operatorRef, ...owner } = sourceOf(source)
	const refund = await insertRow(tx.db, 'refunds', { ...owner, reason, amount, nextTryAt: tx.now, createdAt: tx.now })
	await addEntry(tx, reason === 'held' ? 'hold_refunded' : reason, amount, source, refund.id)
	tx.announce('operatorWork', refund.operator)
	return refund
}

/** Owes back every franc applied to an order, one refund for each payment. */
export const refundApplied = async (tx, orderId) => {
	const entries = await tx.db
		.selectFrom('ledger')
		.selectAll()
		.where('orderId', '=', orderId)
		.where('kind', '=', 'applied')
		.orderBy('seq')
		.execute()
	for (const entry of entries) await oweRefund(tx, 'cancelled', entry.amount, entry)
}

/** Books a refund as sent and tells the buyer. Gives undefined if it was not owed. */
export const markRefundSent = async (tx, id, { transferId = null }) => {
	const refund = await tx.db
		.updateTable('refunds')
		.set({ status: 'sent', sentAt: tx.now, transferId, nextTryAt: null })
		.where('id', '=', id)
		.where('status', '=', 'owed')
		.returningAll()
		.executeTakeFirst()
	if (!refund) return undefined
	await addEntry(tx, 'refund_sent', refund.amount, { ...refund, operatorRef: transferId }, refund.id)
	const orders = await tx.db
		.selectFrom('orders')
		.select(['id', 'userId', 'ref', 'productName'])
		.where('id', '=', refund.orderId)
		.execute()
	await notify(
		tx,
		orders.map((order) => noticeOf(order, 'refund_sent', { amount: refund.amount })),
	)
	return refund
}
