import axios from 'axios'
import config from '../config'

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT']

/** Whether the server said no. After any other error, a call may or may not have taken effect. */
export const isRefusal = (error) => error.status >= 400 && error.status < 500

/**
 * Makes the one function that talks to the server. It gives `{ data }` or `{ error }` and never throws. An error is
 * plain data, since axios's own holds the request and so the wallet number: the server's `{ status, code, message }`,
 * or `{ code: 'timeout' | 'unreachable' }`.
 */
export const createClient = ({ getToken, getLanguage, onReply, onNoReply, onUnauthorized }) => {
	const http = axios.create({ validateStatus: null })
	const reportNoReply = (code) => {
		onNoReply()
		return { error: { code } }
	}

	return async ({ headers, token = getToken(), ...request }) => {
		const reply = await http({
			...request,
			baseURL: config.shopUrl,
			timeout: config.requestTimeout,
			headers: { 'Accept-Language': getLanguage(), Authorization: token && `Bearer ${token}`, ...headers },
		}).catch(({ code }) => ({ failure: TIMEOUT_CODES.includes(code) ? 'timeout' : 'unreachable' }))
		if (reply.failure) return reportNoReply(reply.failure)

		// A carrier's top-up page or a gateway's error does not come from the shop.
		const shopTime = reply.headers['shop-time']
		if (!shopTime) return reportNoReply('unreachable')
		if (reply.status < 500) onReply(shopTime)
		if (reply.status === 401 && token && token === getToken()) onUnauthorized()
		return reply.status < 400 ? { data: reply.data } : { error: { ...reply.data?.error, status: reply.status } }
	}
}
