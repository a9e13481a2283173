import { sql } from 'kysely'
import { isConfirmed, isDay, lastLateDay, LIMITS } from '#rules'
import { fetchPage } from '../db/paging.js'
import { Refusal } from '../http/refusal.js'
import { boolean, extend, listOf, text } from '../http/schemas.js'
import { readDetail } from '../orders/detail.js'
import { directPaymentReplySchema, orderDetailReplySchema, orderReplySchema, orderView } from '../orders/views.js'
import { BUYER_COLUMNS, buyerDetailReplySchema, buyerView, buyerReplySchema, readBuyer } from './buyers.js'
import { listDueConditions, listOtherConditions } from './orderFilters.js'

export const staffOrderReplySchema = extend(orderReplySchema, { buyer: buyerReplySchema, lateElsewhere: boolean })

export const staffDirectPaymentReplySchema = extend(directPaymentReplySchema, { recordedBy: text })

export const staffOrderDetailReplySchema = extend(orderDetailReplySchema, {
	buyer: buyerDetailReplySchema,
	directPayments: listOf(staffDirectPaymentReplySchema),
	otherCredits: listOf(orderReplySchema),
})

/** One page, oldest due date first. Its cursor is the last row's date as YYYYMMDD, followed by its `seq`. */
const pageByDueDate = async (query, cursor, view) => {
	const rows = await query
		.$if(cursor !== undefined, (orders) =>
			orders.where(sql`(next_due_on, orders.seq) > (${readCursorDay(cursor)}, ${Number(cursor.slice(8))})`),
		)
		.orderBy('nextDueOn')
		.orderBy('orders.seq')
		.limit(LIMITS.pageSize + 1)
		.execute()
	const last = rows.length > LIMITS.pageSize && rows[LIMITS.pageSize - 1]
	return {
		items: rows.slice(0, LIMITS.pageSize).map(view),
		next: last ? last.nextDueOn.replaceAll('-', '') + last.seq : null,
	}
}

const readCursorDay = (cursor) => {
	const day = cursor.replace(/^(....)(..)(..).*/, '$1-$2-$3')
	if (!isDay(day)) throw new Refusal(400, 'field_invalid', { field: 'cursor' })
	return day
}

// As a value and not as `exists`, which PostgreSQL may answer by first listing every late credit of the shop.
const isLateElsewhere = (now) => sql`(
	select count(*) filter (where other.next_due_on <= ${lastLateDay(now)}) > 0 from orders as other
	where other.user_id = orders.user_id and not other.in_history and other.id <> orders.id
)`

/** The orders that match the filters. A list of what is owed comes longest late first, and any other newest first. */
export const searchOrders = ({ db, clock }, { cursor, ...filters }) => {
	const now = clock.now()
	const dueConditions = listDueConditions(filters, now)
	const query = db
		.selectFrom('orders')
		.innerJoin('users', 'users.id', 'orders.userId')
		.selectAll('orders')
		.select([...BUYER_COLUMNS, isLateElsewhere(now).as('lateElsewhere')])
		.where(({ and }) => and([...dueConditions, ...listOtherConditions(db, filters)]))
	const view = (row) => ({ ...orderView(row, now), buyer: buyerView(row) })
	return dueConditions.length > 0 ? pageByDueDate(query, cursor, view) : fetchPage(query, cursor, { view })
}

/** An order with its buyer and the buyer's other credits, which staff weigh before preparing it. */
export const readStaffOrder = async (shop, id) => {
	const { db, clock } = shop
	const order = await readDetail(shop, id)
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
		buyer: await readBuyer(shop, order.userId),
		otherCredits: others.filter(isConfirmed).map((other) => orderView(other, clock.now())),
	}
}
