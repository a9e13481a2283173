import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { MINUTE } from '#rules'
import { CREDIT, ok } from '../testing/driver.js'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const readOnlyRow = async (buyer) => (await buyer.get('/orders')).items[0]

test('a row has its pending payment, or else its newest one', async () => {
	const buyer = await shop.signIn()
	const order = await ok(buyer.order(await shop.addProduct()))
	assert.equal((await readOnlyRow(buyer)).lastPayment, null)

	const first = await ok(buyer.startPayment(order))
	await shop.skip(4 * MINUTE)
	const second = await ok(buyer.startPayment(order))
	await shop.decide(second.id, 'failed')
	const { lastPayment, paymentCount } = await readOnlyRow(buyer)
	assert.deepEqual(lastPayment, await buyer.get(`/payments/${first.id}`))
	assert.equal(paymentCount, 2)

	await shop.decide(first.id, 'failed')
	assert.equal((await readOnlyRow(buyer)).lastPayment.id, second.id)
})

test('a row has the total of the refunds that are still owed', async () => {
	const buyer = await shop.signIn()
	// Orange's refunds wait for staff.
	const order = await buyer.buy(await shop.addProduct(), {}, { operator: 'orange', walletNumber: '0700000003' })
	assert.equal((await readOnlyRow(buyer)).refundOwed, 0)
	await buyer.post(`/orders/${order.id}/cancel`)
	assert.equal((await readOnlyRow(buyer)).refundOwed, 100_000)
})

test('the brief view has the latest five direct payments, and a list has them all', async () => {
	const [buyer, stranger, staff] = await Promise.all([shop.signIn(), shop.signIn(), shop.staff()])
	const { id } = await buyer.buy(await shop.addProduct(), CREDIT)
	const amounts = [501, 502, 503, 504, 505, 506]
	for (const amount of amounts) {
		await staff.post(`/staff/orders/${id}/direct-payments`, { amount, channel: 'cash', reference: `CAISSE-${amount}` })
	}
	const listAmounts = (payments) => payments.map(({ amount }) => amount).reverse()
	const { directPayments, directPaymentCount } = await buyer.get(`/orders/${id}?view=brief`)
	assert.deepEqual(listAmounts(directPayments), amounts.slice(1))
	assert.equal(directPaymentCount, 6)
	assert.deepEqual(listAmounts((await buyer.get(`/orders/${id}/direct-payments`)).items), amounts)
	assert.equal((await stranger.call('GET', `/orders/${id}/direct-payments`)).status, 404)
})
