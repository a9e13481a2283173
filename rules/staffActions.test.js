import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import {
	balanceOf,
	canReturn,
	canTakeDirectPayment,
	canWriteOff,
	findDirectPaymentProblem,
	directPaymentSchema,
	isHistory,
	remindersOf,
	returnSchema,
	buildSchedule,
	settle,
	standingOf,
	validate,
} from './index.js'
import { anyCredit, anyDay, creditOrder, holds } from './testing/arbitraries.js'

test('a direct payment is accepted exactly when the credit takes all of it', () => {
	holds(anyCredit, fc.integer({ min: -2, max: 2 }), fc.integer({ min: 1, max: 3000 }), (order, offset, small) => {
		for (const amount of [Math.max(1, balanceOf(order) + offset), small]) {
			const isAccepted = findDirectPaymentProblem(order, amount) === null
			assert.equal(isAccepted, settle(order, { kind: 'installment', amount }).surplus === 0)
		}
		assert.equal(canTakeDirectPayment(order), findDirectPaymentProblem(order, 1) === null)
	})
})

test('a direct payment that cannot be taken names the cause', () => {
	const causes = {
		order_cancelled: { status: 'cancelled' },
		order_closed: { closedAs: 'returned' },
		not_a_confirmed_credit: { status: 'awaiting_payment', paidTotal: 0 },
		nothing_owed: { paidTotal: 120_000 },
		amount_above_balance: { paidTotal: 119_901 },
	}
	for (const [code, fields] of Object.entries(causes)) {
		assert.equal(findDirectPaymentProblem(creditOrder(fields), 100).code, code)
	}
})

test('a closed credit asks for nothing, allows nothing, and shows as paid only what was paid', () => {
	holds(anyCredit, fc.constantFrom('returned', 'written_off'), anyDay, (open, closedAs, now) => {
		const order = { ...open, closedAs, writtenOff: closedAs === 'written_off' ? balanceOf(open) : 0 }
		const { arrears, dueNow, daysLate, nextDueOn } = standingOf(order, now)
		assert.deepEqual([balanceOf(order), arrears, dueNow, daysLate, nextDueOn], [0, 0, 0, 0, null])
		assert.deepEqual([canWriteOff(order), canReturn(order), canTakeDirectPayment(order)], [false, false, false])
		assert.deepEqual([isHistory(order), remindersOf(order, now, 1)], [true, []])
		assert.equal(settle(order, { kind: 'installment', amount: 700 }).surplus, 700)
		const shownAsPaid = buildSchedule(order, now).reduce((sum, { paidAmount }) => sum + paidAmount, 0)
		assert.equal(shownAsPaid, order.paidTotal - order.downPayment)
	})
})

test('before delivery, only a balance under 500 can be written off', () => {
	const preparing = (balance) => creditOrder({ status: 'preparing', deliveredOn: null, paidTotal: 120_000 - balance })
	assert.deepEqual([0, 1, 499, 500].map(preparing).map(canWriteOff), [false, true, true, false])
	assert.equal(canWriteOff(creditOrder()), true)
})

test('amounts and references are read as staff type or paste them, and a blank one is missing', () => {
	const typed = { amount: '16 000 FCFA', channel: 'wave', reference: ' T_4X\u00a0\u200b 9 ' }
	assert.deepEqual(validate(directPaymentSchema, typed).value, { amount: 16_000, channel: 'wave', reference: 'T_4X 9' })
	const fieldsRefused = (schema, input) => validate(schema, input).problems.map(({ field, code }) => [field, code])
	assert.deepEqual(fieldsRefused(directPaymentSchema, { ...typed, reference: '\u200b' }), [
		['reference', 'field_required'],
	])
	assert.deepEqual(fieldsRefused(returnSchema, { refund: 0, restock: false, reason: '  ' }), [
		['reason', 'field_required'],
	])
})
