import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { inspect } from 'node:util'
import { HOUR } from '#rules'
import { OutcomeUnknown } from './errors.js'
import { benchAdapter, walletOf } from './testing/adapterBench.js'

const hasNoWallet = (value, operator) => !inspect(value, { depth: 9 }).includes(walletOf(operator).slice(-8))

for (const operator of ['wave', 'mtn', 'orange'])
	describe(`what every adapter promises: ${operator}`, () => {
		const isCleanUnknown = (error) => error instanceof OutcomeUnknown && hasNoWallet(error, operator)

		test('a payment is pending until approved, then a success by status and by callback', async (t) => {
			const { mock, newPayment, start, status, read } = await benchAdapter(t, operator)
			const payment = newPayment(25_000)
			const reports = [await start(payment), await status(payment)]
			assert.deepEqual(
				reports.map((report) => report.status),
				['pending', 'pending'],
			)
			const charge = mock.chargeOf(payment)
			mock.approve(charge)
			for (const report of [await status(payment), await read(mock.callbackOf(charge))]) {
				const { handle, ...stated } = report
				const success = { status: 'success', amount: 25_000, currency: 'XOF', transactionId: charge.transactionId }
				assert.deepEqual(stated, { reference: payment.id, ...success })
			}
			assert.ok(hasNoWallet(reports, operator))
		})

		test('a broken, failed or unreadable reply is unknown, and its error quotes nothing', async (t) => {
			const { mock, newPayment, start, started, status } = await benchAdapter(t, operator)
			const { payment } = await started()
			for (const fault of ['drop', 'lose_reply', 'error', 'error_after', [408], [302]]) {
				mock.failNext(fault, 'start')
				await assert.rejects(start(newPayment()), isCleanUnknown)
			}
			for (const fault of ['drop', 'error', 'garble', [200, { status: walletOf(operator) }], [404, 'Not found']]) {
				mock.failNext(fault, 'status')
				await assert.rejects(status(payment), isCleanUnknown)
			}
		})

		test('an operator that hangs is given up on', async (t) => {
			const { mock, newPayment, start } = await benchAdapter(t, operator, { common: { timeout: 50 } })
			mock.faultFor = () => 'hang'
			await assert.rejects(start(newPayment()), /did not answer within 50 ms/)
		})

		test('an oversized reply is cut off', async (t) => {
			const { mock, started, status } = await benchAdapter(t, operator)
			const { payment } = await started()
			mock.failNext([200, 'x'.repeat(1_000_000)], 'status')
			await assert.rejects(status(payment), /UND_ERR_RES_EXCEEDED_MAX_SIZE/)
		})

		test('a refused start fails with a reason, and a note that quotes nothing', async (t) => {
			const { mock, newPayment, start } = await benchAdapter(t, operator)
			const reasons = { 400: 'operator_refused', 403: 'operator_unavailable', 429: 'operator_unavailable' }
			for (const [code, reason] of Object.entries(reasons)) {
				mock.failNext([Number(code), { code: `bad ${walletOf(operator)}` }], 'start')
				const report = await start(newPayment())
				assert.deepEqual([report.status, report.reason], ['failed', reason])
				assert.match(report.note, new RegExp(`answered ${code}$`))
			}
		})

		test('money taken after the payment expired is reported', async (t) => {
			const { mock, started, status, wait } = await benchAdapter(t, operator)
			const { payment, charge } = await started()
			wait(HOUR)
			assert.equal((await status(payment)).status, 'expired')
			mock.approve(charge, { late: true })
			assert.equal((await status(payment)).status, 'success')
		})
	})

for (const operator of ['mtn', 'orange'])
	describe(`tokens: ${operator}`, () => {
		test('calls at once share one token, also when it is revoked, and renew it before it ends', async (t) => {
			const { mock, started, wait } = await benchAdapter(t, operator)
			const burst = () => Promise.all(Array.from({ length: 20 }, () => started()))
			await burst()
			assert.equal(mock.counts.token, 1)
			mock.revokeTokens()
			await burst()
			assert.equal(mock.counts.token, 2)
			const callsBefore = mock.counts.start
			wait(HOUR)
			await burst()
			assert.deepEqual([mock.counts.token, mock.counts.start - callsBefore, mock.charges.size], [3, 20, 60])
		})

		test('a 401 is retried once only', async (t) => {
			const { mock, newPayment, start } = await benchAdapter(t, operator)
			mock.faultFor = ({ name }) => name === 'start' && [401]
			assert.equal((await start(newPayment())).reason, 'operator_unavailable')
			assert.equal(mock.counts.start, 2)
		})

		test('without a token a start fails, a status is unknown, and the next call tries again', async (t) => {
			const { mock, newPayment, start, started, status, wait } = await benchAdapter(t, operator)
			mock.failNext('error', 'token')
			assert.match((await start(newPayment())).note, /^No access token: \w+ answered 503$/)
			assert.equal(mock.counts.start, 0)
			const { payment } = await started()
			wait(HOUR)
			mock.failNext([404, { code: 'RESOURCE_NOT_FOUND' }], 'token')
			await assert.rejects(status(payment), OutcomeUnknown)
		})
	})
