import { paymentSchema } from '#rules'
import { found } from '../http/refusal.js'
import { describe, idempotentHeaders } from '../http/shapes.js'
import { paymentShape, paymentView } from '../orders/views.js'
import { startPayment } from './start.js'
import { findPayment } from './store.js'

/** A buyer starts a payment and reads it. Nothing here can change its status. */
export const paymentRoutes = async (app, { shop }) => {
	app.post(
		'/payments',
		describe('Start a payment', paymentShape, { body: paymentSchema, headers: idempotentHeaders, status: 201 }),
		async ({ user, body, headers }) => paymentView(await startPayment(shop, user, body, headers['idempotency-key'])),
	)

	app.get('/payments/:id', describe('One payment', paymentShape), async ({ user, params }) => {
		const payment = await findPayment(shop.db, params.id)
		return paymentView(found(payment?.userId === user.id && payment, 'payment'))
	})
}
