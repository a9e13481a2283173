import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import pg from 'pg'
import { openEmbedded } from '../db/embedded.js'
import { openPostgres } from '../db/postgres.js'

/** Test options for what only a real PostgreSQL can show. `npm run test:postgres` provides one. */
export const ON_POSTGRES = { skip: !process.env.TEST_DATABASE_URL && 'needs PostgreSQL' }

/** Makes an empty database in a cluster and gives its address. */
export const createDatabase = async (clusterUrl = process.env.TEST_DATABASE_URL) => {
	const name = `shop_${randomUUID().replaceAll('-', '')}`
	const client = new pg.Client(clusterUrl)
	await client.connect()
	await client.query(`create database ${name}`)
	await client.end()
	return new URL(`/${name}`, clusterUrl).href
}

/** An empty database on the engine under test. */
export const openTestDatabase = async () => (ON_POSTGRES.skip ? openEmbedded() : openPostgres(await createDatabase()))

/** Every row of every table as one text, for tests of what must not be stored. */
export const dumpAsText = async (db) => {
	const { rows: tables } = await sql`
		select tablename from pg_tables where schemaname = 'public' and tablename not like 'image%' order by 1`.execute(db)
	const lines = []
	for (const { tablename } of tables) {
		const { rows } = await sql`select item::text as line from ${sql.table(tablename)} as item order by 1`.execute(db)
		lines.push(...rows.map(({ line }) => `${tablename} ${line}`))
	}
	return lines.join('\n')
}
