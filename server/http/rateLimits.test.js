import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

// The minute must not end during a test, however slow the machine is.
const stopTime = (t) => t.mock.timers.enable({ apis: ['Date'], now: Date.now() })

const callFrom = (remoteAddress, url, headers) => shop.app.inject({ url, remoteAddress, headers })

const useUpCalls = async (ip, left) => {
	for (let index = 0; index < 6000 - left; index++) {
		const reply = await callFrom(ip(index), '/operators', { 'x-forwarded-for': `198.51.100.${index % 200}` })
		assert.equal(reply.statusCode, 200)
	}
}

test('a network makes 6,000 calls a minute, whatever it says it forwards, and a 401 counts before any query', async (t) => {
	stopTime(t)
	await useUpCalls((index) => `2001:db8::${index.toString(16)}`, 2)
	const query = t.mock.method(shop.db.getExecutor(), 'executeQuery')
	const replies = []
	for (const url of ['/me', '/staff/session', '/me', '/staff/session', '/operators', '/nowhere']) {
		replies.push(await callFrom('2001:db8::ffff', url, { authorization: 'Bearer none' }))
	}
	assert.deepEqual(
		replies.map(({ statusCode }) => statusCode),
		[401, 401, 429, 429, 429, 429],
	)
	assert.equal(query.mock.callCount(), 2)
	assert.equal(replies.at(-1).json().error.code, 'too_many_requests')
	assert.ok(replies.at(-1).headers['retry-after'] > 0)
	assert.equal((await callFrom('2001:db8::ffff', '/demo/state')).statusCode, 200)
	assert.equal((await callFrom('2001:db8:0:1::1', '/operators')).statusCode, 200)
})

test('a flood from a buyer’s own network leaves them 120 calls a minute', async (t) => {
	const { token } = await shop.signIn()
	stopTime(t)
	await useUpCalls(() => '192.0.2.1', 0)
	const statuses = []
	for (let index = 0; index < 121; index++) {
		statuses.push((await callFrom('192.0.2.1', '/me', { authorization: `Bearer ${token}` })).statusCode)
	}
	assert.deepEqual(statuses, [...Array(120).fill(200), 429])
})
