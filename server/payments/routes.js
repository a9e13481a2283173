import { paymentSchema } from '#rules'
import { found } from '../http/refusal.js'
import { routeSchema, idempotentHeaders } from '../http/schemas.js'
import { paymentReplySchema, paymentView } from '../orders/views.js'
import {
	directReceiptReplySchema,
	paymentReceiptReplySchema,
	readDirectReceipt,
	readPaymentReceipt,
} from './receipts.js'
import { startPayment } from './start.js'
import { findPayment } from './store.js'

/** A buyer starts a payment and reads it. Nothing here can change its status. */
export const paymentRoutes = async (app, { shop }) => {
	app.post(
		'/payments',
		routeSchema('Start a payment', paymentReplySchema, {
			body: paymentSchema,
			headers: idempotentHeaders,
			status: 201,
		}),
		async ({ user, body, headers }) => paymentView(await startPayment(shop, user, body, headers['idempotency-key'])),
	)

	app.get('/payments/:id', routeSchema('One payment', paymentReplySchema), async ({ user, params }) => {
		const payment = await findPayment(shop.db, params.id)
		return paymentView(found(payment?.userId === user.id && payment, 'payment'))
	})

	app.get(
		'/payments/:id/receipt',
		routeSchema('A successful payment’s receipt', paymentReceiptReplySchema),
		({ user, params }) => readPaymentReceipt(shop.db, params.id, user.id),
	)

	app.get(
		'/direct-payments/:id/receipt',
		routeSchema('A direct payment’s receipt', directReceiptReplySchema),
		({ user, params }) => readDirectReceipt(shop.db, params.id, user.id),
	)
}
