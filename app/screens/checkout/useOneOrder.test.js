import { MINUTE } from '@installment-shopping/rules'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { closeApp, findControl, see, storedText, tap } from '../../testing/phone'
import { fillWallet, onlyOrderOf, openCheckout, WALLETS } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
const PAY = 'Pay 100,000 FCFA'
const NO_ANSWER = /The shop did not answer/

const listKeysSent = (call) => shop.network.callsTo(call).map(({ headers }) => headers['idempotency-key'])

const expectOneOrderAndPayment = async (buyer) => {
	await see('Confirm on your phone')
	const { payments } = await onlyOrderOf(buyer)
	expect(payments).toHaveLength(1)
	return payments[0]
}

test('a double tap makes one order and one payment', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	const button = await findControl(PAY)
	fireEvent.press(button)
	fireEvent.press(button)
	await expectOneOrderAndPayment(buyer)
	expect(listKeysSent('POST /orders')).toHaveLength(1)
	expect(listKeysSent('POST /payments')).toHaveLength(1)
})

test('after the order’s reply is lost, a retry finds that order, even if it took the last item', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending, { stock: 1 })
	shop.network.loseReply('POST /orders')
	await tap(PAY)
	await see(NO_ANSWER)
	expect(screen.queryByText(/sold out/)).toBeNull()

	await tap('Wave', 'radio')
	await tap(PAY)
	expect((await expectOneOrderAndPayment(buyer)).operator).toBe('wave')
})

test('an edit after the order’s reply is lost replaces that order', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	shop.network.loseReply('POST /orders')
	await tap(PAY)
	await see(NO_ANSWER)
	await tap('One more')
	await tap('Pay 200,000 FCFA')
	await see('Confirm on your phone')
	expect((await buyer.get('/orders?scope=current')).items).toMatchObject([{ qty: 2 }])
})

test('a retry of an order or a payment that never arrived keeps its key', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	for (const call of ['POST /orders', 'POST /payments']) {
		shop.network.loseRequest(call)
		await tap(PAY)
		await waitFor(() => expect(listKeysSent(call)).toHaveLength(1))
		await see(NO_ANSWER)
	}
	await tap(PAY)
	await expectOneOrderAndPayment(buyer)
	for (const call of ['POST /orders', 'POST /payments']) {
		const [first, ...others] = listKeysSent(call)
		expect(others).toEqual([first])
	}
})

test('after the payment’s reply is lost, the payment is found with no further tap', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	shop.network.loseReply('POST /payments')
	await tap(PAY)
	await expectOneOrderAndPayment(buyer)
})

test('leaving after only the payment failed, then buying again, takes up the same order', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	shop.network.loseRequest('POST /payments')
	await tap(PAY)
	await see(/is reserved for you/)
	await tap('Back')

	await tap('Buy cash')
	await see(/is reserved for you/)
	await fillWallet(WALLETS.staysPending)
	await tap(PAY)
	await expectOneOrderAndPayment(buyer)
})

test('an order that lapsed while its reply was lost gives way to a new one', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	shop.network.loseReply('POST /orders')
	await tap(PAY)
	await see(NO_ANSWER)
	await shop.skip(31 * MINUTE)

	await tap(PAY)
	await see('Confirm on your phone')
	expect((await buyer.get('/orders')).items).toMatchObject([
		{ paymentCount: 1 },
		{ status: 'cancelled', paymentCount: 0 },
	])
})

test('the full wallet number is in no action, state or storage, and the disk holds no payment', async () => {
	const { buyer, store, actions } = await openCheckout(shop, WALLETS.staysPending)
	shop.network.loseRequest('POST /payments')
	await tap(PAY)
	await see(NO_ANSWER)
	await tap(PAY)
	const payment = await expectOneOrderAndPayment(buyer)
	await shop.decide(payment.id)
	await see('Paid in full')
	const memory = JSON.stringify([actions, store.getState()])
	await closeApp()
	const disk = await storedText()

	expect(shop.network.callsTo('POST /payments')[0].body).toContain('0711220003')
	expect(memory).toContain('•••• 0003')
	expect(disk).toContain((await onlyOrderOf(buyer)).ref)
	for (const text of [memory, disk]) expect(text).not.toMatch(/07\W?11\W?22\W?00\W?03/)
	for (const secret of ['••••', 'walletNumber', payment.id, buyer.token]) expect(disk).not.toContain(secret)
})
