import assert from 'node:assert/strict'
import { after, afterEach, test } from 'node:test'
import { HOUR, MINUTE, SECOND } from '#rules'
import { callSoon, slowDown, waitForSlot } from '../operators/pacing.js'
import { walletOf } from '../operators/testing/adapterBench.js'
import { startOperatorMocks } from '../operators/testing/index.js'
import { reconcilePayments } from '../payments/reconcile.js'
import { openTestDatabase } from '../testing/databases.js'
import { CREDIT, ok } from '../testing/driver.js'
import { windDown } from './testing/backOffice.js'
import { compareBooks } from './testing/compareBooks.js'
import { createClock, startMockedShop } from './testing/mockedShop.js'

const STOCK = 1000
const clock = createClock()
const database = await openTestDatabase()
const mocks = await startOperatorMocks({ now: clock.now })
const { mtn } = mocks
const trial = await startMockedShop({ database, mocks, clock })
const { timer } = trial.shop.operators.mtn.pace
const product = await trial.driver.addProduct({ stock: STOCK })
trial.facts.supplied.set(product.id, STOCK)

afterEach(async () => {
	mtn.faultFor = () => undefined
	await timer.sleep(HOUR)
	await windDown(trial)
	assert.deepEqual((await compareBooks(trial)).differences, [])
	Object.assign(mtn.rateLimit, { max: 10, refused: 0 })
	await timer.sleep(HOUR)
})

after(async () => {
	mocks.stop()
	await trial.stop()
	await database.close()
})

const WALLET = { operator: 'mtn', walletNumber: walletOf('mtn') }

const startPurchase = async (terms) => {
	const buyer = await trial.driver.signIn()
	const order = await ok(buyer.order(product, terms))
	return { buyer, order, payment: await ok(buyer.startPayment(order, WALLET)) }
}

/** Orders that their buyers pay in time, and whose callbacks are lost. */
const payUnheard = async (count) => {
	const purchases = []
	while (purchases.length < count) purchases.push(await startPurchase())
	for (const { payment } of purchases) mtn.approve(mtn.chargeOf(payment))
	return purchases
}

const readStatuses = async (purchases) => {
	const ids = purchases.map(({ order }) => order.id)
	const orders = await database.db.selectFrom('orders').select('status').distinct().where('id', 'in', ids).execute()
	return orders.map(({ status }) => status)
}

const skip = (time) => {
	clock.advance(time)
	return trial.runJobs()
}

test('60 orders paid during an outage wait for MTN, and are then confirmed within its 10 calls a second', async () => {
	const purchases = await payUnheard(60)
	mtn.faultFor = () => 'error'
	await skip(2 * HOUR)
	assert.deepEqual(await readStatuses(purchases), ['awaiting_payment'])
	mtn.faultFor = () => undefined
	await skip(MINUTE)
	assert.deepEqual([await readStatuses(purchases), mtn.rateLimit.refused], [['confirmed'], 0])
})

test('under a lower limit than it was told of, the shop slows down and loses no order', async () => {
	const purchases = await payUnheard(30)
	mtn.rateLimit.max = 2
	await skip(HOUR)
	await skip(MINUTE)
	assert.deepEqual(await readStatuses(purchases), ['confirmed'])
	assert.ok(mtn.rateLimit.refused > 0 && mtn.rateLimit.refused <= 4, `${mtn.rateLimit.refused} calls got a 429`)
})

test('the order nearest to being cancelled is asked about first, before older installments', async () => {
	const credit = await startPurchase(CREDIT)
	await mtn.pay(credit.payment)
	const installment = await ok(credit.buyer.startPayment(credit.order, { ...WALLET, amount: 500 }))
	const buyer = await trial.driver.signIn()
	const oldOrder = await ok(buyer.order(product))
	clock.advance(10 * MINUTE)
	const { payment: onNewOrder } = await startPurchase()
	clock.advance(10 * MINUTE)
	const onOldOrder = await ok(buyer.startPayment(oldOrder, WALLET))
	const asked = []
	mtn.faultFor = ({ name, url }) => void (name === 'status' && asked.push(url.pathname.split('/').at(-1)))
	clock.advance(MINUTE)
	await reconcilePayments(trial.shop, 'mtn')
	assert.deepEqual(asked, [onOldOrder.id, onNewOrder.id, installment.id])
})

test('processes share the time slots, the pause after a 429, and a bound on the wait', async () => {
	// A stopped timer shows each slot as a wait. The processes have only the database in common.
	const waits = []
	const stopped = { now: timer.now, sleep: async (time) => waits.push(Math.round(time)) }
	const newProcess = () => ({ ...trial.shop, operators: { mtn: { pace: { callsPerSecond: 12, timer: stopped } } } })
	const processes = Array.from({ length: 6 }, newProcess)
	await Promise.all(processes.map((shop) => waitForSlot(shop, 'mtn')))
	assert.deepEqual(
		waits.splice(0).sort((a, b) => a - b),
		[100, 200, 300, 400, 500],
	)
	await Promise.all(processes.map((shop) => slowDown(shop, 'mtn', 5 * SECOND)))
	await assert.rejects(callSoon(processes[0], 'mtn', assert.fail), /^NotSent: Too many calls to mtn are waiting/)
	for (const shop of processes.slice(0, 2)) await waitForSlot(shop, 'mtn')
	assert.deepEqual(waits.splice(0), [5200, 5400])
	await timer.sleep(MINUTE)
	for (const shop of processes.slice(0, 2)) await waitForSlot(shop, 'mtn')
	assert.deepEqual(waits, [100])
})

test('a start that was never sent, or that MTN refused with a 500, fails and can be retried at once', async () => {
	const buyer = await trial.driver.signIn()
	const order = await ok(buyer.order(product))
	mtn.revokeTokens()
	for (const [fault, route] of [
		['drop', 'token'],
		[[500, { code: 'NOT_ALLOWED' }], 'start'],
	]) {
		mtn.failNext(fault, route)
		const { status, failureReason } = await ok(buyer.startPayment(order, WALLET))
		assert.deepEqual([status, failureReason], ['failed', 'operator_unavailable'])
	}
	assert.equal((await ok(buyer.startPayment(order, WALLET))).status, 'pending')
})

test('staff are told why a refund was refused, and when it may have gone', async () => {
	const expected = []
	for (const [charge, queueReason, refusalReason, code] of [
		[{ refusesRefunds: true }, 'refused', 'shop_balance', 'NOT_ENOUGH_FUNDS'],
		[{ refundError: 'INTERNAL_PROCESSING_ERROR' }, 'unconfirmed', null, 'INTERNAL_PROCESSING_ERROR'],
	]) {
		const { buyer, order, payment } = await startPurchase()
		await mtn.pay(payment)
		Object.assign(mtn.chargeOf(payment), charge)
		await buyer.post(`/orders/${order.id}/cancel`)
		expected.push([queueReason, refusalReason, `MTN failed the refund ${code}`])
	}
	await skip(MINUTE)
	const { items } = await ok(trial.asClerk('GET', '/refunds'))
	assert.deepEqual(
		items.map((refund) => [refund.queueReason, refund.refusalReason, refund.operatorNote]).sort(),
		expected,
	)
})
