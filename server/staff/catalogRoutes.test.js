import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { creditTermsOf, productSchema, validate } from '#rules'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const send = (method, path, body) => staff.call(method, `/staff/${path}`, { body })

test('a stock of zero means sold out, whatever was sold or returned since the form opened', async () => {
	const product = await shop.addProduct({ stock: 13 })
	const save = async (stock, stockSeen) =>
		(await ok(send('PATCH', `products/${product.id}`, { stock, stockSeen }))).stock
	const order = await ok((await shop.signIn()).order(product))
	assert.equal(await save(0, 13), 0)
	await shop.setStatus(order.id, 'cancelled')
	assert.equal(await save(0, 0), 1)
	assert.equal(await save(5, 0), 6)
	assert.equal(await save(0, 5), 0)
})

test('a product needs credit terms only if it has a plan', async () => {
	const { categoryId } = await shop.addProduct()
	const fields = { name: 'Savon', categoryId, cashPrice: 50_000, stock: 3 }
	const product = await ok(send('POST', 'products', { ...fields, allowedDailyDays: [] }))
	assert.equal(creditTermsOf({ ...product, allowedMonthlyMonths: [3] }, 1), null)
	assert.equal((await (await shop.signIn()).buy(product)).status, 'confirmed')
	for (const plan of [{ allowedDailyDays: [30] }, { allowedMonthlyMonths: [3] }]) {
		const { field } = await refused(
			send('POST', 'products', { ...fields, ...plan, minDownPct: 20 }),
			400,
			'field_required',
		)
		assert.equal(field, 'creditMarkupPct')
	}
})

test('plans that are typed as text are sorted as numbers', () => {
	const { value } = validate(productSchema, { allowedMonthlyMonths: ['3', '12', '6'] })
	assert.deepEqual(value.allowedMonthlyMonths, [3, 6, 12])
})

test('a category’s name is used once, whatever its case, accents or spaces, even when added twice at once', async () => {
	const replies = await Promise.all(['Déco maison', 'deco  MAISON'].map((name) => send('POST', 'categories', { name })))
	const [added, second] = replies.sort((a, b) => a.status - b.status)
	await refused(second, 409, 'category_name_used')
	const other = await ok(send('POST', 'categories', { name: 'Jouets' }))
	await refused(send('PATCH', `categories/${other.id}`, { name: 'Déco-maison' }), 409, 'category_name_used')
	await ok(send('PATCH', `categories/${added.body.id}`, { name: 'Déco Maison' }))
})

test('categories that already share a name can still be edited and renamed', async () => {
	const twins = [{ name: 'Cuisine' }, { name: 'Cuisine' }]
	const [{ id }] = await shop.db.insertInto('categories').values(twins).returning('id').execute()
	await ok(send('PATCH', `categories/${id}`, { name: 'Cuisine', sortOrder: 4 }))
	assert.equal((await ok(send('PATCH', `categories/${id}`, { name: 'Vaisselle' }))).name, 'Vaisselle')
})

test('an offer says when its product is hidden', async () => {
	const product = await shop.addProduct()
	const dates = { startsAt: '2027-01-01T00:00Z', endsAt: '2027-02-01T00:00Z' }
	const offer = await ok(send('POST', 'offers', { title: 'Soldes', productId: product.id, ...dates }))
	assert.equal(offer.productHidden, false)
	await ok(send('PATCH', `products/${product.id}`, { active: false }))
	assert.equal((await staff.get('/staff/offers')).items[0].productHidden, true)
})
