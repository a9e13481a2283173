import { act, screen, waitFor, within } from '@testing-library/react-native'
import { createSocket } from '../../api/socket'
import { selectChat } from '../../store/chat'
import { measureChat, openChat, say } from '../../testing/chat'
import {
	afterAlerts,
	closeApp,
	fill,
	openApp,
	openTab,
	restartApp,
	see,
	tap,
	untilPushesFlow,
	untilGone,
} from '../../testing/phone'
import { deliveredCredit, openOrder } from '../../testing/purchases'
import { withShop } from '../../testing/shop'
import { pressAlert, tray } from '../../testing/tray'

const shop = withShop()
const WAITING = 'Waiting to send'

const seeReplyTo = (text) => see(`Automatic demo reply. You wrote: “${text}”`)
const sentBy = async (buyer) =>
	(await buyer.get('/chat/messages')).items.filter(({ author }) => author === 'buyer').reverse()

const sendFromElsewhere = async ({ token }, messages) => {
	const socket = createSocket({ token }).connect()
	for (const message of messages) await socket.emitWithAck('message:send', message)
	socket.disconnect()
}

test('acceptance check 10: messages sent offline are queued, delivered on reconnect, and answered', async () => {
	const buyer = await shop.signIn()
	await openApp({ session: buyer })
	await openChat()
	await see('How can we help?')

	shop.network.cut()
	await see(/You are offline/)
	for (const text of ['Bonjour', 'Où est ma télé ?', 'Merci']) await say(text)
	await restartApp()
	await openChat()
	expect(await screen.findAllByText(WAITING)).toHaveLength(3)
	expect(await sentBy(buyer)).toEqual([])

	shop.network.restore()
	await seeReplyTo('Merci')
	expect(screen.queryByText(WAITING)).toBeNull()
	expect((await sentBy(buyer)).map(({ text }) => text)).toEqual(['Bonjour', 'Où est ma télé ?', 'Merci'])
})

test('one client id sent four times makes one message', async () => {
	const buyer = await shop.signIn()
	shop.network.cut()
	const { store } = await openApp({ session: buyer })
	await openChat()
	await say('Allô')
	const [{ clientId, text }] = selectChat(store.getState()).outbox

	// As if three tries had arrived, and each acknowledgement had been lost.
	await closeApp()
	shop.network.restore()
	await sendFromElsewhere(buyer, Array(3).fill({ clientId, text }))
	await openApp()
	await openChat()
	await seeReplyTo('Allô')
	expect(screen.getAllByText('Allô')).toHaveLength(1)
	expect(screen.queryByText(WAITING)).toBeNull()
	expect(await sentBy(buyer)).toHaveLength(1)
})

test('"Contact support" puts the order reference on the next message', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await openOrder(buyer, order)
	await tap('Contact support')
	await measureChat()
	await see(`About ${order.ref}`)
	await say('Une question')
	await say('Une autre')
	await seeReplyTo('Une autre')
	expect(await sentBy(buyer)).toMatchObject([{ orderRef: order.ref }, { orderRef: null }])
})

test('a refused message stays with its reason, holds up no other, and can be edited', async () => {
	await openApp({ session: await shop.signIn(), link: 'chat?orderRef=CMD-AAAAAA' })
	await measureChat()
	await say('Ma commande')
	await say('Suivant')
	await seeReplyTo('Suivant')

	await restartApp()
	await openChat()
	await see('This order does not exist.')
	await tap('Edit the message')
	await tap('Send')
	await seeReplyTo('Ma commande')
	expect(screen.queryByText('Not sent')).toBeNull()
})

test('a message that is too long stays in the field, with the limit', async () => {
	await openApp({ session: await shop.signIn() })
	await openChat()
	await fill('Message', 'a'.repeat(2001))
	await see('Use at most 2,000 characters.')
	expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('messages older than the history come on request', async () => {
	const buyer = await shop.signIn()
	await sendFromElsewhere(
		buyer,
		Array.from({ length: 30 }, (_, n) => ({ clientId: `c${n}`, text: `Message ${n}` })),
	)
	const { store } = await openApp({ session: buyer })
	await openChat()
	await tap('Show older messages')
	await untilGone('Show older messages')
	const { messages } = selectChat(store.getState())
	expect([messages.length, messages[0].text]).toEqual([60, 'Message 0'])
})

test('a reply from support alerts once and marks the tab until it is read, also across a restart', async () => {
	const buyer = await shop.signIn()
	const staff = await shop.staff()
	const reply = (text) => staff.post(`/staff/chats/${buyer.user.id}/messages`, { clientId: text, text })
	const untilMarked = (count) =>
		waitFor(() => expect(within(screen.getByLabelText(/^Chat, tab/)).queryByText(/^\d+$/)?.props.children).toBe(count))
	await untilPushesFlow(await openApp({ session: buyer }))
	await reply('Votre colis arrive')
	await untilMarked(1)
	await waitFor(() => expect(tray.shown).toMatchObject([{ title: 'Customer service', body: 'Votre colis arrive' }]))

	await closeApp()
	await reply('Il est à Yopougon')
	await untilPushesFlow(await openApp())
	await untilMarked(2)
	act(() => pressAlert(tray.shown[0]))
	await measureChat()
	await reply('Le voici')
	await see('Le voici')
	await waitFor(async () => expect((await buyer.get('/notifications')).unread).toBe(0))
	await openTab('Home')
	await afterAlerts(() => expect(tray.shown).toHaveLength(1))
	await untilPushesFlow(await restartApp())
	await untilMarked(undefined)
})
