import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { LIMITS } from '#rules'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const place = (label, fields) => ({
	label,
	city: 'Bouaké',
	commune: 'Koko',
	landmark: 'Face à la gare',
	phone: '07 00 00 00 09',
	...fields,
})
const defaultsOf = async (buyer) =>
	(await buyer.get('/addresses')).items.filter((item) => item.isDefault).map((item) => item.label)

test('an address saves with or without coordinates', async () => {
	const buyer = await shop.signIn()
	const { lat, lng, phone } = await buyer.post('/addresses', place('A'))
	assert.deepEqual([lat, lng, phone], [null, null, '+2250700000009'])
	assert.equal(
		(await buyer.post('/addresses', place('B', { lat: 5.345317123456789, lng: -4.02 }))).lat,
		5.345317123456789,
	)
})

test('there is always exactly one default', async () => {
	const buyer = await shop.signIn()
	const a = await buyer.post('/addresses', place('A'))
	const b = await buyer.post('/addresses', place('B'))
	assert.deepEqual(await defaultsOf(buyer), ['A'])
	await buyer.patch(`/addresses/${b.id}`, { isDefault: true })
	assert.deepEqual(await defaultsOf(buyer), ['B'])
	await buyer.patch(`/addresses/${b.id}`, { isDefault: false })
	assert.deepEqual(await defaultsOf(buyer), ['A'])
	await buyer.delete(`/addresses/${a.id}`)
	assert.deepEqual(await defaultsOf(buyer), ['B'])
	await Promise.all(['C', 'D', 'E'].map((label) => buyer.post('/addresses', place(label, { isDefault: true }))))
	assert.equal((await defaultsOf(buyer)).length, 1)
})

test('editing or deleting an address never changes a past order', async () => {
	const buyer = await shop.signIn()
	const order = await ok(buyer.order(await shop.addProduct()))
	await buyer.patch(`/addresses/${order.addressId}`, { city: 'Korhogo' })
	await buyer.delete(`/addresses/${order.addressId}`)
	assert.equal((await buyer.get(`/orders/${order.id}`)).addressSnapshot.city, 'Abidjan')
})

test('the address book has a limit', async () => {
	const buyer = await shop.signIn()
	for (let count = 0; count < LIMITS.maxAddresses; count++) await buyer.post('/addresses', place('A'))
	await refused(buyer.call('POST', '/addresses', { body: place('B') }), 409, 'too_many_addresses')
})

test('an address sent again under its key is added once, and other details under that key name the first', async () => {
	const buyer = await shop.signIn()
	const send = (label) => buyer.call('POST', '/addresses', { body: place(label), headers: { 'idempotency-key': 'k' } })
	const [first, second] = await Promise.all([ok(send('A')), ok(send('A'))])
	assert.deepEqual(second, first)
	const { status, body } = await send('B')
	assert.deepEqual([status, body.error.code, body.error.id], [409, 'idempotency_mismatch', first.id])
	assert.equal((await buyer.get('/addresses')).items.length, 1)
})
