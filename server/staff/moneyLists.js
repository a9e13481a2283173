import { sql } from 'kysely'
import { after } from '#rules'
import { fetchPage } from '../db/paging.js'
import { boolean, extend, dateTime, oneOf, nullable, record, text, integer } from '../http/schemas.js'
import { refundReplySchema } from '../ledger/refunds.js'
import { paymentReplySchema, paymentView } from '../orders/views.js'
import { ASKING_TIME } from '../payments/checkTimes.js'
import { BUYER_COLUMNS, buyerView, buyerReplySchema } from './buyers.js'

const owner = { orderId: nullable(text), orderRef: nullable(text), buyer: nullable(buyerReplySchema) }

export const takenRefundReplySchema = extend(refundReplySchema, {
	takenBy: nullable(text),
	takenAt: nullable(dateTime),
})

export const staffRefundReplySchema = extend(takenRefundReplySchema, {
	...owner,
	ownerOnly: boolean,
	currency: text,
	queueReason: nullable(oneOf(['unsupported', 'refused', 'unconfirmed', 'manual'])),
	transactionId: nullable(text),
	walletNumber: nullable(text),
	transferId: nullable(text),
	refusalReason: nullable(oneOf(['shop_balance', 'wallet_unavailable', 'not_allowed', 'other'])),
	operatorNote: nullable(text),
})

export const staffPaymentReplySchema = extend(paymentReplySchema, owner)

export const holdReplySchema = record({
	id: text,
	...owner,
	paymentId: nullable(text),
	operator: text,
	reference: text,
	transactionId: nullable(text),
	amount: integer,
	currency: text,
	reason: oneOf(['unknown_reference', 'amount_mismatch', 'paid_twice', 'understated']),
	status: oneOf(['held', 'refunded', 'corrected']),
	createdAt: dateTime,
})

const withOwner = (db, table) =>
	db
		.selectFrom(`${table} as item`)
		.leftJoin('orders', 'orders.id', 'item.orderId')
		.leftJoin('users', 'users.id', 'orders.userId')
		.selectAll('item')
		.select(['orders.ref as orderRef', ...BUYER_COLUMNS])

const listed = (query, cursor, view = (row) => row) =>
	fetchPage(query, cursor, { column: 'item.seq', view: (row) => view({ ...row, buyer: buyerView(row) }) })

const REFUND_SCOPES = {
	queued: sql`item.status = 'owed' and queue_reason is not null`,
	automatic: sql`item.status = 'owed' and queue_reason is null`,
	sent: sql`item.status = 'sent'`,
}

/** The lists of refunds: to send by hand, being sent by the shop, and sent. */
export const REFUND_SCOPE_NAMES = Object.keys(REFUND_SCOPES)

/** Refunds, each with the operator's id for the payment that it returns. */
export const listRefunds = ({ db }, { scope, cursor }) =>
	listed(
		withOwner(db, 'refunds')
			.leftJoin('payments', 'payments.id', 'item.paymentId')
			.leftJoin('holds', 'holds.id', 'item.holdId')
			.leftJoin('directPayments as direct', 'direct.id', 'item.directPaymentId')
			.select([
				'payments.walletNumber',
				sql`direct.id is not null`.as('ownerOnly'),
				sql`coalesce(holds.transaction_id, payments.transaction_id, direct.reference)`.as('transactionId'),
			])
			.where(REFUND_SCOPES[scope]),
		cursor,
	)

/** Pending payments: all of them, or the unresolved ones that 72 hours of asking did not settle. */
export const listPendingPayments = ({ db, clock }, { scope, cursor }) =>
	listed(
		withOwner(db, 'payments')
			.where(sql`item.status = 'pending'`)
			.where('item.createdAt', '<=', after(clock.now(), scope === 'unresolved' ? -ASKING_TIME : 0)),
		cursor,
		paymentView,
	)

/** Money that an operator took and no payment could take. */
export const listHolds = ({ db }, { cursor }) =>
	listed(withOwner(db, 'holds').where('item.status', '=', 'held'), cursor)
