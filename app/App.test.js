import { fill, openApp, restartApp, see, tap } from './testing/phone'
import { withShop } from './testing/shop'

const shop = withShop()

test('acceptance check 1: a first sign-in leads to Profile setup, then to the products', async () => {
	await openApp()
	await fill('Phone number', '07 00 00 00 01')
	await tap('Get a code')
	await see('Enter your code')
	await fill('Code', await shop.codeFor('+2250700000001'))
	await tap('Sign in')

	await see('Your profile')
	await fill('Full name', 'Awa Koné')
	await tap('Save')
	expect(await see(/Téléviseur/)).toBeOnTheScreen()

	await restartApp()
	expect(await see(/Téléviseur/)).toBeOnTheScreen()
})
