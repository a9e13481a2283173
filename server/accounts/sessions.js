import { after, DAY, MINUTE } from '#rules'
import { isReadOnlyError } from '../db/postgres.js'
import { transact } from '../db/transaction.js'
import { digest, newToken } from '../db/values.js'
import { Refusal } from '../http/refusal.js'

/** How long a session lasts from its last use. */
export const SESSION_LIFE = 180 * DAY

/** Opens a session and gives its token, which is stored only as a hash. */
export const openSession = async ({ db, now }, userId) => {
	const token = newToken()
	await db
		.insertInto('sessions')
		.values({ tokenHash: digest(token), userId, lastUsedAt: now })
		.execute()
	return token
}

const findUser = (db, tokenHash) =>
	db
		.selectFrom('sessions')
		.innerJoin('users', 'users.id', 'sessions.userId')
		.selectAll('users')
		.select('lastUsedAt')
		.where('tokenHash', '=', tokenHash)
		.executeTakeFirst()

const recordUse = async (db, tokenHash, now) => {
	try {
		await db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute()
	} catch (error) {
		// Buyers can still read their orders while the database is read-only.
		if (!isReadOnlyError(error)) throw error
	}
}

/** The buyer whose token this is, or a 401. */
export const userOfToken = async ({ db, clock }, token) => {
	const [tokenHash, now] = [digest(token), clock.now()]
	const user = await findUser(db, tokenHash)
	if (!user || user.deletionRequestedAt || user.lastUsedAt <= after(now, -SESSION_LIFE)) {
		throw new Refusal(401, 'unauthorized')
	}
	// A write on every call would cost more than the call.
	if (user.lastUsedAt < after(now, -10 * MINUTE)) await recordUse(db, tokenHash, now)
	return user
}

/** Ends one session and its pushes. */
export const signOut = (shop, user, token) =>
	transact(shop, async ({ db, announce }) => {
		await db.updateTable('users').set({ pushToken: null }).where('id', '=', user.id).execute()
		await db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute()
		announce('signedOut', digest(token))
	})
