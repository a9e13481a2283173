import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sharp from 'sharp'
import { DAY } from '#rules'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const namesFor = async (filters) =>
	(await shop.get(`/products?${new URLSearchParams(filters)}`)).items.map(({ name }) => name)

test('the catalogue pages 20 at a time, with no product twice or missing when one is added meanwhile', async () => {
	const first = await shop.get('/products')
	await shop.addProduct()
	const second = await shop.get(`/products?cursor=${first.next}`)
	assert.deepEqual([first.items.length, second.next], [20, null])
	assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 26)
})

test('a listed product is the same as when read alone, and shows an edit or a sale at once', async () => {
	const name = 'Écran 24" \\ <b>à l’œil</b> 🙂'
	const product = await shop.addProduct({ name, description: 'Un\ndeux', creditMarkupPct: 12.5, keywords: 'moniteur' })
	const readListed = async () => (await shop.get('/products')).items[0]
	assert.deepEqual(await readListed(), await shop.get(`/products/${product.id}`))
	await staff.patch(`/staff/products/${product.id}`, { cashPrice: 90_000 })
	await (await shop.signIn()).order(product, { expectedTotal: 90_000 })
	const { cashPrice, stock } = await readListed()
	assert.deepEqual([cashPrice, stock], [90_000, 9])
	await staff.patch(`/staff/products/${product.id}`, { active: false })
	assert.notEqual((await readListed()).id, product.id)
})

test('a list that exactly fills a page has no next one', async () => {
	const { id: categoryId } = await staff.post('/staff/categories', { name: 'Vingt' })
	for (let count = 0; count < 20; count++) await shop.addProduct({ categoryId })
	const { items, next } = await shop.get(`/products?categoryId=${categoryId}`)
	assert.deepEqual([items.length, next], [20, null])
})

test('category and price filters combine, with inclusive bounds typed as people do', async () => {
	const { id: categoryId } = await staff.post('/staff/categories', { name: 'Jardin' })
	for (const cashPrice of [9999, 10_000, 25_000, 25_001])
		await shop.addProduct({ categoryId, cashPrice, name: `P${cashPrice}` })
	assert.deepEqual(await namesFor({ categoryId, minPrice: '10 000', maxPrice: '25.000', q: '' }), ['P25000', 'P10000'])
	assert.deepEqual(await namesFor({ categoryId: 'nothing' }), [])
	await refused(shop.call('GET', '/products?minPrice=9&maxPrice=1'), 400, 'price_range')
	await refused(shop.call('GET', '/products?minPrice=25,5'), 400, 'amount_not_whole')
})

test('a hidden product is not listed, shown, offered or sold', async () => {
	const product = await shop.addProduct({ name: 'Caché' })
	const dates = { startsAt: await shop.now(), endsAt: new Date(+(await shop.now()) + DAY) }
	await staff.post('/staff/offers', { title: 'Offre cachée', productId: product.id, ...dates })
	const isOffered = async () => (await shop.get('/offers')).items.some(({ title }) => title === 'Offre cachée')
	assert.equal(await isOffered(), true)
	await staff.patch(`/staff/products/${product.id}`, { active: false })
	assert.deepEqual([await namesFor({ q: 'caché' }), await isOffered()], [[], false])
	await refused(shop.call('GET', `/products/${product.id}`), 404, 'not_found')
	await refused((await shop.signIn()).order(product), 404, 'not_found')
})

test('pictures come resized, as WebP, cached for good', async () => {
	const [{ imageUrls }] = (await shop.get('/products?q=refrigerateur 90')).items
	for (const width of [160, 160, 640]) {
		const response = await fetch(`${shop.url}${imageUrls[0]}?w=${width}`)
		const { format, width: actual } = await sharp(await response.arrayBuffer()).metadata()
		assert.deepEqual([format, actual, response.headers.get('content-type')], ['webp', width, 'image/webp'])
		assert.match(response.headers.get('cache-control'), /max-age=31536000, immutable/)
	}
	await refused(shop.call('GET', `${imageUrls[0]}?w=99999`), 400, 'field_not_listed')
	await refused(shop.call('GET', '/media/none.webp'), 404, 'not_found')
})
