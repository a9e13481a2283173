import assert from 'node:assert/strict'
import { after, afterEach, test } from 'node:test'
import { DAY, HOUR, MINUTE, SECOND, toEpochMs } from '#rules'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'
import { cancelUnpaidOrders } from './expiry.js'

const shop = await startTestShop()
const setReachable = (reachable) => shop.post('/demo/operators', { reachable })
after(shop.stop)
afterEach(() => setReachable(true))

const ORANGE = { operator: 'orange', walletNumber: '0700000003' }

const placeOrder = async () => {
	const buyer = await shop.signIn()
	const order = await ok(buyer.order(await shop.addProduct()))
	return {
		buyer,
		start: (wallet) => buyer.startPayment(order, wallet),
		readStatus: async () => (await buyer.get(`/orders/${order.id}`)).status,
	}
}

test('during an outage an order with a pending payment waits, and the first answer decides it', async () => {
	const paid = await placeOrder()
	const unapproved = await placeOrder()
	const neverStarted = await placeOrder()
	const readAll = () => Promise.all([paid, unapproved, neverStarted].map((order) => order.readStatus()))
	const payment = await ok(paid.start())
	await ok(unapproved.start())
	// An answer from before the 30 minutes ended says nothing of the last minute.
	await shop.skip(29 * MINUTE)
	await setReachable(false)
	await shop.decide(payment.id, 'success', 0)
	await shop.skip(2 * MINUTE)
	await shop.skip(23 * HOUR)
	assert.deepEqual(await readAll(), ['awaiting_payment', 'awaiting_payment', 'cancelled'])
	await refused(unapproved.start(), 409, 'order_expired')
	await setReachable(true)
	await shop.skip(SECOND)
	assert.deepEqual(await readAll(), ['confirmed', 'cancelled', 'cancelled'])
})

test('after 24 hours with no answer the order is cancelled, and money found later is refunded', async () => {
	const { buyer, start, readStatus } = await placeOrder()
	const payment = await ok(start())
	await setReachable(false)
	await shop.decide(payment.id, 'success', 0)
	await shop.skip(DAY + 29 * MINUTE)
	assert.equal(await readStatus(), 'awaiting_payment')
	await shop.skip(2 * MINUTE)
	assert.equal(await readStatus(), 'cancelled')
	await setReachable(true)
	await shop.skip(2 * HOUR)
	const { refunds } = await buyer.get(`/orders/${payment.orderId}`)
	assert.deepEqual([refunds.length, refunds[0].amount, refunds[0].status], [1, 100_000, 'sent'])
})

test('after a stop of days the operator is asked before anything is cancelled, whichever job runs first', async () => {
	const { start, readStatus } = await placeOrder()
	await shop.decide((await ok(start())).id, 'success', 0)
	await shop.parts.clock.set(toEpochMs(await shop.now()) + 3 * DAY)
	await cancelUnpaidOrders(shop.parts)
	await shop.skip(SECOND)
	assert.equal(await readStatus(), 'confirmed')
})

test('a start that brought no page blocks nothing, and once it is replaced its page is never shown', async () => {
	const { buyer, start } = await placeOrder()
	await setReachable(false)
	const first = await ok(start(ORANGE))
	assert.deepEqual([first.status, first.actionUrl, first.startUnanswered], ['pending', null, true])
	const second = await ok(start())
	// MTN may have sent its prompt, so this one does block.
	assert.equal((await refused(start(ORANGE), 409, 'payment_pending')).paymentId, second.id)
	await setReachable(true)
	await shop.skip(MINUTE)
	assert.equal((await buyer.get(`/payments/${first.id}`)).actionUrl, null)
})

test('a page that comes late is shown with its end, and then blocks a second payment', async () => {
	const { buyer, start } = await placeOrder()
	await setReachable(false)
	const { id, createdAt } = await ok(start(ORANGE))
	await setReachable(true)
	await shop.skip(MINUTE)
	const { actionUrl, actionExpiresAt } = await buyer.get(`/payments/${id}`)
	assert.match(actionUrl, /\/demo\/operator\//)
	assert.equal(toEpochMs(actionExpiresAt) - toEpochMs(createdAt), 10 * MINUTE)
	await refused(start(), 409, 'payment_pending')
})
