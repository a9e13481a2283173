import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { after as later, DAY, HOUR } from '#rules'
import { runDueJobs } from '../jobs/schedule.js'
import { connectSocket } from '../testing/socketClient.js'
import { startTestShop } from '../testing/testShop.js'
import en from './messages/en.js'
import fr from './messages/fr.js'

const shop = await startTestShop()
after(shop.stop)

const listening = async (t, profile) => {
	const buyer = await shop.signIn(undefined, { fullName: 'Client Test', pushToken: 'phone', ...profile })
	const line = connectSocket(t, shop.url, { token: buyer.token })
	await line.heard('history')
	return { ...line, buyer }
}
const bodiesOf = async (buyer, type) =>
	(await buyer.get('/notifications')).items.filter((item) => item.type === type).map(({ body }) => body)

test('both languages word every kind', () => assert.deepEqual(Object.keys(fr), Object.keys(en)))

test('an offer is published once, when it starts, to those who want offers', async (t) => {
	const [keen, muted] = [await listening(t), await listening(t, { notifyOffers: false })]
	const crowd = await Promise.all(Array.from({ length: 60 }, () => shop.signIn()))
	const now = await shop.now()
	await (
		await shop.staff()
	).post('/staff/offers', { title: 'Soldes', startsAt: later(now, HOUR), endsAt: later(now, DAY) })
	await shop.skip(1)
	assert.deepEqual(await bodiesOf(keen.buyer, 'offer'), [])
	await shop.parts.clock.set(later(now, HOUR))
	await Promise.all([runDueJobs(shop.parts), runDueJobs(shop.parts)])
	for (const buyer of [keen.buyer, ...crowd]) assert.deepEqual(await bodiesOf(buyer, 'offer'), ['Soldes'])
	assert.equal((await keen.heard('push'))[0].body, 'Soldes')
	// The purchase's push comes after any offer's would have.
	await muted.buyer.buy(await shop.addProduct())
	assert.deepEqual([(await muted.heard('push'))[0].type, await bodiesOf(muted.buyer, 'offer')], ['order_status', []])
})

test('order updates always reach the inbox, and their toggle silences the push', async (t) => {
	const { buyer, heard } = await listening(t, { notifyOrders: false })
	const order = await buyer.buy(await shop.addProduct())
	const [{ silent, orderId }] = await heard('push')
	assert.deepEqual([silent, orderId, (await bodiesOf(buyer, 'order_status')).length], [true, order.id, 1])
})

test('the inbox speaks the buyer’s language and counts the unread', async () => {
	const { buyer } = await shop.deliveredCredit()
	await buyer.patch('/me', { language: 'fr' })
	const { items, unread } = await buyer.get('/notifications')
	assert.deepEqual([items[0].title, unread], ['Commande livrée', 4])
	assert.equal((await buyer.patch(`/notifications/${items[0].id}`, { read: true })).read, true)
	assert.equal((await buyer.get('/notifications')).unread, 3)
	await buyer.post('/notifications/read')
	assert.equal((await buyer.get('/notifications')).unread, 0)
})
