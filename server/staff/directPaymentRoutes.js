import { directPaymentSchema, reversalSchema } from '#rules'
import { runOnce } from '../db/idempotency.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { idempotentHeaders, routeSchema } from '../http/schemas.js'
import { directPaymentView } from '../orders/views.js'
import { findDirectPayment, recordDirectPayment, reverseDirectPayment } from '../payments/direct.js'
import { logAction } from './auditLog.js'
import { staffDirectPaymentReplySchema } from './orderSearch.js'
import { ownerOnly } from './roles.js'

const logDirectPayment = (tx, { id, amount, channel }, entry) =>
	logAction(tx, { ...entry, target: id, details: { amount, channel } })

const record = (tx, { params, staff, body, headers }) => {
	const author = staff.username
	// A retry may come from a page that has since shown the new balance, so that is not part of the comparison.
	const { expectedBalance, ...money } = body
	const key = headers['idempotency-key']
	const run = async () => {
		const direct = await recordDirectPayment(tx, params.id, { ...body, author })
		await logDirectPayment(tx, direct, { author, action: 'directPayment.record' })
		return direct
	}
	const request = { owner: author, scope: 'directPayment', key, target: asId(params.id), body: money }
	return runOnce(tx.db, request, { run, replay: (id) => findDirectPayment(tx.db, id) })
}

const reverse = async (tx, { params, staff, body }) => {
	const author = staff.username
	const order = await reverseDirectPayment(tx, params.id, { author })
	const direct = await findDirectPayment(tx.db, params.id)
	if (order) {
		const entry = { author, action: 'directPayment.reverse', reason: body.reason, userId: order.userId }
		await logDirectPayment(tx, direct, entry)
	}
	return direct
}

/** Money that reached the shop outside the app. */
export const directPaymentRoutes = async (app, { shop }) => {
	const handle = (action) => async (request) => directPaymentView(await transact(shop, (tx) => action(tx, request)))

	app.post(
		'/orders/:id/direct-payments',
		routeSchema('Record a direct payment', staffDirectPaymentReplySchema, {
			body: directPaymentSchema,
			headers: idempotentHeaders,
			status: 201,
		}),
		handle(record),
	)

	app.post(
		'/direct-payments/:id/reverse',
		ownerOnly(routeSchema('Reverse a direct payment', staffDirectPaymentReplySchema, { body: reversalSchema })),
		handle(reverse),
	)
}
