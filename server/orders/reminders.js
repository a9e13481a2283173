import { sql } from 'kysely'
import { arrearsOf, dayOf, lastLateDay, nextLateMomentOf, findDueReminder } from '#rules'
import { BATCH, sweep } from '../db/sweep.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { queueLateSms } from '../notifications/sms.js'

// The `alarms` table holds the next moment at which each credit may need a reminder or a late notice, so a job reads
// only the day's dues. A payment does not change it: if nothing is owed, the job only schedules the next one.
const PLANNERS = {
	reminder: (order, now) => {
		const { due, nextAt } = findDueReminder(order, now)
		return {
			nextAt,
			notice: due && orderNotice(order, 'reminder', { amount: due.owed, dueDate: due.dueDate }, due.tag),
		}
	},
	late: (order, now) => {
		const details = { amount: arrearsOf(order, now).amount, dueDate: lastLateDay(now) }
		const notice = details.amount > 0 && orderNotice(order, 'late', details, `late:${order.id}:${dayOf(now)}`)
		return { nextAt: nextLateMomentOf(order, now), notice }
	},
}

/** Schedules a dated credit's reminders afresh. Call it when a credit owes more or sooner than it did. */
export const scheduleReminders = async ({ db, now }, order) => {
	const alarms = Object.entries(PLANNERS).flatMap(([kind, plan]) => {
		const { notice, nextAt } = plan(order, now)
		const dueAt = notice ? now : nextAt
		return dueAt ? { orderId: order.id, kind, dueAt } : []
	})
	if (alarms.length === 0) return
	await db
		.insertInto('alarms')
		.values(alarms)
		.onConflict((conflict) => conflict.columns(['orderId', 'kind']).doUpdateSet({ dueAt: sql`excluded.due_at` }))
		.execute()
}

const sendBatch = async (tx, kind) => {
	const { rows: orders } = await sql`
		with due as (
			delete from alarms where ctid = any (array(
				select ctid from alarms where kind = ${kind} and due_at <= ${tx.now}
				order by due_at limit ${sql.lit(BATCH)} for update skip locked
			)) returning order_id
		)
		select * from orders where id = any (array(select order_id from due))`.execute(tx.db)
	if (orders.length === 0) return 0
	const plans = orders.map((order) => ({ id: order.id, ...PLANNERS[kind](order, tx.now) }))
	const notices = plans.map(({ notice }) => notice).filter(Boolean)
	await notify(tx, notices)
	if (kind === 'late') {
		const lateBuyers = notices.map(({ userId }) => userId)
		await queueLateSms(tx, lateBuyers)
	}
	await sql`
		insert into alarms (order_id, kind, due_at)
		select id, ${kind}, at from jsonb_to_recordset(${asJson(plans.map(({ id, nextAt }) => ({ id, at: nextAt })))})
			as next (id uuid, at timestamptz)
		where at is not null`.execute(tx.db)
	return orders.length
}

/** Sends the reminders, or the late notices, whose moment has come. After downtime each order gets one. */
export const sendReminders = (shop, kind) => sweep(shop, () => transact(shop, (tx) => sendBatch(tx, kind)))
