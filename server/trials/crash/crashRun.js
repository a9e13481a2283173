import { setTimeout } from 'node:timers/promises'
import pLimit from 'p-limit'
import pMap from 'p-map'
import { openPostgres } from '../../db/postgres.js'
import { startLiveShop } from '../../testing/liveShop.js'
import { createFacts } from '../testing/facts.js'
import { randomFrom } from '../testing/random.js'
import { shopOnce } from './load.js'
import { trackServers } from './servers.js'
import { awaitReconciliation, checkAcknowledged, runAudit, settleAndCompare } from './verify.js'

const BUYERS_AT_ONCE = 16
const PRODUCTS = 3
const STOCK = 1_000_000
// Most of a kill's time is the next process's start, so two kills overlap. One more process is always running.
const KILLS_AT_ONCE = 2
// The load needs more of MTN than its usual limit.
const MTN_CALLS_PER_SECOND = 100
const FAULTS = ['drop', 'lose_reply', 'error', 'error_after']

/** The real time, until `advance` pushes it ahead. */
const createRunningClock = () => {
	let lead = 0
	return { now: () => new Date(Date.now() + lead), advance: (time) => (lead += time) }
}

// Slow operators leave more calls open when a process dies.
const slowDown = (mock, random) => {
	mock.onStart = () => setTimeout(random.between(0, 40))
	mock.faultFor = async () => {
		await setTimeout(random.between(0, 20))
		return random.chance(0.03) ? random.oneOf(FAULTS) : undefined
	}
}

const crashThings = async (run, { cluster, kills, restarts, report }) => {
	const { random, counts, servers } = run
	const oneAtATime = pLimit(1)

	// The database's crashes are spread evenly among the kills.
	const crashDatabaseIfDue = async () => {
		while (counts.databaseRestarts < Math.min(restarts, Math.floor((counts.kills * (restarts + 1)) / kills))) {
			await cluster.restart('immediate')
			counts.databaseRestarts += 1
		}
	}

	const kill = async () => {
		if (run.isOver) return
		await setTimeout(random.between(100, 500))
		await servers.killOne(() => run.isOver)
		counts.kills += 1
		if (counts.kills % 100 === 0 && counts.kills < kills) report(`${counts.kills} kills so far`)
		await oneAtATime(crashDatabaseIfDue)
	}

	await pMap(Array(kills), kill, { concurrency: KILLS_AT_ONCE, stopOnError: false })
}

const underLoad = async (run, disturb) => {
	const keepShopping = async () => {
		while (!run.isOver) await shopOnce(run)
	}
	const workers = [disturb, ...Array(BUYERS_AT_ONCE).fill(keepShopping)]
	const results = await Promise.allSettled(workers.map((work) => work().finally(() => (run.isOver = true))))
	const failure = results.find(({ status }) => status === 'rejected')
	if (failure) throw failure.reason
}

/** Kills `serve` processes and crashes their database under payment load. Throws if anything is lost or doubled. */
export const crashRun = async ({ cluster, kills, restarts, report }) => {
	const clock = createRunningClock()
	const random = randomFrom('crash')
	const database = openPostgres(cluster.url)
	const shop = await startLiveShop({
		databaseUrl: cluster.url,
		processes: KILLS_AT_ONCE + 1,
		env: { LOG_LEVEL: 'error', MTN_CALLS_PER_SECOND },
		now: clock.now,
	})
	try {
		const products = []
		while (products.length < PRODUCTS) products.push(await shop.addProduct({ stock: STOCK }))
		const run = {
			db: database.db,
			mocks: shop.mocks,
			random,
			products,
			facts: { ...createFacts(), supplied: new Map(products.map(({ id }) => [id, STOCK])) },
			servers: trackServers(shop, random),
			staffToken: (await shop.staff()).token,
			acknowledged: { orders: [], payments: [], successes: [], cancellations: [] },
			counts: { kills: 0, databaseRestarts: 0, buyers: 0 },
		}
		shop.mocks.mtn.rateLimit.max = MTN_CALLS_PER_SECOND
		for (const mock of shop.mocks.all) slowDown(mock, random)
		await underLoad(run, () => crashThings(run, { cluster, kills, restarts, report }))
		report(`${run.counts.kills} kills and ${run.counts.databaseRestarts} database crashes`)

		await checkAcknowledged(run)
		const counts = Object.entries(run.acknowledged).map(([what, ids]) => `${ids.length} ${what}`)
		report(`Acknowledged, with none lost or doubled: ${counts.join(', ')}`)
		report(`Audit straight after: ${await runAudit(cluster.url)}`)

		for (const mock of shop.mocks.all) mock.faultFor = () => undefined
		await awaitReconciliation(run)
		report('The live processes found all the money whose callback was lost')

		await run.servers.stop()
		const summary = await settleAndCompare(run, clock)
		report(`The books match the operators' records: ${JSON.stringify(summary)}`)
	} finally {
		await shop.stop()
		await database.close()
	}
}
