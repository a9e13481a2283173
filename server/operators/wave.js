import Joi from 'joi'
import { canOperatorRefund } from '#rules'
import { ForgedCallback } from './errors.js'
import { createHttp, parseJson } from './http.js'
import { callsPerSecondField } from './pacing.js'
import { buildReturnUrl, isReference } from './references.js'
import { isAccepted, isLastingRefusal, isRefusal, readFields, readReply } from './replies.js'
import { refusedRefund, refusedStart, unexpected } from './replies.js'
import { urlField, keyField, readOptionalVariables } from './settings.js'
import { eventDataSchema, isOpenAfterFailure, isPaid, searchSchema, sessionSchema, toReport } from './waveSession.js'
import { isSignedBody, signBody } from './waveSignature.js'

const SESSIONS = '/v1/checkout/sessions'
const EVENTS = ['checkout.session.completed', 'checkout.session.payment_failed']

/** Wave's settings and their environment variables. */
const WAVE_SETTINGS = {
	apiKey: ['WAVE_API_KEY', keyField.required()],
	webhookSecret: ['WAVE_WEBHOOK_SECRET', keyField.required()],
	signingSecret: ['WAVE_SIGNING_SECRET', keyField],
	separator: ['WAVE_SIGNATURE_SEPARATOR', Joi.string().valid('.').default('')],
	refundsRepeatSafely: ['WAVE_REFUND_IS_IDEMPOTENT', Joi.boolean().default(false)],
	callsPerSecond: ['WAVE_CALLS_PER_SECOND', callsPerSecondField.default(50)],
	baseUrl: ['WAVE_BASE_URL', urlField.default('https://api.wave.com')],
}

/** Wave's `{ settings, problems }` in that environment. */
export const readSettings = (env) => readOptionalVariables(env, WAVE_SETTINGS)

const sessionPath = (sessionId) => `${SESSIONS}/${encodeURIComponent(sessionId)}`

/** Wave Checkout. The payer approves on Wave's page, and Wave signs its callbacks. */
export const createAdapter = (settings) => {
	const { apiKey, webhookSecret, signingSecret, separator, refundsRepeatSafely, publicUrl } = settings
	const http = createHttp('Wave', settings)

	const call = (now, method, path, json) => {
		const body = json && JSON.stringify(json)
		const headers = {
			authorization: `Bearer ${apiKey}`,
			'content-type': body && 'application/json',
			'wave-signature': signingSecret && signBody({ secret: signingSecret, separator }, body ?? '', now),
		}
		return http.send({ method, path, headers, body })
	}

	const readSession = async (id, now) => readReply(await call(now, 'GET', sessionPath(id)), sessionSchema)

	// Creating a session takes no idempotency key, so after a lost reply it is looked up, never created again.
	const findSession = async (payment, now) => {
		if (payment.handle) return readSession(payment.handle.sessionId, now)
		const reply = await call(now, 'GET', `${SESSIONS}/search?client_reference=${payment.id}`)
		const sessions = readReply(reply, searchSchema).result.filter((found) => found.client_reference === payment.id)
		return sessions.find(isPaid) ?? sessions[0]
	}

	const expire = async (id, now) => {
		const reply = await call(now, 'POST', `${sessionPath(id)}/expire`)
		if (!isAccepted(reply) && reply.status !== 409) throw unexpected(reply)
	}

	// The buyer hears of a failure only once the session can no longer be paid. It may be paid meanwhile.
	const closeIfFailed = async (session, now) => {
		if (!isOpenAfterFailure(session)) return session
		await expire(session.id, now)
		return { last_payment_error: session.last_payment_error, ...(await readSession(session.id, now)) }
	}

	const start = async (payment, { walletNumber, now }) => {
		const reply = await call(now, 'POST', SESSIONS, {
			amount: String(payment.amount),
			currency: 'XOF',
			client_reference: payment.id,
			restrict_payer_mobile: walletNumber,
			success_url: buildReturnUrl(publicUrl, payment),
			error_url: buildReturnUrl(publicUrl, payment),
		})
		return isRefusal(reply) ? refusedStart(payment, reply) : toReport(readReply(reply, sessionSchema), payment.id)
	}

	const status = async (payment, { now }) => {
		const session = await findSession(payment, now)
		if (!session) return { reference: payment.id, status: 'not_found' }
		return toReport(await closeIfFailed(session, now), payment.id)
	}

	const close = async (payment, { now }) => {
		const id = payment.handle?.sessionId ?? (await findSession(payment, now))?.id
		if (id) await expire(id, now)
	}

	// A session is refunded whole, so at most once. If a repeat is refused, an earlier attempt may have worked.
	const refund = async ({ amount, attempt }, payment, { now }) => {
		const session = await findSession(payment, now)
		if (!session) return { status: 'refused', reason: 'other', note: 'Wave has no session with this reference' }
		// The call takes no amount. If Wave has corrected the session's, it would send more or less than is owed.
		if (session.amount !== amount) {
			const note = 'Wave now states another amount for this payment'
			return attempt === 1 ? { status: 'refused', reason: 'other', note } : { status: 'unconfirmed', note }
		}
		const { id } = session
		const reply = await call(now, 'POST', `${sessionPath(id)}/refund`)
		// Nothing can be read back to confirm a refund, so a 200 that holds some gateway's page must not pass for one.
		if (isAccepted(reply) && (reply.isEmpty || reply.body)) return { status: 'sent', transferId: id }
		const neverRefunded = attempt === 1 || (refundsRepeatSafely && reply.body?.code === 'checkout-refund-failed')
		if (isLastingRefusal(reply) && neverRefunded) return refusedRefund(reply)
		throw unexpected(reply)
	}

	const reportSession = async (session, { now, findPayment }) => {
		const payment = isReference(session.client_reference) ? await findPayment(session.client_reference) : null
		const isOurs = Boolean(payment) && (payment.handle?.sessionId ?? session.id) === session.id
		if (isOurs) return toReport(await closeIfFailed(session, now), payment.id)
		// Another system's references may repeat or name a payer, so its money goes by the session's id.
		return isPaid(session) ? toReport(session, session.id) : null
	}

	const fetchAndReportSession = async (id, context) => {
		const reply = await call(context.now, 'GET', sessionPath(id))
		// The portal's test event names no real session. Wave would repeat it for three days unless it is acknowledged.
		if (reply.body?.code === 'checkout-session-not-found') return null
		return reportSession(readReply(reply, sessionSchema), context)
	}

	const readCallback = async ({ headers, rawBody, paced, ...context }) => {
		if (!isSignedBody({ secret: webhookSecret, separator }, headers['wave-signature'], rawBody, context.now))
			throw new ForgedCallback('The Wave signature is wrong or too old')
		const event = parseJson(rawBody)
		if (event && !EVENTS.includes(event.type)) return null
		const { id } = readFields('Wave', eventDataSchema, event?.data)
		const { value: session, error } = sessionSchema.validate(event.data, { stripUnknown: true })
		if (!error && isPaid(session)) return reportSession(session, context)
		return paced(() => fetchAndReportSession(id, context))
	}

	const canRefund = (amount, paidAmount) => canOperatorRefund('wave', amount, paidAmount)

	return { start, status, close, refund, readCallback, canRefund }
}
