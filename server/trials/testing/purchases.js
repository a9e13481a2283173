import { balanceOf, creditTermsOf, nextPaymentOf } from '#rules'
import { walletOf } from '../../operators/testing/adapterBench.js'
import { REAL_OPERATORS } from '../../operators/testing/index.js'

/** A delivery address. */
export const ADDRESS = { label: 'Maison', city: 'Abidjan', commune: 'Abobo', landmark: 'Gare', phone: '0700000099' }

/** A cash or credit order for that product. */
export const randomOrder = (random, product, addressId) => {
	const qty = random.between(1, 3)
	const basket = { productId: product.id, qty, addressId }
	if (random.chance(0.3)) return { ...basket, mode: 'cash', expectedTotal: product.cashPrice * qty }
	const { creditTotal, minDown, maxDown } = creditTermsOf(product, qty)
	const plan = random.oneOf([
		{ frequency: 'daily', count: random.oneOf(product.allowedDailyDays) },
		{ frequency: 'monthly', count: random.oneOf(product.allowedMonthlyMonths) },
	])
	return {
		...basket,
		...plan,
		mode: 'credit',
		expectedTotal: creditTotal,
		downPayment: random.between(minDown, maxDown),
	}
}

/** A payment on an order that still owes: what is asked, the balance, nearly all of it or any part. */
export const randomPayment = (random, order) => {
	const next = nextPaymentOf(order)
	const balance = balanceOf(order)
	const operator = random.oneOf(REAL_OPERATORS)
	const amounts = [next.amount, balance, Math.max(1, balance - random.between(1, 499)), random.between(1, balance)]
	const amount = next.kind === 'installment' ? random.oneOf(amounts) : next.amount
	return { orderId: order.id, kind: next.kind, amount, operator, walletNumber: walletOf(operator) }
}
