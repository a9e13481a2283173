import { after } from './dates.js'
import { APPROVAL_TIME } from './limits.js'

/**
 * The operators a buyer can pay with. The app, the console, the server and the demo all read this one list.
 *
 * - `prefix`: how its wallet numbers start. Wave serves numbers of any network.
 * - `pageMinutes`: how long its payment page lives, or null if the payer approves on the handset.
 * - `refunds`: what its API can send back: 'any' amount, a 'whole' payment, or 'none'.
 * - `isDemoOnly`: true until the server has an adapter for it.
 */
export const OPERATORS = {
	orange: { name: 'Orange Money', prefix: '07', pageMinutes: 10, refunds: 'none' },
	mtn: { name: 'MTN MoMo', prefix: '05', pageMinutes: null, refunds: 'any' },
	moov: { name: 'Moov Money', prefix: '01', pageMinutes: null, refunds: 'any', isDemoOnly: true },
	wave: { name: 'Wave', prefix: '', pageMinutes: 30, refunds: 'whole' },
}

/** Whether that operator's API can send back `amount` of a payment of `paidAmount`. */
export const canOperatorRefund = (operator, amount, paidAmount) => {
	const { refunds } = OPERATORS[operator]
	return refunds === 'any' || (refunds === 'whole' && amount === paidAmount)
}

/**
 * When the buyer may start another payment in place of this pending one. If the operator never sent the payment's
 * page, nobody can approve it, so there is no need to wait.
 */
export const retryAtOf = ({ operator, createdAt, startUnanswered, actionUrl }) => {
	const isWithoutPage = startUnanswered && !actionUrl && Boolean(OPERATORS[operator]?.pageMinutes)
	return after(createdAt, isWithoutPage ? 0 : APPROVAL_TIME)
}
