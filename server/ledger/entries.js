/** The shop's currency. Only held money, and its refund, can be in another. */
export const CURRENCY = 'XOF'

/**
 * The ledger's accounts. At all times, received = applied + held + refundOwed + refundSent. The last two are losses
 * and stand apart. A shortfall is money that the shop applied or refunded, and that its operator now says never came.
 */
export const ACCOUNTS = ['received', 'applied', 'held', 'refundOwed', 'refundSent', 'writtenOff', 'shortfall']

/** What each kind of entry does to the accounts. Every row keeps the equation above. */
const MOVEMENTS = {
	applied: { received: 1, applied: 1 },
	surplus: { received: 1, refundOwed: 1 },
	cancelled: { applied: -1, refundOwed: 1 },
	held: { received: 1, held: 1 },
	hold_corrected: { received: -1, held: -1 },
	hold_refunded: { held: -1, refundOwed: 1 },
	hold_withdrawn: { received: -1, refundOwed: -1 },
	shortfall: { shortfall: 1 },
	shortfall_corrected: { shortfall: -1 },
	refund_sent: { refundOwed: -1, refundSent: 1 },
	written_off: { writtenOff: 1 },
	direct: { received: 1, applied: 1 },
	direct_reversed: { received: -1, applied: -1 },
	refund_withdrawn: { received: -1, refundOwed: -1 },
	// Its amount is the balance that the return ended. That money was never received, so no account moves.
	returned: {},
	return_refund: { applied: -1, refundOwed: 1 },
}

/** Every kind of entry. */
export const ENTRY_KINDS = Object.keys(MOVEMENTS)

/** What a set of entries adds up to, account by account. */
export const sumEntries = (entries) =>
	Object.fromEntries(
		ACCOUNTS.map((account) => [
			account,
			entries.reduce((sum, { kind, amount }) => sum + (MOVEMENTS[kind][account] ?? 0) * amount, 0),
		]),
	)

const findAmount = (entries, kind) => entries.find((entry) => entry.kind === kind)?.amount ?? 0

/** What an order's entries say of it. A return's refund leaves the paid total, so the schedule shows what was paid. */
export const replayEntries = (entries) => {
	const { applied, writtenOff } = sumEntries(entries)
	const hasKind = (kind) => entries.some((entry) => entry.kind === kind)
	// A cancellation refunds everything. Less than 0 is left if a refunded direct payment then proves overstated.
	if (hasKind('cancelled')) return { paidTotal: Math.max(0, applied), writtenOff, closedAs: null }
	const closedAs = ['returned', 'written_off'].find(hasKind) ?? null
	return { paidTotal: applied + findAmount(entries, 'return_refund'), writtenOff, closedAs }
}

/** Where money came from, as its entries and its refunds name it. */
export const sourceOf = ({ operator, operatorRef, currency, orderId, paymentId, holdId, directPaymentId }) => ({
	operator: operator ?? null,
	operatorRef: operatorRef ?? null,
	currency: currency ?? CURRENCY,
	orderId: orderId ?? null,
	paymentId: paymentId ?? null,
	holdId: holdId ?? null,
	directPaymentId: directPaymentId ?? null,
})

/** The source of a direct payment's entries. `author` is the member of staff who makes the entry, if one does. */
export const sourceOfDirectPayment = ({ id, orderId, channel, reference }, author) => ({
	operator: channel,
	operatorRef: reference,
	orderId,
	directPaymentId: id,
	author,
})

/** Appends an entry. The database refuses the same entry twice, and any change to one. */
export const addEntry = ({ db, now }, kind, amount, source, refundId = null) =>
	db
		.insertInto('ledger')
		.values({ at: now, kind, amount, refundId, author: source.author, ...sourceOf(source) })
		.execute()
