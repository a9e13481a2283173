import assert from 'node:assert/strict'
import { once } from 'node:events'
import { after, test } from 'node:test'
import { SOCKET_LIMITS } from './http/socketLimits.js'
import { digest } from './db/values.js'
import { connectSocket, openRawSocket, signInPacket } from './testing/socketClient.js'
import { startTestShop } from './testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const openRaw = async (t, options) => {
	const raw = await openRawSocket(shop.url, options)
	t.after(() => raw.socket.terminate())
	return raw
}

const openSignedIn = async (t) => {
	const buyer = await shop.signIn()
	const raw = await openRaw(t)
	raw.socket.send(signInPacket(buyer.token))
	while (!raw.received.some((text) => text.includes('history'))) await once(raw.socket, 'message')
	return { ...raw, buyer }
}

for (const [name, packet] of Object.entries({ plain: signInPacket('x'), 'oddly written': '4 {"token":"x"}' })) {
	test(`a repeated sign-in packet, ${name}, ends the connection after one query`, async (t) => {
		const { socket, closed } = await openRaw(t)
		const query = t.mock.method(shop.db.getExecutor(), 'executeQuery')
		for (let sent = 0; sent < 500; sent++) socket.send(packet)
		await closed
		assert.equal(query.mock.callCount(), 1)
	})
}

test('a refused sign-in is told why, and closed', async (t) => {
	const { socket, received, closed } = await openRaw(t)
	socket.send(signInPacket('x'))
	await closed
	assert.match(received.at(-1), /unauthorized/)
})

test('a connection that never signs in is closed', async (t) => {
	const { received, closed } = await openRaw(t)
	await closed
	// Only the engine's greeting: the first heartbeat would come later.
	assert.equal(received.length, 1)
})

const FLOODS = {
	'signs in again': ({ socket, buyer }) => socket.send(signInPacket(buyer.token)),
	'sends too many events': ({ socket }) => Array.from({ length: 601 }, () => socket.send('42["nothing"]')),
	'sends too many pings': ({ socket }) => Array.from({ length: 601 }, () => socket.ping()),
	'sends too many bytes': ({ socket }) => Array.from({ length: 20 }, () => socket.send(`42["${'x'.repeat(60_000)}"]`)),
}
for (const [name, flood] of Object.entries(FLOODS)) {
	test(`a signed-in socket that ${name} is dropped`, async (t) => {
		const raw = await openSignedIn(t)
		flood(raw)
		await raw.closed
		// A missed heartbeat would also have closed it, in the end.
		assert.ok(!raw.received.includes('2'))
	})
}

test('a reader that falls behind is dropped, and what it missed is not kept', async (t) => {
	const { socket, buyer, received, closed } = await openSignedIn(t)
	socket.pause()
	const push = { session: digest(buyer.token), body: 'x'.repeat(2000) }
	for (let sent = 0; sent < 1000; sent++) shop.parts.events.emit('pushes', [push])
	socket.resume()
	await closed
	assert.ok(received.length < 200, `${received.length} pushes were kept`)
})

test('a buyer keeps ten sockets, and the newest always gets in', async (t) => {
	const buyer = await shop.signIn()
	const clients = []
	for (let opened = 0; opened < 12; opened++) {
		clients.push(connectSocket(t, shop.url, { token: buyer.token }))
		await clients.at(-1).heard('history')
	}
	for (const client of clients.slice(0, 2)) await client.heard('disconnect')
	await clients.at(-1).send({ clientId: '1', text: 'Bonjour' })
	for (const client of clients.slice(2)) await client.heard('message:new')
})

test('a network has a limit of open sockets, which another network does not share', async (t) => {
	// Lowered, so that the test needs few connections.
	const { openPerNetwork } = SOCKET_LIMITS
	SOCKET_LIMITS.openPerNetwork = 3
	t.after(() => (SOCKET_LIMITS.openPerNetwork = openPerNetwork))
	const { token } = await shop.signIn()
	const openFrom = async (ip) => {
		const raw = await openRaw(t, { ip })
		raw.socket.send(signInPacket(token))
		return raw
	}
	const first = await openFrom('192.0.2.1')
	await openFrom('192.0.2.1')
	await openFrom('192.0.2.1')
	await assert.rejects(openFrom('192.0.2.1'), /400/)
	await openFrom('192.0.2.2')
	first.socket.send(signInPacket(token))
	await first.closed
	await openFrom('192.0.2.1')
})

test('a second WebSocket cannot attach itself to a connection', async (t) => {
	const { received } = await openSignedIn(t)
	const { sid } = JSON.parse(received[0].slice(1))
	await assert.rejects(openRaw(t, { query: `&sid=${sid}` }), /400/)
})
