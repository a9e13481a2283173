import Joi from 'joi'
import { MINUTE, SECOND } from '#rules'
import { readReply } from './replies.js'

const tokenSchema = Joi.object({
	access_token: Joi.string().required(),
	expires_in: Joi.number().positive().default(3600),
})

/**
 * Sends calls with a bearer token that `tokenRequest` fetches. Callers share one fetch, and a 401 gets one retry with
 * a new token. Without a token the call never leaves, which is reported as a 401: the operator has done nothing.
 */
export const withTokens = (http, tokenRequest) => {
	let held = null
	let fetching = null

	const fetchToken = async (now) => {
		try {
			const reply = await http.inTime((signal) => http.send({ ...tokenRequest, method: 'POST', signal }))
			const { access_token: token, expires_in: seconds } = readReply(reply, tokenSchema)
			const life = seconds * SECOND
			held = { token, renewAt: now.getTime() + life - Math.min(MINUTE, life / 2) }
			return held
		} catch (error) {
			return { refusal: { status: 401, note: `No access token: ${error.message}` } }
		} finally {
			fetching = null
		}
	}

	const sendOnce = async ({ now, headers, ...request }) => {
		const grant = held && now.getTime() < held.renewAt ? held : await (fetching ??= fetchToken(now))
		if (grant.refusal) return grant.refusal
		const reply = await http.send({ ...request, headers: { ...headers, authorization: `Bearer ${grant.token}` } })
		if (reply.status === 401 && held === grant) held = null
		return reply
	}

	return async (request) => {
		const reply = await sendOnce(request)
		return reply.status === 401 && !reply.note ? sendOnce(request) : reply
	}
}
