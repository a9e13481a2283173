import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
	creditTermsOf,
	buildDraftOrder,
	lowestInstallmentOf,
	problemText,
	quoteCredit,
	buildSchedule,
	computeYearlyRate,
} from './index.js'

const PRODUCT = {
	cashPrice: 100_000,
	creditMarkupPct: 20,
	minDownPct: 20,
	allowedDailyDays: [90, 365],
	allowedMonthlyMonths: [6],
}
const quote = (plan, product) =>
	quoteCredit({ ...PRODUCT, ...product }, { qty: 1, frequency: 'monthly', count: 6, ...plan })
const amountsOf = (quoted) => buildSchedule(buildDraftOrder(quoted), 0).map(({ amount }) => amount)

test('a down payment under the minimum still gets its figures, and cannot be confirmed', () => {
	const quoted = quote({ downPayment: 20_000 })
	assert.equal(quoted.creditTotal, 120_000)
	assert.deepEqual(amountsOf(quoted), [16_666, 16_666, 16_666, 16_666, 16_666, 16_670])
	assert.equal(problemText(quoted.problem, 'en'), 'Minimum 24,000')
	assert.equal(problemText(quote({ downPayment: 10_000 }).problem, 'fr'), 'Minimum 24\u00a0000')
})

test('the last installment absorbs the remainder', () => {
	const quoted = quote({ downPayment: 25_000 }, { creditMarkupPct: 25 })
	assert.deepEqual([quoted.creditTotal, quoted.installment, quoted.lastInstallment], [125_000, 16_666, 16_670])
})

test('the down payment’s bounds are inclusive, and the plan must be on the list', () => {
	const codes = [23_999, 24_000, 119_000, 119_001].map((downPayment) => quote({ downPayment }).problem?.code)
	assert.deepEqual(codes, ['down_payment_too_low', undefined, undefined, 'down_payment_too_high'])
	assert.equal(quote({ downPayment: 200_000 }).installment, null)
	assert.equal(quote({ downPayment: 24_000, frequency: 'daily' }).problem.code, 'plan_not_offered')
})

test('the total is rounded once, after the quantity', () => {
	assert.equal(creditTermsOf({ ...PRODUCT, cashPrice: 10_250, creditMarkupPct: 15 }, 2).creditTotal, 23_575)
})

test('credit is not offered without a plan, or where no down payment fits', () => {
	assert.equal(creditTermsOf({ ...PRODUCT, allowedDailyDays: [], allowedMonthlyMonths: [] }, 1), null)
	assert.equal(quote({ downPayment: 240 }, { cashPrice: 1000 }).problem.code, 'credit_not_offered')
	assert.equal(creditTermsOf({ ...PRODUCT, cashPrice: 1000 }, 2).maxDown, 1400)
})

test('"from X" uses the longest daily plan, else the longest monthly one', () => {
	assert.deepEqual(lowestInstallmentOf(PRODUCT), { amount: 263, frequency: 'daily' })
	assert.deepEqual(lowestInstallmentOf({ ...PRODUCT, allowedDailyDays: [] }), { amount: 16_000, frequency: 'monthly' })
	assert.equal(lowestInstallmentOf({ ...PRODUCT, minDownPct: 100 }), null)
})

test('20% over six months with 24,000 down is 85% a year, 128% compounded', () => {
	const { nominal, compounded } = computeYearlyRate(quote({ downPayment: 24_000 }))
	assert.deepEqual([Math.round(nominal), Math.round(compounded)], [85, 128])
	assert.equal(Math.round(computeYearlyRate(quote({ downPayment: 22_000 }, { creditMarkupPct: 0 })).nominal), 0)
	assert.equal(computeYearlyRate(quote({ downPayment: 100_000 })), null)
})
