import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { ON_POSTGRES } from '../testing/databases.js'
import { driveDirectPayments } from '../testing/directPayments.js'
import { ok } from '../testing/driver.js'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const { owner, record, reverse, confirm, confirmedCredit, findRefund } = await driveDirectPayments(shop)

/** A credit with a pending payment whose transfer staff have already recorded, here or `on` another order. */
const recordPendingTransfer = async (credit, { on = credit.order, amount = 16_000 } = {}) => {
	const pending = await ok(credit.buyer.startPayment(credit.order, { amount: 16_000 }))
	const transactionId = randomUUID()
	const direct = await ok(record(on, { amount, channel: 'mtn', reference: ` ${transactionId.toUpperCase()}` }))
	return {
		pending,
		direct,
		transactionId,
		arrive: () => Promise.all([1, 2].map(() => confirm(pending, transactionId))),
	}
}

const summarize = ({ paidTotal, directPayments, refunds }) => ({
	paidTotal,
	replaced: directPayments.map(({ reversed, replaced }) => reversed && replaced),
	refunds: refunds.map(({ amount }) => amount).sort(),
})

test('a payment that later succeeds with the same transaction id replaces the direct payment', async () => {
	const credit = await shop.deliveredCredit()
	await ok(record(credit.order, { amount: 80_000 }))
	await (await recordPendingTransfer(credit)).arrive()
	assert.deepEqual(summarize(await credit.read()), { paidTotal: 120_000, replaced: [true, false], refunds: [] })
})

test('it does so when staff recorded the transfer on another buyer’s order', async () => {
	const credit = await shop.deliveredCredit()
	const other = await shop.deliveredCredit()
	await (await recordPendingTransfer(credit, { on: other.order })).arrive()
	assert.deepEqual(summarize(await credit.read()), { paidTotal: 40_000, replaced: [], refunds: [] })
	assert.deepEqual(summarize(await other.read()), { paidTotal: 24_000, replaced: [true], refunds: [] })
})

for (const [recorded, paidTotal, refunds] of [
	[16_000, 40_000, []],
	[20_000, 40_000, []],
	[15_000, 39_000, [1000]],
]) {
	test(`on a returned order, a transfer of 16,000 that was recorded as ${recorded} is not refunded twice`, async () => {
		const credit = await shop.deliveredCredit()
		const { pending, arrive } = await recordPendingTransfer(credit, { amount: recorded })
		await owner.post(`/staff/orders/${credit.order.id}/return`, { refund: 0, restock: false, reason: 'Panne' })
		await arrive()
		assert.deepEqual(summarize(await credit.read()), { paidTotal, replaced: [true], refunds })
		assert.equal((await credit.buyer.get(`/payments/${pending.id}/receipt`)).balanceAfter, 0)
	})
}

for (const step of [null, 'take', 'sent']) {
	test(`on a cancelled order, the transfer is refunded once when its refund was at: ${step ?? 'owed'}`, async () => {
		const credit = await confirmedCredit()
		const { direct, arrive } = await recordPendingTransfer(credit)
		await credit.buyer.post(`/orders/${credit.order.id}/cancel`)
		if (step) await owner.post(`/staff/refunds/${(await findRefund(direct)).id}/${step}`, { transferId: randomUUID() })
		await arrive()
		const order = await credit.read()
		assert.deepEqual(summarize(order), { paidTotal: 0, replaced: [true], refunds: [16_000, 24_000] })
		assert.equal(order.refunds[0].directPaymentId, step && direct.id)
	})
}

test('a refunded transfer is not refunded again when the operator first states a wrong amount for it', async () => {
	const credit = await confirmedCredit()
	const { pending, direct, transactionId, arrive } = await recordPendingTransfer(credit)
	await credit.buyer.post(`/orders/${credit.order.id}/cancel`)
	await owner.post(`/staff/refunds/${(await findRefund(direct)).id}/sent`, { transferId: randomUUID() })
	await confirm({ ...pending, amount: 1600 }, transactionId)
	await arrive()
	assert.deepEqual(summarize(await credit.read()), { paidTotal: 0, replaced: [true], refunds: [16_000, 24_000] })
})

test('a transfer that was reversed before the order closed is refunded when it is confirmed', async () => {
	const credit = await shop.deliveredCredit()
	const { direct, arrive } = await recordPendingTransfer(credit)
	await ok(reverse(direct))
	await owner.post(`/staff/orders/${credit.order.id}/return`, { refund: 0, restock: false, reason: 'Panne' })
	await arrive()
	assert.deepEqual(summarize(await credit.read()), { paidTotal: 24_000, replaced: [false], refunds: [16_000] })
})

const listHeld = async (transactionId) =>
	(await owner.get('/staff/holds')).items
		.filter((hold) => hold.transactionId === transactionId)
		.map(({ amount }) => amount)

test('a recorded transfer that matches no payment stays on its order, and only an excess is held', async () => {
	const { order, read } = await confirmedCredit()
	const direct = await ok(record(order, { channel: 'mtn', reference: 'held-2' }))
	const state = async (amount) => {
		await confirm({ id: 'not-ours', amount }, 'HELD-2')
		return listHeld('HELD-2')
	}
	assert.deepEqual([await state(15_000), await state(16_000), await state(16_500)], [[], [], [500]])
	assert.deepEqual(summarize(await read()), { paidTotal: 40_000, replaced: [false], refunds: [] })
	await ok(reverse(direct))
	assert.deepEqual(await listHeld('HELD-2'), [16_500])
})

test('a recorded transfer that an owner has refunded cannot be held and refunded again', async () => {
	const { buyer, order } = await confirmedCredit()
	const direct = await ok(record(order, { channel: 'mtn', reference: 'HELD-3' }))
	await buyer.post(`/orders/${order.id}/cancel`)
	await owner.post(`/staff/refunds/${(await findRefund(direct)).id}/sent`, { transferId: randomUUID() })
	await confirm({ id: 'not-ours-either', amount: 16_000 }, 'HELD-3')
	assert.deepEqual(await listHeld('HELD-3'), [])
})

test('a transfer that staff and the operator report at the same instant counts once', ON_POSTGRES, async () => {
	for (let round = 0; round < 12; round++) {
		const credit = await confirmedCredit()
		const other = await confirmedCredit()
		const pending = await ok(credit.buyer.startPayment(credit.order, { amount: 16_000 }))
		const fields = { channel: 'mtn', reference: randomUUID() }
		const [, ...replies] = await Promise.all([
			confirm(pending, fields.reference),
			record(credit.order, fields),
			record(other.order, fields, { as: owner }),
		])
		for (const { status, body } of replies) assert.ok(status === 201 || body.error.code === 'reference_used')
		assert.deepEqual([(await credit.read()).paidTotal, (await other.read()).paidTotal], [40_000, 24_000])
	}
})
