import { MINUTE } from '@installment-shopping/rules'
import { screen, waitFor } from '@testing-library/react-native'
import { Linking, Share } from 'react-native'
import { ok } from '../../../server/testing/driver.js'
import { trigger } from 'react-native-haptic-feedback'
import config from '../../config'
import {
	closeApp,
	findControl,
	openApp,
	openTab,
	restartApp,
	see,
	setAppState,
	storedText,
	tap,
} from '../../testing/phone'
import { deliveredCredit, fillWallet, onlyOrderOf, openCheckout, WALLETS } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
const PAY = 'Pay 100,000 FCFA'

/** The app open on the pending payment of a cash order. */
const openPending = async (wallet) => {
	const [product, buyer] = await Promise.all([shop.addProduct(), shop.signIn()])
	const order = await ok(buyer.order(product))
	const payment = await ok(buyer.startPayment(order, wallet))
	await openApp({ session: buyer, link: `payments/${payment.id}` })
	await see('Confirm on your phone')
	return { buyer, order, payment }
}

const polls = () => shop.network.callsTo('GET /payments/').length
const expectNoPolling = async () => {
	const wait = () => new Promise((resolve) => setTimeout(resolve, 4 * config.pollInterval))
	await wait()
	const before = polls()
	await wait()
	expect(polls()).toBe(before)
}

test('acceptance check 4: a failed payment offers a retry, and the order still awaits payment', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.lacksFunds)
	await tap(PAY)
	await see('Payment failed')
	await see(/not enough money in this wallet/)
	await findControl('Use another operator')
	expect((await onlyOrderOf(buyer)).status).toBe('awaiting_payment')

	await tap('Try again')
	expect(await screen.findByLabelText('Orange Money number')).toHaveDisplayValue('')
	await fillWallet(WALLETS.succeeds)
	await tap(PAY)
	await see('Paid in full')
	expect((await onlyOrderOf(buyer)).payments.map(({ status }) => status)).toEqual(['success', 'failed'])
})

test('after a failure, another operator pays the same order', async () => {
	const { buyer, payment } = await openPending()
	await shop.decide(payment.id, 'expired')
	await tap('Use another operator')
	await tap(PAY)
	await see('Choose an operator.')

	await tap('Wave', 'radio')
	expect(screen.getByLabelText('Wave number')).toHaveDisplayValue('')
	await tap(/^Use my number/)
	await tap(PAY)
	await findControl('Open Wave')
	expect((await onlyOrderOf(buyer)).payments.map(({ operator }) => operator)).toEqual(['wave', 'mtn'])
})

test('the operator’s page opens outside the app, and its link can be shared', async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({})
	Linking.openURL.mockResolvedValue()
	const { payment } = await openPending({ operator: 'orange', walletNumber: WALLETS.staysPending })
	await see(/#144\*82#/)

	await tap('Open Orange Money')
	expect(Linking.openURL).toHaveBeenCalledWith(payment.actionUrl)
	await tap('Send the link to whoever pays')
	expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(payment.actionUrl) })
})

test('a failed poll is not a failed payment', async () => {
	const { payment } = await openPending()
	shop.network.cut()
	await see(/You are offline/)
	expect(screen.getByText('Confirm on your phone')).toBeOnTheScreen()

	await shop.decide(payment.id)
	shop.network.restore()
	await see('Paid in full')
})

test('polling rests in the background and resumes on return', async () => {
	await openPending()
	await setAppState('background')
	await expectNoPolling()

	const before = polls()
	await setAppState('active')
	await waitFor(() => expect(polls()).toBeGreaterThan(before + 2))
})

test('after Close and a restart, the order shows its pending payment, and then its result', async () => {
	const { order, payment } = await openPending()
	await tap('Close')
	await restartApp()
	await openTab('Orders')
	await tap(new RegExp(order.ref))
	await findControl('See the pending payment')
	expect(screen.queryByRole('button', { name: PAY })).toBeNull()

	await shop.decide(payment.id)
	await see('Paid in full')
})

test('after 3 minutes it is still pending, and a second payment comes with a warning', async () => {
	const { buyer, payment } = await openPending()
	await shop.skip(3 * MINUTE)
	await see('Payment still pending')
	await expectNoPolling()

	await tap('Start another payment')
	await see(/approve only one of the two/)
	await fillWallet('05 00 00 00 03')
	await tap(PAY)
	await see('Confirm on your phone')

	// The buyer approves both all the same.
	const [second] = (await onlyOrderOf(buyer)).payments
	await shop.decide(payment.id)
	await shop.decide(second.id)
	await see('You get money back')
	await see(/You paid more than the order needed\. 100,000 FCFA .* refunded/)
})

test('when only part of a payment comes back, that part is the amount on show', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	const payment = await ok(buyer.startPayment(order, { amount: 20_000 }))
	await shop.skip(4 * MINUTE)
	await buyer.pay(order, { amount: 81_000 })
	await shop.decide(payment.id)
	await openApp({ session: buyer, link: `payments/${payment.id}` })
	await see('You get money back')
	expect(screen.getByLabelText('5,000 FCFA')).toBeOnTheScreen()
})

test('a success after the order was cancelled says that the money comes back', async () => {
	const { payment } = await openPending()
	await shop.skip(31 * MINUTE)
	await shop.decide(payment.id)
	await restartApp({ link: `payments/${payment.id}` })
	await see(/The order was cancelled\. 100,000 FCFA .* refunded/)

	await tap('See my order')
	await see('Refunds')
})

test('a pending payment whose order is cancelled must not be approved', async () => {
	const { buyer, order } = await openPending({ operator: 'orange', walletNumber: WALLETS.staysPending })
	await buyer.post(`/orders/${order.id}/cancel`)
	await setAppState('active')
	await see('Do not approve this payment')
	expect(screen.queryByRole('button', { name: 'Open Orange Money' })).toBeNull()
})

test('the operator’s page can be opened and shared for as long as it lives', async () => {
	await openPending({ operator: 'orange', walletNumber: WALLETS.staysPending })
	await shop.skip(4 * MINUTE)
	await see(/If you approved it, do not pay again/)
	await findControl('Open Orange Money')
	await findControl('Send the link to whoever pays')

	await shop.skip(7 * MINUTE)
	await setAppState('active')
	await findControl('Check again')
	expect(screen.queryByRole('button', { name: 'Open Orange Money' })).toBeNull()
})

describe('while the operators do not answer', () => {
	const setReachable = (reachable) => shop.post('/demo/operators', { reachable })
	afterEach(() => setReachable(true))

	test('a payment whose page never came says so, and can be started again at once', async () => {
		const { buyer } = await openCheckout(shop, WALLETS.staysPending)
		await setReachable(false)
		await tap(PAY)
		await see('Orange Money has not answered')
		expect(screen.queryByText(/#144/)).toBeNull()

		await tap('Use another operator')
		await tap('MTN MoMo', 'radio')
		await fillWallet('05 00 00 00 03')
		await setReachable(true)
		await tap(PAY)
		await see('Confirm on your phone')
		expect((await onlyOrderOf(buyer)).payments[0].operator).toBe('mtn')
	})

	test('the end of the 30 minutes is told, and ordering again is offered only once the order is cancelled', async () => {
		const { buyer, order } = await openPending()
		await setReachable(false)
		await shop.skip(31 * MINUTE)
		await see(/The 30 minutes are over\. If you approved a payment, do not pay again/)
		expect(screen.queryByRole('button', { name: /again|another/ })).toBeNull()

		await setReachable(true)
		await shop.skip(30 * MINUTE)
		await see('This order was cancelled because it was not paid within 30 minutes.')
		await tap('Order again')
		await fillWallet('05 00 00 00 03')
		await tap(PAY)
		await see('Confirm on your phone')
		expect((await buyer.get('/orders')).items).toMatchObject([{ status: 'awaiting_payment' }, { id: order.id }])
	})
})

test('trying again in the order’s last minutes makes a new order, with time to approve', async () => {
	const { payment } = await openPending()
	await shop.decide(payment.id, 'failed')
	await shop.skip(28 * MINUTE)
	await setAppState('active')
	await see('2 min')
	await tap('Try again')
	await fillWallet('05 00 00 00 03')
	await tap(PAY)
	await see('Confirm on your phone')
	await see('30 min')
})

test('killed during a payment, the app reopens on it, and celebrates a success that came meanwhile', async () => {
	const { order, payment } = await openPending()
	await restartApp()
	await see('Confirm on your phone')
	await closeApp()
	const disk = await storedText()
	expect(disk).toContain(order.id)
	expect(disk).not.toContain(payment.id)

	await shop.decide(payment.id)
	shop.network.cut()
	await openApp()
	await see('Checking your payment')
	shop.network.restore()
	await see('100,000 FCFA received. Thank you!')
	await see('Paid in full')

	await restartApp()
	await screen.findByLabelText(/^Home, tab/)
	expect(shop.network.callsTo('POST /payments')).toEqual([])
})

test('an old link shows a past payment with its date, and does not celebrate it', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	trigger.mockClear()
	await openApp({ session: buyer, link: `payments/${order.payments[0].id}` })
	await see('Payment received')
	await see('Date')
	expect(screen.queryByTestId('success-mark', { includeHiddenElements: true })).toBeNull()
	expect(trigger).not.toHaveBeenCalled()
})

test('an operator that is newer than the app shows under the server’s name, and can be paid with', async () => {
	const rename = (text) => text.replaceAll('"mtn"', '"djamo"').replaceAll('MTN MoMo', 'Djamo')
	shop.network.rewrite({ reply: rename, request: (text) => text.replaceAll('"djamo"', '"mtn"') })
	await openCheckout(shop, '05 00 00 00 03')
	await tap('Djamo', 'radio')
	await see('From Djamo 05 00 00 00 03')
	await tap(PAY)
	await see('Djamo · •••• 0003')
	await see('Approve the payment with Djamo.')
})
