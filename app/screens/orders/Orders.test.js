import { MINUTE } from '@installment-shopping/rules'
import { screen } from '@testing-library/react-native'
import { CREDIT, ok } from '../../../server/testing/driver.js'
import { findControl, openApp, restartApp, see, tap } from '../../testing/phone'
import { DAILY, deliveredCredit, moveToDay, rowOf, WALLETS } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
const findCard = (order) => findControl(new RegExp(order.ref))

test('Current puts what needs action first, with what is due and the total still owed', async () => {
	const { buyer, order: late } = await deliveredCredit(shop, DAILY)
	const product = await shop.addProduct()
	const monthly = await buyer.buy(product, CREDIT)
	await shop.deliver(monthly.id)
	const cash = await buyer.buy(product)
	await moveToDay(shop, late, 4)
	await shop.decide((await ok(buyer.startPayment(late, { amount: 3200 }))).id, 'failed')
	await ok(buyer.startPayment(monthly, { amount: 5000 }))
	const unpaid = await ok(buyer.order(product))
	await openApp({ session: buyer, link: 'orders' })

	expect((await rowOf('Left to pay in all')).getByText('192,000 FCFA')).toBeOnTheScreen()
	const refs = screen.getAllByText(/CMD-/).map(({ children }) => children.join('').match(/CMD-\w+/)[0])
	expect(refs).toEqual([unpaid, late, monthly, cash].map(({ ref }) => ref))
	expect(await findCard(late)).toHaveTextContent(/12,800\sFCFA to pay3 days late.*payment of 3,200\sFCFA failed/)
	expect(await findCard(monthly)).toHaveTextContent(/16,000\sFCFA on \d+ \w+.*Payment of 5,000\sFCFA pending/)
	expect(await findCard(unpaid)).toHaveTextContent(/Pay within \d+ min/)
})

test('with only past orders, Current points to History, where a credit says that it is paid off', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await buyer.pay(order, { amount: 96_000 })
	await openApp({ session: buyer, link: 'orders' })
	await tap('See History')
	expect(await findCard(order)).toHaveTextContent(/Completed/)
})

test('a refund that is owed shows on its card, and offline it says that it needs a connection', async () => {
	const [buyer, product] = await Promise.all([shop.signIn(), shop.addProduct()])
	const order = await buyer.buy(product, CREDIT, { operator: 'orange', walletNumber: WALLETS.staysPending })
	await buyer.post(`/orders/${order.id}/cancel`)
	await openApp({ session: buyer, link: 'orders' })
	await tap('See History')
	await see('Refund of 24,000 FCFA on its way')

	shop.network.cut()
	await restartApp({ link: `orders/${order.id}` })
	await see('A refund is on its way. Following it needs a connection.')
})

test('past its 30 minutes, an order that waits for the operator asks for no payment', async () => {
	const [buyer, product] = await Promise.all([shop.signIn(), shop.addProduct()])
	const order = await ok(buyer.order(product))
	await ok(buyer.startPayment(order))
	await shop.post('/demo/operators', { reachable: false })
	try {
		await shop.skip(35 * MINUTE)
		await openApp({ session: buyer, link: `orders/${order.id}` })
		await see(/The order is waiting for the operator’s answer\. If you approved, do not pay again/)
		await findControl('See the pending payment')
		expect(screen.queryByText(/Pay within|start another/)).toBeNull()
	} finally {
		await shop.post('/demo/operators', { reachable: true })
	}
})

describe('an order from a later server', () => {
	const openRewritten = async (change, link) => {
		const { buyer, order } = await deliveredCredit(shop, DAILY)
		await moveToDay(shop, order, 2)
		shop.network.rewrite({ request: (text) => text, reply: change })
		await openApp({ session: buyer, link: link?.(order) })
		return order
	}

	test('with an unknown frequency has the server’s figures and no schedule, and can be paid', async () => {
		await openRewritten((text) => text.replaceAll('"frequency":"daily"', '"frequency":"weekly"'))
		await tap(/^Pay 6,400 FCFA for /)
		await tap('Pay 6,400 FCFA')
		await see('30,400 paid of 120,000')
		await see('Update the app to see all of this order.')
		expect(screen.queryByText('Schedule')).toBeNull()
	})

	test('with an unknown status or operator can be read, and nothing is guessed', async () => {
		const change = (text) => text.replaceAll('"delivered"', '"at_relay"').replaceAll('"mtn"', '"djamo"')
		const order = await openRewritten(change, () => 'orders')
		await see('Unknown status · 120,000 FCFA')
		await tap(new RegExp(order.ref))
		await see('24,000 paid of 120,000')
		await see(/ •••• 0003/)
		expect(screen.queryByRole('button', { name: /^(Pay|Catch up|Cancel)/ })).toBeNull()
	})
})
