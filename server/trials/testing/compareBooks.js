import { totalOf } from '#rules'
import { auditBooks } from '../../ledger/audit.js'
import { totalsOf } from '../../ledger/entries.js'
import { REAL_OPERATORS } from './mockedShop.js'

const sumOf = (rows, amountOf) => rows.reduce((sum, row) => sum + amountOf(row), 0)
const returnedOf = (charge) => charge.refunded + (charge.refundedByHand ?? 0)

const groupBy = (rows, keyOf) => {
	const groups = new Map()
	for (const row of rows) (groups.get(keyOf(row)) ?? groups.set(keyOf(row), []).get(keyOf(row))).push(row)
	return groups
}

const unequal = (subject, checks) =>
	checks
		.filter(([, inBooks, inFact]) => inBooks !== inFact)
		.map(([what, inBooks, inFact]) => `${subject}: ${what} is ${inBooks} in the books, and should be ${inFact}`)

// Money goes by the shop's payment id, or by the operator's own id where the shop never asked for it.
const moneyDifferences = ({ payments, holds, ledger }, paid) => {
	const paymentIds = new Set(payments.map(({ id }) => id))
	const holdReferences = new Map(holds.map(({ id, reference }) => [id, reference]))
	const facts = groupBy(paid, ({ reference, key }) => (paymentIds.has(reference) ? reference : key))
	const entries = groupBy(ledger, (entry) => entry.paymentId ?? holdReferences.get(entry.holdId))
	return [...new Set([...facts.keys(), ...entries.keys()])].flatMap((reference) => {
		const [totals, charges] = [totalsOf(entries.get(reference) ?? []), facts.get(reference) ?? []]
		return unequal(`Money under ${reference}`, [
			['the amount received', totals.received, sumOf(charges, ({ taken }) => taken)],
			['the amount refunded', totals.refundSent, sumOf(charges, returnedOf)],
			['the amount still held or owed', totals.held + totals.refundOwed, 0],
		])
	})
}

const paymentDifferences = (payment, charges) =>
	unequal(`Payment ${payment.id}`, [
		['being pending', payment.status === 'pending', false],
		['being a success', payment.status === 'success', charges.some(({ taken }) => taken === payment.amount)],
	])

const orderDifferences = (order, charges) => {
	const kept = sumOf(charges, (charge) => charge.taken - returnedOf(charge))
	return unequal(`Order ${order.ref}`, [
		['the paid total', order.paidTotal, kept],
		['being cancelled', order.status === 'cancelled', kept === 0],
		['being overpaid', kept > totalOf(order), false],
	])
}

const stockDifferences = ({ products, orders }, supplied) =>
	products.flatMap((product) => {
		const standing = orders.filter((order) => order.productId === product.id && order.status !== 'cancelled')
		const left = supplied.get(product.id) - sumOf(standing, ({ qty }) => qty)
		return unequal(`Product ${product.name}`, [['the stock', product.stock, left]])
	})

/**
 * Compares a wound-down shop with what the operators took and gave back, and with the units `supplied` of each
 * product. The audit runs too, but it can only show that the books agree with themselves.
 */
export const compareBooks = async ({ shop: { db }, mocks }, supplied) => {
	const books = {}
	for (const table of ['products', 'orders', 'payments', 'holds', 'refunds', 'ledger']) {
		books[table] = await db.selectFrom(table).selectAll().execute()
	}
	const paid = REAL_OPERATORS.flatMap((operator) => [...mocks[operator].transactions.values()])
	const orderIds = new Map(books.payments.map(({ id, orderId }) => [id, orderId]))
	const ofPayment = groupBy(paid, ({ reference }) => reference)
	const ofOrder = groupBy(paid, ({ reference }) => orderIds.get(reference))
	const audit = await auditBooks(db)
	return {
		differences: [
			...moneyDifferences(books, paid),
			...books.payments.flatMap((payment) => paymentDifferences(payment, ofPayment.get(payment.id) ?? [])),
			...books.orders.flatMap((order) => orderDifferences(order, ofOrder.get(order.id) ?? [])),
			...stockDifferences(books, supplied),
			...audit.findings.map((finding) => `Audit: ${finding}`),
		],
		summary: {
			...Object.fromEntries(['orders', 'payments', 'holds', 'refunds'].map((table) => [table, books[table].length])),
			francsTaken: sumOf(paid, ({ taken }) => taken),
			francsApplied: audit.totals.applied,
			francsRefunded: audit.totals.refundSent,
		},
	}
}
