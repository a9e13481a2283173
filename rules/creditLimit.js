import { LIMITS } from './limits.js'
import { balanceOf, isBilling, isConfirmed } from './orderStatus.js'
import { financedOf } from './schedule.js'
import { arrearsOf, nextDueDateOf } from './standing.js'

// Who gets a new credit. The server checks these rules under the buyer's lock, and the simulator shows them first.

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0)

/**
 * What a buyer owes on credit and may still borrow, from all their orders. An unpaid order counts for what it would
 * finance. `ceiling` is the buyer's own, or else the shop's.
 */
export const summarizeCredit = (orders, { ceiling, creditWhileLate }, now) => {
	const credits = orders.filter((order) => order.mode === 'credit' && isBilling(order))
	const unpaid = credits
		.filter((order) => !isConfirmed(order))
		.map((order) => ({ orderId: order.id, productId: order.productId, financed: financedOf(order) }))
	const late = credits
		.filter((order) => arrearsOf(order, now).amount > 0)
		.sort((a, b) => nextDueDateOf(a).localeCompare(nextDueDateOf(b)))
	const owed = sum(credits.filter(isConfirmed).map(balanceOf)) + sum(unpaid.map(({ financed }) => financed))
	return {
		ceiling,
		owed,
		available: Math.max(0, ceiling - owed),
		creditWhileLate,
		arrears: sum(late.map((order) => arrearsOf(order, now).amount)),
		lateOrderId: late[0]?.id ?? null,
		unpaid,
	}
}

/** The least down payment that keeps a quote within what is available, or null when none does. */
const findFittingDownPayment = ({ available }, { creditTotal, minDown, maxDown }) => {
	const downPayment = Math.max(minDown, creditTotal - available)
	return downPayment <= Math.min(maxDown, LIMITS.maxPayment) ? downPayment : null
}

/** Why a buyer with that summary cannot have the credit that `quoteCredit` describes, or null when they can. */
export const findCreditProblem = (credit, quote) => {
	const { arrears, creditWhileLate, lateOrderId, available } = credit
	if (arrears > 0 && !creditWhileLate) return { code: 'credit_late', arrears, orderId: lateOrderId }
	if (financedOf(quote) <= available) return null
	return { code: 'credit_ceiling', available, downPayment: findFittingDownPayment(credit, quote) }
}
