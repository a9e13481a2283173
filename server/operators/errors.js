/** A callback that fails its operator's check. It changes nothing. */
export class ForgedCallback extends Error {
	name = 'ForgedCallback'
}

/** The outcome of a call is unknown. The message is safe to log: it quotes no request or reply, and has no cause. */
export class OutcomeUnknown extends Error {
	name = 'OutcomeUnknown'
}
