import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, describe, test } from 'node:test'
import { addMessage } from '../server/chat/messages.js'
import { startConsoleSuite } from './testing/consoleSuite.js'

describe('chat in the console', () => {
	let suite, shop
	before(async () => {
		suite = await startConsoleSuite()
		shop = suite.shop
	})
	after(() => suite.stop())

	const buyerNamed = async (fullName) => {
		const buyer = await shop.signIn(undefined, { fullName })
		const say = (text, author = 'buyer') =>
			addMessage(shop.parts, buyer.user.id, author, { clientId: randomUUID(), text })
		const replies = async () =>
			(await buyer.get('/chat/messages')).items.filter(({ author }) => author === 'agent').map(({ text }) => text)
		return { path: `/chats/${buyer.user.id}/show`, say, replies }
	}

	test('messages arrive live and stay text, with the unanswered first', async (t) => {
		const [waiting, answered] = [await buyerNamed('Client Un'), await buyerNamed('Client Deux')]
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
		await staff.page.route('**/messages', async (route) => {
			if (route.request().method() !== 'POST') return route.continue()
			await route.fetch()
			return route.abort()
		})
		await staff.fill({ 'Your reply': 'Elle arrive demain.' })
		await staff.press('Send')
		await staff.see('The shop did not answer.')
		await staff.page.unrouteAll({ behavior: 'wait' })

		await staff.page.getByRole('link', { name: 'Their orders' }).click()
		await staff.see('No orders.')
		await staff.open(buyer.path)
		assert.equal(await staff.field('Your reply').inputValue(), 'Elle arrive demain.')
		await staff.field('Your reply').press('Enter')
		await staff.page.waitForFunction(() => document.querySelector('textarea').value === '')
		assert.deepEqual(await buyer.replies(), ['Elle arrive demain.'])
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
})
