import { sql } from 'kysely'
import pMap from 'p-map'
import { after, RESERVATION_TIME } from '#rules'
import { updateRow } from '../db/rows.js'
import { ASKING_TIME, nextCheckOf } from './checkTimes.js'
import { CALLS_AT_ONCE, forEachDue } from './claim.js'
import { recordReport } from './reports.js'
import { forAdapter } from './store.js'

/** Asks the operator about one payment and records the answer. Throws when there is none. */
export const askAbout = async (shop, payment) => {
	const [operator, now] = [shop.operators[payment.operator], shop.clock.now()]
	if (payment.closeRequested && payment.status === 'pending') {
		await operator.close?.(forAdapter(payment), { now }).catch((err) => shop.log.warn({ err }, 'payment not closed'))
	}
	const report = await operator.status(forAdapter(payment), { now })
	await recordReport(shop, payment.operator, { reference: payment.id, ...report })
	// Only an answer ends the asking, so an outage across the last hour loses nothing.
	if (after(payment.createdAt, ASKING_TIME) <= now)
		await updateRow(shop.db, 'payments', payment.id, { nextCheckAt: null })
}

/** Asks one operator about its payments that are due, which recovers lost callbacks and lost start calls. */
export const reconcilePayments = async (shop, operator) => {
	if (!shop.operators[operator]) return
	const due = { table: 'payments', column: 'nextCheckAt', operator, nextTimeOf: nextCheckOf }
	await forEachDue(shop, due, (payment) => askAbout(shop, payment))
}

/** Asks about the pending payments of orders that are about to be cancelled, whether or not their turn has come. */
export const askBeforeCancelling = async (shop, operator) => {
	if (!shop.operators[operator]) return
	const payments = await shop.db
		.selectFrom('payments')
		.innerJoin('orders', 'orders.id', 'payments.orderId')
		.selectAll('payments')
		.where(sql`payments.status = 'pending' and orders.status = 'awaiting_payment'`)
		.where('operator', '=', operator)
		.where('orders.createdAt', '<=', after(shop.clock.now(), -RESERVATION_TIME))
		.execute()
	const ask = (payment) => askAbout(shop, payment).catch((err) => shop.log.warn({ err, id: payment.id }, 'no answer'))
	await pMap(payments, ask, { concurrency: CALLS_AT_ONCE })
}
