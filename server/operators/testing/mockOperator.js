import { randomUUID } from 'node:crypto'
import { request } from 'undici'
import { HOUR, SECOND } from '#rules'

/** An operator's own record of what it was asked, what it took and what it gave back. */
export const createRecord = (now) => {
	const charges = new Map()
	return {
		charges,
		/** `state` is open, paid, failed or closed. */
		open(key, fields) {
			const charge = { key, state: 'open', taken: 0, refunded: 0, openedAt: now().getTime(), ...fields }
			charges.set(key, charge)
			return charge
		},
	}
}

/** Bearer tokens that last an hour. */
export const createTokens = (now) => {
	const ends = new Map()
	return {
		issue(scope) {
			const token = randomUUID()
			ends.set(`${scope} Bearer ${token}`, now().getTime() + HOUR)
			return [200, { access_token: token, token_type: 'Bearer', expires_in: 3600 }]
		},
		accepts: (scope, { headers }) => ends.get(`${scope} ${headers.authorization}`) > now().getTime(),
		revokeAll: () => ends.clear(),
	}
}

/**
 * A rate limit over any one second. Change `max` to change it. It runs on real time, whatever the shop's clock says,
 * unless `timer` is replaced.
 */
export const createRateLimit = (max = Infinity) => {
	let recent = []
	return {
		max,
		timer: Date,
		/** How many calls it has refused. */
		refused: 0,
		/** Counts a call. False if it is one too many. */
		accept() {
			if (this.max === Infinity) return true
			const now = this.timer.now()
			recent = recent.filter((time) => time > now - SECOND)
			const hasRoom = recent.length < this.max
			if (hasRoom) recent.push(now)
			else this.refused += 1
			return hasRoom
		},
	}
}

/** Whether a value is a URL that an operator would accept from a merchant. */
export const isHttps = (value, maxLength = Infinity) => /^https:\/\/\S+$/.test(value) && value.length <= maxLength

/**
 * Adds the payer's side and the callbacks to a mock server. The protocol gives the `prefix` of its transaction ids,
 * `chargeOf(payment)`, `isPayable(charge)`, `fail(charge, code)` and `callbackOf(charge)`,
 * the last as `{ method, url, headers(), body }`.
 */
export const withPayers = (mock, { charges }, { prefix, chargeOf, isPayable, fail, callbackOf }) => {
	let shopUrl = null
	const transactions = new Map()

	return Object.assign(mock, {
		/** Every request for money, each with its `reference`, `amount`, `taken` and `refunded`. */
		charges,
		/** The paid charges by transaction id, as the operator's portal lists them. */
		transactions,
		/** The charge behind one of the shop's payments, `{ id, actionUrl }`, as its payer would find it. */
		chargeOf,
		callbackOf,
		/** Replace it to act on a new charge. The start call's reply waits for it. */
		onStart: () => {},

		/** Callbacks go to this loopback URL in place of the shop's public one. */
		sendCallbacksTo(url) {
			if (new URL(url).hostname !== '127.0.0.1') throw new Error('A mock calls 127.0.0.1 only')
			shopUrl = url
		},

		/** Takes the money, if it can still be taken. `late` takes it even after a failure or an expiry. */
		approve(charge, { amount = charge.amount, late = false } = {}) {
			if (charge.taken > 0 || !(late || isPayable(charge))) return false
			Object.assign(charge, { state: 'paid', taken: amount, transactionId: `${prefix}${transactions.size + 1}` })
			transactions.set(charge.transactionId, charge)
			return true
		},

		/** States another amount for money already taken. The charge's `stated` lists every amount so far. */
		correct(charge, amount) {
			charge.stated = [...(charge.stated ?? [charge.taken]), amount]
			charge.taken = amount
		},

		/** Fails the payer's attempt with one of the operator's own codes. */
		decline(charge, code) {
			if (!isPayable(charge)) return false
			fail(charge, code)
			return true
		},

		/** Sends a callback, which may have been made long before. Gives the shop's status, or 0 if it gave none. */
		async deliver({ method, url, headers, body }) {
			const target = new URL(new URL(url).pathname, shopUrl)
			try {
				const reply = await request(target, { method, headers: headers(), body })
				await reply.body.dump()
				return reply.statusCode
			} catch {
				return 0
			}
		},

		/** Approves one of the shop's payments and sends its callback. */
		pay(payment, options) {
			const charge = chargeOf(payment)
			if (!charge || !mock.approve(charge, options)) throw new Error(`Payment ${payment.id} cannot be paid`)
			return mock.deliver(callbackOf(charge))
		},
	})
}
