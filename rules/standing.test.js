import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import {
	after,
	creditStatusOf,
	DAY,
	dayOf,
	dueNowOf,
	HOUR,
	lateSmsHoursAt,
	MINUTE,
	nextLateMomentOf,
	paidThroughOf,
	remindersOf,
	buildSchedule,
	settle,
	standingOf,
} from './index.js'
import { anyCredit, creditOrder, freezer, holds } from './testing/arbitraries.js'

const NOTHING_DUE = { arrears: 0, dueNow: 0, daysLate: 0, nextDueOn: null }
const anyMinuteOfDay = fc.oneof(fc.constantFrom(0, 1438, 1439), fc.nat(1439))
const anyCreditAndMoment = fc
	.tuple(anyCredit, fc.nat(900), anyMinuteOfDay)
	.map(([order, days, minutes]) => ({ order, now: after(order.deliveredOn, days * DAY + minutes * MINUTE) }))

test('three days behind, the arrears and today’s installment are due', () => {
	assert.deepEqual(standingOf(freezer, '2027-05-12T09:00Z'), {
		arrears: 2100,
		dueNow: 2800,
		daysLate: 3,
		nextDueOn: '2027-05-09',
		lastDueOn: '2027-10-04',
	})
	assert.equal(paidThroughOf(freezer), '2027-05-08')
})

test('lateness turns over at 23:59, and what is due at midnight', () => {
	const figures = ['09T23:58:59', '09T23:59:00', '10T00:00:00', '11T00:00:00'].map((moment) => {
		const { arrears, dueNow, daysLate } = standingOf(freezer, `2027-05-${moment}Z`)
		return [arrears, dueNow, daysLate]
	})
	assert.deepEqual(figures, [
		[0, 700, 0],
		[700, 700, 1],
		[700, 1400, 1],
		[1400, 2100, 2],
	])
})

test('due now and "paid through" agree with a walk of the schedule', () => {
	holds(anyCreditAndMoment, ({ order, now }) => {
		const schedule = buildSchedule(order, now)
		const dated = schedule.filter(({ dueDate }) => dueDate <= dayOf(now))
		const unpaid = dated.reduce((sum, { amount, paidAmount }) => sum + amount - paidAmount, 0)
		assert.equal(dueNowOf(order, now), unpaid)
		assert.equal(paidThroughOf(order), schedule.findLast(({ status }) => status === 'paid')?.dueDate ?? null)
		assert.equal(standingOf(order, now).lastDueOn, schedule.at(-1).dueDate)
	})
})

test('paying what is due now never leaves a credit late the next morning, and a franc less does', () => {
	holds(anyCreditAndMoment, ({ order, now }) => {
		const due = dueNowOf(order, now)
		const statusAfterPaying = (amount) =>
			creditStatusOf({ ...order, ...settle(order, { kind: 'installment', amount }) }, after(dayOf(now), 33 * HOUR))
		assert.notEqual(statusAfterPaying(due), 'late')
		if (due > 0) assert.equal(statusAfterPaying(due - 1), 'late')
	})
})

test('a late credit’s next notice is never more than a week away, also after its last date', () => {
	holds(anyCreditAndMoment, ({ order, now }) => {
		fc.pre(creditStatusOf(order, now) === 'late')
		const wait = nextLateMomentOf(order, now) - now
		assert.ok(wait > 0 && wait <= 7 * DAY)
	})
})

test('a closed credit is never due, late or reminded, and what was not paid does not show as paid', () => {
	holds(anyCreditAndMoment, fc.constantFrom('returned', 'written_off'), ({ order, now }, closedAs) => {
		const writtenOff = closedAs === 'written_off' ? order.creditTotal - order.paidTotal : 0
		const closed = { ...order, closedAs, writtenOff }
		const { lastDueOn, ...standing } = standingOf(closed, now)
		assert.deepEqual([standing, remindersOf(closed, now, 5), nextLateMomentOf(closed, now)], [NOTHING_DUE, [], null])
		const schedule = buildSchedule(closed, now)
		assert.ok(schedule.every(({ status }) => status !== 'late' && status !== 'due'))
		const paid = schedule.reduce((sum, { paidAmount }) => sum + paidAmount, 0)
		assert.equal(paid, order.paidTotal - order.downPayment)
	})
})

test('an unknown frequency gets no dates', () => {
	const order = creditOrder({ frequency: 'weekly' })
	assert.deepEqual(standingOf(order, '2027-06-01'), { ...NOTHING_DUE, lastDueOn: null })
	assert.deepEqual([buildSchedule(order, '2027-06-01'), remindersOf(order, '2027-06-01', 5)], [[], []])
})

test('late SMS go from 09:00 to 18:00', () => {
	const starts = ['08:59', '17:59', '18:00'].map((time) => lateSmsHoursAt(`2027-05-09T${time}Z`).from.toISOString())
	assert.deepEqual(starts, ['2027-05-09T09:00:00.000Z', '2027-05-09T09:00:00.000Z', '2027-05-10T09:00:00.000Z'])
})
