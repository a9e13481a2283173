import { screen, waitFor } from '@testing-library/react-native'
import { baseApi } from '../../api/baseApi'
import { openChat, say } from '../../testing/chat'
import { keychain } from '../../testing/keychain'
import {
	fill,
	findControl,
	openApp,
	openTab,
	restartApp,
	see,
	storedText,
	tap,
	untilPushesFlow,
} from '../../testing/phone'
import { deliveredCredit } from '../../testing/purchases'
import { withShop } from '../../testing/shop'
import { tray } from '../../testing/tray'

const shop = withShop()

const SESSION_ENTRY = 'ci.petitapetit.shop.session'

const openAccount = (session) => openApp({ session, link: 'account' })

test('acceptance check 11: deletion is refused with a balance, and signs out once the credit is repaid', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await openAccount(buyer)
	await tap('Delete my account')
	await see(/You still owe 96,000\sFCFA on credit/)
	expect(screen.queryByText('Delete for good')).toBeNull()
	await tap('See my orders')
	await see(new RegExp(order.ref))
	expect(screen.queryByText(/You still owe/)).toBeNull()

	await buyer.pay(order, { amount: 96_000 })
	await openTab('Home')
	await tap('Account')
	await tap('Delete my account')
	await tap('Delete for good')
	await findControl('Get a code')
	await see('Your account is deleted.')
	expect(keychain.size).toBe(0)
	expect((await buyer.call('GET', '/me')).status).toBe(401)
})

test.each(['at once', 'after a restart'])('a deletion whose reply is lost is still confirmed: %s', async (when) => {
	const buyer = await shop.signIn()
	await untilPushesFlow(await openAccount(buyer))
	await tap('Delete my account')
	await findControl('Delete for good')
	shop.network.cut()
	await tap('Delete for good')
	await see(/may already be deleted/)
	expect(screen.queryByText('Keep my account')).toBeNull()
	// For the app, this is the same as its own request arriving unanswered.
	await buyer.call('DELETE', '/me')

	if (when === 'after a restart') await restartApp()
	shop.network.restore()
	expect(await see('Your account is deleted.')).toBeOnTheScreen()
})

test('a deletion that never arrived is not announced at sign-out', async () => {
	await openAccount(await shop.signIn())
	await tap('Delete my account')
	shop.network.loseRequest('DELETE /me')
	await tap('Delete for good')
	await see(/may already be deleted/)
	await restartApp({ link: 'account' })
	await tap('Sign out')
	await findControl('Get a code')
	expect(screen.queryByText('Your account is deleted.')).toBeNull()
})

test('the question lists an open delivery, payment and refund', async () => {
	const [buyer, product] = await Promise.all([shop.signIn(), shop.addProduct()])
	const coming = await buyer.buy(product)
	const cancelled = await buyer.buy(product, {}, { operator: 'orange', walletNumber: '0700000003' })
	await buyer.post(`/orders/${cancelled.id}/cancel`)
	const { body: unpaid } = await buyer.order(product)
	await buyer.startPayment(unpaid)

	await openAccount(buyer)
	await tap('Delete my account')
	const list = await see(/is not delivered yet/)
	for (const line of [
		`${coming.ref} is not delivered`,
		`is pending on ${unpaid.ref}`,
		`refund of 100,000 FCFA on ${cancelled.ref}`,
	]) {
		expect(list).toHaveTextContent(line, { exact: false })
	}
})

test('the profile and the language are saved, and the language outlives a restart', async () => {
	const buyer = await shop.signIn()
	await openAccount(buyer)
	await tap(/Client Test/)
	await fill('Full name', '  Awa Koné ')
	await tap('Wave', 'radio')
	await tap('Save')
	await findControl(/Awa Koné/)
	await tap('Français', 'radio')
	await see('Compte')
	await waitFor(async () =>
		expect(await buyer.get('/me')).toMatchObject({ fullName: 'Awa Koné', preferredOperator: 'wave', language: 'fr' }),
	)
	await restartApp()
	expect(await see('Accueil')).toBeOnTheScreen()
})

test('a slow reply from before an edit does not bring the old name back', async () => {
	// The first such call saves the push token.
	const held = shop.network.holdReply('PATCH /me')
	const { store } = await openAccount(await shop.signIn())
	const release = await held
	await tap(/Client Test/)
	await fill('Full name', 'Awa Koné')
	await tap('Save')
	await findControl(/Awa Koné/)

	release()
	await waitFor(() => expect(store.dispatch(baseApi.util.getRunningMutationsThunk())).toEqual([]))
	expect(await findControl(/Awa Koné/)).toBeOnTheScreen()
})

test('the preferred operator can be unset', async () => {
	const buyer = await shop.signIn(undefined, { fullName: 'Client Test', preferredOperator: 'wave' })
	await openAccount(buyer)
	await tap(/Client Test/)
	await tap('No preference', 'radio')
	await tap('Save')
	await waitFor(async () => expect((await buyer.get('/me')).preferredOperator).toBeNull())
})

test('the language and the sign-out of this phone leave another phone as it was', async () => {
	const buyer = await shop.signIn()
	await shop.skip(61_000)
	const otherPhone = await shop.signIn(buyer.phone, { pushToken: 'other' })
	await untilPushesFlow(await openAccount(buyer))
	await tap('Français', 'radio')
	await waitFor(async () => expect(await buyer.get('/me')).toMatchObject({ language: 'fr', pushToken: 'socket' }))
	await tap('Se déconnecter')
	await waitFor(async () => expect((await buyer.call('GET', '/me')).status).toBe(401))
	expect(await otherPhone.get('/me')).toMatchObject({ language: 'en', pushToken: 'other' })
})

describe('a sign-out made offline', () => {
	const signOutOffline = async () => {
		const buyer = await shop.signIn()
		await untilPushesFlow(await openAccount(buyer))
		shop.network.cut()
		await tap('Sign out')
		await findControl('Get a code')
		expect((await buyer.call('GET', '/me')).status).toBe(200)
		return buyer
	}

	test.each(['at once', 'after a restart'])('ends the session once the shop is in reach: %s', async (when) => {
		const buyer = await signOutOffline()
		if (when === 'after a restart') await restartApp()
		await findControl('Get a code')
		expect(await storedText()).not.toContain(buyer.token)

		shop.network.restore()
		await waitFor(() => expect(keychain.size).toBe(0))
		expect((await buyer.call('GET', '/me')).status).toBe(401)
	})

	test('leaves the next buyer signed in, even if the old session is already gone', async () => {
		const buyer = await signOutOffline()
		await buyer.post('/auth/logout')
		const next = await shop.signIn()
		const { store } = await restartApp({ session: next })
		shop.network.restore()
		await waitFor(() => expect([...keychain.keys()]).toEqual([SESSION_ENTRY]))
		await untilPushesFlow({ store })
		expect((await next.call('GET', '/me')).status).toBe(200)
	})
})

describe('nothing of the last buyer is left', () => {
	const leaveBy = {
		'signing out': async () => {
			await openTab('Home')
			await tap('Account')
			await tap('Sign out')
			await see(/has not been sent yet/)
			await tap('Sign out anyway')
		},
		'a 401': async (buyer) => {
			await buyer.post('/auth/logout')
			shop.network.restore()
		},
	}

	test.each(Object.keys(leaveBy))('after %s', async (way) => {
		const { buyer, order } = await deliveredCredit(shop)
		await openApp({ session: buyer })
		await waitFor(() => expect(tray.waiting.size).toBe(6))
		shop.network.cut()
		await openChat()
		await say('Message secret')
		await leaveBy[way](buyer)
		await findControl('Get a code')
		await waitFor(async () =>
			expect(await storedText()).not.toMatch(new RegExp(`${order.ref}|${order.id}|secret|Client Test`)),
		)
		expect([keychain.has(SESSION_ENTRY), tray.waiting.size]).toEqual([false, 0])

		shop.network.restore()
		const next = await shop.signIn()
		await restartApp({ session: next })
		await openTab('Orders')
		await see('No orders yet')
		shop.network.cut()
		await restartApp()
		await openTab('Orders')
		await see('No orders yet')
		await openChat()
		await see('How can we help?')
		expect((await next.get('/chat/messages')).items).toEqual([])
	})
})
