import { after, DAY, lateMomentOf, MINUTE } from '@installment-shopping/rules'
import { screen, waitFor } from '@testing-library/react-native'
import { CREDIT, ok } from '../../../server/testing/driver.js'
import { findControl, openApp, openTab, restartApp, see, setAppState, tap } from '../../testing/phone'
import {
	DAILY,
	deliveredCredit,
	moveToDay,
	onlyOrderOf,
	openCheckout,
	openOrder,
	rowOf,
	WALLETS,
} from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()

const newBuyerAndProduct = () => Promise.all([shop.signIn(), shop.addProduct()])
const stockOf = async ({ id }) => (await shop.get(`/products/${id}`)).stock

test('acceptance check 5: an order unpaid for 30 minutes is cancelled and its stock restored', async () => {
	const { buyer, product } = await openCheckout(shop, WALLETS.lacksFunds)
	await tap('Pay 100,000 FCFA')
	await see('Payment failed')
	await tap('Close')
	await see(/^Pay within \d+ min/)
	expect(await stockOf(product)).toBe(product.stock - 1)

	await shop.skip(30 * MINUTE)
	await setAppState('active')
	await see('This order was cancelled because it was not paid within 30 minutes.')
	expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull()
	expect((await onlyOrderOf(buyer)).status).toBe('cancelled')
	expect(await stockOf(product)).toBe(product.stock)
})

test('acceptance check 7: an installment unpaid past its date is late, as is the credit, and a notice comes', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	const lateMoment = lateMomentOf(order.installments[0].dueDate)
	await shop.moveClock(after(lateMoment, -30 * MINUTE))
	await openOrder(buyer, order)
	await (await rowOf(/^No\. 1 /)).findByText('Due')
	expect(screen.getByText('Today')).toBeOnTheScreen()
	const before = await buyer.get('/notifications')

	await shop.moveClock(after(lateMoment, MINUTE))
	await setAppState('active')
	await see('1 day late')
	expect(screen.getByText('All of it is late')).toBeOnTheScreen()
	expect((await rowOf(/^No\. 1 /)).getByText('Late')).toBeOnTheScreen()
	expect(screen.queryByText('Today')).toBeNull()
	expect((await onlyOrderOf(buyer)).creditStatus).toBe('late')

	const [notice, ...older] = (await buyer.get('/notifications')).items
	expect(older).toHaveLength(before.items.length)
	expect(notice).toMatchObject({ type: 'reminder', orderId: order.id })
	await tap('Back')
	await openTab('Notifications')
	await see(notice.title)
})

test('days behind, the late run is one row above today’s, and catching up is the main action', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await moveToDay(shop, order, 12)
	await openOrder(buyer, order)
	await see('35,200 late and 3,200 for today')
	expect(screen.getByRole('heading', { name: 'Téléviseur test' })).toBeOnTheScreen()
	expect((await rowOf(/^No\. 1 to 11 /)).getByText('35,200 FCFA')).toBeOnTheScreen()
	expect((await rowOf(/^No\. 12 /)).getByText('Due')).toBeOnTheScreen()
	await findControl('Catch up: 38,400 FCFA')
	await findControl('Pay amount')

	await tap('Pay next installment')
	await findControl('Pay 3,200 FCFA')
	expect((await rowOf('Still due today')).getByText('35,200 FCFA')).toBeOnTheScreen()
})

test('opening an order marks its notifications as read, and no other’s', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	const other = await buyer.buy(await shop.addProduct())
	await moveToDay(shop, order, 2)
	const listUnreadOrders = async () => {
		const { items } = await buyer.get('/notifications')
		return new Set(items.filter(({ read, orderId }) => !read && orderId).map(({ orderId }) => orderId))
	}
	expect(await listUnreadOrders()).toEqual(new Set([order.id, other.id]))
	await openOrder(buyer, order)
	await waitFor(async () => expect(await listUnreadOrders()).toEqual(new Set([other.id])))
})

test('cancelling a paid order names the refund, and the order then shows it', async () => {
	const [buyer, product] = await newBuyerAndProduct()
	await openOrder(buyer, await buyer.buy(product, CREDIT, { operator: 'orange', walletNumber: WALLETS.staysPending }))
	await tap('Cancel order')
	await see('The 24,000 FCFA you paid will be refunded to the wallet that paid.')
	await tap('Yes, cancel it')

	await see('You cancelled this order.')
	const refund = await rowOf(/^The order was cancelled\./)
	expect(refund.getByText('24,000 FCFA')).toBeOnTheScreen()
	expect(refund.getByText('On its way')).toBeOnTheScreen()
	expect(refund.getByText(/By Orange Money, to the wallet that paid \(number given: •••• 0003\)/)).toBeOnTheScreen()
	for (const step of ['Confirmed', 'Cancelled']) expect(screen.getByLabelText(`${step}: reached`)).toBeOnTheScreen()
})

test('an order that went out for delivery meanwhile is not cancelled, and the buyer is told', async () => {
	const [buyer, product] = await newBuyerAndProduct()
	const order = await buyer.buy(product)
	await openOrder(buyer, order)
	await tap('Cancel order')
	await see('Yes, cancel it')
	shop.network.block('GET /orders')
	await shop.setStatus(order.id, 'preparing')
	await shop.setStatus(order.id, 'out_for_delivery')
	const { body } = await buyer.call('POST', `/orders/${order.id}/cancel`)

	await tap('Yes, cancel it')
	await see(body.error.message)
})

test('an order that leaves while its cancel dialog is open promises no refund', async () => {
	const [buyer, product] = await newBuyerAndProduct()
	const order = await buyer.buy(product)
	await openOrder(buyer, order)
	await tap('Cancel order')
	await see(/will be refunded/)
	await shop.setStatus(order.id, 'preparing')
	await shop.setStatus(order.id, 'out_for_delivery')
	await setAppState('active')

	await see(`${order.ref} can no longer be cancelled`)
	await waitFor(() => expect(screen.queryByText(/will be refunded/)).not.toBeOnTheScreen())
})

test('offline, an order whose payment has started does not ask to be paid', async () => {
	const [buyer, product] = await newBuyerAndProduct()
	const order = await ok(buyer.order(product))
	await ok(buyer.startPayment(order))
	await openApp({ session: buyer })
	await openTab('Orders')
	await see(new RegExp(order.ref))

	shop.network.cut()
	await restartApp({ link: `orders/${order.id}` })
	await see(/If you approved a payment, do not pay again/)
	expect(screen.queryByText(/^Pay within/)).toBeNull()
})

test('an unpaid order moves from Current to History when it is cancelled', async () => {
	const [buyer, product] = await newBuyerAndProduct()
	const order = await ok(buyer.order(product))
	await openApp({ session: buyer })
	await openTab('Orders')
	await see('Awaiting payment')
	await tap(new RegExp(order.ref))
	await tap('Cancel order')
	await tap('Yes, cancel it')
	await see('You cancelled this order.')

	await tap('Back')
	await tap('See History')
	await see('Cancelled')
})

test('a long schedule opens on what is due next, and downloads no row', async () => {
	const { buyer, order } = await deliveredCredit(shop, { frequency: 'daily', count: 730 })
	await buyer.pay(order, { amount: 400 * 131 })
	await openOrder(buyer, order)
	await see(/^Paid through /)
	expect((await rowOf(/^No\. 401 /)).getByText('Upcoming')).toBeOnTheScreen()

	await tap('See all 730 installments')
	await see('730 installments')
	await see(/^No\. 401 /)
	expect(screen.getAllByText(/^No\. /).length).toBeLessThan(50)
	for (const { call } of shop.network.callsTo('GET /orders/')) expect(call).toContain('view=brief')
})

test('every payment can be listed, past the latest five', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	for (const amount of [501, 502, 503, 504, 505]) await buyer.pay(order, { amount })
	await openOrder(buyer, order)
	await tap('See all 6 payments')
	expect((await rowOf(/ Down payment$/)).getByText('24,000 FCFA')).toBeOnTheScreen()
})

test('offline after a restart, the order and its schedule are there, without its payments', async () => {
	const { buyer, order } = await deliveredCredit(shop, { frequency: 'daily', count: 30 })
	await shop.skip(3 * DAY)
	await openApp({ session: buyer })
	await openTab('Orders')
	await see(/days? late$/)

	shop.network.cut()
	await restartApp({ link: `orders/${order.id}` })
	await see('To pay today')
	await see(/They are not kept on this phone/)
})

test('someone else’s order is not shown', async () => {
	const { order } = await deliveredCredit(shop)
	await openOrder(await shop.signIn(), order)
	await see('This could not be loaded')
	expect(screen.queryByText(order.ref)).toBeNull()
})
