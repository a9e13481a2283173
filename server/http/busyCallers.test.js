import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import Fastify from 'fastify'
import { queueBusyCallers } from './busyCallers.js'

/** An app whose `/wait` calls go on until the test ends them, on a clock that only the test moves. */
const setUp = async (t) => {
	const app = Fastify()
	const running = []
	queueBusyCallers(app, (request) => request.ip)
	app.setErrorHandler((error, request, reply) => reply.code(error.status).send())
	app.get('/quick', async () => 'done')
	app.get('/wait', () => new Promise((resolve) => running.push(() => resolve('done'))))
	app.get('/callback/:status', { config: { countsOnlyRefusals: true } }, ({ params }, reply) =>
		reply.code(Number(params.status)).send(),
	)
	await app.ready()
	t.mock.timers.enable({ apis: ['Date', 'setTimeout'] })
	const call = (url, remoteAddress = '192.0.2.1') =>
		app.inject({ url, remoteAddress }).then((reply) => reply.statusCode)
	const callMany = (count, url) => Array.from({ length: count }, () => call(url))
	const countStarted = async () => {
		for (let turn = 0; turn < 20; turn++) await setImmediate()
		return running.length
	}
	return { running, call, callMany, countStarted }
}

test('after 120 calls in a minute, a caller’s calls take turns while others go straight through', async (t) => {
	const { running, call, callMany, countStarted } = await setUp(t)
	await Promise.all(callMany(120, '/quick'))
	callMany(5, '/wait')
	assert.equal(await countStarted(), 1)
	assert.equal(await call('/quick', '192.0.2.2'), 200)
	running[0]()
	assert.equal(await countStarted(), 1, 'a pause follows each turn')
	t.mock.timers.tick(1)
	assert.equal(await countStarted(), 2)
	t.mock.timers.tick(50)
	assert.equal(await countStarted(), 3)
})

test('a caller with a thousand calls waiting is refused at once', async (t) => {
	const { callMany } = await setUp(t)
	await Promise.all(callMany(120, '/quick'))
	assert.equal(await Promise.race(callMany(1010, '/wait')), 429)
})

test('an operator’s accepted callbacks never queue, but forged ones do', async (t) => {
	const { callMany, countStarted } = await setUp(t)
	await Promise.all(callMany(200, '/callback/200'))
	callMany(3, '/wait')
	assert.equal(await countStarted(), 3)
	await Promise.all(callMany(118, '/callback/401'))
	callMany(3, '/wait')
	assert.equal(await countStarted(), 4)
})
