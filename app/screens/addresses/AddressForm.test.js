import { screen } from '@testing-library/react-native'
import Geolocation from 'react-native-geolocation-service'
import { fill, openApp, see, tap, untilGone } from '../../testing/phone'
import { withShop } from '../../testing/shop'

const shop = withShop()
const TYPED = { Label: 'Bureau', City: 'Abidjan', 'Commune or district': 'Plateau', Landmark: 'Face à la poste' }

const typeNewAddress = async (buyer) => {
	await openApp({ session: buyer, link: 'addresses' })
	await tap('Add an address')
	for (const [label, text] of Object.entries(TYPED)) await fill(label, text)
}

const save = async (buyer) => {
	await tap('Save')
	await see('Abidjan, Plateau · Face à la poste')
	return (await buyer.get('/addresses')).items
}

test('acceptance check 9: with location denied, a typed address saves with null coordinates', async () => {
	const buyer = await shop.signIn()
	Geolocation.requestAuthorization.mockResolvedValue('denied')
	await typeNewAddress(buyer)
	await tap('Use my location')
	await see(/Location is not allowed/)
	expect(await save(buyer)).toMatchObject([
		{ label: 'Bureau', phone: buyer.phone, lat: null, lng: null, isDefault: true },
	])
})

test.each([
	['times out', (succeed, fail) => fail({ code: 3 })],
	[
		'throws',
		() => {
			throw new Error('No location provider')
		},
	],
])('when reading the location %s, the address saves with null coordinates', async (_, read) => {
	const buyer = await shop.signIn()
	Geolocation.requestAuthorization.mockResolvedValue('granted')
	Geolocation.getCurrentPosition.mockImplementation(read)
	await typeNewAddress(buyer)
	await tap('Use my location')
	await see(/could not be found/)
	expect(await save(buyer)).toMatchObject([{ lat: null, lng: null }])
})

test('a second address takes the position that was read, and can become the default', async () => {
	const buyer = await shop.signIn()
	await buyer.address()
	Geolocation.requestAuthorization.mockResolvedValue('granted')
	// As Android's module does when GPS is on and the buyer declines Google's accuracy dialog.
	Geolocation.getCurrentPosition.mockImplementation((succeed, fail, { forceRequestLocation }) =>
		forceRequestLocation ? succeed({ coords: { latitude: 5.32, longitude: -4.02 } }) : fail({ code: 5 }),
	)
	await typeNewAddress(buyer)
	await tap('Use my location')
	await see('Location added: 5.32000, -4.02000')
	await tap('Make it my default address', 'switch')
	expect(await save(buyer)).toMatchObject([
		{ label: 'Bureau', lat: 5.32, lng: -4.02, isDefault: true },
		{ isDefault: false },
	])
})

test('typed text outlives a failed save, and is not dropped without a question', async () => {
	await typeNewAddress(await shop.signIn())
	shop.network.loseRequest('POST /addresses')
	await tap('Save')
	await see(/cannot be reached/)

	await tap('Back')
	await tap('Keep editing')
	await untilGone('Keep editing')
	expect(screen.getByLabelText('Landmark')).toHaveDisplayValue(TYPED.Landmark)
	await tap('Back')
	await tap('Discard my changes')
	expect(await see('No addresses yet')).toBeOnTheScreen()
})

test('an address is edited, then deleted', async () => {
	const buyer = await shop.signIn()
	await buyer.address()
	await openApp({ session: buyer, link: 'addresses' })
	await tap(/Maison/)
	await fill('Label', 'Chez maman')
	await tap('Save')

	await tap(/Chez maman/)
	await tap('Delete this address')
	await tap('Delete')
	await see('No addresses yet')
	expect((await buyer.get('/addresses')).items).toEqual([])
})

test.each(['Bureau', 'Atelier'])('saved again as %s after a lost reply, it is one address', async (label) => {
	const buyer = await shop.signIn()
	await typeNewAddress(buyer)
	shop.network.loseReply('POST /addresses')
	await tap('Save')
	await see(/cannot be reached/)
	await fill('Label', label)
	expect(await save(buyer)).toMatchObject([{ label }])
})
