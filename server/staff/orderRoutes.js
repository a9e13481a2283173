import Joi from 'joi'
import { ORDER_STATUSES, textField } from '#rules'
import { cursorQuery, describe, page } from '../http/shapes.js'
import { moveOrder } from '../orders/delivery.js'
import { writeOffBalance } from '../orders/writeOff.js'
import { logged } from './auditLog.js'
import { readStaffOrder, searchOrders, staffOrderDetailShape, staffOrderShape } from './orderSearch.js'

const statusField = Joi.string().valid(...ORDER_STATUSES)
const searchQuery = cursorQuery.keys({ q: textField(64).empty(''), status: statusField.empty(''), late: Joi.boolean() })

/** Finding orders and moving them along. */
export const orderRoutes = async (app, { shop }) => {
	const changing = (action, change) =>
		logged(shop, action, async (tx, { params, body }) => {
			await change(tx, params.id, body?.status)
			return readStaffOrder(tx, params.id)
		})

	app.get('/orders', describe('Find orders', page(staffOrderShape), { querystring: searchQuery }), ({ query }) =>
		searchOrders(shop, query),
	)

	app.get('/orders/:id', describe('An order with its buyer', staffOrderDetailShape), ({ params }) =>
		readStaffOrder(shop, params.id),
	)

	app.post(
		'/orders/:id/status',
		describe('Advance or cancel an order', staffOrderDetailShape, {
			body: Joi.object({ status: statusField.required() }),
		}),
		changing('order.status', moveOrder),
	)

	app.post(
		'/orders/:id/write-off',
		describe('Forgive a balance under 500', staffOrderDetailShape, { body: Joi.object({}) }),
		changing('order.writeOff', writeOffBalance),
	)
}
