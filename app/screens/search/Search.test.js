import { screen, waitFor } from '@testing-library/react-native'
import { fill, openApp, see, tap, untilGone } from '../../testing/phone'
import { withShop } from '../../testing/shop'

const shop = withShop()
const TELEVISION = 'Téléviseur 32 pouces'

beforeEach(async () => {
	await openApp({ session: await shop.signIn() })
	await tap('Search the shop')
})

test('words are found whatever their accents and order, and a search with no results can be cleared', async () => {
	await fill('Product', '90 REFRIG')
	await untilGone(TELEVISION)
	await see('Réfrigérateur 90 litres')

	await tap('Beauté', 'radio')
	await see('No results')
	await tap('Clear filters')
	await see(TELEVISION)
	expect(screen.getByLabelText('Product')).toHaveDisplayValue('')
})

test('prices are read as people type them, and a range upside down is explained and not sent', async () => {
	await shop.addProduct({ name: 'Groupe électrogène', cashPrice: 7_000_000 })
	await tap('Filter by price')
	await fill('Minimum price', '6.000.000')
	await waitFor(() => expect(shop.network.callsTo('GET /products?minPrice=6000000')).toHaveLength(1))
	await see('Groupe électrogène')
	expect(screen.queryByText(TELEVISION)).toBeNull()

	await fill('Maximum price', '25 000 FCFA')
	await see('The maximum price is below the minimum.')
	expect(shop.network.calls.filter(({ call }) => call.includes('maxPrice'))).toEqual([])
})

test('filters can be cleared while there are results too', async () => {
	await see(TELEVISION)
	expect(screen.queryByText('Clear filters')).toBeNull()
	await tap('Beauté', 'radio')
	await untilGone(TELEVISION)
	await screen.findAllByText(/FCFA\/day/)
	await tap('Clear filters')
	expect(await see(TELEVISION)).toBeOnTheScreen()
})
