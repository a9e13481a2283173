import { spawnSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readCounts } from '../testing/options.js'
import { PLANTED_FAULTS } from './plantedFaults.js'

const ROOT = join(import.meta.dirname, '../../..')
const { seed, steps } = readCounts({ seed: 1, steps: 5000 })

/** Runs the simulation on a scratch copy of the server, with a fault if one is given. Gives what it found, or null. */
const simulateWith = (fault) => {
	const copy = mkdtempSync(join(tmpdir(), 'shop-planted-'))
	try {
		for (const name of ['package.json', 'rules', 'server'])
			cpSync(join(ROOT, name), join(copy, name), { recursive: true })
		symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'))
		if (fault) {
			const file = join(copy, 'server', fault.file)
			writeFileSync(file, readFileSync(file, 'utf8').replace(fault.find, fault.put))
		}
		const args = ['server/trials/simulation/command.js', `--seed=${seed}`, `--steps=${steps}`]
		const { status, stderr } = spawnSync(process.execPath, args, { cwd: copy, encoding: 'utf8' })
		if (status === 0) return null
		// An edit that only breaks the program proves nothing.
		const [, count, first] = /(\d+) differences, starting with:\n(.*)/.exec(stderr) ?? []
		if (!count) throw new Error(`The run broke before the books were compared:\n${stderr}`)
		return `${count} differences, such as: ${first}`
	} finally {
		rmSync(copy, { recursive: true })
	}
}

const unplanted = simulateWith(null)
if (unplanted) throw new Error(`The server fails with nothing planted: ${unplanted}`)
console.log(`Seed ${seed}, ${steps} steps. Nothing planted: no difference.`)
for (const fault of PLANTED_FAULTS) {
	const found = simulateWith(fault)
	console.log(found ? `Caught: ${fault.name}\n  ${found}` : `MISSED: ${fault.name}`)
	if (!found) process.exitCode = 1
}
