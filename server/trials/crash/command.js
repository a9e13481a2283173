import { startCluster } from '../../testing/postgresCluster.js'
import { readCounts } from '../testing/options.js'
import { crashRun } from './crashRun.js'

const counts = readCounts({ kills: 50, restarts: 3 })
const cluster = await startCluster()
const report = (text) => console.log(`[${Math.round(process.uptime())} s] ${text}`)

await crashRun({ cluster, ...counts, report }).finally(cluster.stop)
