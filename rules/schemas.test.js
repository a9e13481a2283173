import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import * as rules from './index.js'
import en from './messages/en.js'
import fr from './messages/fr.js'
import { holds } from './testing/arbitraries.js'

const { orderSchema, paymentSchema, problemText, productChangeSchema, profileSchema, validate } = rules
const codesOf = (schema, input) => validate(schema, input).problems.map(({ field, code }) => `${field} ${code}`)

test('both languages have the same messages', () => {
	for (const group of ['problems', 'failures']) assert.deepEqual(Object.keys(fr[group]), Object.keys(en[group]))
})

test('typed amounts and numbers are converted by the parsers, not by Joi', () => {
	const input = {
		orderId: 'A',
		kind: 'installment',
		amount: '25.000',
		operator: 'orange',
		walletNumber: '07 00 00 00 01',
	}
	assert.deepEqual(validate(paymentSchema, input).value, { ...input, amount: 25_000, walletNumber: '+2250700000001' })
	assert.deepEqual(codesOf(paymentSchema, { ...input, amount: 25.5, operator: 'mtn' }), [
		'walletNumber wallet_prefix',
		'amount field_not_whole',
	])
})

test('credit needs its terms, and cash drops them', () => {
	const order = { productId: 'P', addressId: 'A', qty: 1, expectedTotal: 100 }
	assert.equal(codesOf(orderSchema, { ...order, mode: 'credit' }).length, 3)
	assert.deepEqual(validate(orderSchema, { ...order, mode: 'cash', count: 6, frequency: null }).value, {
		...order,
		mode: 'cash',
	})
})

test('a percentage has two decimals at most, and the minimum down payment is above zero', () => {
	assert.deepEqual(codesOf(productChangeSchema, { creditMarkupPct: 8.8, minDownPct: 0.07 }), [])
	assert.deepEqual(codesOf(productChangeSchema, { creditMarkupPct: 8.125, minDownPct: 0 }), [
		'creditMarkupPct percent_precision',
		'minDownPct field_too_small',
	])
})

test('text keeps accents and emoji, and refuses what a database cannot hold', () => {
	assert.equal(validate(profileSchema, { fullName: ' N’Guessan Aïcha 🙂 ' }).value.fullName, 'N’Guessan Aïcha 🙂')
	for (const fullName of ['a\u0000b', 'a\ud83d'])
		assert.deepEqual(codesOf(profileSchema, { fullName }), ['fullName field_control_characters'])
})

test('any value in any field gives problems that both languages can word', () => {
	const schemas = Object.entries(rules).flatMap(([name, schema]) => (name.endsWith('Schema') ? [schema] : []))
	const fields = schemas.flatMap((schema) => Object.keys(schema.describe().keys).map((field) => [schema, field]))
	holds(fc.constantFrom(...fields), fc.jsonValue({ maxDepth: 1 }), ([schema, field], value) => {
		for (const problem of validate(schema, { [field]: value }).problems) {
			for (const language of rules.LANGUAGES)
				assert.doesNotMatch(problemText(problem, language), /undefined|NaN|\[object/)
		}
	})
})

test('an offer’s time with no zone is the shop’s, whatever the machine’s zone', (t) => {
	process.env.TZ = 'America/Los_Angeles'
	t.after(() => delete process.env.TZ)
	for (const startsAt of ['2027-03-01', '2027-03-01T00:00', '2027-03-01 00:00:00.000', '2027-03-01T01:00+01:00']) {
		assert.deepEqual(validate(rules.offerChangeSchema, { startsAt }).value, { startsAt: new Date('2027-03-01T00:00Z') })
	}
})
