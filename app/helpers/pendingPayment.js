import { APPROVAL_TIME, retryAtOf, settle, toEpochMs } from '@installment-shopping/rules'

/** How long, in milliseconds, a payment is still polled. */
export const approvalTimeLeft = (payment, now) => Math.max(0, toEpochMs(payment.createdAt) + APPROVAL_TIME - now)

/** Whether a payment is pending and still blocks a second one on its order. */
export const isAwaitingApproval = (payment, now) =>
	// Our copy of the shop's clock can be a few seconds behind a new payment.
	payment?.status === 'pending' && Math.max(now, toEpochMs(payment.createdAt)) < toEpochMs(retryAtOf(payment))

/** An order's latest pending payment. An order from the disk has no payments. */
export const pendingPaymentOf = (order) => (order?.lastPayment?.status === 'pending' ? order.lastPayment : undefined)

/** Whether a payment is pending though its order could take none of it: cancelled, or paid by another payment. */
export const isNeedless = (order, payment) =>
	pendingPaymentOf(order)?.id === payment.id && settle(order, payment).applied === 0
