import {
	DAY,
	isCancelled,
	isConfirmed,
	MINUTE,
	reservationEndOf,
	toEpochMs,
	totalOf,
} from '@installment-shopping/rules'
import { shallowEqual } from 'react-redux'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { buildOrderTerms } from './purchase'

const TIME_TO_APPROVE = 10 * MINUTE

const isUnpaid = (order) => order.status === 'awaiting_payment' && !pendingPaymentOf(order)

// The order of an unanswered attempt is always news. Any other counts for a day.
const findOutcome = (order, isFromAttempt, now) => {
	if (order.status === 'awaiting_payment') return pendingPaymentOf(order) ? 'pending' : null
	if (!isFromAttempt) {
		const isRecent = now - toEpochMs(order.createdAt) < DAY
		return isRecent && isConfirmed(order) && order.closedAs !== 'returned' ? 'bought' : null
	}
	if (!isCancelled(order)) return 'paid'
	if (pendingPaymentOf(order)) return 'pending'
	return order.lastPayment?.status === 'success' ? 'refunded' : null
}

/**
 * Sorts out a buyer's orders of one product. `purchases` are those that the buyer must hear of before buying again,
 * as `{ order, outcome, isFromAttempt }`, with the attempt's first. `unpaid` is the one to take up or replace.
 */
export const reviewOrders = (orders, attempt, now) => {
	const purchases = orders
		.map((order) => {
			const isFromAttempt = order.id === attempt?.orderId
			return { order, isFromAttempt, outcome: findOutcome(order, isFromAttempt, now) }
		})
		.filter(({ outcome }) => outcome)
		.sort((one, other) => other.isFromAttempt - one.isFromAttempt)
	return { purchases, unpaid: orders.find(isUnpaid) }
}

/** Whether an order goes to this address as it reads now. An order keeps its address as it was, through any edit. */
export const goesToAddress = ({ addressSnapshot }, address) =>
	Object.entries(addressSnapshot).every(([field, value]) => address[field] === value)

/** Whether an unpaid order stays reserved long enough for a new payment to be approved. */
export const leavesTimeToApprove = (order, now) => toEpochMs(reservationEndOf(order)) - now >= TIME_TO_APPROVE

/** Whether an unpaid order is the very purchase on show, so that paying it is better than ordering again. */
export const canTakeUp = (order, purchase, now) => {
	const terms = buildOrderTerms(purchase)
	const ordered = { ...order, expectedTotal: totalOf(order) }
	const hasSameTerms = Object.entries(terms).every(([name, value]) => ordered[name] === value)
	return hasSameTerms && goesToAddress(order, purchase.address) && leavesTimeToApprove(order, now)
}

/** Whether an attempt sent these very terms and heard nothing back, so that its key must be sent again. */
export const isUnanswered = (attempt, terms) =>
	Boolean(attempt) && !attempt.orderId && shallowEqual(attempt.terms, terms)

/** How many units this buyer can order. Those that their own unpaid order holds pass to the new one. */
export const countAvailable = (product, unpaid) => product.stock + (unpaid?.qty ?? 0)
