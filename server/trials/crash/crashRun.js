import { setTimeout } from 'node:timers/promises'
import { openPostgres } from '../../db/postgres.js'
import { startLiveShop } from '../../testing/liveShop.js'
import { createFacts } from '../testing/facts.js'
import { randomFrom } from '../testing/random.js'
import { shopOnce } from './load.js'
import { awaitReconciliation, checkAcknowledged, runAudit, settleAndCompare } from './verify.js'

const [BUYERS_AT_ONCE, PRODUCTS, STOCK] = [16, 3, 100_000]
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

const crashThings = async (run, { shop, cluster, kills, restarts }) => {
	const { random, counts } = run
	for (let kill = 1; kill <= kills && !run.isOver; kill += 1) {
		await setTimeout(random.between(200, 1000))
		const victim = random.between(0, 1)
		await shop.servers[victim].stop('SIGKILL')
		counts.kills += 1
		shop.servers[victim] = await shop.serve()
		while (counts.databaseRestarts < Math.min(restarts, Math.floor((kill * (restarts + 1)) / kills))) {
			await cluster.restart('immediate')
			counts.databaseRestarts += 1
		}
		for (const server of shop.servers) {
			if (server.child.exitCode !== null) throw new Error(`A process died by itself:\n${server.output().slice(-2000)}`)
		}
	}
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

/** Kills two `serve` processes and crashes their database under payment load. Throws if anything is lost or doubled. */
export const crashRun = async ({ cluster, kills, restarts, report }) => {
	const [clock, random, database] = [createRunningClock(), randomFrom('crash'), openPostgres(cluster.url)]
	const shop = await startLiveShop({
		databaseUrl: cluster.url,
		processes: 2,
		env: { LOG_LEVEL: 'error' },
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
			anyDriver: () => random.oneOf(shop.servers).driver,
			acknowledged: { orders: [], payments: [], successes: [], cancellations: [] },
			counts: { kills: 0, databaseRestarts: 0, buyers: 0 },
		}
		for (const mock of shop.mocks.all) slowDown(mock, random)
		await underLoad(run, () => crashThings(run, { shop, cluster, kills, restarts }))
		report(`${run.counts.kills} kills and ${run.counts.databaseRestarts} database crashes`)

		await checkAcknowledged(run)
		const counts = Object.entries(run.acknowledged).map(([what, ids]) => `${ids.length} ${what}`)
		report(`Acknowledged, with none lost or doubled: ${counts.join(', ')}`)
		report(`Audit straight after: ${await runAudit(cluster.url)}`)

		for (const mock of shop.mocks.all) mock.faultFor = () => undefined
		await awaitReconciliation(run)
		report('The live processes found all the money whose callback was lost')

		await Promise.all(shop.servers.map((server) => server.stop()))
		const summary = await settleAndCompare(run, clock)
		report(`The books match the operators' records: ${JSON.stringify(summary)}`)
	} finally {
		await shop.stop()
		await database.close()
	}
}
