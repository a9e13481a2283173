import { randomInt } from 'node:crypto'
import { after, DAY, HOUR, LIMITS, MINUTE, RESEND_TIME } from '#rules'
import { restoreRateLimit, consumeRateLimit } from '../db/rateWindows.js'
import { transact } from '../db/transaction.js'
import { digest } from '../db/values.js'
import { Refusal } from '../http/refusal.js'
import { openSession } from './sessions.js'

const CODE_LIFE = 5 * MINUTE
const CODES_OF_A_NUMBER = [
	{ code: 'too_many_codes', max: 10, window: DAY },
	{ code: 'code_too_soon', max: 1, window: RESEND_TIME },
]
const CODES_OF_AN_ADDRESS = { code: 'too_many_network_codes', max: 600, window: HOUR }
const WRONG_TRIES = { code: 'too_many_tries', max: 5, window: HOUR }

// Only letters of the 7-bit SMS alphabet, so that each text is one message on any phone.
const SMS_TEXTS = {
	fr: (code) => `${code} est votre code Petit à Petit. Il expire dans 5 minutes. Ne le donnez à personne.`,
	en: (code) => `${code} is your Petit à Petit code. It expires in 5 minutes. Never share it.`,
}

const newCode = () => String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0')

/** Sends a new code, which replaces the number's last one. */
export const sendCode = async (shop, { phone, address, language }) => {
	const code = newCode()
	await transact(shop, async (tx) => {
		for (const limit of CODES_OF_A_NUMBER) await consumeRateLimit(tx, limit, phone)
		await consumeRateLimit(tx, CODES_OF_AN_ADDRESS, address)
		const fresh = { codeHash: digest(phone + code), expiresAt: after(tx.now, CODE_LIFE) }
		await tx.db
			.insertInto('signInCodes')
			.values({ phoneKey: digest(phone), ...fresh })
			.onConflict((conflict) => conflict.column('phoneKey').doUpdateSet(fresh))
			.execute()
	})
	try {
		await shop.sms.send(phone, SMS_TEXTS[language](code))
	} catch (err) {
		shop.log.error({ err }, 'SMS not sent')
		for (const limit of CODES_OF_A_NUMBER) await restoreRateLimit(shop.db, limit, phone)
		throw new Refusal(502, 'sms_failed')
	}
}

const findOrCreateUser = ({ db, now }, phone, language) =>
	db
		.insertInto('users')
		.values({ phone, language, createdAt: now })
		.onConflict((conflict) => conflict.column('phone').where('deletionRequestedAt', 'is', null).doUpdateSet({ phone }))
		.returningAll()
		.executeTakeFirst()

/** Trades a code for a session. Each try is counted before the code is looked at, so parallel guesses gain nothing. */
export const verifyCode = async (shop, { phone, code, language }) => {
	const { refusal, ...session } = await transact(shop, async (tx) => {
		await consumeRateLimit(tx, WRONG_TRIES, phone)
		const ofNumber = (query) => query.where('phoneKey', '=', digest(phone))
		const sent = await ofNumber(tx.db.selectFrom('signInCodes')).selectAll().forUpdate().executeTakeFirst()
		// Returned and not thrown, so that the try stays counted.
		if (!sent || sent.expiresAt <= tx.now) return { refusal: 'code_expired' }
		if (sent.codeHash !== digest(phone + code)) return { refusal: 'wrong_code' }
		await restoreRateLimit(tx.db, WRONG_TRIES, phone)
		await ofNumber(tx.db.deleteFrom('signInCodes')).execute()
		const user = await findOrCreateUser(tx, phone, language)
		return { token: await openSession(tx, user.id), user, isNew: user.fullName === '' }
	})
	if (refusal) throw new Refusal(400, refusal)
	return session
}
