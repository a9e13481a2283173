import { sql } from 'kysely'
import pMap from 'p-map'
import { after, SECOND } from '#rules'
import { sweep } from '../db/sweep.js'
import { RateLimited } from '../operators/errors.js'
import { callInSlot, waitForSlot } from '../operators/pacing.js'

const RETRY_AFTER_429 = 30 * SECOND

/** Moves the next time of those rows forward, and gives them in the same order. Skips any that another process has. */
const claimRows = async (db, { table, column, nextTime }, dueRows, now) => {
	const times = Object.fromEntries(dueRows.map((row) => [row.id, nextTime(row, now)]))
	const stillDue = db
		.selectFrom(table)
		.select('id')
		.where('id', '=', sql`any (${Object.keys(times)}::uuid[])`)
		.where(column, '<=', now)
		.forNoKeyUpdate()
		.skipLocked()
	const claimed = await db
		.updateTable(table)
		.set(column, sql`(${JSON.stringify(times)}::text::jsonb ->> id::text)::timestamptz`)
		.where('id', 'in', stillDue)
		.returningAll()
		.execute()
	return dueRows.flatMap(({ id }) => claimed.filter((row) => row.id === id))
}

/** Gives each row when its time slot comes. Only one slot is booked at a time, so a callback never waits long. */
async function* inSlots(shop, operator, rows) {
	for (const row of rows) {
		await waitForSlot(shop, operator)
		if (shop.stopping.signal.aborted) return
		yield row
	}
}

const retrySoon = ({ db, clock }, { table, column }, id) =>
	db
		.updateTable(table)
		.set(column, after(clock.now(), RETRY_AFTER_429))
		.where('id', '=', id)
		.where(column, 'is not', null)
		.execute()

/**
 * Calls an operator about each row that is due, at the operator's pace. A row's next time is saved first. So no lock
 * is held during the call, no other process takes the row, and after a crash or an error it is simply tried later.
 *
 * `queue` has the rows' `table`, the `column` that holds their next time, `nextTime(row, now)`, and
 * `findDue(db, operator, now)`, which gives one batch.
 */
export const forEachDue = (shop, operator, queue, call) => {
	const concurrency = shop.operators[operator]?.pace?.callsAtOnce ?? 1
	const attempt = async (row) => {
		try {
			await callInSlot(shop, operator, () => call(row))
		} catch (err) {
			shop.log.warn({ err, table: queue.table, id: row.id }, 'no answer')
			if (err instanceof RateLimited) await retrySoon(shop, queue, row.id)
		}
	}

	return sweep(shop, async () => {
		const now = shop.clock.now()
		const dueRows = await queue.findDue(shop.db, operator, now)
		if (dueRows.length === 0) return 0
		const rows = await claimRows(shop.db, queue, dueRows, now)
		await pMap(inSlots(shop, operator, rows), attempt, { concurrency })
		return dueRows.length
	})
}
