import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { MINUTE } from '#rules'
import { ForgedCallback, OutcomeUnknown } from './errors.js'
import { benchAdapter } from './testing/adapterBench.js'

const bench = (t, options) => benchAdapter(t, 'mtn', options)

test('a start that is lost or sent twice asks the payer once', async (t) => {
	const { mock, newPayment, start, status } = await bench(t)
	const payment = newPayment()
	assert.equal((await status(payment)).status, 'not_found')
	mock.failNext('lose_reply', 'start')
	await assert.rejects(start(payment))
	assert.deepEqual([(await status(payment)).status, (await start(payment)).status], ['pending', 'pending'])
	assert.equal(mock.charges.size, 1)
})

test("MTN's reasons, as text or as an object, become the buyer's", async (t) => {
	const { mock, started, status } = await bench(t)
	const cases = [
		['NOT_ENOUGH_FUNDS', 'failed', 'insufficient_funds'],
		[{ code: 'APPROVAL_REJECTED', message: 'Rejected' }, 'failed', 'declined'],
		['PAYMENT_NOT_APPROVED', 'failed', 'declined'],
		['TRANSACTION_CANCELED', 'failed', 'declined'],
		['PAYER_NOT_FOUND', 'failed', 'wallet_not_found'],
		['PAYER_LIMIT_REACHED', 'failed', 'limit_reached'],
		['COULD_NOT_PERFORM_TRANSACTION', 'expired', 'timed_out'],
		['constructor', 'failed', 'operator_refused'],
	]
	for (const [code, outcome, reason] of cases) {
		const { payment, charge } = await started()
		mock.decline(charge, code)
		assert.deepEqual(await status(payment), { reference: payment.id, status: outcome, reason })
	}
})

test("a callback's body is never believed", async (t) => {
	const { mock, started, read } = await bench(t)
	const callback = mock.callbackOf((await started()).charge)
	assert.equal((await read({ ...callback, body: callback.body.replace('PENDING', 'SUCCESSFUL') })).status, 'pending')
})

test('a callback to a URL that the shop never gave out costs no call to MTN', async (t) => {
	const { mock, paid, read } = await bench(t)
	const { payment, charge } = await paid()
	const callback = mock.callbackOf(charge)
	const base = 'https://shop.invalid/callbacks/mtn'
	for (const url of [base, `${base}/${payment.id}`, `${callback.url}0`, callback.url.replace(payment.id, randomUUID())])
		await assert.rejects(read({ ...callback, url }), ForgedCallback)
	assert.equal(mock.counts.status, 0)
})

test('an answer about another payment is unknown, and another amount or currency is passed on', async (t) => {
	const { mock, started, status } = await bench(t)
	const { payment } = await started()
	const success = { status: 'SUCCESSFUL', amount: '900.00', currency: 'GHS', financialTransactionId: 42 }
	mock.failNext([200, { ...success, externalId: randomUUID() }], 'status')
	await assert.rejects(status(payment), OutcomeUnknown)
	mock.failNext([200, success], 'status')
	const { amount, currency, transactionId } = await status(payment)
	assert.deepEqual([amount, currency, transactionId], [900, 'GHS', '42'])
})

test("the sandbox's euros count as francs", async (t) => {
	const env = { MTN_ENVIRONMENT: 'sandbox', MTN_CURRENCY: 'EUR' }
	const { paid, status } = await bench(t, { env, mock: { environment: 'sandbox', currency: 'EUR' } })
	assert.equal((await status((await paid()).payment)).currency, 'XOF')
})

test('the number can be sent without its leading zero', async (t) => {
	const { mock, newPayment, start } = await bench(t, { env: { MTN_DROP_LEADING_ZERO: 'true' } })
	let partyId
	mock.faultFor = ({ json }) => void (partyId = json?.payer.partyId)
	assert.equal((await start(newPayment())).reason, 'wallet_not_found')
	assert.equal(partyId, '225512345678')
})

test('a partial refund is paid once through lost replies and tries at once', async (t) => {
	const { mock, paid, prepareRefund, wait } = await bench(t)
	const { payment, charge } = await paid()
	const refund = prepareRefund(payment, 4000)
	mock.refundTime = MINUTE
	mock.failNext('drop', 'refund')
	await assert.rejects(refund(), OutcomeUnknown)
	mock.failNext('lose_reply', 'refund')
	await Promise.allSettled([refund(), refund(), refund()])
	assert.equal((await refund()).status, 'pending')
	wait(MINUTE)
	assert.deepEqual(await refund(), { status: 'sent', transferId: 'R1' })
	assert.equal(charge.refunded, 4000)
})

test('a refund is refused when MTN fails it or turns down the first attempt, and unknown otherwise', async (t) => {
	const { mock, paid, prepareRefund } = await bench(t)
	const failing = await paid()
	const other = await paid()
	failing.charge.refusesRefunds = true
	const note = 'MTN failed the refund NOT_ENOUGH_FUNDS'
	assert.deepEqual(await prepareRefund(failing.payment)(), { status: 'refused', reason: 'shop_balance', note })
	mock.faultFor = ({ name }) => name === 'refund' && [403]
	assert.equal((await prepareRefund(other.payment)()).status, 'refused')
	const refund = prepareRefund(other.payment)
	mock.failNext('drop', 'refund')
	await assert.rejects(refund(), OutcomeUnknown)
	await assert.rejects(refund(), /403/)
})

test('the four refusals that come as HTTP 500 fail a start and refuse a refund, and no other 500 does', async (t) => {
	const { mock, newPayment, start, paid, prepareRefund } = await bench(t)
	const { payment } = await paid()
	const answer500 = (code) => (mock.faultFor = ({ name }) => name !== 'token' && [500, { code }])
	for (const code of [
		'NOT_ALLOWED',
		'NOT_ALLOWED_TARGET_ENVIRONMENT',
		'INVALID_CALLBACK_URL_HOST',
		'INVALID_CURRENCY',
	]) {
		answer500(code)
		const note = `MTN answered 500 ${code}`
		const { reference, ...report } = await start(newPayment())
		assert.deepEqual(report, { status: 'failed', reason: 'operator_unavailable', note })
		assert.deepEqual(await prepareRefund(payment)(), { status: 'refused', reason: 'not_allowed', note })
	}
	answer500('INTERNAL_PROCESSING_ERROR')
	await assert.rejects(start(newPayment()), OutcomeUnknown)
	await assert.rejects(prepareRefund(payment)(), OutcomeUnknown)
})

test('a refund that fails with INTERNAL_PROCESSING_ERROR may have gone', async (t) => {
	const { paid, prepareRefund } = await bench(t)
	const { payment, charge } = await paid()
	charge.refundError = 'INTERNAL_PROCESSING_ERROR'
	assert.equal((await prepareRefund(payment)()).status, 'unconfirmed')
})

test('refunds need the Disbursements keys, and partial ones can be turned off', async (t) => {
	const without = { MTN_REFUND_SUBSCRIPTION_KEY: '', MTN_REFUND_API_USER: '', MTN_REFUND_API_KEY: '' }
	assert.equal((await bench(t, { env: without })).adapter.canRefund(500, 500), false)
	const { adapter } = await bench(t, { env: { MTN_REFUND_PARTIAL: 'false' } })
	assert.deepEqual([adapter.canRefund(500, 500), adapter.canRefund(100, 500)], [true, false])
})
