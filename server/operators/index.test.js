import assert from 'node:assert/strict'
import { test } from 'node:test'
import { configureOperators } from './index.js'

const LOOPBACK = 'http://127.0.0.1:9'
const WAVE = { WAVE_API_KEY: 'key', WAVE_WEBHOOK_SECRET: 'secret', WAVE_BASE_URL: LOOPBACK }
const ORANGE = { ORANGE_CLIENT_ID: 'a', ORANGE_CLIENT_SECRET: 'b', ORANGE_MERCHANT_KEY: 'c', ORANGE_BASE_URL: LOOPBACK }

const configure = (env, publicUrl = 'https://shop.invalid') => {
	const { operators, problems } = configureOperators(env, { publicUrl })
	return [Object.keys(operators), problems]
}

test('only configured operators are offered, and blank or padded values are read as meant', () => {
	assert.deepEqual(configure({}), [[], []])
	assert.deepEqual(configure({ ...WAVE, WAVE_API_KEY: ' key\n', MTN_API_KEY: ' ' }), [['wave'], []])
})

test('a half-configured operator is left out, with each missing setting named', () => {
	assert.deepEqual(configure({ ...WAVE, MTN_API_USER: 'user' }), [
		['wave'],
		['MTN_SUBSCRIPTION_KEY is required.', 'MTN_API_KEY is required.'],
	])
	const refundsOnly = { MTN_REFUND_SUBSCRIPTION_KEY: 'a', MTN_REFUND_API_USER: 'b', MTN_REFUND_API_KEY: 'c' }
	assert.match(configure(refundsOnly)[1][0], /also need MTN_SUBSCRIPTION_KEY/)
})

test('a bad value is named and never quoted', () => {
	assert.deepEqual(configure({ ...WAVE, WAVE_API_KEY: 'top secret' }), [
		[],
		['WAVE_API_KEY must hold no space or accented letter.'],
	])
})

test('a base URL is HTTPS unless it is on loopback', () => {
	for (const url of ['http://wave.invalid', 'http://127.0.0.1.invalid', 'wave.invalid'])
		assert.match(configure({ ...WAVE, WAVE_BASE_URL: url })[1][0], /^WAVE_BASE_URL must be an https/)
})

test('Orange refuses a public URL too long for its callback field', () => {
	assert.deepEqual(configure(ORANGE, `https://${'a'.repeat(55)}.invalid`), [
		[],
		['Orange needs a public URL of at most 66 characters.'],
	])
})
