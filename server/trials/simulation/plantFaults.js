import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import pMap from 'p-map'
import { readCounts } from '../testing/options.js'
import { PLANTED_FAULTS } from './plantedFaults.js'

const ROOT = join(import.meta.dirname, '../../..')
// A run ends at its first difference, so most take a small part of their steps.
const { seed, steps } = readCounts({ seed: 1, steps: 20_000 })
const CHECK_EVERY = 500

const copyServer = async (folder, fault) => {
	for (const name of ['package.json', 'rules', 'server'])
		await cp(join(ROOT, name), join(folder, name), { recursive: true })
	await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'))
	if (!fault) return
	const file = join(folder, 'server', fault.file)
	await writeFile(file, (await readFile(file, 'utf8')).replace(fault.find, fault.put))
}

/** Runs the simulation on a copy of the server, with a fault if one is given. Gives `{ step, difference }`, or null. */
const simulateWith = async (fault, stepCount) => {
	const folder = await mkdtemp(join(tmpdir(), 'shop-planted-'))
	try {
		await copyServer(folder, fault)
		const args = [`--seed=${seed}`, `--steps=${stepCount}`, `--check-every=${CHECK_EVERY}`]
		const child = spawn(process.execPath, ['server/trials/simulation/command.js', ...args], {
			cwd: folder,
			stdio: ['ignore', 'ignore', 'pipe'],
		})
		const [errors, [code]] = await Promise.all([text(child.stderr), once(child, 'close')])
		if (code === 0) return null
		// An edit that only breaks the program proves nothing.
		const [, step, difference] = /^Step (\d+) failed.*\nDifference: (.*)/m.exec(errors) ?? []
		if (!difference) throw new Error(`The run broke without finding a difference:\n${errors}`)
		return { step: Number(step), difference }
	} finally {
		await rm(folder, { recursive: true })
	}
}

/** Gives the step at which the fault was caught. */
const plant = async (fault) => {
	const found = await simulateWith(fault, steps)
	console.log(found ? `Caught at step ${found.step}: ${fault.name}\n  ${found.difference}` : `MISSED: ${fault.name}`)
	if (!found) process.exitCode = 1
	return found?.step ?? 1
}

const lastStep = Math.max(...(await pMap(PLANTED_FAULTS, plant, { concurrency: availableParallelism() })))
const unplanted = await simulateWith(null, lastStep)
if (unplanted) throw new Error(`The server fails with nothing planted: ${unplanted.difference}`)
console.log(`Nothing planted: no difference in ${lastStep} steps of seed ${seed}.`)
