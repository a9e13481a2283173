import { isCancelled } from '#rules'
import { addEntry } from '../ledger/entries.js'
import { standingDirectPayments } from '../ledger/statements.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { saveOrder } from '../orders/store.js'
import { bookReversal, lockDirectPayment } from './direct.js'

// A buyer whose payment stays pending may show staff the operator's SMS, and staff then record the transfer as a direct
// payment. When the payment succeeds after all, the transfer must still count once. Hold the reference's lock.

/** Reverses the direct payment that has a successful payment's transaction id. Returns undefined if none has. */
export const reverseSameTransfer = async (tx, { operator, transactionId }) => {
	const match = await standingDirectPayments(tx.db, operator, transactionId).selectAll().executeTakeFirst()
	if (!match) return undefined
	const { order, direct, refund } = await lockDirectPayment(tx.db, match)
	// A refund that someone has taken may already be on its way, so it stands.
	const isRefunded = Boolean(refund && (refund.status === 'sent' || refund.takenBy))
	const saved = await bookReversal(tx, { order, direct, refund: isRefunded ? undefined : refund }, { replaced: true })
	await notify(tx, [orderNotice(order, 'direct_replaced', { amount: direct.amount })])
	return { order: saved, amount: direct.amount, hasEnded: isRefunded || Boolean(order.closedAs) }
}

/**
 * Prepares a locked order for a payment that has just succeeded. Returns the order as it now is, and the amount that
 * is still to be settled. An order that was closed or refunded with this transfer counted takes it again, because
 * refunding it as a surplus would give it away.
 */
export const replaceDirectPayment = async (tx, order, payment, source) => {
	const reversal = await reverseSameTransfer(tx, payment)
	if (reversal?.order.id !== order.id) return { order, amount: payment.amount }
	if (!reversal.hasEnded) return { order: reversal.order, amount: payment.amount }
	const applied = Math.min(reversal.amount, payment.amount)
	const paidTotal = isCancelled(order) ? 0 : reversal.order.paidTotal + applied
	await addEntry(tx, 'applied', applied, source)
	return { order: await saveOrder(tx, reversal.order, { paidTotal }), amount: payment.amount - applied }
}
