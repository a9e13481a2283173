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

/** Connects to a PostgreSQL server. A dropped connection fails its own query and is replaced. */
export const openPostgres = (url) => {
	const sql = postgres(url, {
		max: 12,
		// As `pg` reads the address, any `sslmode` that encrypts also checks the certificate.
		ssl: new pg.Client(url).ssl,
		connect_timeout: PATIENCE_IN_SECONDS,
		queue_timeout: PATIENCE_IN_SECONDS,
		connection: { idle_in_transaction_session_timeout: 60 * SECOND },
		types: TYPES,
		transform: { undefined: null },
		onnotice: ignore,
	})
	const relayPool = openRelayPool(url)
	return { db: new Database(poolOver(sql)), relayPool, close: () => Promise.all([sql.end(), relayPool.end()]) }
}
