import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import {
	after,
	balanceOf,
	DAY,
	findFirstPaymentProblem,
	nextPaymentOf,
	findPaymentProblem,
	previewSettling,
	buildSchedule,
	settle,
	standingOf,
} from './index.js'
import { anyCredit, creditOrder, holds } from './testing/arbitraries.js'

const installment = (amount) => ({ kind: 'installment', amount })
const problemOf = (order, amount) => findPaymentProblem(order, installment(amount))?.code
const paidAmountsOf = (order) => buildSchedule(order, 0).map(({ paidAmount }) => paidAmount)

/** Settling done the long way: pour the money into each installment in turn. */
const pour = (order, money) =>
	buildSchedule(order, 0).map(({ amount, paidAmount }) => {
		const taken = Math.min(money, amount - paidAmount)
		money -= taken
		return paidAmount + taken
	})

test('any split of the same sum settles alike, oldest first, and no franc goes missing', () => {
	holds(anyCredit, fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1, maxLength: 8 }), (start, thousandths) => {
		const parts = thousandths.map((share) => Math.ceil((start.creditTotal * share) / 1000))
		const total = parts.reduce((sum, part) => sum + part)
		let order = start
		let returned = 0
		for (const part of parts) {
			const { paidTotal, surplus } = settle(order, installment(part))
			order = { ...order, paidTotal }
			returned += surplus
		}
		const atOnce = settle(start, installment(total))
		assert.deepEqual([order.paidTotal, returned], [atOnce.paidTotal, atOnce.surplus])
		assert.equal(order.paidTotal - start.paidTotal + returned, total)
		assert.deepEqual(paidAmountsOf(order), pour(start, total))
	})
})

test('the next installment, the arrears, what is due now and the balance can each be paid to the franc', () => {
	holds(anyCredit.filter(balanceOf), fc.nat(800), (order, days) => {
		const { arrears, dueNow } = standingOf(order, after(order.deliveredOn, days * DAY))
		for (const amount of [nextPaymentOf(order).amount, arrears, dueNow, balanceOf(order)].filter(Boolean)) {
			assert.equal(problemOf(order, amount), amount > 2_000_000 ? 'amount_above_limit' : undefined)
		}
	})
})

test('under 500, only whole installments are accepted', () => {
	const order = creditOrder({ creditTotal: 28_710, frequency: 'daily', count: 30 })
	const accepted = Array.from({ length: 499 }, (_, below) => below + 1).filter((amount) => !problemOf(order, amount))
	assert.deepEqual(accepted, [157, 314, 471])
})

test('a first payment that no wallet can hold is refused, with what to change', () => {
	assert.equal(findFirstPaymentProblem({ cashTotal: 2_600_000 }).code, 'total_above_limit')
	assert.equal(
		findFirstPaymentProblem({ cashTotal: 9_000_000, downPayment: 2_000_001 }).code,
		'down_payment_above_limit',
	)
	assert.equal(findFirstPaymentProblem({ cashTotal: 9_000_000, downPayment: 2_000_000 }), null)
})

test('the minimum strands no debt', () => {
	const codes = [299, 301, 300].map((amount) => problemOf(creditOrder({ paidTotal: 119_700 }), amount))
	assert.deepEqual(codes, ['amount_below_minimum', 'amount_above_balance', undefined])
	assert.deepEqual(
		[499, 500].map((amount) => problemOf(creditOrder(), amount)),
		['amount_below_minimum', undefined],
	)
})

test('money that the order cannot take is surplus', () => {
	const downPayment = { kind: 'down_payment', amount: 24_000 }
	const unpaid = creditOrder({ status: 'awaiting_payment', paidTotal: 0 })
	assert.deepEqual(settle(unpaid, downPayment), { applied: 24_000, surplus: 0, paidTotal: 24_000, status: 'confirmed' })
	assert.equal(settle(creditOrder(), downPayment).surplus, 24_000)
	assert.deepEqual(settle({ ...unpaid, status: 'cancelled' }, downPayment), {
		applied: 0,
		surplus: 24_000,
		paidTotal: 0,
		status: 'cancelled',
	})
	assert.equal(settle(creditOrder({ paidTotal: 110_000 }), installment(16_000)).surplus, 6000)
})

test('the preview names the installments that an amount settles', () => {
	const order = creditOrder({ downPayment: 20_000 })
	assert.deepEqual(previewSettling(order, 20_000), {
		completed: { first: 1, last: 1 },
		partial: { index: 2, amount: 16_666, paidAmount: 3334 },
		balance: 80_000,
	})
	assert.equal(previewSettling(order, 500).completed, null)
	assert.deepEqual(previewSettling(order, 100_000), { completed: { first: 1, last: 6 }, partial: null, balance: 0 })
})
