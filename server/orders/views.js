import { balanceOf, creditStatusOf, FREQUENCIES, OPERATORS, ORDER_STATUSES, PAYMENT_KINDS } from '#rules'
import { extend, listOf, moment, number, oneOf, orNull, record, text, whole } from '../http/shapes.js'
import { refundShape } from '../ledger/refunds.js'

export const placeShape = record({
	label: text,
	city: text,
	commune: text,
	landmark: text,
	phone: text,
	lat: orNull(number),
	lng: orNull(number),
})

export const paymentShape = record({
	id: text,
	orderId: text,
	installmentId: orNull(text),
	kind: oneOf(PAYMENT_KINDS),
	amount: whole,
	operator: oneOf(Object.keys(OPERATORS)),
	walletNumber: text,
	providerRef: text,
	status: oneOf(['pending', 'success', 'failed', 'expired']),
	failureReason: orNull(text),
	actionUrl: orNull(text),
	createdAt: moment,
})

export const orderShape = record({
	id: text,
	ref: text,
	userId: text,
	productId: text,
	productName: text,
	productImageUrl: orNull(text),
	unitPrice: whole,
	qty: whole,
	mode: oneOf(['cash', 'credit']),
	addressId: text,
	addressSnapshot: orNull(placeShape),
	cashTotal: whole,
	creditTotal: orNull(whole),
	downPayment: orNull(whole),
	frequency: orNull(oneOf(FREQUENCIES)),
	count: orNull(whole),
	status: oneOf(ORDER_STATUSES),
	cancelReason: orNull(oneOf(['buyer', 'staff', 'unpaid', 'account_deleted'])),
	paidTotal: whole,
	writtenOff: whole,
	balance: whole,
	creditStatus: orNull(oneOf(['active', 'late', 'completed'])),
	deliveredOn: orNull(text),
	timeline: listOf(record({ status: oneOf(ORDER_STATUSES), at: moment })),
	createdAt: moment,
})

const installmentShape = record({
	id: text,
	orderId: text,
	index: whole,
	dueDate: orNull(text),
	amount: whole,
	paidAmount: whole,
	status: oneOf(['upcoming', 'due', 'partial', 'paid', 'late']),
})

export const orderDetailShape = extend(orderShape, {
	installments: listOf(installmentShape),
	payments: listOf(paymentShape),
	paymentCount: whole,
	refunds: listOf(refundShape),
})

/** An order as it stands at that moment, whether or not a job has run. */
export const orderView = (order, now) => ({
	...order,
	balance: balanceOf(order),
	creditStatus: creditStatusOf(order, now),
})

/** A payment as callers see it. Until the operator names its transaction, our own reference stands in. */
export const paymentView = (payment) => ({
	...payment,
	providerRef: payment.transactionId ?? payment.id,
	actionUrl: payment.status === 'pending' ? payment.actionUrl : null,
	createdAt: new Date(payment.createdAt),
})
