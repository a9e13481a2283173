import pg from 'pg'
import { SECOND } from '#rules'
import { createKysely, TYPE_PARSERS } from './kysely.js'

const POOL_SIZE = 12
// This covers both the wait for a free connection and the opening of a new one.
const CONNECTION_TIMEOUT = 20 * SECOND

const ignore = () => {}

const types = new pg.TypeOverrides()
for (const [oid, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(oid), parse)

/** A client that closes itself when a query times out. `pg` would put it back in the pool, still stuck. */
class SelfClosingClient extends pg.Client {
	#fatalError

	async query(text, values) {
		// The rollback that follows must report the first error, not "Client was closed".
		if (this.#fatalError) throw this.#fatalError
		try {
			return await super.query(text, values)
		} catch (error) {
			if (error.message === 'Query read timeout') {
				this.#fatalError = error
				this.end()
			}
			throw error
		}
	}
}

const openPool = (url, options) => {
	const pool = new pg.Pool({
		connectionString: url,
		connectionTimeoutMillis: CONNECTION_TIMEOUT,
		keepAlive: true,
		...options,
	})
	// A dropped connection fails its own query. With no listener, its error event would also end the process.
	return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
}

/**
 * The pool for Socket.IO's adapter. The adapter keeps one connection to LISTEN on and never gives back a dropped one,
 * so that connection is made outside the pool: each database restart would otherwise shrink the pool.
 */
const openRelayPool = (url) => {
	const pool = openPool(url, { max: 1 })
	let listener
	const connect = async () => {
		if (pool.ending) return new Promise(ignore)
		const client = new pg.Client(pool.options).on('error', ignore)
		listener = client
		await client.connect()
		return Object.assign(client, { release: () => client.end() })
	}
	return { connect, query: (...args) => pool.query(...args), end: () => Promise.all([pool.end(), listener?.end()]) }
}

/**
 * Connects to a PostgreSQL server. A dropped connection fails its own query and is replaced. With `longestQuery`, in
 * milliseconds, so is one that falls silent.
 */
export const openPostgres = (url, { longestQuery } = {}) => {
	const pool = openPool(url, {
		Client: SelfClosingClient,
		max: POOL_SIZE,
		idleTimeoutMillis: 60 * SECOND,
		idle_in_transaction_session_timeout: 60 * SECOND,
		query_timeout: longestQuery,
		types,
	})
	const relayPool = openRelayPool(url)
	return { db: createKysely(pool), relayPool, close: () => Promise.all([pool.end(), relayPool.end()]) }
}
