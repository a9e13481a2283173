import { Refusal } from '../http/refusal.js'

/**
 * The record that a key first made, provided the request asks for the same thing. It is compared with the record
 * itself, so no copy of a request is kept.
 */
export const replayed = (first, request, computed) => {
	const stored = { ...first, ...computed }
	if (Object.entries(request).some(([field, value]) => stored[field] !== value)) {
		throw new Refusal(409, 'idempotency_mismatch')
	}
	return first
}
