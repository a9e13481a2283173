import { MINUTE } from '#rules'
import { createRateLimit, createRecord, createTokens, isHttps, withPayers } from './mockOperator.js'
import { startMockServer } from './mockServer.js'

const APPROVAL_LIFE = 5 * MINUTE
const STATUS_CALLS_A_SECOND = 10
const UUID_V4 = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/

const keysFor = (product) => ({
	subscription: `${product}-subscription`,
	user: `${product}-user`,
	key: `${product}-key`,
})
const refusal = (status, code) => [status, { code, message: code }]
const TOO_MANY_CALLS = [429, { statusCode: 429, message: 'Rate limit is exceeded' }, { 'retry-after': '1' }]
const isValidNote = (note) => typeof note === 'string' && note.length <= 160 && !/['&]/.test(note)

const toEnv = (prefix, { subscription, user, key }) => ({
	[`${prefix}_SUBSCRIPTION_KEY`]: subscription,
	[`${prefix}_API_USER`]: user,
	[`${prefix}_API_KEY`]: key,
})

/** MTN MoMo's Collections, and the refunds of its Disbursements, on loopback. */
export const startMock = async ({ now = () => new Date(), environment = 'mtnivorycoast', currency = 'XOF' } = {}) => {
	const record = createRecord(now)
	const tokens = createTokens(now)
	const rateLimit = createRateLimit(STATUS_CALLS_A_SECOND)
	const refunds = new Map()
	const isPayable = (charge) => charge.state === 'open' && now() - charge.openedAt < APPROVAL_LIFE

	const showStatus = (charge) => {
		if (charge.state === 'paid') return { status: 'SUCCESSFUL', financialTransactionId: charge.transactionId }
		return isPayable(charge) ? { status: 'PENDING' } : { status: 'FAILED', reason: charge.error ?? 'EXPIRED' }
	}

	const showTransaction = (charge) => ({
		amount: String(charge.taken || charge.amount),
		currency,
		externalId: charge.reference,
		payer: { partyIdType: 'MSISDN', partyId: charge.wallet },
		...showStatus(charge),
	})

	const creating = (existing, create) => (call) => {
		const key = call.headers['x-reference-id']
		const body = call.json
		const hasAmount = typeof body?.amount === 'string' && /^[1-9]\d*$/.test(body.amount)
		if (!UUID_V4.test(key) || !hasAmount || ![body.payerMessage, body.payeeNote].every(isValidNote)) return [400]
		if (body.currency !== currency) return refusal(500, 'INVALID_CURRENCY')
		return existing.has(key) ? refusal(409, 'RESOURCE_ALREADY_EXIST') : create(key, Number(body.amount), call)
	}

	const start = async (key, amount, { json: { payer, externalId }, headers }) => {
		const callbackUrl = headers['x-callback-url']
		if (payer?.partyIdType !== 'MSISDN' || !/^22505\d{8}$/.test(payer.partyId)) return refusal(400, 'PAYER_NOT_FOUND')
		if (callbackUrl && !isHttps(callbackUrl)) return refusal(500, 'INVALID_CALLBACK_URL_HOST')
		await mock.onStart(record.open(key, { reference: externalId, amount, wallet: payer.partyId, callbackUrl }))
		return [202]
	}

	// Nothing stops refunds that add up to more than was taken: not paying twice is the shop's job.
	const refund = (key, amount, { json }) => {
		const charge = record.charges.get(json.referenceIdToRefund)
		const isSent = charge?.taken >= amount && !charge.refusesRefunds
		if (isSent) charge.refunded += amount
		const reason = charge?.refundError ?? (isSent ? undefined : 'NOT_ENOUGH_FUNDS')
		const outcome = reason
			? { status: 'FAILED', reason }
			: { status: 'SUCCESSFUL', financialTransactionId: `R${refunds.size + 1}` }
		refunds.set(key, { ...json, ...outcome, isSent, readyAt: now().getTime() + mock.refundTime })
		return [202]
	}

	const showRefund = ({ readyAt, isSent, ...transaction }) => (now() < readyAt ? { status: 'PENDING' } : transaction)

	const reading = (existing, show) => (call, key) =>
		existing.has(key) ? [200, show(existing.get(key))] : refusal(404, 'RESOURCE_NOT_FOUND')

	const guard = (call) => {
		const { headers } = call
		const product = call.url.pathname.split('/')[1]
		const { subscription, user, key } = keysFor(product)
		if (headers['ocp-apim-subscription-key'] !== subscription) return [401, { message: 'Access denied' }]
		if (call.name === 'token') {
			if (headers['content-length'] !== '0') return [411]
			return headers.authorization === `Basic ${btoa(`${user}:${key}`)}` ? null : [401, { error: 'login_failed' }]
		}
		if (!tokens.accepts(product, call)) return [401]
		if (call.name === 'status' && !rateLimit.accept()) return TOO_MANY_CALLS
		return headers['x-target-environment'] === environment ? null : refusal(500, 'NOT_ALLOWED_TARGET_ENVIRONMENT')
	}

	const routes = {
		token: [/^POST \/(collection|disbursement)\/token\/$/, (call, product) => tokens.issue(product)],
		start: [/^POST \/collection\/v1_0\/requesttopay$/, creating(record.charges, start)],
		status: [/^GET \/collection\/v1_0\/requesttopay\/([\w-]+)$/, reading(record.charges, showTransaction)],
		refund: [/^POST \/disbursement\/v1_0\/refund$/, creating(refunds, refund)],
		refundStatus: [/^GET \/disbursement\/v1_0\/refund\/([\w-]+)$/, reading(refunds, showRefund)],
	}

	const mock = withPayers(await startMockServer(routes, guard), record, {
		prefix: 'M',
		chargeOf: (payment) => record.charges.get(payment.id),
		fail: (charge, code = 'NOT_ENOUGH_FUNDS') => Object.assign(charge, { state: 'failed', error: code }),
		isPayable,
		callbackOf: (charge) => ({
			method: charge.amount % 2 ? 'PUT' : 'POST',
			url: charge.callbackUrl,
			headers: () => ({ 'content-type': 'application/json' }),
			body: JSON.stringify(showTransaction(charge)),
		}),
	})

	return Object.assign(mock, {
		env: {
			MTN_BASE_URL: mock.url,
			...toEnv('MTN', keysFor('collection')),
			...toEnv('MTN_REFUND', keysFor('disbursement')),
		},
		revokeTokens: tokens.revokeAll,
		rateLimit,
		/** Every refund asked for, by its reference. */
		refunds,
		/** How long a new refund reads as pending. */
		refundTime: 0,
	})
}
