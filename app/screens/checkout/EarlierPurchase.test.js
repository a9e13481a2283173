import { DAY, MINUTE } from '@installment-shopping/rules'
import { screen } from '@testing-library/react-native'
import { CREDIT, ok } from '../../../server/testing/driver.js'
import { closeApp, findControl, openApp, restartApp, see, storedText, tap } from '../../testing/phone'
import { fillWallet, onlyOrderOf, openCheckout, openProduct, WALLETS } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
const PAY = 'Pay 100,000 FCFA'
const WENT_THROUGH = 'Your payment went through'

const listOrders = async (buyer) => (await buyer.get('/orders')).items

/** Taps Pay. The server starts the payment, but its reply is lost and the network stays down. */
const payAndLoseReply = async (buyer, button = PAY) => {
	const held = shop.network.holdReply('POST /payments')
	await tap(button)
	await held
	shop.network.cut()
	await see(/The shop did not answer/)
	const order = await onlyOrderOf(buyer)
	return { order, payment: order.payments[0] }
}

/** A cash checkout whose payment has failed, with the app back on the product. */
const failAndReturn = async (fields) => {
	const opened = await openCheckout(shop, WALLETS.lacksFunds, fields)
	await tap(PAY)
	await see('Payment failed')
	await restartApp({ link: `products/${opened.product.id}` })
	return { ...opened, old: await onlyOrderOf(opened.buyer) }
}

const payAgain = async (button = PAY) => {
	await fillWallet(WALLETS.staysPending)
	await tap(button)
	await see('Confirm on your phone')
}

test('a payment whose reply was lost is found after Back, even for the last unit', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending, { stock: 1 })
	const { order, payment } = await payAndLoseReply(buyer)
	await shop.decide(payment.id)
	await tap('Back')
	await see('Checking your last purchase')
	expect(screen.queryByRole('button', { name: 'Buy cash' })).toBeNull()

	shop.network.restore()
	await see(WENT_THROUGH)
	await see(new RegExp(order.ref))
	await tap('See my order')
	await see('Paid in full')
	expect((await onlyOrderOf(buyer)).payments).toHaveLength(1)
})

test('on credit, Back leads to the simulator, which tells the same', async () => {
	const { buyer } = await openProduct(shop)
	await tap('Buy on credit')
	await tap('Continue')
	await fillWallet(WALLETS.staysPending)
	const { payment } = await payAndLoseReply(buyer, 'Pay 24,000 FCFA')
	await tap('Back')
	shop.network.restore()
	await see('Your payment has started')

	await shop.decide(payment.id)
	await see(WENT_THROUGH)
})

test('the attempt outlives a restart and a day, without its wallet, and is told once', async () => {
	const { buyer, product } = await openCheckout(shop, WALLETS.staysPending)
	const { order, payment } = await payAndLoseReply(buyer)
	await closeApp()
	const disk = await storedText()
	expect(disk).toContain(order.id)
	expect(disk).not.toMatch(/0711220003|••••/)
	await shop.decide(payment.id)
	await shop.skip(2 * DAY)

	shop.network.restore()
	await openApp({ link: `products/${product.id}` })
	await see(WENT_THROUGH)
	await tap('Buy another')
	await findControl('Buy cash')
	await restartApp({ link: `products/${product.id}` })
	await tap('Buy cash')
	await findControl(PAY)
})

test('a lost payment that came too late says that it is refunded', async () => {
	const { buyer, product } = await openCheckout(shop, WALLETS.staysPending)
	const { payment } = await payAndLoseReply(buyer)
	await closeApp()
	await shop.skip(31 * MINUTE)
	await shop.decide(payment.id)

	shop.network.restore()
	await openApp({ link: `products/${product.id}` })
	await see(/^Your payment went through, but the order was cancelled/)
})

test('a purchase of the last 24 hours is pointed out, and another takes a deliberate tap', async () => {
	const { buyer, product } = await openProduct(shop)
	await findControl('Buy cash')
	await shop.deliver((await buyer.buy(product)).id)
	await tap('Buy cash')
	await see('You have already bought this')
	expect(screen.queryByRole('button', { name: PAY })).toBeNull()

	await tap('Buy another')
	await payAgain()
	expect(await listOrders(buyer)).toHaveLength(2)
})

test('a buyer who paid for the last unit is never told that they have paid nothing', async () => {
	const { buyer, product } = await openProduct(shop, { stock: 1 })
	await tap('Buy cash')
	await findControl(PAY)
	await buyer.buy(product)
	await restartApp({ link: `products/${product.id}/checkout?mode=cash&qty=1` })
	await tap('Buy another')
	await see('There is no other one in stock.')
})

test('a purchase made on another phone while Checkout is open stops the tap', async () => {
	const { buyer, product } = await openCheckout(shop, WALLETS.staysPending)
	await ok(buyer.startPayment(await ok(buyer.order(product))))
	await tap(PAY)
	await see('Your payment has started')
	expect(shop.network.callsTo('POST /')).toEqual([])
})

test('an unpaid order is replaced when its address has been edited since', async () => {
	const { buyer, old } = await failAndReturn()
	await buyer.patch(`/addresses/${old.addressId}`, { city: 'Bouaké' })
	await tap('Buy cash')
	await see(`This purchase replaces your unpaid order ${old.ref}.`)
	await payAgain()

	expect(await listOrders(buyer)).toMatchObject([
		{ status: 'awaiting_payment', addressSnapshot: { city: 'Bouaké' } },
		{ id: old.id, cancelReason: 'replaced' },
	])
})

test('buying again after 29 minutes leaves time to approve', async () => {
	await failAndReturn()
	await shop.skip(29 * MINUTE)
	await tap('Buy cash')
	await payAgain()
	await see('30 min')
})

test('the last unit, held by the buyer’s own unpaid order, can still be bought on other terms', async () => {
	const { buyer } = await failAndReturn({ stock: 1 })
	await see('Reserved for you')
	await tap('Buy on credit')
	await tap('Continue')
	await payAgain('Pay 24,000 FCFA')
	expect(await listOrders(buyer)).toMatchObject([{ mode: 'credit' }, { status: 'cancelled' }])
})

test('“Finish my purchase” pays the unpaid order on its own terms', async () => {
	const [buyer, product] = await Promise.all([shop.signIn(), shop.addProduct()])
	const order = await ok(buyer.order(product, { ...CREDIT, downPayment: 30_000 }))
	await openApp({ session: buyer, link: `products/${product.id}` })
	await tap('Finish my purchase')
	await payAgain('Pay 30,000 FCFA')
	expect((await onlyOrderOf(buyer)).id).toBe(order.id)
})

test('an order that is paid just before its replacement arrives is kept', async () => {
	const { buyer, old } = await failAndReturn()
	await tap('Buy cash')
	await tap('One more')
	await fillWallet(WALLETS.staysPending)
	const held = shop.network.holdRequest('POST /orders')
	await tap('Pay 200,000 FCFA')
	const release = await held
	await buyer.pay(old)
	release()

	await see('You have already bought this')
	expect((await onlyOrderOf(buyer)).status).toBe('confirmed')
})
