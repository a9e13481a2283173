import assert from 'node:assert/strict'
import { once } from 'node:events'
import { after, test } from 'node:test'
import { after as later, DAY } from '#rules'
import { BATCH } from '../db/sweep.js'
import { publishOffers } from '../jobs/publishOffers.js'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const at = async (...moments) => {
	for (const moment of moments) await shop.moveClock(`2027-${moment}Z`)
}
const inboxOf = async (buyer) => (await buyer.get('/notifications')).items
const unreadRemindersOf = async (buyer) =>
	(await inboxOf(buyer)).filter(({ type, read }) => type === 'reminder' && !read).map(({ title }) => title)
const addOffer = async (fields) => {
	const now = await shop.now()
	return (await shop.staff()).post('/staff/offers', {
		title: 'Soldes',
		startsAt: now,
		endsAt: later(now, DAY),
		...fields,
	})
}

test('notices name the product, and count as read once their amount is paid or their order is opened', async () => {
	const { buyer, order } = await shop.deliveredCredit({ frequency: 'daily', count: 30 })
	await at('01-07T08:00', '01-07T23:59', '01-08T08:00')
	assert.match((await inboxOf(buyer))[0].body, new RegExp(`“Téléviseur test” \\(${order.ref}\\)`))
	await buyer.pay(order, { amount: 3199 })
	assert.equal((await unreadRemindersOf(buyer)).length, 3)
	await buyer.pay(order, { amount: 1 })
	assert.deepEqual(await unreadRemindersOf(buyer), ['Installment due'])
	await buyer.post('/notifications/read', { orderId: 'another' })
	assert.equal((await unreadRemindersOf(buyer)).length, 1)
	assert.equal((await buyer.get('/notifications/unread')).unread, (await buyer.get('/notifications')).unread)
	assert.deepEqual(await buyer.post('/notifications/read', { orderId: order.id }), { unread: 0 })
	assert.equal((await buyer.get('/notifications')).unread, 0)
})

test('a part-paid debt gets a notice every week, also after the last due date', async () => {
	const { buyer, order } = await shop.deliveredCredit({ count: 3 })
	await buyer.pay(order, { amount: 26_000 })
	const noticesBetween = async (firstDay, days) => {
		for (let day = 0; day <= days; day++) await shop.moveClock(later(`2027-${firstDay}T23:59Z`, day * DAY))
		const late = (await inboxOf(buyer)).filter(({ title }) => title === 'Payment late')
		return late.map(({ createdAt, body }) => `${createdAt.slice(5, 10)} ${body.split(/\s/)[0]}`)
	}
	assert.deepEqual(await noticesBetween('02-08', 22), ['03-01 6,000', '02-22 6,000', '02-15 6,000', '02-08 6,000'])
	assert.deepEqual((await noticesBetween('04-08', 14)).slice(0, 3), ['04-22 70,000', '04-15 70,000', '04-08 70,000'])
})

test('reminders, late notices and offers leave after 90 days, and other notices stay', async () => {
	const { buyer, order, product } = await shop.deliveredCredit({ frequency: 'daily', count: 30 })
	await shop.skip(2 * DAY)
	await addOffer({ productId: product.id })
	await buyer.pay(order, { amount: 96_000 })
	await shop.skip(1)
	assert.equal((await inboxOf(buyer))[0].productId, product.id)
	const types = async () => [...new Set((await inboxOf(buyer)).map(({ type }) => type))].sort()
	await shop.skip(89 * DAY)
	assert.deepEqual(await types(), ['offer', 'order_status', 'reminder'])
	await shop.skip(DAY)
	assert.deepEqual(await types(), ['order_status'])
})

test('an offer that is deleted while it is being announced stays in no inbox', async () => {
	const staff = await shop.staff()
	await Promise.all(Array.from({ length: 2 * BATCH }, () => shop.signIn(undefined, { pushToken: 'phone' })))
	const { id } = await addOffer()
	const deleted = once(shop.parts.events, 'pushes').then(() => staff.delete(`/staff/offers/${id}`))
	await Promise.all([publishOffers(shop.parts), deleted])
	assert.deepEqual(await shop.db.selectFrom('notifications').select('id').where('kind', '=', 'offer').execute(), [])
})
