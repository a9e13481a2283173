import { APPROVAL_TIME, settle, timeOf } from '@installment-shopping/rules'

/** How long, in milliseconds, a payment is still polled and still blocks a second one on its order. */
export const approvalTimeLeft = (payment, now) => Math.max(0, timeOf(payment.createdAt) + APPROVAL_TIME - now)

/** Whether a payment is pending and within that time. */
export const isAwaitingApproval = (payment, now) => payment?.status === 'pending' && approvalTimeLeft(payment, now) > 0

/** An order's latest pending payment. An order from the disk has no payments. */
export const pendingPaymentOf = (order) => (order?.lastPayment?.status === 'pending' ? order.lastPayment : undefined)

/** Whether a payment is pending though its order could take none of it: cancelled, or paid by another payment. */
export const isNeedless = (order, payment) =>
	pendingPaymentOf(order)?.id === payment.id && settle(order, payment).applied === 0
