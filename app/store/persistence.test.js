import AsyncStorage from '@react-native-async-storage/async-storage'
import { LIMITS, MINUTE } from '@installment-shopping/rules'
import { CREDIT, ok } from '../../server/testing/driver.js'
import { saveSecret } from '../device/keychain'
import cacheOfLastRelease from '../testing/cache-0.2.0.json'
import { openChat } from '../testing/chat'
import { closeApp, openApp, openTab, restartApp, see, storedText, tap } from '../testing/phone'
import { deliveredCredit, WALLETS } from '../testing/purchases'
import { withShop } from '../testing/shop'

const shop = withShop()

// The file is what the web build of release 0.2.0 stored for a buyer with a credit, a past order and an unsent message.
test('a cache written by release 0.2.0 opens whole, with no network', async () => {
	await AsyncStorage.setItem('persist:shop', JSON.stringify(cacheOfLastRelease))
	await saveSecret('session', 'any-token')
	shop.network.cut()
	await openApp()
	await see('Téléviseur 32 pouces')
	await see('Électroménager')

	await openChat()
	await see('Bonjour, je passe demain')
	await openTab('Orders')
	await tap('History', 'radio')
	await see('Lampe')
	await tap('Current', 'radio')
	await tap(/^CMD-/)
	await see('44,000 paid of 120,000')
})

test('an order beyond the first page can be read after a start offline', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	const product = await shop.addProduct({ stock: LIMITS.pageSize, cashPrice: 1000 })
	for (let bought = 0; bought < LIMITS.pageSize; bought += 1) {
		// A buyer may start only so many payments in a row.
		await shop.skip(20 * MINUTE)
		await buyer.buy(product)
	}
	await openApp({ session: buyer, link: 'orders' })
	await see(/CMD-/)

	shop.network.cut()
	await restartApp({ link: `orders/${order.id}` })
	await see('24,000 paid of 120,000')
})

test('no payment, refund or wallet reaches the disk', async () => {
	const [buyer, product] = await Promise.all([shop.signIn(), shop.addProduct()])
	const refunded = await buyer.buy(product, CREDIT, { operator: 'orange', walletNumber: WALLETS.staysPending })
	await buyer.post(`/orders/${refunded.id}/cancel`)
	const unpaid = await ok(buyer.order(product))
	const pending = await ok(buyer.startPayment(unpaid))
	await openApp({ session: buyer, link: 'orders' })
	await tap('History', 'radio')
	await see(new RegExp(refunded.ref))
	await tap('Current', 'radio')
	await tap(new RegExp(unpaid.ref))
	await see(/•••• 0003/)
	await closeApp()

	const stored = await storedText()
	expect(stored).toContain(refunded.ref)
	expect(stored).toContain(unpaid.ref)
	for (const { id } of [pending, ...refunded.payments]) expect(stored).not.toContain(id)
	expect(stored).not.toMatch(/••••|lastPayment|walletNumber|refundOwed|refunds/)
})
