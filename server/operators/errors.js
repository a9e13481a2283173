/** A callback that fails its operator's check. It changes nothing. */
export class ForgedCallback extends Error {
	name = 'ForgedCallback'
}

/** The outcome of a call is unknown. The message is safe to log: it quotes no request or reply, and has no cause. */
export class OutcomeUnknown extends Error {
	name = 'OutcomeUnknown'
}

/** The request never left this server, so the operator has done nothing. */
export class NotSent extends Error {
	name = 'NotSent'
}

/** The operator answered 429. `retryAfter` is the pause that it asks for in milliseconds, or 0. */
export class RateLimited extends OutcomeUnknown {
	name = 'RateLimited'

	constructor(message, retryAfter) {
		super(message)
		this.retryAfter = retryAfter
	}
}
