import Joi from 'joi'
import { REPLY_FIELDS } from './replies.js'

const REASONS = new Map([
	['insufficient-funds', 'insufficient_funds'],
	['blocked-account', 'wallet_blocked'],
	['customer-age-restricted', 'wallet_blocked'],
	['payer-mobile-mismatch', 'wallet_mismatch'],
	['kyb-limits-exceeded', 'operator_unavailable'],
])

/** What the shop reads of a checkout session. */
export const sessionSchema = Joi.object({
	id: REPLY_FIELDS.id.required(),
	amount: REPLY_FIELDS.amount.required(),
	currency: REPLY_FIELDS.currency.required(),
	checkout_status: Joi.string().valid('open', 'complete', 'expired').required(),
	payment_status: Joi.string().required(),
	client_reference: Joi.string().empty([null, '']),
	transaction_id: REPLY_FIELDS.id.empty([null, '']),
	wave_launch_url: REPLY_FIELDS.page.empty(null),
	when_expires: Joi.date().iso().failover(null),
	last_payment_error: Joi.object({ code: Joi.string() }).empty(null),
})

/** The reply to a search by reference. */
export const searchSchema = Joi.object({ result: Joi.array().items(sessionSchema).required() })

/** What every event about a session holds. That of a failed payment has no amount and no reference. */
export const eventDataSchema = Joi.object({ id: REPLY_FIELDS.id.required() })

/** Whether Wave has taken the money. */
export const isPaid = (session) => session.checkout_status === 'complete' && session.payment_status === 'succeeded'

/** Whether an attempt has failed and the payer could still make another. */
export const isOpenAfterFailure = (session) => session.checkout_status === 'open' && Boolean(session.last_payment_error)

const readOutcome = (session) => {
	const { amount, currency, checkout_status: checkout, last_payment_error: error } = session
	if (isPaid(session)) return { status: 'success', amount, currency, transactionId: session.transaction_id }
	if (checkout === 'open')
		return { status: 'pending', actionUrl: session.wave_launch_url, actionExpiresAt: session.when_expires }
	if (checkout === 'complete' && session.payment_status !== 'cancelled') return { status: 'pending' }
	if (checkout === 'expired' && !error) return { status: 'expired', reason: 'timed_out' }
	return { status: 'failed', reason: REASONS.get(error?.code) ?? 'operator_refused' }
}

/** A session as a report on that reference. */
export const toReport = (session, reference) => ({
	reference,
	handle: { sessionId: session.id },
	...readOutcome(session),
})
