import Joi from 'joi'
import { MINUTE, SECOND } from '#rules'
import { NotSent } from './errors.js'
import { describeReply, isRefusal, readReply } from './replies.js'

const FIRST_PAUSE = 5 * SECOND
const LONGEST_PAUSE = 5 * MINUTE

const tokenSchema = Joi.object({
	access_token: Joi.string().required(),
	expires_in: Joi.number().positive().default(3600),
})

/**
 * Sends calls with a bearer token that `tokenRequest` fetches. Callers share one fetch, and a 401 gets one retry with
 * a new token. When the keys are refused, no token is asked for during a pause that doubles each time: an operator
 * may revoke a key that keeps failing.
 */
export const withTokens = (http, tokenRequest) => {
	let current = null
	let fetching = null
	let pause = null

	const startPause = (reply, now) => {
		if (pause && now < pause.until) return
		const length = pause ? Math.min(2 * pause.length, LONGEST_PAUSE) : FIRST_PAUSE
		pause = { length, until: now.getTime() + length, reason: describeReply(reply) }
	}

	const fetchToken = async (now) => {
		try {
			const reply = await http.send({ ...tokenRequest, method: 'POST' })
			if (isRefusal(reply)) startPause(reply, now)
			const { access_token: token, expires_in: seconds } = readReply(reply, tokenSchema)
			const life = seconds * SECOND
			current = { token, renewAt: now.getTime() + life - Math.min(MINUTE, life / 2) }
			return token
		} catch (error) {
			throw new NotSent(`No access token: ${error.message}`)
		} finally {
			fetching = null
		}
	}

	const getToken = (now) => {
		if (current && now < current.renewAt) return current.token
		if (pause && now < pause.until) throw new NotSent(`No access token: ${pause.reason}`)
		return (fetching ??= fetchToken(now))
	}

	const sendOnce = async ({ now, headers, ...request }) => {
		const token = await getToken(now)
		const reply = await http.send({ ...request, headers: { ...headers, authorization: `Bearer ${token}` } })
		if (reply.status !== 401) pause = null
		else if (current?.token === token) current = null
		return reply
	}

	return async (request) => {
		const first = await sendOnce(request)
		if (first.status !== 401) return first
		const second = await sendOnce(request)
		if (second.status === 401) startPause(second, request.now)
		return second
	}
}
