import { FREQUENCIES, FREQUENCY_RULES, isKnownFrequency } from './frequencies.js'
import { LIMITS } from './limits.js'
import { addPercent, percentRoundedUp } from './money.js'

/** The durations a product allows at that frequency. */
export const countsOf = (product, frequency) =>
	isKnownFrequency(frequency) ? product[FREQUENCY_RULES[frequency].productField] : []

/** The price of a quantity paid at once. */
export const cashTotalOf = (product, qty) => product.cashPrice * qty

/** The totals and down payment bounds of a quantity, or null where credit is not offered. */
export const creditTermsOf = (product, qty) => {
	const cashTotal = cashTotalOf(product, qty)
	const creditTotal = addPercent(cashTotal, product.creditMarkupPct)
	const minDown = percentRoundedUp(creditTotal, product.minDownPct)
	const maxDown = creditTotal - LIMITS.minFinanced
	const hasPlan = FREQUENCIES.some((frequency) => countsOf(product, frequency).length > 0)
	return hasPlan && minDown <= maxDown
		? { cashTotal, creditTotal, cost: creditTotal - cashTotal, minDown, maxDown }
		: null
}

/** Equal installments, the last of which absorbs the remainder. */
export const splitFinanced = (financed, count) => {
	const installment = Math.floor(financed / count)
	return { installment, lastInstallment: financed - installment * (count - 1) }
}

const planProblem = (product, { minDown, maxDown }, { frequency, count, downPayment }) => {
	if (!countsOf(product, frequency).includes(count)) return { code: 'plan_not_offered' }
	if (downPayment < minDown) return { code: 'down_payment_too_low', min: minDown }
	if (downPayment > maxDown) return { code: 'down_payment_too_high', max: maxDown }
	return null
}

/**
 * The simulator's figures, and the server's. A down payment out of bounds still gets its figures, beside the
 * `problem` that forbids it; the installments are null only when nothing is left to split.
 */
export const quoteCredit = (product, { qty, frequency, count, downPayment }) => {
	const terms = creditTermsOf(product, qty)
	if (!terms) return { problem: { code: 'credit_not_offered' } }
	const plan = { frequency, count, downPayment }
	const financed = terms.creditTotal - downPayment
	const split = financed >= count ? splitFinanced(financed, count) : { installment: null, lastInstallment: null }
	return { ...terms, ...plan, financed, ...split, problem: planProblem(product, terms, plan) }
}

/** "From X a day": the longest daily plan, or else the longest monthly one, at the minimum down payment. */
export const lowestInstallmentOf = (product) => {
	const terms = creditTermsOf(product, 1)
	if (!terms) return null
	const frequency = FREQUENCIES.find((candidate) => countsOf(product, candidate).length > 0)
	const { installment } = splitFinanced(terms.creditTotal - terms.minDown, Math.max(...countsOf(product, frequency)))
	return { amount: installment, frequency }
}
