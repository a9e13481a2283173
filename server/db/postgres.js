import pg from 'pg'
import postgres from 'postgres'
import { SECOND } from '#rules'
import { Database, TYPE_PARSERS } from './kysely.js'

const PATIENCE_IN_SECONDS = 10

const ignore = () => {}

const TYPES = Object.fromEntries(
	Object.entries(TYPE_PARSERS).map(([oid, parse]) => [oid, { from: [Number(oid)], parse }]),
)

// Each statement stays prepared on its connection. SQL text must therefore never vary with input.
const queryOn = (sql) => async (text, values) => {
	const rows = await sql.unsafe(text, values, { prepare: true }).execute()
	return { rows, rowCount: rows.count, command: rows.command }
}

const poolOver = (sql) => ({
	query: queryOn(sql),
	connect: async () => {
		const reserved = await sql.reserve()
		return { query: queryOn(reserved), release: reserved.release }
	},
})

/**
 * Socket.IO's adapter takes only a `pg` pool. It keeps one connection for good and never gives back a dropped one,
 * so that one is made apart: each database restart would otherwise shrink the pool.
 */
const openRelayPool = (url) => {
	const settings = { connectionString: url, connectionTimeoutMillis: PATIENCE_IN_SECONDS * SECOND, keepAlive: true }
	const pool = new pg.Pool({ ...settings, max: 1 })
	pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
	let listener
	const connect = async () => {
		if (pool.ending) return new Promise(ignore)
		const client = (listener = new pg.Client(settings).on('error', ignore))
		await client.connect()
		return Object.assign(client, { release: () => client.end() })
	}
	return { connect, query: (...args) => pool.query(...args), end: () => Promise.all([pool.end(), listener?.end()]) }
}

/** `pg` reads the address for both drivers. So any `sslmode` that encrypts also checks the certificate. */
const readAddress = (url) => {
	const client = new pg.Client(url)
	const { host, port, user, password, database, ssl } = client
	return {
		host,
		port,
		user,
		password,
		database,
		// `pg` hides a client's private key from copies.
		ssl: ssl?.key ? { ...ssl, key: ssl.key } : ssl,
		connection: { idle_in_transaction_session_timeout: 60 * SECOND, ...client.getStartupConf() },
	}
}

/**
 * Connects to a PostgreSQL server. A dropped connection fails its own query and is replaced. With `longestQuery`, in
 * milliseconds, so is one that falls silent.
 */
export const openPostgres = (url, { longestQuery = 0 } = {}) => {
	const sql = postgres({
		...readAddress(url),
		max: 12,
		query_timeout: longestQuery / SECOND,
		// By default it waits up to 20 seconds between tries, and fails every query meanwhile.
		backoff: 0.2,
		connect_timeout: PATIENCE_IN_SECONDS,
		queue_timeout: 2 * PATIENCE_IN_SECONDS,
		types: TYPES,
		transform: { undefined: null },
		onnotice: ignore,
	})
	const relayPool = openRelayPool(url)
	return { db: new Database(poolOver(sql)), relayPool, close: () => Promise.all([sql.end(), relayPool.end()]) }
}
