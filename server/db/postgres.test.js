import assert from 'node:assert/strict'
import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { test } from 'node:test'
import { sql } from 'kysely'
import { createDatabase, ON_POSTGRES } from '../testing/databases.js'
import { openPostgres } from './postgres.js'

const open = (t, url, options) => {
	const { db, close } = openPostgres(url, options)
	t.after(close)
	return async (query) => Object.values((await query.execute(db)).rows[0])[0]
}

/** A way to the database whose present connections can be made to fall silent. */
const startRelay = async (t, url) => {
	const [target, sockets] = [new URL(url), []]
	const server = createServer((near) => {
		const far = connect(target.port, target.hostname)
		near.pipe(far).pipe(near)
		sockets.push(...[near, far].map((socket) => socket.on('error', () => {})))
	})
	await once(server.listen(0, '127.0.0.1'), 'listening')
	t.after(() => server.close() && sockets.forEach((socket) => socket.destroy()))
	return {
		url: Object.assign(new URL(url), { port: server.address().port }).href,
		silence: () => sockets.forEach((socket) => socket.unpipe()),
	}
}

test('an address may hold session options, and parameters meant for other programs', ON_POSTGRES, async (t) => {
	const valueOf = open(t, `${await createDatabase()}?keepalives=1&options=-c%20timezone%3DAsia/Tokyo`)
	assert.equal(await valueOf(sql`show timezone`), 'Asia/Tokyo')
})

test('an address that asks for TLS never falls back to plain text', ON_POSTGRES, async (t) => {
	const valueOf = open(t, `${await createDatabase()}?sslmode=verify-full`)
	await assert.rejects(valueOf(sql`select 1`), /does not support SSL/)
})

test('a connection that falls silent fails its query and is replaced', ON_POSTGRES, async (t) => {
	const relay = await startRelay(t, await createDatabase())
	const valueOf = open(t, relay.url, { longestQuery: 2000 })
	const firstProcess = await valueOf(sql`select pg_backend_pid()`)
	relay.silence()
	await assert.rejects(valueOf(sql`select 1`), /timeout/)
	assert.notEqual(await valueOf(sql`select pg_backend_pid()`), firstProcess)
})
