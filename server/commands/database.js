import { existsSync } from 'node:fs'
import { refuseNewerDatabase } from '../db/migrate.js'
import { openPostgres } from '../db/postgres.js'
import { UsageError } from '../db/usageError.js'

/** Where the demo keeps its embedded database unless told otherwise. */
export const DEFAULT_DATA_FOLDER = '.demo-data'

const open = async ({
	data,
	'database-url': url = process.env.DATABASE_DIRECT_URL?.trim() || process.env.DATABASE_URL,
}) => {
	if (url && !data) return openPostgres(url)
	const { databasePathIn, openEmbedded } = await import('../db/embedded.js')
	const folder = data ?? DEFAULT_DATA_FOLDER
	if (!existsSync(databasePathIn(folder)))
		throw new UsageError(`There is no shop in ${folder}. Give --data DIR or set DATABASE_URL.`)
	return openEmbedded(folder)
}

/** Runs a one-off command on the database that `--data`, `--database-url` or the environment names. */
export const withDatabase = async (options, work) => {
	const { db, close } = await open(options)
	try {
		await refuseNewerDatabase(db)
		return await work(db)
	} finally {
		await close()
	}
}
