import { sql } from 'kysely'
import pMap from 'p-map'
import { BATCH, sweep } from '../db/sweep.js'
import { transact } from '../db/transaction.js'

/** How many calls a job keeps open with one operator. */
export const CALLS_AT_ONCE = 25

const claim = (shop, { table, column, operator, nextTimeOf }) =>
	transact(shop, async ({ db, now }) => {
		const rows = await db
			.selectFrom(table)
			.selectAll()
			.where('operator', '=', operator)
			.where(column, '<=', now)
			.orderBy(column)
			.limit(sql.lit(BATCH))
			.forNoKeyUpdate()
			.skipLocked()
			.execute()
		if (rows.length === 0) return rows
		const times = Object.fromEntries(rows.map((row) => [row.id, nextTimeOf(row, now)]))
		await db
			.updateTable(table)
			.set(column, sql`(${JSON.stringify(times)}::text::jsonb ->> id::text)::timestamptz`)
			.where('id', '=', sql`any (${Object.keys(times)}::uuid[])`)
			.execute()
		return rows
	})

/**
 * Calls an operator about each row that is due. A row's next time is set and committed first: no lock is held
 * during the call, no other process takes the row, and a crash or an error only means a later try.
 */
export const forEachDue = (shop, due, call) =>
	sweep(shop, async () => {
		const rows = await claim(shop, due)
		const attempt = (row) => call(row).catch((err) => shop.log.warn({ err, table: due.table, id: row.id }, 'no answer'))
		await pMap(rows, attempt, { concurrency: CALLS_AT_ONCE })
		return rows.length
	})
