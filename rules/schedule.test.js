import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import {
	after,
	arrearsOf,
	balanceOf,
	creditStatusOf,
	DAY,
	HOUR,
	nextDueDateOf,
	paidCountOf,
	findDueReminder,
	buildSchedule,
} from './index.js'
import { anyCredit, creditOrder, holds } from './testing/arbitraries.js'

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0)
const owedOn = (installments) => sum(installments.map(({ amount, paidAmount }) => amount - paidAmount))

test('installments always sum to the financed amount, and their unpaid parts to the balance', () => {
	holds(anyCredit, (order) => {
		const schedule = buildSchedule(order, order.deliveredOn)
		const financed = order.creditTotal - order.downPayment
		assert.equal(schedule.length, order.count)
		assert.equal(sum(schedule.map(({ amount }) => amount)), financed)
		assert.ok(schedule.slice(0, -1).every(({ amount }) => amount === Math.floor(financed / order.count) && amount > 0))
		assert.equal(owedOn(schedule), balanceOf(order))
	})
})

test('the shortcuts agree with a walk of the whole schedule at any moment', () => {
	holds(anyCredit, fc.integer({ min: 0, max: (900 * DAY) / HOUR }), (order, hours) => {
		const now = after(order.deliveredOn, hours * HOUR)
		const schedule = buildSchedule(order, now)
		const late = schedule.filter(({ status }) => status === 'late')
		const unpaid = schedule.filter(({ status }) => status !== 'paid')
		assert.deepEqual(arrearsOf(order, now), { amount: owedOn(late), count: late.length })
		assert.equal(paidCountOf(order), order.count - unpaid.length)
		assert.equal(nextDueDateOf(order), unpaid[0]?.dueDate ?? null)
		assert.equal(creditStatusOf(order, now), unpaid.length === 0 ? 'completed' : late.length > 0 ? 'late' : 'active')
	})
})

test('before delivery nothing is dated, due, late or reminded', () => {
	const order = creditOrder({ status: 'confirmed', deliveredOn: null })
	assert.ok(
		buildSchedule(order, '2030-01-01').every(({ dueDate, status }) => dueDate === null && status === 'upcoming'),
	)
	assert.equal(creditStatusOf(order, '2030-01-01'), 'active')
	assert.deepEqual(findDueReminder(order, '2030-01-01'), { due: null, nextAt: null })
})

test('late outranks partial, which outranks due', () => {
	const statusesAt = (now) =>
		buildSchedule(creditOrder({ paidTotal: 44_000 }), now)
			.slice(0, 3)
			.map(({ status }) => status)
	assert.deepEqual(statusesAt('2027-03-06T12:00Z'), ['paid', 'partial', 'upcoming'])
	assert.deepEqual(statusesAt('2027-04-06T12:00Z'), ['paid', 'late', 'due'])
})

test('there is no credit status before the down payment or after cancellation', () => {
	for (const status of ['awaiting_payment', 'cancelled']) {
		assert.equal(creditStatusOf(creditOrder({ status, paidTotal: 0, deliveredOn: null }), 0), null)
	}
})

test('a reminder skips what is paid, and what is already late', () => {
	const dueAt = (now, fields) => findDueReminder(creditOrder(fields), now).due
	assert.equal(dueAt('2027-02-05T07:59Z'), null)
	assert.equal(dueAt('2027-02-05T08:00Z', { paidTotal: 30_000 }).owed, 10_000)
	assert.equal(dueAt('2027-02-05T08:00Z', { paidTotal: 40_000 }), null)
	assert.equal(dueAt('2027-02-20T08:00Z'), null)
})
