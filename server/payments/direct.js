import { sql } from 'kysely'
import { balanceOf, findDirectPaymentProblem, isCancelled, parsePhone, settle } from '#rules'
import { insertRow, updateRow } from '../db/rows.js'
import { asId } from '../db/values.js'
import { found, Refusal, refuseProblem } from '../http/refusal.js'
import { addEntry, sourceOfDirectPayment } from '../ledger/entries.js'
import { bookStatementsAgain, standingDirectPayments } from '../ledger/statements.js'
import { markPaidRemindersRead } from '../notifications/inbox.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { queueSms } from '../notifications/sms.js'
import { refuseClosed } from '../orders/closing.js'
import { scheduleReminders } from '../orders/reminders.js'
import { checkAmountsSeen, lockOrder, saveOrder } from '../orders/store.js'

// A direct payment is money that reached the shop outside the app, and that staff record on a credit.

/** One direct payment, or undefined. */
export const findDirectPayment = (db, id) =>
	db.selectFrom('directPayments').selectAll().where('id', '=', asId(id)).executeTakeFirst()

/**
 * Staff and the operator can report one transfer at the same instant, on two different orders. This lock makes them
 * take turns. Take it before any order's.
 */
export const lockReference = (db, reference) =>
	sql`select pg_advisory_xact_lock(hashtextextended(reference_key(${reference}), 1))`.execute(db)

// An operator's ids are checked whichever channel staff chose, so that a slip in that field cannot count money twice.
const refuseUsedReference = async (db, { channel, reference }) => {
	const isSameTransfer = sql`reference_key(transaction_id) = reference_key(${reference})`
	const { rows } = await sql`
		select ref from (
			${standingDirectPayments(db, channel, reference).select('orderId')}
			union all select order_id from payments where ${isSameTransfer} or id = ${asId(reference)}
			union all select order_id from holds where ${isSameTransfer}
			union all select order_id from holds where operator = ${channel} and reference = ${reference}
		) as used left join orders on orders.id = used.order_id`.execute(db)
	if (rows.length > 0) throw new Refusal(409, 'reference_used', { field: 'reference', orderRef: rows[0].ref })
}

// A reference stays in the books after the buyer's erasure, and their number would not tell two transfers apart.
const refuseBuyerPhone = async (db, order, reference) => {
	const { value: phone } = parsePhone(reference)
	if (!phone) return
	const buyer = await db.selectFrom('users').select('phone').where('id', '=', order.userId).executeTakeFirst()
	if ([buyer.phone, order.addressSnapshot?.phone].includes(phone))
		throw new Refusal(400, 'reference_is_phone', { field: 'reference' })
}

const tellBuyer = async (tx, order, kind, amount) => {
	const details = { amount, balance: balanceOf(order) }
	await notify(tx, [orderNotice(order, kind, details)])
	await queueSms(tx, { userId: order.userId, kind, details: { ref: order.ref, ...details } })
}

/** Records money on a credit, which settles as an installment payment would. */
export const recordDirectPayment = async (tx, orderId, { amount, channel, reference, expectedBalance, author }) => {
	await lockReference(tx.db, reference)
	const order = await lockOrder(tx.db, orderId)
	// First, because a repeat would also fail the other checks, and this is the cause.
	await refuseUsedReference(tx.db, { channel, reference })
	refuseProblem(findDirectPaymentProblem(order, amount))
	await refuseBuyerPhone(tx.db, order, reference)
	checkAmountsSeen(order, { expectedBalance })
	const fields = { orderId: order.id, amount, channel, reference, recordedBy: author, createdAt: tx.now }
	const direct = await insertRow(tx.db, 'directPayments', fields)
	const saved = await saveOrder(tx, order, { paidTotal: settle(order, { kind: 'installment', amount }).paidTotal })
	await addEntry(tx, 'direct', amount, sourceOfDirectPayment(direct, author))
	await markPaidRemindersRead(tx.db, saved)
	await tellBuyer(tx, saved, 'direct_payment', amount)
	return direct
}

/** Locks a direct payment's order and its refund, if a cancellation made one, and gives all three as they now are. */
export const lockDirectPayment = async (db, { id, orderId }) => {
	const order = await lockOrder(db, orderId)
	const refunds = db.selectFrom('refunds').selectAll().where('directPaymentId', '=', id)
	const refund = await refunds.forNoKeyUpdate().executeTakeFirst()
	return { order, refund, direct: await findDirectPayment(db, id) }
}

/** Takes a direct payment off the books, from the refund that is given or else from the order. Gives the order. */
export const bookReversal = async (tx, { order, direct, refund }, { author, replaced = false }) => {
	const source = sourceOfDirectPayment(direct, author)
	await updateRow(tx.db, 'directPayments', direct.id, { reversedAt: tx.now, replaced })
	await bookStatementsAgain(tx, direct)
	if (refund) {
		await updateRow(tx.db, 'refunds', refund.id, { status: 'withdrawn' })
		await addEntry(tx, 'refund_withdrawn', direct.amount, source, refund.id)
		return order
	}
	await addEntry(tx, 'direct_reversed', direct.amount, source)
	if (isCancelled(order)) return order
	const saved = await saveOrder(tx, order, { paidTotal: order.paidTotal - direct.amount })
	await scheduleReminders(tx, saved)
	return saved
}

/** Reverses a mistaken direct payment, which frees its reference. Gives its order, or null if it was already reversed. */
export const reverseDirectPayment = async (tx, id, { author }) => {
	const recorded = found(await findDirectPayment(tx.db, id), 'payment')
	await lockReference(tx.db, recorded.reference)
	const locked = await lockDirectPayment(tx.db, recorded)
	const { order, direct, refund } = locked
	if (direct.reversedAt) return null
	refuseClosed(order)
	if (refund?.status === 'sent') throw new Refusal(409, 'refund_already_sent')
	const saved = await bookReversal(tx, locked, { author })
	await tellBuyer(tx, saved, refund ? 'refund_withdrawn' : 'direct_reversed', direct.amount)
	return saved
}
