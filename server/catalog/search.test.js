import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const FRIDGE = 'Réfrigérateur 90 litres'
const FAN = 'Ventilateur sur pied 40 cm'
const PHONE = 'Smartphone 128 Go'
const TELEVISION = 'Téléviseur 32 pouces'

const search = (filters) => shop.get(`/products?${new URLSearchParams(filters)}`)
const namesFor = async (q) => (await search({ q })).items.map(({ name }) => name)
const assertFirst = async (name, queries) => {
	for (const q of queries) assert.equal((await namesFor(q))[0], name, q)
}

test('plurals, typos, everyday names and small words find the product', async () => {
	await assertFirst(FAN, ['ventilateurs', 'ventilatuer', 'ventilo', 'des ventilateurs sur pied'])
	await assertFirst(TELEVISION, ['téléviseurs', 'tv', 'télé', 'une télévision', 'televisseur 32'])
	await assertFirst(FRIDGE, [
		'frigo',
		'frigos',
		'un frigo',
		'refrigirateur',
		'refrigirateurs',
		'refrigir',
		'frigidaire',
	])
	await assertFirst(PHONE, ['smartfone', 'smartfones', '128go', 'téléphone', 'smart\u200bphone'])
	await assertFirst('Climatiseur split 1,5 CV', ['climatisseur', 'clim'])
	await assertFirst('Machine à laver 7 kg', ['machine a laver', 'lave-linge'])
	assert.deepEqual((await namesFor('sacs')).slice(0, 2).sort(), ['Sac à dos 25 litres', 'Sac à main en wax'])
})

test('a product is found at every letter of its name', async () => {
	for (const name of [FRIDGE, 'Montre à bracelet en cuir', 'Eau de parfum hibiscus 100 ml']) {
		for (let length = 2; length <= name.length; length++) {
			assert.ok((await namesFor(name.slice(0, length))).includes(name), name.slice(0, length))
		}
	}
	assert.ok((await namesFor('par')).includes('Eau de parfum hibiscus 100 ml'))
})

test('a category’s name finds its products, also misspelt or renamed', async () => {
	const category = (await shop.get('/categories')).items.find(({ name }) => name === 'Électroménager')
	const all = (await search({ categoryId: category.id })).items.map(({ name }) => name)
	assert.deepEqual([await namesFor('électroménager'), await namesFor('electromenajer')], [all, all])
	await staff.patch(`/staff/categories/${category.id}`, { name: 'Équipements domestiques' })
	assert.deepEqual([await namesFor('equipement domestique'), await namesFor('électroménager')], [all, []])
})

test('nonsense, other goods and query syntax find nothing', async () => {
	for (const q of [
		'xqzwk',
		'azertyuiop',
		'voiture',
		'chaussures',
		'bicyclette',
		'smartphone 256',
		'%',
		"' | !qq:*",
		'\\',
	]) {
		assert.deepEqual(await namesFor(q), [], q)
	}
})

test('search ignores case, accents and word order, and follows staff’s edits', async () => {
	const { name, id } = await shop.addProduct({ name: 'Cuiseur à œufs Zéphyr d’Assinie', description: 'Modèle XK-42' })
	await assertFirst(name, [
		'ZEPHYR',
		'zéph cuis',
		'oeufs zephyr',
		"d'assinie",
		'xk42',
		'Ze\u0301phyr',
		' assinie,  zéphyr! ',
	])
	assert.deepEqual([await namesFor('phyr'), await namesFor('zephyr frigo')], [[], []])
	await staff.patch(`/staff/products/${id}`, { name: 'Bouilloire Sassandra', keywords: 'théière, chauffe-eau' })
	assert.deepEqual(await namesFor('zephyr'), [])
	await assertFirst('Bouilloire Sassandra', ['sassa xk', 'theieres', 'bouiloire'])
	await staff.patch(`/staff/products/${id}`, { active: false })
	assert.deepEqual(await namesFor('bouilloire'), [])
})

test('a name ranks above a description and a whole word above its start, across pages', async () => {
	const groups = [{ name: 'Kente' }, { name: 'Kenteville' }, { name: 'Tissu', description: 'Un kente tissé' }]
	for (const fields of groups) for (let count = 0; count < 15; count++) await shop.addProduct(fields)
	const readAll = async (q, cursor = '') => {
		const { items, next } = await search({ q, cursor })
		return next ? [...items, ...(await readAll(q, next))] : items
	}
	const exact = await readAll('kente')
	assert.deepEqual(
		exact.map(({ name }) => name),
		groups.flatMap(({ name }) => Array(15).fill(name)),
	)
	for (const found of [exact, await readAll('kennte')]) assert.equal(new Set(found.map(({ id }) => id)).size, 45)
	assert.deepEqual((await search({ q: 'kente', cursor: '9'.repeat(18) })).items, [])
})
