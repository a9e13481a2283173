import { fork } from 'node:child_process'
import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { Difference } from '../testing/facts.js'
import { readCounts } from '../testing/options.js'
import { startFastDatabase } from './fastDatabase.js'
import { simulate } from './simulate.js'

const options = readCounts({ seed: randomInt(1, 1e9), seeds: 1, steps: 10_000, 'check-every': 10_000 })
const { steps, 'check-every': checkEvery } = options

const report = (text) => console.log(`[${Math.round(process.uptime())} s] ${text}`)

const runSeed = async (seed) => {
	const database = await startFastDatabase()
	const onCheck = (step) => report(`Seed ${seed}, step ${step}: no difference`)
	try {
		report(`Seed ${seed}: ${JSON.stringify(await simulate({ seed, steps, checkEvery, database, onCheck }))}`)
	} catch (error) {
		console.error(error.cause instanceof Difference ? error.message : error)
		process.exitCode = 1
	} finally {
		await database.close()
	}
}

/** Gives whether the seed passed. */
const runInChild = async (seed) => {
	const args = [`--seed=${seed}`, `--steps=${steps}`, `--check-every=${checkEvery}`]
	// Most objects die young, and a larger space for new ones means fewer collections.
	const child = fork(import.meta.filename, args, { execArgv: ['--max-semi-space-size=64'] })
	const [code] = await once(child, 'close')
	return code === 0
}

const runSideBySide = async (seeds) => {
	const passed = await Promise.all(seeds.map(runInChild))
	const failed = seeds.filter((seed, position) => !passed[position])
	if (failed.length > 0) process.exitCode = 1
	report(failed.length > 0 ? `Failed seeds: ${failed.join(', ')}` : `${seeds.length * steps} steps: no difference`)
}

if (options.seeds === 1) await runSeed(options.seed)
else await runSideBySide(Array.from({ length: options.seeds }, (_, offset) => options.seed + offset))
