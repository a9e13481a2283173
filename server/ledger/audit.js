import { isDeepStrictEqual } from 'node:util'
import { sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { hasSchedule, holdsStock, isConfirmed, isHistory, nextDueDateOf, paidCountOf, totalOf } from '#rules'
import { CURRENCY, replayEntries, sumEntries } from './entries.js'

const ORDERS_PER_BATCH = 500
const RELATED = ['ledger', 'payments', 'refunds', 'holds', 'directPayments']

const sumWithStatus = (rows, status) => rows.reduce((sum, row) => sum + (row.status === status ? row.amount : 0), 0)

const differences = (checks) =>
	checks
		.filter(([, stored, expected]) => !isDeepStrictEqual(stored, expected))
		.map(([what, stored, expected]) => `${what} is ${stored}, but the ledger gives ${expected}`)

const refundAndHoldChecks = ({ refunds, holds }, totals) => [
	['the total of refunds owed', sumWithStatus(refunds, 'owed'), totals.refundOwed],
	['the total of refunds sent', sumWithStatus(refunds, 'sent'), totals.refundSent],
	['the money held', sumWithStatus(holds, 'held'), totals.held],
	['the shortfall', sumWithStatus(holds, 'short'), totals.shortfall],
]

const paymentCheck = (payment, ledger) => [
	`the money taken by payment ${payment.id}`,
	payment.status === 'success' ? payment.amount : 0,
	sumEntries(ledger.filter((entry) => entry.paymentId === payment.id && !entry.holdId)).received,
]

const directPaymentCheck = (direct, ledger) => [
	`the money taken by direct payment ${direct.id}`,
	direct.reversedAt ? 0 : direct.amount,
	sumEntries(ledger.filter((entry) => entry.directPaymentId === direct.id)).received,
]

const orderDifferences = (order) => {
	const totals = sumEntries(order.ledger)
	const rebuilt = { ...order, ...replayEntries(order.ledger) }
	// Staff may have refunded a direct payment before its operator reported a smaller amount.
	const mayBeOverRefunded = order.directPayments.some((direct) => direct.replaced)
	const firstPayment = order.downPayment ?? totalOf(order)
	return differences([
		['the paid total', order.paidTotal, rebuilt.paidTotal],
		['the amount written off', order.writtenOff, totals.writtenOff],
		['the way it was closed', order.closedAs, rebuilt.closedAs],
		['having refunded more than it took', false, totals.applied < 0 && !mayBeOverRefunded],
		['being confirmed', isConfirmed(order), rebuilt.paidTotal >= firstPayment],
		['holding no money', !isConfirmed(order), rebuilt.paidTotal === 0],
		['being in History', order.inHistory, isHistory(rebuilt)],
		['the next due date', order.nextDueOn, nextDueDateOf(rebuilt)],
		...(hasSchedule(order) ? [['the count of paid installments', paidCountOf(order), paidCountOf(rebuilt)]] : []),
		...refundAndHoldChecks(order, totals),
		...order.payments.map((payment) => paymentCheck(payment, order.ledger)),
		...order.directPayments.map((direct) => directPaymentCheck(direct, order.ledger)),
	])
}

const auditOrders = async (db, findings) => {
	for (let seq = 0, count = 0; ;) {
		const orders = await db
			.selectFrom('orders')
			.selectAll()
			.select(({ selectFrom }) =>
				RELATED.map((table) =>
					jsonArrayFrom(selectFrom(table).selectAll().whereRef(`${table}.orderId`, '=', 'orders.id')).as(table),
				),
			)
			.where('seq', '>', seq)
			.orderBy('seq')
			.limit(ORDERS_PER_BATCH)
			.execute()
		if (orders.length === 0) return count
		for (const order of orders) {
			findings.push(...orderDifferences(order).map((text) => `Order ${order.ref} (${order.id}): ${text}`))
		}
		count += orders.length
		seq = orders.at(-1).seq
	}
}

const auditUnmatchedMoney = async (db) => {
	const [ledger, refunds, holds] = await Promise.all(
		['ledger', 'refunds', 'holds'].map((table) =>
			db.selectFrom(table).selectAll().where('orderId', 'is', null).execute(),
		),
	)
	return differences(refundAndHoldChecks({ refunds, holds }, sumEntries(ledger))).map(
		(text) => `Money of no order: ${text}`,
	)
}

/** Every franc that an operator last stated must be in a payment, a direct payment or a hold. Other checks tie those to the ledger. */
const auditStatements = async (db) => {
	const { rows } = await sql`
		select stated.*, orders.id as order_id, ref, booked
		from statements as stated
		left join payments on payments.id = payment_id and payments.status = 'success' and currency = ${CURRENCY}
			and payments.transaction_id is not distinct from stated.transaction_id
		left join orders on orders.id = (select order_id from payments where id = stated.payment_id)
		cross join lateral (
			select sum(case status when 'short' then -amount else amount end) as amount from holds
			where (operator, reference, currency) = (stated.operator, stated.reference, stated.currency)
				and transaction_id is not distinct from stated.transaction_id and status <> 'corrected'
		) as in_holds
		left join direct_payments as direct on channel = stated.operator and stated.currency = ${CURRENCY}
			and reference_key(direct.reference) = reference_key(stated.transaction_id) and reversed_at is null
		cross join lateral (select coalesce(payments.amount, direct.amount, 0) + coalesce(in_holds.amount, 0) as booked) as books
		where stated.amount <> booked`.execute(db)
	return rows.map(({ ref, orderId, operator, reference, transactionId, amount, booked }) => {
		const owner = ref ? `Order ${ref} (${orderId})` : 'Money of no order'
		return `${owner}: ${operator} states ${amount} for ${transactionId ?? reference}, but the books hold ${booked}`
	})
}

const auditStock = async (db) => {
	const { rows: products } = await sql`
		select id, name, stock, stock_supplied, coalesce(groups, '[]') as groups
		from products left join (
			select product_id as id, json_agg(ordered) as groups
			from (select product_id, status, restocked, sum(qty) as qty from orders group by 1, 2, 3) as ordered group by 1
		) as sold using (id)`.execute(db)
	return products.flatMap(({ id, name, stock, stockSupplied, groups }) => {
		const expected = groups.filter(holdsStock).reduce((left, { qty }) => left - qty, stockSupplied)
		return stock === expected ? [] : `Product ${name} (${id}): the stock is ${stock}, but the orders leave ${expected}`
	})
}

/** A transfer that staff recorded must not also be a payment. */
const auditDirectReferences = async (db) => {
	const { rows } = await sql`
		select direct.reference, order_id, ref from direct_payments as direct join orders on orders.id = order_id
		where reversed_at is null and exists (
			select from payments where operator = channel and reference_key(transaction_id) = reference_key(direct.reference)
		)`.execute(db)
	return rows.map(({ ref, orderId, reference }) => `Order ${ref} (${orderId}): transfer ${reference} is counted twice`)
}

/** Recomputes every order from the ledger, on one snapshot so that the shop can stay open. */
export const auditBooks = (outerDb) =>
	outerDb
		.transaction()
		.setIsolationLevel('repeatable read')
		.execute(async (db) => {
			const findings = []
			for (const audit of [auditUnmatchedMoney, auditStatements, auditDirectReferences, auditStock]) {
				findings.push(...(await audit(db)))
			}
			const orderCount = await auditOrders(db, findings)
			const sums = await db
				.selectFrom('ledger')
				.select(['kind', db.fn.sum('amount').as('amount')])
				.groupBy('kind')
				.execute()
			return { orderCount, totals: sumEntries(sums), findings }
		})
