import Joi from 'joi'
import { ForgedCallback, OutcomeUnknown } from './errors.js'
import { createHttp, loggableCode } from './http.js'
import { createProduct } from './mtnProduct.js'
import { callbackUrlOf, isReference } from './references.js'
import { describeReply, isAccepted, isLastingRefusal, isRefusal, refusedStart, unexpected } from './replies.js'
import { REPLY_FIELDS } from './replies.js'
import { isSameSecret, signatureOf } from './secrets.js'
import { addressField, keyField } from './settings.js'

const REASONS = new Map([
	['NOT_ENOUGH_FUNDS', 'insufficient_funds'],
	['LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED', 'insufficient_funds'],
	['INTERNAL_PROCESSING_ERROR', 'insufficient_funds'],
	['APPROVAL_REJECTED', 'declined'],
	['COULD_NOT_PERFORM_TRANSACTION', 'timed_out'],
	['EXPIRED', 'timed_out'],
	['PAYER_NOT_FOUND', 'wallet_not_found'],
	['PAYER_LIMIT_REACHED', 'limit_reached'],
	['PAYEE_NOT_FOUND', 'operator_unavailable'],
	['SERVICE_UNAVAILABLE', 'operator_unavailable'],
])

// Plain letters only: MTN rejects a note with an apostrophe or an ampersand.
const PAYMENT_NOTES = { fr: 'Paiement Petit a Petit', en: 'Petit a Petit payment' }
const REFUND_NOTE = 'Remboursement Petit a Petit'

/** MTN's settings for taking payments, and their environment variables. */
export const MTN_SETTINGS = {
	subscriptionKey: ['MTN_SUBSCRIPTION_KEY', keyField.required()],
	apiUser: ['MTN_API_USER', keyField.required()],
	apiKey: ['MTN_API_KEY', keyField.required()],
	environment: ['MTN_ENVIRONMENT', keyField.default('mtnivorycoast')],
	currency: ['MTN_CURRENCY', REPLY_FIELDS.currency.message('{{#label}} must be three capitals').default('XOF')],
	dropsLeadingZero: ['MTN_DROP_LEADING_ZERO', Joi.boolean().default(false)],
	baseUrl: ['MTN_BASE_URL', addressField.default('https://proxy.momoapi.mtn.com')],
}

/** The Disbursements keys. Without them, staff send MTN refunds by hand. */
export const MTN_REFUND_SETTINGS = {
	subscriptionKey: ['MTN_REFUND_SUBSCRIPTION_KEY', keyField.required()],
	apiUser: ['MTN_REFUND_API_USER', keyField.required()],
	apiKey: ['MTN_REFUND_API_KEY', keyField.required()],
	allowsPartial: ['MTN_REFUND_PARTIAL', Joi.boolean().default(true)],
}

const reasonCodeOf = ({ reason }) => reason?.code ?? reason

const refundOutcomeOf = (transaction, id) => {
	if (transaction?.status === 'SUCCESSFUL')
		return { status: 'sent', transferId: transaction.financialTransactionId ?? id }
	if (transaction?.status !== 'FAILED') return { status: 'pending' }
	return { status: 'refused', note: `MTN failed the refund ${loggableCode(reasonCodeOf(transaction))}`.trim() }
}

/** MTN MoMo. The payer approves on the handset. Callbacks are unsigned, so one only prompts a question to MTN. */
export const createMtn = (settings) => {
	const { apiKey, publicUrl, dropsLeadingZero, refunds } = settings
	const http = createHttp('MTN', settings)
	const collections = createProduct(http, { ...settings, product: 'collection', resource: 'requesttopay' })
	const disbursements =
		refunds && createProduct(http, { ...settings, ...refunds, product: 'disbursement', resource: 'refund' })

	// Only MTN is told this address, so nobody else can make the shop spend a call on a reference.
	const segmentOf = (id) => `${id}-${signatureOf(apiKey, 'callback:', id).slice(0, 32)}`
	const partyIdOf = (walletNumber) => (dropsLeadingZero ? walletNumber.replace('+2250', '225') : walletNumber.slice(1))

	const outcomeOf = (transaction) => {
		const { status, amount, financialTransactionId: transactionId } = transaction
		const currency = transaction.currency === settings.currency ? 'XOF' : transaction.currency
		if (status === 'SUCCESSFUL') return { status: 'success', amount, currency, transactionId }
		if (status !== 'FAILED') return { status: 'pending' }
		const reason = REASONS.get(reasonCodeOf(transaction)) ?? 'operator_refused'
		return { status: reason === 'timed_out' ? 'expired' : 'failed', reason }
	}

	const start = (payment, { walletNumber, language, now }) =>
		http.inTime(async (signal) => {
			const reply = await collections.create({ signal, now }, payment, {
				payer: { partyIdType: 'MSISDN', partyId: partyIdOf(walletNumber) },
				note: PAYMENT_NOTES[language],
				callbackUrl: callbackUrlOf(publicUrl, 'mtn', segmentOf(payment.id)),
			})
			if (isAccepted(reply) || reply.status === 409) return { reference: payment.id, status: 'pending' }
			if (isRefusal(reply)) return refusedStart(payment, reply, REASONS.get(reply.body?.code))
			throw unexpected(reply)
		})

	const status = ({ id }, { now }) =>
		http.inTime(async (signal) => {
			const transaction = await collections.find({ signal, now }, id)
			if (!transaction) return { reference: id, status: 'not_found' }
			if ((transaction.externalId ?? id) !== id) throw new OutcomeUnknown('MTN answered about another payment')
			return { reference: id, ...outcomeOf(transaction) }
		})

	const readCallback = async ({ segment = '', now }) => {
		const id = segment.slice(0, segment.lastIndexOf('-'))
		if (!isReference(id) || !isSameSecret(segment, segmentOf(id)))
			throw new ForgedCallback('The shop never gave MTN this callback address')
		return status({ id }, { now })
	}

	// Every try uses the refund's own id. A refusal of a repeat says nothing of an earlier try still on its way.
	const refund = (owed, payment, { now }) =>
		http.inTime(async (signal) => {
			const [context, isFirst] = [{ signal, now }, owed.attempt === 1]
			const earlier = isFirst ? null : await disbursements.find(context, owed.id)
			if (earlier) return refundOutcomeOf(earlier, owed.id)
			const reply = await disbursements.create(context, owed, { referenceIdToRefund: payment.id, note: REFUND_NOTE })
			if (isFirst && isLastingRefusal(reply)) return { status: 'refused', note: describeReply(reply) }
			if (!isAccepted(reply) && reply.status !== 409) throw unexpected(reply)
			return refundOutcomeOf(await disbursements.find(context, owed.id), owed.id)
		})

	const canRefund = (amount, paidAmount) => Boolean(refunds) && (refunds.allowsPartial || amount === paidAmount)

	return { start, status, readCallback, canRefund, ...(refunds && { refund }) }
}
