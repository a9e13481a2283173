import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY, HOUR, MINUTE } from '#rules'
import { dumpAsText } from '../testing/databases.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const ask = (phone, headers) => shop.call('POST', '/auth/code', { body: { phone }, headers })
const answer = (phone, code) => shop.call('POST', '/auth/verify', { body: { phone, code } })
const wrongCodeFor = async (phone) => ((await shop.codeFor(phone)) === '000000' ? '111111' : '000000')

const signInAgain = async (phone) => {
	await shop.skip(MINUTE)
	await ask(phone)
	return (await answer(phone, await shop.codeFor(phone))).body
}

test('a number is new until its profile has a name, however it is spelt', async () => {
	const first = await signInAgain('01 00 00 00 01')
	assert.deepEqual([first.isNew, first.user.phone, first.user.fullName], [true, '+2250100000001', ''])
	assert.equal((await signInAgain('002250100000001')).isNew, true)
	await shop.call('PATCH', '/me', { token: first.token, body: { fullName: 'Client Test' } })
	const later = await signInAgain('+225 0100000001')
	assert.deepEqual([later.isNew, later.user.id], [false, first.user.id])
})

test('a code works once, even twice at once, and for five minutes', async () => {
	await ask('0100000002')
	const code = await shop.codeFor('0100000002')
	const replies = await Promise.all([answer('0100000002', code), answer('0100000002', code)])
	assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400])
	await ask('0100000003')
	await shop.skip(5 * MINUTE)
	await refused(answer('0100000003', await shop.codeFor('0100000003')), 400, 'code_expired')
})

test('a new code does not reset the guesses', async () => {
	const phone = '0100000004'
	for (let guess = 0; guess < 5; guess++) {
		await shop.skip(MINUTE)
		await ask(phone)
		await refused(answer(phone, await wrongCodeFor(phone)), 400, 'wrong_code')
	}
	await refused(answer(phone, await shop.codeFor(phone)), 429, 'too_many_tries')
	await shop.skip(HOUR)
	assert.ok((await signInAgain(phone)).token)
})

test('guesses sent all at once get five tries in all', async () => {
	await ask('0100000005')
	const code = await wrongCodeFor('0100000005')
	const replies = await Promise.all(Array.from({ length: 20 }, () => answer('0100000005', code)))
	assert.equal(replies.filter(({ status }) => status === 400).length, 5)
})

test('a number gets one code a minute and ten a day', async () => {
	await ask('0100000006')
	const { retryAfter, message } = await refused(
		ask('0100000006', { 'accept-language': 'fr-CI,en;q=0.5' }),
		429,
		'code_too_soon',
	)
	assert.ok(retryAfter > 0 && retryAfter <= 60)
	assert.match(message, /Réessayez dans \d+ s/)
	for (let sent = 1; sent < 10; sent++) assert.ok((await signInAgain('0100000006')).token)
	await shop.skip(MINUTE)
	await refused(ask('0100000006'), 429, 'too_many_codes')
	await shop.skip(DAY)
	assert.equal((await ask('0100000006')).status, 200)
})

test('an SMS that cannot be sent does not use up the number’s allowance', async (t) => {
	t.mock.method(shop.parts.sms, 'send', () => Promise.reject(new Error('gateway down')), { times: 1 })
	await refused(ask('0100000007'), 502, 'sms_failed')
	assert.equal((await ask('0100000007')).status, 200)
})

test('neither a token nor a code is stored or logged as it is', async () => {
	const { token } = await signInAgain('0100000008')
	await ask('0100000009')
	const kept = (await dumpAsText(shop.db)) + shop.logs.join('')
	assert.ok(!kept.includes(token) && !kept.includes('0100000009'))
	assert.doesNotMatch(kept, new RegExp(`[,("]${await shop.codeFor('0100000009')}[,)"]`))
})

test('signing out ends that session and clears the push token', async () => {
	const buyer = await shop.signIn(undefined, { fullName: 'Client Test', pushToken: 'phone-1' })
	const other = await signInAgain(buyer.phone)
	await buyer.post('/auth/logout')
	await refused(buyer.call('GET', '/me'), 401, 'unauthorized')
	assert.equal((await shop.call('GET', '/me', { token: other.token })).body.pushToken, null)
})

test('a session lasts 180 days from its last use', async () => {
	const buyer = await shop.signIn()
	for (const days of [179, 179]) {
		await shop.skip(days * DAY)
		assert.equal((await buyer.call('GET', '/me')).status, 200)
	}
	await shop.skip(180 * DAY)
	await refused(buyer.call('GET', '/me'), 401, 'unauthorized')
})
