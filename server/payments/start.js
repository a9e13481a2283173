import { sql } from 'kysely'
import { after, APPROVAL_TIME, maskWallet, MINUTE, paymentProblemOf, reservationEndOf } from '#rules'
import { consumeRateLimit } from '../db/rateWindows.js'
import { insertRow, updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { Refusal, refuseProblem } from '../http/refusal.js'
import { abandonPendingPayments } from '../orders/cancel.js'
import { replayed } from '../orders/idempotency.js'
import { lockOrder } from '../orders/store.js'
import { nextCheckOf } from './checkTimes.js'
import { recordReport } from './reports.js'
import { findPayment, forAdapter } from './store.js'

const PAYMENTS_OF_A_BUYER = { code: 'too_many_payments', max: 10, window: 10 * MINUTE }

const checkPayable = ({ now, operators }, order, request, pending) => {
	refuseProblem(paymentProblemOf(order, request))
	if (order.status === 'awaiting_payment' && reservationEndOf(order) <= now) throw new Refusal(409, 'order_expired')
	const fresh = pending.find((payment) => payment.createdAt > after(now, -APPROVAL_TIME))
	if (fresh) throw new Refusal(409, 'payment_pending', { paymentId: fresh.id })
	if (!operators[request.operator]) throw new Refusal(400, 'operator_not_offered', { field: 'operator' })
}

const findKeyedOrPending = async (db, { userId, idempotencyKey, orderId }) => {
	const { rows } = await sql`
		select id, idempotency_key, created_at from payments
		where user_id = ${userId} and idempotency_key = ${idempotencyKey}
		union all
		select id, idempotency_key, created_at from payments where order_id = ${orderId} and status = 'pending'`.execute(db)
	return rows
}

const storePayment = (shop, userId, request, idempotencyKey) =>
	transact(shop, async (tx) => {
		const order = await lockOrder(tx.db, request.orderId, userId)
		const earlier = await findKeyedOrPending(tx.db, { userId, idempotencyKey, orderId: order.id })
		const keyed = idempotencyKey && earlier.find((payment) => payment.idempotencyKey === idempotencyKey)
		if (keyed) return { payment: replayed(await findPayment(tx.db, keyed.id), request), isReplay: true }

		checkPayable(tx, order, request, earlier)
		if (earlier.length > 0) await abandonPendingPayments(tx, order.id)
		const nextCheckAt = nextCheckOf({ status: 'pending', createdAt: tx.now }, tx.now)
		await consumeRateLimit(tx, PAYMENTS_OF_A_BUYER, userId)
		const payment = await insertRow(tx.db, 'payments', {
			userId,
			idempotencyKey,
			nextCheckAt,
			createdAt: tx.now,
			...request,
		})
		return { payment, isReplay: false }
	})

const askToStart = async (shop, payment, payer) => {
	try {
		return await shop.operators[payment.operator].start(forAdapter(payment), { ...payer, now: shop.clock.now() })
	} catch (err) {
		// Unknown is not failed: the operator may have the request, so the payment stays pending and is asked about.
		shop.log.warn({ err, paymentId: payment.id }, 'start call had no answer')
		return null
	}
}

/**
 * Stores a payment, commits, and only then calls the operator, so that a crash at any point leaves a record to
 * reconcile. The full wallet number goes to that call and nowhere else.
 */
export const startPayment = async (shop, user, body, idempotencyKey = null) => {
	const request = {
		...body,
		orderId: asId(body.orderId),
		installmentId: body.installmentId ?? null,
		walletNumber: maskWallet(body.walletNumber),
	}
	const { payment, isReplay } = await storePayment(shop, user.id, request, idempotencyKey)
	if (isReplay) return payment
	const report = await askToStart(shop, payment, { walletNumber: body.walletNumber, language: user.language })
	const recorded = report && (await recordReport(shop, payment.operator, { reference: payment.id, ...report }))
	// A refused start leaves the operator nothing to be asked about.
	if (recorded?.status === 'failed' && report.status === 'failed' && !recorded.handle) {
		return updateRow(shop.db, 'payments', payment.id, { nextCheckAt: null })
	}
	return recorded ?? findPayment(shop.db, payment.id)
}
