import { MINUTE } from '#rules'
import { consumeRateLimit, restoreRateLimit } from '../db/rateWindows.js'
import { transact } from '../db/transaction.js'
import { Refusal } from '../http/refusal.js'
import { openStaffSession } from './accounts.js'
import { logAction } from './auditLog.js'
import { passwordMatches } from './passwords.js'

const WINDOW = 15 * MINUTE
const TRIES_OF_A_NETWORK = { code: 'too_many_sign_ins', max: 100, window: WINDOW }
const TRIES_OF_A_NAME_FROM_A_NETWORK = { code: 'too_many_tries', max: 5, window: WINDOW }
const TRIES_OF_A_NAME = { code: 'too_many_tries', max: 30, window: WINDOW }

const selectMember = (db, username) => db.selectFrom('staff').selectAll().where('username', '=', username)

/** Checks a name and password. The try is counted first, so parallel guesses gain nothing. */
export const signInStaff = async (shop, { username, password, network }) => {
	const member = await selectMember(shop.db, username).executeTakeFirst()
	// Tries count against the current password, so a reset starts again from none.
	const account = `staff ${username} ${member?.passwordHash}`
	const limits = [
		[TRIES_OF_A_NETWORK, network],
		[TRIES_OF_A_NAME_FROM_A_NETWORK, `${account} ${network}`],
		[TRIES_OF_A_NAME, account],
	]
	await transact(shop, async (tx) => {
		for (const [limit, subject] of limits) await consumeRateLimit(tx, limit, subject)
	})
	if (!(await passwordMatches(password, member?.passwordHash))) throw new Refusal(400, 'wrong_credentials')
	return transact(shop, async (tx) => {
		// The check may have waited its turn, and the account may have been reset meanwhile.
		const { passwordHash, disabledAt } = await selectMember(tx.db, username).forShare().executeTakeFirst()
		if (disabledAt || passwordHash !== member.passwordHash) throw new Refusal(400, 'wrong_credentials')
		for (const [limit, subject] of limits) await restoreRateLimit(tx.db, limit, subject)
		await logAction(tx, { author: username, action: 'staff.signIn' })
		return openStaffSession(tx, username)
	})
}
