import { isAwaitingApproval, isNeedless } from '../../helpers/pendingPayment'

const listedIn = (order, payment) => order?.payments?.find(({ id }) => id === payment.id)

// The brief order lists only its latest payments, so one that is missing is either too new for this copy or old.
const knowsOutcome = (order, payment) => {
	const listed = listedIn(order, payment)
	return listed
		? listed.status === payment.status
		: Boolean(order?.payments?.some(({ createdAt }) => createdAt > payment.createdAt))
}

/** The part of a payment that goes back to the wallet, if any. */
export const refundsOf = (order, payment) => order?.refunds?.filter(({ paymentId }) => paymentId === payment.id) ?? []

/** The amount under the heading. When money comes back it is that money, which may be only part of the payment. */
export const amountShownOf = ({ stage, payment, order }) =>
	stage === 'refunded' ? refundsOf(order, payment).reduce((sum, { amount }) => sum + amount, 0) : payment.amount

/**
 * What Payment status shows. A success is `received` until the order has been read again, since only the order
 * tells whether it took the money (`applied`) or sends some of it back (`refunded`).
 */
export const stageOf = (payment, order, now) => {
	if (isNeedless(order, payment)) return 'needless'
	if (payment.status === 'pending') return isAwaitingApproval(payment, now) ? 'approving' : 'stillPending'
	if (payment.status !== 'success') return 'failed'
	if (!knowsOutcome(order, payment)) return 'received'
	return refundsOf(order, payment).length > 0 ? 'refunded' : 'applied'
}
