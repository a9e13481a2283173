import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseAmount, parsePhone, profileSchema, searchSchema, validate } from './index.js'

const INVISIBLE = ['\ufe0d', '\u2060', '\u00ad', '\u200b', '\u202c', '\u061c', '\u034f', '\u3164', '\u{e0001}']

test('a pasted number or amount is read whatever invisible character it hides', () => {
	for (const hidden of INVISIBLE) {
		assert.deepEqual(parsePhone(`${hidden}07 11 2${hidden}2 33 45${hidden}`), { value: '+2250711223345' })
		assert.deepEqual(parseAmount(`25 ${hidden}000`), { value: 25_000 })
	}
})

test('any dash may part the digits of a number', () => {
	assert.deepEqual(parsePhone('07\u221211\u201322\ufe6333-45'), { value: '+2250711223345' })
})

test('a text of only invisible characters is empty', () => {
	const problemsOfName = (fullName) => validate(profileSchema, { fullName }).problems
	assert.equal(problemsOfName('').length, 1)
	for (const hidden of INVISIBLE) {
		assert.deepEqual(problemsOfName(`${hidden} ${hidden}`), problemsOfName(''))
		assert.deepEqual(validate(searchSchema, { q: hidden }).value, {})
	}
})

test('a visible text keeps the joiners that its emoji need', () => {
	const fullName = 'Awa \u{1f469}\u200d\u{1f373}'
	assert.equal(validate(profileSchema, { fullName }).value.fullName, fullName)
})
