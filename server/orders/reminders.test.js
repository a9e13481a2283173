import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { runDueJobs } from '../jobs/schedule.js'
import { CREDIT } from '../testing/driver.js'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop({ now: '2027-01-31T09:00:00Z' })
after(shop.stop)

const DAILY = { frequency: 'daily', count: 30 }
const at = (moment) => shop.moveClock(`2027-${moment}Z`)
const alertsOf = async (buyer) =>
	(await buyer.get('/notifications')).items
		.filter(({ type }) => type === 'reminder')
		.map(({ title }) => title)
		.reverse()

test('a monthly credit is dated at delivery, reminded on the eve, and late at 23:59', async () => {
	const { buyer, order, read } = await shop.deliveredCredit({ count: 3 })
	assert.deepEqual(
		order.installments.map(({ dueDate }) => dueDate),
		['2027-02-28', '2027-03-31', '2027-04-30'],
	)
	const standing = async () => {
		const { installments, creditStatus } = await read()
		return [installments[0].status, creditStatus, (await alertsOf(buyer)).length]
	}
	for (const [moment, expected] of [
		['02-27T07:58', ['upcoming', 'active', 0]],
		['02-27T08:00', ['upcoming', 'active', 1]],
		['02-28T00:00:01', ['due', 'active', 1]],
		['02-28T23:58', ['due', 'active', 1]],
	]) {
		await at(moment)
		assert.deepEqual(await standing(), expected, moment)
	}
	await shop.parts.clock.set('2027-02-28T23:59:00Z')
	assert.deepEqual(await standing(), ['late', 'late', 1], 'before any job has run')
	assert.equal((await shop.setStatus(order.id, 'delivered')).deliveredOn, '2027-01-31')
	await at('03-01T12:00')
	await at('03-02T12:00')
	assert.deepEqual(await alertsOf(buyer), ['Installment due', 'Payment late'])
	assert.equal((await buyer.pay(order, { amount: 32_000 })).creditStatus, 'active')
})

test('reminders skip what is paid and respect their toggle; late notices always come', async () => {
	const ahead = await shop.deliveredCredit(DAILY)
	const muted = await shop.deliveredCredit(DAILY)
	await ahead.buyer.pay(ahead.order, { amount: 3200 })
	await muted.buyer.patch('/me', { notifyReminders: false })
	for (const moment of ['03-03T08:00', '03-03T23:59', '03-04T08:00']) await at(moment)
	assert.deepEqual([await alertsOf(ahead.buyer), await alertsOf(muted.buyer)], [['Installment due'], ['Payment late']])
})

test('after downtime an order gets one reminder and one late notice that day, whoever runs the jobs', async () => {
	const { buyer } = await shop.deliveredCredit(DAILY)
	await shop.parts.clock.set('2027-03-14T10:00:00Z')
	await Promise.all([1, 2, 3, 4].map(() => runDueJobs(shop.parts)))
	await at('03-14T23:59:30')
	assert.deepEqual((await alertsOf(buyer)).sort(), ['Installment due', 'Payment late'])
	await at('03-15T23:59')
	assert.equal((await alertsOf(buyer)).length, 3)
})

test('an undelivered credit is never reminded or late', async () => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct(), { ...CREDIT, ...DAILY })
	await at('06-01T09:00')
	assert.deepEqual([(await buyer.get(`/orders/${order.id}`)).creditStatus, await alertsOf(buyer)], ['active', []])
})

test('a job goes on past one batch', async () => {
	const credits = await Promise.all(Array.from({ length: 55 }, () => shop.deliveredCredit(DAILY)))
	await at('06-02T08:00')
	for (const { buyer } of credits) assert.deepEqual(await alertsOf(buyer), ['Installment due'])
})
