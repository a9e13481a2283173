import { isDeepStrictEqual } from 'node:util'
import { sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { hasSchedule, isConfirmed, isHistory, nextDueDateOf, paidCountOf, totalOf } from '#rules'
import { CURRENCY, totalsOf } from './entries.js'

const ORDERS_AT_A_TIME = 500
const RELATED = ['ledger', 'payments', 'refunds', 'holds']

const sumOf = (rows, status) => rows.reduce((sum, row) => sum + (row.status === status ? row.amount : 0), 0)

const differences = (checks) =>
	checks
		.filter(([, stored, expected]) => !isDeepStrictEqual(stored, expected))
		.map(([what, stored, expected]) => `${what} is ${stored}, but the ledger gives ${expected}`)

const asideChecks = ({ refunds, holds }, totals) => [
	['the total of refunds owed', sumOf(refunds, 'owed'), totals.refundOwed],
	['the total of refunds sent', sumOf(refunds, 'sent'), totals.refundSent],
	['the money held', sumOf(holds, 'held'), totals.held],
	['the shortfall', sumOf(holds, 'short'), totals.shortfall],
]

const paymentCheck = (payment, ledger) => [
	`the money taken by payment ${payment.id}`,
	payment.status === 'success' ? payment.amount : 0,
	totalsOf(ledger.filter((entry) => entry.paymentId === payment.id && !entry.holdId)).received,
]

const orderDifferences = (order) => {
	const totals = totalsOf(order.ledger)
	const rebuilt = { ...order, paidTotal: totals.applied, writtenOff: totals.writtenOff }
	const firstPayment = order.downPayment ?? totalOf(order)
	return differences([
		['the paid total', order.paidTotal, totals.applied],
		['the amount written off', order.writtenOff, totals.writtenOff],
		['being paid for and standing', isConfirmed(order), totals.applied >= firstPayment],
		['holding no money', !isConfirmed(order), totals.applied === 0],
		['being in History', order.inHistory, isHistory(rebuilt)],
		['the next due date', order.nextDueOn, nextDueDateOf(rebuilt)],
		...(hasSchedule(order) ? [['the count of paid installments', paidCountOf(order), paidCountOf(rebuilt)]] : []),
		...asideChecks(order, totals),
		...order.payments.map((payment) => paymentCheck(payment, order.ledger)),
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
			.limit(ORDERS_AT_A_TIME)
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
	return differences(asideChecks({ refunds, holds }, totalsOf(ledger))).map((text) => `Money of no order: ${text}`)
}

/** Every franc that an operator last stated must be in a payment or a hold. Other checks tie those to the ledger. */
const auditStatements = async (db) => {
	const { rows } = await sql`
		select stated.*, orders.id as order_id, ref, coalesce(payments.amount, 0) + coalesce(aside.amount, 0) as booked
		from statements as stated
		left join payments on payments.id = payment_id and payments.status = 'success' and currency = ${CURRENCY}
			and payments.transaction_id is not distinct from stated.transaction_id
		left join orders on orders.id = (select order_id from payments where id = stated.payment_id)
		cross join lateral (
			select sum(case status when 'short' then -amount else amount end) as amount from holds
			where (operator, reference, currency) = (stated.operator, stated.reference, stated.currency)
				and transaction_id is not distinct from stated.transaction_id and status <> 'corrected'
		) as aside
		where stated.amount <> coalesce(payments.amount, 0) + coalesce(aside.amount, 0)`.execute(db)
	return rows.map(({ ref, orderId, operator, reference, transactionId, amount, booked }) => {
		const owner = ref ? `Order ${ref} (${orderId})` : 'Money of no order'
		return `${owner}: ${operator} states ${amount} for ${transactionId ?? reference}, but the books hold ${booked}`
	})
}

const auditStock = async (db) => {
	const { rows } = await sql`
		select id, name, stock, stock_supplied - coalesce(taken, 0) as expected
		from products left join (
			select product_id as id, sum(qty) as taken from orders where status <> 'cancelled' group by 1
		) as sold using (id)
		where stock <> stock_supplied - coalesce(taken, 0)`.execute(db)
	return rows.map(
		(row) => `Product ${row.name} (${row.id}): the stock is ${row.stock}, but the orders leave ${row.expected}`,
	)
}

/** Recomputes every order from the ledger, on one snapshot so that the shop can stay open. */
export const auditBooks = (outerDb) =>
	outerDb
		.transaction()
		.setIsolationLevel('repeatable read')
		.execute(async (db) => {
			const findings = [...(await auditUnmatchedMoney(db)), ...(await auditStatements(db)), ...(await auditStock(db))]
			const orderCount = await auditOrders(db, findings)
			const sums = await db
				.selectFrom('ledger')
				.select(['kind', db.fn.sum('amount').as('amount')])
				.groupBy('kind')
				.execute()
			return { orderCount, totals: totalsOf(sums), findings }
		})
