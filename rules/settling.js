import { LIMITS } from './limits.js'
import { balanceOf, isBilling, isCancelled, isConfirmed } from './orderStatus.js'
import { paidCountOf, installmentAmountsOf } from './schedule.js'

/** What a payment can be for. */
export const PAYMENT_KINDS = ['cash_full', 'down_payment', 'installment']

/** The payment that the order asks for next, as `{ kind, amount }`, or null when nothing is owed. */
export const nextPaymentOf = (order) => {
	if (!isBilling(order)) return null
	if (order.mode === 'cash') return { kind: 'cash_full', amount: order.cashTotal }
	if (!isConfirmed(order)) return { kind: 'down_payment', amount: order.downPayment }
	const { amount, paidAmount } = installmentAmountsOf(order, paidCountOf(order) + 1)
	return { kind: 'installment', amount: amount - paidAmount }
}

/** Why no wallet could make the first payment on these terms, or null when one can. */
export const findFirstPaymentProblem = ({ cashTotal, downPayment }) =>
	(downPayment ?? cashTotal) > LIMITS.maxPayment
		? { code: downPayment ? 'down_payment_above_limit' : 'total_above_limit', max: LIMITS.maxPayment }
		: null

/** Why the order cannot be asked to take that payment, or null when it can. */
export const findPaymentProblem = (order, { kind, amount }) => {
	if (isCancelled(order)) return { code: 'order_cancelled' }
	const next = nextPaymentOf(order)
	if (!next) return { code: 'nothing_owed' }
	if (kind !== next.kind) return { code: 'wrong_payment_kind', expected: next.kind }
	if (kind !== 'installment' && amount !== next.amount) return { code: 'wrong_amount', expected: next.amount }
	const balance = balanceOf(order)
	if (amount > balance) return { code: 'amount_above_balance', balance }
	if (amount > LIMITS.maxPayment) return { code: 'amount_above_limit', max: LIMITS.maxPayment }
	if (kind !== 'installment' || amount >= LIMITS.minPayment) return null
	// The minimum is for partial payments, so whatever is due can be paid to the franc.
	const { completed, partial } = previewSettling(order, amount)
	return completed && !partial ? null : { code: 'amount_below_minimum', min: Math.min(LIMITS.minPayment, balance) }
}

/**
 * Splits money that an operator has taken into what the order takes and what goes back. The order may have moved
 * on since the payment started: cancelled, confirmed by another payment, or nearly repaid.
 */
export const settle = (order, { kind, amount }) => {
	const applied = nextPaymentOf(order)?.kind === kind ? Math.min(amount, balanceOf(order)) : 0
	const status = applied > 0 && order.status === 'awaiting_payment' ? 'confirmed' : order.status
	return { applied, surplus: amount - applied, paidTotal: order.paidTotal + applied, status }
}

/** What an installment payment would do: the run it completes, the one it leaves partial, and the new balance. */
export const previewSettling = (order, amount) => {
	const settled = { ...order, paidTotal: settle(order, { kind: 'installment', amount }).paidTotal }
	const first = paidCountOf(order) + 1
	const last = paidCountOf(settled)
	const following = last < order.count ? { index: last + 1, ...installmentAmountsOf(settled, last + 1) } : null
	return {
		completed: last >= first ? { first, last } : null,
		partial: following?.paidAmount > 0 ? following : null,
		balance: balanceOf(settled),
	}
}
