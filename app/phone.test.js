import { screen, waitFor } from '@testing-library/react-native'
import { Keyboard, Linking } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import * as Keychain from 'react-native-keychain'
import { Modal } from 'react-native-paper'
import config from './config'
import { createStore } from './store'
import { openChat } from './testing/chat'
import { keychain } from './testing/keychain'
import { closeApp, findControl, openApp, openTab, restartApp, see, tap } from './testing/phone'
import { deliveredCredit } from './testing/purchases'
import { withShop } from './testing/shop'
import { tray } from './testing/tray'

const shop = withShop()

beforeEach(() => {
	Linking.openURL.mockResolvedValue()
})

describe('when the keychain cannot be read', () => {
	const failReads = async () => {
		const { buyer } = await deliveredCredit(shop)
		await openApp({ session: buyer })
		await waitFor(() => expect(tray.waiting.size).toBe(6))
		await closeApp()
		keychain.isBroken = true
	}

	afterEach(() => {
		keychain.isBroken = false
	})

	test('the session and its reminders stay, and the buyer can try again', async () => {
		await failReads()
		await openApp()
		await see('Your session could not be opened')
		expect(tray.waiting.size).toBe(6)
		keychain.isBroken = false
		await tap('Try again')
		expect(await findControl('Account')).toBeOnTheScreen()
	})

	test('for good, the buyer can still sign in', async () => {
		await failReads()
		await openApp()
		await tap('Sign in with a new code')
		expect(await findControl('Get a code')).toBeOnTheScreen()
	})

	test('a start with no screen, for a reminder, does not notice', async () => {
		await failReads()
		Keychain.getGenericPassword.mockClear()
		await createStore().cacheLoaded
		expect(Keychain.getGenericPassword).not.toHaveBeenCalled()
		keychain.isBroken = false
		await openApp()
		expect(await findControl('Account')).toBeOnTheScreen()
	})
})

test('a link is followed however long the system takes to give it', async () => {
	const slowLink = () => new Promise((resolve) => setTimeout(resolve, 1000, 'installmentshopping://addresses'))
	Linking.getInitialURL.mockImplementationOnce(slowLink)
	await openApp({ session: await shop.signIn() })
	expect(await findControl('Add an address')).toBeOnTheScreen()
})

test('a dialog closes the keyboard, and its height is bounded in points', async () => {
	const dismiss = jest.spyOn(Keyboard, 'dismiss')
	await openApp({ session: await shop.signIn(), link: 'account' })
	await findControl('Delete my account')
	dismiss.mockClear()
	await tap('Delete my account')
	await findControl('Delete for good')
	expect(dismiss).toHaveBeenCalled()
	const [dialog] = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible)
	expect(dialog.props.contentContainerStyle).toContainEqual({ maxHeight: expect.any(Number) })
})

test('the chat makes room for the keyboard with padding, which a banner cannot upset', async () => {
	await openApp({ session: await shop.signIn() })
	await openChat()
	const behaviors = screen.UNSAFE_getAllByType(KeyboardAvoidingView).flatMap(({ props }) => props.behavior ?? [])
	expect(behaviors).toEqual(['padding'])
})

describe('the shop’s settings', () => {
	const { version } = config
	const changeSettings = async (settings) => (await shop.staff()).patch('/staff/settings', settings)

	afterEach(async () => {
		config.version = version
		await changeSettings({ minAppVersion: '0.0.0' })
	})

	test('below the minimum version the app asks for an update and takes no money, but shows the orders', async () => {
		const { buyer, order } = await deliveredCredit(shop)
		config.version = '0.9.0'
		await changeSettings({ minAppVersion: '0.10.0' })
		await openApp({ session: buyer })
		await tap('Update')
		expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^itms-apps:/))
		await tap('Later')
		await openTab('Orders')
		await see(new RegExp(order.ref))

		await restartApp({ link: `products/${order.productId}` })
		await tap('Later')
		await findControl('Update the app to buy and pay')
		expect(screen.getByRole('button', { name: 'Buy cash' })).toBeDisabled()

		config.version = '0.10.0'
		await restartApp({ link: `products/${order.productId}` })
		await findControl('Buy cash')
		expect(screen.queryByText('Update the app')).toBeNull()
	})

	test('the seller can be called with no data', async () => {
		await changeSettings({ sellerName: 'Boutique Test', sellerPhone: '27 20 00 00 01' })
		await openApp({ session: await shop.signIn(), link: 'account' })
		await see('Sold by Boutique Test')
		shop.network.cut()
		await restartApp({ link: 'account' })
		await tap('Call +225 27 20 00 00 01')
		expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+2252720000001')
	})
})
