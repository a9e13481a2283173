import { sql } from 'kysely'
import { after, MINUTE } from '#rules'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { bookStatement, matchesPayment } from '../ledger/statements.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { planNextCheck } from './checkTimes.js'
import { lockReference } from './direct.js'
import { reverseSameTransfer } from './sameTransfer.js'
import { settlePayment } from './settle.js'
import { findPayment } from './store.js'

// An operator can take a while to know of a request that it has accepted.
const UNKNOWN_MEANS_EXPIRED_AFTER = 10 * MINUTE

const serializeHandle = (report) => (report.handle ? JSON.stringify(report.handle) : null)

const keepFirstDetails = (db, { id, operator, handle, actionUrl = null, actionExpiresAt = null }) =>
	db
		.updateTable('payments')
		.set({
			handle: sql`coalesce(handle, ${handle})`,
			// A page belongs to its handle: one from a second start would take money that we could not ask about.
			actionUrl: sql`coalesce(action_url, case when coalesce(handle = ${handle}, true) then ${actionUrl} end)`,
			actionExpiresAt: sql`coalesce(action_expires_at, ${actionExpiresAt})`,
		})
		.where('id', '=', id)
		.where('operator', '=', operator)
		.returningAll()
		.executeTakeFirst()

const lockOrderOfPayment = (db, { id, operator }) =>
	db
		.selectFrom('orders')
		.selectAll()
		.where('id', '=', sql`(select order_id from payments where id = ${id} and operator = ${operator})`)
		.forNoKeyUpdate()
		.executeTakeFirst()

const failPayment = async (tx, order, payment, status, reason) => {
	if (payment.status !== 'pending') return payment
	// Send no notice for a payment that was replaced or whose order was cancelled.
	if (!payment.closeRequested) await notify(tx, [orderNotice(order, 'payment_failed', { reason })])
	const nextCheckAt = planNextCheck({ ...payment, status }, tx.now)
	return updateRow(tx.db, 'payments', payment.id, { status, failureReason: reason, nextCheckAt })
}

const readStatement = (operator, report) => {
	if (!Number.isSafeInteger(report.amount) || report.amount <= 0) throw new Error('A success came with no whole amount')
	const { reference, transactionId = null, amount, currency } = report
	return { operator, reference: String(reference), transactionId, amount, currency, handle: serializeHandle(report) }
}

/** A success for a payment that has already ended: a repeat, a late success, a correction or a second transaction. */
const recordLaterSuccess = async (tx, order, ended, statement) => {
	const isFirstId = ended.status === 'success' && !ended.transactionId && statement.transactionId
	const payment = isFirstId
		? await updateRow(tx.db, 'payments', ended.id, { transactionId: statement.transactionId })
		: ended
	if (isFirstId) await reverseSameTransfer(tx, payment)
	const { transactionId, shouldApply, hasChanged } = await bookStatement(tx, statement, payment)
	const booked = shouldApply ? await settlePayment(tx, order, payment, { ...statement, transactionId }) : payment
	// A correction looks the same as an old callback that came late, so the operator is asked which amount is true.
	return hasChanged ? updateRow(tx.db, 'payments', payment.id, { nextCheckAt: tx.now }) : booked
}

const recordSuccess = async (tx, order, payment, report) => {
	const ours = { reference: payment.id, orderId: order.id, paymentId: payment.id }
	const statement = { ...readStatement(payment.operator, report), ...ours }
	if (payment.status === 'pending') {
		if (matchesPayment(statement, payment)) return settlePayment(tx, order, payment, statement)
		await bookStatement(tx, statement, payment)
		return failPayment(tx, order, payment, 'failed', 'amount_mismatch')
	}
	return recordLaterSuccess(tx, order, payment, statement)
}

/**
 * The one place where a payment's status changes. Every verified report of an operator comes here, from a callback
 * or as the answer to our own call, in any order and any number of times. Returns the payment, if it is ours.
 */
export const recordReport = async (shop, operator, report) => {
	if (report.note) shop.log.warn({ operator }, report.note)
	const id = asId(report.reference)
	if (report.status === 'pending') {
		return keepFirstDetails(shop.db, { ...report, id, operator, handle: serializeHandle(report) })
	}
	return transact(shop, async (tx) => {
		if (report.status === 'success' && report.transactionId) await lockReference(tx.db, report.transactionId)
		const order = await lockOrderOfPayment(tx.db, { id, operator })
		if (!order) {
			if (report.status === 'success') await bookStatement(tx, readStatement(operator, report))
			return undefined
		}
		// Read after the lock, so that it shows what an earlier report has just written.
		const payment = await findPayment(tx.db, id)
		if (report.status === 'success') return recordSuccess(tx, order, payment, report)
		if (report.status === 'failed')
			return failPayment(tx, order, payment, 'failed', report.reason ?? 'operator_refused')
		if (report.status === 'expired') return failPayment(tx, order, payment, 'expired', report.reason ?? 'timed_out')
		const isOverdue = after(payment.createdAt, UNKNOWN_MEANS_EXPIRED_AFTER) <= tx.now
		return isOverdue ? failPayment(tx, order, payment, 'expired', 'operator_unavailable') : payment
	})
}
