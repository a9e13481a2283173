import pLimit from 'p-limit'
import { LruMap } from 'toad-cache'
import { MINUTE } from '#rules'
import { Refusal } from './refusal.js'

const FREE_CALLS_PER_MINUTE = 120
// A slow call is waiting for someone else, such as the SMS gateway, so the next one need not wait for its end.
const LONGEST_TURN = 50
// With no pause, quick refusals follow each other without end, and each query of a payment waits behind them.
const PAUSE_AFTER_TURN = 1
const MOST_WAITING = 1000
const CALLERS_KEPT = 10_000

const takeTurn = (reply, startCall) =>
	new Promise((endTurn) => {
		const timer = setTimeout(endTurn, LONGEST_TURN)
		reply.raw.once('close', () => {
			clearTimeout(timer)
			setTimeout(endTurn, PAUSE_AFTER_TURN)
		})
		startCall()
	})

/**
 * Serves a busy caller's calls one at a time. Even refusals cost something, so a flood served all at once would fill
 * the database's connections and slow every payment. `identify(request)` names the caller. On a route with
 * `config.countsOnlyRefusals`, accepted calls make nobody busy.
 */
export const queueBusyCallers = (app, identify) => {
	const callers = new LruMap(CALLERS_KEPT)
	const findCaller = (request) => {
		const key = identify(request)
		const caller = callers.get(key) ?? { resetAt: 0 }
		if (Date.now() >= caller.resetAt) Object.assign(caller, { calls: 0, resetAt: Date.now() + MINUTE })
		callers.set(key, caller)
		return caller
	}

	app.addHook('onRequest', (request, reply, done) => {
		const caller = findCaller(request)
		if (!request.routeOptions.config.countsOnlyRefusals) caller.calls++
		else reply.raw.once('finish', () => reply.statusCode >= 400 && caller.calls++)
		if (caller.calls <= FREE_CALLS_PER_MINUTE) return done()

		caller.queue ??= pLimit(1)
		if (caller.queue.pendingCount >= MOST_WAITING) return done(new Refusal(429, 'too_many_requests', { retryAfter: 1 }))
		// A call whose sender has left while it waited is dropped.
		caller.queue(() => request.socket.destroyed || takeTurn(reply, done))
	})
}
