import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'
import { MINUTE } from '#rules'
import { auditBooks } from '../ledger/audit.js'
import { ON_POSTGRES } from '../testing/databases.js'
import { CREDIT, ok } from '../testing/driver.js'
import { race } from '../testing/races.js'
import { startTestShop } from '../testing/testShop.js'

const times = (count, request) => Array(count).fill(request)
const outcomes = (replies) => replies.map(({ status, body }) => body.error?.code ?? status)

// Each test fails when the lock that it names is removed. `npm run test:locks` shows that.
describe('requests that race', ON_POSTGRES, () => {
	let shop, staff

	before(async () => {
		shop = await startTestShop()
		staff = await shop.staff()
	})
	after(() => shop.stop())

	const placeOrder = async (productFields) => {
		const buyer = await shop.signIn()
		const product = await shop.addProduct(productFields)
		const order = await ok(buyer.order(product))
		return { buyer, product, order, read: () => buyer.get(`/orders/${order.id}`) }
	}
	const readStock = async ({ id }) => (await shop.get(`/products/${id}`)).stock
	// With no transaction id, the lock on a transfer's reference is not taken, and so cannot hide a missing one.
	const sendSuccess = async (reference, amount, transactionId) => {
		const report = { reference, amount, status: 'success', currency: 'XOF', transactionId }
		assert.equal((await shop.standIn.sendCallback('mtn', report)).statusCode, 200)
	}

	describe('the buyer’s lock', () => {
		test('five more orders at once leave three unpaid', async () => {
			const { buyer, product } = await placeOrder()
			const replies = await race(
				shop.db,
				'products',
				times(5, () => buyer.order(product)),
			)
			assert.deepEqual(outcomes(replies), [201, 201, ...times(3, 'too_many_unpaid_orders')])
			assert.equal(await readStock(product), 7)
		})

		test('two credits at once stay under the ceiling', async () => {
			const buyer = await shop.signIn()
			await buyer.address()
			const product = await shop.addProduct({ cashPrice: 1_000_000 })
			const terms = { ...CREDIT, downPayment: 400_000, expectedTotal: 1_200_000 }
			const replies = await race(
				shop.db,
				'products',
				times(2, () => buyer.order(product, terms)),
			)
			assert.deepEqual(outcomes(replies), [201, 'credit_ceiling'])
		})
	})

	describe('the check of the stock', () => {
		test('of two buyers, one gets the last unit', async () => {
			const product = await shop.addProduct({ stock: 1 })
			const buyers = [await shop.signIn(), await shop.signIn()]
			const replies = await race(
				shop.db,
				'orders',
				buyers.map((buyer) => () => buyer.order(product)),
			)
			assert.deepEqual(outcomes(replies), [201, 'out_of_stock'])
		})
	})

	describe('the idempotency key', () => {
		const key = { 'idempotency-key': 'tap' }

		test('one key makes one order', async () => {
			const { buyer, product } = await placeOrder()
			const replies = await race(
				shop.db,
				'orders',
				times(3, () => buyer.order(product, {}, key)),
			)
			assert.deepEqual(outcomes(replies), times(3, 201))
			assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1)
		})

		test('one key sent for two orders pays only the first', async () => {
			const { buyer, product, order } = await placeOrder()
			const orders = [order, await ok(buyer.order(product))]
			const replies = await race(
				shop.db,
				'payments',
				orders.map((each) => () => buyer.startPayment(each, {}, key)),
			)
			assert.deepEqual(outcomes(replies), [201, 'idempotency_mismatch'])
		})
	})

	describe('the order’s lock in requests', () => {
		test('four taps at once start one payment', async () => {
			const { buyer, order, read } = await placeOrder()
			const replies = await race(
				shop.db,
				'payments',
				times(4, () => buyer.startPayment(order)),
			)
			assert.deepEqual(outcomes(replies), [201, ...times(3, 'payment_pending')])
			assert.equal((await read()).payments.length, 1)
		})

		test('an order is not replaced while a payment is starting on it', async () => {
			const { buyer, product, order } = await placeOrder()
			const replies = await race(shop.db, 'payments', [
				() => buyer.startPayment(order),
				() => buyer.order(product, { replaces: order.id }),
			])
			assert.deepEqual(outcomes(replies), [201, 'cannot_replace'])
		})

		test('two cancellations return the stock once', async () => {
			const { buyer, product, order } = await placeOrder()
			await race(
				shop.db,
				'payments',
				times(2, () => buyer.post(`/orders/${order.id}/cancel`)),
			)
			assert.equal(await readStock(product), 10)
		})
	})

	describe('the order’s lock in settling', () => {
		test('two installments that succeed at once both count', async () => {
			const { buyer, order, read } = await shop.deliveredCredit()
			const first = await ok(buyer.startPayment(order, { amount: 16_000 }))
			await shop.skip(3 * MINUTE)
			const second = await ok(buyer.startPayment(order, { amount: 10_000 }))
			await race(
				shop.db,
				'payments',
				[first, second].map(
					({ id, amount }) =>
						() =>
							sendSuccess(id, amount),
				),
			)
			assert.equal((await read()).balance, 70_000)
		})

		test('one success that is reported three times counts once', async () => {
			const { buyer, order, read } = await shop.deliveredCredit()
			const { id } = await ok(buyer.startPayment(order, { amount: 16_000 }))
			await race(
				shop.db,
				'payments',
				times(3, () => sendSuccess(id, 16_000)),
			)
			assert.equal((await read()).balance, 80_000)
		})

		test('a success during a cancellation is refunded, and the order stays cancelled', async () => {
			const { buyer, order, read } = await placeOrder()
			const { id } = await ok(buyer.startPayment(order))
			await race(shop.db, 'payments', [() => buyer.post(`/orders/${order.id}/cancel`), () => sendSuccess(id, 100_000)])
			const { status, paidTotal, refunds } = await read()
			assert.deepEqual([status, paidTotal, refunds.map(({ amount }) => amount)], ['cancelled', 0, [100_000]])
		})
	})

	describe('the lock on a transfer’s reference', () => {
		test('a transfer that staff record while its operator confirms it counts once', async () => {
			const recorded = await shop.deliveredCredit()
			const paid = await shop.deliveredCredit()
			const { id } = await ok(paid.buyer.startPayment(paid.order, { amount: 16_000 }))
			const direct = { amount: 16_000, channel: 'mtn', reference: 'MP-RACE' }
			await race(shop.db, 'ledger', [
				() => staff.post(`/staff/orders/${recorded.order.id}/direct-payments`, direct),
				() => sendSuccess(id, 16_000, 'MP-RACE'),
			])
			assert.deepEqual([(await recorded.read()).balance, (await paid.read()).balance], [96_000, 80_000])
		})
	})

	describe('the lock on held money', () => {
		test('money that staff are refunding is not also applied by a correction', async () => {
			const { buyer, order, read } = await shop.deliveredCredit()
			const { id } = await ok(buyer.startPayment(order, { amount: 16_000 }))
			await sendSuccess(id, 1600, 'MP-HELD')
			const hold = (await staff.get('/staff/holds')).items.find(({ paymentId }) => paymentId === id)
			await race(shop.db, 'ledger', [
				() => staff.post(`/staff/holds/${hold.id}/refund`),
				() => sendSuccess(id, 16_000, 'MP-HELD'),
			])
			assert.equal((await read()).balance, 96_000)
			assert.deepEqual((await auditBooks(shop.db)).findings, [])
		})
	})
})
