import assert from 'node:assert/strict'
import { before, describe, test } from 'node:test'
import fc from 'fast-check'
import {
	after,
	DAY,
	dayOf,
	dueDateOf,
	dueDatesThrough,
	formatDay,
	formatMoment,
	formatShortDay,
	installmentAt,
	remindersOf,
} from './index.js'
import { anyDay, creditOrder, holds } from './testing/arbitraries.js'

const ZONES = {
	UTC: 0,
	'Pacific/Kiritimati': -840,
	'Pacific/Pago_Pago': 660,
	'America/New_York': 300,
	'Europe/Paris': -60,
}

for (const [zone, januaryOffset] of Object.entries(ZONES)) {
	describe(`in ${zone}`, () => {
		before(() => {
			process.env.TZ = zone
			assert.equal(new Date('2027-01-06').getTimezoneOffset(), januaryOffset)
		})

		test('a monthly due day is clamped, and comes back after February', () => {
			const dues = (start) => [1, 2, 3].map((index) => dueDateOf(start, 'monthly', index))
			assert.deepEqual(dues('2027-01-31'), ['2027-02-28', '2027-03-31', '2027-04-30'])
			assert.deepEqual(dues('2027-12-30'), ['2028-01-30', '2028-02-29', '2028-03-30'])
			assert.deepEqual(dues('2027-03-01'), ['2027-04-01', '2027-05-01', '2027-06-01'])
		})

		test('daily dues start the day after delivery and ignore clock changes', () => {
			const dues = [1, 2, 16, 730].map((index) => dueDateOf('2027-03-13', 'daily', index))
			assert.deepEqual(dues, ['2027-03-14', '2027-03-15', '2027-03-29', '2029-03-12'])
		})

		test('an installment is due all its day, and late from 23:59:00', () => {
			const moments = ['05T23:59:59', '06T00:00:01', '06T23:58:59.999', '06T23:59:00']
			const statuses = moments.map((moment) => installmentAt(creditOrder(), 1, `2027-02-${moment}Z`).status)
			assert.deepEqual(statuses, ['upcoming', 'due', 'due', 'late'])
		})

		test('reminders fall at 08:00 UTC: on a daily due date, on the eve of a monthly one', () => {
			const first = (frequency) => remindersOf(creditOrder({ frequency }), '2027-01-06T12:00Z', 1)[0].at.toISOString()
			assert.deepEqual([first('daily'), first('monthly')], ['2027-01-07T08:00:00.000Z', '2027-02-05T08:00:00.000Z'])
		})

		test('days and moments are shown as in Côte d’Ivoire', () => {
			assert.deepEqual([formatDay('2027-02-06', 'fr'), formatDay('2027-02-06', 'en')], ['6 févr. 2027', '6 Feb 2027'])
			assert.equal(formatShortDay('2027-06-01', '2027-12-31T23:30:00Z', 'fr'), '1er juin')
			assert.equal(formatShortDay('2027-06-01', '2028-01-01T00:30:00Z', 'en'), '1 Jun 2027')
			assert.equal(formatMoment('2027-02-06T23:30:00Z', 'en'), '6 Feb 2027, 23:30')
		})

		test('counting the dues up to a day agrees with listing them', () => {
			holds(
				anyDay,
				fc.constantFrom('daily', 'monthly'),
				fc.integer({ min: -3, max: 400 }),
				(start, frequency, days) => {
					const day = dayOf(after(start, days * DAY))
					let listed = 0
					while (dueDateOf(start, frequency, listed + 1) <= day) listed++
					assert.equal(dueDatesThrough(start, frequency, day), listed)
				},
			)
		})
	})
}
