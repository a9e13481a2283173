import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { startConsoleSuite } from './testing/consoleSuite.js'

const suite = await startConsoleSuite()
after(suite.stop)
const { shop } = suite

test('keeps its work through a change of language and an ended session, beside a colleague’s change', async (t) => {
	const product = await shop.addProduct({ stock: 10 })
	const staff = await suite.signedIn(t, `/products/${product.id}`)
	await staff.fill({ Name: 'Radio gardée', 'Available stock': '15' })
	await staff.press(/English/)
	await staff.menuItem('Français').click()
	assert.equal(await staff.field('Nom').inputValue(), 'Radio gardée')

	await (await shop.signIn()).order(product)
	await (await shop.staff()).patch(`/staff/products/${product.id}`, { description: 'Neuve' })
	await staff.endSession()
	await staff.press('Entrer dans la démo')
	await staff.see('Vos modifications ont été gardées.')
	assert.equal(await staff.field('Description').inputValue(), 'Neuve')
	await staff.press('Enregistrer')
	await staff.see('Enregistré. Stock disponible : 14')
	await staff.row('Radio gardée').waitFor()
	const saved = await shop.get(`/products/${product.id}`)
	assert.deepEqual([saved.name, saved.stock, saved.description], ['Radio gardée', 14, 'Neuve'])

	await staff.open(`/products/${product.id}`)
	assert.equal(await staff.field('Stock disponible').inputValue(), '14')
	assert.equal(await staff.button('Effacer').count(), 0)
})

test('offers to discard the work on a new product that was left', async (t) => {
	const staff = await suite.signedIn(t, '/products/create')
	await staff.fill({ Name: 'Brouillon' })
	await staff.menuItem('Orders').click()
	await staff.field('Late only').waitFor()
	await staff.open('/products/create')
	assert.equal(await staff.field('Name').inputValue(), 'Brouillon')
	await staff.press('Discard')
	await staff.button('Discard').waitFor({ state: 'detached' })
	assert.equal(await staff.field('Name').inputValue(), '')
})

test('needs no credit terms for a cash product, which buyers find by its other names', async (t) => {
	const staff = await suite.signedIn(t, '/products/create')
	await staff.fill({
		Name: 'Glacière',
		'Other names': 'kalebasse',
		'Cash price (FCFA)': '9000',
		'Available stock': '4',
	})
	await staff.choose('Category', 'Électronique')
	await staff.press('Save')
	await staff.row('Glacière').click()
	assert.equal((await shop.get('/products?q=kalebasse')).items[0].name, 'Glacière')

	await staff.fill({ 'Monthly plans, in months': '3' })
	await staff.press('Save')
	await staff.see('This field is required.')
	await staff.fill({ 'Credit markup (%)': '10', 'Minimum down payment (%)': '20' })
	await staff.press('Save')
	await staff.see(/9,900/, staff.row('Glacière'))
})

test('lists plans from the shortest, and warns of a first payment that no wallet can make', async (t) => {
	const product = await shop.addProduct({ allowedDailyDays: [], cashPrice: 2_000_000 })
	const staff = await suite.signedIn(t, `/products/${product.id}`)
	await staff.fill({ 'Monthly plans, in months': '3, 6, 12' })
	await staff.row('12 months').waitFor()
	assert.match(await staff.page.locator('tbody').innerText(), /^3 months[^]*6 months[^]*12 months/)

	const warnings = staff.page.getByText('Nobody can buy this')
	assert.equal(await warnings.count(), 0)
	await staff.fill({ 'Cash price (FCFA)': '2 000 001' })
	await staff.see(/for cash: .* 2,000,000/)
	assert.equal(await warnings.count(), 1)
	await staff.fill({ 'Minimum down payment (%)': '90' })
	await staff.see('Nobody can buy this on credit')
})
