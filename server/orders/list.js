import { sql } from 'kysely'
import { fetchPage } from '../db/paging.js'
import { asId } from '../db/values.js'
import { extend, integer, nullable } from '../http/schemas.js'
import { orderReplySchema, orderView, paymentReplySchema, paymentView } from './views.js'

/** An order in a list, with just enough of its money to show what needs the buyer's attention. */
export const orderRowReplySchema = extend(orderReplySchema, {
	lastPayment: nullable(paymentReplySchema),
	paymentCount: integer,
	refundOwed: integer,
})

const newestPayment = (condition) =>
	sql`(select to_json(payments) from payments where order_id = orders.id and ${condition} order by seq desc limit 1)`

const rowView = ({ lastPayment, ...order }, now) => ({
	...orderView(order, now),
	lastPayment: lastPayment && paymentView(lastPayment),
})

/** A page of a buyer's orders, newest first. A pending payment counts as the last one, even after a newer failure. */
export const listOrders = ({ db, clock }, userId, { scope, productId, cursor }) =>
	fetchPage(
		db
			.selectFrom('orders')
			.selectAll()
			.select([
				sql`coalesce(${newestPayment(sql`status = 'pending'`)}, ${newestPayment(sql`true`)})`.as('lastPayment'),
				sql`(select count(*) from payments where order_id = orders.id)`.as('paymentCount'),
				sql`(select coalesce(sum(amount), 0) from refunds where order_id = orders.id and status = 'owed')`.as(
					'refundOwed',
				),
			])
			.where('userId', '=', userId)
			.$if(productId !== undefined, (orders) => orders.where('productId', '=', asId(productId)))
			.$if(scope !== undefined, (orders) => orders.where('inHistory', '=', scope === 'history')),
		cursor,
		{ view: (order) => rowView(order, clock.now()) },
	)
