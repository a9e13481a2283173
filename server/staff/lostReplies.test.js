import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const underOneKey = () => {
	const headers = { 'idempotency-key': randomUUID() }
	return (method, path, body) => staff.call(method, `/staff/${path}`, { body, headers })
}
const readStock = async ({ id }) => (await staff.get(`/staff/products/${id}`)).stock

test('a stock save that is repeated, even at once, moves the stock once and keeps the sales between', async () => {
	const product = await shop.addProduct({ stock: 10 })
	const buyer = await shop.signIn()
	const send = underOneKey()
	const save = () => ok(send('PATCH', `products/${product.id}`, { stock: 15, stockSeen: 10 }))
	await Promise.all([save(), save(), save()])
	await ok(buyer.order(product))
	assert.deepEqual([(await save()).stock, await readStock(product)], [14, 14])
	const { items } = await staff.get('/staff/audit-log')
	assert.deepEqual(
		items.filter(({ target }) => target === product.id).map(({ action }) => action),
		['product.change', 'product.add'],
	)
})

test('another change under a used key is refused, with what the key saved', async () => {
	const product = await shop.addProduct()
	const other = await shop.addProduct()
	const send = underOneKey()
	const saved = { stock: 15, stockSeen: 10 }
	await ok(send('PATCH', `products/${product.id}`, saved))
	for (const request of [
		['PATCH', `products/${product.id}`, { ...saved, name: 'Renommé' }],
		['PATCH', `products/${other.id}`, saved],
		['POST', 'categories', { name: 'Jardin' }],
	]) {
		const error = await refused(send(...request), 409, 'idempotency_mismatch')
		assert.deepEqual([error.id, error.saved], [product.id, saved])
	}
	assert.deepEqual([await readStock(product), await readStock(other)], [15, 10])
})

test('a refused save does not use up its key', async () => {
	const product = await shop.addProduct({ stock: 1 })
	const send = underOneKey()
	await refused(send('PATCH', `products/${product.id}`, { categoryId: 'none' }), 404, 'not_found')
	assert.equal((await ok(send('PATCH', `products/${product.id}`, { stock: 3, stockSeen: 1 }))).stock, 3)
})

test('a product, a category and an offer that are added twice under one key exist once', async () => {
	const bodies = {
		products: { ...(await shop.addProduct()), name: 'Radio' },
		categories: { name: 'Radio' },
		offers: { title: 'Radio', startsAt: '2028-01-01T00:00Z', endsAt: '2028-02-01T00:00Z' },
	}
	for (const [path, body] of Object.entries(bodies)) {
		const send = underOneKey()
		const [first, second] = await Promise.all([ok(send('POST', path, body)), ok(send('POST', path, body))])
		assert.deepEqual(second, first)
		const { items } = await staff.get(`/staff/${path}`)
		assert.equal(items.filter(({ name, title }) => (name ?? title) === 'Radio').length, 1)
	}
})

test('a repeated write-off, cancellation or reply needs no key to count once', async () => {
	const { buyer, product, order, read } = await shop.deliveredCredit()
	await buyer.pay(order, { amount: 95_700 })
	await staff.post(`/staff/orders/${order.id}/write-off`)
	await refused(staff.call('POST', `/staff/orders/${order.id}/write-off`), 409, 'order_closed')
	assert.equal((await read()).writtenOff, 300)

	const paid = await buyer.buy(product)
	await shop.setStatus(paid.id, 'cancelled')
	assert.deepEqual([(await shop.setStatus(paid.id, 'cancelled')).refunds.length, await readStock(product)], [1, 9])

	const chat = `/staff/chats/${buyer.user.id}/messages`
	for (let tries = 0; tries < 2; tries++) await staff.post(chat, { clientId: 'one', text: 'Bonjour' })
	assert.equal((await staff.get(chat)).items.length, 1)
})
