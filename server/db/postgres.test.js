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

/** A TCP proxy to the database. `silence` makes its open connections stop answering. */
const startProxy = async (t, url) => {
	const target = new URL(url)
	const sockets = []
	const server = createServer((client) => {
		const upstream = connect(target.port, target.hostname)
		client.pipe(upstream).pipe(client)
		sockets.push(...[client, upstream].map((socket) => socket.on('error', () => {})))
	})
	await once(server.listen(0, '127.0.0.1'), 'listening')
	t.after(() => server.close() && sockets.forEach((socket) => socket.destroy()))
	return {
		url: Object.assign(new URL(url), { port: server.address().port }).href,
		silence: () => sockets.forEach((socket) => socket.unpipe()),
	}
}

test('a URL may hold session options, and parameters meant for other programs', ON_POSTGRES, async (t) => {
	const readValue = open(t, `${await createDatabase()}?keepalives=1&options=-c%20timezone%3DAsia/Tokyo`)
	assert.equal(await readValue(sql`show timezone`), 'Asia/Tokyo')
})

test('a URL that asks for TLS never falls back to plain text', ON_POSTGRES, async (t) => {
	const readValue = open(t, `${await createDatabase()}?sslmode=verify-full`)
	await assert.rejects(readValue(sql`select 1`), /does not support SSL/)
})

test('a connection that falls silent fails its query and is replaced', ON_POSTGRES, async (t) => {
	const proxy = await startProxy(t, await createDatabase())
	const readValue = open(t, proxy.url, { longestQuery: 2000 })
	const firstProcess = await readValue(sql`select pg_backend_pid()`)
	proxy.silence()
	await assert.rejects(readValue(sql`select 1`), /timeout/)
	assert.notEqual(await readValue(sql`select pg_backend_pid()`), firstProcess)
})
