import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import {
	after,
	DAY,
	dayOf,
	debtOf,
	foldSchedule,
	isBilling,
	LIMITS,
	listPaymentChoices,
	MINUTE,
	findPaymentProblem,
	buildSchedule,
	sortByUrgency,
	suggestPayment,
	summarizeDebts,
} from './index.js'
import { anyCredit, creditOrder, freezer, holds } from './testing/arbitraries.js'

const NOW = '2027-05-12T09:00:00Z'
const anyCreditAndMoment = fc
	.tuple(anyCredit, fc.nat(900), fc.constantFrom(0, 600, 1439))
	.map(([order, days, minutes]) => ({ order, now: after(order.deliveredOn, days * DAY + minutes * MINUTE) }))

const television = creditOrder({ id: 'television', paidTotal: 40_000, deliveredOn: '2027-03-12' })
const fan = creditOrder({ id: 'fan', deliveredOn: '2027-05-01' })
const onItsWay = creditOrder({ id: 'onItsWay', status: 'preparing', deliveredOn: null })
const unpaid = creditOrder({ id: 'unpaid', status: 'awaiting_payment', paidTotal: 0, deliveredOn: null })
const listIds = (orders) => orders.map(({ id }) => id)

test('debts add up, most urgent first, and an order that awaits payment is not yet a debt', () => {
	const orders = [onItsWay, fan, television, unpaid, freezer]
	assert.deepEqual(listIds(sortByUrgency(orders, NOW)), ['unpaid', 'freezer', 'television', 'fan', 'onItsWay'])
	const { due, dueNow, balance } = summarizeDebts(orders, NOW)
	assert.deepEqual(listIds(due), ['freezer', 'television'])
	assert.equal(dueNow, 18_800)
	assert.equal(balance, 104_300 + 80_000 + 2 * 96_000)
})

test('the next amount is that of every credit which falls on the earliest date', () => {
	const { day, amount } = summarizeDebts([onItsWay, fan, { ...fan, paidTotal: 30_000 }], NOW).next
	assert.deepEqual({ day, amount }, { day: '2027-06-01', amount: 26_000 })
	assert.equal(summarizeDebts([onItsWay], NOW).next.day, null)
	assert.equal(summarizeDebts([unpaid], NOW).next, null)
})

test('an order from a later server keeps that server’s figures', () => {
	const figures = { arrears: 0, dueNow: 900, daysLate: 0, nextDueOn: '2027-05-12', lastDueOn: null, balance: 5000 }
	for (const unknown of [{ frequency: 'weekly' }, { status: 'at_relay' }]) {
		const order = { ...fan, ...figures, ...unknown }
		assert.deepEqual(debtOf(order, NOW), figures)
		assert.equal(summarizeDebts([order], NOW).dueNow, 900)
		assert.equal(summarizeDebts([order], NOW).next.amount, null)
	}
})

test('Pay offers what is due, a week more on a daily plan, and everything', () => {
	const listChoices = (order) => listPaymentChoices(order, NOW).map(({ name, amount }) => `${name} ${amount}`)
	assert.deepEqual(listChoices(freezer), ['due 2800', 'week 7700', 'balance 104300'])
	assert.deepEqual(listChoices(fan), ['next 16000', 'balance 96000'])
	assert.deepEqual(listChoices({ ...fan, paidTotal: 110_000 }), ['balance 10000'])
	assert.deepEqual(listChoices({ ...fan, creditTotal: 6_024_000 }), ['next 1000000', 'limit 2000000'])
})

test('every amount that Pay offers is accepted, and it starts on the first', () =>
	holds(anyCreditAndMoment, ({ order, now }) => {
		fc.pre(isBilling(order))
		const choices = listPaymentChoices(order, now)
		for (const { amount } of choices) assert.equal(findPaymentProblem(order, { kind: 'installment', amount }), null)
		assert.equal(suggestPayment(order, now), choices[0].amount)
		assert.ok(choices.at(-1).amount <= LIMITS.maxPayment)
	}))

test('a preview folds the late run, then shows today and tomorrow', () => {
	assert.deepEqual(foldSchedule(freezer, NOW), [
		{ first: 32, last: 34 },
		{ first: 35, last: 35 },
		{ first: 36, last: 36 },
	])
})

test('a preview is short, holds today’s installment, and folds exactly the late ones', () =>
	holds(anyCreditAndMoment, ({ order, now }) => {
		const runs = foldSchedule(order, now)
		const schedule = buildSchedule(order, now)
		const listRun = ({ first, last }) => schedule.slice(first - 1, last)
		const isLate = ({ status }) => status === 'late'
		const today = schedule.find(({ dueDate }) => dueDate === dayOf(now))

		assert.ok(runs.length > 0 && runs.length <= 6)
		assert.deepEqual(runs.map(listRun).find((run) => run.some(isLate)) ?? [], schedule.filter(isLate))
		assert.ok(runs.map(listRun).every((run) => run.length === 1 || run.every(isLate)))
		if (today) assert.ok(runs.flatMap(listRun).includes(today))
	}))
