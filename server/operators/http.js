import { buildConnector, Pool } from 'undici'
import { SECOND } from '#rules'
import { NotSent, OutcomeUnknown } from './errors.js'

const MAX_REPLY_BYTES = 256 * 1024
// Enough for 100 calls a second that each take the whole 10 seconds.
const MAX_OPEN_CALLS = 1000

/** The JSON in a text, or null. A parser's own error would quote the text. */
export const parseJson = (text) => {
	try {
		return JSON.parse(text)
	} catch {
		return null
	}
}

/** An error code that is safe to log: letters only, or a number too short to be a wallet's. */
export const loggableCode = (code) => (/^([a-z_-]{1,64}|\d{1,4})$/i.test(code ?? '') ? String(code) : '')

/** The value of an `Authorization` header for a user and a password. */
export const basicAuthorization = (user, password) => `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`

/** Opens connections. If one cannot be opened, no byte of the request has left. */
const createConnector = (service, timeout) => {
	const connect = buildConnector({ timeout })
	return (options, callback) =>
		connect(options, (error, socket) =>
			callback(error && new NotSent(`No connection to ${service} ${loggableCode(error.code)}`.trim()), socket),
		)
}

/** An HTTP client for one service. It shares no connection, so a service that hangs delays only its own calls. */
export const createHttp = (
	service,
	{ baseUrl, timeout = 10 * SECOND, maxOpenCalls = MAX_OPEN_CALLS, startTimer = AbortSignal.timeout },
) => {
	const { origin, pathname } = new URL(baseUrl)
	const prefix = pathname.replace(/\/$/, '')
	// The pool has no limit and so no queue: a call that waited for a connection would use up its deadline.
	const pool = new Pool(origin, { maxResponseSize: MAX_REPLY_BYTES, connect: createConnector(service, timeout / 2) })
	let openCalls = 0

	return {
		/** Any reply as `{ service, status, headers, body, isEmpty }`, where `body` is its JSON or null. */
		async send({ method = 'GET', path, headers, body }) {
			if (openCalls >= maxOpenCalls) throw new NotSent(`${maxOpenCalls} calls to ${service} are already open`)
			const signal = startTimer(timeout)
			openCalls += 1
			try {
				const reply = await pool.request({ method, path: prefix + path, headers, body, signal })
				const text = await reply.body.text()
				const isEmpty = text.trim() === ''
				return { service, status: reply.statusCode, headers: reply.headers, body: parseJson(text), isEmpty }
			} catch (error) {
				if (error instanceof NotSent) throw error
				if (signal.aborted) throw new OutcomeUnknown(`${service} did not answer within ${timeout} ms`)
				throw new OutcomeUnknown(`The call to ${service} broke off ${loggableCode(error.code)}`.trim())
			} finally {
				openCalls -= 1
			}
		},
	}
}
