import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { MINUTE } from '#rules'
import { CREDIT, ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const setUp = async (fields) => {
	const buyer = await shop.signIn()
	const product = await shop.addProduct(fields)
	const old = await ok(buyer.order(product))
	return {
		buyer,
		product,
		old,
		replace: (terms, headers) => buyer.order(product, { replaces: old.id, ...terms }, headers),
		readOld: () => buyer.get(`/orders/${old.id}`),
	}
}

test('a new order takes the last unit from the unpaid one that it replaces, once', async () => {
	const { buyer, product, replace, readOld } = await setUp({ stock: 1 })
	const headers = { 'idempotency-key': 'replace-1' }
	const order = await ok(replace(CREDIT, headers))
	assert.equal((await ok(replace(CREDIT, headers))).id, order.id)

	const { status, cancelReason } = await readOld()
	assert.deepEqual([status, cancelReason, order.status], ['cancelled', 'replaced', 'awaiting_payment'])
	assert.equal((await shop.get(`/products/${product.id}`)).stock, 0)
	assert.deepEqual((await buyer.get('/notifications')).items, [])
})

test('an order with a pending payment, however old, or a paid one is never replaced', async () => {
	const { buyer, old, replace, readOld } = await setUp()
	const payment = await ok(buyer.startPayment(old))
	await shop.skip(5 * MINUTE)
	assert.equal((await refused(replace(), 409, 'cannot_replace')).orderId, old.id)

	await shop.decide(payment.id)
	await refused(replace(), 409, 'cannot_replace')
	assert.equal((await readOld()).status, 'confirmed')
	assert.equal((await buyer.get('/orders')).items.length, 1)
})

test('a replacement and a payment that arrive together never both go through', async () => {
	for (let round = 0; round < 10; round += 1) {
		const { buyer, old, replace } = await setUp()
		const replies = await Promise.all([replace(), buyer.startPayment(old)])
		assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409])
	}
})

test('a refused replacement keeps the old order', async () => {
	const { replace, readOld } = await setUp()
	await refused(replace({ expectedTotal: 5000 }), 409, 'price_changed')
	assert.equal((await readOld()).status, 'awaiting_payment')
})

test('an order that has lapsed meanwhile needs no replacing, and keeps its reason', async () => {
	const { replace, readOld } = await setUp()
	await shop.skip(31 * MINUTE)
	await ok(replace())
	assert.equal((await readOld()).cancelReason, 'unpaid')
})

test('replacing does not count as one more unpaid order', async () => {
	const { buyer, product, replace } = await setUp()
	await ok(buyer.order(product))
	await ok(buyer.order(product))
	await refused(buyer.order(product), 409, 'too_many_unpaid_orders')
	await ok(replace())
})

test('only the buyer’s own order of the same product can be replaced', async () => {
	const { buyer, product, old, readOld } = await setUp()
	await refused((await shop.signIn()).order(product, { replaces: old.id }), 404, 'not_found')
	await refused(buyer.order(await shop.addProduct(), { replaces: old.id }), 404, 'not_found')
	assert.equal((await readOld()).status, 'awaiting_payment')
})

test('a buyer’s orders can be listed for one product', async () => {
	const { buyer, product, old } = await setUp()
	await ok(buyer.order(await shop.addProduct()))
	const listIds = async (productId) => (await buyer.get(`/orders?productId=${productId}`)).items.map(({ id }) => id)
	assert.deepEqual(await listIds(product.id), [old.id])
	assert.deepEqual(await listIds('none'), [])
})
