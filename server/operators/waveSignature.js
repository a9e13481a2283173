import { MINUTE, SECOND } from '#rules'
import { isSameSecret, hmacSha256 } from './secrets.js'

const TOLERANCE = 5 * MINUTE

/** The `Wave-Signature` header for a request's body. */
export const signBody = ({ secret, separator }, body, now) => {
	const seconds = String(Math.floor(now.getTime() / SECOND))
	return `t=${seconds},v1=${hmacSha256(secret, seconds, separator, body)}`
}

/** Whether Wave signed that body just now. While a secret is being replaced, the header holds several signatures. */
export const isSignedBody = ({ secret, separator }, header, body, now) => {
	const fields = new URLSearchParams(String(header).replace(/\s*,\s*/g, '&'))
	const seconds = fields.get('t') ?? ''
	const expected = hmacSha256(secret, seconds, separator, body)
	return (
		Math.abs(now.getTime() - Number(seconds) * SECOND) <= TOLERANCE &&
		fields.getAll('v1').some((given) => isSameSecret(given, expected))
	)
}
