import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { request } from 'node:http'
import { after, test } from 'node:test'
import sharp from 'sharp'
import { ok } from '../testing/driver.js'
import { waitFor } from '../testing/programs.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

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

const draw = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } })
const download = async (url) => sharp(await (await fetch(shop.url + url)).arrayBuffer()).metadata()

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

test('a very tall or very wide picture is served in every size', async () => {
	for (const picture of [draw(600, 10_000), draw(10_000, 2)]) {
		const { url } = await ok(upload(await picture.jpeg().toBuffer()))
		for (const size of [160, 1024]) {
			const { width, height } = await download(`${url}?w=${size}`)
			assert.ok(width <= size && height <= 1024)
		}
	}
})

test('a picture that must be held whole has a lower limit, which the refusal names', async () => {
	const large = () => draw(4800, 3000)
	const { message } = await refused(
		upload(await large().jpeg({ progressive: true }).toBuffer()),
		400,
		'image_too_large',
	)
	assert.match(message, /13 mégapixels/)
	await ok(upload(await large().jpeg().toBuffer()))
})

test('many who ask for one new size share one resize', async (t) => {
	const { url } = await ok(upload(await draw(900, 900).jpeg().toBuffer()))
	const insert = t.mock.method(shop.db, 'insertInto')
	const replies = await Promise.all(Array.from({ length: 300 }, () => shop.app.inject(`${url}?w=320`)))
	assert.ok(replies.every(({ statusCode }) => statusCode === 200))
	assert.equal(insert.mock.callCount(), 1)
})

test('the shop outlives the process that resizes', { skip: process.platform !== 'linux' }, async () => {
	const listChildren = () => readFileSync(`/proc/self/task/${process.pid}/children`, 'utf8').match(/\d+/g) ?? []
	const picture = await draw(100, 100).jpeg().toBuffer()
	await download(`${(await ok(upload(picture))).url}?w=160`)
	for (const pid of listChildren()) process.kill(Number(pid), 'SIGKILL')
	await waitFor(() => listChildren().length === 0)
	await ok(upload(picture))
})

const FILE_START = '--part\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
const headersFor = (type = 'multipart/form-data; boundary=part') => ({
	authorization: `Bearer ${staff.token}`,
	'content-type': type,
})

test('a malformed upload is refused', async () => {
	const jpeg = await draw(900, 900).jpeg().toBuffer()
	await refused(upload(jpeg.subarray(0, 400)), 400, 'image_unreadable')
	const cases = [
		['no parts'],
		[`${FILE_START}cut short`],
		['--part--\r\n'],
		['x', 'multipart/form-data'],
		['{}', 'application/json'],
	]
	for (const [body, type] of cases) {
		const response = await fetch(`${shop.url}/staff/images`, { method: 'POST', body, headers: headersFor(type) })
		assert.deepEqual([response.status, (await response.json()).error.code], [400, 'image_unreadable'], body)
	}
})

test('uploads that break off, in their turn or while they wait, hold up no other', async () => {
	const startUpload = async () => {
		const call = request(`${shop.url}/staff/images`, { method: 'POST', headers: headersFor() }).on('error', () => {})
		call.write(`${FILE_START}the start of a picture`)
		await once(shop.app.server, 'request')
		// By the end of another call, this one has been signed in too.
		await staff.get('/staff/session')
		return call
	}
	const reading = await startUpload()
	const waiting = await startUpload()
	waiting.destroy()
	await staff.get('/staff/session')
	reading.destroy()
	await ok(upload(await draw(100, 100).jpeg().toBuffer()))
})
