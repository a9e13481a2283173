import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'
import { auditBooks } from './audit.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const report = async (fields, operator = 'mtn') => {
	const { statusCode } = await shop.standIn.sendCallback(operator, {
		status: 'success',
		currency: 'XOF',
		transactionId: 'T1',
		...fields,
	})
	assert.equal(statusCode, 200)
}
const listHolds = async (reference) =>
	(await staff.get('/staff/holds')).items.filter((hold) => hold.reference === reference)

const pendingInstallment = async () => {
	const { buyer, order, read } = await shop.deliveredCredit()
	return { read, reference: (await ok(buyer.startPayment(order, { amount: 16_000 }))).id }
}

test('money with an unknown reference is held once, and staff can refund it once', async () => {
	await Promise.all([1, 2, 3].map(() => report({ reference: 'not-ours', amount: 7000 })))
	await report({ reference: 'not-ours', amount: 7000, transactionId: undefined })
	const [hold, ...others] = await listHolds('not-ours')
	assert.deepEqual([hold.amount, hold.reason, hold.buyer, others], [7000, 'unknown_reference', null, []])
	assert.equal((await auditBooks(shop.db)).totals.held, 7000)
	await staff.post(`/staff/holds/${hold.id}/refund`)
	await refused(staff.call('POST', `/staff/holds/${hold.id}/refund`), 409, 'hold_settled')
	await shop.skip(1)
	await report({ reference: 'not-ours', amount: 7000 })
	const { received, held, refundSent } = (await auditBooks(shop.db)).totals
	assert.deepEqual([received, held, refundSent], [7000, 0, 7000])
})

test('a wrong amount, currency or operator is held and never applied', async () => {
	for (const [fields, operator] of [
		[{ amount: 15_999 }],
		[{ amount: 16_000, currency: 'EUR' }],
		[{ amount: 16_000 }, 'wave'],
	]) {
		const { read, reference } = await pendingInstallment()
		await report({ reference, ...fields }, operator)
		assert.deepEqual([(await read()).balance, (await listHolds(reference)).length], [96_000, 1])
	}
})

test('when the operator corrects the amount, the money moves from the hold to the order', async () => {
	const { read, reference } = await pendingInstallment()
	await report({ reference, amount: 160 })
	assert.equal((await read()).payments[0].failureReason, 'amount_mismatch')
	await report({ reference, amount: 16_000 })
	await report({ reference, amount: 160 })
	assert.deepEqual([(await read()).balance, await listHolds(reference)], [80_000, []])
})

test('held money that was refunded is not applied as well, and the rest of a corrected amount is held', async () => {
	const { read, reference } = await pendingInstallment()
	await report({ reference, amount: 15_000 })
	await staff.post(`/staff/holds/${(await listHolds(reference))[0].id}/refund`)
	for (const amount of [16_000, 15_000, 16_000]) await report({ reference, amount })
	const { balance, refunds } = await read()
	assert.deepEqual([balance, refunds.map(({ amount }) => amount)], [96_000, [15_000]])

	const [rest, ...others] = await listHolds(reference)
	assert.deepEqual([rest.amount, rest.reason, rest.paymentId, others], [1000, 'understated', reference, []])
	await staff.post(`/staff/holds/${rest.id}/refund`)
	await shop.skip(1)
	const [queued] = (await staff.get('/staff/refunds')).items
	assert.deepEqual([queued.amount, queued.queueReason], [1000, 'unconfirmed'])
})

test('a second transaction under one reference is held, and returned by hand', async () => {
	const { read, reference } = await pendingInstallment()
	for (const transactionId of ['T1', 'T2', 'T2', 'T1']) await report({ reference, amount: 16_000, transactionId })
	const [hold, ...others] = await listHolds(reference)
	assert.deepEqual([(await read()).balance, hold.reason, others], [80_000, 'paid_twice', []])
	await staff.post(`/staff/holds/${hold.id}/refund`)
	await shop.skip(1)
	assert.equal((await staff.get('/staff/refunds')).items[0].transactionId, 'T2')
})
