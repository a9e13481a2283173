import { insertRow } from '../db/rows.js'
import { dateTime, oneOf, nullable, record, text, integer } from '../http/schemas.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { addEntry, sourceOf, sourceOfDirectPayment } from './entries.js'

export const refundReplySchema = record({
	id: text,
	paymentId: nullable(text),
	directPaymentId: nullable(text),
	amount: integer,
	operator: nullable(text),
	// The number given for the payment. Anyone can pay an Orange link, so another wallet may have paid.
	walletNumber: nullable(text),
	status: oneOf(['owed', 'sent']),
	reason: oneOf(['cancelled', 'surplus', 'held', 'returned']),
	createdAt: dateTime,
	sentAt: nullable(dateTime),
})

const OPENING_ENTRIES = { cancelled: 'cancelled', surplus: 'surplus', held: 'hold_refunded', returned: 'return_refund' }

/**
 * Books money as owed back. The refund job sends it after the commit, to the wallet that paid. A direct payment or a
 * return has no such wallet, so staff send those by hand.
 */
export const oweRefund = async (tx, reason, amount, source) => {
	const { operatorRef, ...owner } = sourceOf(source)
	const isAutomatic = Boolean(owner.paymentId ?? owner.holdId)
	const sender = isAutomatic ? { nextTryAt: tx.now } : { queueReason: 'manual' }
	const refund = await insertRow(tx.db, 'refunds', { ...owner, ...sender, reason, amount, createdAt: tx.now })
	await addEntry(tx, OPENING_ENTRIES[reason], amount, source, refund.id)
	if (isAutomatic) tx.announce('operatorWork', refund.operator)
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
	const directPayments = await tx.db
		.selectFrom('directPayments')
		.selectAll()
		.where('orderId', '=', orderId)
		.where('reversedAt', 'is', null)
		.orderBy('seq')
		.execute()
	for (const direct of directPayments) await oweRefund(tx, 'cancelled', direct.amount, sourceOfDirectPayment(direct))
}

/** Books a refund as sent and tells the buyer. Gives undefined if it was not owed. */
export const markRefundSent = async (tx, id, { transferId = null, author }) => {
	const refund = await tx.db
		.updateTable('refunds')
		.set({ status: 'sent', sentAt: tx.now, transferId, nextTryAt: null })
		.where('id', '=', id)
		.where('status', '=', 'owed')
		.returningAll()
		.executeTakeFirst()
	if (!refund) return undefined
	await addEntry(tx, 'refund_sent', refund.amount, { ...refund, operatorRef: transferId, author }, refund.id)
	const orders = await tx.db
		.selectFrom('orders')
		.select(['id', 'userId', 'ref', 'productName'])
		.where('id', '=', refund.orderId)
		.execute()
	await notify(
		tx,
		orders.map((order) => orderNotice(order, 'refund_sent', { amount: refund.amount })),
	)
	return refund
}
