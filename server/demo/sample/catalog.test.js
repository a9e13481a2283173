import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { creditTermsOf, productSchema } from '#rules'
import { CATEGORIES, OFFERS } from './catalog.js'

const PICTURES = new URL('pictures/', import.meta.url)
const products = CATEGORIES.flatMap((category) => category.products)

const shapeOf = async (picture) => {
	const { width, height } = await sharp(fileURLToPath(new URL(picture, PICTURES))).metadata()
	return width / height
}

test('staff could have entered each sample product', () => {
	for (const { picture, ...fields } of products) {
		assert.ifError(productSchema.validate({ ...fields, categoryId: randomUUID() }).error)
	}
})

test('the samples show each case that a buyer can meet', () => {
	assert.ok(products.some((product) => product.stock === 0))
	assert.ok(products.some((product) => !creditTermsOf(product, 1)))
	assert.ok(products.some((product) => creditTermsOf(product, 1) && product.allowedDailyDays.length === 0))
	assert.ok(products.some((product) => product.allowedDailyDays.includes(730)))
})

test('each offer leads to a product in stock', () => {
	for (const { productName } of OFFERS) assert.ok(products.find(({ name }) => name === productName).stock > 0)
})

test('products have square pictures, offers wide ones, and none is left over', async () => {
	for (const { picture } of products) assert.equal(await shapeOf(picture), 1, picture)
	for (const { picture } of OFFERS) assert.equal(await shapeOf(picture), 2, picture)
	assert.equal(readdirSync(PICTURES).length, products.length + OFFERS.length)
})
