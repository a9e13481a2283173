import Joi from 'joi'
import { ORDER_STATUSES, textField } from '#rules'
import { cursorQuery, routeSchema, page } from '../http/schemas.js'
import { moveOrder } from '../orders/delivery.js'
import { writeOffBalance } from '../orders/writeOff.js'
import { logged } from './auditLog.js'
import { readStaffOrder, searchOrders, staffOrderDetailReplySchema, staffOrderReplySchema } from './orderSearch.js'

const statusField = Joi.string().valid(...ORDER_STATUSES)
const searchQuery = cursorQuery.keys({ q: textField(64).empty(''), status: statusField.empty(''), late: Joi.boolean() })

/** Finding orders and moving them along. */
export const orderRoutes = async (app, { shop }) => {
	const changing = (action, change) =>
		logged(shop, action, async (tx, { params, body }) => {
			await change(tx, params.id, body?.status)
			return readStaffOrder(tx, params.id)
		})

	app.get(
		'/orders',
		routeSchema('Find orders', page(staffOrderReplySchema), { querystring: searchQuery }),
		({ query }) => searchOrders(shop, query),
	)

	app.get('/orders/:id', routeSchema('An order with its buyer', staffOrderDetailReplySchema), ({ params }) =>
		readStaffOrder(shop, params.id),
	)

	app.post(
		'/orders/:id/status',
		routeSchema('Advance or cancel an order', staffOrderDetailReplySchema, {
			body: Joi.object({ status: statusField.required() }),
		}),
		changing('order.status', moveOrder),
	)

	app.post(
		'/orders/:id/write-off',
		routeSchema('Forgive a balance under 500', staffOrderDetailReplySchema, { body: Joi.object({}) }),
		changing('order.writeOff', writeOffBalance),
	)
}
