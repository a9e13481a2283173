import { DAY } from '@installment-shopping/rules'
import { screen } from '@testing-library/react-native'
import { CREDIT, ok } from '../../../server/testing/driver.js'
import { findControl, openApp, see, tap } from '../../testing/phone'
import { deliveredCredit, fillWallet, openProduct, WALLETS } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()

// At the minimum down payment, these finance 960,000 and 1,152,000. The shop's ceiling is 1,000,000.
const WITHIN_CEILING = { cashPrice: 1_000_000 }
const ABOVE_CEILING = { cashPrice: 1_200_000 }

test('a late buyer is told on the product and in the simulator, and led to the arrears', async () => {
	const { buyer } = await deliveredCredit(shop)
	await shop.skip(33 * DAY)
	await openApp({ session: buyer, link: `products/${(await shop.addProduct()).id}` })
	await see(/^You are late by 16,000 FCFA/)
	await findControl('Buy cash')

	await tap('Buy on credit')
	await see('Your credit')
	expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
	await tap('Pay the arrears')
	await see('24,000 paid of 120,000')
})

test('above the ceiling, one tap gives the down payment that fits, and the server takes it', async () => {
	await openProduct(shop, ABOVE_CEILING)
	await see(/^You have 1,000,000 FCFA of credit available/)
	await tap('Buy on credit')
	await see('Your credit')
	expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()

	await tap('Put 440,000 FCFA down')
	await tap('Continue')
	await fillWallet(WALLETS.staysPending)
	await tap('Pay 440,000 FCFA')
	await see('Confirm on your phone')
})

test('a credit taken elsewhere while Checkout is open is refused, with the down payment that fits', async () => {
	const { buyer } = await openProduct(shop, WITHIN_CEILING)
	await tap('Buy on credit')
	await tap('Continue')
	await fillWallet(WALLETS.staysPending)
	await ok(buyer.order(await shop.addProduct(), CREDIT))
	await tap('Pay 240,000 FCFA')

	await tap('Put 296,000 FCFA down')
	await tap('Pay 296,000 FCFA')
	await see('Confirm on your phone')
})

test('the unpaid order that a purchase replaces does not count against it', async () => {
	const [buyer, product] = await Promise.all([shop.signIn(), shop.addProduct(WITHIN_CEILING)])
	await ok(buyer.order(product, { ...CREDIT, downPayment: 240_000, expectedTotal: 1_200_000 }))
	await openApp({ session: buyer, link: `products/${product.id}` })
	await findControl('Finish my purchase')
	await tap('Buy on credit')
	await tap('3 months', 'radio')
	await tap('Continue')
	await fillWallet(WALLETS.staysPending)
	await tap('Pay 240,000 FCFA')
	await see('Confirm on your phone')
})
