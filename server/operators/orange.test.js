import assert from 'node:assert/strict'
import { test } from 'node:test'
import { APPROVAL_TIME, MINUTE } from '#rules'
import { ForgedCallback, OutcomeUnknown } from './errors.js'
import { MAX_PUBLIC_URL_LENGTH } from './orange.js'
import { benchAdapter } from './testing/adapterBench.js'

const bench = (t, options) => benchAdapter(t, 'orange', options)

test('after a lost reply a young payment gets a new page, and an old or replaced one expires', async (t) => {
	const { mock, newPayment, start, status, wait } = await bench(t)
	const young = newPayment()
	const old = newPayment()
	mock.failNext('lose_reply', 'start')
	await assert.rejects(start(young))
	mock.failNext([429], 'start')
	await assert.rejects(status(young), OutcomeUnknown)
	assert.equal((await status(young)).status, 'pending')
	mock.approve(mock.chargeOf(young))
	assert.equal((await status(young)).status, 'success')
	assert.equal((await status({ ...old, closeRequested: true })).status, 'expired')
	wait(APPROVAL_TIME)
	assert.equal((await status(old)).status, 'expired')
	assert.equal(mock.charges.size, 2)
})

test('an untouched page expires a minute after its life, but one that Orange is processing never does', async (t) => {
	const { mock, started, status, wait } = await bench(t)
	const { payment } = await started()
	wait(11 * MINUTE)
	assert.equal((await status(payment)).status, 'pending')
	wait(1)
	assert.deepEqual(await status(payment), { reference: payment.id, status: 'expired', reason: 'timed_out' })
	mock.failNext([201, { status: 'PENDING' }], 'status')
	assert.equal((await status(payment)).status, 'pending')
})

test("a notification needs that payment's token, and even then its status is not believed", async (t) => {
	const { mock, started, read } = await bench(t)
	const mine = await started()
	const other = await started()
	const callback = mock.callbackOf(mine.charge)
	for (const body of ['', 'null', '{"notif_token":{}}', mock.callbackOf(other.charge).body])
		await assert.rejects(read({ ...callback, body }), ForgedCallback)
	await assert.rejects(read({ ...callback, url: 'https://shop.invalid/callbacks/orange' }), ForgedCallback)
	assert.equal(mock.counts.status, 0)
	assert.equal((await read({ ...callback, body: callback.body.replace('INITIATED', 'SUCCESS') })).status, 'pending')
	assert.ok(!JSON.stringify(mine.payment.handle).includes(mine.charge.notifToken))
})

test('a numeric error code reaches the log, unless it is long enough to be a wallet number', async (t) => {
	const { mock, newPayment, start } = await bench(t, { env: { ORANGE_MERCHANT_KEY: 'wrong' } })
	assert.equal((await start(newPayment())).note, 'Orange answered 403 50')
	mock.failNext([403, { code: 712345678 }], 'start')
	assert.equal((await start(newPayment())).note, 'Orange answered 403')
})

test('a failed payment is reported', async (t) => {
	const { mock, started, read } = await bench(t)
	const { payment, charge } = await started()
	mock.decline(charge)
	const expected = { reference: payment.id, status: 'failed', reason: 'operator_refused' }
	assert.deepEqual(await read(mock.callbackOf(charge)), expected)
})

test('the longest public URL allowed fits, in the sandbox too', async (t) => {
	const { paid, status } = await bench(t, {
		common: { publicUrl: 'https://shop.invalid/'.padEnd(MAX_PUBLIC_URL_LENGTH, 'x') },
		env: { ORANGE_ENVIRONMENT: 'dev' },
		mock: { environment: 'dev' },
	})
	assert.equal((await status((await paid()).payment)).currency, 'XOF')
})
