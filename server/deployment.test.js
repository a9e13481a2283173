import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'
import { parseEnv } from 'node:util'
import sharp from 'sharp'
import { Agent, setGlobalDispatcher } from 'undici'
import { walletOf } from './operators/testing/adapterBench.js'
import { startKannel } from './sms/testing/realKannel.js'
import { spawnCli } from './testing/cliProcess.js'
import { createDatabase, ON_POSTGRES } from './testing/databases.js'
import { CREDIT, driveShop, ok } from './testing/driver.js'
import { startLiveShop } from './testing/liveShop.js'
import { startNginx } from './testing/nginx.js'
import { startPgBouncer } from './testing/pgBouncer.js'
import { readSample, waitFor } from './testing/programs.js'
import { connectSocket } from './testing/socketClient.js'
import { refused } from './testing/testShop.js'

const SAMPLE_ENV = parseEnv(readSample('installment-shopping.env', []))

test('the sample environment lacks only an operator', async () => {
	const { output } = await spawnCli(['serve'], { env: SAMPLE_ENV }).finished
	assert.match(output, /^The shop cannot start:\n- An operator is missing[^\n]*\n$/)
})

describe('the samples in deploy/, with a real nginx, PgBouncer and Kannel and two processes', ON_POSTGRES, () => {
	let pooler, kannel, shop, nginx, site

	before(async () => {
		const directUrl = await createDatabase()
		pooler = await startPgBouncer(directUrl)
		kannel = await startKannel()
		const env = { ...kannel.env, KANNEL_FROM: SAMPLE_ENV.KANNEL_FROM, DATABASE_DIRECT_URL: directUrl }
		shop = await startLiveShop({ databaseUrl: pooler.url, processes: 2, env })
		// Buyers reach the first process and operators the second, so a payment's push must cross between them.
		nginx = await startNginx(shop.servers[0].url)
		shop.mocks.sendCallbacksTo(shop.servers[1].url)
		setGlobalDispatcher(new Agent({ connect: { ca: nginx.certificate } }))
		site = driveShop(nginx.url, {
			codeFor: async (phone) => /\d{6}/.exec((await kannel.textFor(phone)).text)[0],
			staffToken: async () => (await shop.staff()).token,
		})
	})
	after(async () => {
		for (const part of [nginx, shop, kannel, pooler]) await part?.stop()
	})

	test('while the carrier’s link is down the buyer is told, and the code works when it arrives', async () => {
		const phone = '+2250700000001'
		await refused(site.call('POST', '/auth/code', { body: { phone } }), 502, 'sms_delayed')
		await waitFor(() => shop.output().includes('no link to the carrier'))
		await kannel.connectCarrier()
		const { from, text } = await kannel.textFor(phone)
		assert.deepEqual([from, text.slice(6, 34)], ['PetitAPetit', ' is your Petit à Petit code.'])
		await site.post('/auth/verify', { phone, code: await site.codeFor(phone) })
	})

	test('a purchase goes through, its push crosses processes, and Kannel logs no code', async (t) => {
		const buyer = await site.signIn('+2250700000002', { fullName: 'Client Test', pushToken: 'device' })
		const order = await ok(buyer.order(await site.addProduct(), CREDIT))
		const { heard } = connectSocket(t, nginx.url, { token: buyer.token }, { ca: nginx.certificate })
		await heard('history')
		const payment = await ok(buyer.startPayment(order, { operator: 'wave', walletNumber: walletOf('wave') }))
		assert.equal(await shop.mocks.wave.pay(payment), 200)
		assert.equal((await heard('push'))[0].orderId, order.id)
		const { status, paidTotal } = await buyer.get(`/orders/${order.id}`)
		assert.deepEqual([status, paidTotal], ['confirmed', 24_000])
		assert.match((await spawnCli(['audit'], { env: shop.env }).finished).output, /The books are clean/)
		assert.doesNotMatch(kannel.readLogs(), /Petit|07000000/)
	})

	test('a visitor cannot name their own network', async () => {
		const countCallsLeft = async (ip) => {
			const { headers } = await site.call('GET', '/media/none.webp', { headers: { 'x-forwarded-for': ip } })
			return headers.get('x-ratelimit-remaining')
		}
		assert.deepEqual([await countCallsLeft('192.0.2.1'), await countCallsLeft('192.0.2.2')], ['29999', '29998'])
	})

	test('a photo of several megabytes gets through', async () => {
		const noise = { type: 'gaussian', mean: 128, sigma: 60 }
		const photo = await sharp({ create: { width: 1200, height: 1000, channels: 3, noise } })
			.png()
			.toBuffer()
		assert.ok(photo.length > 2_000_000)
		const body = new FormData()
		body.append('file', new Blob([photo]), 'photo.png')
		const headers = { authorization: `Bearer ${(await site.staff()).token}` }
		assert.equal((await fetch(`${nginx.url}/staff/images`, { method: 'POST', body, headers })).status, 201)
	})
})
