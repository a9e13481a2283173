import {
	cashTotalOf,
	countsOf,
	creditTermsOf,
	findFirstPaymentProblem,
	FREQUENCIES,
	parseAmount,
	quoteCredit,
} from '@installment-shopping/rules'

// A purchase is a product, an address and the buyer's `choices`: { mode, qty, frequency, count, downPayment }.

/** The frequencies that a product allows, shortest period first. */
export const listFrequencies = (product) => FREQUENCIES.filter((frequency) => countsOf(product, frequency).length > 0)

/** The wished frequency and duration if the product allows them. The default is the middle plan of its longest period. */
export const choosePlan = (product, wish) => {
	const frequencies = listFrequencies(product)
	const frequency = frequencies.includes(wish.frequency) ? wish.frequency : frequencies.at(-1)
	const counts = countsOf(product, frequency)
	return { frequency, count: counts.includes(wish.count) ? wish.count : counts[Math.floor(counts.length / 2)] }
}

/** What the choices cost: the `total`, the `firstPayment`, for credit the `quote`, and any `problem` with them. */
export const pricePurchase = (product, { mode, qty, frequency, count, downPayment }) => {
	if (mode === 'cash') {
		const cashTotal = cashTotalOf(product, qty)
		return { total: cashTotal, firstPayment: cashTotal, problem: findFirstPaymentProblem({ cashTotal }) }
	}
	const quote = quoteCredit(product, { qty, frequency, count, downPayment })
	const problem = quote.problem ?? findFirstPaymentProblem(quote)
	return { quote, total: quote.creditTotal, firstPayment: downPayment, problem }
}

/** The quote for a down payment as it is typed. Text that is not an amount leaves the installments null. */
export const quoteTypedAmount = (product, choices, text) => {
	const { value: downPayment, problem } = parseAmount(text)
	if (problem) {
		return { ...creditTermsOf(product, choices.qty), ...choices, installment: null, lastInstallment: null, problem }
	}
	const price = pricePurchase(product, { ...choices, mode: 'credit', downPayment })
	return { ...price.quote, problem: price.problem }
}

/** The order to ask for. It carries the total on show, so that the server refuses a price the buyer has not seen. */
export const buildOrderTerms = ({ product, address, choices }) => {
	const { mode, qty, frequency, count, downPayment } = choices
	return {
		productId: product.id,
		addressId: address.id,
		qty,
		mode,
		expectedTotal: pricePurchase(product, choices).total,
		...(mode === 'credit' && { frequency, count, downPayment }),
	}
}

/** The parameters that open Checkout on the same purchase as an order. */
export const toCheckoutParams = ({ productId, addressId, mode, qty, frequency, count, downPayment }) => ({
	productId,
	addressId,
	mode,
	qty,
	...(mode === 'credit' && { frequency, count, downPayment }),
})

/** Opens a screen in place of all the buying screens, so that Back does not lead to a checkout that is done. */
export const leavePurchase = (navigation, name, params) =>
	navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name, params }] })
