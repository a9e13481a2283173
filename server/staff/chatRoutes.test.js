import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { addMessage } from '../chat/messages.js'
import { startEchoAgent } from '../demo/echoAgent.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const write = ({ user }, text) => staff.post(`/staff/chats/${user.id}/messages`, { clientId: text, text })
const ask = ({ user }, text) => addMessage(shop.parts, user.id, 'buyer', { clientId: text, text })
const inboxTitles = async (buyer) => (await buyer.get('/notifications')).items.map(({ title }) => title)

test('staff write first to a buyer, whose inbox says so once a day', async () => {
	const buyer = await shop.signIn()
	const empty = await staff.get(`/staff/chats/${buyer.user.id}`)
	assert.deepEqual([empty.buyer.phone, empty.lastText], [buyer.phone, null])
	await write(buyer, 'Bonjour')
	await write(buyer, 'Êtes-vous chez vous demain ?')
	assert.equal((await buyer.get('/chat/messages')).items.length, 2)
	assert.deepEqual(await inboxTitles(buyer), ['Message from the shop'])
	await refused(staff.call('GET', '/staff/chats/nobody'), 404, 'not_found')
})

test('the demo’s echo leaves a chat unanswered and counted, until staff reply', async () => {
	startEchoAgent(shop.parts)
	const buyer = await shop.signIn()
	await ask(buyer, 'Où est ma commande ?')
	await shop.parts.tasks.drain()
	assert.equal((await buyer.get('/chat/messages')).items[0].author, 'agent')
	const { unanswered, lastText } = await staff.get(`/staff/chats/${buyer.user.id}`)
	assert.deepEqual([unanswered, lastText], [true, 'Où est ma commande ?'])
	assert.equal((await staff.get('/staff/waiting')).chats, 1)
	await write(buyer, 'Elle arrive.')
	assert.equal((await staff.get('/staff/waiting')).chats, 0)
	assert.deepEqual(await inboxTitles(buyer), [])
})
