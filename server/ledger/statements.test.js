import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import fc from 'fast-check'
import { MINUTE } from '#rules'
import { ok } from '../testing/driver.js'
import { startTestShop } from '../testing/testShop.js'
import { auditBooks } from './audit.js'
import { sumEntries } from './entries.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()
const product = await shop.addProduct({ cashPrice: 16_000, stock: 1000 })

/** One transaction at MTN, under a payment of 16,000 or under a reference that the shop never made. */
const openTransaction = async ({ isOurs = true } = {}) => {
	const buyer = isOurs && (await shop.signIn())
	const order = isOurs && (await ok(buyer.order(product)))
	const reference = isOurs ? (await ok(buyer.startPayment(order))).id : randomUUID()
	const listHolds = () => shop.db.selectFrom('holds').selectAll().where('reference', '=', reference).execute()
	return {
		reference,
		readOrder: () => buyer.get(`/orders/${order.id}`),
		state: async (amount, fields) => {
			const report = {
				reference,
				status: 'success',
				amount,
				currency: 'XOF',
				transactionId: `T${reference}`,
				...fields,
			}
			assert.equal((await shop.standIn.sendCallback('mtn', report)).statusCode, 200)
		},
		refundHeld: async () => {
			const held = (await listHolds()).find(({ status }) => status === 'held')
			if (held) await staff.post(`/staff/holds/${held.id}/refund`)
		},
		readTotals: async (currency = 'XOF') => {
			const holdIds = (await listHolds()).map(({ id }) => id)
			const ledger = await shop.db.selectFrom('ledger').selectAll().where('currency', '=', currency).execute()
			return sumEntries(ledger.filter(({ paymentId, holdId }) => paymentId === reference || holdIds.includes(holdId)))
		},
	}
}

test('an amount corrected upward after its refund is held, even if it is still not the amount asked for', async () => {
	const { state, refundHeld, readTotals } = await openTransaction()
	await state(1600)
	await refundHeld()
	await state(15_900)
	const { received, held, refundOwed } = await readTotals()
	assert.deepEqual([received, held, refundOwed], [15_900, 14_300, 1600])
})

test('a refund not yet sent is withdrawn when the amount is corrected downward, and the order is paid', async () => {
	const { state, refundHeld, readTotals, readOrder } = await openTransaction()
	await state(160_000)
	await refundHeld()
	await state(16_000)
	await shop.skip(1)
	const { received, applied, refundOwed, refundSent } = await readTotals()
	assert.deepEqual([received, applied, refundOwed, refundSent], [16_000, 16_000, 0, 0])
	const { status, refunds } = await readOrder()
	assert.deepEqual([status, refunds], ['confirmed', []])
})

test('a refund that was sent for more than the operator now states is a shortfall', async () => {
	const { state, refundHeld, readTotals } = await openTransaction({ isOurs: false })
	await state(9000)
	await refundHeld()
	await shop.skip(1)
	await state(900)
	const { refundSent, shortfall, held } = await readTotals()
	assert.deepEqual([refundSent, shortfall, held], [9000, 8100, 0])
})

test('an old callback that comes late is undone by asking the operator', async () => {
	const { reference, state, readTotals } = await openTransaction()
	await shop.decide(reference, 'success', 0)
	for (const amount of [160_000, 16_000, 160_000]) await state(amount, { transactionId: undefined })
	assert.equal((await readTotals()).held, 144_000)
	await shop.skip(MINUTE)
	const { received, applied, held } = await readTotals()
	assert.deepEqual([received, applied, held], [16_000, 16_000, 0])
})

test('the audit names an order whose operator states more than the books hold', async () => {
	const { reference, state, readOrder } = await openTransaction()
	await state(1600)
	const setStated = (amount) =>
		shop.db.updateTable('statements').set({ amount }).where('reference', '=', reference).execute()
	await setStated(15_900)
	const { findings } = await auditBooks(shop.db)
	await setStated(1600)
	assert.equal(findings.length, 1)
	assert.match(findings[0], new RegExp(`${(await readOrder()).ref}.*states 15900.*hold 1600`))
})

const anyStatement = fc.record({
	amount: fc.oneof(fc.constantFrom(1600, 15_900, 16_000, 16_000, 160_000), fc.integer({ min: 1, max: 40_000 })),
	currency: fc.constantFrom('XOF', 'XOF', 'XOF', 'XOF', 'EUR'),
	hasId: fc.boolean(),
	next: fc.constantFrom('wait', 'wait', 'refund', 'refund and send'),
})

test('through any corrections and refunds, the books hold exactly what the operator last stated', async () => {
	const play = async (isOurs, statements) => {
		const { state, refundHeld, readTotals } = await openTransaction({ isOurs })
		for (const { amount, currency, hasId, next } of statements) {
			await state(amount, { currency, ...(!hasId && { transactionId: undefined }) })
			if (next !== 'wait') await refundHeld()
			if (next === 'refund and send') await shop.skip(1)
			for (const each of ['XOF', 'EUR']) {
				const { received, shortfall, held, applied } = await readTotals(each)
				assert.equal(received - shortfall, each === currency ? amount : 0)
				assert.ok(held >= 0 && shortfall >= 0 && held * shortfall === 0 && [0, 16_000].includes(applied))
			}
		}
		assert.deepEqual((await auditBooks(shop.db)).findings, [])
	}
	const statements = fc.array(anyStatement, { minLength: 2, maxLength: 7 })
	await fc.assert(fc.asyncProperty(fc.boolean(), statements, play), { seed: 1, numRuns: 20 })
})
