import pg from 'pg'
import { SECOND } from '#rules'
import { kyselyOver, TYPE_PARSERS } from './kysely.js'

const statementNames = new Map()

/** Names each statement, so that a connection parses it once. SQL text must therefore never vary with input. */
class PreparingClient extends pg.Client {
	query(text, values, callback) {
		if (typeof text !== 'string' || !values?.length || typeof values === 'function') {
			return super.query(text, values, callback)
		}
		if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`)
		return super.query({ name: statementNames.get(text), text }, values, callback)
	}
}

const ignore = () => {}

/**
 * The pool as Socket.IO's adapter needs it. The adapter keeps one connection for good and never gives back a
 * dropped one, so it gets its own: each database restart would otherwise shrink the real pool.
 */
const relayPoolOver = (pool, settings) => {
	let listener
	const connect = async () => {
		if (pool.ending) return new Promise(ignore)
		const client = (listener = new pg.Client(settings).on('error', ignore))
		await client.connect()
		return Object.assign(client, { release: () => client.end() })
	}
	return { connect, query: (...args) => pool.query(...args), end: () => listener?.end() }
}

/** Connects to a PostgreSQL server. A dropped connection fails its own query and is replaced. */
export const openPostgres = (url) => {
	const settings = { connectionString: url, connectionTimeoutMillis: 10 * SECOND, keepAlive: true }
	const pool = new pg.Pool({
		...settings,
		Client: PreparingClient,
		max: 12,
		idleTimeoutMillis: 300 * SECOND,
		idle_in_transaction_session_timeout: 60 * SECOND,
		types: { getTypeParser: (oid, format) => TYPE_PARSERS[oid] ?? pg.types.getTypeParser(oid, format) },
	})
	pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
	const relayPool = relayPoolOver(pool, settings)
	return { db: kyselyOver(pool), relayPool, close: () => Promise.all([pool.end(), relayPool.end()]) }
}
