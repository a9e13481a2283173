import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

// One of OWASP's equivalent settings: the one that needs only 16 MB a try.
const COST = { N: 2 ** 14, r: 8, p: 5 }

const derive = (password, salt, cost) => promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost)

/** A password as it is stored, with its salt and cost. */
export const hashPassword = async (password) => {
	const salt = randomBytes(16).toString('hex')
	return ['scrypt', COST.N, COST.r, COST.p, salt, (await derive(password, salt, COST)).toString('hex')].join(':')
}

/** Whether a password is the stored one. With none stored it takes as long, so that names cannot be probed. */
export const passwordMatches = async (password, stored) => {
	if (!stored) return hashPassword(password).then(() => false)
	const [, N, r, p, salt, hash] = stored.split(':')
	return timingSafeEqual(await derive(password, salt, { N: +N, r: +r, p: +p }), Buffer.from(hash, 'hex'))
}
