import { sql } from 'kysely'
import { balanceOf, settle } from '#rules'
import { updateRow } from '../db/rows.js'
import { addEntry } from '../ledger/entries.js'
import { oweRefund } from '../ledger/refunds.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { saveOrder } from '../orders/store.js'
import { recordApproval } from './limits.js'
import { replaceDirectPayment } from './sameTransfer.js'

const applyToOrder = async (tx, order, { applied, paidTotal, status }, source) => {
	const kind = status === order.status ? 'payment_received' : 'confirmed'
	const saved = await saveOrder(tx, order, { paidTotal, status })
	await addEntry(tx, 'applied', applied, source)
	await notify(tx, [orderNotice(order, kind, { amount: applied, balance: balanceOf(saved) })])
}

/** Marks a payment as a success, settles it on its locked order and returns it. What the order cannot take is owed back. */
export const settlePayment = async (tx, lockedOrder, payment, { transactionId, handle }) => {
	const source = {
		operator: payment.operator,
		operatorRef: transactionId,
		orderId: lockedOrder.id,
		paymentId: payment.id,
	}
	const succeeded = await updateRow(tx.db, 'payments', payment.id, {
		status: 'success',
		failureReason: null,
		nextCheckAt: null,
		transactionId,
		handle: sql`coalesce(handle, ${handle})`,
	})
	await recordApproval(tx.db, payment)
	const { order, amount } = await replaceDirectPayment(tx, lockedOrder, succeeded, source)
	const split = settle(order, { kind: payment.kind, amount })
	if (split.applied > 0) await applyToOrder(tx, order, split, source)
	if (split.surplus > 0) {
		await oweRefund(tx, 'surplus', split.surplus, source)
		await notify(tx, [orderNotice(order, 'refund_owed', { amount: split.surplus })])
	}
	return succeeded
}
