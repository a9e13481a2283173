import { sql } from 'kysely'
import { after, SECOND, timeOf } from '#rules'
import { Refusal } from '../http/refusal.js'
import { digest } from './values.js'

// A limit is `{ code, max, window }`: at most `max` in any `window` milliseconds, else a 429 with that code.
const keyOf = (limit, subject) => digest(`${limit.code}:${subject}`)

/** Counts one use against a limit that all processes share. A rollback gives the use back. */
export const consumeRateLimit = async ({ db, now }, limit, subject) => {
	const key = keyOf(limit, subject)
	const since = after(now, -limit.window)
	const counted = await sql`
		insert into rate_windows as old (key, hits, expires_at)
		values (${key}, array[${now}::timestamptz], ${after(now, limit.window)})
		on conflict (key) do update
		set hits = array(select hit from unnest(old.hits) hit where hit > ${since}) || excluded.hits,
			expires_at = excluded.expires_at
		where (select count(*) from unnest(old.hits) hit where hit > ${since}) < ${limit.max}
		returning true`.execute(db)
	if (counted.rows.length > 0) return
	const oldest = await sql`
		select min(hit) as at from rate_windows, unnest(hits) hit where key = ${key} and hit > ${since}`.execute(db)
	throw new Refusal(429, limit.code, { retryAfter: Math.ceil((timeOf(oldest.rows[0].at) - timeOf(since)) / SECOND) })
}

/** Gives back the latest use, when it turned out not to count. */
export const restoreRateLimit = (db, limit, subject) =>
	sql`update rate_windows set hits = hits[1:cardinality(hits) - 1] where key = ${keyOf(limit, subject)}`.execute(db)
