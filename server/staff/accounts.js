import { after, HOUR, MINUTE } from '#rules'
import { restoreRateLimit, consumeRateLimit } from '../db/rateWindows.js'
import { insertRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { digest, newToken } from '../db/values.js'
import { Refusal } from '../http/refusal.js'
import { logAction } from './auditLog.js'
import { passwordMatches } from './passwords.js'

const SESSION_LIFE = 12 * HOUR
const TRIES_OF_A_NAME = { code: 'too_many_tries', max: 5, window: 15 * MINUTE }
const TRIES_OF_AN_ADDRESS = { code: 'too_many_sign_ins', max: 100, window: 15 * MINUTE }

/** Opens a session for a member of staff. */
export const openStaffSession = async ({ db, clock }, username, life = SESSION_LIFE) => {
	const token = newToken()
	const expiresAt = after(clock.now(), life)
	await insertRow(db, 'staffSessions', { tokenHash: digest(token), username, expiresAt })
	const { role } = await db.selectFrom('staff').select('role').where('username', '=', username).executeTakeFirst()
	return { token, username, role, expiresAt }
}

/** Checks a name and password. The try is counted first, so parallel guesses gain nothing. */
export const signInStaff = async (shop, { username, password, address }) => {
	const subject = `staff:${username}`
	await transact(shop, async (tx) => {
		await consumeRateLimit(tx, TRIES_OF_AN_ADDRESS, address)
		await consumeRateLimit(tx, TRIES_OF_A_NAME, subject)
	})
	const member = await shop.db.selectFrom('staff').selectAll().where('username', '=', username).executeTakeFirst()
	if (!(await passwordMatches(password, member?.passwordHash)) || member.disabledAt) {
		throw new Refusal(400, 'wrong_credentials')
	}
	await restoreRateLimit(shop.db, TRIES_OF_A_NAME, subject)
	await logAction(shop, { author: username, action: 'staff.signIn' })
	return openStaffSession(shop, username)
}

/** The member of staff whose token this is, or a 401. A buyer's token is never one. */
export const staffOfToken = async ({ db, clock }, token) => {
	const member = await db
		.selectFrom('staffSessions')
		.innerJoin('staff', 'staff.username', 'staffSessions.username')
		.select(['staff.username', 'role', 'expiresAt'])
		.where('tokenHash', '=', digest(token))
		.where('expiresAt', '>', clock.now())
		.where('disabledAt', 'is', null)
		.executeTakeFirst()
	if (!member) throw new Refusal(401, 'unauthorized')
	return member
}

/** Ends one session. */
export const signOutStaff = async ({ db }, token) => {
	await db.deleteFrom('staffSessions').where('tokenHash', '=', digest(token)).execute()
}

/** Creates an account. False if the name is taken. */
export const addStaff = async ({ db, clock }, username, passwordHash, role = 'owner') =>
	Boolean(
		await db
			.insertInto('staff')
			.values({ username, passwordHash, role, createdAt: clock.now() })
			.onConflict((conflict) => conflict.doNothing())
			.returning('username')
			.executeTakeFirst(),
	)

/** Changes an account's password or role or disables it, and ends its sessions. False if there is no such account. */
export const changeStaff = async ({ db }, username, changes) => {
	await db.deleteFrom('staffSessions').where('username', '=', username).execute()
	return Boolean(
		await db
			.updateTable('staff')
			.set(changes)
			.where('username', '=', username)
			.returning('username')
			.executeTakeFirst(),
	)
}
