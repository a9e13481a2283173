import { isCancelled, OPERATORS, toEpochMs } from '@installment-shopping/rules'
import { approvalTimeLeft, isNeedless } from '../../helpers/pendingPayment'
import { minutesReserved } from '../../helpers/reservation'

const FAILED_STATUSES = ['failed', 'expired']

// The brief order lists only its latest payments, so one that is missing is either too new for this copy or old.
const knowsOutcome = (order, payment) => {
	const payments = order?.payments ?? []
	const listed = payments.find(({ id }) => id === payment.id)
	return listed ? listed.status === payment.status : payments.some(({ createdAt }) => createdAt > payment.createdAt)
}

// A page that was sent and later withdrawn keeps its expiry date.
const waitsForPage = (payment, now) =>
	Boolean(OPERATORS[payment.operator]?.pageMinutes) &&
	!payment.actionUrl &&
	!payment.actionExpiresAt &&
	(payment.startUnanswered || approvalTimeLeft(payment, now) > 0)

/** Whether an unpaid order's 30 minutes are over. The server cancels it once it knows that nothing was paid. */
export const hasLapsed = (order, now) => order?.status === 'awaiting_payment' && minutesReserved(order, now) === 0

/** Whether the order ended only for lack of time, so that the buyer may well want it still. */
export const canOrderAgain = (order) => Boolean(order) && isCancelled(order) && order.cancelReason === 'unpaid'

/** The parts of a payment that go back to the wallet. */
export const findRefunds = (order, payment) => order?.refunds?.filter(({ paymentId }) => paymentId === payment.id) ?? []

/** The amount under the heading. When money comes back it is that money, which may be only part of the payment. */
export const chooseAmountShown = ({ stage, payment, order }) =>
	stage === 'refunded' ? findRefunds(order, payment).reduce((sum, { amount }) => sum + amount, 0) : payment.amount

/** Whether the operator's page can still be opened, and should be. */
export const hasLivePage = ({ stage, payment: { actionUrl, actionExpiresAt }, now }) =>
	['approving', 'stillPending'].includes(stage) &&
	Boolean(actionUrl) &&
	(!actionExpiresAt || now < toEpochMs(actionExpiresAt))

/**
 * What Payment status shows. A success is `received` until the order has been read again, since only the order
 * tells whether it took the money (`applied`) or sends some of it back (`refunded`).
 */
export const findStage = (payment, order, now) => {
	if (payment.status === 'success') {
		if (!knowsOutcome(order, payment)) return 'received'
		return findRefunds(order, payment).length > 0 ? 'refunded' : 'applied'
	}
	// Any other status, even one newer than this app, may still end in a payment.
	if (FAILED_STATUSES.includes(payment.status)) return 'failed'
	if (isNeedless(order, payment)) return 'needless'
	if (hasLapsed(order, now)) return 'timeUp'
	if (waitsForPage(payment, now)) return 'unanswered'
	return approvalTimeLeft(payment, now) > 0 ? 'approving' : 'stillPending'
}
