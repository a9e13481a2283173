import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import {
	addPercent,
	formatAmount,
	formatMoney,
	LIMITS,
	parseAmount,
	percentRoundedUp,
	tidyAmountText,
} from './index.js'
import { holds } from './testing/arbitraries.js'

test('percentages are exact where floats are not', () => {
	assert.deepEqual([addPercent(99_050, 15), addPercent(10_250, 15)], [113_908, 11_788])
	assert.deepEqual(
		[percentRoundedUp(100_000, 7), percentRoundedUp(120_000, 27), percentRoundedUp(100_000, 8.8)],
		[7000, 32_400, 8800],
	)
})

test('percentages agree with big-integer arithmetic up to the largest order', () => {
	const amounts = fc.integer({ min: 100, max: LIMITS.maxCashPrice * LIMITS.maxQty })
	holds(amounts, fc.integer({ min: 0, max: LIMITS.maxMarkupPct * 100 }), (amount, points) => {
		const part = BigInt(amount) * BigInt(points)
		assert.equal(addPercent(amount, points / 100), amount + Number((part + 5000n) / 10_000n))
		assert.equal(percentRoundedUp(amount, points / 100), Number((part + 9999n) / 10_000n))
	})
})

test('an amount reads the same however it is typed or pasted', () => {
	const spellings = [
		'25000',
		'25 000',
		'25.000',
		'25,000',
		'25000 FCFA',
		'25 000 F CFA',
		'25.000F',
		'25\u202f000',
		'XOF 25,000',
	]
	for (const text of [
		...spellings,
		' 25 000,00 ',
		'25.000,00',
		'25,000.00',
		'\u202a25000\u202c',
		'２５０００',
		'25 000 francs',
	]) {
		assert.deepEqual(parseAmount(text), { value: 25_000 }, text)
	}
})

test('a doubtful amount is refused with its cause', () => {
	const causes = {
		amount_required: ['', '  ', 'FCFA'],
		amount_not_whole: ['25,5', '25.50', '25 000,5', '0,500'],
		amount_unreadable: ['-500', '25k', '1e5', '25,0000', '25.000,000', '1,00,000', '25 000,000', '25 €'],
		amount_too_large: ['9'.repeat(30)],
	}
	for (const [code, texts] of Object.entries(causes)) {
		for (const text of texts) assert.equal(parseAmount(text).problem?.code, code, text)
	}
})

test('whatever is shown reads back, also when typed key by key into a field', () => {
	holds(fc.integer({ min: 0, max: LIMITS.maxAmount }), fc.constantFrom('fr', 'en'), (amount, language) => {
		assert.equal(parseAmount(formatMoney(amount, language)).value, amount)
		for (const keys of [
			formatAmount(amount, language),
			formatAmount(amount, 'en').replaceAll(',', '.'),
			`${amount},00`,
		]) {
			const field = [...keys].reduce((text, key) => tidyAmountText(text + key), '')
			assert.equal(parseAmount(field).value, amount)
		}
	})
})
