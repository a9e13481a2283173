import { sql } from 'kysely'
import { idField } from '#rules'
import { fetchPage } from '../db/paging.js'
import { asId } from '../db/values.js'
import { cursorQuery, dateTime, integer, nullable, page, record, routeSchema, text } from '../http/schemas.js'

// An entry holds only its target's id. Names are looked up when it is read, so an erased buyer's are gone.

const anyObject = { type: 'object', additionalProperties: true }

const entryReplySchema = record({
	id: text,
	at: dateTime,
	author: text,
	action: text,
	target: nullable(text),
	details: anyObject,
	old: nullable(anyObject),
	reason: nullable(text),
	order: nullable(record({ id: text, ref: text })),
	buyer: nullable(record({ id: text, fullName: text })),
	targetName: nullable(text),
	amount: nullable(integer),
})

const logQuery = cursorQuery.keys({ orderId: idField.empty(''), buyerId: idField.empty('') })

// Everything that an entry can be about.
const TARGETS = sql`(
	select id, id as order_id, null::uuid as user_id, null as name, null::bigint as amount from orders
	union all select id, order_id, null::uuid, reference, amount::bigint from direct_payments
	union all select id, order_id, null::uuid, null, amount::bigint from payments
	union all select id, order_id, null::uuid, null, amount from refunds
	union all select id, order_id, null::uuid, null, amount from holds
	union all select id, null::uuid, id, null, null::bigint from users
	union all select id, null::uuid, null::uuid, name, null::bigint from products
	union all select id, null::uuid, null::uuid, name, null::bigint from categories
	union all select id, null::uuid, null::uuid, title, null::bigint from offers
)`

const findTargets = (db, entries) =>
	db
		.selectFrom(TARGETS.as('target'))
		.leftJoin('orders', 'orders.id', 'target.orderId')
		.leftJoin('users', (join) => join.on('users.id', '=', sql`coalesce(target.user_id, orders.user_id)`))
		.select(['target.id', 'target.name', 'target.amount', 'target.orderId', 'ref', 'users.id as buyerId', 'fullName'])
		.where('target.id', '=', sql`any (${entries.map(({ target }) => asId(target))}::uuid[])`)
		.execute()

const entryView = (entry, { orderId, ref, buyerId, fullName, name = null, amount = null } = {}) => ({
	...entry,
	id: String(entry.seq),
	order: orderId ? { id: orderId, ref } : null,
	buyer: buyerId ? { id: buyerId, fullName } : null,
	targetName: name,
	amount,
})

const isAboutOrder = (orderId) =>
	sql`target = any (array(select id::text from ${TARGETS} as target where order_id = ${asId(orderId)}))`

const listEntries = async (db, { orderId, buyerId, cursor }) => {
	const query = db
		.selectFrom('auditLog')
		.leftJoin('staffReasons', 'staffReasons.logSeq', 'auditLog.seq')
		.selectAll('auditLog')
		.select('reason')
		.$if(orderId !== undefined, (entries) => entries.where(isAboutOrder(orderId)))
		.$if(buyerId !== undefined, (entries) => entries.where('target', '=', asId(buyerId)))
	const { items, next } = await fetchPage(query, cursor)
	const targets = new Map((await findTargets(db, items)).map((target) => [target.id, target]))
	return { items: items.map((entry) => entryView(entry, targets.get(asId(entry.target)))), next }
}

/** Reading the audit log: all of it, an order's entries with those of its money, or a buyer's. */
export const logRoutes = async (app, { shop }) => {
	app.get(
		'/audit-log',
		routeSchema('What staff changed', page(entryReplySchema), { querystring: logQuery }),
		({ query }) => listEntries(shop.db, query),
	)
}
