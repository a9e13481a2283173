import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import { sql } from 'kysely'
import { buildDemo } from '../demo/shop.js'
import { createLog } from '../http/log.js'
import { auditBooks } from '../ledger/audit.js'
import { openTestDatabase } from '../testing/databases.js'
import { CREDIT, driveShop, ok, PENDING_WALLET } from '../testing/driver.js'
import { refused } from '../testing/testShop.js'
import { migrate } from './migrate.js'

// Each dump holds a late credit, a written-off one, a queued refund, a sent one, held money and a pending payment.
// The second adds write-offs before delivery, a refund that staff have taken, an erased buyer and idempotency keys.
const RELEASES = {
	'0.1.0': { orderCount: 5, totals: [364_400, 163_700, 700, 100_000, 100_000] },
	'0.2.0': { orderCount: 7, totals: [603_800, 383_400, 700, 100_000, 119_700] },
}
const DUMPED_AT = new Date('2027-03-12T09:01:00Z')
const DEBTOR_TOKEN = 'debtor'

// Keys move to a table of their own, push tokens move to sessions, and a product's search words are made anew.
const REBUILT_COLUMNS = ['idempotency_key', 'push_token', 'search_words']

const openDump = async (release) => {
	const database = await openTestDatabase()
	const dump = await readFile(new URL(`../testing/release-${release}.sql`, import.meta.url), 'utf8')
	for (const statement of dump.trimEnd().split(';\n')) await sql.raw(statement).execute(database.db)
	return database
}

// Late notices now repeat weekly, so each gains the day that it covers, and the next one is scheduled sooner.
const withoutLateChanges = (row) => {
	if (row.kind !== 'late') return row
	const { dueDate, ...details } = row.details ?? {}
	return { ...row, details, due_at: null }
}

const readTable = async (db, { name, columns }) => {
	const kept = columns.map((column) => column.name).filter((column) => !REBUILT_COLUMNS.includes(column))
	const rows = await db
		.withoutPlugins()
		.selectFrom(name)
		.select(kept)
		.orderBy(sql`1, 2`)
		.execute()
	return rows.map(withoutLateChanges)
}

const startShopOn = async (t, release) => {
	const database = await openDump(release)
	const { app } = await buildDemo(database, { now: DUMPED_AT, log: createLog('error') })
	t.after(() => app.close().then(database.close))
	const shop = driveShop(await app.listen({ host: '127.0.0.1', port: 0 }))
	const staff = await shop.staff()
	return {
		shop,
		staff,
		list: async (path) => (await staff.get(`/staff/${path}`)).items,
		asDebtor: (path, body, headers) => shop.call('POST', path, { token: DEBTOR_TOKEN, body, headers }),
		audit: async () => (await auditBooks(database.db)).findings,
	}
}

for (const [release, expected] of Object.entries(RELEASES)) {
	test(`a database of release ${release} migrates with every value kept and clean books`, async (t) => {
		const { db, close } = await openDump(release)
		t.after(close)
		const tables = (await db.introspection.getTables()).filter(({ columns }) => columns.length > 1)
		const readTables = () => Promise.all(tables.map((table) => readTable(db, table)))
		const before = await readTables()
		await migrate(db, 'demo')
		assert.deepEqual(await readTables(), before)
		const { orderCount, totals, findings } = await auditBooks(db)
		assert.deepEqual([orderCount, findings], [expected.orderCount, []])
		assert.deepEqual(
			[totals.received, totals.applied, totals.held, totals.refundOwed, totals.refundSent],
			expected.totals,
		)
	})

	test(`a buyer who was late in ${release} hears of it at once, and its products are found`, async (t) => {
		const { shop, list } = await startShopOn(t, release)
		const [late] = await list('orders?late=true')
		await shop.skip(1)
		const { messages } = await shop.get(`/demo/sms?phone=${encodeURIComponent(late.buyer.phone)}`)
		assert.match(messages[0].text, /12.000 FCFA/)
		assert.ok((await shop.get('/products?q=televisseurs')).items.some(({ id }) => id === late.productId))
	})

	test(`the shop carries on from ${release}: sessions, credits, pending payments, refunds and new orders`, async (t) => {
		const { shop, staff, list, asDebtor, audit } = await startShopOn(t, release)
		const [pending] = await list('payments?scope=pending')
		await shop.decide(pending.id)
		assert.equal((await staff.get(`/staff/orders/${pending.orderId}`)).status, 'confirmed')

		const [late] = await list('orders?late=true')
		const body = { orderId: late.id, kind: 'installment', amount: late.arrears, ...PENDING_WALLET }
		await shop.decide((await ok(asDebtor('/payments', body))).id)
		const { creditStatus, balance } = await staff.get(`/staff/orders/${late.id}`)
		assert.deepEqual([late.arrears, creditStatus, balance], [12_000, 'active', 64_000])

		const [refund] = await list('refunds')
		await staff.post(`/staff/refunds/${refund.id}/take`)
		assert.equal((await staff.post(`/staff/refunds/${refund.id}/sent`, { transferId: 'MP1' })).status, 'sent')

		const buyer = await shop.signIn('+2250710000009')
		const [product] = await list('products')
		assert.equal((await buyer.buy(product)).status, 'confirmed')
		assert.deepEqual(await audit(), [])
	})
}

test('records of release 0.2.0 take part in all that came after it', async (t) => {
	const { shop, staff, list, asDebtor, audit } = await startShopOn(t, '0.2.0')
	assert.equal((await staff.get('/staff/session')).role, 'owner')
	assert.deepEqual(
		(await list('orders')).map(({ status, closedAs, buyerName }) => [status, closedAs, buyerName]).reverse(),
		[
			['delivered', null, 'Client Débiteur'],
			['delivered', 'written_off', 'Client Test'],
			['confirmed', 'written_off', 'Client Test'],
			['cancelled', null, 'Client Test'],
			['cancelled', null, 'Client Test'],
			['delivered', null, null],
			['awaiting_payment', null, 'Client Test'],
		],
	)
	const { outstanding, arrears } = await staff.get('/staff/portfolio')
	assert.deepEqual([outstanding, arrears], [76_000, 12_000])

	const [late] = await list('orders?q=debiteur')
	assert.equal((await list(`audit-log?orderId=${late.id}`)).length, 3)
	const terms = { productId: late.productId, addressId: late.addressId, qty: 1, ...CREDIT }
	assert.equal((await ok(asDebtor('/orders', terms, { 'idempotency-key': 'first-order' }))).id, late.id)
	await refused(asDebtor('/orders', terms), 409, 'credit_late')

	const [payment] = (await staff.get(`/staff/orders/${late.id}`)).payments
	const receipt = await ok(shop.call('GET', `/payments/${payment.id}/receipt`, { token: DEBTOR_TOKEN }))
	assert.equal(receipt.balanceAfter, 76_000)
	await staff.post(`/staff/orders/${late.id}/direct-payments`, { amount: 6000, channel: 'cash', reference: '1' })
	await staff.post(`/staff/orders/${late.id}/return`, { refund: 50_000, restock: true, reason: 'Panne' })
	assert.deepEqual(await audit(), [])
})
