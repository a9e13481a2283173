import { readdir } from 'node:fs/promises'
import { Migrator, sql } from 'kysely'
import { UsageError } from './usageError.js'

const FOLDER = new URL('./migrations/', import.meta.url)

const loadMigration = async (file) => {
	const { default: statements } = await import(new URL(file, FOLDER))
	const up = async (db) => {
		for (const statement of statements) await sql.raw(statement).execute(db)
	}
	return [file.replace('.js', ''), { up }]
}

const provider = {
	getMigrations: async () => Object.fromEntries(await Promise.all((await readdir(FOLDER)).map(loadMigration))),
}

/** 'demo' or 'live', or undefined for a database that no shop has used. */
export const modeOf = async (db) => {
	const { rows } = await sql`select to_regclass('shop') is not null as exists`.execute(db)
	return rows[0].exists ? (await db.selectFrom('shop').select('mode').executeTakeFirst())?.mode : undefined
}

const refuseOtherMode = async (db, mode) => {
	const marked = await modeOf(db)
	if (marked && marked !== mode) {
		throw new UsageError(`This database belongs to a ${marked} shop, and cannot be used by a ${mode} one.`)
	}
}

/** Brings the schema up to date and marks a new database. Kysely's lock lets several processes start at once. */
export const migrate = async (db, mode) => {
	await refuseOtherMode(db, mode)
	const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest()
	if (error) throw error
	await sql`insert into shop (mode) values (${mode}) on conflict do nothing`.execute(db)
	await refuseOtherMode(db, mode)
}
