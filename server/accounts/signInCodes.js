import { randomInt } from 'node:crypto'
import { after, DAY, HOUR, LIMITS, MINUTE, RESEND_TIME, SECOND } from '#rules'
import { consumeRateLimit, restoreRateLimit } from '../db/rateWindows.js'
import { transact } from '../db/transaction.js'
import { digest } from '../db/values.js'
import { Refusal } from '../http/refusal.js'
import { writeSms } from '../notifications/sms.js'
import { SmsNotSent } from '../sms/errors.js'
import { countNewNumberCode, uncountNewNumberCode } from './newNumberCap.js'

const CODE_LIFE = 5 * MINUTE
const NUMBER_PER_DAY = { code: 'too_many_codes', max: 10, window: DAY }
const NUMBER_PER_MINUTE = { code: 'code_too_soon', max: 1, window: RESEND_TIME }
const NETWORK_PER_HOUR = { code: 'too_many_network_codes', max: 600, window: HOUR }

/** The form in which a code is stored. */
export const hashCode = (phone, code) => digest(phone + code)

/** The query for a number's codes that still work. An SMS can be slow, so those are the latest two. */
export const selectLiveCodes = (db, phone, now) =>
	db
		.selectFrom('signInCodes')
		.select('codeHash')
		.where('phoneKey', '=', digest(phone))
		.where('expiresAt', '>', now)
		.orderBy('expiresAt', 'desc')
		.limit(2)

/** The query that deletes a number's codes. */
export const deleteCodes = (db, phone) => db.deleteFrom('signInCodes').where('phoneKey', '=', digest(phone))

const hasAccount = async (db, phone) =>
	Boolean(
		await db
			.selectFrom('users')
			.select('id')
			.where('phone', '=', phone)
			.where('deletionRequestedAt', 'is', null)
			.executeTakeFirst(),
	)

const storeCode = async (tx, { phone, network, code }) => {
	await consumeRateLimit(tx, NUMBER_PER_DAY, phone)
	await consumeRateLimit(tx, NUMBER_PER_MINUTE, phone)
	await consumeRateLimit(tx, NETWORK_PER_HOUR, network)
	const isNewNumber = !(await hasAccount(tx.db, phone))
	if (isNewNumber) await countNewNumberCode(tx, network)
	await tx.db
		.insertInto('signInCodes')
		.values({ phoneKey: digest(phone), codeHash: hashCode(phone, code), expiresAt: after(tx.now, CODE_LIFE) })
		.execute()
	return { isNewNumber, askedAt: tx.now }
}

/** Tells the caller whether a code is still worth typing, since the reply to an earlier call may have been lost. */
const explainRefusal = async ({ db, clock }, phone, error) => {
	if (error instanceof Refusal)
		error.details.hasLiveCode = (await selectLiveCodes(db, phone, clock.now()).execute()).length > 0
	throw error
}

const refuseAsDelayed = () => new Refusal(502, 'sms_delayed', { hasLiveCode: true, retryAfter: RESEND_TIME / SECOND })

/** Sends a new code. It returns only if the SMS is on its way to the phone. */
export const sendCode = async (shop, { phone, network, language }) => {
	const { db, sms, log } = shop
	const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0')
	const { isNewNumber, askedAt } = await transact(shop, (tx) => storeCode(tx, { phone, network, code })).catch(
		(error) => explainRefusal(shop, phone, error),
	)

	const restoreDailyLimits = async () => {
		await restoreRateLimit(db, NUMBER_PER_DAY, phone)
		if (isNewNumber) await uncountNewNumberCode(db, network, askedAt)
	}

	const text = writeSms({ kind: 'sign_in', details: { code } }, language)
	const { isDelayed } = await sms.send(phone, text, { validity: CODE_LIFE }).catch(async (err) => {
		log.error({ err }, 'SMS not sent')
		// It may have gone, so the code works and stays counted.
		if (!(err instanceof SmsNotSent)) throw refuseAsDelayed()
		await deleteCodes(db, phone).where('codeHash', '=', hashCode(phone, code)).execute()
		await restoreDailyLimits()
		await restoreRateLimit(db, NUMBER_PER_MINUTE, phone)
		throw new Refusal(502, 'sms_failed')
	})
	if (!isDelayed) return

	log.error('The SMS gateway has no link to the carrier')
	// An outage must not use up a buyer's codes for the day. The gateway drops a text after the code's life, and a
	// number still gets one a minute, so at most five can arrive when the link returns.
	await restoreDailyLimits()
	throw refuseAsDelayed()
}
