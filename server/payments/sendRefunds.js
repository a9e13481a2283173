import { sql } from 'kysely'
import { after, DAY } from '#rules'
import { BATCH } from '../db/sweep.js'
import { transact } from '../db/transaction.js'
import { CURRENCY } from '../ledger/entries.js'
import { markRefundSent } from '../ledger/refunds.js'
import { planNextRefundAttempt } from './checkTimes.js'
import { forEachDue } from './claim.js'
import { findPayment, forAdapter } from './store.js'

const TRIES_BEFORE_STAFF = 10

/** The money that a refund returns, as the operator knows it. */
const findOrigin = async (db, refund) => {
	const payment = refund.paymentId && (await findPayment(db, refund.paymentId))
	if (!refund.holdId) return payment
	const hold = await db.selectFrom('holds').selectAll().where('id', '=', refund.holdId).executeTakeFirst()
	// Our reference names the first transaction; a second one under it can only be returned by hand.
	if (hold.reason === 'paid_twice') return null
	return { ...hold, id: hold.reference, handle: hold.handle ?? payment?.handle ?? null }
}

const stillAutomatic = (db, refund) =>
	db.updateTable('refunds').where('id', '=', refund.id).where('nextTryAt', 'is not', null)

// Skip if another attempt has started: it may still succeed.
const handToStaff = (db, refund, queueReason, { reason = null, note = null } = {}) =>
	stillAutomatic(db, refund)
		.where('tries', '=', refund.tries)
		.set({ queueReason, refusalReason: reason, operatorNote: note, nextTryAt: null })
		.execute()

const trySending = async (shop, refund) => {
	const { db, clock } = shop
	const adapter = shop.operators[refund.operator]
	const origin = await findOrigin(db, refund)
	// Some operators refund a transaction whole, so the earlier refund may have taken the remainder with it.
	if (origin?.reason === 'understated') return handToStaff(db, refund, 'unconfirmed')
	if (!adapter || !origin || refund.currency !== CURRENCY || !adapter.canRefund(refund.amount, origin.amount)) {
		return handToStaff(db, refund, refund.tries > 0 ? 'unconfirmed' : 'unsupported')
	}
	if (refund.tries >= TRIES_BEFORE_STAFF && after(refund.createdAt, DAY) <= clock.now()) {
		return handToStaff(db, refund, 'unconfirmed')
	}
	// Counted before the call, so that after a crash staff are still told that it may have gone.
	const counted = await stillAutomatic(db, refund)
		.set({ tries: sql`tries + 1` })
		.returningAll()
		.executeTakeFirst()
	if (!counted) return undefined
	const { id, amount, createdAt, tries: attempt } = counted
	const outcome = await adapter.refund({ id, amount, createdAt, attempt }, forAdapter(origin), { now: clock.now() })
	if (outcome.note) shop.log.warn({ refundId: id }, outcome.note)
	if (outcome.status === 'pending') return undefined
	if (outcome.status === 'sent')
		return transact(shop, (tx) => markRefundSent(tx, id, { transferId: outcome.transferId }))
	return handToStaff(db, counted, outcome.status, outcome)
}

const findDueRefunds = (db, operator, now) =>
	db
		.selectFrom('refunds')
		.select(['id', 'createdAt'])
		.where('operator', '=', operator)
		.where('nextTryAt', '<=', now)
		.orderBy('nextTryAt')
		.orderBy('seq')
		.limit(sql.lit(BATCH))
		.execute()

const REFUND_QUEUE = { table: 'refunds', column: 'nextTryAt', nextTime: planNextRefundAttempt, findDue: findDueRefunds }

/** Sends one operator's refunds that are due. A refund is the job's or staff's, never both, so it goes once. */
export const sendRefunds = (shop, operator) =>
	forEachDue(shop, operator, REFUND_QUEUE, (refund) => trySending(shop, refund))
