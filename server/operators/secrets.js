import { createHash, createHmac, timingSafeEqual } from 'node:crypto'

/** SHA-256 of a text, in hex. */
export const digestOf = (text) => createHash('sha256').update(text).digest('hex')

/** HMAC-SHA256 of the parts end to end, in hex. */
export const signatureOf = (secret, ...parts) =>
	parts.reduce((hmac, part) => hmac.update(part), createHmac('sha256', secret)).digest('hex')

/** Compares two texts in a time that tells nothing of where they differ. */
export const isSameSecret = (given, expected) =>
	timingSafeEqual(Buffer.from(digestOf(given)), Buffer.from(digestOf(expected)))
