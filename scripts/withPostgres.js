import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { startCluster } from '../server/testing/postgresCluster.js'

// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL cluster.
const [program, ...args] = process.argv.slice(2)
const cluster = await startCluster({ fsync: 'off' })
const [code] = await once(
	spawn(program, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: cluster.url } }),
	'close',
)
await cluster.stop()
process.exitCode = code ?? 1
