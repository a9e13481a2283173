import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { findCreditProblem, LANGUAGES, LIMITS, problemText, quoteCredit, summarizeCredit } from './index.js'
import { anyCredit, anyDay, creditOrder, holds } from './testing/arbitraries.js'

const POLICY = { ceiling: 1_000_000, creditWhileLate: false }
const PRODUCT = { creditMarkupPct: 20, minDownPct: 20, allowedDailyDays: [], allowedMonthlyMonths: [6] }

const quote = (cashPrice, downPayment) =>
	quoteCredit({ ...PRODUCT, cashPrice }, { qty: 1, frequency: 'monthly', count: 6, downPayment })

test('open credits count for their balance, unpaid ones for what they would finance, and the rest for nothing', () => {
	const orders = [
		creditOrder({ paidTotal: 40_000 }),
		creditOrder({ id: 'B', productId: 'fan', status: 'awaiting_payment', paidTotal: 0, deliveredOn: null }),
		creditOrder({ status: 'cancelled', paidTotal: 0 }),
		creditOrder({ closedAs: 'returned' }),
		creditOrder({ closedAs: 'written_off', writtenOff: 96_000 }),
		{ mode: 'cash', status: 'awaiting_payment', cashTotal: 500_000, paidTotal: 0, writtenOff: 0 },
	]
	assert.deepEqual(summarizeCredit(orders, POLICY, '2027-02-10'), {
		...POLICY,
		owed: 176_000,
		available: 824_000,
		arrears: 0,
		lateOrderId: null,
		unpaid: [{ orderId: 'B', productId: 'fan', financed: 96_000 }],
	})
})

test('a late buyer is led to the credit that is longest late, unless the shop lends while late', () => {
	const orders = [creditOrder({ id: 'recent', deliveredOn: '2027-02-01' }), creditOrder({ id: 'old' })]
	const problemAt = (now, policy) => findCreditProblem(summarizeCredit(orders, policy, now), quote(100_000, 24_000))
	assert.equal(problemAt('2027-02-06T23:58:59Z', POLICY), null)
	assert.deepEqual(problemAt('2027-03-02', POLICY), { code: 'credit_late', arrears: 32_000, orderId: 'old' })
	assert.equal(problemAt('2027-03-02', { ...POLICY, creditWhileLate: true }), null)
})

test('the ceiling may be reached to the franc, and a ceiling of 0 stops all credit', () => {
	const problemUnder = (ceiling) =>
		findCreditProblem(summarizeCredit([], { ...POLICY, ceiling }, 0), quote(100_000, 24_000))
	assert.equal(problemUnder(96_000), null)
	assert.deepEqual(problemUnder(95_999), { code: 'credit_ceiling', available: 95_999, downPayment: 24_001 })
	assert.deepEqual(problemUnder(999), { code: 'credit_ceiling', available: 999, downPayment: null })
	assert.deepEqual(problemUnder(0), { code: 'credit_ceiling', available: 0, downPayment: null })
})

test('the down payment that is named is the least that would be accepted', () => {
	const anyPrice = fc.integer({ min: 2000, max: 4_000_000 })
	holds(anyPrice, fc.integer({ min: 0, max: 2_000_000 }), (cashPrice, ceiling) => {
		const credit = summarizeCredit([], { ...POLICY, ceiling }, 0)
		const isAccepted = (downPayment) => {
			const terms = quote(cashPrice, downPayment)
			return !terms.problem && downPayment <= LIMITS.maxPayment && !findCreditProblem(credit, terms)
		}
		const { minDown, maxDown } = quote(cashPrice, 0)
		const problem = findCreditProblem(credit, quote(cashPrice, minDown))
		if (!problem) return isAccepted(minDown)
		for (const language of LANGUAGES) assert.doesNotMatch(problemText(problem, language), /null|undefined/)
		if (problem.downPayment === null) return !isAccepted(Math.min(maxDown, LIMITS.maxPayment))
		return isAccepted(problem.downPayment) && !isAccepted(problem.downPayment - 1)
	})
})

test('an accepted order never takes a buyer past the ceiling', () => {
	const anyCeiling = fc.integer({ min: 0, max: LIMITS.maxAmount })
	holds(fc.array(anyCredit, { maxLength: 4 }), anyCredit, anyCeiling, anyDay, (orders, terms, ceiling, now) => {
		const policy = { ceiling, creditWhileLate: true }
		const placed = { ...terms, status: 'awaiting_payment', paidTotal: 0, deliveredOn: null }
		const isAccepted = !findCreditProblem(summarizeCredit(orders, policy, now), placed)
		assert.equal(isAccepted, summarizeCredit([...orders, placed], policy, now).owed <= ceiling)
	})
})
