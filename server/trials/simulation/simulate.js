import assert from 'node:assert/strict'
import { DAY, HOUR, MINUTE, SECOND } from '#rules'
import { windDown } from '../testing/backOffice.js'
import { compareBooks } from '../testing/compareBooks.js'
import { Difference } from '../testing/facts.js'
import { BUYER_STEPS } from './buyers.js'
import { CLOSING_STEPS } from './closings.js'
import { DIRECT_PAYMENT_STEPS } from './directPayments.js'
import { checkPace, OPERATOR_STEPS } from './operators.js'
import { deliver, PAYER_STEPS } from './payers.js'
import { STAFF_STEPS } from './staff.js'
import { createWorld, populate } from './world.js'

const DIFFERENCES_SHOWN = 10
const LONGEST_JUMPS = [
	[70, 3 * MINUTE],
	[22, 40 * MINUTE],
	[6, DAY + HOUR],
	[2, 40 * DAY],
]

// One jump in five is downtime, after which buyers and callbacks get in before the jobs.
const jumpClock = async (world) => {
	world.clock.advance(world.random.between(SECOND, world.random.weighted(LONGEST_JUMPS)))
	world.count('clock: jump')
	if (world.random.chance(0.8)) await world.runJobs()
}

const STEPS = [
	...BUYER_STEPS,
	...PAYER_STEPS,
	...OPERATOR_STEPS,
	...STAFF_STEPS,
	...DIRECT_PAYMENT_STEPS,
	...CLOSING_STEPS,
	[6, jumpClock],
]

// Late callbacks stay late, unless nothing else could tell the shop of the money.
const check = async (world) => {
	world.isCalm = true
	for (const queued of world.lateCallbacks.filter(({ mustArrive }) => mustArrive)) await deliver(world, queued)
	await windDown(world)
	world.isCalm = false
	checkPace(world)
	const { differences, summary } = await compareBooks(world)
	const shown = differences.slice(0, DIFFERENCES_SHOWN).join('\n')
	if (differences.length > 0) throw new Difference(`${differences.length} in the books, starting with: ${shown}`)
	assert.deepEqual(world.errors, [])
	return summary
}

/**
 * Runs the real server through random steps on an empty database, and compares its books after every `checkEvery`.
 * Throws if the shop goes wrong, with the command that replays the run.
 */
export const simulate = async ({ seed, steps, checkEvery = 10_000, database, onCheck }) => {
	const world = await createWorld(seed, database)
	try {
		await populate(world)
		let summary
		while (world.step < steps) {
			world.step += 1
			world.clock.advance(world.random.between(1, 3 * SECOND))
			await world.restRateLimits()
			await world.random.weighted(STEPS)(world)
			if (world.step % checkEvery > 0 && world.step < steps) continue
			summary = await check(world)
			onCheck?.(world.step)
		}
		return { ...summary, events: Object.fromEntries(Object.entries(world.events).sort()) }
	} catch (cause) {
		const replay = `npm run simulate -- --seed ${seed} --steps ${world.step} --check-every ${checkEvery}`
		throw new Error(`Step ${world.step} failed. Replay it with: ${replay}\n${cause}`, { cause })
	} finally {
		world.mocks.stop()
		await world.stop()
	}
}
