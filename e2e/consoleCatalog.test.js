import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { makePicture, startConsoleSuite } from './testing/consoleSuite.js'

const suite = await startConsoleSuite()
after(suite.stop)
const { shop } = suite

const read = async (path) => (await shop.staff()).get(`/staff/${path}`)
const save = async (staff) => {
	await staff.press('Save')
	await staff.see('Saved')
}

test('saving a product keeps what was reserved and changed while its form was open', async (t) => {
	const product = await shop.addProduct({ stock: 10 })
	const buyer = await shop.signIn()
	const staff = await suite.signedIn(t, `/products/${product.id}`)
	await staff.fill({ 'Available stock': '15' })
	await buyer.order(product)
	await buyer.order(product)
	await (await shop.staff()).patch(`/staff/products/${product.id}`, { cashPrice: 90_000 })
	await Promise.all([staff.page.waitForResponse(new RegExp(product.id)), staff.press('Refresh')])
	const [request] = await Promise.all([staff.page.waitForRequest((sent) => sent.method() === 'PATCH'), save(staff)])
	assert.deepEqual(request.postDataJSON(), { stock: 15, stockSeen: 10 })
	const saved = await read(`products/${product.id}`)
	assert.deepEqual([saved.stock, saved.cashPrice], [13, 90_000])

	await staff.page.locator(`a[href$="${product.id}"]`).click()
	assert.equal(await staff.field('Available stock').inputValue(), '13')
})

const saveAndLoseReply = (staff) => staff.loseReply(() => staff.press('Save'))

test('a stock save whose reply is lost counts once, whether or not the form is edited before the next', async (t) => {
	const product = await shop.addProduct({ stock: 10 })
	const buyer = await shop.signIn()
	const staff = await suite.signedIn(t, `/products/${product.id}`)
	await staff.fill({ 'Available stock': '15' })
	await saveAndLoseReply(staff)
	await buyer.order(product)
	await save(staff)
	assert.equal((await read(`products/${product.id}`)).stock, 14)

	const again = await suite.signedIn(t, `/products/${product.id}`)
	await again.fill({ 'Available stock': '20' })
	await saveAndLoseReply(again)
	await buyer.order(product)
	await again.fill({ Name: 'Corrigé', 'Available stock': '21' })
	await save(again)
	const saved = await read(`products/${product.id}`)
	assert.deepEqual([saved.name, saved.stock], ['Corrigé', 20])
})

test('a new record whose reply is lost is added once, with the correction typed since', async (t) => {
	const staff = await suite.signedIn(t, '/offers/create')
	await staff.fill({ Title: 'Rentré' })
	await saveAndLoseReply(staff)
	await staff.fill({ Title: 'Rentrée' })
	await save(staff)
	const titles = (await read('offers')).items.map(({ title }) => title)
	assert.deepEqual(
		titles.filter((title) => title.startsWith('Rentr')),
		['Rentrée'],
	)
})

test('a stock of 0 sells a product out, even after a sale', async (t) => {
	const product = await shop.addProduct({ name: 'Dernier lot', stock: 13 })
	const staff = await suite.signedIn(t, `/products/${product.id}`)
	await staff.fill({ 'Available stock': '0' })
	await (await shop.signIn()).order(product)
	await save(staff)
	await staff.see('Sold out', staff.row('Dernier lot'))
})

test('a new product reads numbers as typed and shows each plan’s yearly rate', async (t) => {
	const staff = await suite.signedIn(t, '/products/create')
	await staff.fill({
		Name: 'Radio solaire',
		'Cash price (FCFA)': '100 000',
		'Available stock': '1 000',
		'Credit markup (%)': '20',
		'Minimum down payment (%)': '20 %',
		'Monthly plans, in months': '6, 3',
	})
	assert.match(await staff.row('6 months').innerText(), /16,000\sFCFA\s+85%\s+128%/)

	await staff.fill({ 'Cash price (FCFA)': '25,5', 'Credit markup (%)': '12,345', 'Daily plans, in days': '30 800' })
	await staff.press('Save')
	for (const cause of [/required/, /no decimals/, /two decimals/, 'Maximum 730']) await staff.see(cause)

	await staff.choose('Category', (await read('categories')).items[0].name)
	await staff.fill({ 'Cash price (FCFA)': '25.000', 'Credit markup (%)': '12,5', 'Daily plans, in days': '' })
	await staff.upload(Buffer.from('not a picture'), 'notes.png')
	await staff.see(/notes.png: .*JPEG/)
	await staff.upload(await makePicture('orange'))
	await staff.page.getByAltText('Picture 1').waitFor()
	await save(staff)
	const [saved] = (await read('products')).items
	assert.deepEqual(
		[saved.cashPrice, saved.stock, saved.creditMarkupPct, saved.allowedMonthlyMonths, saved.imageUrls.length],
		[25_000, 1000, 12.5, [3, 6], 1],
	)
})

test('the list loads its later pages, each product once, and Back finds the same place', async (t) => {
	const staff = await suite.signedIn(t, '/products')
	const { next } = await read('products')
	const { items } = await read(`products?cursor=${next}`)
	const last = staff.row(items.at(-1).name)
	await staff.page.getByRole('row').nth(20).waitFor()
	await staff.page.getByRole('row').last().hover()
	await staff.page.mouse.wheel(0, 5000)
	await last.waitFor()
	assert.equal(await staff.page.locator('tbody tr').count(), 20 + items.length)

	await last.scrollIntoViewIfNeeded()
	const position = await staff.page.evaluate(() => scrollY)
	assert.ok(position > 500)
	// react-admin notes the position once the scrolling has stopped.
	await staff.page.waitForFunction(() => localStorage['RaStore.products.list.scrollPosition'] === String(scrollY))
	await last.getByRole('link').click()
	await staff.field('Name').waitFor()
	await staff.page.goBack()
	await last.waitFor()
	await staff.page.waitForFunction((y) => Math.abs(scrollY - y) < 5, position)
})

test('an offer is timed in Côte d’Ivoire, whatever the browser’s zone', async (t) => {
	const product = await shop.addProduct({ name: 'Ventilateur vedette' })
	const staff = await suite.signedIn(t, '/offers/create', { timezoneId: 'Asia/Tokyo' })
	await staff.fill({ Title: 'Soldes de mars', Starts: '2027-03-01T08:00', Ends: '2027-02-01T08:00' })
	await staff.press('Save')
	await staff.see(/must end after/)
	await staff.fill({ Ends: '2027-03-08T20:30', Product: 'vedette' })
	await staff.page.getByRole('option', { name: product.name }).click()
	await save(staff)
	const [offer] = (await read('offers')).items
	assert.deepEqual(
		[offer.startsAt, offer.endsAt, offer.productId],
		['2027-03-01T08:00:00.000Z', '2027-03-08T20:30:00.000Z', product.id],
	)
	await staff.page.getByRole('link', { name: offer.title }).click()
	assert.equal(await staff.field('Ends').inputValue(), '2027-03-08T20:30')
})

test('a category is added and deleted, unless it has products', async (t) => {
	const [used] = (await read('categories')).items
	const staff = await suite.signedIn(t, '/categories/create')
	await staff.fill({ Name: 'Jardin', Rank: '9' })
	await save(staff)
	await staff.press('Delete', staff.row('Jardin'))
	await staff.press('Yes, delete it')
	await staff.see('Deleted')
	await staff.press('Delete', staff.row(used.name))
	await staff.press('Yes, delete it')
	await staff.see(/still has products/)
	const names = (await read('categories')).items.map(({ name }) => name)
	assert.ok(names.includes(used.name) && !names.includes('Jardin'))
	await staff.open('/audit-log')
	await staff.see('demo deleted the category “Jardin”.')
})

test('a category’s name that is in use is refused under its field, and what was typed stays', async (t) => {
	const staff = await suite.signedIn(t, '/categories/create')
	await staff.fill({ Name: 'electronique', Rank: '7' })
	await staff.press('Save')
	await staff.see('There is already a category named “Électronique”.')
	await staff.fill({ Name: 'Bricolage' })
	await save(staff)
	await staff.see('7', staff.row('Bricolage'))
})

test('an offer whose product is hidden says that nobody sees it', async (t) => {
	const product = await shop.addProduct({ active: false })
	const dates = { startsAt: '2027-01-01T00:00Z', endsAt: '2027-02-01T00:00Z' }
	await (await shop.staff()).post('/staff/offers', { title: 'Offre cachée', productId: product.id, ...dates })
	const staff = await suite.signedIn(t, '/offers')
	await staff.see('Nobody sees it', staff.row('Offre cachée'))
})
