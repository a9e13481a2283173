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

const getMigrations = async () => Object.fromEntries(await Promise.all((await readdir(FOLDER)).map(loadMigration)))

const hasTable = async (db, name) =>
	(await sql`select to_regclass(${name}) is not null as found`.execute(db)).rows[0].found

/** Refuses a database that a newer release has migrated, since this one would misread it. */
export const refuseNewerDatabase = async (db) => {
	if (!(await hasTable(db, 'kysely_migration'))) return
	const known = await getMigrations()
	const applied = await db.selectFrom('kyselyMigration').select('name').orderBy('name').execute()
	const unknown = applied.map(({ name }) => name).filter((name) => !Object.hasOwn(known, name))
	if (unknown.length === 0) return
	throw new UsageError(
		`A newer release of the shop has upgraded this database (${unknown.join(', ')}), and this release cannot use it. ` +
			'Install the newer release again, or restore a backup from before the upgrade.',
	)
}

/** 'demo' or 'live', or undefined for a database that no shop has used. */
export const readMode = async (db) =>
	(await hasTable(db, 'shop')) ? (await db.selectFrom('shop').select('mode').executeTakeFirst())?.mode : undefined

const refuseOtherMode = async (db, mode) => {
	const marked = await readMode(db)
	if (marked && marked !== mode) {
		throw new UsageError(`This database belongs to a ${marked} shop, and cannot be used by a ${mode} one.`)
	}
}

/** Brings the schema up to date and marks a new database. Kysely's lock lets several processes start at once. */
export const migrate = async (db, mode) => {
	await refuseOtherMode(db, mode)
	await refuseNewerDatabase(db)
	const { error } = await new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } }).migrateToLatest()
	if (error) throw error
	await sql`insert into shop (mode) values (${mode}) on conflict do nothing`.execute(db)
	await refuseOtherMode(db, mode)
}
