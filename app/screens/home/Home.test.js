import { screen } from '@testing-library/react-native'
import { findControl, openApp, restartApp, see, tap } from '../../testing/phone'
import { withShop } from '../../testing/shop'

const shop = withShop()
const BANNER = 'You are offline. Showing saved data.'

test('acceptance check 8: offline, Home shows cached products with the banner, and Buy is disabled', async () => {
	await openApp({ session: await shop.signIn() })
	await see('Téléviseur 32 pouces')
	await see(/Un frigo/)

	shop.network.cut()
	await restartApp()
	await see(BANNER)
	await tap(/Téléviseur 32 pouces/)
	for (const name of ['Buy cash', 'Buy on credit']) expect(await screen.findByRole('button', { name })).toBeDisabled()
	await see('Buying and paying need a connection.')

	shop.network.restore()
	await findControl('Buy cash')
	expect(screen.queryByText(BANNER)).toBeNull()
})

test('a tile gives the cash price and the smallest daily installment, and an offer opens its product', async () => {
	await shop.addProduct({ name: 'Radio', allowedDailyDays: [30, 96] })
	await openApp({ session: await shop.signIn() })
	expect(await findControl(/Radio/)).toHaveTextContent(/100,000\sFCFAfrom 1,000\sFCFA\/day/)
	await tap(/Un frigo/)
	await findControl('Buy cash')
	expect(await see('Réfrigérateur 90 litres')).toBeOnTheScreen()
})

test('a chip narrows the grid to its category, and an empty one says so', async () => {
	await (await shop.staff()).post('/staff/categories', { name: 'Jardin' })
	await openApp({ session: await shop.signIn() })
	await tap('Électroménager', 'radio')
	await see('Réfrigérateur 90 litres')
	expect(screen.queryByText('Téléviseur 32 pouces')).toBeNull()

	await tap('Jardin', 'radio')
	await see('No products yet')
	await tap('See all products')
	expect(await see('Téléviseur 32 pouces')).toBeOnTheScreen()
})

test('with no cache and no server, Home says why and fills by itself later', async () => {
	shop.network.cut()
	await openApp({ session: await shop.signIn() })
	await see('This could not be loaded')
	shop.network.restore()
	expect(await see('Téléviseur 32 pouces')).toBeOnTheScreen()
})
