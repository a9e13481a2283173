import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY, MINUTE } from '#rules'
import { dumpAsText } from '../testing/databases.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const ask = (phone, headers) => shop.call('POST', '/auth/code', { body: { phone }, headers })
const answer = (phone, code) => shop.call('POST', '/auth/verify', { body: { phone, code } })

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

test('the code before the latest works for its own five minutes, and signing in spends both', async () => {
	const askAfter = async (minutes, phone) => {
		await shop.skip(minutes * MINUTE)
		await ask(phone)
		return shop.codeFor(phone)
	}
	const oldest = await askAfter(0, '0100000004')
	const previous = await askAfter(1, '0100000004')
	const latest = await askAfter(1, '0100000004')
	await refused(answer('0100000004', oldest), 400, 'wrong_code')
	assert.equal((await answer('0100000004', previous)).status, 200)
	for (const code of [oldest, previous, latest]) await refused(answer('0100000004', code), 400, 'code_expired')

	const expired = await askAfter(0, '0100000005')
	await askAfter(4, '0100000005')
	await shop.skip(MINUTE)
	await refused(answer('0100000005', expired), 400, 'wrong_code')
})

test('a landline or a made-up number costs no SMS', async (t) => {
	const send = t.mock.method(shop.parts.sms, 'send')
	for (const phone of ['27 20 00 00 01', '99 99 99 99 99']) await refused(ask(phone), 400, 'phone_not_mobile')
	assert.equal(send.mock.callCount(), 0)
})

test('asking again within the minute says how long to wait, and whether a code is still worth typing', async () => {
	await ask('0100000006')
	assert.equal((await refused(ask('0100000006'), 429, 'code_too_soon')).hasLiveCode, true)
	await answer('0100000006', await shop.codeFor('0100000006'))
	const error = await refused(ask('0100000006', { 'accept-language': 'fr-CI,en;q=0.5' }), 429, 'code_too_soon')
	assert.equal(error.hasLiveCode, false)
	assert.ok(error.retryAfter > 0 && error.retryAfter <= 60)
	assert.match(error.message, /^Attendez \d+ s/)
})

test('neither a token nor a code is stored or logged as it is', async () => {
	const { token } = await signInAgain('0100000008')
	await ask('0100000009')
	const kept = (await dumpAsText(shop.db)) + shop.logs.join('')
	assert.ok(!kept.includes(token) && !kept.includes('0100000009'))
	assert.doesNotMatch(kept, new RegExp(`[,("]${await shop.codeFor('0100000009')}[,)"]`))
})

test('signing out ends that session only', async () => {
	const buyer = await shop.signIn(undefined, { fullName: 'Client Test', pushToken: 'phone-1' })
	const other = await signInAgain(buyer.phone)
	await buyer.post('/auth/logout')
	await refused(buyer.call('GET', '/me'), 401, 'unauthorized')
	assert.equal((await shop.call('GET', '/me', { token: other.token })).status, 200)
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
