import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '#rules'
import { ForgedCallback, OutcomeUnknown } from './errors.js'
import { benchAdapter, walletOf } from './testing/adapterBench.js'

const bench = (t, options) => benchAdapter(t, 'wave', options)

test('only the wallet that was entered may pay', async (t) => {
	const { charge } = await (await bench(t)).started()
	assert.equal(charge.wallet, walletOf('wave'))
})

test('a session whose reply was lost is found by its reference, and one never made is not', async (t) => {
	const { mock, newPayment, start, status } = await bench(t)
	const made = newPayment()
	const neverMade = newPayment()
	mock.failNext('lose_reply')
	await assert.rejects(start(made))
	assert.equal((await status(made)).actionUrl, mock.chargeOf(made).page)
	assert.equal((await status(neverMade)).status, 'not_found')
	assert.equal(mock.charges.size, 1)
})

test('a failure is reported only once the session can no longer be paid', async (t) => {
	const { mock, started, read, status } = await bench(t)
	const { payment, charge } = await started()
	mock.decline(charge, 'payer-mobile-mismatch')
	mock.failNext('error', 'expire')
	await assert.rejects(status(payment), OutcomeUnknown)
	const report = await read(mock.callbackOf(charge))
	assert.deepEqual([report.status, report.reason], ['failed', 'wallet_mismatch'])
	assert.equal(mock.approve(charge), false)
})

test('the event of a failure holds only the session’s id, and one about no session is acknowledged', async (t) => {
	const { mock, started, read } = await bench(t)
	const { payment, charge } = await started()
	mock.decline(charge)
	const callback = mock.callbackOf(charge)
	assert.doesNotMatch(callback.body, /amount|client_reference/)
	const { reference, status, reason } = await read(callback)
	assert.deepEqual([reference, status, reason], [payment.id, 'failed', 'insufficient_funds'])
	assert.equal(await read(mock.callbackOf({ ...charge, key: 'cos-test' })), null)
})

test('a payer whose second attempt beats the closing has paid', async (t) => {
	const { mock, started, read } = await bench(t)
	const { charge } = await started()
	mock.decline(charge)
	mock.faultFor = ({ name }) => void (name === 'expire' && mock.approve(charge))
	assert.equal((await read(mock.callbackOf(charge))).status, 'success')
})

test('closing ends an open session, and leaves a paid one paid', async (t) => {
	const { started, paid, close, status } = await bench(t)
	const payments = [(await started()).payment, (await paid()).payment]
	await Promise.all(payments.map(close))
	const [open, taken] = await Promise.all(payments.map(status))
	assert.deepEqual([open.status, taken.status], ['expired', 'success'])
})

test('a callback is forged if its body changed, or its signature is missing, wrong or old', async (t) => {
	const { mock, paid, read, wait } = await bench(t)
	const callback = mock.callbackOf((await paid()).charge)
	const signed = callback.headers()['wave-signature']
	const withSignature = (value) => ({ ...callback, headers: () => ({ 'wave-signature': value }) })
	await assert.rejects(read({ ...callback, body: callback.body.replace('16000', '99000') }), ForgedCallback)
	for (const value of [undefined, '', 't=,v1=', signed.slice(0, -1), signed.replace('v1', 'v0')])
		await assert.rejects(read(withSignature(value)), ForgedCallback)
	assert.equal((await read(withSignature(signed.replace(',', ',v1=00, ')))).status, 'success')
	wait(6 * MINUTE)
	await assert.rejects(read(withSignature(signed)), ForgedCallback)
})

test("another system's session is reported by its own id when paid, and left alone when not", async (t) => {
	const { mock, started, read } = await bench(t)
	const { payment } = await started()
	for (const reference of [null, 'till 4', payment.id]) {
		const charge = mock.openForeign({ reference, amount: 700 })
		mock.decline(charge)
		assert.equal(await read(mock.callbackOf(charge)), null)
		assert.ok(mock.approve(charge))
		const report = await read(mock.callbackOf(charge))
		assert.deepEqual([report.reference, report.amount], [charge.key, 700])
	}
})

test('requests are signed when the key asks for it', async (t) => {
	const mock = { signingSecret: 'request-secret' }
	const signing = await bench(t, { mock, env: { WAVE_SIGNING_SECRET: mock.signingSecret } })
	assert.equal((await signing.status((await signing.paid()).payment)).status, 'success')
	const plain = await bench(t, { mock })
	assert.equal((await plain.start(plain.newPayment())).note, 'Wave answered 401 invalid-signature')
})

test('a whole payment is refunded once, however often it is tried', async (t) => {
	const { adapter, mock, paid, prepareRefund } = await bench(t)
	const { payment, charge } = await paid()
	const refund = prepareRefund(payment)
	mock.failNext('lose_reply', 'refund')
	await assert.rejects(refund(), OutcomeUnknown)
	assert.equal((await refund()).status, 'sent')
	assert.equal(charge.refunded, 16_000)
	assert.deepEqual([adapter.canRefund(16_000, 16_000), adapter.canRefund(500, 16_000)], [true, false])
})

test('a refusal counts on the first attempt, and not after one that may have worked', async (t) => {
	const { mock, paid, prepareRefund } = await bench(t, { mock: { repeatsRefunds: false } })
	const refused = await paid()
	const doubtful = await paid()
	refused.charge.refusesRefunds = true
	assert.equal((await prepareRefund(refused.payment)()).status, 'refused')
	const refund = prepareRefund(doubtful.payment)
	mock.failNext('lose_reply', 'refund')
	await assert.rejects(refund(), OutcomeUnknown)
	await assert.rejects(refund(), /400 checkout-refund-failed/)
})

test('a session whose amount Wave has corrected is not refunded, since Wave would send the new amount', async (t) => {
	const { mock, paid, prepareRefund } = await bench(t)
	const { payment, charge } = await paid()
	mock.correct(charge, 20_000)
	const refund = prepareRefund(payment)
	assert.deepEqual([(await refund()).status, (await refund()).status, charge.refunded], ['refused', 'unconfirmed', 0])
})

test('where refunds are known to be idempotent, a later refusal counts too', async (t) => {
	const { mock, paid, prepareRefund } = await bench(t, { env: { WAVE_REFUND_IS_IDEMPOTENT: 'true' } })
	const { payment, charge } = await paid()
	charge.refusesRefunds = true
	const refund = prepareRefund(payment)
	mock.failNext('drop', 'refund')
	await assert.rejects(refund(), OutcomeUnknown)
	assert.equal((await refund()).status, 'refused')
})

test("a 200 that holds a page is not Wave's word that a refund went", async (t) => {
	const { mock, paid, prepareRefund } = await bench(t)
	const { payment, charge } = await paid()
	charge.refusesRefunds = true
	mock.failNext('garble', 'refund')
	await assert.rejects(prepareRefund(payment)(), OutcomeUnknown)
})
