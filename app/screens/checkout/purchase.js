import { cashTotalOf, countsOf, quoteCredit, totalOf } from '@installment-shopping/rules'
import { minutesReserved } from '../../helpers/reservation'

/** The wished frequency and duration where the product allows them, or else its middle plan, monthly if it can. */
export const offeredPlanOf = (product, wish) => {
	const frequency = [wish.frequency, 'monthly', 'daily'].find((value) => value && countsOf(product, value).length > 0)
	const counts = countsOf(product, frequency)
	return { frequency, count: counts.includes(wish.count) ? wish.count : counts[Math.floor(counts.length / 2)] }
}

/** What the buyer's choices cost: the `total`, what is `dueNow`, and for credit the `quote` with any `problem`. */
export const priceOf = (product, { mode, qty, frequency, count, downPayment }) => {
	if (mode === 'cash') return { total: cashTotalOf(product, qty), dueNow: cashTotalOf(product, qty) }
	const quote = quoteCredit(product, { qty, frequency, count, downPayment })
	return { quote, problem: quote.problem, total: quote.creditTotal, dueNow: downPayment }
}

/** The order to ask for. It carries the total on show, so that the server refuses a price the buyer has not seen. */
export const orderRequestOf = ({ product, address, choices }) => {
	const { mode, qty, frequency, count, downPayment } = choices
	return {
		productId: product.id,
		addressId: address.id,
		qty,
		mode,
		expectedTotal: priceOf(product, choices).total,
		...(mode === 'credit' && { frequency, count, downPayment }),
	}
}

/** The buyer's orders of a product that still hold their stock and await their first payment. */
export const unpaidOrdersOf = (orders, productId, now) =>
	orders.filter(
		(order) => order.productId === productId && order.status === 'awaiting_payment' && minutesReserved(order, now) > 0,
	)

/** Whether an order is the very one that a request would make. */
export const isSameOrder = (order, { expectedTotal, ...terms }) =>
	totalOf(order) === expectedTotal && Object.entries(terms).every(([name, value]) => order[name] === value)
