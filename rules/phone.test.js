import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatPhone, maskWallet, parsePhone, parseWallet } from './index.js'

test('a number reads the same however it is written, and keeps its zero', () => {
	const spellings = [
		'07 00 00 00 01',
		'07.00.00.00.01',
		'07-00-00-00-01',
		'+225 0700000001',
		'002250700000001',
		'2250700000001',
	]
	for (const text of [
		...spellings,
		'(+225) 07 00 00 00 01',
		'\u202a+225\u00a007 00 00 00 01\u202c',
		'tel:+2250700000001',
	]) {
		assert.deepEqual(parsePhone(text), { value: '+2250700000001' }, text)
	}
})

test('a wrong number is refused with its cause', () => {
	const causes = {
		phone_required: [''],
		phone_length: ['07000000012', '070000000', '2250700000', '+225'],
		phone_old_format: ['07 00 00 01', '+225 07000001'],
		phone_foreign: ['+33612345678', '00221770000000'],
		phone_unreadable: ['07OO000001', '07+00000001'],
	}
	for (const [code, texts] of Object.entries(causes)) {
		for (const text of texts) assert.equal(parsePhone(text).problem?.code, code, text)
	}
})

test('a wallet must have its operator’s prefix, except on Wave', () => {
	const accepting = (number) =>
		['orange', 'mtn', 'moov', 'wave'].filter((operator) => parseWallet(number, operator).value)
	assert.deepEqual(accepting('07 00 00 00 01'), ['orange', 'wave'])
	assert.deepEqual(accepting('05 00 00 00 01'), ['mtn', 'wave'])
	assert.deepEqual(accepting('01 00 00 00 01'), ['moov', 'wave'])
	assert.deepEqual(accepting('27 00 00 00 01'), ['wave'])
})

test('a number is shown in pairs, and a wallet by its last four digits', () => {
	assert.equal(formatPhone('+2250712345678'), '+225 07 12 34 56 78')
	assert.equal(maskWallet('+2250712345678'), '•••• 5678')
})
