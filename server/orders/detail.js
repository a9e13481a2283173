import { sql } from 'kysely'
import { buildSchedule } from '#rules'
import { found } from '../http/refusal.js'
import { orderQuery } from './store.js'
import { directPaymentView, orderView, paymentView } from './views.js'

const BRIEF_PAYMENTS = 5

const allPayments = sql`select * from payments where order_id = orders.id`
const briefPayments = sql`(${allPayments} order by seq desc limit ${sql.lit(BRIEF_PAYMENTS)})
	union (${allPayments} and status = 'pending')`

const allDirectPayments = sql`select * from direct_payments where order_id = orders.id`
const briefDirectPayments = sql`${allDirectPayments} order by seq desc limit ${sql.lit(BRIEF_PAYMENTS)}`

const allRefunds = sql`select refunds.*, payments.wallet_number
	from refunds left join payments on payments.id = payment_id
	where refunds.order_id = orders.id and refunds.status <> 'withdrawn'`

const newestFirst = (rows) => sql`(select coalesce(json_agg(item order by seq desc), '[]') from (${rows}) as item)`

const refundView = (refund) => ({
	...refund,
	createdAt: new Date(refund.createdAt),
	sentAt: refund.sentAt && new Date(refund.sentAt),
})

/** An order with its money. The brief form, for patchy data, leaves out the schedule and the older payments. */
export const detailView = (
	{ payments = [], paymentCount = 0, directPayments = [], directPaymentCount = 0, refunds = [], ...order },
	now,
	isBrief,
) => ({
	...orderView(order, now),
	installments: isBrief ? undefined : buildSchedule(order, now),
	payments: payments.map(paymentView),
	paymentCount,
	directPayments: directPayments.map(directPaymentView),
	directPaymentCount,
	refunds: refunds.map(refundView),
})

/** Reads an order's detail in one statement, so that its totals and its payments are of the same instant. */
export const readDetail = async ({ db, clock }, id, { userId, isBrief = false } = {}) => {
	const order = await orderQuery(db, { id, userId })
		.select([
			newestFirst(isBrief ? briefPayments : allPayments).as('payments'),
			newestFirst(isBrief ? briefDirectPayments : allDirectPayments).as('directPayments'),
			newestFirst(allRefunds).as('refunds'),
			sql`(select count(*) from payments where order_id = orders.id)`.as('paymentCount'),
			sql`(select count(*) from direct_payments where order_id = orders.id)`.as('directPaymentCount'),
		])
		.executeTakeFirst()
	return detailView(found(order, 'order'), clock.now(), isBrief)
}
