import assert from 'node:assert/strict'
import { HOUR, timeOf } from '#rules'

const RECENT = 6
// The shop asks about a payment for 72 hours. Money taken later is found only through its callback.
const ASKED_ABOUT = 72 * HOUR

const FAILURES = { wave: ['insufficient-funds', 'blocked-account'], mtn: ['NOT_ENOUGH_FUNDS', 'EXPIRED'], orange: [] }

/** Sends a callback once or several times at once. One that must arrive goes back in the post until it has. */
export const deliver = async (world, letter) => {
	const { random } = world
	const mock = world.mocks[letter.operator]
	const isDown = !world.isCalm && !world.isStarting && random.chance(0.1)
	const copies = random.chance(0.25) ? 3 : 1
	if (copies > 1) world.count('callback: repeated')
	if (isDown) mock.faultFor = ({ name }) => (name === 'token' ? undefined : 'error')
	const statuses = await Promise.all(Array.from({ length: copies }, () => mock.deliver(letter.callback)))
	if (isDown) mock.faultFor = () => undefined
	for (const status of statuses) assert.ok(status === 200 || (isDown && status === 503), `A callback got ${status}`)
	if (letter.mustArrive && !statuses.includes(200)) world.post.push(letter)
}

const send = async (world, operator, charge, mustArrive) => {
	const letter = { operator, callback: world.mocks[operator].callbackOf(charge), mustArrive }
	const fate = world.random.oneOf(['prompt', 'prompt', 'late', 'prompt and late', mustArrive ? 'late' : 'lost'])
	world.count(`callback: ${fate}`)
	if (fate.includes('late')) world.post.push(letter)
	if (fate.includes('prompt')) await deliver(world, letter)
}

/** The operator takes a payment's money, now and then the wrong amount. Orange's replies could not show that. */
export const approve = (world, payment, charge, { late = false } = {}) => {
	const isWrong = payment.operator !== 'orange' && world.random.chance(0.03)
	const amount = isWrong ? world.random.between(1, 2 * charge.amount) : charge.amount
	if (!world.mocks[payment.operator].approve(charge, { amount, late })) return false
	if (isWrong) world.count('payer: wrong amount')
	charge.refusesRefunds = world.random.chance(0.1)
	world.unbooked.push(payment)
	return true
}

const chargeSeenByPayer = async (world, payment) => {
	if (payment.operator === 'orange' && !payment.actionUrl) {
		payment.actionUrl = (await payment.buyer.call('GET', `/payments/${payment.id}`)).body.actionUrl
	}
	return world.mocks[payment.operator].chargeOf(payment)
}

/** The payer of that payment approves it, or fails to. */
export const decide = async (world, payment, { late = false } = {}) => {
	const { random } = world
	const charge = payment && (await chargeSeenByPayer(world, payment))
	if (!charge) return
	const hasActed =
		late || random.chance(0.85)
			? approve(world, payment, charge, { late })
			: world.mocks[payment.operator].decline(charge, random.oneOf(FAILURES[payment.operator]))
	if (hasActed && late) world.count('payer: late')
	if (hasActed)
		await send(world, payment.operator, charge, world.clock.now() - timeOf(payment.createdAt) >= ASKED_ABOUT)
}

/** One of the latest payments. */
export const recentPayment = ({ random, payments }, count = RECENT) => random.oneOf(payments.slice(-count))

const payOnUnknownReference = async (world) => {
	const { wave } = world.mocks
	const reference = world.random.oneOf([null, 'till 4', '00000000-0000-4000-8000-000000000001'])
	const charge = wave.openForeign({ reference, amount: world.random.between(100, 50_000) })
	world.numberOf(charge.key)
	wave.approve(charge)
	world.count('payer: unknown reference')
	await send(world, 'wave', charge, true)
}

const deliverFromPost = async (world) => {
	const [letter] = world.post.splice(world.random.between(0, world.post.length - 1), 1)
	if (letter) await deliver(world, letter)
}

const forgeCallback = async (world) => {
	const payment = recentPayment(world)
	const charge = payment && (await chargeSeenByPayer(world, payment))
	if (!charge) return
	const mock = world.mocks[payment.operator]
	const callback = mock.callbackOf({ ...charge, state: 'paid', notifToken: 'guess' })
	const url = payment.operator === 'mtn' ? callback.url.slice(0, -1) : callback.url
	world.count('callback: forged')
	assert.equal(await mock.deliver({ ...callback, url, headers: () => ({ 'content-type': 'application/json' }) }), 401)
}

/** What payers and operators do, by weight. */
export const PAYER_STEPS = [
	[26, (world) => decide(world, recentPayment(world))],
	[2, (world) => decide(world, recentPayment(world, 100), { late: true })],
	[6, deliverFromPost],
	[1, forgeCallback],
	[0.3, payOnUnknownReference],
]
