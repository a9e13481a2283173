/**
 * What really happened outside the shop, as the people of a trial saw it. With the operators' own records, it is what
 * the books are compared with. Nothing here is copied from the shop's ledger.
 */
export const createFacts = () => ({
	/** The units that each product has received from its supplier. */
	supplied: new Map(),
	/** `{ id, orderId, amount, isMistake, isReplaced }`. One is replaced if it was really a payment made in the app. */
	directPayments: [],
	/** By order: `{ closedAs, paidTotal, refund, isRestocked }` at the moment when staff closed it. */
	closings: new Map(),
	/** By order: what staff handed back for returns and direct payments. */
	handedBack: new Map(),
	/** By order: the id of a payment that was approved within the order's 30 minutes. */
	paidInTime: new Map(),
	/** By payment: when its operator last failed to answer a question about it. */
	lastSilence: new Map(),
})

/** Adds to the number that a map holds under a key. */
export const addTo = (map, key, amount) => map.set(key, (map.get(key) ?? 0) + amount)

/** The shop did something other than it should. Any other error means that the trial itself broke. */
export class Difference extends Error {
	name = 'Difference'
}

/** Fails the trial unless the shop's value is the expected one. */
export const expectEqual = (actual, expected, what) => {
	if (actual !== expected) throw new Difference(`${what} is ${actual}, and should be ${expected}`)
}

/** Fails the trial unless the reply is a refusal with that code. */
export const expectRefusal = ({ status, body }, code, what) =>
	expectEqual(body.error?.code ?? status, code, `The answer to ${what}`)
