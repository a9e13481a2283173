import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY } from '#rules'
import { ON_POSTGRES } from '../testing/databases.js'
import { CREDIT, ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const owner = await shop.staff()

const setForTest = async (t, settings) => {
	t.after(() => owner.patch('/staff/settings', { creditCeiling: 1_000_000, creditWhileLate: false }))
	await owner.patch('/staff/settings', settings)
}

test('a late buyer gets no new credit until the arrears are paid, and can still buy for cash', async () => {
	const { buyer, product, order } = await shop.deliveredCredit()
	await shop.skip(35 * DAY)
	const { arrears, orderId } = await refused(buyer.order(product, CREDIT), 409, 'credit_late')
	assert.deepEqual([arrears, orderId], [16_000, order.id])
	assert.equal((await shop.get(`/products/${product.id}`)).stock, 9)
	assert.equal((await buyer.get('/me/credit')).lateOrderId, order.id)
	assert.equal((await buyer.buy(product)).status, 'confirmed')
	await buyer.pay(order, { amount: arrears })
	await ok(buyer.order(product, CREDIT))
})

test('the owner can let late buyers borrow', async (t) => {
	const { buyer, product } = await shop.deliveredCredit()
	await shop.skip(35 * DAY)
	await setForTest(t, { creditWhileLate: true })
	await ok(buyer.order(product, CREDIT))
})

test('balances and unpaid orders count towards the ceiling, and the down payment that is named fits', async (t) => {
	await setForTest(t, { creditCeiling: 250_000 })
	const { buyer, product } = await shop.deliveredCredit()
	const unpaid = await ok(buyer.order(product, CREDIT))
	assert.deepEqual(await buyer.get('/me/credit'), {
		ceiling: 250_000,
		owed: 192_000,
		available: 58_000,
		creditWhileLate: false,
		arrears: 0,
		lateOrderId: null,
		unpaid: [{ orderId: unpaid.id, productId: product.id, financed: 96_000 }],
	})
	const { available, downPayment } = await refused(buyer.order(product, CREDIT), 409, 'credit_ceiling')
	assert.deepEqual([available, downPayment], [58_000, 62_000])
	await refused(buyer.order(product, { ...CREDIT, downPayment: 61_999 }), 409, 'credit_ceiling')
	await ok(buyer.order(product, { ...CREDIT, downPayment }))
	await buyer.post(`/orders/${unpaid.id}/cancel`)
	assert.equal((await buyer.get('/me/credit')).available, 96_000)
})

test('a lower ceiling leaves a placed order payable, and its key still answers', async (t) => {
	const buyer = await shop.signIn()
	const product = await shop.addProduct()
	const place = () => ok(buyer.order(product, CREDIT, { 'idempotency-key': 'first' }))
	const order = await place()
	await setForTest(t, { creditCeiling: 0 })
	assert.equal((await place()).id, order.id)
	assert.equal((await buyer.pay(order)).status, 'confirmed')
})

test('orders sent at once cannot pass the ceiling together', ON_POSTGRES, async (t) => {
	await setForTest(t, { creditCeiling: 100_000 })
	// Different products, so that only the buyer's lock makes the orders take turns.
	const products = [await shop.addProduct(), await shop.addProduct(), await shop.addProduct()]
	for (let round = 0; round < 8; round++) {
		const buyer = await shop.signIn()
		await buyer.address()
		const replies = await Promise.all(products.map((product) => buyer.order(product, CREDIT)))
		assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409])
	}
})

test('an order keeps the buyer’s name as it was', async () => {
	const buyer = await shop.signIn(undefined, { fullName: 'Awa Koné' })
	const order = await buyer.buy(await shop.addProduct(), CREDIT)
	await buyer.patch('/me', { fullName: 'X' })
	assert.equal((await owner.get(`/staff/orders/${order.id}`)).buyerName, 'Awa Koné')
})
