import Joi from 'joi'
import { idField, orderSchema } from '#rules'
import { fetchPage } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { cursorQuery, routeSchema, idempotentHeaders, page } from '../http/schemas.js'
import { cancelOrder } from './cancel.js'
import { detailView, readDetail } from './detail.js'
import { listOrders, orderRowReplySchema } from './list.js'
import { placeOrder } from './place.js'
import { orderQuery } from './store.js'
import {
	directPaymentReplySchema,
	directPaymentView,
	orderDetailReplySchema,
	paymentReplySchema,
	paymentView,
} from './views.js'

const listQuery = cursorQuery.keys({ scope: Joi.string().valid('current', 'history'), productId: idField })
const querystring = Joi.object({ view: Joi.string().valid('brief') })

/** A buyer's orders. */
export const orderRoutes = async (app, { shop }) => {
	const { db, clock } = shop
	const detailFor = ({ user, query }, id) => readDetail(shop, id, { userId: user.id, isBrief: query.view === 'brief' })

	app.post(
		'/orders',
		routeSchema('Place an order', orderDetailReplySchema, {
			body: orderSchema,
			headers: idempotentHeaders,
			querystring,
			status: 201,
		}),
		async (request) => {
			const { user, body, headers, query } = request
			const { order, isReplay } = await placeOrder(shop, user.id, body, headers['idempotency-key'])
			return isReplay ? detailFor(request, order.id) : detailView(order, clock.now(), query.view === 'brief')
		},
	)

	app.get(
		'/orders',
		routeSchema('The orders, newest first', page(orderRowReplySchema), { querystring: listQuery }),
		({ user, query }) => listOrders(shop, user.id, query),
	)

	app.get('/orders/:id', routeSchema('One order with its money', orderDetailReplySchema, { querystring }), (request) =>
		detailFor(request, request.params.id),
	)

	const listOfOrder =
		(table, view) =>
		async ({ user, params, query }) => {
			const order = found(await orderQuery(db, { id: asId(params.id), userId: user.id }).executeTakeFirst(), 'order')
			return fetchPage(db.selectFrom(table).selectAll().where('orderId', '=', order.id), query.cursor, { view })
		}

	app.get(
		'/orders/:id/payments',
		routeSchema('An order’s payments, newest first', page(paymentReplySchema), { querystring: cursorQuery }),
		listOfOrder('payments', paymentView),
	)

	app.get(
		'/orders/:id/direct-payments',
		routeSchema('An order’s direct payments, newest first', page(directPaymentReplySchema), {
			querystring: cursorQuery,
		}),
		listOfOrder('directPayments', directPaymentView),
	)

	app.post(
		'/orders/:id/cancel',
		routeSchema('Cancel an order', orderDetailReplySchema, { querystring }),
		async (request) => {
			await cancelOrder(shop, request.params.id, request.user.id)
			return detailFor(request, request.params.id)
		},
	)
}
