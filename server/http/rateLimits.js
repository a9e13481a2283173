import rateLimit from '@fastify/rate-limit'
import { LruMap } from 'toad-cache'
import { MINUTE, SECOND } from '#rules'
import { queueBusyCallers } from './busyCallers.js'
import { Refusal } from './refusal.js'
import { readBearerToken, toNetwork } from './request.js'

// These limits are counted in each process's memory, so that a flood is refused without asking the database.

// Generous, because carriers put many phones behind one IP address.
const NETWORK_CALLS_PER_MINUTE = 6000
const BUYER_CALLS_PER_MINUTE = 120
const KEYS_KEPT = 10_000

/** Gives `isWithinLimit(key)`, which counts one use and says whether that key is still within `max` a minute. */
export const createMinuteCounter = (app, max) => {
	const count = app.createRateLimit({ max, cache: KEYS_KEPT, allowList: null, keyGenerator: ({ key }) => key })
	return async (key) => !(await count({ key, routeOptions: {} })).isExceeded
}

/**
 * Limits the calls of each network, except those that `unlimited(request)` picks. A buyer who was seen lately has a
 * few calls of their own as well, so that a flood from the same carrier cannot stop their payment. Tell it of such a
 * buyer with `app.rememberBuyer(token, userId)`.
 */
export const limitCalls = async (app, { unlimited = () => false, queuesBusyCallers = true }) => {
	const buyersByToken = new LruMap(KEYS_KEPT)
	app.decorate('rememberBuyer', (token, userId) => buyersByToken.set(token, userId))
	if (queuesBusyCallers)
		queueBusyCallers(app, (request) => buyersByToken.get(readBearerToken(request)) ?? toNetwork(request.ip))

	await app.register(rateLimit, {
		max: NETWORK_CALLS_PER_MINUTE,
		timeWindow: MINUTE,
		allowList: (request) => {
			const userId = buyersByToken.get(readBearerToken(request))
			return unlimited(request) || (userId !== undefined && isWithinOwnCalls(userId))
		},
		addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-reset': false },
		errorResponseBuilder: (request, { ttl }) =>
			new Refusal(429, 'too_many_requests', { retryAfter: Math.ceil(ttl / SECOND) }),
	})
	const isWithinOwnCalls = createMinuteCounter(app, BUYER_CALLS_PER_MINUTE)
}
