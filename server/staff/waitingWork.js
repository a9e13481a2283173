import { sql } from 'kysely'
import { after } from '#rules'
import { integer, record, routeSchema } from '../http/schemas.js'
import { ASKING_TIME } from '../payments/checkTimes.js'

// The console asks every few seconds, and shows "99+" for more.
const MAX_COUNT = 100
// `conversations.seq` starts here for the unanswered ones, and has an index.
const FIRST_UNANSWERED_SEQ = 1_000_000_000_000_000

const waitingWorkReplySchema = record({
	orders: integer,
	chats: integer,
	refunds: integer,
	payments: integer,
	holds: integer,
})

const count = (rows) => sql`(select count(*)::int from (select from ${rows} limit ${sql.lit(MAX_COUNT)}) as waiting)`

const countWaitingWork = ({ db, clock }) => {
	const unresolvedBefore = after(clock.now(), -ASKING_TIME)
	return db
		.selectNoFrom([
			count(sql`orders where status = 'confirmed'`).as('orders'),
			count(sql`conversations where seq >= ${sql.lit(FIRST_UNANSWERED_SEQ)}`).as('chats'),
			count(sql`refunds where status = 'owed' and queue_reason is not null`).as('refunds'),
			count(sql`payments where status = 'pending' and created_at <= ${unresolvedBefore}`).as('payments'),
			count(sql`holds where status = 'held'`).as('holds'),
		])
		.executeTakeFirst()
}

/** The menu's counts: orders to prepare, unanswered chats, refunds to send, unresolved payments and held money. */
export const waitingWorkRoutes = async (app, { shop }) => {
	app.get('/waiting', routeSchema('How much work waits for staff', waitingWorkReplySchema), () =>
		countWaitingWork(shop),
	)
}
