import { createHash, createHmac, timingSafeEqual } from 'node:crypto'

/** SHA-256 of a text, in hex. */
export const sha256 = (text) => createHash('sha256').update(text).digest('hex')

/** HMAC-SHA256 of the parts end to end, in hex. */
export const hmacSha256 = (secret, ...parts) =>
	parts.reduce((hmac, part) => hmac.update(part), createHmac('sha256', secret)).digest('hex')

/** Compares two texts in a time that tells nothing of where they differ. */
export const isSameSecret = (given, expected) =>
	timingSafeEqual(Buffer.from(sha256(given)), Buffer.from(sha256(expected)))
