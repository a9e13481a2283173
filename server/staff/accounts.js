import { after, HOUR } from '#rules'
import { insertRow } from '../db/rows.js'
import { digest, newToken } from '../db/values.js'
import { Refusal } from '../http/refusal.js'

const SESSION_LIFE = 12 * HOUR

/** Opens a session for a member of staff. */
export const openStaffSession = async ({ db, clock }, username, life = SESSION_LIFE) => {
	const token = newToken()
	const expiresAt = after(clock.now(), life)
	await insertRow(db, 'staffSessions', { tokenHash: digest(token), username, expiresAt })
	const { role } = await db.selectFrom('staff').select('role').where('username', '=', username).executeTakeFirst()
	return { token, username, role, expiresAt }
}

/** The member of staff whose token this is, or a 401. A buyer's token is never one. */
export const authenticateStaff = async ({ db, clock }, token) => {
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
	const member = await db
		.updateTable('staff')
		.set(changes)
		.where('username', '=', username)
		.returning('username')
		.executeTakeFirst()
	// After the update, which waits for a sign-in under way, so that its session ends too.
	await db.deleteFrom('staffSessions').where('username', '=', username).execute()
	return Boolean(member)
}
