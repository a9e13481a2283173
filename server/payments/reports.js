import { sql } from 'kysely'
import { after, balanceOf, MINUTE, settle } from '#rules'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { addEntry } from '../ledger/entries.js'
import { oweRefund } from '../ledger/refunds.js'
import { bookStatement, matchesPayment } from '../ledger/statements.js'
import { noticeOf, notify } from '../notifications/notify.js'
import { saveOrder } from '../orders/store.js'
import { nextCheckOf } from './checkTimes.js'
import { lockReference } from './direct.js'
import { recordApproval } from './limits.js'
import { replaceDirectPayment, reverseSameTransfer } from './sameTransfer.js'
import { findPayment, storedHandle } from './store.js'

// An operator can take a while to know of a request that it has accepted.
const UNKNOWN_MEANS_EXPIRED_AFTER = 10 * MINUTE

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

const markSuccess = (db, id, { transactionId, handle }) =>
	updateRow(db, 'payments', id, {
		status: 'success',
		failureReason: null,
		nextCheckAt: null,
		transactionId,
		handle: sql`coalesce(handle, ${handle})`,
	})

const fail = async (tx, order, payment, status, reason) => {
	if (payment.status !== 'pending') return payment
	// The buyer has already moved on from a payment that we asked to close.
	if (!payment.closeRequested) await notify(tx, [noticeOf(order, 'payment_failed', { reason })])
	const nextCheckAt = nextCheckOf({ ...payment, status }, tx.now)
	return updateRow(tx.db, 'payments', payment.id, { status, failureReason: reason, nextCheckAt })
}

const applyMoney = async (tx, order, { applied, paidTotal, status }, source) => {
	const kind = status === order.status ? 'payment_received' : 'confirmed'
	const saved = await saveOrder(tx, order, { paidTotal, status })
	await addEntry(tx, 'applied', applied, source)
	await notify(tx, [noticeOf(order, kind, { amount: applied, balance: balanceOf(saved) })])
}

const succeed = async (tx, locked, payment, { transactionId, handle }) => {
	const source = { operator: payment.operator, operatorRef: transactionId, orderId: locked.id, paymentId: payment.id }
	const succeeded = await markSuccess(tx.db, payment.id, { transactionId, handle })
	const { order, amount } = await replaceDirectPayment(tx, locked, succeeded, source)
	const settling = settle(order, { kind: payment.kind, amount })
	await recordApproval(tx.db, payment)
	if (settling.applied > 0) await applyMoney(tx, order, settling, source)
	if (settling.surplus > 0) {
		await oweRefund(tx, 'surplus', settling.surplus, source)
		await notify(tx, [noticeOf(order, 'refund_owed', { amount: settling.surplus })])
	}
	return succeeded
}

const readStatement = (operator, report) => {
	if (!Number.isSafeInteger(report.amount) || report.amount <= 0) throw new Error('A success came with no whole amount')
	const { reference, transactionId = null, amount, currency } = report
	return { operator, reference: String(reference), transactionId, amount, currency, handle: storedHandle(report) }
}

/** A success for a payment that has already ended: a repeat, a late success, a correction or a second transaction. */
const takeLaterStatement = async (tx, order, ended, statement) => {
	const gainsId = ended.status === 'success' && !ended.transactionId && statement.transactionId
	const payment = gainsId ? await markSuccess(tx.db, ended.id, statement) : ended
	if (gainsId) await reverseSameTransfer(tx, payment)
	const { transactionId, shouldApply, hasChanged } = await bookStatement(tx, statement, payment)
	const booked = shouldApply ? await succeed(tx, order, payment, { ...statement, transactionId }) : payment
	// A correction looks the same as an old callback that came late, so the operator is asked which amount is true.
	return hasChanged ? updateRow(tx.db, 'payments', payment.id, { nextCheckAt: tx.now }) : booked
}

const takeMoney = async (tx, order, payment, report) => {
	const ours = { reference: payment.id, orderId: order.id, paymentId: payment.id }
	const statement = { ...readStatement(payment.operator, report), ...ours }
	if (payment.status === 'pending') {
		if (matchesPayment(statement, payment)) return succeed(tx, order, payment, statement)
		await bookStatement(tx, statement, payment)
		return fail(tx, order, payment, 'failed', 'amount_mismatch')
	}
	return takeLaterStatement(tx, order, payment, statement)
}

/**
 * The one place where a payment's status changes. Every verified word of an operator comes here, whether from a
 * callback or from an answer to our own call, in any order and any number of times. Gives the payment, if ours.
 */
export const recordReport = async (shop, operator, report) => {
	if (report.note) shop.log.warn({ operator }, report.note)
	const id = asId(report.reference)
	if (report.status === 'pending') {
		return keepFirstDetails(shop.db, { ...report, id, operator, handle: storedHandle(report) })
	}
	return transact(shop, async (tx) => {
		if (report.status === 'success' && report.transactionId) await lockReference(tx.db, report.transactionId)
		const order = await lockOrderOfPayment(tx.db, { id, operator })
		if (!order) {
			if (report.status === 'success') await bookStatement(tx, readStatement(operator, report))
			return undefined
		}
		const payment = await findPayment(tx.db, id)
		if (report.status === 'success') return takeMoney(tx, order, payment, report)
		if (report.status === 'failed') return fail(tx, order, payment, 'failed', report.reason ?? 'operator_refused')
		if (report.status === 'expired') return fail(tx, order, payment, 'expired', report.reason ?? 'timed_out')
		const isOverdue = after(payment.createdAt, UNKNOWN_MEANS_EXPIRED_AFTER) <= tx.now
		return isOverdue ? fail(tx, order, payment, 'expired', 'operator_unavailable') : payment
	})
}
