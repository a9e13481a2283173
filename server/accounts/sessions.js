import { sql } from 'kysely'
import { after, DAY, MINUTE } from '#rules'
import { isReadOnlyError } from '../db/postgres.js'
import { lockBuyer } from '../db/buyerLock.js'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { digest, newToken } from '../db/values.js'
import { Refusal } from '../http/refusal.js'

/** How long a session lasts from its last use. */
export const SESSION_LIFE = 180 * DAY

/** Opens a session and gives its token, which is stored only as a hash. */
export const openSession = async ({ db, now }, userId, language) => {
	const token = newToken()
	await db
		.insertInto('sessions')
		.values({ tokenHash: digest(token), userId, language, lastUsedAt: now })
		.execute()
	return token
}

// Every buyer's call runs this, and plain SQL costs much less to compile than the query builder.
const findUser = async (db, tokenHash) => {
	const { rows } = await sql`
		select users.*, last_used_at, push_token, sessions.language as session_language
		from sessions join users on users.id = user_id where token_hash = ${tokenHash}`.execute(db)
	return rows[0]
}

const recordUse = async (db, tokenHash, now) => {
	try {
		await db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute()
	} catch (error) {
		// Buyers can still read their orders while the database is read-only.
		if (!isReadOnlyError(error)) throw error
	}
}

/** The buyer whose token this is, with that session's `language` and `pushToken`, or a 401. */
export const authenticateBuyer = async ({ db, clock }, token) => {
	const tokenHash = digest(token)
	const now = clock.now()
	const user = await findUser(db, tokenHash)
	if (!user || user.deletionRequestedAt || user.lastUsedAt <= after(now, -SESSION_LIFE)) {
		throw new Refusal(401, 'unauthorized')
	}
	// A write on every call would cost more than the call.
	if (user.lastUsedAt < after(now, -10 * MINUTE)) await recordUse(db, tokenHash, now)
	return { ...user, language: user.sessionLanguage }
}

/** Saves changes to the profile. The push token and the language are this session's, so other phones keep theirs. */
export const changeProfile = (shop, user, token, changes) =>
	transact(shop, async ({ db }) => {
		const { pushToken, ...buyerChanges } = changes
		await lockBuyer(db, user.id)
		const session = await db
			.updateTable('sessions')
			.set({ pushToken, language: changes.language ?? ((row) => row.ref('language')) })
			.where('tokenHash', '=', digest(token))
			.returning(['pushToken', 'language'])
			.executeTakeFirst()
		// SMS go to the number, not to a session, so they follow the language that was chosen last.
		return { ...(await updateRow(db, 'users', user.id, buyerChanges)), ...session }
	})

/** Ends one session and its pushes. */
export const signOut = (shop, token) =>
	transact(shop, async ({ db, announce }) => {
		await db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute()
		announce('signedOut', digest(token))
	})
