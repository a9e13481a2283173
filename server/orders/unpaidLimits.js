import { sql } from 'kysely'
import { DAY, LIMITS } from '#rules'
import { checkRateLimit, recordRateLimitUse, selectRateLimitUses } from '../db/rateWindows.js'
import { Refusal } from '../http/refusal.js'

// An unpaid order holds stock, so a buyer may have only a few, and may not cancel and order again for ever.
// The daily count follows the phone number, so that deleting the account does not reset it.
const ABANDONED_ORDERS = { code: 'too_many_abandoned_orders', max: 20, window: DAY }

/** Refuses a new order to a locked buyer who has too many unpaid, or has left too many unpaid in the last day. */
export const checkUnpaidLimits = async ({ db, now }, buyer) => {
	const { rows } = await sql`
		select count(*) as unpaid, ${selectRateLimitUses(now, ABANDONED_ORDERS, buyer.phone)} as abandoned
		from orders where user_id = ${buyer.id} and status = 'awaiting_payment'`.execute(db)
	const { unpaid, abandoned } = rows[0]
	if (unpaid >= LIMITS.maxUnpaidOrders) throw new Refusal(409, 'too_many_unpaid_orders')
	checkRateLimit(now, ABANDONED_ORDERS, abandoned, unpaid)
}

/** Counts an order that is being cancelled before it was paid. */
export const recordAbandonedOrder = async (tx, order) => {
	const { phone } = await tx.db.selectFrom('users').select('phone').where('id', '=', order.userId).executeTakeFirst()
	await recordRateLimitUse(tx, ABANDONED_ORDERS, phone)
}
