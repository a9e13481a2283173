import { sql } from 'kysely'
import { after, SECOND, toEpochMs } from '#rules'
import { Refusal } from '../http/refusal.js'
import { digest } from './values.js'

// A limit is `{ code, max, window }`: at most `max` uses in any `window` milliseconds, else a 429 with that code.
// The uses are kept in the database, so all processes share them and a rollback gives one back.
const hashKey = (limit, subject) => digest(`${limit.code}:${subject}`)

/** Adds a use if the window holds fewer than `max`, or always when `max` is null. Returns whether it did. */
const addUse = async ({ db, now }, limit, subject, max) => {
	const since = after(now, -limit.window)
	const { rows } = await sql`
		insert into rate_windows as old (key, hits, expires_at)
		values (${hashKey(limit, subject)}, array[${now}::timestamptz], ${after(now, limit.window)})
		on conflict (key) do update
		set hits = array(select hit from unnest(old.hits) hit where hit > ${since}) || excluded.hits,
			expires_at = excluded.expires_at
		where ((select count(*) from unnest(old.hits) hit where hit > ${since}) < ${max}) is not false
		returning true`.execute(db)
	return rows.length > 0
}

/** SQL for the times of the uses that still count, as an array, oldest first. */
export const selectRateLimitUses = (now, limit, subject) => sql`array(
	select hit from rate_windows, unnest(hits) hit
	where key = ${hashKey(limit, subject)} and hit > ${after(now, -limit.window)} order by hit
)`

/** Refuses if those `uses` leave no room for one more. `expectedUses` have not been recorded yet, but count too. */
export const checkRateLimit = (now, limit, uses, expectedUses = 0) => {
	// There is room again once this use has left the window.
	const blockingUse = uses[uses.length + expectedUses - limit.max]
	if (!blockingUse) return
	throw new Refusal(429, limit.code, {
		retryAfter: Math.ceil((toEpochMs(blockingUse) + limit.window - toEpochMs(now)) / SECOND),
	})
}

/** Counts one use, or refuses it. */
export const consumeRateLimit = async (tx, limit, subject) => {
	while (!(await addUse(tx, limit, subject, limit.max))) {
		const { uses } = await tx.db.selectNoFrom(selectRateLimitUses(tx.now, limit, subject).as('uses')).executeTakeFirst()
		// This refuses, unless another request has just given a use back.
		checkRateLimit(tx.now, limit, uses)
	}
}

/** Counts one use that cannot be refused. `checkRateLimit` then refuses what would lead to more. */
export const recordRateLimitUse = (tx, limit, subject) => addUse(tx, limit, subject, null)

/** Gives back a use that turned out not to count: the one made at `usedAt`, or else the latest. */
export const restoreRateLimit = (db, limit, subject, usedAt) => {
	const position = usedAt ? sql`array_position(hits, ${usedAt}::timestamptz)` : sql`cardinality(hits)`
	return sql`
		update rate_windows set hits = hits[:${position} - 1] || hits[${position} + 1:]
		where key = ${hashKey(limit, subject)} and ${position} is not null`.execute(db)
}
