import { availableParallelism } from 'node:os'
import pMap from 'p-map'
import { runInEditedCopy } from '../testing/editedCopy.js'
import { readCounts } from '../testing/options.js'
import { PLANTED_FAULTS } from './plantedFaults.js'

// A run ends at its first difference, so most take a small part of their steps.
const { seed, steps } = readCounts({ seed: 1, steps: 20_000 })
const CHECK_EVERY = 500

/** Runs the simulation on a copy of the server, with a fault if one is given. Gives `{ step, difference }`, or null. */
const simulateWith = async (fault, stepCount) => {
	const args = [`--seed=${seed}`, `--steps=${stepCount}`, `--check-every=${CHECK_EVERY}`]
	const { status, stderr } = await runInEditedCopy(fault, ['server/trials/simulation/command.js', ...args])
	if (status === 0) return null
	// An edit that only breaks the program proves nothing.
	const [, step, difference] = /^Step (\d+) failed.*\nDifference: (.*)/m.exec(stderr) ?? []
	if (!difference) throw new Error(`The run broke without finding a difference:\n${stderr}`)
	return { step: Number(step), difference }
}

/** Gives the step at which the fault was caught. */
const plant = async (fault) => {
	const found = await simulateWith(fault, steps)
	console.log(found ? `Caught at step ${found.step}: ${fault.name}\n  ${found.difference}` : `MISSED: ${fault.name}`)
	if (!found) process.exitCode = 1
	return found?.step ?? 1
}

// After an error the other runs still finish, so that each stops its cluster.
const caughtAt = await pMap(PLANTED_FAULTS, plant, { concurrency: availableParallelism(), stopOnError: false })
const lastStep = Math.max(...caughtAt)
const unplanted = await simulateWith(null, lastStep)
if (unplanted) throw new Error(`The server fails with nothing planted: ${unplanted.difference}`)
console.log(`Nothing planted: no difference in ${lastStep} steps of seed ${seed}.`)
