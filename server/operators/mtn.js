import Joi from 'joi'
import { ForgedCallback, OutcomeUnknown } from './errors.js'
import { createHttp, loggableCode } from './http.js'
import { createProduct } from './mtnProduct.js'
import { callsPerSecondField } from './pacing.js'
import { buildCallbackUrl, isReference } from './references.js'
import { isAccepted, isLastingRefusal, isRefusal, refusedRefund, refusedStart } from './replies.js'
import { REPLY_FIELDS, unexpected } from './replies.js'
import { isSameSecret, hmacSha256 } from './secrets.js'
import { urlField, keyField, readOptionalVariables } from './settings.js'

const FAILURE_REASONS = new Map([
	['NOT_ENOUGH_FUNDS', 'insufficient_funds'],
	['LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED', 'insufficient_funds'],
	['INTERNAL_PROCESSING_ERROR', 'insufficient_funds'],
	['APPROVAL_REJECTED', 'declined'],
	['PAYMENT_NOT_APPROVED', 'declined'],
	['TRANSACTION_CANCELED', 'declined'],
	['COULD_NOT_PERFORM_TRANSACTION', 'timed_out'],
	['EXPIRED', 'timed_out'],
	['PAYER_NOT_FOUND', 'wallet_not_found'],
	['PAYER_LIMIT_REACHED', 'limit_reached'],
	['PAYEE_NOT_FOUND', 'operator_unavailable'],
	['SERVICE_UNAVAILABLE', 'operator_unavailable'],
])

const REFUND_REFUSAL_REASONS = new Map([
	['NOT_ENOUGH_FUNDS', 'shop_balance'],
	['PAYEE_NOT_FOUND', 'wallet_unavailable'],
	['NOT_ALLOWED', 'not_allowed'],
])

// MTN sends these with HTTP 500, but each is a definite refusal: the shop's account or settings are wrong.
const SETUP_ERRORS = ['NOT_ALLOWED', 'NOT_ALLOWED_TARGET_ENVIRONMENT', 'INVALID_CALLBACK_URL_HOST', 'INVALID_CURRENCY']

// Plain letters only: MTN rejects a note with an apostrophe or an ampersand.
const PAYMENT_NOTES = { fr: 'Paiement Petit a Petit', en: 'Petit a Petit payment' }
const REFUND_NOTE = 'Remboursement Petit a Petit'

/** MTN's settings for taking payments, and their environment variables. */
const MTN_SETTINGS = {
	subscriptionKey: ['MTN_SUBSCRIPTION_KEY', keyField.required()],
	apiUser: ['MTN_API_USER', keyField.required()],
	apiKey: ['MTN_API_KEY', keyField.required()],
	environment: ['MTN_ENVIRONMENT', keyField.default('mtnivorycoast')],
	currency: ['MTN_CURRENCY', REPLY_FIELDS.currency.message('{{#label}} must be three capitals').default('XOF')],
	dropsLeadingZero: ['MTN_DROP_LEADING_ZERO', Joi.boolean().default(false)],
	callsPerSecond: ['MTN_CALLS_PER_SECOND', callsPerSecondField.default(10)],
	baseUrl: ['MTN_BASE_URL', urlField.default('https://proxy.momoapi.mtn.com')],
}

/** The Disbursements keys. Without them, staff send MTN refunds by hand. */
const MTN_REFUND_SETTINGS = {
	subscriptionKey: ['MTN_REFUND_SUBSCRIPTION_KEY', keyField.required()],
	apiUser: ['MTN_REFUND_API_USER', keyField.required()],
	apiKey: ['MTN_REFUND_API_KEY', keyField.required()],
	allowsPartial: ['MTN_REFUND_PARTIAL', Joi.boolean().default(true)],
}

/** MTN's `{ settings, problems }` in that environment. */
export const readSettings = (env) => {
	const payments = readOptionalVariables(env, MTN_SETTINGS)
	const refunds = readOptionalVariables(env, MTN_REFUND_SETTINGS)
	const problems = [...payments.problems, ...refunds.problems]
	if (refunds.settings && !payments.settings && problems.length === 0)
		problems.push('The MTN_REFUND_ keys also need MTN_SUBSCRIPTION_KEY, MTN_API_USER and MTN_API_KEY.')
	return { settings: payments.settings && { ...payments.settings, refunds: refunds.settings }, problems }
}

const isSetupError = (reply) => reply.status === 500 && SETUP_ERRORS.includes(reply.body?.code)

const reasonCodeOf = ({ reason }) => reason?.code ?? reason

const readRefundOutcome = (transaction, id) => {
	if (transaction?.status === 'SUCCESSFUL')
		return { status: 'sent', transferId: transaction.financialTransactionId ?? id }
	if (transaction?.status !== 'FAILED') return { status: 'pending' }
	const code = reasonCodeOf(transaction)
	const note = `MTN failed the refund ${loggableCode(code)}`.trim()
	// MTN also says this when it lost contact with its wallet platform, so the money may have gone.
	if (code === 'INTERNAL_PROCESSING_ERROR') return { status: 'unconfirmed', note }
	return { status: 'refused', reason: REFUND_REFUSAL_REASONS.get(code) ?? 'other', note }
}

/** MTN MoMo. The payer approves on the handset. Callbacks are unsigned, so one only prompts a question to MTN. */
export const createAdapter = (settings) => {
	const { apiKey, publicUrl, dropsLeadingZero, refunds } = settings
	const http = createHttp('MTN', settings)
	const collections = createProduct(http, { ...settings, product: 'collection', resource: 'requesttopay' })
	const disbursements =
		refunds && createProduct(http, { ...settings, ...refunds, product: 'disbursement', resource: 'refund' })

	// Only MTN is told this part of the URL, so nobody else can make the shop spend a call on a reference.
	const signSegment = (id) => `${id}-${hmacSha256(apiKey, 'callback:', id).slice(0, 32)}`
	const toPartyId = (walletNumber) => (dropsLeadingZero ? walletNumber.replace('+2250', '225') : walletNumber.slice(1))

	const readOutcome = (transaction) => {
		const { status, amount, financialTransactionId: transactionId } = transaction
		const currency = transaction.currency === settings.currency ? 'XOF' : transaction.currency
		if (status === 'SUCCESSFUL') return { status: 'success', amount, currency, transactionId }
		if (status !== 'FAILED') return { status: 'pending' }
		const reason = FAILURE_REASONS.get(reasonCodeOf(transaction)) ?? 'operator_refused'
		return { status: reason === 'timed_out' ? 'expired' : 'failed', reason }
	}

	const start = async (payment, { walletNumber, language, now }) => {
		const reply = await collections.create(payment, {
			now,
			payer: { partyIdType: 'MSISDN', partyId: toPartyId(walletNumber) },
			note: PAYMENT_NOTES[language],
			callbackUrl: buildCallbackUrl(publicUrl, 'mtn', signSegment(payment.id)),
		})
		if (isAccepted(reply) || reply.status === 409) return { reference: payment.id, status: 'pending' }
		if (isRefusal(reply) || isSetupError(reply))
			return refusedStart(payment, reply, FAILURE_REASONS.get(reply.body?.code))
		throw unexpected(reply)
	}

	const status = async ({ id }, { now }) => {
		const transaction = await collections.find(id, now)
		if (!transaction) return { reference: id, status: 'not_found' }
		if ((transaction.externalId ?? id) !== id) throw new OutcomeUnknown('MTN answered about another payment')
		return { reference: id, ...readOutcome(transaction) }
	}

	const readCallback = async ({ segment = '', now, paced }) => {
		const id = segment.slice(0, segment.lastIndexOf('-'))
		if (!isReference(id) || !isSameSecret(segment, signSegment(id)))
			throw new ForgedCallback('The shop never gave MTN this callback URL')
		return paced(() => status({ id }, { now }))
	}

	// Every attempt uses the refund's own id. If a repeat is refused, an earlier attempt may still succeed.
	const refund = async (owed, payment, { now }) => {
		const isFirst = owed.attempt === 1
		const earlier = isFirst ? null : await disbursements.find(owed.id, now)
		if (earlier) return readRefundOutcome(earlier, owed.id)
		const reply = await disbursements.create(owed, { now, referenceIdToRefund: payment.id, note: REFUND_NOTE })
		if (isFirst && isSetupError(reply)) return refusedRefund(reply, 'not_allowed')
		if (isFirst && isLastingRefusal(reply)) return refusedRefund(reply, REFUND_REFUSAL_REASONS.get(reply.body?.code))
		if (!isAccepted(reply) && reply.status !== 409) throw unexpected(reply)
		return readRefundOutcome(await disbursements.find(owed.id, now), owed.id)
	}

	const canRefund = (amount, paidAmount) => Boolean(refunds) && (refunds.allowsPartial || amount === paidAmount)

	return { start, status, readCallback, canRefund, ...(refunds && { refund }) }
}
