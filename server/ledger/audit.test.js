import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { sql } from 'kysely'
import { startTestShop } from '../testing/testShop.js'
import { auditBooks } from './audit.js'

const shop = await startTestShop()
after(shop.stop)

const { buyer, product, order } = await shop.deliveredCredit()
const cancelled = await buyer.post(`/orders/${(await buyer.buy(product)).id}/cancel`)

const owner = await shop.staff()
const { order: returned } = await shop.deliveredCredit({}, { name: 'Frigo' })
const direct = await owner.post(`/staff/orders/${returned.id}/direct-payments`, {
	amount: 6000,
	channel: 'mtn',
	reference: 'A1',
})
await owner.post(`/staff/orders/${returned.id}/return`, { refund: 10_000, restock: false, reason: 'Panne' })

test('the audit adds up the books', async () => {
	const totals = {
		received: 154_000,
		applied: 44_000,
		held: 0,
		refundOwed: 110_000,
		refundSent: 0,
		writtenOff: 0,
		shortfall: 0,
	}
	assert.deepEqual(await auditBooks(shop.db), { orderCount: 3, totals, findings: [] })
})

const TAMPERINGS = [
	[
		'orders',
		order.id,
		'paid_total',
		40_000,
		new RegExp(`${order.ref}.*paid total is 40000, but the ledger gives 24000`),
	],
	['orders', order.id, 'next_due_on', '2027-03-06', new RegExp(`${order.ref}.*next due date`)],
	['orders', cancelled.id, 'status', 'confirmed', new RegExp(cancelled.ref)],
	['payments', order.payments[0].id, 'status', 'failed', new RegExp(`${order.ref}.*${order.payments[0].id}`)],
	['refunds', cancelled.refunds[0].id, 'amount', 99_999, new RegExp(`${cancelled.ref}.*refunds owed`)],
	['products', product.id, 'stock', 10, /Product Téléviseur test.*stock is 10, but the orders leave 9/],
	['orders', returned.id, 'restocked', true, /Product Frigo.*stock is 9, but the orders leave 10/],
	['orders', returned.id, 'closed_as', 'written_off', new RegExp(`${returned.ref}.*closed`)],
	['orders', order.id, 'closed_as', 'returned', new RegExp(`${order.ref}.*closed`)],
	['directPayments', direct.id, 'amount', 7000, new RegExp(`${returned.ref}.*${direct.id}`)],
	['directPayments', direct.id, 'reversed_at', new Date(), new RegExp(`${returned.ref}.*${direct.id}`)],
	['directPayments', direct.id, 'reference', order.payments[0].providerRef, /counted twice/],
]

for (const [table, id, column, value, finding] of TAMPERINGS) {
	test(`the audit names what is off when ${table}.${column} is edited by hand`, async (t) => {
		const set = (to) => shop.db.updateTable(table).set(column, to).where('id', '=', id).execute()
		const { original } = await shop.db
			.selectFrom(table)
			.select(sql.ref(column).as('original'))
			.where('id', '=', id)
			.executeTakeFirst()
		t.after(() => set(original))
		await set(value)
		assert.match((await auditBooks(shop.db)).findings.join('\n'), finding)
	})
}
