import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY, HOUR, MINUTE } from '#rules'
import { runDueJobs } from '../jobs/schedule.js'
import { CREDIT, ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()
const { mtn } = shop.parts.operators

const ORANGE = { operator: 'orange', walletNumber: '0700000003' }
const readRefunds = async (buyer, order) =>
	(await buyer.get(`/orders/${order.id}`)).refunds.map(({ amount, status }) => `${amount} ${status}`)
const queuedFor = async (order) =>
	(await staff.get('/staff/refunds')).items.filter(({ orderId }) => orderId === order.id)
const recordTransfer = (refund) =>
	staff.call('POST', `/staff/refunds/${refund.id}/sent`, { body: { transferId: 'MP2701.A1' } })

const cancelledPurchase = async (wallet) => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct(), {}, wallet)
	return { buyer, order: await buyer.post(`/orders/${order.id}/cancel`) }
}

/** Two payments on one order, both left open. */
const twoOpenPayments = async (buyer, order, fields) => {
	const first = await ok(buyer.startPayment(order, fields))
	await shop.skip(3 * MINUTE)
	return [first, await ok(buyer.startPayment(order, fields))]
}

test('a success at minute 31 leaves the order cancelled, returns the stock once and refunds once', async () => {
	const buyer = await shop.signIn()
	const product = await shop.addProduct()
	const order = await ok(buyer.order(product))
	const payment = await ok(buyer.startPayment(order))
	await shop.skip(31 * MINUTE)
	await shop.decide(payment.id, 'success', 3)
	await Promise.all([1, 2, 3].map(() => runDueJobs(shop.parts)))
	const { status, paidTotal } = await buyer.get(`/orders/${order.id}`)
	assert.deepEqual([status, paidTotal, (await shop.get(`/products/${product.id}`)).stock], ['cancelled', 0, 10])
	assert.deepEqual(await readRefunds(buyer, order), ['100000 sent'])
	assert.equal(
		(await shop.db.selectFrom('demoRefunds').selectAll().where('reference', '=', payment.id).execute()).length,
		1,
	)
})

test('of two down payments approved at once, one confirms and the other goes back', async () => {
	const buyer = await shop.signIn()
	const order = await ok(buyer.order(await shop.addProduct(), CREDIT))
	await Promise.all((await twoOpenPayments(buyer, order)).map(({ id }) => shop.decide(id)))
	await shop.skip(1)
	assert.deepEqual(
		[(await buyer.get(`/orders/${order.id}`)).paidTotal, await readRefunds(buyer, order)],
		[24_000, ['24000 sent']],
	)
})

test('the part above the balance goes back, by hand on Wave', async () => {
	const { buyer, order, read } = await shop.deliveredCredit()
	for (const { id } of await twoOpenPayments(buyer, order, { amount: 50_000, operator: 'wave' })) await shop.decide(id)
	await shop.skip(1)
	assert.deepEqual([(await read()).creditStatus, await readRefunds(buyer, order)], ['completed', ['4000 owed']])
	assert.equal((await queuedFor(order))[0].queueReason, 'unsupported')
})

test('cancelling refunds each payment to its own wallet', async () => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct(), CREDIT, ORANGE)
	await buyer.pay(order, { amount: 5000, operator: 'wave' })
	const { balance, creditStatus } = await buyer.post(`/orders/${order.id}/cancel`)
	await shop.skip(1)
	assert.deepEqual([balance, creditStatus, await readRefunds(buyer, order)], [0, null, ['5000 sent', '24000 owed']])
})

test('staff get an Orange refund with its transaction id, and can record it only once', async () => {
	const { buyer, order } = await cancelledPurchase(ORANGE)
	await shop.skip(1)
	const [refund] = await queuedFor(order)
	assert.deepEqual([refund.transactionId, refund.buyer.phone], [order.payments[0].providerRef, buyer.phone])
	const replies = await Promise.all([recordTransfer(refund), recordTransfer(refund)])
	assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409])
	assert.deepEqual([await readRefunds(buyer, order), await queuedFor(order)], [['100000 sent'], []])
	assert.equal((await buyer.get('/notifications')).items[0].title, 'Refund sent')
})

test('a refund with no answer is tried again under the same id, and staff cannot send it meanwhile', async (t) => {
	const refund = t.mock.method(mtn, 'refund')
	refund.mock.mockImplementationOnce(() => Promise.reject(new Error('timeout')))
	const { buyer, order } = await cancelledPurchase()
	await shop.skip(1)
	await refused(recordTransfer(order.refunds[0]), 409, 'refund_not_queued')
	await shop.skip(MINUTE)
	assert.deepEqual(await readRefunds(buyer, order), ['100000 sent'])
	assert.deepEqual(
		refund.mock.calls.map(({ arguments: [{ id, attempt }] }) => [id, attempt]),
		[1, 2].map((attempt) => [order.refunds[0].id, attempt]),
	)
})

test('a refund that is refused, or never answered, goes to staff and is tried no more', async (t) => {
	const refund = t.mock.method(mtn, 'refund', () => Promise.reject(new Error('timeout')))
	refund.mock.mockImplementationOnce(async () => ({ status: 'refused' }))
	const { order: refusedOrder } = await cancelledPurchase()
	await shop.skip(1)
	const { order: silentOrder } = await cancelledPurchase()
	for (let step = 0; step < 13; step++) await shop.skip(2 * HOUR)
	assert.deepEqual(
		[(await queuedFor(refusedOrder))[0].queueReason, (await queuedFor(silentOrder))[0].queueReason],
		['refused', 'unconfirmed'],
	)
	const calls = refund.mock.callCount()
	await shop.skip(DAY)
	assert.equal(refund.mock.callCount(), calls)
})
