import { after, DAY, HOUR, MINUTE } from '@installment-shopping/rules'
import { screen, waitFor } from '@testing-library/react-native'
import { CREDIT, ok } from '../../../server/testing/driver.js'
import { baseApi } from '../../api/baseApi'
import {
	fill,
	findControl,
	openApp,
	openTab,
	restartApp,
	see,
	setAppState,
	storedText,
	tap,
	untilPushesFlow,
} from '../../testing/phone'
import {
	DAILY,
	deliveredCredit,
	moveToDay,
	fillWallet,
	onlyOrderOf,
	openOrder,
	rowOf,
	WALLETS,
} from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
const PAY_NEXT = /^Pay next installment/

const openCredit = async (terms) => {
	const { buyer, order } = await deliveredCredit(shop, terms)
	await openOrder(buyer, order)
	return { buyer, order }
}

const installmentPaymentsOf = async (buyer) =>
	(await onlyOrderOf(buyer)).payments.filter(({ kind }) => kind === 'installment')

test('acceptance check 6: 20,000 settles a due installment of 16,666 and leaves 3,334 on the next', async () => {
	const { buyer, order } = await deliveredCredit(shop, { downPayment: 20_000 })
	await shop.moveClock(after(order.installments[0].dueDate, 9 * HOUR))
	await openOrder(buyer, order)
	await (await rowOf(/^No\. 1 /)).findByText('Due')
	expect(screen.getByRole('progressbar', { name: 'Repayment' })).toHaveAccessibilityValue({ now: 16 })

	await tap('Pay amount')
	await fill('Amount', '20 000')
	expect((await rowOf('Installment 1')).getByText('will be paid')).toBeOnTheScreen()
	expect((await rowOf('Installment 2')).getByText('3,334 of 16,666')).toBeOnTheScreen()
	await tap('Pay 20,000 FCFA')

	expect((await rowOf(/^No\. 2 .* 3,334 paid$/)).getByText('Partial')).toBeOnTheScreen()
	expect((await rowOf(/^No\. 1 /)).getByText('Paid')).toBeOnTheScreen()
	expect(screen.getByText('40,000 paid of 120,000')).toBeOnTheScreen()
	expect(screen.getByRole('progressbar', { name: 'Repayment' })).toHaveAccessibilityValue({ now: 33 })
})

test('two taps start the next installment from the buyer’s own wallet', async () => {
	const { buyer } = await openCredit()
	await tap(PAY_NEXT)
	await tap('Pay 16,000 FCFA')
	await see('40,000 paid of 120,000')
	expect(await installmentPaymentsOf(buyer)).toMatchObject([
		{ amount: 16_000, walletNumber: `•••• ${buyer.phone.slice(-4)}` },
	])
})

test('paying reads no list that is out of sight, yet the lists are right afterwards, even offline', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	const { store } = await openApp({ session: buyer, link: `orders/${order.id}` })
	await untilPushesFlow({ store })
	await see('24,000 paid of 120,000')
	await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()))
	shop.network.calls.length = 0

	await tap(PAY_NEXT)
	await tap('Pay 16,000 FCFA')
	await see('40,000 paid of 120,000')
	expect([...shop.network.callsTo('GET /orders?'), ...shop.network.callsTo('GET /notifications')]).toEqual([])

	await tap('Back')
	await see(String((await buyer.get('/notifications')).unread))
	shop.network.cut()
	await restartApp()
	await openTab('Orders')
	await see(/^80,000 left/)
	expect(await storedText()).not.toMatch(/walletNumber|refunds/)
})

test('the arrears and the whole balance are one tap each', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await shop.moveClock(after(order.installments[1].dueDate, DAY))
	await openOrder(buyer, order)
	await tap('Pay amount')

	await tap('Catch up 32,000', 'radio')
	await see('Installments 1 to 2')
	await tap('Pay it all 96,000', 'radio')
	await see('Installments 1 to 6')
	await tap('Pay 96,000 FCFA')
	await see('Completed')
	expect(screen.queryByRole('button', { name: PAY_NEXT })).toBeNull()
})

test('Pay names the product, dates what it asks for, and offers a week more on a daily plan', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await moveToDay(shop, order, 2)
	await openApp({ session: buyer, link: `orders/${order.id}/pay` })
	await see('Téléviseur test')
	await see(/^Due from \d+.* to \d+ \w+/)
	expect(screen.getByRole('radio', { name: 'Catch up 6,400' })).toBeChecked()
	await tap('+ 7 days 28,800', 'radio')
	await see('Installments 1 to 9')
})

test('an installment that is months away is not said to be due today', async () => {
	await openCredit()
	await tap(PAY_NEXT)
	await see(/^Due on \d+ \w+/)
	await findControl('Next 16,000', 'radio')
	expect(screen.queryByText(/today/i)).toBeNull()
})

test('arrears under the minimum payment are asked for to the franc', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await buyer.pay(order, { amount: 15_686 })
	await shop.moveClock(after(order.installments[0].dueDate, 2 * DAY))
	await openApp({ session: buyer })
	await tap(/^Pay 314 FCFA for /)
	await tap('Pay 314 FCFA')
	await see('40,000 paid of 120,000')
})

test('if the order changes while Pay is open, the buyer is told before they can confirm', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await moveToDay(shop, order, 3)
	await untilPushesFlow(await openApp({ session: buyer, link: `orders/${order.id}/pay` }))
	await findControl('Pay 9,600 FCFA')

	const cash = { amount: 5000, channel: 'cash', reference: order.ref }
	await (await shop.staff()).post(`/staff/orders/${order.id}/direct-payments`, cash)
	await see('This order has just changed. 4,600 FCFA is due today, of 91,000 FCFA left.')
	expect(screen.queryByRole('button', { name: /^Pay \d/ })).toBeNull()
	await tap('Review the amount')
	await findControl('Pay 4,600 FCFA')
})

test('a balance above what one payment can carry is paid in parts', async () => {
	const [buyer, staff] = await Promise.all([shop.signIn(), shop.staff()])
	await staff.patch(`/staff/buyers/${buyer.user.id}`, { creditCeiling: 5_000_000, reason: 'Bon client' })
	const product = await shop.addProduct({ cashPrice: 2_500_000 })
	const order = await buyer.buy(product, { ...CREDIT, downPayment: 600_000, expectedTotal: 3_000_000 })
	await openApp({ session: buyer, link: `orders/${order.id}/pay` })
	await see('One payment is at most 2,000,000 FCFA. To pay it all, pay in several parts.')
	expect(screen.queryByRole('radio', { name: /^Pay it all/ })).toBeNull()
	await tap('Maximum 2,000,000', 'radio')
	await findControl('Pay 2,000,000 FCFA')
})

test('the minimum and the balance are enforced, but never strand a small debt', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await buyer.pay(order, { amount: 95_700 })
	await openOrder(buyer, order)
	await tap('Pay amount')
	const refusals = { 299: 'The minimum payment is 300 FCFA.', 301: 'That is more than the balance of 300 FCFA.' }
	for (const [amount, message] of Object.entries(refusals)) {
		await fill('Amount', amount)
		await see(message)
		expect(screen.getByRole('button', { name: `Pay ${amount} FCFA` })).toBeDisabled()
	}
	await fill('Amount', '300')
	await tap('Pay 300 FCFA')
	await see('Completed')
})

test('changing the operator after a lost reply does not pay a second installment', async () => {
	const { buyer } = await openCredit()
	await tap(PAY_NEXT)
	await fillWallet(WALLETS.staysPending)
	// The app stays blind to the order until the first payment has succeeded, so the server would accept a second.
	shop.network.block('GET /orders')
	shop.network.loseReply('POST /payments')
	await tap('Pay 16,000 FCFA')
	await see(/The shop did not answer/)
	await shop.decide((await installmentPaymentsOf(buyer))[0].id)

	await tap('Wave', 'radio')
	await tap('Pay 16,000 FCFA')
	await findControl('Pay 16,000 FCFA')
	shop.network.restore()
	await setAppState('active')
	await see('40,000 paid of 120,000')
	expect(shop.network.callsTo('POST /payments')).toHaveLength(1)
})

test('a payment that another device has just started is shown instead of a second', async () => {
	const { buyer, order } = await openCredit()
	await tap(PAY_NEXT)
	await findControl('Pay 16,000 FCFA')
	await ok(buyer.startPayment(order, { amount: 5000 }))
	await tap('Pay 16,000 FCFA')

	await see('MTN MoMo · •••• 0003')
	expect(await installmentPaymentsOf(buyer)).toMatchObject([{ amount: 5000 }])
})

test('an old pending payment that succeeds while a second is being prepared is shown', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	const first = await ok(buyer.startPayment(order, { amount: 16_000 }))
	await shop.skip(4 * MINUTE)
	await openOrder(buyer, order)
	await see(/approve only one of the two/)
	await tap(PAY_NEXT)
	await findControl('Pay 16,000 FCFA')

	await shop.decide(first.id)
	await setAppState('active')
	await see('40,000 paid of 120,000')
})

test('Pay is disabled with a notice while the shop is out of reach, and comes back by itself', async () => {
	await openCredit()
	await findControl(PAY_NEXT)
	shop.network.cut()
	await setAppState('active')
	await see('Buying and paying need a connection.')
	for (const name of [PAY_NEXT, 'Pay amount']) expect(screen.getByRole('button', { name })).toBeDisabled()

	shop.network.restore()
	await findControl(PAY_NEXT)
})

test('starting an installment spends data only on the payment and its polls', async () => {
	await openCredit({ frequency: 'daily', count: 365 })
	await tap(PAY_NEXT)
	await fillWallet(WALLETS.staysPending)
	await tap('Pay 263 FCFA')
	await waitFor(() => expect(shop.network.callsTo('GET /payments/').length).toBeGreaterThanOrEqual(6))

	const calls = shop.network.calls.map(({ call }) => call)
	const sinceStart = calls.slice(calls.indexOf('POST /payments'))
	expect(sinceStart.filter((call) => call.startsWith('GET /orders'))).toEqual([])
})
