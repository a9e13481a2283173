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
	const keen = await listening(t)
	const muted = await listening(t, { notifyOffers: false })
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

test('a second phone has its own language, and its sign-out leaves the first phone’s pushes alone', async (t) => {
	const { buyer, heard } = await listening(t)
	await shop.skip(HOUR)
	await shop.post('/auth/code', { phone: buyer.phone })
	const answer = { phone: buyer.phone, code: await shop.codeFor(buyer.phone) }
	const { body } = await shop.call('POST', '/auth/verify', { body: answer, headers: { 'accept-language': 'fr' } })
	const { token, user } = body
	assert.deepEqual([user.language, user.pushToken], ['fr', null])
	await shop.call('PATCH', '/me', { token, body: { pushToken: 'second', language: 'fr' } })
	const second = connectSocket(t, shop.url, { token })
	await second.heard('history')

	await buyer.buy(await shop.addProduct())
	const [english] = await heard('push')
	const [french] = await second.heard('push')
	assert.equal(english.id, french.id)
	assert.notEqual(english.title, french.title)
	assert.equal(english.session, undefined)
	assert.equal((await buyer.get('/notifications')).items[0].title, english.title)

	await shop.call('POST', '/auth/logout', { token })
	const { language, pushToken } = await buyer.get('/me')
	assert.deepEqual([language, pushToken], ['en', 'phone'])
	await buyer.buy(await shop.addProduct())
	assert.equal((await heard('push', 2))[1].title, english.title)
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
