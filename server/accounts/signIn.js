import { HOUR } from '#rules'
import { consumeRateLimit, restoreRateLimit } from '../db/rateWindows.js'
import { transact } from '../db/transaction.js'
import { Refusal } from '../http/refusal.js'
import { openSession } from './sessions.js'
import { deleteCodes, hashCode, selectLiveCodes } from './signInCodes.js'

// Counted by network too, so that one stranger's guesses do not lock the number's owner out.
const TRIES_FROM_A_NETWORK = { code: 'too_many_tries', max: 5, window: HOUR }
const TRIES_IN_ALL = { code: 'too_many_tries', max: 15, window: HOUR }

const findOrCreateUser = ({ db, now }, phone, language) =>
	db
		.insertInto('users')
		.values({ phone, language, createdAt: now })
		.onConflict((conflict) => conflict.column('phone').where('deletionRequestedAt', 'is', null).doUpdateSet({ phone }))
		.returningAll()
		.executeTakeFirst()

/** Trades a code for a session. Each try is counted before the code is compared, so parallel guesses gain nothing. */
export const verifyCode = async (shop, { phone, code, network, language }) => {
	const numberAndNetwork = `${phone} ${network}`
	const session = await transact(shop, async (tx) => {
		const liveCodes = await selectLiveCodes(tx.db, phone, tx.now).forUpdate().execute()
		if (liveCodes.length === 0) throw new Refusal(400, 'code_expired')
		await consumeRateLimit(tx, TRIES_FROM_A_NETWORK, numberAndNetwork)
		await consumeRateLimit(tx, TRIES_IN_ALL, phone)
		// Returned and not thrown, so that the try stays counted.
		if (!liveCodes.some(({ codeHash }) => codeHash === hashCode(phone, code))) return null
		await restoreRateLimit(tx.db, TRIES_FROM_A_NETWORK, numberAndNetwork)
		await restoreRateLimit(tx.db, TRIES_IN_ALL, phone)
		await deleteCodes(tx.db, phone).execute()
		const user = await findOrCreateUser(tx, phone, language)
		const token = await openSession(tx, user.id, language)
		return { token, user: { ...user, language, pushToken: null }, isNew: user.fullName === '' }
	})
	if (!session) throw new Refusal(400, 'wrong_code')
	return session
}
