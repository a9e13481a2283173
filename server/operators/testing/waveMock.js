import { createHmac, randomUUID } from 'node:crypto'
import { MINUTE } from '#rules'
import { createRateLimit, createRecord, isHttps, withPayers } from './mockOperator.js'
import { startMockServer } from './mockServer.js'

const API_KEY = 'wave-mock-key'
const WEBHOOK_SECRET = 'wave-mock-webhook-secret'
const SESSION_LIFE = 30 * MINUTE

const refusal = (status, code) => [status, { code, message: code }]
const sign = (secret, seconds, body) => createHmac('sha256', secret).update(`${seconds}${body}`).digest('hex')

const isValidRequest = (body) =>
	typeof body?.amount === 'string' &&
	/^[1-9]\d*$/.test(body.amount) &&
	body.currency === 'XOF' &&
	isHttps(body.success_url) &&
	isHttps(body.error_url) &&
	(body.client_reference ?? '').length <= 255 &&
	(body.restrict_payer_mobile === undefined || /^\+\d{8,15}$/.test(body.restrict_payer_mobile))

/** Wave Checkout on loopback. `repeatsRefunds: false` refuses a second refund call where the default accepts it. */
export const startMock = async ({ now = () => new Date(), signingSecret, repeatsRefunds = true } = {}) => {
	const record = createRecord(now)
	const rateLimit = createRateLimit()
	const byReference = new Map()
	const isPayable = (charge) => charge.state === 'open' && now() - charge.openedAt < SESSION_LIFE

	const showStatuses = (charge) => {
		if (charge.state === 'paid') return { checkout_status: 'complete', payment_status: 'succeeded' }
		return isPayable(charge)
			? { checkout_status: 'open', payment_status: 'processing' }
			: { checkout_status: 'expired', payment_status: 'cancelled' }
	}

	const showSession = (charge) => ({
		id: charge.key,
		amount: String(charge.taken || charge.amount),
		currency: 'XOF',
		client_reference: charge.reference ?? null,
		restrict_payer_mobile: charge.wallet,
		wave_launch_url: charge.page,
		when_expires: new Date(charge.openedAt + SESSION_LIFE),
		transaction_id: charge.transactionId ?? null,
		last_payment_error: charge.error ? { code: charge.error, message: `${charge.wallet}: ${charge.error}` } : null,
		...showStatuses(charge),
	})

	// The event of a failed payment holds no amount, currency or reference.
	const showFailure = (charge) => ({
		id: charge.key,
		payment_status: 'failed',
		checkout_status: 'failed',
		last_payment_error: showSession(charge).last_payment_error,
	})

	const open = (fields) => {
		const key = `cos-${randomUUID().replaceAll('-', '').slice(0, 16)}`
		const charge = record.open(key, { ...fields, page: `${mock.url}/c/${key}` })
		byReference.set(charge.reference, [...(byReference.get(charge.reference) ?? []), charge])
		return charge
	}

	const start = async ({ json, text }) => {
		if (!isValidRequest(json)) return [400, { code: 'request-validation-error', message: text }]
		const { amount, client_reference: reference, restrict_payer_mobile: wallet } = json
		const charge = open({ reference, wallet, amount: Number(amount) })
		const session = showSession(charge)
		await mock.onStart(charge)
		return [200, session]
	}

	const expire = (charge) => {
		if (!isPayable(charge)) return refusal(409, 'checkout-session-conflict')
		charge.state = 'closed'
		return [200]
	}

	const refund = (charge) => {
		if (charge.refunded > 0 && repeatsRefunds) return [200]
		if (charge.taken === charge.refunded || charge.refusesRefunds) return refusal(400, 'checkout-refund-failed')
		charge.refunded += charge.taken
		return [200]
	}

	const search = ({ url }) => [
		200,
		{ result: (byReference.get(url.searchParams.get('client_reference')) ?? []).map(showSession) },
	]

	const onSession = (act) => (call, key) =>
		record.charges.has(key) ? act(record.charges.get(key)) : refusal(404, 'checkout-session-not-found')

	const guard = ({ name, headers, text }) => {
		if (headers.authorization !== `Bearer ${API_KEY}`) return refusal(401, 'no-matching-api-key')
		if (name === 'status' && !rateLimit.accept()) return refusal(429, 'too-many-requests')
		if (!signingSecret) return null
		const [, seconds, signature] = /^t=(\d+),v1=(\w+)$/.exec(headers['wave-signature']) ?? []
		return signature === sign(signingSecret, seconds, text) ? null : refusal(401, 'invalid-signature')
	}

	const routes = {
		start: [/^POST \/v1\/checkout\/sessions$/, start],
		search: [/^GET \/v1\/checkout\/sessions\/search$/, search],
		status: [/^GET \/v1\/checkout\/sessions\/([\w-]+)$/, onSession((charge) => [200, showSession(charge)])],
		expire: [/^POST \/v1\/checkout\/sessions\/([\w-]+)\/expire$/, onSession(expire)],
		refund: [/^POST \/v1\/checkout\/sessions\/([\w-]+)\/refund$/, onSession(refund)],
	}

	const callbackOf = (charge) => {
		const event =
			charge.state === 'paid'
				? { type: 'checkout.session.completed', data: showSession(charge) }
				: { type: 'checkout.session.payment_failed', data: showFailure(charge) }
		const body = JSON.stringify({ id: `EV_${randomUUID()}`, ...event })
		const headers = () => {
			const seconds = Math.floor(now() / 1000)
			const signature = `t=${seconds},v1=${sign(WEBHOOK_SECRET, seconds, body)}`
			return { 'content-type': 'application/json', 'wave-signature': signature }
		}
		return { method: 'POST', url: 'https://shop.invalid/callbacks/wave', headers, body }
	}

	const mock = withPayers(await startMockServer(routes, guard), record, {
		prefix: 'W',
		chargeOf: (payment) => byReference.get(payment.id)?.[0],
		// A failed attempt leaves the session payable.
		fail: (charge, code = 'insufficient-funds') => Object.assign(charge, { error: code }),
		isPayable,
		callbackOf,
	})

	return Object.assign(mock, {
		env: { WAVE_BASE_URL: mock.url, WAVE_API_KEY: API_KEY, WAVE_WEBHOOK_SECRET: WEBHOOK_SECRET },
		/** A session that another system opened on the shop's wallet: `{ reference, amount }`. */
		openForeign: open,
		rateLimit,
	})
}
