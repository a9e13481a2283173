import { once } from 'node:events'
import { Pool } from 'undici'
import { SECOND } from '#rules'
import { OutcomeUnknown } from './errors.js'

const MAX_REPLY_BYTES = 256 * 1024
const MAX_CONNECTIONS = 128

/** The JSON in a text, or null. A parser's own error would quote the text. */
export const jsonIn = (text) => {
	try {
		return JSON.parse(text)
	} catch {
		return null
	}
}

/** An error code fit for a log. It has no digit, so no wallet number can hide in it. */
export const loggableCode = (code) => (/^[a-z_-]{1,64}$/i.test(code ?? '') ? code : '')

/** The value of an `Authorization` header for a user and a password. */
export const basicAuthorization = (user, password) => `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`

/** Connections to one service, shared with no other, so that one that hangs holds up only its own calls. */
export const createHttp = (service, { baseUrl, timeout = 10 * SECOND, startTimer = AbortSignal.timeout }) => {
	const { origin, pathname } = new URL(baseUrl)
	const prefix = pathname.replace(/\/$/, '')
	const pool = new Pool(origin, {
		connections: MAX_CONNECTIONS,
		maxResponseSize: MAX_REPLY_BYTES,
		connect: { timeout },
	})

	const timeUp = async (signal) => {
		await once(signal, 'abort')
		throw new OutcomeUnknown(`${service} did not answer within ${timeout} ms`)
	}

	return {
		/** Gives `work` one deadline for all its calls. undici alone ignores it while a call waits for a connection. */
		inTime(work) {
			const signal = startTimer(timeout)
			return Promise.race([timeUp(signal), work(signal)])
		},

		/** Any reply as `{ service, status, body, isEmpty }`, where `body` is its JSON or null. */
		async send({ method = 'GET', path, headers, body, signal }) {
			try {
				const reply = await pool.request({ method, path: prefix + path, headers, body, signal })
				const text = await reply.body.text()
				return { service, status: reply.statusCode, body: jsonIn(text), isEmpty: text.trim() === '' }
			} catch (error) {
				throw new OutcomeUnknown(`The call to ${service} broke off ${loggableCode(error.code)}`.trim())
			}
		},
	}
}
