import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { inspect } from 'node:util'
import { HOUR, MINUTE, SECOND } from '#rules'
import { NotSent, OutcomeUnknown } from './errors.js'
import { REAL_OPERATORS } from './index.js'
import { benchAdapter, walletOf } from './testing/adapterBench.js'

const hasNoWallet = (value, operator) => !inspect(value, { depth: 9 }).includes(walletOf(operator).slice(-8))

for (const operator of REAL_OPERATORS)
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
			const deadline = new AbortController()
			const { mock, newPayment, start } = await benchAdapter(t, operator, {
				common: { startTimer: () => deadline.signal },
			})
			mock.failNext('hang', 'start')
			mock.onHang = () => deadline.abort()
			await assert.rejects(start(newPayment()), /^OutcomeUnknown: \w+ did not answer within 10000 ms/)
		})

		test('a call that cannot connect is known not to have been sent', async (t) => {
			const { mock, newPayment, start } = await benchAdapter(t, operator)
			mock.stop()
			await assert.rejects(start(newPayment()), /^NotSent: .*No connection to \w+ ECONNREFUSED$/)
		})

		test('400 starts are open at once, as at 50 a second that take 8 seconds each, and one over the limit is not sent', async (t) => {
			const { mock, newPayment, start } = await benchAdapter(t, operator, {
				common: { maxOpenCalls: 400, startTimer: () => new AbortController().signal },
			})
			const waiting = []
			const allOpen = new Promise((resolve) => {
				mock.onStart = () => new Promise((answer) => waiting.push(answer) === 400 && resolve())
			})
			const starts = Array.from({ length: 400 }, () => start(newPayment()))
			await allOpen
			await assert.rejects(start(newPayment()), NotSent)
			waiting.forEach((answer) => answer())
			assert.ok((await Promise.all(starts)).every(({ status }) => status === 'pending'))
			assert.equal(mock.counts.start, 400)
		})

		test('a 429 passes on the pause that the operator asks for', async (t) => {
			const { mock, newPayment, start, started, status } = await benchAdapter(t, operator)
			const { payment } = await started()
			mock.faultFor = () => [429, '', { 'retry-after': '7' }]
			await assert.rejects(status(payment), { name: 'RateLimited', retryAfter: 7 * SECOND })
			assert.equal((await start(newPayment())).retryAfter, 7 * SECOND)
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

		test('without a token no call is sent, and after an outage the next call tries again', async (t) => {
			const { mock, newPayment, start, started, status, wait } = await benchAdapter(t, operator)
			mock.failNext('error', 'token')
			await assert.rejects(start(newPayment()), /^NotSent: No access token: \w+ answered 503$/)
			assert.equal(mock.counts.start, 0)
			const { payment } = await started()
			wait(HOUR)
			mock.failNext([404, { code: 'RESOURCE_NOT_FOUND' }], 'token')
			await assert.rejects(status(payment), NotSent)
		})

		for (const route of ['token', 'start'])
			test(`keys refused at the ${route} call are tried less and less often, until they work again`, async (t) => {
				const { mock, newPayment, start, wait } = await benchAdapter(t, operator)
				mock.faultFor = ({ name }) => name === route && [401, { error: 'invalid_client' }]
				let lastError
				for (let second = 0; second < 600; second += 1) {
					await start(newPayment()).catch((error) => (lastError = error))
					wait(SECOND)
				}
				assert.ok(mock.counts.token <= 16, `${mock.counts.token} token calls`)
				assert.match(String(lastError), /^NotSent: No access token: \w+ answered 401 invalid_client$/)
				mock.faultFor = () => undefined
				wait(5 * MINUTE)
				assert.equal((await start(newPayment())).status, 'pending')
			})
	})
