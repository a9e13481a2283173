import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, describe, test } from 'node:test'
import { promisify } from 'node:util'
import { io } from 'socket.io-client'
import { migrate } from '../db/migrate.js'
import { openPostgres } from '../db/postgres.js'
import { walletOf } from '../operators/testing/adapterBench.js'
import { spawnCli } from '../testing/cliProcess.js'
import { createDatabase, ON_POSTGRES } from '../testing/databases.js'
import { CREDIT, ok } from '../testing/driver.js'
import { STAFF, startLiveShop } from '../testing/liveShop.js'
import { postgresProgram } from '../testing/postgresCluster.js'

const walletAt = (operator) => ({ operator, walletNumber: walletOf(operator) })
const runPostgres = async (name, args) => promisify(execFile)(await postgresProgram(name), args)

test('serve exits naming all that is missing', async () => {
	const { code, output } = await spawnCli(['serve'], { env: { PUBLIC_URL: 'http://shop.invalid' } }).finished
	assert.equal(code, 1)
	for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'KANNEL_URL', 'An operator'])
		assert.ok(output.includes(name), output)
})

describe('two live processes, started at once on an empty database', ON_POSTGRES, () => {
	let shop, buyer, product

	before(async () => {
		shop = await startLiveShop({ databaseUrl: await createDatabase(), processes: 2 })
		buyer = await shop.signIn('+2250700000001', { fullName: 'Client Test', pushToken: 'device' })
		product = await shop.addProduct({ stock: 20 })
	})
	after(() => shop.stop())

	for (const operator of ['wave', 'mtn', 'orange'])
		test(`a credit goes from its down payment to a settled installment by ${operator}`, async () => {
			const order = await ok(buyer.order(product, CREDIT))
			const pay = async (fields) => {
				const payment = await ok(buyer.startPayment(order, { ...walletAt(operator), ...fields }))
				assert.equal(await shop.mocks[operator].pay(payment), 200)
			}
			await pay()
			await shop.deliver(order.id)
			await pay({ amount: 16_000 })
			const { balance, installments } = await shop.servers[1].driver.call('GET', `/orders/${order.id}`, buyer).then(ok)
			assert.deepEqual([balance, installments[0].status, installments[1].status], [80_000, 'paid', 'upcoming'])
		})

	test('there is no stand-in and no demo route, and replies carry security headers', async () => {
		const { body, headers } = await shop.call('GET', '/operators')
		assert.deepEqual(body.items.map(({ id }) => id).sort(), ['mtn', 'orange', 'wave'])
		assert.ok(headers.has('strict-transport-security') && headers.has('x-content-type-options'))
		assert.ok((await shop.call('GET', '/return/none')).headers.has('content-security-policy'))
		assert.equal((await shop.call('GET', '/demo/sms?phone=0700000001')).status, 404)
		assert.equal((await shop.call('POST', '/demo/staff-session')).status, 404)
		assert.equal((await shop.call('POST', '/callbacks/moov')).status, 404)
	})

	test('chat and pushes reach a buyer connected to the other process', async (t) => {
		const socket = io(shop.servers[1].url, { transports: ['websocket'], auth: { token: buyer.token } })
		t.after(() => socket.close())
		await once(socket, 'history')
		await socket.emitWithAck('message:send', { clientId: 'one', text: 'Bonjour' })
		const answered = new Promise((resolve) =>
			socket.on('message:new', (sent) => sent.author === 'agent' && resolve(sent)),
		)
		await (await shop.staff()).post(`/staff/chats/${buyer.user.id}/messages`, { clientId: 'two', text: 'Oui ?' })
		assert.equal((await answered).text, 'Oui ?')
		const order = await ok(buyer.order(product))
		const pushed = new Promise((resolve) => socket.on('push', (push) => push.orderId === order.id && resolve(push)))
		await shop.setStatus(order.id, 'cancelled')
		assert.equal((await pushed).type, 'order_status')
	})

	test('a forwarded address counts only when it comes from a trusted proxy, which by default is loopback', async () => {
		const usedBySecondCall = async (driver) => {
			const left = async (address) => {
				const { headers } = await driver.call('GET', '/categories', { headers: { 'x-forwarded-for': address } })
				return Number(headers.get('x-ratelimit-remaining'))
			}
			return (await left('192.0.2.1')) - (await left('192.0.2.2'))
		}
		const proxied = await shop.serve({ TRUSTED_PROXIES: '192.0.2.9' })
		assert.deepEqual([await usedBySecondCall(shop.servers[1].driver), await usedBySecondCall(proxied.driver)], [0, 1])
		await proxied.stop()
	})

	test('SIGTERM lets a payment under way finish', async () => {
		const server = await shop.serve()
		const order = await ok(buyer.order(product))
		const isOpen = () =>
			fetch(`${server.url}/health`).then(
				(reply) => reply.ok,
				() => false,
			)
		shop.mocks.wave.onStart = async () => {
			server.stop()
			while (await isOpen());
		}
		const body = { orderId: order.id, kind: 'cash_full', amount: 100_000, ...walletAt('wave') }
		const payment = await ok(server.driver.call('POST', '/payments', { body, token: buyer.token }))
		assert.equal(payment.actionUrl, shop.mocks.wave.chargeOf(payment).page)
		assert.equal((await server.finished).code, 0)
	})

	test('the logs hold no secret, code, token or number', async () => {
		const secrets = Object.entries(shop.env).flatMap(([name, value]) => (/KEY|SECRET|PASSWORD/.test(name) ? value : []))
		const tokens = [buyer.token, (await shop.staff()).token, STAFF.password]
		assert.match(shop.output(), /"route":"\/auth\/verify"/)
		for (const text of [...secrets, ...tokens, '0700000001', '12345678']) assert.ok(!shop.output().includes(text), text)
		assert.doesNotMatch(shop.output(), new RegExp(`(?<!"pid":)\\b${shop.kannel.codeFor(buyer.phone)}\\b`))
	})

	test('a pg_dump backup restored into a new database passes the audit', async (t) => {
		const folder = mkdtempSync(join(tmpdir(), 'shop-backup-'))
		const restored = await createDatabase()
		t.after(() => rmSync(folder, { recursive: true }))
		await runPostgres('pg_dump', ['--format=custom', '--file', join(folder, 'dump'), shop.env.DATABASE_URL])
		await runPostgres('pg_restore', ['--exit-on-error', '--dbname', restored, join(folder, 'dump')])
		const { code, output } = await spawnCli(['audit', '--database-url', restored]).finished
		assert.equal(code, 0, output)
		assert.match(output, /^Received 120,000\sFCFA[^]*The books are clean/)
	})

	test("the demo and a live shop refuse each other's database", async () => {
		const demoOn = (url) => spawnCli(['demo', '--port', '0', '--database-url', url])
		assert.match((await demoOn(shop.env.DATABASE_URL).finished).output, /belongs to a live shop/)
		const demoUrl = await createDatabase()
		const database = openPostgres(demoUrl)
		await migrate(database.db, 'demo').finally(database.close)
		await assert.rejects(shop.serve({ DATABASE_URL: demoUrl }), /belongs to a demo shop/)
	})
})
