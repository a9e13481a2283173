import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { AGEING_BANDS, DAY, dayOf } from '#rules'
import { CREDIT } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'
import { randomFrom } from '../trials/testing/random.js'

const shop = await startTestShop({ now: '2026-12-29T09:00:00Z' })
after(shop.stop)
const owner = await shop.staff()
const clerk = await shop.clerk()

const sumBy = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0)
const sortedIds = (orders) => orders.map(({ id }) => id).sort()

const listOrders = async (filters = {}) => {
	const { items, next } = await clerk.get(`/staff/orders?${new URLSearchParams(filters)}`)
	return next ? [...items, ...(await listOrders({ ...filters, cursor: next }))] : items
}

let receipts = 0
const record = (staff, order, amount, channel = 'cash') =>
	staff.post(`/staff/orders/${order.id}/direct-payments`, { amount, channel, reference: `R${++receipts}` })

const PLANS = [
	{ frequency: 'daily', count: 30 },
	{ frequency: 'daily', count: 365 },
	{ frequency: 'monthly', count: 3 },
	{ frequency: 'monthly', count: 6 },
]

/** Credits delivered over four months, some sharing a day and a plan, and paid in uneven parts. */
const fillShop = async () => {
	const random = randomFrom('portfolio')
	const product = await shop.addProduct({ stock: 100 })
	for (const days of [1, 1, 30, 45, 25, 12, 3, 1]) {
		for (let credits = 0; credits < 4; credits++) {
			const buyer = await shop.signIn()
			const terms = { ...CREDIT, ...random.oneOf(PLANS), downPayment: random.between(24_000, 30_000) }
			const order = await shop.deliver((await buyer.buy(product, terms)).id)
			if (credits > 1) await record(clerk, order, random.between(1, 50_000))
		}
		await shop.skip(days * DAY)
	}
	const [returned, writtenOff, completed] = await listOrders()
	await owner.post(`/staff/orders/${returned.id}/return`, { refund: 0, restock: true, reason: 'Panne' })
	await owner.post(`/staff/orders/${writtenOff.id}/write-off`, { reason: 'Parti' })
	await record(clerk, completed, completed.balance)
	await (await shop.signIn()).buy(product, CREDIT)
}

await fillShop()

const checkPortfolio = async () => {
	const { takings, takingsFrom, takingsTo, ageing, ...totals } = await clerk.get('/staff/portfolio')
	const owing = (await listOrders()).filter(({ status, balance }) => status === 'delivered' && balance > 0)
	const due = owing.filter(({ dueNow }) => dueNow > 0)
	const late = owing.filter(({ arrears }) => arrears > 0)
	assert.deepEqual(totals, {
		credits: 29,
		outstanding: sumBy(owing, 'balance'),
		dueCredits: due.length,
		dueNow: sumBy(due, 'dueNow'),
		lateCredits: late.length,
		arrears: sumBy(late, 'arrears'),
	})
	for (const [filter, orders] of Object.entries({ owing, due, late })) {
		assert.deepEqual(sortedIds(await listOrders({ [filter]: true })), sortedIds(orders))
	}
	for (const [index, { minDays, maxDays }] of AGEING_BANDS.entries()) {
		const band = late.filter(({ daysLate }) => daysLate >= minDays && daysLate <= (maxDays ?? Infinity))
		const sums = { credits: band.length, outstanding: sumBy(band, 'balance'), arrears: sumBy(band, 'arrears') }
		assert.deepEqual(ageing[index], { minDays, maxDays, ...sums })
		assert.deepEqual(sortedIds(await listOrders({ minDaysLate: minDays, maxDaysLate: maxDays ?? '' })), sortedIds(band))
	}
	return ageing
}

test('each figure is the sum of the orders that its filter gives, on every day and at 23:59', async () => {
	const filledBands = new Set()
	for (let days = 0; days < 9; days++) {
		await shop.moveClock(`${dayOf(await shop.now())}T23:59:00Z`)
		await checkPortfolio()
		await shop.skip(DAY / 2)
		for (const { minDays, credits } of await checkPortfolio()) if (credits > 0) filledBands.add(minDays)
	}
	assert.equal(filledBands.size, AGEING_BANDS.length)
})

test('the late list comes longest late first, across its pages', async () => {
	await shop.skip(100 * DAY)
	const days = (await listOrders({ late: true })).map(({ daysLate }) => daysLate)
	assert.ok(days.length > 20)
	assert.deepEqual(
		days,
		days.toSorted((a, b) => b - a),
	)
	await refused(clerk.call('GET', '/staff/orders?late=true&cursor=12'), 400, 'field_invalid')
})

test('takings are by day, channel and author, leave out what was reversed, and lead to their orders', async () => {
	const { buyer, order: first } = await shop.deliveredCredit()
	const firstDay = dayOf(await shop.now())
	await shop.skip(29 * DAY)
	const day = dayOf(await shop.now())
	const [second] = await listOrders({ owing: true })
	await buyer.pay(first, { amount: 700 })
	await record(clerk, first, 100)
	await record(clerk, second, 20)
	await record(owner, second, 3, 'mtn')
	await owner.post(`/staff/direct-payments/${(await record(owner, first, 9000)).id}/reverse`, { reason: 'Erreur' })

	const { takings } = await owner.get('/staff/portfolio')
	assert.deepEqual(takings, [
		{ day, channel: 'cash', recordedBy: 'demo-clerk', amount: 120, count: 2 },
		{ day, channel: 'mtn', recordedBy: 'demo', amount: 3, count: 1 },
		{ day, channel: 'mtn', recordedBy: null, amount: 700, count: 1 },
		{ day: firstDay, channel: 'mtn', recordedBy: null, amount: 24_000, count: 1 },
	])
	const findIds = async (filters) => sortedIds(await listOrders({ paidFrom: day, paidTo: day, ...filters }))
	assert.deepEqual(await findIds({ channel: 'cash' }), sortedIds([first, second]))
	assert.deepEqual(await findIds({ recordedBy: 'demo' }), [second.id])
	assert.deepEqual(await findIds({ channel: 'mtn', direct: false }), [first.id])
	assert.deepEqual(sortedIds(await listOrders({ channel: 'mtn', direct: true })), [second.id])
	await refused(clerk.call('GET', '/staff/orders?paidFrom=2027-02-30'), 400, 'date_range')
	await shop.skip(DAY)
	assert.equal((await owner.get('/staff/portfolio')).takings.length, 3)
})
