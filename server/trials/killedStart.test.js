import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '#rules'
import { openPostgres } from '../db/postgres.js'
import { walletOf } from '../operators/testing/adapterBench.js'
import { REAL_OPERATORS } from '../operators/testing/index.js'
import { createDatabase, ON_POSTGRES } from '../testing/databases.js'
import { ok } from '../testing/driver.js'
import { startLiveShop } from '../testing/liveShop.js'
import { createClock, startMockedShop } from './testing/mockedShop.js'

for (const operator of REAL_OPERATORS)
	test(`${operator}: a payment whose process is killed during the start call is recovered`, ON_POSTGRES, async (t) => {
		const databaseUrl = await createDatabase()
		const dying = await startLiveShop({ databaseUrl })
		t.after(dying.stop)
		const mock = dying.mocks[operator]
		const buyer = await dying.signIn()
		const order = await ok(buyer.order(await dying.addProduct()))
		const body = { orderId: order.id, kind: 'cash_full', amount: 100_000, operator, walletNumber: walletOf(operator) }
		const request = { body, token: buyer.token, headers: { 'idempotency-key': 'the same key' } }
		mock.onStart = () => dying.servers[0].stop('SIGKILL')
		await assert.rejects(dying.call('POST', '/payments', request))

		const database = openPostgres(databaseUrl)
		const clock = createClock(new Date())
		const heir = await startMockedShop({ database, mocks: dying.mocks, clock })
		t.after(() => heir.stop().then(database.close))
		clock.advance(MINUTE)
		await heir.runJobs()
		assert.equal(await mock.pay(await ok(heir.call('POST', '/payments', request))), 200)
		const { status, payments } = await ok(heir.call('GET', `/orders/${order.id}`, { token: buyer.token }))
		assert.deepEqual([status, payments.length, mock.transactions.size], ['confirmed', 1, 1])
	})
