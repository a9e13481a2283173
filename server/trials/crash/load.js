import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import { balanceOf, isConfirmed } from '#rules'
import { openSession } from '../../accounts/sessions.js'
import { insertRow } from '../../db/rows.js'
import { ADDRESS, randomOrder, randomPayment } from '../testing/purchases.js'
import { persist } from './servers.js'

const MOST_PAYMENTS = 4
// Buyers pause between taps, which leaves the machine time to start processes.
const LONGEST_PAUSE = 400

/** A caller with that token, who repeats each call under one idempotency key until it is answered. */
const createCaller = (run, token) => async (method, path, body) => {
	await setTimeout(run.random.between(0, LONGEST_PAUSE))
	const options = { token, body, headers: { 'idempotency-key': randomUUID() } }
	const attempt = async () => {
		const reply = await run.servers.useAny((driver) => driver.call(method, path, options))
		return reply.status < 500 && reply.status !== 429 && reply
	}
	return persist(attempt, `${method} ${path}`)
}

// Made in the database, since the shop sends only so many sign-in codes to one network.
const newBuyer = async (run) => {
	const token = await persist(async () => {
		const now = new Date()
		const phone = `+22507${30_000_000 + (run.counts.buyers += 1)}`
		const user = await insertRow(run.db, 'users', { phone, language: 'fr', createdAt: now })
		return openSession({ db: run.db, now }, user.id)
	}, 'the database')
	return createCaller(run, token)
}

const sendCallback = (run, mock, charge) => {
	const deliver = async ({ url }) => {
		mock.sendCallbacksTo(url)
		return (await mock.deliver(mock.callbackOf(charge))) === 200
	}
	return persist(() => run.servers.useAny(deliver), 'a callback to be acknowledged')
}

const payAtCounter = async (run, order) => {
	const amount = run.random.between(1, balanceOf(order))
	const body = { amount, channel: 'cash', reference: randomUUID() }
	const reply = await createCaller(run, run.staffToken)('POST', `/staff/orders/${order.id}/direct-payments`, body)
	// It is refused if a payment whose callback was lost has just been found.
	if (reply.status === 201) run.facts.directPayments.push({ id: reply.body.id, orderId: order.id, amount })
}

const pay = async (run, call, order) => {
	const { random, acknowledged } = run
	const request = randomPayment(random, order)
	const { status, body: payment } = await call('POST', '/payments', request)
	if (status !== 201) return
	acknowledged.payments.push(payment.id)
	const mock = run.mocks[request.operator]
	// There is no charge if the process died before its call to the operator.
	const charge = mock.chargeOf(payment)
	if (!charge) return
	const cancelling = random.chance(0.1) && call('POST', `/orders/${order.id}/cancel`)
	if (mock.approve(charge) && random.chance(0.9)) {
		await Promise.all(Array.from({ length: random.between(1, 2) }, () => sendCallback(run, mock, charge)))
		// Read at once: later, the shop's own asking would hide a callback that was acknowledged and lost.
		const { body } = await call('GET', `/payments/${payment.id}`)
		assert.equal(body.status, 'success', `The callback for payment ${payment.id} was acknowledged, then lost`)
		acknowledged.successes.push(payment.id)
	}
	if ((await cancelling).status === 200) acknowledged.cancellations.push(order.id)
}

/** One buyer orders and pays several times, through whichever process answers. */
export const shopOnce = async (run) => {
	const call = await newBuyer(run)
	const address = await call('POST', '/addresses', ADDRESS)
	const placed = await call('POST', '/orders', randomOrder(run.random, run.random.oneOf(run.products), address.body.id))
	assert.equal(placed.status, 201, JSON.stringify(placed.body))
	run.acknowledged.orders.push(placed.body.id)
	for (let payments = 0; payments < MOST_PAYMENTS; payments += 1) {
		const { status, body: order } = await call('GET', `/orders/${placed.body.id}?view=brief`)
		assert.equal(status, 200, `Order ${placed.body.id} was acknowledged, then lost`)
		if (balanceOf(order) === 0) return
		if (isConfirmed(order) && run.random.chance(0.2)) await payAtCounter(run, order)
		else await pay(run, call, order)
	}
}
