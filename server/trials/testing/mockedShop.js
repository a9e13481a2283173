import assert from 'node:assert/strict'
import { setMaxListeners } from 'node:events'
import { after, DAY } from '#rules'
import { buildApp } from '../../app.js'
import { migrate } from '../../db/migrate.js'
import { createLog } from '../../http/log.js'
import { runDueJobs } from '../../jobs/schedule.js'
import { configureOperators } from '../../operators/index.js'
import { REAL_OPERATORS } from '../../operators/testing/index.js'
import { createShop } from '../../shop.js'
import { addStaff, openStaffSession } from '../../staff/accounts.js'
import { driveShop } from '../../testing/driver.js'
import { PUBLIC_URL } from '../../testing/liveShop.js'
import { createFacts } from './facts.js'

/** A clock that stands still until it is moved. */
export const createClock = (start = '2027-01-06T09:00:00Z') => {
	let now = new Date(start)
	return { now: () => now, advance: (time) => (now = after(now, time)) }
}

/** Time for rate limits that passes only by sleeping, so that pacing costs a trial no real time. */
export const createVirtualTimer = () => {
	let now = Date.now()
	return { now: () => now, sleep: async (time) => void (now += time) }
}

/** Deadlines that pass as soon as the mock leaves a call hanging, and never otherwise. */
const timeOutOnHang = (mock) => {
	let deadline = new AbortController()
	mock.onHang = () => {
		deadline.abort()
		deadline = new AbortController()
	}
	return () => {
		// Every open call listens to this one signal.
		setMaxListeners(0, deadline.signal)
		return deadline.signal
	}
}

/**
 * One real adapter on its mock, with no wait in real time. The adapter's pace and the mock's rate limit share one
 * timer, so the jobs must make their calls one by one.
 */
export const createMockedAdapter = (mock, operator, timer = createVirtualTimer()) => {
	mock.rateLimit.timer = timer
	const settings = { publicUrl: PUBLIC_URL, timer, callsAtOnce: 1, startTimer: timeOutOnHang(mock) }
	return configureOperators(mock.env, settings).operators[operator]
}

/** Calls the routes with no socket between, which is faster. A crash fails the trial. */
const injectInto =
	(app) =>
	async (method, url, { body, token, headers } = {}) => {
		const reply = await app.inject({
			method,
			url,
			body,
			headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
		})
		assert.notEqual(reply.statusCode, 500, `${method} ${url} crashed`)
		return { status: reply.statusCode, body: reply.body && reply.json() }
	}

const openSessionAs = async (shop, role) => {
	await addStaff(shop, `trial-${role}`, null, role)
	return (await openStaffSession(shop, `trial-${role}`, 36_500 * DAY)).token
}

/** The live server in this process, on real adapters and mock operators. Jobs run only when asked. */
export const startMockedShop = async ({
	database,
	mocks,
	clock,
	createAdapter = createMockedAdapter,
	onLog = () => {},
	logLevel = 'error',
}) => {
	await migrate(database.db, 'live')
	const texts = new Map()
	const shop = createShop({
		db: database.db,
		clock,
		operators: Object.fromEntries(REAL_OPERATORS.map((name) => [name, createAdapter(mocks[name], name)])),
		sms: { send: async (phone, text) => texts.set(phone, text) },
		log: createLog(logLevel, { write: onLog }),
	})
	const app = await buildApp(shop, { unlimited: () => true, queuesBusyCallers: false })
	const url = await app.listen({ host: '127.0.0.1', port: 0 })
	mocks.sendCallbacksTo(url)
	const ownerToken = await openSessionAs(shop, 'owner')
	const clerkToken = await openSessionAs(shop, 'clerk')
	const codeFor = (phone) => texts.get(phone).match(/\d{6}/)[0]
	const call = injectInto(app)
	const callAs = (token) => (method, path, body, headers) => call(method, `/staff${path}`, { body, token, headers })

	return {
		shop,
		mocks,
		clock,
		facts: createFacts(),
		codeFor,
		call,
		asOwner: callAs(ownerToken),
		asClerk: callAs(clerkToken),
		driver: driveShop(url, { codeFor, staffToken: () => ownerToken }),
		runJobs: () => runDueJobs(shop),
		stop: () => app.close(),
	}
}
