import Joi from 'joi'
import { ForgedCallback } from './errors.js'
import { createHttp, jsonIn } from './http.js'
import { isReference, returnUrlOf } from './references.js'
import { describeReply, isAccepted, isLastingRefusal, isRefusal } from './replies.js'
import { readFields, readReply, refusedStart, unexpected } from './replies.js'
import { addressField, keyField } from './settings.js'
import { isOpenAfterFailure, isPaid, reportOf, searchSchema, sessionSchema } from './waveSession.js'
import { isSignedBody, signBody } from './waveSignature.js'

const SESSIONS = '/v1/checkout/sessions'
const EVENTS = ['checkout.session.completed', 'checkout.session.payment_failed']

/** Wave's settings and their environment variables. */
export const WAVE_SETTINGS = {
	apiKey: ['WAVE_API_KEY', keyField.required()],
	webhookSecret: ['WAVE_WEBHOOK_SECRET', keyField.required()],
	signingSecret: ['WAVE_SIGNING_SECRET', keyField],
	separator: ['WAVE_SIGNATURE_SEPARATOR', Joi.string().valid('.').default('')],
	refundsRepeatSafely: ['WAVE_REFUND_IS_IDEMPOTENT', Joi.boolean().default(false)],
	baseUrl: ['WAVE_BASE_URL', addressField.default('https://api.wave.com')],
}

const pathOf = (sessionId) => `${SESSIONS}/${encodeURIComponent(sessionId)}`

/** Wave Checkout. The payer approves on Wave's page, and Wave signs its callbacks. */
export const createWave = (settings) => {
	const { apiKey, webhookSecret, signingSecret, separator, refundsRepeatSafely, publicUrl } = settings
	const http = createHttp('Wave', settings)

	const call = ({ signal, now }, method, path, json) => {
		const body = json && JSON.stringify(json)
		const headers = {
			authorization: `Bearer ${apiKey}`,
			'content-type': body && 'application/json',
			'wave-signature': signingSecret && signBody({ secret: signingSecret, separator }, body ?? '', now),
		}
		return http.send({ method, path, headers, body, signal })
	}

	const readSession = async (context, id) => readReply(await call(context, 'GET', pathOf(id)), sessionSchema)

	// Creating a session takes no idempotency key, so after a lost reply it is looked up, never created again.
	const findSession = async (context, payment) => {
		if (payment.handle) return readSession(context, payment.handle.sessionId)
		const reply = await call(context, 'GET', `${SESSIONS}/search?client_reference=${payment.id}`)
		const sessions = readReply(reply, searchSchema).result.filter((found) => found.client_reference === payment.id)
		return sessions.find(isPaid) ?? sessions[0]
	}

	const sessionIdOf = async (context, payment) => payment.handle?.sessionId ?? (await findSession(context, payment))?.id

	const expire = async (context, id) => {
		const reply = await call(context, 'POST', `${pathOf(id)}/expire`)
		if (!isAccepted(reply) && reply.status !== 409) throw unexpected(reply)
	}

	const status = async (context, payment) => {
		const session = await findSession(context, payment)
		if (!session) return { reference: payment.id, status: 'not_found' }
		if (!isOpenAfterFailure(session)) return reportOf(session, payment.id)
		// The buyer hears of a failure only once the session can no longer be paid. It may be paid meanwhile.
		await expire(context, session.id)
		const closed = await readSession(context, session.id)
		return reportOf({ last_payment_error: session.last_payment_error, ...closed }, payment.id)
	}

	const start = async (context, payment, walletNumber) => {
		const reply = await call(context, 'POST', SESSIONS, {
			amount: String(payment.amount),
			currency: 'XOF',
			client_reference: payment.id,
			restrict_payer_mobile: walletNumber,
			success_url: returnUrlOf(publicUrl, payment),
			error_url: returnUrlOf(publicUrl, payment),
		})
		return isRefusal(reply) ? refusedStart(payment, reply) : reportOf(readReply(reply, sessionSchema), payment.id)
	}

	const close = async (context, payment) => {
		const id = await sessionIdOf(context, payment)
		if (id) await expire(context, id)
	}

	// A session is refunded whole, so at most once. A refusal of a repeat may only mean that an earlier try worked.
	const refund = async (context, { attempt }, payment) => {
		const id = await sessionIdOf(context, payment)
		if (!id) return { status: 'refused', note: 'Wave has no session with this reference' }
		const reply = await call(context, 'POST', `${pathOf(id)}/refund`)
		// Nothing can be read back to confirm a refund, so a 200 that holds some gateway's page must not pass for one.
		if (isAccepted(reply) && (reply.isEmpty || reply.body)) return { status: 'sent', transferId: id }
		const neverRefunded = attempt === 1 || (refundsRepeatSafely && reply.body?.code === 'checkout-refund-failed')
		if (isLastingRefusal(reply) && neverRefunded) return { status: 'refused', note: describeReply(reply) }
		throw unexpected(reply)
	}

	const inTime = (now, work, ...details) => http.inTime((signal) => work({ signal, now }, ...details))

	const readCallback = async ({ headers, rawBody, now, findPayment }) => {
		if (!isSignedBody({ secret: webhookSecret, separator }, headers['wave-signature'], rawBody, now))
			throw new ForgedCallback('The Wave signature is wrong or too old')
		const event = jsonIn(rawBody)
		if (event && !EVENTS.includes(event.type)) return null
		const session = readFields('Wave', sessionSchema, event?.data)
		const payment = isReference(session.client_reference) ? await findPayment(session.client_reference) : null
		const isOurs = Boolean(payment) && (payment.handle?.sessionId ?? session.id) === session.id
		// Another system's references may repeat or name a payer, so its money goes by the session's id.
		if (isPaid(session)) return reportOf(session, isOurs ? payment.id : session.id)
		return isOurs ? inTime(now, status, { ...payment, handle: { sessionId: session.id } }) : null
	}

	return {
		start: (payment, { walletNumber, now }) => inTime(now, start, payment, walletNumber),
		status: (payment, { now }) => inTime(now, status, payment),
		close: (payment, { now }) => inTime(now, close, payment),
		refund: (owed, payment, { now }) => inTime(now, refund, owed, payment),
		canRefund: (amount, paidAmount) => amount === paidAmount,
		readCallback,
	}
}
