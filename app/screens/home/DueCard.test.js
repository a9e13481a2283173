import { after, DAY, dayOf, HOUR, lateMomentOf, MINUTE, toEpochMs } from '@installment-shopping/rules'
import { screen } from '@testing-library/react-native'
import { CREDIT, ok } from '../../../server/testing/driver.js'
import { baseApi } from '../../api/baseApi'
import { findControl, openApp, restartApp, see, tap } from '../../testing/phone'
import { DAILY, deliveredCredit, moveToDay, onlyOrderOf } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
afterEach(() => Date.now.mockRestore?.())

const seeAmount = (text) => screen.findByLabelText(`${text} FCFA`)

test('two taps pay the arrears and today’s installment, and Home shrinks to the next one', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await moveToDay(shop, order, 4)
	await openApp({ session: buyer })
	await seeAmount('12,800')
	await see('late')

	await tap(/^Pay 12,800 FCFA for Téléviseur test/)
	await tap('Pay 12,800 FCFA')
	await see('36,800 paid of 120,000')
	expect(await onlyOrderOf(buyer)).toMatchObject({ dueNow: 0, creditStatus: 'active' })

	await tap('Back')
	await see(/^Next: 3,200 FCFA on \d+ \w+/)
	expect(screen.queryByText('To pay today')).toBeNull()
})

test('from a cold start with no network, the amount due turns over at 23:59 and at midnight', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await moveToDay(shop, order, 1)
	await openApp({ session: buyer })
	await seeAmount('3,200')
	const shopTime = toEpochMs(await shop.now())
	shop.network.cut()
	const { store } = await restartApp()
	await see('Buying and paying need a connection.')
	await seeAmount('3,200')
	expect(screen.queryByText('late')).toBeNull()

	// The phone's clock stops at the given moment of the shop's.
	const { clockOffset } = store.getState().settings
	const stopClockAt = (moment) => jest.spyOn(Date, 'now').mockReturnValue(toEpochMs(moment) - clockOffset)
	stopClockAt(lateMomentOf(dayOf(shopTime)))
	await see('late')
	await seeAmount('3,200')
	stopClockAt(after(dayOf(shopTime), DAY))
	await seeAmount('6,400')
})

test('with many credits it shows the total and the three most urgent, and leads to Orders', async () => {
	const buyer = await shop.signIn()
	const orders = []
	for (const name of ['Radio', 'Lampe', 'Four', 'Mixeur']) {
		orders.push(await buyer.buy(await shop.addProduct({ name }), { ...CREDIT, ...DAILY }))
	}
	await shop.moveClock(after(dayOf(await shop.now()), DAY + 9 * HOUR))
	for (const { id } of orders) {
		await shop.deliver(id)
		await shop.skip(DAY)
	}
	await openApp({ session: buyer })
	await seeAmount('32,000')
	const buttons = screen.getAllByRole('button', { name: /^Pay .* for / })
	expect(buttons.map(({ props }) => props.accessibilityLabel.split(' for ')[1])).toEqual(['Radio', 'Lampe', 'Four'])

	await tap('See the other credit to pay')
	await see('384,000 FCFA')
})

test('an unpaid order and a pending payment show, but not as due today', async () => {
	const [buyer, product] = await Promise.all([shop.signIn(), shop.addProduct({ name: 'Radio' })])
	const order = await ok(buyer.order(product))
	await openApp({ session: buyer })
	await see(/^pay within \d+ min$/)
	await findControl('Pay 100,000 FCFA for Radio')
	expect(screen.queryByText('To pay today')).toBeNull()

	await ok(buyer.startPayment(order))
	await shop.skip(MINUTE)
	await restartApp()
	await see('payment pending')
	await tap('Follow the payment for Radio')
	await see('Confirm on your phone')
})

test('with no credit, Home says nothing of payments', async () => {
	const buyer = await shop.signIn()
	await buyer.buy(await shop.addProduct({ name: 'Radio' }))
	const { store } = await openApp({ session: buyer })
	await see('Téléviseur 32 pouces')
	await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()))
	expect(screen.queryByText(/To pay today|^Next/)).toBeNull()
})
