import fc from 'fast-check'
import { DAY, dayOf } from '../index.js'

/** Checks a property on the same 300 inputs every run. */
export const holds = (...args) => fc.assert(fc.property(...args), { seed: 225, numRuns: 300 })

/** A day from 2024 to 2033, leap years and month ends included. */
export const anyDay = fc.integer({ min: 0, max: 3650 }).map((days) => dayOf(Date.UTC(2024, 0, 1) + days * DAY))

/** A delivered credit with only its down payment made. By default 120,000: 24,000 down, 6 × 16,000. */
export const creditOrder = (fields) => {
	const order = { id: 'A', mode: 'credit', status: 'delivered', creditTotal: 120_000, downPayment: 24_000, ...fields }
	return {
		frequency: 'monthly',
		count: 6,
		paidTotal: order.downPayment,
		writtenOff: 0,
		deliveredOn: '2027-01-06',
		...order,
	}
}

/** 180 × 700, of which 31 are paid: the 32nd fell on 9 May. */
export const freezer = creditOrder({
	id: 'freezer',
	creditTotal: 231_250,
	downPayment: 105_250,
	frequency: 'daily',
	count: 180,
	paidTotal: 126_950,
	deliveredOn: '2027-04-07',
})

const anyPlan = fc.oneof(
	fc.record({ frequency: fc.constant('daily'), count: fc.integer({ min: 1, max: 730 }) }),
	fc.record({ frequency: fc.constant('monthly'), count: fc.integer({ min: 1, max: 60 }) }),
)

const anyFinanced = fc.oneof(fc.integer({ min: 1000, max: 3000 }), fc.integer({ min: 1000, max: 1_000_000_000 }))

/** Any delivered credit that the rules allow, with any part of it repaid. */
export const anyCredit = fc
	.tuple(anyPlan, anyFinanced, fc.integer({ min: 1, max: 1_000_000 }), anyDay, fc.integer({ min: 0, max: 100 }))
	.map(([plan, financed, downPayment, deliveredOn, percentRepaid]) =>
		creditOrder({
			...plan,
			creditTotal: financed + downPayment,
			downPayment,
			deliveredOn,
			paidTotal: downPayment + Math.floor((financed * percentRepaid) / 100),
		}),
	)
