import { randomBytes, randomUUID } from 'node:crypto'
import Joi from 'joi'
import { after, APPROVAL_TIME, MINUTE, OPERATORS } from '#rules'
import { ForgedCallback, OutcomeUnknown } from './errors.js'
import { basicAuthorization, createHttp, parseJson } from './http.js'
import { callsPerSecondField } from './pacing.js'
import { buildCallbackUrl, isReference, buildReturnUrl } from './references.js'
import { isRefusal, readReply, refusedStart, REPLY_FIELDS, unexpected } from './replies.js'
import { sha256, isSameSecret } from './secrets.js'
import { urlField, keyField, readOptionalVariables } from './settings.js'
import { withTokens } from './tokens.js'

const MAX_URL_LENGTH = 120
// The page's life starts when Orange makes it, a little after the shop asked.
const PAGE_GRACE = MINUTE

/** Orange's settings and their environment variables. */
const ORANGE_SETTINGS = {
	clientId: ['ORANGE_CLIENT_ID', keyField.required()],
	clientSecret: ['ORANGE_CLIENT_SECRET', keyField.required()],
	merchantKey: ['ORANGE_MERCHANT_KEY', keyField.required()],
	merchantName: ['ORANGE_MERCHANT_NAME', Joi.string().max(30).default('Petit a Petit')],
	environment: ['ORANGE_ENVIRONMENT', Joi.string().valid('ci', 'dev').default('ci')],
	pageMinutes: ['ORANGE_PAGE_MINUTES', Joi.number().integer().min(1).max(1440).default(OPERATORS.orange.pageMinutes)],
	callsPerSecond: ['ORANGE_CALLS_PER_SECOND', callsPerSecondField.default(20)],
	baseUrl: ['ORANGE_BASE_URL', urlField.default('https://api.orange.com')],
}

/** The longest public URL whose callback URLs Orange accepts. */
export const MAX_PUBLIC_URL_LENGTH = MAX_URL_LENGTH - buildCallbackUrl('', 'orange', randomUUID()).length

/** Orange's `{ settings, problems }` in that environment. */
export const readSettings = (env, publicUrl) => {
	const { settings, problems } = readOptionalVariables(env, ORANGE_SETTINGS)
	if (settings && publicUrl?.length > MAX_PUBLIC_URL_LENGTH)
		problems.push(`Orange needs a public URL of at most ${MAX_PUBLIC_URL_LENGTH} characters.`)
	return { settings, problems }
}

const pageSchema = Joi.object({
	pay_token: REPLY_FIELDS.id.required(),
	notif_token: Joi.string().required(),
	payment_url: REPLY_FIELDS.page.required(),
})

const statusSchema = Joi.object({
	status: Joi.string().valid('INITIATED', 'PENDING', 'SUCCESS', 'FAILED', 'EXPIRED').required(),
	order_id: Joi.string(),
	txnid: REPLY_FIELDS.id.empty([null, '']),
})

// 29 of Orange's 30 characters: the head of the payment's id, for staff to search by, and a tail for each new page.
const newOrderId = (payment) => `${payment.id.slice(0, 18)}-${randomBytes(5).toString('hex')}`

/** Orange Money Web Payment. The payer enters a one-time code on Orange's page. There is no refund or cancel call. */
export const createAdapter = (settings) => {
	const { clientId, clientSecret, merchantKey, merchantName, environment, pageMinutes, publicUrl } = settings
	const http = createHttp('Orange', settings)
	const send = withTokens(http, {
		path: '/oauth/v3/token',
		headers: {
			authorization: basicAuthorization(clientId, clientSecret),
			accept: 'application/json',
			'content-type': 'application/x-www-form-urlencoded',
		},
		body: 'grant_type=client_credentials',
	})

	const call = (name, json, now) =>
		send({
			method: 'POST',
			path: `/orange-money-webpay/${environment}/v1/${name}`,
			headers: { accept: 'application/json', 'content-type': 'application/json' },
			body: JSON.stringify(json),
			now,
		})

	const openPage = async (payment, { language = 'fr', now }, onRefusal) => {
		const orderId = newOrderId(payment)
		const request = {
			merchant_key: merchantKey,
			currency: environment === 'dev' ? 'OUV' : 'XOF',
			order_id: orderId,
			amount: payment.amount,
			return_url: buildReturnUrl(publicUrl, payment),
			cancel_url: buildReturnUrl(publicUrl, payment),
			notif_url: buildCallbackUrl(publicUrl, 'orange', payment.id),
			lang: language,
			reference: merchantName,
		}
		const reply = await call('webpayment', request, now)
		if (isRefusal(reply)) return onRefusal(reply)
		const page = readReply(reply, pageSchema)
		const handle = {
			orderId,
			payToken: page.pay_token,
			notifDigest: sha256(page.notif_token),
			openedAt: now.toJSON(),
		}
		const actionExpiresAt = after(now, pageMinutes * MINUTE)
		return { reference: payment.id, status: 'pending', actionUrl: page.payment_url, actionExpiresAt, handle }
	}

	// A page whose reply was lost cannot be asked about, but nobody has its URL, so nobody can pay it.
	const recover = async (payment, now) => {
		if (payment.closeRequested || now >= after(payment.createdAt, APPROVAL_TIME))
			return { reference: payment.id, status: 'expired', reason: 'operator_unavailable' }
		// The first call may yet bring back a page, so a refusal of this one fails nothing.
		return openPage(payment, { now }, (reply) => Promise.reject(unexpected(reply)))
	}

	const readOutcome = ({ status, txnid }, { amount, handle }, now) => {
		// Orange states no amount: it answers only for the order, token and amount asked about together.
		if (status === 'SUCCESS') return { status: 'success', amount, currency: 'XOF', transactionId: txnid }
		if (status === 'FAILED') return { status: 'failed', reason: 'operator_refused' }
		const isAbandoned = status === 'INITIATED' && now > after(handle.openedAt, pageMinutes * MINUTE + PAGE_GRACE)
		return status === 'EXPIRED' || isAbandoned ? { status: 'expired', reason: 'timed_out' } : { status: 'pending' }
	}

	const status = async (payment, { now }) => {
		if (!payment.handle) return recover(payment, now)
		const { orderId, payToken } = payment.handle
		const reply = await call(
			'transactionstatus',
			{ order_id: orderId, amount: payment.amount, pay_token: payToken },
			now,
		)
		const transaction = readReply(reply, statusSchema)
		if ((transaction.order_id ?? orderId) !== orderId) throw new OutcomeUnknown('Orange answered about another order')
		return { reference: payment.id, ...readOutcome(transaction, payment, now) }
	}

	const readCallback = async ({ rawBody, segment, now, findPayment, paced }) => {
		const token = parseJson(rawBody)?.notif_token
		const payment = typeof token === 'string' && isReference(segment) ? await findPayment(segment) : null
		if (!payment?.handle?.notifDigest || !isSameSecret(sha256(token), payment.handle.notifDigest))
			throw new ForgedCallback('The Orange notification token is not that of this payment')
		return paced(() => status(payment, { now }))
	}

	const start = (payment, options) => openPage(payment, options, (reply) => refusedStart(payment, reply))

	return { start, status, readCallback, canRefund: () => false }
}
