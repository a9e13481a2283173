import { sql } from 'kysely'
import { isCancelled } from '#rules'
import { addEntry } from '../ledger/entries.js'
import { noticeOf, notify } from '../notifications/notify.js'
import { saveOrder } from '../orders/store.js'
import { bookReversal, lockDirectPayment, lockReference, standingWithReference } from './direct.js'

// A buyer whose payment stays pending may show staff the operator's SMS, and staff then record the transfer as a direct
// payment. When the operator's own report comes, the transfer must still count once.

/** Reverses the direct payment that has a confirmed transfer's id, if one does. Call it before locking any order. */
export const replaceDirectPayment = async (tx, operator, { transactionId }) => {
	if (!transactionId) return
	await lockReference(tx.db, transactionId)
	const match = await standingWithReference(tx.db, operator, transactionId).selectAll().executeTakeFirst()
	if (!match) return
	const { order, direct, refund } = await lockDirectPayment(tx.db, match)
	if (direct.reversedAt) return
	// A refund that someone has taken may already be on its way, so it stands.
	const canWithdraw = refund?.status === 'owed' && !refund.takenBy
	await bookReversal(tx, { order, direct, refund: canWithdraw ? refund : undefined }, { replaced: true })
	await notify(tx, [noticeOf(order, 'direct_replaced', { amount: direct.amount })])
}

const findReversalAfterEnd = (db, order, { operator, operatorRef }) => {
	const entries = db.selectFrom('ledger').where('orderId', '=', order.id)
	const endings = isCancelled(order) ? ['cancelled'] : ['returned', 'written_off']
	return entries
		.select('amount')
		.where('kind', '=', 'direct_reversed')
		.where('operator', '=', operator)
		.where(sql`reference_key(operator_ref) = reference_key(${operatorRef})`)
		.where('seq', '>', entries.select(db.fn.min('seq').as('seq')).where('kind', 'in', endings))
		.executeTakeFirst()
}

/**
 * An order that has ended takes no money, except this: a transfer that was already counted, as a direct payment, when
 * the order was closed or refunded. Refunding it as a surplus would give it away. Returns the amount that was applied.
 */
export const takePlaceOfDirectPayment = async (tx, order, amount, source) => {
	const reversal = (isCancelled(order) || order.closedAs) && (await findReversalAfterEnd(tx.db, order, source))
	if (!reversal) return 0
	const applied = Math.min(reversal.amount, amount)
	if (!isCancelled(order)) await saveOrder(tx, order, { paidTotal: order.paidTotal + applied })
	await addEntry(tx, 'applied', applied, source)
	return applied
}
