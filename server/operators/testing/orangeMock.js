import { randomUUID } from 'node:crypto'
import { MINUTE } from '#rules'
import { createRateLimit, createRecord, createTokens, isHttps, withPayers } from './mockOperator.js'
import { startMockServer } from './mockServer.js'

const CLIENT_ID = 'orange-mock-client'
const CLIENT_SECRET = 'orange-mock-secret'
const MERCHANT_KEY = 'orange-mock-merchant'
const PAGE_LIFE = 10 * MINUTE
// An abandoned page stays INITIATED for ever.
const STATUSES = { open: 'INITIATED', paid: 'SUCCESS', failed: 'FAILED', closed: 'EXPIRED' }

const refusal = (status, code, message) => [status, { code, message, description: message }]
const isShortText = (value) => typeof value === 'string' && value.length > 0 && value.length <= 30

/** Orange Money Web Payment on loopback. */
export const startMock = async ({ now = () => new Date(), environment = 'ci' } = {}) => {
	const record = createRecord(now)
	const tokens = createTokens(now)
	const rateLimit = createRateLimit()
	const byPage = new Map()

	const isValidRequest = (body) =>
		body?.currency === (environment === 'dev' ? 'OUV' : 'XOF') &&
		Number.isInteger(body.amount) &&
		body.amount > 0 &&
		['fr', 'en'].includes(body.lang) &&
		[body.order_id, body.reference].every(isShortText) &&
		[body.return_url, body.cancel_url, body.notif_url].every((url) => isHttps(url, 120))

	const start = async ({ json }) => {
		if (!isValidRequest(json)) return refusal(400, 23, 'Missing or invalid body field')
		if (json.merchant_key !== MERCHANT_KEY) return refusal(403, 50, 'Access denied')
		if (record.charges.has(json.order_id)) return refusal(403, 50, 'Order already exists')
		const payToken = randomUUID()
		const notifToken = randomUUID()
		const page = `${mock.url}/payment/pay_token/${payToken}`
		const { amount, notif_url: callbackUrl } = json
		const reference = callbackUrl.split('/').at(-1)
		const charge = record.open(json.order_id, { reference, amount, callbackUrl, payToken, notifToken, page })
		byPage.set(page, charge)
		await mock.onStart(charge)
		return [201, { status: 201, message: 'OK', pay_token: payToken, payment_url: page, notif_token: notifToken }]
	}

	const status = ({ json }) => {
		const charge = record.charges.get(json?.order_id)
		if (!charge || charge.payToken !== json.pay_token || charge.amount !== json.amount)
			return refusal(404, 60, 'Resource not found')
		return [201, { status: STATUSES[charge.state], order_id: charge.key, txnid: charge.transactionId ?? null }]
	}

	const guard = (call) => {
		if (call.name === 'token') {
			const isClient = call.headers.authorization === `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`
			return isClient && call.text === 'grant_type=client_credentials' ? null : [401, { error: 'invalid_client' }]
		}
		if (!tokens.accepts('webpay', call)) return refusal(401, 42, 'Expired credentials')
		if (call.name === 'status' && !rateLimit.accept()) return refusal(429, 53, 'Too many requests')
		return call.headers.accept === 'application/json' ? null : refusal(406, 62, 'Not acceptable')
	}

	const webpayRoute = (name) => new RegExp(`^POST /orange-money-webpay/${environment}/v1/${name}$`)
	const routes = {
		token: [/^POST \/oauth\/v3\/token$/, () => tokens.issue('webpay')],
		start: [webpayRoute('webpayment'), start],
		status: [webpayRoute('transactionstatus'), status],
	}

	const mock = withPayers(await startMockServer(routes, guard), record, {
		prefix: 'O',
		chargeOf: (payment) => byPage.get(payment.actionUrl),
		isPayable: (charge) => charge.state === 'open' && now() - charge.openedAt < PAGE_LIFE,
		fail: (charge) => Object.assign(charge, { state: 'failed' }),
		callbackOf: ({ callbackUrl, state, notifToken, transactionId }) => ({
			method: 'POST',
			url: callbackUrl,
			headers: () => ({ 'content-type': 'application/json' }),
			body: JSON.stringify({ status: STATUSES[state], notif_token: notifToken, txnid: transactionId }),
		}),
	})

	return Object.assign(mock, {
		env: {
			ORANGE_BASE_URL: mock.url,
			ORANGE_CLIENT_ID: CLIENT_ID,
			ORANGE_CLIENT_SECRET: CLIENT_SECRET,
			ORANGE_MERCHANT_KEY: MERCHANT_KEY,
		},
		revokeTokens: tokens.revokeAll,
		rateLimit,
	})
}
