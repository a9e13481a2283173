import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { after, test } from 'node:test'
import { HOUR, MINUTE } from '#rules'
import { ok } from '../server/testing/driver.js'
import { startConsoleSuite } from './testing/consoleSuite.js'
import { addMember, MEMBER } from './testing/staff.js'

const ORANGE = { operator: 'orange', walletNumber: '0700000003' }

const suite = await startConsoleSuite()
after(suite.stop)
const { shop } = suite

const queuedRefund = async () => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct(), {}, ORANGE)
	await shop.setStatus(order.id, 'cancelled')
	await shop.skip(MINUTE)
	return { order, read: async () => (await buyer.get(`/orders/${order.id}`)).refunds[0] }
}

const pendingPayment = async () => {
	const buyer = await shop.signIn()
	const order = await ok(buyer.order(await shop.addProduct()))
	return { buyer, order, payment: await ok(buyer.startPayment(order)) }
}

const report = (fields) => shop.standIn.sendCallback('mtn', { status: 'success', currency: 'XOF', ...fields })

test('a refund sent by hand is recorded with its transfer id', async (t) => {
	const { order, read } = await queuedRefund()
	const staff = await suite.signedIn(t, '/refunds')
	await staff.see(order.payments[0].providerRef, staff.row(order.ref))
	await staff.press('Take this refund', staff.row(order.ref))
	await staff.press('Record transfer', staff.row(order.ref))
	await staff.press('Mark as sent')
	await staff.see(/^This field is required\.$/, staff.dialog)
	assert.equal((await read()).status, 'owed')
	await staff.fill({ 'Transfer id': 'MP270106.0915.A1' })
	await staff.press('Mark as sent')
	await staff.see('No refunds to send.')
	assert.equal((await read()).status, 'sent')
	await staff.tab('Sent')
	await staff.see('MP270106.0915.A1', staff.row(order.ref))
})

test('a refund that a colleague has cannot be taken by chance, only taken over or given back', async (t) => {
	const { order } = await queuedRefund()
	await addMember(shop)
	const first = await suite.signedIn(t, '/refunds')
	const second = await suite.signedIn(t, '/refunds', { member: MEMBER, isStale: true })
	await second.button('Take this refund', second.row(order.ref)).waitFor()
	await first.press('Take this refund', first.row(order.ref))
	await first.see('Yours to pay', first.row(order.ref))

	await second.press('Take this refund', second.row(order.ref))
	await second.see('demo has taken this refund')
	await second.see('demo has it', second.row(order.ref))
	assert.equal(await second.button('Record transfer').count(), 0)
	await second.press('Take over')
	await second.see('may have sent the money', second.page.getByRole('dialog'))
	await second.press('Yes, take it over')
	await first.see('tester has it', first.row(order.ref))
	await second.press('Give back')
	await second.press('I have sent nothing')
	await second.button('Take this refund', second.row(order.ref)).waitFor()
})

test('an unconfirmed refund warns that it may have gone, in the list and in its form', async (t) => {
	const { order } = await queuedRefund()
	await shop.db.updateTable('refunds').set({ queueReason: 'unconfirmed' }).where('orderId', '=', order.id).execute()
	const staff = await suite.signedIn(t, '/refunds')
	await staff.see('May already have gone', staff.row(order.ref))
	await staff.press('Take this refund', staff.row(order.ref))
	await staff.press('Record transfer', staff.row(order.ref))
	await staff.see('refunded twice', staff.page.getByRole('dialog'))
})

test('a transfer id that another refund has gets a warning, and a mistyped one is corrected', async (t) => {
	const { order: other, read } = await queuedRefund()
	await (await shop.staff()).post(`/staff/refunds/${(await read()).id}/sent`, { transferId: 'MP.SAME' })
	const { order } = await queuedRefund()
	const staff = await suite.signedIn(t, '/refunds')
	await staff.press('Take this refund', staff.row(order.ref))
	await staff.press('Record transfer', staff.row(order.ref))
	await staff.fill({ 'Transfer id': 'mp.same' })
	await staff.press('Mark as sent')
	await staff.see(new RegExp(`already recorded .* for ${other.ref}`), staff.dialog)
	await staff.press(/^One transfer paid both/)
	await staff.see('Refund recorded.')

	await staff.tab('Sent')
	await staff.press('Correct the id', staff.row(order.ref))
	await staff.fill({ 'Transfer id': 'MP.RIGHT' })
	await staff.press('Save the id')
	await staff.row(order.ref).getByRole('link', { name: order.ref }).click()
	await staff.see('demo corrected the transfer id mp.same to MP.RIGHT', staff.section('Log of this order'))
	await staff.page.goBack()
	await staff.see('MP.RIGHT', staff.row(order.ref))
})

test('a refused refund says why, and its four digits are only the number that was entered', async (t) => {
	const { order } = await queuedRefund()
	const refusal = { queueReason: 'refused', refusalReason: 'shop_balance', operatorNote: 'NOT_ENOUGH_FUNDS' }
	await shop.db.updateTable('refunds').set(refusal).where('orderId', '=', order.id).execute()
	const staff = await suite.signedIn(t, '/refunds')
	for (const text of ['short of money', 'NOT_ENOUGH_FUNDS', /Number entered: ••••\s0003/]) {
		await staff.see(text, staff.row(order.ref))
	}
})

test('on a phone’s width, a refund’s amount and button need no sideways scrolling', async (t) => {
	const { order } = await queuedRefund()
	const staff = await suite.signedIn(t, '/refunds', { language: 'fr', viewport: { width: 400, height: 800 } })
	const row = staff.row(order.ref)
	for (const part of [row.getByText('FCFA'), staff.button('Prendre en charge', row)]) {
		const { x, width } = await part.boundingBox()
		assert.ok(x >= 0 && x + width <= 400)
	}
})

test('held money is refunded, or settles once the operator corrects the amount', async (t) => {
	const { buyer, order, payment } = await pendingPayment()
	await report({ reference: randomUUID(), amount: 7_500, transactionId: 'STRAY-1' })
	await report({ reference: payment.id, amount: 99_000 })
	const staff = await suite.signedIn(t, '/holds')
	await staff.see('Unknown reference', staff.row('STRAY-1'))
	assert.equal(await staff.button('Ask the operator again', staff.row('STRAY-1')).count(), 0)
	await staff.press('Refund', staff.row('STRAY-1'))
	await staff.see(/Refund 7,500\sFCFA\?/)
	await staff.press('Yes, refund it')
	await staff.see('Refund started')

	await shop.decide(payment.id, 'success', 0)
	await staff.press('Ask the operator again', staff.row(order.ref))
	await staff.see('No money is held.')
	assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'confirmed')
	await shop.skip(MINUTE)
	await staff.open('/refunds')
	await staff.tab('Sent')
	await staff.see(/7,500/, staff.row('STRAY-1'))
})

test('the ledger downloads with its byte order mark, and a reversed range is refused', async (t) => {
	const order = await (await shop.signIn()).buy(await shop.addProduct())
	const staff = await suite.signedIn(t, '/ledger', { language: 'fr' })
	const [download] = await Promise.all([staff.page.waitForEvent('download'), staff.press('Télécharger le CSV')])
	assert.equal(download.suggestedFilename(), 'ledger-2027-01-01-2027-01-06.csv')
	const csv = await readFile(await download.path(), 'utf8')
	assert.ok(csv.startsWith('\ufeffN°;Date (UTC);'))
	assert.ok(csv.includes(`${order.ref};mtn;${order.payments[0].providerRef}`))
	await staff.fill({ Du: '2027-02-01' })
	await staff.press('Télécharger le CSV')
	await staff.see('la première pas après la seconde')
})

test('a payment unresolved after 72 hours is settled by asking again', async (t) => {
	const { buyer, order, payment } = await pendingPayment()
	await shop.skip(73 * HOUR)
	const staff = await suite.signedIn(t, '/payments')
	await staff.press('Ask the operator again', staff.row(order.ref))
	await staff.see('Status after the operator’s answer: Pending')
	await shop.decide(payment.id, 'success', 0)
	await staff.press('Ask the operator again', staff.row(order.ref))
	await staff.see('No unresolved payments.')
	assert.equal((await buyer.get(`/payments/${payment.id}`)).status, 'success')
})
