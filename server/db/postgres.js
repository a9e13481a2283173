import pg from 'pg'
import { SECOND } from '#rules'
import { createKysely, TYPE_PARSERS } from './kysely.js'

const POOL_SIZE = 12
// This covers both the wait for a free connection and the opening of a new one.
const CONNECTION_TIMEOUT = 20 * SECOND

const ignore = () => {}

const types = new pg.TypeOverrides()
for (const [oid, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(oid), parse)

/** Whether a write failed because the database, or this connection to it, is read-only. */
export const isReadOnlyError = (error) => error.code === '25006'

/** Emits `readOnly` when a write is refused, and closes when a query times out: `pg` would reuse it, still stuck. */
class WatchedClient extends pg.Client {
	#timeoutError

	async query(text, values) {
		// The rollback that follows must report the timeout, not "Client was closed".
		if (this.#timeoutError) throw this.#timeoutError
		try {
			return await super.query(text, values)
		} catch (error) {
			if (isReadOnlyError(error)) this.emit('readOnly')
			if (error.message === 'Query read timeout') {
				this.#timeoutError = error
				this.end()
			}
			throw error
		}
	}
}

const connectionSettings = (url) => ({
	connectionString: url,
	connectionTimeoutMillis: CONNECTION_TIMEOUT,
	keepAlive: true,
})

/** A `pg` pool with one more method: after `reconnect`, no connection that was already open is handed out again. */
const openPool = (url, { onReadOnly, ...options }) => {
	const pool = new pg.Pool({ ...connectionSettings(url), Client: WatchedClient, ...options })
	let current = new WeakSet()
	// A dropped connection fails its own query. With no listener, its error event would also end the process.
	pool.on('error', ignore)
	pool.on('connect', (client) => current.add(client.on('error', ignore).on('readOnly', onReadOnly)))
	const connect = async () => {
		const client = await pool.connect()
		if (current.has(client)) return client
		client.release(true)
		return connect()
	}
	return { connect, reconnect: () => (current = new WeakSet()), end: () => pool.end() }
}

/**
 * The pool for Socket.IO's adapter. The adapter keeps one connection to LISTEN on and never gives back a dropped one,
 * so that connection is made outside the pool: each database restart would otherwise shrink the pool.
 */
const openRelayPool = (url, options) => {
	const pool = openPool(url, { ...options, max: 1 })
	let listener
	let isEnded = false
	return {
		connect: async () => {
			if (isEnded) return new Promise(ignore)
			const client = new pg.Client(connectionSettings(url)).on('error', ignore)
			listener = client
			await client.connect()
			return Object.assign(client, { release: () => client.end() })
		},
		query: async (text, values) => {
			const client = await pool.connect()
			return client.query(text, values).finally(() => client.release())
		},
		reconnect: () => {
			pool.reconnect()
			// The adapter opens another by itself.
			listener?.end()
		},
		end: () => {
			isEnded = true
			return Promise.all([pool.end(), listener?.end()])
		},
	}
}

/**
 * Connects to a PostgreSQL server. A dropped connection fails its own query and is replaced. With `longestQuery`, in
 * milliseconds, so is one that falls silent. The socket relay uses `directUrl`.
 */
export const openPostgres = (url, { directUrl = url, longestQuery } = {}) => {
	// After a failover, every open connection may still lead to the old primary, which is now read-only.
	const onReadOnly = () => {
		pool.reconnect()
		relayPool.reconnect()
	}
	const options = { onReadOnly, query_timeout: longestQuery }
	const pool = openPool(url, { ...options, max: POOL_SIZE, idleTimeoutMillis: 60 * SECOND, types })
	const relayPool = openRelayPool(directUrl, options)
	return { db: createKysely(pool), relayPool, close: () => Promise.all([pool.end(), relayPool.end()]) }
}
