import assert from 'node:assert/strict'
import { DAY, HOUR, MINUTE, SECOND } from '#rules'
import { sendRefunds } from '../../payments/sendRefunds.js'
import { windDown } from '../testing/backOffice.js'
import { compareBooks } from '../testing/compareBooks.js'
import { REAL_OPERATORS } from '../testing/mockedShop.js'
import { BUYER_STEPS } from './buyers.js'
import { takeTurnsOnEachOrder } from './faults.js'
import { deliver, PAYER_STEPS } from './payers.js'
import { STAFF_STEPS } from './staff.js'
import { createWorld } from './world.js'

const STEPS_BETWEEN_CHECKS = 10_000
const DIFFERENCES_SHOWN = 10
const LONGEST_JUMPS = [
	[70, 3 * MINUTE],
	[22, 40 * MINUTE],
	[6, DAY + HOUR],
	[2, 40 * DAY],
]

const runJobs = async (world) => {
	await takeTurnsOnEachOrder(world)
	await world.runJobs()
	// A refund that the last sweep made may or may not have been tried in it.
	await Promise.all(REAL_OPERATORS.map((operator) => sendRefunds(world.shop, operator)))
	world.waitingItsTurn.clear()
}

// One jump in five is downtime, after which buyers and callbacks get in before the jobs.
const jumpClock = async (world) => {
	world.clock.advance(world.random.between(SECOND, world.random.weighted(LONGEST_JUMPS)))
	world.count('clock: jump')
	if (world.random.chance(0.8)) await runJobs(world)
}

const STEPS = [...BUYER_STEPS, ...PAYER_STEPS, ...STAFF_STEPS, [6, jumpClock]]

// Callbacks still in the post stay there, unless nothing else could tell the shop of the money.
const check = async (world) => {
	world.isCalm = true
	for (const letter of world.post.filter(({ mustArrive }) => mustArrive)) await deliver(world, letter)
	await windDown(world, () => runJobs(world))
	world.isCalm = false
	const { differences, summary } = await compareBooks(world, world.supplied)
	const shown = differences.slice(0, DIFFERENCES_SHOWN).join('\n')
	assert.ok(differences.length === 0, `${differences.length} differences, starting with:\n${shown}`)
	assert.deepEqual(world.errors, [])
	return summary
}

/** Runs the real server through random steps on an empty database. Throws, naming the seed, if its books go wrong. */
export const simulate = async ({ seed, steps, database, onCheck }) => {
	const world = await createWorld(seed, database)
	try {
		await world.populate()
		let summary
		while (world.step < steps) {
			world.step += 1
			world.clock.advance(world.random.between(1, 3 * SECOND))
			await world.random.weighted(STEPS)(world)
			if (world.step % STEPS_BETWEEN_CHECKS > 0 && world.step < steps) continue
			summary = await check(world)
			onCheck?.(world.step)
		}
		return { ...summary, events: Object.fromEntries(Object.entries(world.events).sort()) }
	} catch (cause) {
		const replay = `npm run simulate -- --seed ${seed} --steps ${world.step}`
		throw new Error(`Step ${world.step} failed. Replay it with: ${replay}\n${cause.message}`, { cause })
	} finally {
		world.mocks.stop()
		await world.stop()
	}
}
