import assert from 'node:assert/strict'
import { after, DAY } from '#rules'
import { buildApp } from '../../app.js'
import { migrate } from '../../db/migrate.js'
import { createLog } from '../../http/log.js'
import { runDueJobs } from '../../jobs/schedule.js'
import { configureOperators } from '../../operators/index.js'
import { createShop } from '../../shop.js'
import { addStaff, openStaffSession } from '../../staff/accounts.js'
import { driveShop } from '../../testing/driver.js'
import { PUBLIC_URL } from '../../testing/liveShop.js'

/** The operators that have a real adapter. */
export const REAL_OPERATORS = ['wave', 'mtn', 'orange']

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

/** One real adapter on its mock. The adapter's pace and the mock's rate limit share one timer. */
export const adapterOn = (mocks, operator, { timer = createVirtualTimer(), ...settings } = {}) => {
	mocks[operator].rateLimit.timer = timer
	return configureOperators(mocks[operator].env, { publicUrl: PUBLIC_URL, timer, ...settings }).operators[operator]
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

/** The live server in this process, on real adapters and mock operators. Jobs run only when asked. */
export const startMockedShop = async ({ database, mocks, clock, adapterOf, onLog = () => {}, logLevel = 'error' }) => {
	await migrate(database.db, 'live')
	const texts = new Map()
	const shop = createShop({
		db: database.db,
		clock,
		operators: Object.fromEntries(REAL_OPERATORS.map((name) => [name, adapterOf?.(name) ?? adapterOn(mocks, name)])),
		sms: { send: async (phone, text) => texts.set(phone, text) },
		log: createLog(logLevel, { write: onLog }),
	})
	const app = await buildApp(shop, { unlimited: () => true })
	const url = await app.listen({ host: '127.0.0.1', port: 0 })
	mocks.sendCallbacksTo(url)
	await addStaff(shop, 'trial', null)
	const { token } = await openStaffSession(shop, 'trial', 36_500 * DAY)
	const codeFor = (phone) => texts.get(phone).match(/\d{6}/)[0]
	const call = injectInto(app)

	return {
		shop,
		mocks,
		clock,
		codeFor,
		call,
		asStaff: (method, path, body) => call(method, `/staff${path}`, { body, token }),
		driver: driveShop(url, { codeFor, staffToken: () => token }),
		runJobs: () => runDueJobs(shop),
		stop: () => app.close(),
	}
}
