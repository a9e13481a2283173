import { once } from 'node:events'
import { createServer } from 'node:http'
import { screen, waitFor } from '@testing-library/react-native'
import config from '../config'
import { fill, findControl, openApp, restartApp, see, storedText, tap, typeKeys } from '../testing/phone'
import { withShop } from '../testing/shop'

const shop = withShop()
const { requestTimeout } = config

afterEach(() => {
	config.requestTimeout = requestTimeout
})

const askForCode = async (phone) => {
	await fill('Phone number', phone)
	await tap('Get a code')
}

test('a pasted SMS signs in, and refusing the consent turns all three toggles off', async () => {
	await openApp()
	await askForCode('+225 07.00.00.00.11')
	await see('Enter your code')
	await fill('Code', `${await shop.codeFor('0700000011')} is your Petit à Petit code. It expires in 5 minutes.`)
	await tap('Sign in')
	await fill('Full name', 'Awa Koné')
	await tap('Send me notifications', 'switch')
	await tap('Save')
	await see('Search the shop')
	expect(JSON.parse(shop.network.callsTo('PATCH /me')[0].body)).toMatchObject({
		notifyOrders: false,
		notifyReminders: false,
		notifyOffers: false,
	})
})

test('wrong codes show the server’s words, and after five even the right one is refused', async () => {
	await openApp()
	await askForCode('0700000012')
	await see('Enter your code')
	const code = await shop.codeFor('0700000012')
	const wrong = code === '000000' ? '111111' : '000000'
	await fill('Code', wrong)
	await tap('Sign in')
	await see('This code is wrong.')

	for (let tries = 1; tries < 5; tries++)
		await shop.call('POST', '/auth/verify', { body: { phone: '0700000012', code: wrong } })
	await fill('Code', code)
	await tap('Sign in')
	expect(await see(/Too many wrong tries/)).toBeOnTheScreen()
})

test('after a lost reply the buyer still reaches the code, and can ask for another when the countdown ends', async () => {
	await openApp()
	shop.network.loseReply('POST /auth/code')
	await askForCode('0700000013')
	await see(/cannot be reached/)
	await tap('Get a code')
	expect(await screen.findByRole('button', { name: /New code in \d+ s/ })).toBeDisabled()

	await shop.skip(61_000)
	const realNow = Date.now
	const later = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 61_000)
	await tap('Send a new code')
	await see('A new code is on its way.')
	later.mockRestore()
	expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled()
})

test('killed while the buyer reads the SMS, the app reopens on the code, and the wait goes on', async () => {
	await openApp()
	await askForCode('0700000015')
	await see('Enter your code')
	await restartApp()
	await restartApp()
	await see(/by SMS to \+225\s07\s00\s00\s00\s15/)
	expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled()
	await typeKeys('Code', `${await shop.codeFor('0700000015')}9`)
	await tap('Sign in')
	await tap('Sign out')
	await findControl('Get a code')
	await waitFor(async () => expect(await storedText()).not.toContain('0700000015'))
	expect(shop.network.callsTo('POST /auth/code')).toHaveLength(1)
})

test('a buyer who goes back to change the number is not returned to the code', async () => {
	await openApp()
	await askForCode('0700000016')
	await tap('Back')
	await restartApp()
	await findControl('Get a code')
	expect(screen.queryByText('Enter your code')).toBeNull()
})

test('just after a sign-out, no code is sent, so the app says to wait and stays on the number', async () => {
	const buyer = await shop.signIn()
	await openApp()
	await askForCode(buyer.phone)
	await see(/Wait \d+\ss/)
	expect(screen.queryByText('Enter your code')).toBeNull()
})

test('offline, sign-in does not claim to show saved data', async () => {
	shop.network.cut()
	await openApp()
	await askForCode('0700000017')
	await see('You are offline.')
	expect(screen.queryByText(/saved data/)).toBeNull()
})

test('a server that does not answer in time gives a spinner, then the retry message', async () => {
	expect(requestTimeout).toBe(15_000)
	const silent = createServer().listen(0, '127.0.0.1')
	await once(silent, 'listening')
	Object.assign(config, { shopUrl: `http://127.0.0.1:${silent.address().port}`, requestTimeout: 3000 })
	await openApp()
	await askForCode('0700000014')
	await waitFor(() => expect(screen.getByRole('button', { name: 'Get a code' })).toBeBusy())
	await see('The shop is taking too long to answer. Try again.')
	silent.close().closeAllConnections()

	Object.assign(config, { shopUrl: shop.network.url, requestTimeout })
	await tap('Get a code')
	expect(await see('Enter your code')).toBeOnTheScreen()
})
