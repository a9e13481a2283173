import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sql } from 'kysely'
import pg from 'pg'
import { walletOf } from '../operators/testing/adapterBench.js'
import { spawnCli } from '../testing/cliProcess.js'
import { createDatabase, ON_POSTGRES } from '../testing/databases.js'
import { ok } from '../testing/driver.js'
import { startLiveShop } from '../testing/liveShop.js'
import { startPgBouncer } from '../testing/pgBouncer.js'
import { connectSocket } from '../testing/socketClient.js'
import { refused } from '../testing/testShop.js'
import { openLiveDatabase } from './live.js'

const WAVE = { operator: 'wave', walletNumber: walletOf('wave') }
const BUYER = ['+2250700000001', { fullName: 'Client Test', pushToken: 'device' }]

const runSql = async (url, text) => {
	const client = new pg.Client(url)
	await client.connect()
	return client.query(text).finally(() => client.end())
}

/** New connections to the database become read-only, or writable again. Those already open stay as they are. */
const setReadOnly = (url, isReadOnly) =>
	runSql(
		process.env.TEST_DATABASE_URL,
		`alter database ${new URL(url).pathname.slice(1)} set default_transaction_read_only = ${isReadOnly}`,
	)

const dropConnections = (url) =>
	runSql(
		url,
		`select pg_terminate_backend(pid, 10000) from pg_stat_activity
		where datname = current_database() and pid <> pg_backend_pid()`,
	)

test('through PgBouncer, purchases go through at once and their pushes cross processes', ON_POSTGRES, async (t) => {
	const directUrl = await createDatabase()
	const pooler = await startPgBouncer(directUrl)
	t.after(pooler.stop)
	const shop = await startLiveShop({ databaseUrl: pooler.url, processes: 2, env: { DATABASE_DIRECT_URL: directUrl } })
	t.after(shop.stop)
	const product = await shop.addProduct({ stock: 12 })
	const watched = await shop.signIn(...BUYER)
	const elsewhere = connectSocket(t, shop.servers[1].url, { token: watched.token })
	await elsewhere.heard('connect')

	const others = await Promise.all(Array.from({ length: 11 }, () => shop.signIn()))
	const buy = async (buyer) => {
		const order = await ok(buyer.order(product))
		await shop.mocks.wave.pay(await ok(buyer.startPayment(order, WAVE)))
		return (await buyer.get(`/orders/${order.id}`)).status
	}
	assert.deepEqual(await Promise.all([watched, ...others].map(buy)), Array(12).fill('confirmed'))
	assert.equal((await elsewhere.heard('push'))[0].type, 'order_status')
	assert.equal((await spawnCli(['audit'], { env: { DATABASE_URL: pooler.url } }).finished).code, 0)
})

test('a pooler with no direct URL is refused before anything is written', ON_POSTGRES, async (t) => {
	const directUrl = await createDatabase()
	const pooler = await startPgBouncer(directUrl)
	t.after(pooler.stop)
	await assert.rejects(openLiveDatabase(pooler.url), /pushes.*DATABASE_DIRECT_URL/)
	assert.equal((await runSql(directUrl, `select from pg_tables where schemaname = 'public'`)).rowCount, 0)
})

test('a direct URL to another database is refused', ON_POSTGRES, async () => {
	await assert.rejects(openLiveDatabase(await createDatabase(), await createDatabase()), /the same database/)
})

test('a transaction that a frozen process leaves open is ended after a minute', ON_POSTGRES, async (t) => {
	const { db, close } = await openLiveDatabase(await createDatabase())
	t.after(close)
	const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(db)
	assert.deepEqual(rows, [{ idleInTransactionSessionTimeout: '1min' }])
})

test('a database that a newer release has upgraded is refused, with the cause', ON_POSTGRES, async () => {
	const url = await createDatabase()
	await (await openLiveDatabase(url)).close()
	await runSql(url, `insert into kysely_migration values ('999_future', '2099-01-01T00:00:00.000Z')`)
	await assert.rejects(openLiveDatabase(url), /newer release.*999_future/)
	const audit = await spawnCli(['audit'], { env: { DATABASE_URL: url } }).finished
	assert.deepEqual([audit.code, /newer release/.test(audit.output)], [1, true])
})

test('a read-only database fails /health, still serves reads, and is left after a failover', ON_POSTGRES, async (t) => {
	const url = await createDatabase()
	const shop = await startLiveShop({ databaseUrl: url })
	t.after(shop.stop)
	const buyer = await shop.signIn(...BUYER)
	const product = await shop.addProduct()
	const order = await ok(buyer.order(product))
	const staff = await shop.staff()
	await runSql(url, `update sessions set last_used_at = now() - interval '1 day'`)
	await setReadOnly(url, true)
	await dropConnections(url)

	// A dropped connection may fail one call before the shop notices.
	while ((await shop.call('GET', '/health')).status === 500);
	await refused(shop.call('GET', '/health'), 503, 'database_read_only')
	await refused(buyer.startPayment(order, WAVE), 503, 'database_read_only')
	await assert.rejects(openLiveDatabase(url), /read-only.*primary/)
	const buyerPaths = ['/me', '/orders', `/orders/${order.id}`, '/addresses', '/notifications', '/products']
	for (const path of buyerPaths) await buyer.get(path)
	const staffPaths = ['orders', `orders/${order.id}`, `products/${product.id}`, `categories/${product.categoryId}`]
	// Many at once, so that the pool holds several read-only connections.
	await Promise.all([...staffPaths, ...staffPaths].map((path) => staff.get(`/staff/${path}`)))

	await setReadOnly(url, false)
	await shop.call('GET', '/health')
	await Promise.all(Array.from({ length: 12 }, () => shop.get('/health')))
	await ok(buyer.startPayment(order, WAVE))
})
