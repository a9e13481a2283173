import { balanceOf, CHANNELS, OPERATORS, PAYMENT_KINDS, previewSettling } from '#rules'
import { found, Refusal } from '../http/refusal.js'
import { boolean, dateTime, extend, integer, nullable, oneOf, record, text } from '../http/schemas.js'
import { replayEntries } from '../ledger/entries.js'
import { orderQuery } from '../orders/store.js'
import { findDirectPayment } from './direct.js'
import { findPayment } from './store.js'

/** What every receipt says. `applied` is the part of `amount` that the order took; the rest was owed back. */
export const receiptReplySchema = record({
	id: text,
	orderId: text,
	orderRef: text,
	productName: text,
	qty: integer,
	count: nullable(integer),
	kind: oneOf(PAYMENT_KINDS),
	amount: integer,
	applied: integer,
	paidAt: dateTime,
	balanceAfter: integer,
	completed: nullable(record({ first: integer, last: integer })),
	partial: nullable(record({ index: integer, amount: integer, paidAmount: integer })),
})

export const paymentReceiptReplySchema = extend(receiptReplySchema, {
	operator: oneOf(Object.keys(OPERATORS)),
	walletNumber: text,
	providerRef: text,
})

export const directReceiptReplySchema = extend(receiptReplySchema, {
	channel: oneOf(CHANNELS),
	reference: text,
	providerRef: text,
	reversed: boolean,
	replaced: boolean,
})

/** The order as it was just before a ledger entry. The ledger never changes, so neither does a receipt. */
const readOrderBefore = async (db, { orderId, seq }) => {
	const order = await db.selectFrom('orders').selectAll().where('id', '=', orderId).executeTakeFirst()
	const earlier = await db
		.selectFrom('ledger')
		.select(['kind', db.fn.sum('amount').as('amount')])
		.where('orderId', '=', orderId)
		.where('seq', '<', seq)
		.groupBy('kind')
		.execute()
	return { ...order, status: 'confirmed', ...replayEntries(earlier) }
}

/** The receipt for money of which the order took `applied`. `entry` is the first ledger entry of that money. */
export const buildReceipt = async (db, entry, { id, kind, amount, applied }) => {
	const order = await readOrderBefore(db, entry)
	const isInstallment = kind === 'installment' && applied > 0
	const { completed = null, partial = null } =
		isInstallment && order.paidTotal > 0 && !order.closedAs ? previewSettling(order, applied) : {}
	// An order that holds no money takes nothing but its first payment, unless it was cancelled.
	const wasCancelled = order.paidTotal === 0 && (applied === 0 || isInstallment)
	return {
		id,
		orderId: order.id,
		orderRef: order.ref,
		productName: order.productName,
		qty: order.qty,
		count: order.count,
		kind,
		amount,
		applied,
		paidAt: entry.at,
		balanceAfter: wasCancelled ? 0 : balanceOf({ ...order, paidTotal: order.paidTotal + applied }),
		completed,
		partial,
	}
}

/** The receipt of a buyer's successful payment. */
export const readPaymentReceipt = async (db, id, userId) => {
	const payment = await findPayment(db, id)
	found(payment?.userId === userId, 'payment')
	if (payment.status !== 'success') throw new Refusal(409, 'no_receipt')
	const entry = await db
		.selectFrom('ledger')
		.selectAll()
		.where('orderId', '=', payment.orderId)
		.where('paymentId', '=', payment.id)
		.where('kind', 'in', ['applied', 'surplus'])
		.orderBy('seq')
		.executeTakeFirstOrThrow()
	const receipt = await buildReceipt(db, entry, { ...payment, applied: entry.kind === 'applied' ? entry.amount : 0 })
	const { operator, walletNumber, transactionId } = payment
	return { ...receipt, operator, walletNumber, providerRef: transactionId ?? payment.id }
}

/** The receipt of a direct payment on a buyer's order. It can still be read once reversed, and says so. */
export const readDirectReceipt = async (db, id, userId) => {
	const direct = found(await findDirectPayment(db, id), 'payment')
	found(await orderQuery(db, { id: direct.orderId, userId }).executeTakeFirst(), 'payment')
	const entry = await db
		.selectFrom('ledger')
		.selectAll()
		.where('orderId', '=', direct.orderId)
		.where('directPaymentId', '=', direct.id)
		.where('kind', '=', 'direct')
		.executeTakeFirstOrThrow()
	const { amount, channel, reference, reversedAt, replaced } = direct
	const receipt = await buildReceipt(db, entry, { id: direct.id, kind: 'installment', amount, applied: amount })
	return { ...receipt, channel, reference, providerRef: reference, reversed: reversedAt !== null, replaced }
}
