import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { addMessage } from '../server/chat/messages.js'
import { orderPage, startConsoleSuite } from './testing/consoleSuite.js'

const suite = await startConsoleSuite()
after(suite.stop)
const { shop } = suite

const buyerNamed = async (fullName) => {
	const buyer = await shop.signIn(undefined, { fullName })
	const say = (text, author = 'buyer') =>
		addMessage(shop.parts, buyer.user.id, author, { clientId: randomUUID(), text })
	const replies = async () =>
		(await buyer.get('/chat/messages')).items.filter(({ author }) => author === 'agent').map(({ text }) => text)
	return { path: `/chats/${buyer.user.id}/show`, say, replies }
}

test('messages arrive live and stay text, with the unanswered first', async (t) => {
	const waiting = await buyerNamed('Client Un')
	const answered = await buyerNamed('Client Deux')
	const staff = await suite.signedIn(t, '/chats')
	await staff.see('No buyer has written yet')
	await waiting.say('<b>Bonjour</b> %{name}')
	await answered.say('Merci')
	await answered.say('Avec plaisir', 'agent')
	await staff.see('Avec plaisir')
	assert.match(await staff.page.locator('tbody').innerText(), /Client Un[^]*Unanswered[^]*Client Deux[^]*Answered/)
	await staff.row('Client Un').click()
	await staff.see('<b>Bonjour</b> %{name}', staff.page.getByRole('log'))
	await waiting.say('Vous êtes là ?')
	await staff.see('Vous êtes là ?')
})

test('a reply whose answer is lost stays in its field, and a retry stores it once', async (t) => {
	const buyer = await buyerNamed('Client Trois')
	await buyer.say('Où est ma commande ?')
	const staff = await suite.signedIn(t, buyer.path)
	await staff.fill({ 'Your reply': 'Elle arrive demain.' })
	await staff.loseReply(() => staff.press('Send'))

	await staff.page.getByRole('link', { name: 'Their orders' }).click()
	await staff.see('No orders.')
	await staff.open(buyer.path)
	assert.equal(await staff.field('Your reply').inputValue(), 'Elle arrive demain.')
	await staff.field('Your reply').press('Enter')
	await staff.page.waitForFunction(() => document.querySelector('textarea').value === '')
	assert.deepEqual(await buyer.replies(), ['Elle arrive demain.'])
})

test('a half-typed reply waits for its author, and a colleague who signs in gets an empty field', async (t) => {
	const buyer = await buyerNamed('Client Cinq')
	const staff = await suite.signedIn(t, buyer.path)
	await staff.fill({ 'Your reply': 'Entre nous' })
	await staff.endSession()
	await staff.press('Enter as a clerk')
	assert.equal(await staff.field('Your reply').inputValue(), '')

	await staff.press('Profile')
	await staff.menuItem('Logout').click()
	await staff.press('Enter the demo')
	await staff.menuItem('Settings').waitFor()
	await staff.open(buyer.path)
	assert.equal(await staff.field('Your reply').inputValue(), 'Entre nous')
})

test('staff write first, from the order’s page', async (t) => {
	const buyer = await shop.signIn()
	const staff = await suite.signedIn(t, orderPage(await buyer.buy(await shop.addProduct())), { role: 'clerk' })
	await staff.page.getByRole('link', { name: 'Write to them' }).click()
	await staff.see('No messages yet.')
	await staff.fill({ 'Your reply': 'Nous passons à 10 h.' })
	await staff.press('Send')
	await staff.see('Nous passons à 10 h.', staff.page.getByRole('log'))
	assert.equal((await buyer.get('/chat/messages')).items[0].text, 'Nous passons à 10 h.')
})

test('a long conversation opens at its end and loads older messages', async (t) => {
	const buyer = await buyerNamed('Client Quatre')
	for (let number = 1; number <= 51; number++) await buyer.say(`Message ${number}.`)
	const staff = await suite.signedIn(t, buyer.path)
	await staff.see('Message 51.')
	assert.equal(await staff.page.getByText('Message 1.').count(), 0)
	await staff.press('Older messages')
	await staff.see('Message 1.')
})
