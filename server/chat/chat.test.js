import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { LIMITS } from '#rules'
import { ok } from '../testing/driver.js'
import { connectSocket } from '../testing/socketClient.js'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const chatting = async (t, buyer) => {
	buyer ??= await shop.signIn()
	const line = connectSocket(t, shop.url, { token: buyer.token })
	return { ...line, buyer, history: (await line.heard('history'))[0] }
}
const textsOf = (messages) => messages.map(({ text }) => text)

test('one client id sent four times is one message', async (t) => {
	const { buyer, send } = await chatting(t)
	const other = await chatting(t, buyer)
	const message = { clientId: 'a', text: '<b>Bonjour</b>' }
	const answers = await Promise.all([send(message), send(message), other.send(message), other.send(message)])
	assert.equal(new Set(answers.map((answer) => answer.message.id)).size, 1)
	assert.deepEqual(textsOf((await chatting(t, buyer)).history), ['<b>Bonjour</b>'])
})

test('messages keep their order, and older ones page', async (t) => {
	const { buyer, send } = await chatting(t)
	const texts = Array.from({ length: 60 }, (_, index) => `m${index}`)
	await Promise.all(texts.map((text) => send({ clientId: text, text })))
	const { history } = await chatting(t, buyer)
	const older = await buyer.get(`/chat/messages?cursor=${history[0].id}`)
	assert.deepEqual(textsOf([...older.items.reverse(), ...history]), texts)
})

test('staff see unanswered conversations first, and their reply reaches that buyer alone', async (t) => {
	const desk = connectSocket(t, shop.url, { token: staff.token, staff: true })
	await desk.heard('connect')
	const waiting = await chatting(t)
	const answered = await chatting(t)
	const order = await ok(answered.buyer.order(await shop.addProduct()))
	await waiting.send({ clientId: '1', text: 'Allô ?' })
	await answered.send({ clientId: '1', text: 'Où en est-elle ?', orderRef: order.ref })
	await staff.post(`/staff/chats/${answered.buyer.user.id}/messages`, { clientId: '1', text: 'Elle arrive.' })
	const [question, reply] = await answered.heard('message:new', 2)
	assert.deepEqual([question.orderRef, reply.author, reply.text], [order.ref, 'agent', 'Elle arrive.'])
	assert.deepEqual((await desk.heard('chat:changed', 3))[0], { userId: waiting.buyer.user.id })
	const { items } = await staff.get('/staff/chats')
	assert.deepEqual(
		[items[0].lastText, items.at(-1).lastText, items.at(-1).unanswered],
		['Allô ?', 'Elle arrive.', false],
	)
	assert.equal(
		(await waiting.send({ clientId: '2', text: 'Et celle-ci ?', orderRef: order.ref })).error.code,
		'not_found',
	)
	assert.deepEqual(textsOf(waiting.soFar('message:new')), ['Allô ?'])
})

test('a bad message gets its cause, and the socket goes on', async (t) => {
	const { send, socket } = await chatting(t)
	socket.emit('message:send')
	const bad = [
		null,
		'text',
		{ clientId: '1', text: '  ' },
		{ clientId: '1', text: 'x'.repeat(LIMITS.maxMessageLength + 1) },
	]
	const codes = (await Promise.all(bad.map(send))).map(({ error }) => error.code)
	assert.deepEqual(codes, ['field_required', 'field_invalid', 'field_required', 'field_too_long'])
	assert.ok((await send({ clientId: '1', text: 'é'.repeat(LIMITS.maxMessageLength) })).message)
})

test('a buyer sends 120 messages a minute', async (t) => {
	const { send } = await chatting(t)
	const answers = await Promise.all(
		Array.from({ length: 121 }, (_, index) => send({ clientId: `${index}`, text: 'x' })),
	)
	assert.deepEqual(
		answers.flatMap(({ error }) => error?.code ?? []),
		['too_many_messages'],
	)
})

test('the socket needs a live session of the right kind', async (t) => {
	const { buyer, heard } = await chatting(t)
	for (const auth of [
		{},
		{ token: 'none' },
		{ token: { a: 1 } },
		{ token: buyer.token, staff: true },
		{ token: staff.token },
	]) {
		assert.equal((await connectSocket(t, shop.url, auth).heard('connect_error'))[0].data.code, 'unauthorized')
	}
	await buyer.post('/auth/logout')
	assert.deepEqual(await heard('disconnect'), ['io server disconnect'])
})
