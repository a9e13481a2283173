import { randomBytes, randomUUID } from 'node:crypto'
import Joi from 'joi'
import { after, APPROVAL_TIME, MINUTE } from '#rules'
import { ForgedCallback, OutcomeUnknown } from './errors.js'
import { basicAuthorization, createHttp, jsonIn } from './http.js'
import { callbackUrlOf, isReference, returnUrlOf } from './references.js'
import { isRefusal, readReply, refusedStart, REPLY_FIELDS, unexpected } from './replies.js'
import { digestOf, isSameSecret } from './secrets.js'
import { addressField, keyField } from './settings.js'
import { withTokens } from './tokens.js'

const MAX_URL_LENGTH = 120
// The page's life starts when Orange makes it, a little after the shop asked.
const PAGE_GRACE = MINUTE

/** Orange's settings and their environment variables. */
export const ORANGE_SETTINGS = {
	clientId: ['ORANGE_CLIENT_ID', keyField.required()],
	clientSecret: ['ORANGE_CLIENT_SECRET', keyField.required()],
	merchantKey: ['ORANGE_MERCHANT_KEY', keyField.required()],
	merchantName: ['ORANGE_MERCHANT_NAME', Joi.string().max(30).default('Petit a Petit')],
	environment: ['ORANGE_ENVIRONMENT', Joi.string().valid('ci', 'dev').default('ci')],
	pageMinutes: ['ORANGE_PAGE_MINUTES', Joi.number().integer().min(1).max(1440).default(10)],
	baseUrl: ['ORANGE_BASE_URL', addressField.default('https://api.orange.com')],
}

/** The longest public address whose callback addresses Orange accepts. */
export const MAX_PUBLIC_URL_LENGTH = MAX_URL_LENGTH - callbackUrlOf('', 'orange', randomUUID()).length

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
export const createOrange = (settings) => {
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
		http.inTime((signal) =>
			send({
				method: 'POST',
				path: `/orange-money-webpay/${environment}/v1/${name}`,
				headers: { accept: 'application/json', 'content-type': 'application/json' },
				body: JSON.stringify(json),
				signal,
				now,
			}),
		)

	const openPage = async (payment, { language = 'fr', now }, onRefusal) => {
		const orderId = newOrderId(payment)
		const request = {
			merchant_key: merchantKey,
			currency: environment === 'dev' ? 'OUV' : 'XOF',
			order_id: orderId,
			amount: payment.amount,
			return_url: returnUrlOf(publicUrl, payment),
			cancel_url: returnUrlOf(publicUrl, payment),
			notif_url: callbackUrlOf(publicUrl, 'orange', payment.id),
			lang: language,
			reference: merchantName,
		}
		const reply = await call('webpayment', request, now)
		if (isRefusal(reply)) return onRefusal(reply)
		const page = readReply(reply, pageSchema)
		const handle = {
			orderId,
			payToken: page.pay_token,
			notifDigest: digestOf(page.notif_token),
			openedAt: now.toJSON(),
		}
		return { reference: payment.id, status: 'pending', actionUrl: page.payment_url, handle }
	}

	// A page whose reply was lost cannot be asked about, but nobody has its address, so nobody can pay it.
	const recover = async (payment, now) => {
		if (now >= after(payment.createdAt, APPROVAL_TIME)) return { reference: payment.id, status: 'not_found' }
		// The first call may yet bring back a page, so a refusal of this one fails nothing.
		return openPage(payment, { now }, (reply) => Promise.reject(unexpected(reply)))
	}

	const outcomeOf = ({ status, txnid }, { amount, handle }, now) => {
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
		return { reference: payment.id, ...outcomeOf(transaction, payment, now) }
	}

	const readCallback = async ({ rawBody, segment, now, findPayment }) => {
		const token = jsonIn(rawBody)?.notif_token
		const payment = typeof token === 'string' && isReference(segment) ? await findPayment(segment) : null
		if (!payment?.handle?.notifDigest || !isSameSecret(digestOf(token), payment.handle.notifDigest))
			throw new ForgedCallback('The Orange notification token is not that of this payment')
		return status(payment, { now })
	}

	const start = (payment, options) => openPage(payment, options, (reply) => refusedStart(payment, reply))

	return { start, status, readCallback, canRefund: () => false }
}
