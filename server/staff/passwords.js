import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'
import pLimit from 'p-limit'

// One of OWASP's equivalent settings. Its 32 MB go back to the system after a try; glibc keeps smaller blocks for
// good, one for each thread.
const COST = { N: 2 ** 15, r: 8, p: 3 }

// One at a time, so that a burst of tries takes no more memory and leaves threads for other work.
const queue = pLimit(1)

const derive = (password, salt, cost) =>
	queue(promisify(scrypt), password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 2 ** 26 })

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
