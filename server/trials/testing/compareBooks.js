import { HOUR, MINUTE, toEpochMs } from '#rules'
import { auditBooks } from '../../ledger/audit.js'
import { sumEntries } from '../../ledger/entries.js'

const TABLES = ['products', 'orders', 'payments', 'directPayments', 'holds', 'refunds', 'ledger', 'alarms']
// Written out, and not imported, so that a change to the shop's own figure is noticed.
const LONGEST_WAIT = 30 * MINUTE + 24 * HOUR

const sumBy = (rows, getAmount) => rows.reduce((sum, row) => sum + getAmount(row), 0)
const takenFrom = (charge) => charge.taken
const returnedFrom = (charge) => charge.refunded + (charge.refundedByHand ?? 0)

/** Gives a function from a key to the rows that have it. */
const indexBy = (rows, getKey) => {
	const groups = new Map()
	for (const row of rows) {
		const key = getKey(row)
		if (!groups.has(key)) groups.set(key, [])
		groups.get(key).push(row)
	}
	return Object.assign((key) => groups.get(key) ?? [], { keys: [...groups.keys()] })
}

const listUnequal = (subject, checks) =>
	checks
		.filter(([, inBooks, inFact]) => inBooks !== inFact)
		.map(([what, inBooks, inFact]) => `${subject}: ${what} is ${inBooks} in the books, and should be ${inFact}`)

// Money goes by the shop's payment id, or by the operator's own id where the shop never asked for it.
const compareTransactions = ({ payments, holds, ledger }, charges) => {
	const paymentIds = new Set(payments.map(({ id }) => id))
	const holdReferences = new Map(holds.map(({ id, reference }) => [id, reference]))
	const chargesUnder = indexBy(charges, ({ reference, key }) => (paymentIds.has(reference) ? reference : key))
	const entriesUnder = indexBy(ledger, (entry) => entry.paymentId ?? holdReferences.get(entry.holdId))
	const references = new Set([...chargesUnder.keys, ...entriesUnder.keys].filter(Boolean))
	return [...references].flatMap((reference) => {
		const totals = sumEntries(entriesUnder(reference))
		const facts = chargesUnder(reference)
		const overstated = sumBy(facts, ({ taken, stated = [taken] }) => Math.max(...stated) - taken)
		// A transfer that staff recorded is in the books as their direct payment.
		const received = sumBy(facts, ({ taken, isDirectPayment }) => (isDirectPayment ? 0 : taken))
		return listUnequal(`Money under ${reference}`, [
			['the amount received', totals.received - totals.shortfall, received],
			['the amount refunded', totals.refundSent, sumBy(facts, returnedFrom)],
			['the amount still held or owed', totals.held + totals.refundOwed, 0],
			['the shortfall', totals.shortfall, Math.min(totals.shortfall, overstated)],
		])
	})
}

const comparePayment = (payment, charges) => {
	const isSuccess = payment.status === 'success'
	// After corrections either status can be right, provided that a success was stated at least once.
	const canBeSuccess = ({ taken, stated }) =>
		stated ? isSuccess && stated.includes(payment.amount) : taken === payment.amount
	return listUnequal(`Payment ${payment.id}`, [
		['being pending', payment.status === 'pending', false],
		['being a success', isSuccess, charges.some(canBeSuccess)],
	])
}

const compareDirectPayments = (books, facts) => {
	const standing = new Set(books.directPayments.filter(({ reversedAt }) => !reversedAt).map(({ id }) => id))
	return [
		...listUnequal('Direct payments', [['their number', books.directPayments.length, facts.directPayments.length]]),
		...facts.directPayments.flatMap(({ id, isMistake, isReplaced }) =>
			listUnequal(`Direct payment ${id}`, [['standing', standing.has(id), !isMistake && !isReplaced]]),
		),
	]
}

/** Whether an order was cancelled as unpaid though it was paid in time, and its operator could have said so. */
const isWronglyCancelled = (order, { paidInTime, lastSilence }) => {
	if (order.cancelReason !== 'unpaid' || !paidInTime.has(order.id)) return false
	const giveUpAt = toEpochMs(order.createdAt) + LONGEST_WAIT
	const wasSilent = lastSilence.get(paidInTime.get(order.id)) >= giveUpAt
	return !wasSilent || toEpochMs(order.timeline.at(-1).at) < giveUpAt
}

const compareOrder = (order, { charges, directPayments, entries, alarms }, facts) => {
	const total = order.creditTotal ?? order.cashTotal
	const isCancelled = order.status === 'cancelled'
	const lastClosing = facts.closings.get(order.id)
	const writtenOff = lastClosing?.closedAs === 'written_off' ? total - lastClosing.paidTotal : 0
	// An order can still be cancelled after a small write-off, and is then no longer closed.
	const closing = isCancelled ? undefined : lastClosing
	const standing = directPayments.filter(({ isMistake, isReplaced }) => !isMistake && !isReplaced)
	const cameIn = sumBy(charges, takenFrom) + sumBy(standing, ({ amount }) => amount)
	const wentOut = sumBy(charges, returnedFrom) + (facts.handedBack.get(order.id) ?? 0)
	// A return leaves the paid total as it was. A shortfall is bounded for each transaction above.
	const paid = cameIn - wentOut + (closing?.refund ?? 0) + sumEntries(entries).shortfall
	const isDue = order.status === 'delivered' && !closing && paid < total
	return listUnequal(`Order ${order.ref}`, [
		['the paid total', order.paidTotal, paid],
		['the paid total since its closing', order.paidTotal, closing?.paidTotal ?? order.paidTotal],
		['being cancelled', isCancelled, paid === 0],
		['being overpaid', paid > total, false],
		['being cancelled though paid in time', isWronglyCancelled(order, facts), false],
		['the closing', order.closedAs, closing?.closedAs ?? null],
		['the amount written off', order.writtenOff, writtenOff],
		['being due with no reminder planned', isDue && alarms.length === 0, false],
	])
}

const compareOrders = (books, charges, facts) => {
	const orderIds = new Map(books.payments.map(({ id, orderId }) => [id, orderId]))
	const indexes = {
		charges: indexBy(charges, ({ reference }) => orderIds.get(reference)),
		directPayments: indexBy(facts.directPayments, ({ orderId }) => orderId),
		entries: indexBy(books.ledger, ({ orderId }) => orderId),
		alarms: indexBy(books.alarms, ({ orderId }) => orderId),
	}
	return books.orders.flatMap((order) => {
		const related = Object.entries(indexes).map(([name, find]) => [name, find(order.id)])
		return compareOrder(order, Object.fromEntries(related), facts)
	})
}

const compareStock = ({ products, orders }, { supplied, closings }) => {
	const gone = orders.filter(({ id, status }) => status !== 'cancelled' && !closings.get(id)?.isRestocked)
	const goneFrom = indexBy(gone, ({ productId }) => productId)
	return products.flatMap(({ id, name, stock }) =>
		listUnequal(`Product ${name}`, [['the stock', stock, supplied.get(id) - sumBy(goneFrom(id), ({ qty }) => qty)]]),
	)
}

/**
 * Compares a wound-down shop with what the operators took and gave back, and with the trial's `facts`. The audit runs
 * too, but it can only show that the books agree with themselves.
 */
export const compareBooks = async ({ shop: { db }, mocks, facts }) => {
	const books = {}
	for (const table of TABLES) books[table] = await db.selectFrom(table).selectAll().execute()
	const charges = mocks.all.flatMap(({ transactions }) => [...transactions.values()])
	const chargesFor = indexBy(charges, ({ reference }) => reference)
	const audit = await auditBooks(db)
	const counted = ['orders', 'payments', 'directPayments', 'holds', 'refunds']
	return {
		differences: [
			...compareTransactions(books, charges),
			...books.payments.flatMap((payment) => comparePayment(payment, chargesFor(payment.id))),
			...compareDirectPayments(books, facts),
			...compareOrders(books, charges, facts),
			...compareStock(books, facts),
			...audit.findings.map((finding) => `Audit: ${finding}`),
		],
		summary: {
			...Object.fromEntries(counted.map((table) => [table, books[table].length])),
			francsTaken: sumBy(charges, takenFrom),
			francsApplied: audit.totals.applied,
			francsRefunded: audit.totals.refundSent,
		},
	}
}
