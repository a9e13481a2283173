import { sql } from 'kysely'
import { CURRENCY } from './entries.js'
import { correctHold, openHold, withdrawHoldRefund } from './holds.js'

// A statement is what an operator says that it took: `{ operator, reference, transactionId, amount, currency }`.
// An operator may correct one any number of times, up or down. The books always follow the latest.

const hasReference =
	({ operator, reference }) =>
	(where) =>
		where.and({ operator, reference })

const findKnownTransactionId = async (db, statement, payment) => {
	if (payment?.status === 'success') return payment.transactionId
	const hold = await db
		.selectFrom('holds')
		.select('transactionId')
		.where(hasReference(statement))
		.where('transactionId', 'is not', null)
		.orderBy('seq')
		.executeTakeFirst()
	return hold?.transactionId ?? null
}

/** The id of the transaction that a statement is about. Only two different ids mean different money. */
const identifyTransaction = async (db, statement, payment) => {
	const transactionId = statement.transactionId ?? (await findKnownTransactionId(db, statement, payment))
	if (!transactionId) return null
	// Earlier statements that gave no id were about this transaction.
	for (const table of ['holds', 'statements']) {
		const unnamed = db.updateTable(table).where(hasReference(statement)).where('transactionId', 'is', null)
		await unnamed.set({ transactionId }).execute()
	}
	return transactionId
}

/** Keeps the latest statement apart from the books, so that the audit can compare the two. */
const saveStatement = (db, { operator, reference, transactionId, amount, currency, paymentId }) =>
	db
		.insertInto('statements')
		.values({ operator, reference, transactionId, amount, currency, paymentId })
		.onConflict((conflict) =>
			conflict.expression(sql`operator, reference, coalesce(transaction_id, '')`).doUpdateSet({ amount, currency }),
		)
		.execute()

// Locked, so that staff cannot refund one of them meanwhile.
const lockHolds = (db, statement) =>
	db
		.selectFrom('holds')
		.selectAll()
		.where(hasReference(statement))
		.where('transactionId', 'is not distinct from', statement.transactionId)
		.where('status', '<>', 'corrected')
		.orderBy('seq', 'desc')
		.forNoKeyUpdate()
		.execute()

/** The query for a channel's direct payment with that reference, unless it was reversed. There is at most one. */
export const standingDirectPayments = (db, channel, reference) =>
	db
		.selectFrom('directPayments')
		.where('channel', '=', channel)
		.where(sql`reference_key(reference) = reference_key(${reference})`)
		.where('reversedAt', 'is', null)

// Staff may have recorded this transfer by hand. Holding it as well would count it twice.
const findRecorded = (db, { operator, transactionId }) =>
	standingDirectPayments(db, operator, transactionId)
		.select(['amount', sql.lit(CURRENCY).as('currency')])
		.execute()

const sumIn = (currency, parts) => parts.reduce((sum, part) => sum + (part.currency === currency ? part.amount : 0), 0)

/** Withdraws unsent refunds that would return more than the operator now states. Returns the holds still refunded. */
const withdrawExcessRefunds = async (tx, statement, applied, refunded) => {
	let kept = refunded
	for (const hold of refunded) {
		const isTooMuch = sumIn(hold.currency, [...applied, ...kept]) > sumIn(hold.currency, [statement])
		if (isTooMuch && (await withdrawHoldRefund(tx, hold))) kept = kept.filter((other) => other !== hold)
	}
	return kept
}

const chooseReason = (payment, difference, spent) => {
	if (difference < 0) return 'overstated'
	if (spent.length > 0) return 'understated'
	if (!payment) return 'unknown_reference'
	return payment.status === 'success' ? 'paid_twice' : 'amount_mismatch'
}

/** Makes the open holds equal to the statement less what was `spent`, applied or refunded. True if any changed. */
const bookDifference = async (tx, statement, { payment, spent, open }) => {
	let hasChanged = false
	for (const currency of new Set([statement, ...spent, ...open].map((part) => part.currency))) {
		const difference = sumIn(currency, [statement]) - sumIn(currency, spent)
		const wanted = { status: difference < 0 ? 'short' : 'held', amount: Math.abs(difference), currency }
		const current = open.find((hold) => hold.currency === currency)
		if (current ? current.status === wanted.status && current.amount === wanted.amount : difference === 0) continue
		hasChanged = true
		if (current) await correctHold(tx, current)
		if (difference !== 0)
			await openHold(tx, { ...statement, ...wanted, reason: chooseReason(payment, difference, spent) })
	}
	return hasChanged
}

/** Whether a statement is for exactly what a payment asked. */
export const matchesPayment = (statement, payment) =>
	statement.amount === payment.amount && statement.currency === CURRENCY

/**
 * Books every franc of a statement that no payment or direct payment takes. When `shouldApply` comes back
 * true, the caller must apply the payment in the same transaction. `hasChanged` tells whether a hold changed.
 */
export const bookStatement = async (tx, stated, payment) => {
	// Money with an unknown reference has no order whose lock could guard it.
	await sql`select pg_advisory_xact_lock(hashtextextended(${stated.reference}, 0))`.execute(tx.db)
	const transactionId = await identifyTransaction(tx.db, stated, payment)
	const statement = { ...stated, transactionId }
	await saveStatement(tx.db, statement)
	const holds = await lockHolds(tx.db, statement)

	const wasApplied = payment?.status === 'success' && payment.transactionId === transactionId
	const asked = payment && { amount: payment.amount, currency: CURRENCY }
	const applied = wasApplied ? [asked] : await findRecorded(tx.db, statement)
	const everRefunded = holds.filter(({ status }) => status === 'refunded')
	const refunded = await withdrawExcessRefunds(tx, statement, applied, everRefunded)
	const canApply = payment && payment.status !== 'success' && matchesPayment(statement, payment)
	// Money that has gone back cannot also pay the order.
	const shouldApply = Boolean(canApply) && refunded.length === 0

	const spent = shouldApply ? [asked] : [...applied, ...refunded]
	const open = holds.filter(({ status }) => status !== 'refunded')
	const hasChanged = (await bookDifference(tx, statement, { payment, spent, open })) || refunded !== everRefunded
	return { transactionId, shouldApply, hasChanged }
}

/** Books again what an operator stated about a transfer, after the direct payment that counted it was reversed. */
export const bookStatementsAgain = async (tx, { channel, reference }) => {
	const statements = await tx.db
		.selectFrom('statements')
		.selectAll()
		.where('operator', '=', channel)
		.where(sql`reference_key(transaction_id) = reference_key(${reference})`)
		.execute()
	for (const statement of statements) {
		const payment = await tx.db
			.selectFrom('payments')
			.selectAll()
			.where('id', '=', statement.paymentId)
			.executeTakeFirst()
		await bookStatement(tx, { ...statement, orderId: payment?.orderId }, payment)
	}
}
