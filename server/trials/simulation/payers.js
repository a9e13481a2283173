import { HOUR, MINUTE, OPERATORS, toEpochMs } from '#rules'
import { Difference, expectEqual } from '../testing/facts.js'
import { findTrouble } from './operators.js'

const RECENT = 6
// The shop asks about a payment for 72 hours. Money taken later is found only through its callback.
const ASKED_ABOUT = 72 * HOUR

// Orange's replies state no amount, so they could never show a wrong one.
const statesAmounts = (operator) => operator !== 'orange'

/** Sends a callback once or several times at once. One that must arrive is queued again until it has. */
export const deliver = async (world, queued) => {
	const { operator, callback, mustArrive } = queued
	const trouble = findTrouble(world, operator)
	// Under a lowered limit, which copy is refused would differ from run to run.
	const copies = !trouble?.limit && world.random.chance(0.25) ? 3 : 1
	if (copies > 1) world.count('callback: repeated')
	await world.restRateLimits()
	const statuses = await Promise.all(Array.from({ length: copies }, () => world.mocks[operator].deliver(callback)))
	const wrong = statuses.find((status) => status !== 200 && !(trouble && status === 503))
	if (wrong !== undefined) throw new Difference(`A callback of ${operator} got ${wrong}`)
	if (mustArrive && !statuses.includes(200)) world.lateCallbacks.push(queued)
}

const sendCallback = async (world, operator, charge, mustArrive) => {
	const queued = { operator, callback: world.mocks[operator].callbackOf(charge), mustArrive }
	const fate = world.random.oneOf(['prompt', 'prompt', 'late', 'prompt and late', mustArrive ? 'late' : 'lost'])
	world.count(`callback: ${fate}`)
	if (fate.includes('late')) world.lateCallbacks.push(queued)
	if (fate.includes('prompt')) await deliver(world, queued)
}

/** The operator takes a payment's money, and now and then states the wrong amount. */
export const approve = (world, payment, charge, { late = false } = {}) => {
	const { random, clock } = world
	const isWrong = statesAmounts(payment.operator) && random.chance(0.1)
	const amount = isWrong ? random.between(1, 2 * charge.amount) : charge.amount
	if (!world.mocks[payment.operator].approve(charge, { amount, late })) return false
	charge.refusesRefunds = random.chance(0.1)
	if (random.chance(0.05)) charge.refundError = 'INTERNAL_PROCESSING_ERROR'
	world.paid.push({ payment, charge })
	if (isWrong) {
		world.count('payer: wrong amount')
		world.misstated.push({ payment, charge })
	} else if (!late && clock.now() < toEpochMs(payment.order.createdAt) + 30 * MINUTE) {
		world.facts.paidInTime.set(payment.order.id, payment.id)
		if (findTrouble(world, payment.operator)) world.count('payer: in time during trouble')
	}
	return true
}

/** A page can be paid only by someone who was given its URL. */
const findChargeSeenByPayer = async (world, payment) => {
	if (OPERATORS[payment.operator].pageMinutes && !payment.actionUrl) {
		payment.actionUrl = (await payment.order.buyer.call('GET', `/payments/${payment.id}`)).body.actionUrl
		if (!payment.actionUrl) return undefined
	}
	return world.mocks[payment.operator].chargeOf(payment)
}

/** The payer of that payment approves it, or fails to. */
export const decide = async (world, payment, { late = false } = {}) => {
	const charge = payment && (await findChargeSeenByPayer(world, payment))
	if (!charge) return
	const hasActed =
		late || world.random.chance(0.85)
			? approve(world, payment, charge, { late })
			: world.mocks[payment.operator].decline(charge)
	if (!hasActed) return
	if (late) world.count('payer: late')
	await sendCallback(world, payment.operator, charge, world.clock.now() - toEpochMs(payment.createdAt) >= ASKED_ABOUT)
}

/** One of the latest payments. */
export const pickRecentPayment = ({ random, payments }, count = RECENT) => random.oneOf(payments.slice(-count))

/** The operator states a new amount, mostly for a payment that it got wrong or has already corrected. */
const correctAmount = async (world) => {
	const { random, facts } = world
	const picked = random.oneOf((random.chance(0.6) ? world.misstated : world.paid).slice(-3))
	if (!picked || !statesAmounts(picked.payment.operator) || picked.charge.isRecordedByStaff) return
	const { payment, charge } = picked
	world.count(charge.stated ? 'operator: repeated correction' : 'operator: correction')
	if (!charge.stated) world.misstated.push(picked)
	const amount = random.chance(0.4) ? charge.amount : random.between(1, 2 * charge.amount)
	world.mocks[payment.operator].correct(charge, amount)
	if (facts.paidInTime.get(payment.order.id) === payment.id) facts.paidInTime.delete(payment.order.id)
	await sendCallback(world, payment.operator, charge, true)
}

/** Takes money on a Wave session that the shop never made, and sends no callback yet. */
export const payAtTill = (world, amount) => {
	const { wave } = world.mocks
	const reference = world.random.oneOf([null, 'till 4', '00000000-0000-4000-8000-000000000001'])
	const charge = wave.openForeign({ reference, amount })
	world.numberFor(charge.key)
	wave.approve(charge)
	world.count('payer: unknown reference')
	return charge
}

const payOnUnknownReference = (world) =>
	sendCallback(world, 'wave', payAtTill(world, world.random.between(100, 50_000)), true)

const deliverLateCallback = async (world) => {
	const [queued] = world.lateCallbacks.splice(world.random.between(0, world.lateCallbacks.length - 1), 1)
	if (queued) await deliver(world, queued)
}

const forgeCallback = async (world) => {
	const payment = pickRecentPayment(world)
	const charge = payment && (await findChargeSeenByPayer(world, payment))
	if (!charge) return
	const mock = world.mocks[payment.operator]
	const callback = mock.callbackOf({ ...charge, state: 'paid', notifToken: 'guess' })
	const url = payment.operator === 'mtn' ? callback.url.slice(0, -1) : callback.url
	world.count('callback: forged')
	const status = await mock.deliver({ ...callback, url, headers: () => ({ 'content-type': 'application/json' }) })
	expectEqual(status, 401, 'The answer to a forged callback')
}

/** What payers and their operators do, by weight. */
export const PAYER_STEPS = [
	[26, (world) => decide(world, pickRecentPayment(world))],
	[2, (world) => decide(world, pickRecentPayment(world, 100), { late: true })],
	[6, deliverLateCallback],
	[1.5, correctAmount],
	[1, forgeCallback],
	[0.3, payOnUnknownReference],
]
