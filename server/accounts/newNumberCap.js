import { sql } from 'kysely'
import { DAY, SECOND } from '#rules'
import { digest } from '../db/values.js'
import { Refusal } from '../http/refusal.js'
import { readSettings } from '../settings/settings.js'

// Each code costs the shop an SMS, so numbers with no account share a cap for each UTC day. These are plain counters:
// the other rate limits keep the time of every use, which does not suit thousands of uses.

const findDayEnd = (now) => new Date((Math.floor(now / DAY) + 1) * DAY)

const toKey = (now, subject) => digest(`${findDayEnd(now).toISOString()}:${subject}`)

const WHOLE_SHOP = 'shop'

const addToCount = async ({ db, now }, subject, { code, max }) => {
	const expiresAt = findDayEnd(now)
	const { count } = await db
		.insertInto('newNumberCodes')
		.values({ key: toKey(now, subject), count: 1, expiresAt })
		.onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`new_number_codes.count + 1` }))
		.returning('count')
		.executeTakeFirst()
	if (count > max) throw new Refusal(429, code, { retryAfter: Math.ceil((expiresAt - now) / SECOND) })
}

/** Counts a code for a number with no account, or throws a 429. One network gets a tenth of the cap. */
export const countNewNumberCode = async (tx, network) => {
	const { dailyNewNumberCodes } = await readSettings(tx.db)
	await addToCount(tx, network, { code: 'too_many_network_codes', max: Math.ceil(dailyNewNumberCodes / 10) || 1 })
	await addToCount(tx, WHOLE_SHOP, { code: 'too_many_new_numbers', max: dailyNewNumberCodes })
}

/** Takes back the count of a code that was asked for at `askedAt` and not sent. */
export const uncountNewNumberCode = async (db, network, askedAt) => {
	for (const subject of [network, WHOLE_SHOP]) {
		await db
			.updateTable('newNumberCodes')
			.set({ count: sql`count - 1` })
			.where('key', '=', toKey(askedAt, subject))
			.execute()
	}
}
