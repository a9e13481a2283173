import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

test('each change is logged with its author, and a refused one is not', async () => {
	const product = await shop.addProduct()
	await staff.patch(`/staff/products/${product.id}`, { cashPrice: '90 000' })
	await refused(
		staff.call('PATCH', `/staff/products/${product.id}`, { body: { categoryId: 'none' } }),
		404,
		'not_found',
	)
	const [{ author, action, target, details }, earlier] = (await staff.get('/staff/audit-log')).items
	assert.deepEqual(
		[author, action, target, details, earlier.action],
		['demo', 'product.change', product.id, { cashPrice: 90_000 }, 'product.add'],
	)
})

test('saving a product never overwrites stock that orders reserved meanwhile', async () => {
	const opened = await shop.addProduct({ stock: 10 })
	const save = (body) => staff.call('PATCH', `/staff/products/${opened.id}`, { body })
	await ok((await shop.signIn()).order(opened, { qty: 3, expectedTotal: 300_000 }))
	assert.equal((await ok(save({ ...opened, name: 'Renommé' }))).stock, 7)
	assert.equal((await ok(save({ ...opened, stock: 15 }))).stock, 12)
	assert.equal((await ok(save({ stock: 4 }))).stock, 4)
	assert.equal((await ok(save({ ...opened, stock: 2 }))).stock, 0)
})

test('a category in use cannot be deleted, and an offer cannot end before it starts', async () => {
	const used = await staff.post('/staff/categories', { name: 'A' })
	const empty = await staff.post('/staff/categories', { name: 'B' })
	await shop.addProduct({ categoryId: used.id })
	await refused(staff.call('DELETE', `/staff/categories/${used.id}`), 409, 'category_in_use')
	await staff.delete(`/staff/categories/${empty.id}`)
	const offer = await staff.post('/staff/offers', {
		title: 'A',
		startsAt: '2028-01-01T00:00Z',
		endsAt: '2028-02-01T00:00Z',
	})
	await refused(
		staff.call('PATCH', `/staff/offers/${offer.id}`, { body: { endsAt: '2027-12-01' } }),
		400,
		'offer_dates',
	)
	assert.equal((await staff.patch(`/staff/offers/${offer.id}`, { title: 'B' })).endsAt, '2028-02-01T00:00:00.000Z')
})
