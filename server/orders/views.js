import {
	balanceOf,
	CHANNELS,
	creditStatusOf,
	FREQUENCIES,
	OPERATORS,
	ORDER_STATUSES,
	PAYMENT_KINDS,
	standingOf,
} from '#rules'
import { boolean, extend, listOf, dateTime, number, oneOf, nullable, record, text, integer } from '../http/schemas.js'
import { refundReplySchema } from '../ledger/refunds.js'

export const placeReplySchema = record({
	label: text,
	city: text,
	commune: text,
	landmark: text,
	phone: text,
	lat: nullable(number),
	lng: nullable(number),
})

export const paymentReplySchema = record({
	id: text,
	orderId: text,
	installmentId: nullable(text),
	kind: oneOf(PAYMENT_KINDS),
	amount: integer,
	operator: oneOf(Object.keys(OPERATORS)),
	walletNumber: text,
	providerRef: text,
	status: oneOf(['pending', 'success', 'failed', 'expired']),
	failureReason: nullable(text),
	actionUrl: nullable(text),
	actionExpiresAt: nullable(dateTime),
	startUnanswered: boolean,
	createdAt: dateTime,
})

export const orderReplySchema = record({
	id: text,
	ref: text,
	userId: text,
	buyerName: nullable(text),
	productId: text,
	productName: text,
	productImageUrl: nullable(text),
	unitPrice: integer,
	qty: integer,
	mode: oneOf(['cash', 'credit']),
	addressId: text,
	addressSnapshot: nullable(placeReplySchema),
	cashTotal: integer,
	creditTotal: nullable(integer),
	downPayment: nullable(integer),
	frequency: nullable(oneOf(FREQUENCIES)),
	count: nullable(integer),
	status: oneOf(ORDER_STATUSES),
	cancelReason: nullable(oneOf(['buyer', 'staff', 'unpaid', 'replaced', 'account_deleted'])),
	paidTotal: integer,
	writtenOff: integer,
	balance: integer,
	creditStatus: nullable(oneOf(['active', 'late', 'completed'])),
	closedAs: nullable(oneOf(['returned', 'written_off'])),
	restocked: boolean,
	arrears: integer,
	dueNow: integer,
	daysLate: integer,
	nextDueOn: nullable(text),
	lastDueOn: nullable(text),
	deliveredOn: nullable(text),
	timeline: listOf(record({ status: oneOf(ORDER_STATUSES), at: dateTime })),
	createdAt: dateTime,
})

export const directPaymentReplySchema = record({
	id: text,
	orderId: text,
	amount: integer,
	channel: oneOf(CHANNELS),
	reference: text,
	reversed: boolean,
	reversedAt: nullable(dateTime),
	replaced: boolean,
	createdAt: dateTime,
})

const installmentReplySchema = record({
	id: text,
	orderId: text,
	index: integer,
	dueDate: nullable(text),
	amount: integer,
	paidAmount: integer,
	status: oneOf(['upcoming', 'due', 'partial', 'paid', 'late']),
})

export const orderDetailReplySchema = extend(orderReplySchema, {
	installments: listOf(installmentReplySchema),
	payments: listOf(paymentReplySchema),
	paymentCount: integer,
	directPayments: listOf(directPaymentReplySchema),
	directPaymentCount: integer,
	refunds: listOf(refundReplySchema),
})

/** An order as it stands at that moment, whether or not a job has run. */
export const orderView = (order, now) => ({
	...order,
	...standingOf(order, now),
	balance: balanceOf(order),
	creditStatus: creditStatusOf(order, now),
})

/** A payment as callers see it. Until the operator names its transaction, our own reference stands in. */
export const paymentView = (payment) => ({
	...payment,
	providerRef: payment.transactionId ?? payment.id,
	actionUrl: payment.status === 'pending' && !payment.closeRequested ? payment.actionUrl : null,
	actionExpiresAt: payment.actionExpiresAt && new Date(payment.actionExpiresAt),
	createdAt: new Date(payment.createdAt),
})

/** A direct payment as callers see it. */
export const directPaymentView = (direct) => ({
	...direct,
	reversed: direct.reversedAt !== null,
	reversedAt: direct.reversedAt && new Date(direct.reversedAt),
	createdAt: new Date(direct.createdAt),
})
