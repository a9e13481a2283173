import { maskWallet, findPaymentProblem, reservationEndOf, retryAtOf } from '#rules'
import { runOnce } from '../db/idempotency.js'
import { insertRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { Refusal, refuseProblem } from '../http/refusal.js'
import { abandonPendingPayments } from '../orders/cancel.js'
import { lockOrder } from '../orders/store.js'
import { planNextCheck } from './checkTimes.js'
import { consumePaymentLimits } from './limits.js'
import { sendToOperator } from './startCall.js'
import { findPayment } from './store.js'

const checkPayable = ({ now, operators }, order, request, pending) => {
	refuseProblem(findPaymentProblem(order, request))
	if (order.status === 'awaiting_payment' && reservationEndOf(order) <= now) throw new Refusal(409, 'order_expired')
	const fresh = pending.find((payment) => retryAtOf(payment) > now)
	if (fresh) throw new Refusal(409, 'payment_pending', { paymentId: fresh.id })
	if (!operators[request.operator]) throw new Refusal(400, 'operator_not_offered', { field: 'operator' })
}

const findPendingPayments = (db, orderId) =>
	db.selectFrom('payments').selectAll().where('orderId', '=', orderId).where('status', '=', 'pending').execute()

const createPayment = async (tx, { id, user }, request) => {
	const order = await lockOrder(tx.db, request.orderId, user.id)
	const pending = await findPendingPayments(tx.db, order.id)
	checkPayable(tx, order, request, pending)
	if (pending.length > 0) await abandonPendingPayments(tx, order.id)
	await consumePaymentLimits(tx, user.phone, request)
	const nextCheckAt = planNextCheck({ status: 'pending', createdAt: tx.now }, tx.now)
	return insertRow(tx.db, 'payments', { ...request, id, userId: user.id, nextCheckAt, createdAt: tx.now })
}

/**
 * Stores a payment, commits, and only then calls the operator, so that a crash at any point leaves a record to
 * reconcile. The full wallet number goes to that call and nowhere else.
 */
export const startPayment = async (shop, user, body, key) => {
	const request = {
		...body,
		orderId: asId(body.orderId),
		installmentId: body.installmentId ?? null,
		walletNumber: maskWallet(body.walletNumber),
	}
	const isOtherWallet = body.walletNumber !== user.phone
	const payment = await transact(shop, (tx) =>
		runOnce(
			tx.db,
			{ owner: user.id, scope: 'payment', key, body: request },
			{
				run: (id) => createPayment(tx, { id, user }, { ...request, isOtherWallet }),
				replay: (id) => ({ id, isReplay: true }),
			},
		),
	)
	if (payment.isReplay) return findPayment(shop.db, payment.id)
	return sendToOperator(shop, payment, { walletNumber: body.walletNumber, language: user.language })
}
