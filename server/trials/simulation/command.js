import { randomInt } from 'node:crypto'
import { openPostgres } from '../../db/postgres.js'
import { startCluster } from '../../testing/postgresCluster.js'
import { readCounts } from '../testing/options.js'
import { simulate } from './simulate.js'

const { seed, steps } = readCounts({ seed: randomInt(1, 1e9), steps: 10_000 })
// Nothing crashes here, so waiting for the disk would only slow the run.
const cluster = await startCluster({ fsync: 'off' })
const database = openPostgres(cluster.url)
const onCheck = (step) => console.log(`Step ${step}: no difference (${Math.round(process.uptime())} s)`)

console.log(`Seed ${seed}, ${steps} steps`)
try {
	console.log(await simulate({ seed, steps, database, onCheck }))
} catch (error) {
	console.error(error.cause?.code === 'ERR_ASSERTION' ? error.message : error)
	process.exitCode = 1
} finally {
	await database.close()
	await cluster.stop()
}
