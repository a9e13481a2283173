import assert from 'node:assert/strict'
import { buildDemo } from '../demo/shop.js'
import { createLog } from '../http/log.js'
import { auditBooks } from '../ledger/audit.js'
import { openTestDatabase } from './databases.js'
import { CREDIT, driveShop } from './driver.js'

/**
 * The real server in this process, with the demo's stand-ins and no timers: jobs run when a test moves the clock.
 * Stopping it checks that the books are clean and that no request crashed.
 */
export const startTestShop = async ({ now = '2027-01-06T09:00:00Z' } = {}) => {
	const database = await openTestDatabase()
	const logs = []
	const log = createLog('info', { write: (line) => logs.push(line) })
	const { app, shop, standIn } = await buildDemo(database, { now: new Date(now), log })
	const driver = driveShop(await app.listen({ host: '127.0.0.1', port: 0 }))

	/** A new buyer's credit, down payment made and delivered today. By default 120,000: 24,000 down, 6 × 16,000. */
	const deliveredCredit = async (terms, productFields) => {
		const buyer = await driver.signIn()
		const product = await driver.addProduct(productFields)
		const order = await driver.deliver((await buyer.buy(product, { ...CREDIT, ...terms })).id)
		return { buyer, product, order, read: () => buyer.get(`/orders/${order.id}`) }
	}

	const stop = async () => {
		await app.close()
		const { findings } = await auditBooks(shop.db)
		await database.close()
		assert.deepEqual(findings, [])
		assert.deepEqual(
			logs.filter((line) => /(request|task) failed/.test(line)),
			[],
		)
	}

	return { ...driver, app, db: shop.db, parts: shop, standIn, logs, deliveredCredit, stop }
}

/** Asserts that a reply is a refusal with that status and code, and gives its error. */
export const refused = async (reply, status, code) => {
	const { status: actual, body } = await reply
	assert.deepEqual([actual, body.error?.code], [status, code], JSON.stringify(body))
	assert.ok(body.error.message.length > 5)
	return body.error
}
