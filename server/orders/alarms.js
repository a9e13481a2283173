import { sql } from 'kysely'
import { arrearsOf, dayOf, nextLateMomentOf, reminderStateOf } from '#rules'
import { BATCH, sweep } from '../db/sweep.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'
import { noticeOf, notify } from '../notifications/notify.js'

// Each credit keeps the next moment at which it may need a reminder or a late notice, so a job reads only the
// day's dues. A payment leaves the alarms alone: one that rings for nothing just sets the next.
const RINGS = {
	reminder: (order, now) => {
		const { due, nextAt } = reminderStateOf(order, now)
		return { nextAt, notice: due && noticeOf(order, 'reminder', { amount: due.owed, dueDate: due.dueDate }, due.tag) }
	},
	late: (order, now) => {
		const { amount } = arrearsOf(order, now)
		const notice = amount > 0 && noticeOf(order, 'late', { amount }, `late:${order.id}:${dayOf(now)}`)
		return { nextAt: nextLateMomentOf(order, now), notice }
	},
}

const ORDER_COLUMNS = sql`id, ref, user_id, mode, status, credit_total, down_payment, frequency, count, paid_total,
	written_off, delivered_on`

/** Starts the reminders and late notices of a credit that was just delivered. */
export const setFirstAlarms = async ({ db, now }, order) => {
	const alarms = Object.entries(RINGS)
		.map(([kind, ring]) => ({ orderId: order.id, kind, dueAt: ring(order, now).nextAt }))
		.filter((alarm) => alarm.dueAt)
	if (alarms.length > 0) await db.insertInto('alarms').values(alarms).execute()
}

const ringBatch = async (tx, kind) => {
	const { rows: orders } = await sql`
		with rung as (
			delete from alarms where ctid = any (array(
				select ctid from alarms where kind = ${kind} and due_at <= ${tx.now}
				order by due_at limit ${sql.lit(BATCH)} for update skip locked
			)) returning order_id
		)
		select ${ORDER_COLUMNS} from orders where id = any (array(select order_id from rung))`.execute(tx.db)
	if (orders.length === 0) return 0
	const results = orders.map((order) => ({ id: order.id, ...RINGS[kind](order, tx.now) }))
	await notify(tx, results.map(({ notice }) => notice).filter(Boolean))
	await sql`
		insert into alarms (order_id, kind, due_at)
		select id, ${kind}, at from jsonb_to_recordset(${asJson(results.map(({ id, nextAt }) => ({ id, at: nextAt })))})
			as next (id uuid, at timestamptz)
		where at is not null`.execute(tx.db)
	return orders.length
}

/** Sends the reminders, or the late notices, whose moment has come. After downtime each order gets one. */
export const ringAlarms = (shop, kind) => sweep(shop, () => transact(shop, (tx) => ringBatch(tx, kind)))
