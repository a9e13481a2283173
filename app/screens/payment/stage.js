import { isAwaitingApproval } from '../../helpers/pendingPayment'

// The brief order lists only its latest payments, so one that is missing is either too new for this copy or old.
const knowsOutcome = (order, payment) => {
	const listed = order?.payments?.find(({ id }) => id === payment.id)
	return listed
		? listed.status === payment.status
		: Boolean(order?.payments?.some(({ createdAt }) => createdAt > payment.createdAt))
}

/** The part of a payment that goes back to the wallet, if any. */
export const refundsOf = (order, payment) => order?.refunds?.filter(({ paymentId }) => paymentId === payment.id) ?? []

/**
 * What Payment status shows. A success is `received` until the order has been read again, since only the order
 * tells whether it took the money (`applied`) or sends some of it back (`refunded`).
 */
export const stageOf = (payment, order, now) => {
	if (payment.status === 'pending') return isAwaitingApproval(payment, now) ? 'approving' : 'stillPending'
	if (payment.status !== 'success') return 'failed'
	if (!knowsOutcome(order, payment)) return 'received'
	return refundsOf(order, payment).length > 0 ? 'refunded' : 'applied'
}
