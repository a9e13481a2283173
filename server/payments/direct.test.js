import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { DAY } from '#rules'
import { driveDirectPayments } from '../testing/directPayments.js'
import { CREDIT, ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const { owner, clerk, record, reverse, confirm, confirmedCredit, findRefund } = await driveDirectPayments(shop)

const lastNotice = async (buyer) => (await buyer.get('/notifications')).items[0]
const readTexts = async (buyer) => {
	await shop.skip(1000)
	return (await shop.get(`/demo/sms?phone=${encodeURIComponent(buyer.phone)}`)).messages.map(({ text }) => text)
}

test('cash at the counter settles the oldest installments, and the buyer gets a notice, an SMS and a receipt', async () => {
	const { buyer, order, read } = await shop.deliveredCredit()
	await shop.skip(35 * DAY)
	const direct = await ok(record(order, { amount: '20 000', reference: 'Carnet 12' }))
	assert.deepEqual([direct.recordedBy, direct.reversed], ['demo-clerk', false])

	const { creditStatus, balance, payments, directPayments } = await read()
	assert.deepEqual([creditStatus, balance, payments.length], ['active', 76_000, 1])
	assert.deepEqual(
		directPayments.map(({ id, reference, recordedBy }) => [id, reference, recordedBy]),
		[[direct.id, 'Carnet 12', undefined]],
	)
	const { items } = await buyer.get('/notifications')
	assert.match(items[0].body, /20,000.*76,000/)
	assert.deepEqual(
		items.filter(({ type, read }) => type === 'reminder' && !read),
		[],
	)
	assert.match((await readTexts(buyer)).at(-1), new RegExp(`20,000 FCFA for ${order.ref}`))

	await buyer.pay(order, { amount: 12_000 })
	const path = `/direct-payments/${direct.id}/receipt`
	const { balanceAfter, completed, partial, reversed } = await buyer.get(path)
	assert.deepEqual(
		[balanceAfter, completed, partial.paidAmount, reversed],
		[76_000, { first: 1, last: 1 }, 4000, false],
	)
	await refused((await shop.signIn()).call('GET', path), 404, 'not_found')
})

test('any amount up to the balance is taken, even while a payment is pending, whose excess is then refunded', async () => {
	const { buyer, order, read } = await confirmedCredit()
	const pending = await ok(buyer.startPayment(order, { amount: 16_000 }))
	await ok(record(order, { amount: 1 }))
	await refused(record(order, { amount: 96_000 }), 400, 'amount_above_balance')
	await refused(record(order, { expectedBalance: 96_000 }), 409, 'amount_changed')
	await ok(record(order, { amount: 95_999 }))
	await refused(record(order), 409, 'nothing_owed')
	await shop.decide(pending.id)
	assert.deepEqual(
		(await read()).refunds.map(({ amount }) => amount),
		[16_000],
	)
})

test('only a credit whose down payment is made takes one', async () => {
	const buyer = await shop.signIn()
	const product = await shop.addProduct()
	const unpaid = await ok(buyer.order(product, CREDIT))
	await refused(record(unpaid), 409, 'not_a_confirmed_credit')
	await refused(record(await buyer.buy(product)), 409, 'not_a_confirmed_credit')
	await refused(record(await buyer.post(`/orders/${unpaid.id}/cancel`)), 409, 'order_cancelled')
	await refused(record({ id: 'none' }), 404, 'not_found')
})

test('a double click, a retry and a colleague all count the money once', async () => {
	const { order, read } = await confirmedCredit()
	const fields = { channel: 'wave', reference: 'T_4X 9' }
	const send = (extra) => record(order, { ...fields, ...extra }, { key: 'one' })
	const replies = await Promise.all([ok(send()), ok(send()), ok(send({ expectedBalance: 96_000 }))])
	assert.equal(new Set(replies.map(({ id }) => id)).size, 1)
	await refused(send({ amount: 500 }), 409, 'idempotency_mismatch')
	const other = await confirmedCredit()
	for (const target of [order, other.order]) {
		const error = await refused(
			record(target, { ...fields, reference: ' t_4 x9' }, { as: owner }),
			409,
			'reference_used',
		)
		assert.equal(error.orderRef, order.ref)
	}
	await ok(record(other.order, { ...fields, channel: 'orange' }))
	assert.equal((await read()).paidTotal, 40_000)
})

test('the id of a payment or of held money cannot be recorded, on any channel', async () => {
	const { buyer, order } = await confirmedCredit()
	const pending = await ok(buyer.startPayment(order, { amount: 16_000 }))
	await confirm({ id: 'not-ours', amount: 700 }, 'HELD-1')
	for (const reference of [order.payments[0].providerRef.toLowerCase(), pending.providerRef, 'held- 1']) {
		for (const channel of ['mtn', 'cash']) await refused(record(order, { channel, reference }), 409, 'reference_used')
	}
})

test('the buyer’s phone number is refused as a reference, but another run of ten digits is not', async () => {
	const { buyer, order } = await confirmedCredit()
	for (const reference of [buyer.phone, order.addressSnapshot.phone.slice(4)]) {
		await refused(record(order, { reference }), 400, 'reference_is_phone')
	}
	await ok(record(order, { reference: '0512345678' }))
})

test('a reversal reopens a completed credit, frees the reference, tells the buyer and counts once', async () => {
	const { buyer, order, read } = await shop.deliveredCredit()
	const direct = await ok(record(order, { amount: 96_000, reference: 'R-1' }))
	await shop.skip(40 * DAY)
	const replies = await Promise.all([ok(reverse(direct)), ok(reverse(direct))])
	assert.deepEqual(
		replies.map(({ reversed }) => reversed),
		[true, true],
	)
	assert.equal((await readTexts(buyer)).filter((text) => text.includes('reversed')).length, 1)
	assert.equal((await lastNotice(buyer)).title, 'Payment late')
	const { creditStatus, balance, arrears } = await read()
	assert.deepEqual([creditStatus, balance, arrears], ['late', 96_000, 16_000])
	assert.equal((await buyer.get('/orders?scope=current')).items.length, 1)
	const receipt = await buyer.get(`/direct-payments/${direct.id}/receipt`)
	assert.deepEqual([receipt.reversed, receipt.balanceAfter], [true, 0])
	await ok(record(order, { reference: 'R-1' }))
})

test('after a cancellation only an owner refunds it, by hand, and it can then no longer be reversed', async () => {
	const { buyer, order, read } = await confirmedCredit()
	const direct = await ok(record(order))
	await ok(reverse(await ok(record(order))))
	await buyer.post(`/orders/${order.id}/cancel`)
	await shop.skip(DAY)
	assert.deepEqual(
		(await read()).refunds.map(({ amount, paymentId, status }) => [amount, paymentId, status]),
		[
			[16_000, null, 'owed'],
			[24_000, order.payments[0].id, 'sent'],
		],
	)
	const { id, ownerOnly, transactionId } = await findRefund(direct)
	assert.deepEqual([ownerOnly, transactionId], [true, direct.reference])
	const body = { transferId: randomUUID(), from: 'demo' }
	for (const step of ['take', 'give-back', 'sent', 'correct']) {
		await refused(clerk.call('POST', `/staff/refunds/${id}/${step}`, { body }), 403, 'owner_only')
	}
	await owner.post(`/staff/refunds/${id}/sent`, body)
	await refused(reverse(direct), 409, 'refund_already_sent')
})

test('a reversal withdraws a refund that is still owed', async () => {
	const { buyer, order, read } = await confirmedCredit()
	const direct = await ok(record(order))
	await buyer.post(`/orders/${order.id}/cancel`)
	const refund = await findRefund(direct)
	await ok(reverse(direct))
	assert.deepEqual([await findRefund(direct), (await read()).refunds.length], [undefined, 1])
	await refused(
		owner.call('POST', `/staff/refunds/${refund.id}/sent`, { body: { transferId: 'X' } }),
		409,
		'refund_not_queued',
	)
})

test('a closed order takes no direct payment and no reversal', async () => {
	const { order } = await shop.deliveredCredit()
	const direct = await ok(record(order))
	await owner.post(`/staff/orders/${order.id}/write-off`, { reason: 'Parti' })
	await refused(record(order), 409, 'order_closed')
	await refused(reverse(direct), 409, 'order_closed')
})
