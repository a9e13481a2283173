import { sql } from 'kysely'
import { after, HOUR, RESERVATION_TIME } from '#rules'
import { BATCH, sweep } from '../db/sweep.js'
import { transact } from '../db/transaction.js'
import { cancelLocked } from '../orders/cancel.js'

/** How long an expired order waits for an operator that does not answer. */
export const LONGEST_WAIT_FOR_OPERATOR = 24 * HOUR

/** The unpaid orders whose 30 minutes had ended at that moment. */
const selectExpired = (db, moment) =>
	db
		.selectFrom('orders')
		.where(sql`orders.status = 'awaiting_payment'`)
		.where('orders.createdAt', '<=', after(moment, -RESERVATION_TIME))

/** A payment that may have been approved in time, for all that the shop knows. */
const IS_UNCHECKED = sql`payments.status = 'pending' and not payments.expiry_checked`

const selectCancellable = ({ db, now, operators }, condition) =>
	selectExpired(db, now)
		.selectAll()
		.where(condition)
		.where(
			sql`not exists (
				select from payments where payments.order_id = orders.id and ${IS_UNCHECKED}
					and payments.operator = any (${Object.keys(operators)}::text[]))`,
		)

/** Cancels the first expired order that fits `condition` and waits for no operator. Gives it, or undefined. */
const cancelOneExpired = (shop, condition) =>
	transact(shop, async (tx) => {
		const candidates = selectCancellable(tx, condition).orderBy('seq').limit(1)
		const order = await candidates.forNoKeyUpdate().skipLocked().executeTakeFirst()
		if (!order) return undefined
		// Asked again under the lock, since a payment may have started at the last instant.
		const isStillCancellable = await selectCancellable(tx, sql`orders.id = ${order.id}`).executeTakeFirst()
		if (isStillCancellable) await cancelLocked(tx, order, 'unpaid')
		return order
	})

/**
 * Notes that the operator was asked about a payment at `askedAt`, and cancels its order if that was all it waited for.
 * An answer counts if the order had already expired. Silence counts only 24 hours later, so even after a long stop of
 * our own the operator is asked once before the order is cancelled.
 */
export const recordExpiryCheck = async (shop, payment, { askedAt, isAnswered }) => {
	if (payment.status !== 'pending' || payment.kind === 'installment') return
	const expiredBy = isAnswered ? askedAt : after(askedAt, -LONGEST_WAIT_FOR_OPERATOR)
	const checked = await shop.db
		.updateTable('payments')
		.set({ expiryChecked: true })
		.where('id', '=', payment.id)
		.where('orderId', 'in', selectExpired(shop.db, expiredBy).select('id').where('id', '=', payment.orderId))
		.returning('id')
		.executeTakeFirst()
	if (checked) await cancelOneExpired(shop, sql`orders.id = ${payment.orderId}`)
}

/** Has the operators asked now about the payments that expired orders are waiting for. */
const requestExpiryChecks = async ({ db, clock, events }) => {
	const now = clock.now()
	const unchecked = db
		.selectFrom('payments')
		.select('id')
		.where(IS_UNCHECKED)
		.where('orderId', 'in', selectExpired(db, now).select('id'))
		.forNoKeyUpdate()
		.skipLocked()
	const payments = await db
		.updateTable('payments')
		.set({ nextCheckAt: now })
		.where('id', 'in', unchecked)
		.returning('operator')
		.execute()
	for (const operator of new Set(payments.map((payment) => payment.operator))) events.emit('operatorWork', operator)
}

/**
 * Cancels the orders whose 30 minutes are up, each in its own transaction. An order with a pending payment may have
 * been paid, so it is cancelled only after its operator has been asked: see `recordExpiryCheck`.
 */
export const cancelUnpaidOrders = async (shop) => {
	await requestExpiryChecks(shop)
	let lastSeq = 0
	await sweep(shop, async () => {
		const order = await cancelOneExpired(shop, sql`orders.seq > ${lastSeq}`)
		lastSeq = order?.seq
		return order ? BATCH : 0
	})
}
