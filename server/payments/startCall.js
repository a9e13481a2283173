import { updateRow } from '../db/rows.js'
import { NotSent } from '../operators/errors.js'
import { slowDown } from '../operators/pacing.js'
import { recordReport } from './reports.js'
import { forAdapter } from './store.js'

/** The operator's report on a start call, or null if the outcome is unknown. A buyer's call never waits for a slot. */
const callStart = async (shop, payment, payer) => {
	try {
		return await shop.operators[payment.operator].start(forAdapter(payment), { ...payer, now: shop.clock.now() })
	} catch (err) {
		if (err instanceof NotSent) return { status: 'failed', reason: 'operator_unavailable', note: err.message }
		shop.log.warn({ err, paymentId: payment.id }, 'start call had no answer')
		return null
	}
}

/** Asks the operator to start a stored payment, and gives the payment as it then stands. */
export const sendToOperator = async (shop, payment, payer) => {
	const report = await callStart(shop, payment, payer)
	// Unknown is not failed: the operator may have the request, so the payment stays pending and is asked about.
	if (!report) return updateRow(shop.db, 'payments', payment.id, { startUnanswered: true })
	if ('retryAfter' in report) await slowDown(shop, payment.operator, report.retryAfter)
	const recorded = await recordReport(shop, payment.operator, { reference: payment.id, ...report })
	// After a refused start, the operator has nothing to be asked about.
	const isRefused = report.status === 'failed' && recorded.status === 'failed' && !recorded.handle
	return isRefused ? updateRow(shop.db, 'payments', payment.id, { nextCheckAt: null }) : recorded
}
