import { after, DAY, HOUR } from '@installment-shopping/rules'
import notifee from '@notifee/react-native'
import { act, screen, waitFor } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'
import config from '../../config'
import { watchAlertTaps } from '../../device/alerts'
import {
	closeApp,
	findControl,
	openApp,
	openTab,
	see,
	setAppState,
	tap,
	untilPushesFlow,
	untilGone,
} from '../../testing/phone'
import { deliveredCredit, openOrder } from '../../testing/purchases'
import { withShop } from '../../testing/shop'
import { pressAlert, tray } from '../../testing/tray'

const shop = withShop()

afterEach(() => {
	config.pushScript = null
})

const publishOffer = async (title, productId) => {
	const now = await shop.now()
	await (
		await shop.staff()
	).post('/staff/offers', { title, productId, startsAt: after(now, -HOUR), endsAt: after(now, DAY) })
	await shop.skip(1000)
}

const shownTexts = () => tray.shown.map(({ title, body }) => `${title}: ${body}`)
const untilShown = (pattern) => waitFor(() => expect(shownTexts()).toContainEqual(expect.stringMatching(pattern)))

const switchOff = async (buyer, name, field) => {
	await openTab('Notifications')
	await tap('Notification settings')
	await tap(name, 'switch')
	await waitFor(async () => expect((await buyer.get('/me'))[field]).toBe(false))
	await tap('Back')
}

test('acceptance check 12: with the offers toggle off, a published offer sends no push', async () => {
	const buyer = await shop.signIn()
	await untilPushesFlow(await openApp({ session: buyer }))
	await publishOffer('Soldes de janvier')
	await untilShown(/Soldes de janvier/)

	await switchOff(buyer, 'Offers', 'notifyOffers')
	await publishOffer('Soldes de février')
	// Pushes arrive in order, so once a later one is here the offer's would be too.
	await buyer.buy(await shop.addProduct())
	await untilShown(/Order confirmed/)
	expect(shownTexts().join()).not.toContain('février')
	await see('Order confirmed')
	expect(screen.queryByText('Soldes de février')).toBeNull()
})

test('an offer opens its product, from its alert and from the inbox', async () => {
	const product = await shop.addProduct({ description: 'Écran en promotion' })
	await untilPushesFlow(await openApp({ session: await shop.signIn() }))
	await publishOffer('Offre télé', product.id)
	await untilShown(/Offre télé/)
	act(() => pressAlert(tray.shown.at(-1)))
	await see('Écran en promotion')

	await tap('Back')
	await openTab('Notifications')
	await untilGone('Écran en promotion')
	await tap(/Offre télé/)
	expect(await see('Écran en promotion')).toBeOnTheScreen()
})

test('with the orders toggle off, an update reaches the inbox and its badge but shows no alert', async () => {
	const buyer = await shop.signIn()
	await untilPushesFlow(await openApp({ session: buyer }))
	await switchOff(buyer, 'Orders', 'notifyOrders')
	await see('No notifications yet')
	const order = await buyer.buy(await shop.addProduct())
	await see('1')
	expect(tray.shown).toEqual([])

	await tap(/Order confirmed/)
	await see(order.ref)
	await waitFor(async () => expect((await buyer.get('/notifications')).unread).toBe(0))
})

test('a push refreshes the order on show', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await untilPushesFlow(await openOrder(buyer, order))
	await see(/96,000/)
	await buyer.pay(order, { amount: 16_000 })
	expect(await see(/80,000/)).toBeOnTheScreen()
})

test('with permission denied the inbox still fills, under a banner that leaves once alerts are allowed', async () => {
	tray.isAllowed = false
	const { buyer } = await deliveredCredit(shop)
	await openApp({ session: buyer, link: 'notifications' })
	await findControl(/Order delivered/)
	await tap('Mark all as read')
	await untilGone('New')

	await tap('Turn on alerts')
	await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled())
	tray.isAllowed = true
	setAppState('active')
	await untilGone(/Alerts are off/)
})

test('the local channel plays its script, and a tap on an offer opens the inbox', async () => {
	config.pushScript = [{ after: 10, id: 'one', type: 'offer', title: 'Essai', body: 'Bonjour' }]
	const buyer = await shop.signIn()
	await openApp({ session: buyer })
	await untilShown(/Essai: Bonjour/)
	await waitFor(async () => expect((await buyer.get('/me')).pushToken).toBe('local'))
	act(() => pressAlert(tray.shown[0]))
	expect(await see('No notifications yet')).toBeOnTheScreen()
})

describe('a tap on a reminder opens its order', () => {
	const tapWhile = {
		open: (reminder) => act(() => pressAlert(reminder)),
		'in the background': (reminder) => {
			setAppState('background')
			act(() => pressAlert(reminder, 'background'))
			setAppState('active')
		},
		'closed, on iOS': async (reminder) => {
			await closeApp()
			pressAlert(reminder)
			await openApp()
		},
		'closed, on Android': async (notification) => {
			await closeApp()
			jest.spyOn(notifee, 'getInitialNotification').mockResolvedValueOnce({ notification })
			const android = jest.replaceProperty(Platform, 'OS', 'android')
			watchAlertTaps()
			android.restore()
			await openApp()
		},
	}

	test.each(Object.keys(tapWhile))('with the app %s', async (state) => {
		const { buyer, order } = await deliveredCredit(shop)
		await openApp({ session: buyer })
		await waitFor(() => expect(tray.waiting.size).toBe(6))
		await tapWhile[state]([...tray.waiting.values()][0].notification)
		expect(await see(order.ref)).toBeOnTheScreen()
	})
})
