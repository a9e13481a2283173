import pg from 'pg'
import { createKysely, TYPE_PARSERS } from '../../db/kysely.js'
import { startCluster } from '../../testing/postgresCluster.js'

// Nothing crashes here, so waiting for the disk would only slow the run. Tables grow fast, and need new statistics.
const SETTINGS = { fsync: 'off', synchronous_commit: 'off', full_page_writes: 'off', autovacuum_naptime: '10s' }

/** Gives each statement a name, so that PostgreSQL parses and plans it once. That halves its work. */
class PreparingClient extends pg.Client {
	#names = new Map()

	query(text, values) {
		if (!this.#names.has(text)) this.#names.set(text, `statement${this.#names.size}`)
		return super.query({ name: this.#names.get(text), text, values })
	}
}

/** An empty PostgreSQL database in a cluster of its own, set up for speed and not for safety. */
export const startFastDatabase = async () => {
	const cluster = await startCluster(SETTINGS)
	const types = { getTypeParser: (oid, format) => TYPE_PARSERS[oid] ?? pg.types.getTypeParser(oid, format) }
	const pool = new pg.Pool({ connectionString: cluster.socketUrl, Client: PreparingClient, types })
	// A connection may still be closing when the cluster stops.
	pool.on('error', () => {})
	return { db: createKysely(pool), close: () => pool.end().then(cluster.stop) }
}
