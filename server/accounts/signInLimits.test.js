import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'
import { DAY, HOUR, MINUTE } from '#rules'
import { SmsNotSent } from '../sms/errors.js'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
beforeEach(() => shop.skip(DAY))

const post = (path, body, ip = '192.0.2.1') => shop.call('POST', path, { body, headers: { 'x-forwarded-for': ip } })
const ask = (phone, ip) => post('/auth/code', { phone }, ip)
const answer = (phone, code, ip) => post('/auth/verify', { phone, code }, ip)
// Never right, except once in a million runs.
const WRONG_CODE = '000000'

const guessFiveTimes = async (phone, ip) => {
	for (let guess = 0; guess < 5; guess++) await refused(answer(phone, WRONG_CODE, ip), 400, 'wrong_code')
}

test('a new code does not reset the guesses', async () => {
	const phone = '0100000001'
	for (let guess = 0; guess < 5; guess++) {
		await shop.skip(MINUTE)
		await ok(ask(phone))
		await refused(answer(phone, WRONG_CODE), 400, 'wrong_code')
	}
	await refused(answer(phone, await shop.codeFor(phone)), 429, 'too_many_tries')
	await shop.skip(HOUR)
	await ok(ask(phone))
	await ok(answer(phone, await shop.codeFor(phone)))
})

test('guesses sent all at once get five tries in all', async () => {
	await ok(ask('0100000002'))
	const replies = await Promise.all(Array.from({ length: 20 }, () => answer('0100000002', WRONG_CODE)))
	assert.equal(replies.filter(({ status }) => status === 400).length, 5)
})

test('guesses made while no code is live lock nobody out', async () => {
	for (let guess = 0; guess < 20; guess++) await refused(answer('0100000003', WRONG_CODE), 400, 'code_expired')
	await ok(ask('0100000003'))
	await ok(answer('0100000003', await shop.codeFor('0100000003')))
})

test('one network’s guesses leave the owner a way in, and all networks together get fifteen', async () => {
	const phone = '0100000004'
	await ok(ask(phone))
	await guessFiveTimes(phone, '2001:db8:0:1::1')
	await refused(answer(phone, WRONG_CODE, '2001:db8:0:1:ffff::2'), 429, 'too_many_tries')
	await ok(answer(phone, await shop.codeFor(phone), '2001:db8:0:2::1'))

	await shop.skip(MINUTE)
	await ok(ask(phone))
	for (const ip of ['192.0.2.2', '192.0.2.3']) await guessFiveTimes(phone, ip)
	await refused(answer(phone, await shop.codeFor(phone), '192.0.2.4'), 429, 'too_many_tries')
})

test('a number gets one code a minute and ten a day', async () => {
	for (let sent = 0; sent < 10; sent++) {
		await ok(ask('0100000005'))
		if (sent < 9) await refused(ask('0100000005', '192.0.2.2'), 429, 'code_too_soon')
		await shop.skip(MINUTE)
	}
	await refused(ask('0100000005'), 429, 'too_many_codes')
	await shop.skip(DAY)
	await ok(ask('0100000005'))
})

test('new numbers share a daily cap, of which one network gets a tenth, and buyers with an account are outside it', async (t) => {
	const buyer = await shop.signIn()
	const staff = await shop.staff()
	await staff.patch('/staff/settings', { dailyNewNumberCodes: 20 })
	t.after(() => staff.patch('/staff/settings', { dailyNewNumberCodes: 5000 }))
	await shop.skip(DAY)
	let numbers = 0
	const askAsNewcomer = (ip) => ask(`05${10_000_000 + ++numbers}`, ip)

	const burst = await Promise.all([1, 2, 3, 4, 5].map((host) => askAsNewcomer(`2001:db8::${host}`)))
	assert.deepEqual(burst.map(({ status }) => status).sort(), [200, 200, 429, 429, 429])
	for (let host = 1; host <= 18; host++) await ok(askAsNewcomer(`192.0.2.${host}`))
	await refused(askAsNewcomer('192.0.2.99'), 429, 'too_many_new_numbers')
	await ok(ask(buyer.phone, '2001:db8::1'))
	await shop.skip(DAY)
	await ok(askAsNewcomer('2001:db8::1'))
})

test('an SMS that surely did not go uses up nothing, and replaces no code', async (t) => {
	const phone = '0100000006'
	await ok(ask(phone))
	await shop.skip(MINUTE)
	const send = t.mock.method(shop.parts.sms, 'send', () => Promise.reject(new SmsNotSent('gateway down')))
	for (let tries = 0; tries < 12; tries++) await refused(ask(phone), 502, 'sms_failed')
	send.mock.restore()
	const firstCode = await shop.codeFor(phone)
	await ok(ask(phone))
	await ok(answer(phone, firstCode))
})

test('an SMS that may have gone stays counted, and its code works', async (t) => {
	const phone = '0100000007'
	const send = t.mock.method(shop.parts.sms, 'send', () => Promise.reject(new Error('no answer')))
	for (let sent = 0; sent < 10; sent++) {
		await shop.skip(MINUTE)
		assert.equal((await refused(ask(phone), 502, 'sms_delayed')).hasLiveCode, true)
		assert.equal((await ask(phone)).status, 429)
	}
	await shop.skip(MINUTE)
	await refused(ask(phone), 429, 'too_many_codes')
	assert.equal(send.mock.callCount(), 10)
	await ok(answer(phone, /\d{6}/.exec(send.mock.calls.at(-1).arguments[1])[0]))
})

test('while the gateway has no link, buyers and the log hear of it, and the day’s codes are not spent', async (t) => {
	const phone = '0100000008'
	const send = t.mock.method(shop.parts.sms, 'send', async () => ({ isDelayed: true }))
	for (let tries = 0; tries < 12; tries++) {
		await refused(ask(phone), 502, 'sms_delayed')
		await refused(ask(phone), 429, 'code_too_soon')
		await shop.skip(MINUTE)
	}
	assert.match(shop.logs.join(''), /no link to the carrier/)
	send.mock.restore()
	await ok(ask(phone))
})
