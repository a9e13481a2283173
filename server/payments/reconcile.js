import { sql } from 'kysely'
import { after } from '#rules'
import { BATCH } from '../db/sweep.js'
import { callSoon } from '../operators/pacing.js'
import { ASKING_TIME, planNextCheck } from './checkTimes.js'
import { forEachDue } from './claim.js'
import { recordExpiryCheck } from './expiry.js'
import { recordReport } from './reports.js'
import { forAdapter } from './store.js'

const fetchReport = async (shop, payment, now) => {
	const adapter = shop.operators[payment.operator]
	if (payment.closeRequested && payment.status === 'pending') {
		await adapter.close?.(forAdapter(payment), { now }).catch((err) => shop.log.warn({ err }, 'payment not closed'))
	}
	return adapter.status(forAdapter(payment), { now })
}

// Skip if a new question has been requested meanwhile, as it is after a corrected amount.
const stopAsking = ({ db, clock }, { id }) =>
	db
		.updateTable('payments')
		.set({ nextCheckAt: null })
		.where('id', '=', id)
		.where('nextCheckAt', '>', clock.now())
		.execute()

const checkPayment = async (shop, payment) => {
	const askedAt = shop.clock.now()
	const report = await fetchReport(shop, payment, askedAt).catch(async (error) => {
		await recordExpiryCheck(shop, payment, { askedAt, isAnswered: false })
		throw error
	})
	// Most questions are about payments that have ended, and only a success can change those.
	if (payment.status === 'pending' || report.status === 'success')
		await recordReport(shop, payment.operator, { reference: payment.id, ...report })
	await recordExpiryCheck(shop, payment, { askedAt, isAnswered: true })
	// Only an answer ends the asking, so an outage across the last hour loses nothing.
	if (after(payment.createdAt, ASKING_TIME) <= askedAt) await stopAsking(shop, payment)
}

/** Asks the operator about one payment now, and records the answer. Throws when there is none. */
export const askAbout = (shop, payment) => callSoon(shop, payment.operator, () => checkPayment(shop, payment))

/** The payments of unpaid orders come first, the order nearest to being cancelled at the head. */
const findDuePayments = async (db, operator, now) => {
	const due = db
		.selectFrom('payments')
		.select(['payments.id', 'payments.status', 'payments.createdAt'])
		.where('operator', '=', operator)
		.where('nextCheckAt', '<=', now)
		.limit(sql.lit(BATCH))
	const oldest = await due.orderBy('nextCheckAt').orderBy('seq').execute()
	if (oldest.length === 0) return oldest
	const urgent = await due
		.innerJoin('orders', 'orders.id', 'payments.orderId')
		.where(sql`payments.status = 'pending' and orders.status = 'awaiting_payment'`)
		.orderBy('orders.seq')
		.orderBy('payments.seq')
		.execute()
	const others = oldest.filter(({ id }) => !urgent.some((payment) => payment.id === id))
	return [...urgent, ...others].slice(0, BATCH)
}

const PAYMENT_QUEUE = { table: 'payments', column: 'nextCheckAt', nextTime: planNextCheck, findDue: findDuePayments }

/** Asks one operator about its payments that are due, which recovers lost callbacks and lost start calls. */
export const reconcilePayments = async (shop, operator) => {
	if (shop.operators[operator])
		await forEachDue(shop, operator, PAYMENT_QUEUE, (payment) => checkPayment(shop, payment))
}
