import { sql } from 'kysely'
import { isConfirmed, lastLateDay, parsePhone } from '#rules'
import { pageOf } from '../db/paging.js'
import { refuseProblem } from '../http/refusal.js'
import { extend, listOf } from '../http/schemas.js'
import { readDetail } from '../orders/detail.js'
import { orderDetailReplySchema, orderReplySchema, orderView } from '../orders/views.js'
import { BUYER_COLUMNS, buyerOf, buyerReplySchema } from './buyers.js'

export const staffOrderReplySchema = extend(orderReplySchema, { buyer: buyerReplySchema })

export const staffOrderDetailReplySchema = extend(orderDetailReplySchema, {
	buyer: buyerReplySchema,
	otherCredits: listOf(orderReplySchema),
})

const matching = (typed) => {
	const ref = /^(?:cmd\W*)?([a-z0-9]{6})$/i.exec(typed.replace(/\s/g, ''))?.[1]
	if (ref) return sql`ref = ${`CMD-${ref.toUpperCase()}`}`
	const { value: phone, problem } = parsePhone(typed)
	if (problem) refuseProblem(problem.code === 'phone_unreadable' ? { code: 'order_search' } : problem)
	// Each half has its own index: live accounts, and deleted ones not yet erased.
	return sql`user_id in (select id from users where phone = ${phone}
		and (deletion_requested_at is null or (deletion_requested_at is not null and erased_at is null)))`
}

/** Orders by reference or buyer's phone, by status, or by lateness, newest first. */
export const searchOrders = ({ db, clock }, { q, status, late, cursor }) => {
	const now = clock.now()
	// The status is spelled out: a plan made for any status reads every order to find a rare one.
	const query = db
		.selectFrom('orders')
		.innerJoin('users', 'users.id', 'orders.userId')
		.selectAll('orders')
		.select(BUYER_COLUMNS)
		.$if(q !== undefined, (orders) => orders.where(matching(q)))
		.$if(status !== undefined, (orders) => orders.where('status', '=', sql.lit(status)))
		.$if(late === true, (orders) => orders.where('nextDueOn', '<=', lastLateDay(now)))
	return pageOf(query, cursor, { view: (row) => ({ ...orderView(row, now), buyer: buyerOf(row) }) })
}

/** An order with its buyer and the buyer's other credits, which staff weigh before preparing it. */
export const readStaffOrder = async (shop, id) => {
	const { db, clock } = shop
	const order = await readDetail(shop, id)
	const user = await db.selectFrom('users').select(BUYER_COLUMNS).where('id', '=', order.userId).executeTakeFirst()
	const others = await db
		.selectFrom('orders')
		.selectAll()
		.where('userId', '=', order.userId)
		.where('mode', '=', 'credit')
		.where('id', '<>', order.id)
		.orderBy('seq', 'desc')
		.execute()
	return {
		...order,
		buyer: buyerOf(user),
		otherCredits: others.filter(isConfirmed).map((other) => orderView(other, clock.now())),
	}
}
