import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { after, test } from 'node:test'
import { sql } from 'kysely'
import { buildDemo } from '../demo/shop.js'
import { createLog } from '../http/log.js'
import { auditBooks } from '../ledger/audit.js'
import { openTestDatabase } from '../testing/databases.js'
import { driveShop, ok, PENDING_WALLET } from '../testing/driver.js'
import { migrate } from './migrate.js'

// The dump holds a late credit, a written-off one, a queued refund, a sent one, held money and a pending payment.
const DUMP = new URL('../testing/release-0.1.0.sql', import.meta.url)
const [DUMPED_AT, DEBTOR_TOKEN] = [new Date('2027-03-12T09:01:00Z'), 'debtor']

const database = await openTestDatabase()
after(database.close)
const { db } = database
for (const statement of (await readFile(DUMP, 'utf8')).trimEnd().split(';\n')) await sql.raw(statement).execute(db)

const rowsOf = ({ name, columns }) =>
	db
		.withoutPlugins()
		.selectFrom(name)
		.select(columns.map((column) => column.name).filter((column) => column !== 'idempotency_key'))
		.orderBy(sql`1, 2`)
		.execute()

test('the first release’s database migrates with every value kept and clean books', async () => {
	const tables = (await db.introspection.getTables()).filter(({ columns }) => columns.length > 1)
	const before = await Promise.all(tables.map(rowsOf))
	await migrate(db, 'demo')
	assert.deepEqual(await Promise.all(tables.map(rowsOf)), before)
	const { orderCount, totals, findings } = await auditBooks(db)
	assert.deepEqual([orderCount, findings], [5, []])
	assert.deepEqual(
		[totals.received, totals.applied, totals.held, totals.refundOwed, totals.refundSent],
		[364_400, 163_700, 700, 100_000, 100_000],
	)
})

test('the shop carries on from it: sessions, credits, pending payments, refunds and new orders', async (t) => {
	const { app } = await buildDemo(database, { now: DUMPED_AT, log: createLog('error') })
	t.after(() => app.close())
	const shop = driveShop(await app.listen({ host: '127.0.0.1', port: 0 }))
	const staff = await shop.staff()
	const firstOf = async (list) => (await staff.get(`/staff/${list}`)).items[0]

	const pending = await firstOf('payments?scope=pending')
	await shop.decide(pending.id)
	assert.equal((await staff.get(`/staff/orders/${pending.orderId}`)).status, 'confirmed')

	const late = await firstOf('orders?late=true')
	const body = { orderId: late.id, kind: 'installment', amount: late.arrears, ...PENDING_WALLET }
	await shop.decide((await ok(shop.call('POST', '/payments', { token: DEBTOR_TOKEN, body }))).id)
	const { creditStatus, balance } = await staff.get(`/staff/orders/${late.id}`)
	assert.deepEqual([late.arrears, creditStatus, balance], [12_000, 'active', 64_000])

	const refund = `/staff/refunds/${(await firstOf('refunds')).id}`
	await staff.post(`${refund}/take`)
	assert.equal((await staff.post(`${refund}/sent`, { transferId: 'MP1' })).status, 'sent')

	const buyer = await shop.signIn('+2250710000003')
	assert.equal((await buyer.buy(await firstOf('products'))).status, 'confirmed')
	assert.deepEqual((await auditBooks(db)).findings, [])
})
