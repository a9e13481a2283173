import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sharp from 'sharp'
import { HOUR, MINUTE } from '#rules'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'
import { addStaff, changeStaff } from './accounts.js'
import { hashPassword } from './passwords.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const PASSWORD = 'un long mot de passe'
const signIn = (username, password = PASSWORD) => shop.call('POST', '/staff/session', { body: { username, password } })
const whoIs = (token) => shop.call('GET', '/staff/session', { token })
const passwordHash = await hashPassword(PASSWORD)

const upload = async (bytes) => {
	const body = new FormData()
	body.append('file', new Blob([bytes]), 'photo.jpg')
	const response = await fetch(`${shop.url}/staff/images`, {
		method: 'POST',
		body,
		headers: { authorization: `Bearer ${staff.token}` },
	})
	return { status: response.status, body: await response.json() }
}

test('a staff session ends after 12 hours, or when the account is disabled', async () => {
	await addStaff(shop.parts, 'caisse', passwordHash)
	const first = await ok(signIn(' Caisse '))
	await shop.skip(11 * HOUR)
	const second = await ok(signIn('caisse'))
	assert.equal((await ok(whoIs(first.token))).username, 'caisse')
	await shop.skip(HOUR)
	await refused(whoIs(first.token), 401, 'unauthorized')
	await changeStaff(shop.parts, 'caisse', { disabledAt: new Date() })
	await refused(whoIs(second.token), 401, 'unauthorized')
	await refused(signIn('caisse'), 400, 'wrong_credentials')
})

test('tries are limited, and there is no default password', async () => {
	await addStaff(shop.parts, 'depot', passwordHash)
	for (let tries = 0; tries < 5; tries++) await refused(signIn('depot', 'wrong'), 400, 'wrong_credentials')
	await refused(signIn('depot'), 429, 'too_many_tries')
	await shop.skip(15 * MINUTE)
	await ok(signIn('depot'))
	for (const name of ['demo', 'admin']) await refused(signIn(name, name), 400, 'wrong_credentials')
})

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

test('a phone’s photo is stored upright and without its metadata; other files are refused', async () => {
	const canvas = sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'red' } })
	const { url } = await ok(upload(await canvas.withMetadata({ orientation: 6 }).jpeg().toBuffer()))
	const { width, height, exif } = await sharp(await (await fetch(`${shop.url}${url}?w=320`)).arrayBuffer()).metadata()
	assert.deepEqual([width, height, exif], [320, 640, undefined])
	assert.deepEqual((await shop.addProduct({ imageUrls: [url] })).imageUrls, [url])
	for (const bytes of ['', 'text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']) {
		await refused(upload(bytes), 400, 'image_unreadable')
	}
	await refused(upload(Buffer.alloc(20 * 1024 * 1024 + 1)), 413, 'request_too_large')
	for (const imageUrl of ['https://example.invalid/a.png', `/media/${'0'.repeat(32)}.webp`]) {
		await assert.rejects(shop.addProduct({ imageUrls: [imageUrl] }), /image_not_uploaded/)
	}
})

test('a category in use cannot be deleted, and an offer cannot end before it starts', async () => {
	const [used, empty] = [
		await staff.post('/staff/categories', { name: 'A' }),
		await staff.post('/staff/categories', { name: 'B' }),
	]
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
