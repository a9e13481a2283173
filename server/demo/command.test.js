import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { setTimeout } from 'node:timers/promises'
import { sql } from 'kysely'
import { openEmbedded } from '../db/embedded.js'
import { spawnCli, startCli, startDemo } from '../testing/cliProcess.js'
import { driveShop, ok } from '../testing/driver.js'
import { connectSocket } from '../testing/socketClient.js'
import { refused } from '../testing/testShop.js'

const demo = await startDemo({ args: ['--now', '2031-05-04T09:00:00'], env: { TZ: 'Pacific/Kiritimati' } })
after(demo.stop)
const shop = driveShop(demo.url)

const run = (...args) => spawnCli(args).finished

const paying = async (wallet) => {
	const buyer = await shop.signIn()
	const order = await ok(buyer.order(await shop.addProduct()))
	const payment = await ok(buyer.startPayment(order, wallet))
	const read = () => buyer.get(`/payments/${payment.id}`)
	const outcome = async () => {
		while ((await read()).status === 'pending') await setTimeout(100)
		return read()
	}
	return { order, payment, read, outcome }
}

test('the clock starts where it is told, in UTC, and only moves forward', async () => {
	assert.match((await shop.now()).toISOString(), /^2031-05-04T09:0/)
	await refused(shop.call('POST', '/demo/clock', { body: { now: '2031-05-03T09:00:00Z' } }), 400, 'clock_backwards')
})

test('the test wallets succeed, fail or stay pending, and a kill loses none of them', async () => {
	const [waits, fails, succeeds] = await Promise.all(
		['0500000003', '0500000002', '0500000001'].map((walletNumber) => paying({ walletNumber })),
	)
	await demo.restart('SIGKILL')
	assert.equal((await succeeds.outcome()).status, 'success')
	assert.equal((await fails.outcome()).failureReason, 'insufficient_funds')
	assert.equal((await waits.read()).status, 'pending')
	assert.equal((await shop.now()).getUTCFullYear(), 2031)
})

test('the stand-in’s page approves a payment and leads back to the app', async () => {
	const { payment, read } = await paying({ operator: 'wave' })
	assert.match(await (await fetch(payment.actionUrl)).text(), /Approuver/)
	const back = await (await fetch(`${payment.actionUrl}/success`, { method: 'POST' })).text()
	assert.ok(back.includes(`installmentshopping://payments/${payment.id}`))
	assert.equal((await read()).status, 'success')
})

test('the echo stand-in answers a chat', async (t) => {
	const { send, heard } = connectSocket(t, demo.url, { token: (await shop.signIn()).token })
	await send({ clientId: '1', text: 'Hello' })
	const [, reply] = await heard('message:new', 2)
	assert.deepEqual([reply.author, reply.text.includes('Hello')], ['agent', true])
})

test('a folder in use, or a wrong argument, ends the command with its cause', async () => {
	for (const [args, cause] of [
		[['demo', '--port', '0', '--data', demo.data], /in use/],
		[['audit', '--data', demo.data], /in use/],
		[['audit', '--data', `${demo.data}/none`], /no shop/],
		[['demo', '--port', 'x'], /--port/],
		[['demo', '--now', 'tomorrow'], /--now/],
		[['demo', '--prot', '1'], /--prot/],
		[['open'], /Usage/],
	]) {
		const { code, output } = await run(...args)
		assert.deepEqual([code, cause.test(output), /\n +at /.test(output)], [1, true, false], output)
	}
})

test('staff accounts and the audit work from the command line', async () => {
	const { order } = await paying()
	await demo.halt()
	const data = ['--data', demo.data]
	const password = /shown only now: (\S+)/.exec((await run('staff', 'add', 'caisse', ...data)).output)[1]
	assert.match((await run('staff', 'add', 'caisse', ...data)).output, /already exists/)
	await spawnCli(['staff', 'add', 'depot', '--password-stdin', ...data], { input: `${password}\r\n` }).finished
	await spawnCli(['staff', 'add', 'guichet', '--role', 'clerk', '--password-stdin', ...data], { input: password })
		.finished
	assert.match((await run('staff', 'add', 'autre', '--role', 'boss', ...data)).output, /one of: owner, clerk/)
	await run('staff', 'disable', 'caisse', ...data)
	const again = await startCli(['demo', '--port', '0', ...data])
	const signIn = async (username) =>
		(await driveShop(again.url).call('POST', '/staff/session', { body: { username, password } })).body
	const answers = [(await signIn('depot')).role, (await signIn('guichet')).role, (await signIn('caisse')).error?.code]
	assert.deepEqual([...answers, (await again.stop()).code], ['owner', 'clerk', 'wrong_credentials', 0])
	assert.match((await run('staff', 'change', 'guichet', '--role', 'owner', ...data)).output, /Changed guichet/)

	assert.equal((await run('audit', ...data)).code, 0)
	const { db, close } = await openEmbedded(demo.data)
	await sql`update orders set paid_total = 1 where id = ${order.id}`.execute(db)
	await close()
	const { code, output } = await run('audit', ...data)
	assert.deepEqual([code, output.includes(order.ref)], [1, true])
})
