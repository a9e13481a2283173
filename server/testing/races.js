import { setTimeout } from 'node:timers/promises'
import { sql } from 'kysely'

const countWaiting = async (db) => {
	const { rows } = await sql`
		select count(*) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(db)
	return rows[0].count
}

/**
 * Makes requests race on PostgreSQL, and returns their results. No write to `table` is let through until every
 * request is waiting, either for that table or for a lock of the shop's own. So if a lock is missing, all of them
 * have read the old rows before any writes. They start in the order given, so the first gets the shop's lock first.
 */
export const race = async (db, table, requests) => {
	const running = []
	let finished = 0
	await db.transaction().execute(async (gate) => {
		await sql`lock table ${sql.table(table)} in share mode`.execute(gate)
		for (const request of requests) {
			running.push(Promise.resolve(request()).finally(() => finished++))
			while ((await countWaiting(db)) + finished < running.length) await setTimeout(5)
		}
	})
	return Promise.all(running)
}
