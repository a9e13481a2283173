import { HOUR, MINUTE } from '#rules'
import { consumeRateLimit, restoreRateLimit } from '../db/rateWindows.js'

// Both limits follow the buyer's phone number, so that deleting the account resets neither.
const PAYMENTS = { code: 'too_many_payments', max: 10, window: 10 * MINUTE }
// A payment sends a prompt to the wallet that it names, which may be a stranger's.
const UNAPPROVED_ON_OTHER_WALLETS = { code: 'too_many_unapproved_payments', max: 10, window: HOUR }

/** Counts a new payment against its buyer's limits, or refuses it. */
export const consumePaymentLimits = async (tx, phone, { isOtherWallet }) => {
	await consumeRateLimit(tx, PAYMENTS, phone)
	if (isOtherWallet) await consumeRateLimit(tx, UNAPPROVED_ON_OTHER_WALLETS, phone)
}

/** Stops counting a payment as unapproved. */
export const recordApproval = async (db, { isOtherWallet, userId, createdAt }) => {
	if (!isOtherWallet) return
	const { phone } = await db.selectFrom('users').select('phone').where('id', '=', userId).executeTakeFirst()
	await restoreRateLimit(db, UNAPPROVED_ON_OTHER_WALLETS, phone, createdAt)
}
