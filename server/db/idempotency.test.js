import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { after, test } from 'node:test'
import { sql } from 'kysely'
import { buildDemo } from '../demo/shop.js'
import { createLog } from '../http/log.js'
import { openTestDatabase } from '../testing/databases.js'
import { CREDIT, driveShop, ok, PENDING_WALLET } from '../testing/driver.js'
import { refused } from '../testing/testShop.js'
import staffRepeats from './migrations/007_staff_repeats.js'

// Release 0.2.0 kept its keys on orders, on payments and in the audit log. Here each is its record's id.
const DUMP = await readFile(new URL('../testing/release-0.1.0.sql', import.meta.url), 'utf8')
const OLD_DATABASE = [
	...DUMP.trimEnd().split(';\n'),
	...staffRepeats,
	`insert into kysely_migration values ('007_staff_repeats', '2027-01-06T11:00:00.000Z')`,
	`update orders set idempotency_key = id`,
	`update payments set idempotency_key = id`,
	`insert into audit_log (at, author, action, target, details, idempotency_key)
		select now(), 'demo', 'product.change', id, '{"stock": 15, "stockSeen": 10}', id from products`,
	`insert into audit_log (at, author, action, target, details, idempotency_key)
		select now(), 'demo', 'category.add', id, jsonb_build_object('name', name, 'sortOrder', 0), id from categories`,
]

const database = await openTestDatabase()
const { db } = database
for (const statement of OLD_DATABASE) await sql.raw(statement).execute(db)
const { app } = await buildDemo(database, { now: new Date('2027-03-12T09:01:00Z'), log: createLog('error') })
after(() => app.close().then(database.close))
const shop = driveShop(await app.listen({ host: '127.0.0.1', port: 0 }))
const staff = await shop.staff()

const keyed = (record, body) => ({ body, headers: { 'idempotency-key': record.id } })
const sendAsDebtor = (path, record, body) => shop.call('POST', path, { token: 'debtor', ...keyed(record, body) })
const [order] = (await ok(shop.call('GET', '/orders?scope=current', { token: 'debtor' }))).items.reverse()

test('an order’s key from 0.2.0 still gives that order, and only for the same request', async () => {
	const body = { productId: order.productId, addressId: order.addressId, qty: 1, ...CREDIT }
	assert.equal((await ok(sendAsDebtor('/orders', order, body))).id, order.id)
	await refused(sendAsDebtor('/orders', order, { ...body, count: 3 }), 409, 'idempotency_mismatch')
})

test('a payment’s key from 0.2.0 still gives that payment', async () => {
	const payment = (await staff.get(`/staff/orders/${order.id}`)).payments.at(-1)
	const body = { orderId: order.id, kind: 'down_payment', amount: 24_000, ...PENDING_WALLET }
	assert.equal((await ok(sendAsDebtor('/payments', payment, body))).id, payment.id)
	await refused(sendAsDebtor('/payments', payment, { ...body, amount: 500 }), 409, 'idempotency_mismatch')
})

test('staff keys from 0.2.0 still make a repeat change nothing', async () => {
	const product = await staff.get(`/staff/products/${order.productId}`)
	const edit = keyed(product, { stock: 15, stockSeen: 10 })
	assert.equal((await ok(staff.call('PATCH', `/staff/products/${product.id}`, edit))).stock, product.stock)
	const category = await staff.get(`/staff/categories/${product.categoryId}`)
	const addition = keyed(category, { name: category.name, sortOrder: 0 })
	assert.equal((await ok(staff.call('POST', '/staff/categories', addition))).id, category.id)
})
