import assert from 'node:assert/strict'
import { after, afterEach, before, test } from 'node:test'
import { DAY, MINUTE } from '#rules'
import { REAL_OPERATORS, startOperatorMocks } from '../operators/testing/index.js'
import { walletOf } from '../operators/testing/adapterBench.js'
import { FAULT_NAMES } from '../operators/testing/mockServer.js'
import { dumpAsText, openTestDatabase } from '../testing/databases.js'
import { ok } from '../testing/driver.js'
import { windDown } from './testing/backOffice.js'
import { compareBooks } from './testing/compareBooks.js'
import { createClock, startMockedShop } from './testing/mockedShop.js'

const STOCK = 1000
const clock = createClock()
const logs = []
let database, mocks, trial, product

before(async () => {
	database = await openTestDatabase()
	mocks = await startOperatorMocks({ now: clock.now })
	trial = await startMockedShop({
		database,
		mocks,
		clock,
		logLevel: 'trace',
		onLog: (line) => logs.push(line),
	})
	product = await trial.driver.addProduct({ stock: STOCK })
	trial.facts.supplied.set(product.id, STOCK)
})

afterEach(async () => {
	for (const mock of mocks.all) mock.faultFor = () => undefined
	await windDown(trial)
	assert.deepEqual((await compareBooks(trial)).differences, [])
})

after(async () => {
	mocks.stop()
	await trial.stop()
	await database.close()
})

const newOrder = async () => {
	const buyer = await trial.driver.signIn()
	const order = await ok(buyer.order(product))
	return {
		buyer,
		start: (operator, fields) => buyer.startPayment(order, { operator, walletNumber: walletOf(operator), ...fields }),
		read: () => buyer.get(`/orders/${order.id}`),
		cancel: () => buyer.post(`/orders/${order.id}/cancel`),
	}
}

const skip = (time) => {
	clock.advance(time)
	return trial.runJobs()
}

test('while one operator keeps every call waiting, the others and the catalogue answer', async () => {
	const stuck = []
	const others = [await newOrder(), await newOrder()]
	// More than the database has connections, so a call that held one would starve the shop.
	while (stuck.length < 20) stuck.push(await newOrder())
	const events = []
	const waiting = []
	const allWaiting = new Promise((resolve) => {
		mocks.wave.faultFor = () => new Promise((answer) => waiting.push(answer) === stuck.length && resolve())
	})
	const starts = stuck.map(({ start }) => ok(start('wave')).then(() => events.push('wave')))
	await allWaiting

	await trial.driver.get('/products')
	await stuck[0].cancel()
	for (const [position, operator] of ['mtn', 'orange'].entries()) {
		await mocks[operator].pay(await ok(others[position].start(operator)))
		events.push((await others[position].read()).status)
	}
	waiting.forEach((answer) => answer())
	await Promise.all(starts)
	assert.deepEqual(events, ['confirmed', 'confirmed', ...stuck.map(() => 'wave')])
})

for (const operator of REAL_OPERATORS) {
	test(`${operator}: a start call that timed out is recovered, with no callback`, async () => {
		const { start, read } = await newOrder()
		mocks[operator].failNext('hang_after', 'start')
		assert.equal((await ok(start(operator))).status, 'pending')
		await skip(MINUTE)
		assert.ok(mocks[operator].approve(mocks[operator].chargeOf((await read()).payments[0])))
		await skip(MINUTE)
		assert.equal((await read()).status, 'confirmed')
	})

	test(`${operator}: a start call that never arrived expires after ten minutes`, async () => {
		const { start, read } = await newOrder()
		mocks[operator].failNext('hang', 'start')
		await ok(start(operator))
		await skip(10 * MINUTE)
		assert.equal((await read()).payments[0].status, 'expired')
	})

	test(`${operator}: an order paid in its last minute is confirmed though the callback is lost`, async () => {
		const { start, read } = await newOrder()
		await skip(26 * MINUTE)
		const payment = await ok(start(operator))
		await skip(3.5 * MINUTE)
		assert.ok(mocks[operator].approve(mocks[operator].chargeOf(payment)))
		await skip(0.5 * MINUTE)
		assert.equal((await read()).status, 'confirmed')
	})

	test(`${operator}: a forged callback changes nothing and costs no call`, async () => {
		const mock = mocks[operator]
		const payment = await ok((await newOrder()).start(operator))
		const forged = mock.callbackOf({ ...mock.chargeOf(payment), state: 'paid', notifToken: 'guess' })
		const headers = () => ({ 'content-type': 'application/json', 'wave-signature': `t=${clock.now() / 1000},v1=00` })
		const rows = await dumpAsText(database.db)
		const counts = { ...mock.counts }
		for (const segment of ['', `/${payment.id}`, `/${payment.id}-${'0'.repeat(32)}`]) {
			const url = `https://shop.invalid/callbacks/${operator}${segment}`
			for (const body of [forged.body, '', '{'])
				assert.equal(await mock.deliver({ ...forged, url, headers, body }), 401)
		}
		assert.deepEqual([await dumpAsText(database.db), mock.counts], [rows, counts])
	})
}

test('no full wallet number reaches the database, the logs or a reply, whatever the operator sends back', async () => {
	const replies = []
	for (const operator of REAL_OPERATORS) {
		const mock = mocks[operator]
		const walletNumber = walletOf(operator)
		const quoting = (status) => [status, { code: walletNumber, message: walletNumber, reason: walletNumber }]
		// Hangs are left out: their errors are the adapters' own words, and the tests above have logged them.
		for (const fault of [...FAULT_NAMES.filter((name) => !name.startsWith('hang')), ...[400, 401, 500].map(quoting)]) {
			const spoiled = await newOrder()
			const paid = await newOrder()
			const payment = await ok(paid.start(operator))
			await mock.pay(payment)
			mock.faultFor = ({ name }) => (name === 'token' ? undefined : fault)
			replies.push(await spoiled.start(operator), await spoiled.start(operator, { walletNumber: `${walletNumber}9` }))
			replies.push(await paid.cancel(), await trial.asOwner('POST', `/payments/${payment.id}/ask`))
			await mock.deliver(mock.callbackOf(mock.chargeOf(payment)))
			await skip(DAY)
			replies.push(await spoiled.read())
			mock.faultFor = () => undefined
			// After a 401, the adapter pauses before it asks for another token.
			clock.advance(5 * MINUTE)
		}
	}
	const places = { database: await dumpAsText(database.db), logs: logs.join(''), replies: JSON.stringify(replies) }
	assert.match(places.database, /•••• 5678/)
	assert.match(places.logs, /start call had no answer/)
	for (const [place, text] of Object.entries(places)) assert.ok(!/[157]12345678/.test(text), place)
})
