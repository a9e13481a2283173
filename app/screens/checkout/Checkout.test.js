import { screen } from '@testing-library/react-native'
import { trigger } from 'react-native-haptic-feedback'
import { fill, findControl, openApp, openTab, restartApp, see, tap, typeKeys, untilGone } from '../../testing/phone'
import { onlyOrderOf, openCheckout, openProduct, WALLET_LABEL, WALLETS } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
const PAY = 'Pay 100,000 FCFA'

const changeProduct = async ({ id }, fields) => (await shop.staff()).patch(`/staff/products/${id}`, fields)

test('acceptance check 3: a cash checkout by Orange Money confirms the order, takes one from stock and notifies', async () => {
	const { buyer, product } = await openCheckout(shop, WALLETS.succeeds)
	await tap('Orange Money', 'radio')
	await tap(PAY)

	await see('Paid in full')
	expect(screen.getByLabelText('Confirmed: reached')).toBeOnTheScreen()
	expect(trigger).toHaveBeenCalledWith('notificationSuccess')
	const order = await onlyOrderOf(buyer)
	expect(order).toMatchObject({ status: 'confirmed', payments: [{ operator: 'orange', walletNumber: '•••• 0001' }] })
	expect((await shop.get(`/products/${product.id}`)).stock).toBe(product.stock - 1)
	const [notice] = (await buyer.get('/notifications')).items
	expect(notice).toMatchObject({ type: 'order_status', orderId: order.id })
	await tap('Back')
	await openTab('Notifications')
	await see(notice.title)
})

test('the preferred operator is chosen, and the account’s number is offered only where it fits', async () => {
	const { buyer } = await openProduct(shop, {}, { fullName: 'Awa', preferredOperator: 'mtn' })
	await tap('Buy cash')
	expect(await findControl('MTN MoMo', 'radio')).toBeChecked()
	expect(screen.getByLabelText(WALLET_LABEL)).toHaveDisplayValue('')

	await tap('Wave', 'radio')
	expect(screen.getByLabelText(WALLET_LABEL).props.value.replaceAll(' ', '')).toBe(buyer.phone.slice(4))
})

test('a wallet number reads the same however it is typed or pasted', async () => {
	await openCheckout(shop, '')
	for (const text of ['0700000001', '07 00 00 00 01', '07.00.00.00.01', '+225 0700000001', '002250700000001']) {
		for (const enter of [fill, typeKeys]) {
			await enter(WALLET_LABEL, text)
			expect(screen.getByLabelText(WALLET_LABEL)).toHaveDisplayValue('07 00 00 00 01')
		}
	}
})

test('a wallet that cannot pay says why, and orders nothing', async () => {
	await openCheckout(shop, '')
	const refusals = [
		['05 00 00 00 01', 'Orange Money numbers start with 07.'],
		['07000001', /old 8-digit number/],
		['07000000012', 'The number must have 10 digits after +225.'],
	]
	for (const [text, message] of refusals) {
		await typeKeys(WALLET_LABEL, text)
		await tap(PAY)
		await see(message)
	}
	expect(shop.network.callsTo('POST /orders')).toEqual([])
})

test('a changed price is explained, and only the new one can be paid', async () => {
	const { buyer, product } = await openCheckout(shop, WALLETS.staysPending)
	await changeProduct(product, { cashPrice: 110_000 })
	await tap(PAY)

	await see('The price has changed: the total is now 110,000 FCFA instead of 100,000 FCFA.')
	expect((await buyer.get('/orders')).items).toEqual([])
	await tap('Pay 110,000 FCFA')
	await see('Confirm on your phone')
	expect((await onlyOrderOf(buyer)).cashTotal).toBe(110_000)
})

test('after a refusal, a new quantity leaves one total and no old warning', async () => {
	const { product } = await openCheckout(shop, WALLETS.staysPending)
	await changeProduct(product, { cashPrice: 25_000 })
	await tap(PAY)
	await findControl('Pay 25,000 FCFA')
	await tap('One more')
	await see('25,000 FCFA each, cash')
	await see(/the total is now 50,000 FCFA/)
	await untilGone(/total is now 25,000/)

	await changeProduct(product, { stock: 1 })
	await tap('Pay 50,000 FCFA')
	await see('Only 1 is left. Lower the quantity.')
	await tap('One fewer')
	await findControl('Pay 25,000 FCFA')
	expect(screen.queryByText(/^Only 1/)).toBeNull()
})

test('a total that no wallet can pay is refused before any order', async () => {
	await openCheckout(shop, WALLETS.succeeds, { cashPrice: 260_000 })
	for (let qty = 1; qty < 10; qty += 1) await tap('One more')
	await see('A wallet can pay at most 2,000,000 FCFA at once. Lower the quantity, or buy on credit.')
	expect(screen.getByRole('button', { name: 'Pay 2,600,000 FCFA' })).toBeDisabled()
})

test('a product that is hidden during checkout leads back to the catalogue', async () => {
	const { product } = await openCheckout(shop, WALLETS.succeeds)
	await changeProduct(product, { active: false })
	await tap(PAY)
	await see('This product is no longer on sale')
	await tap('See other products')
	await screen.findByLabelText(/^Home, tab/)
})

test('an address that is deleted during checkout gives way to another, and the buyer is told', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	const { id, city, commune, landmark, phone } = await buyer.address()
	await buyer.post('/addresses', { label: 'Boutique', city, commune, landmark, phone })
	await buyer.delete(`/addresses/${id}`)
	await tap(PAY)
	await see('The address “Maison” has been deleted. Delivery goes to “Boutique” instead.')

	await tap(PAY)
	await see('Confirm on your phone')
	expect((await onlyOrderOf(buyer)).addressSnapshot.label).toBe('Boutique')
})

test('an address that is edited elsewhere during checkout is shown before anything is paid', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	await buyer.patch(`/addresses/${(await buyer.address()).id}`, { city: 'Bouaké' })
	await tap(PAY)
	await see(/^Bouaké/)
	await see('This address has just been changed. Check it, then pay.')
	expect(shop.network.callsTo('POST /payments')).toEqual([])

	await tap(PAY)
	await see('Confirm on your phone')
	expect((await onlyOrderOf(buyer)).addressSnapshot.city).toBe('Bouaké')
})

test('a frequency that is newer than the app gets no figures, and cannot be bought', async () => {
	const { product } = await openProduct(shop)
	await restartApp({
		link: `products/${product.id}/checkout?mode=credit&qty=1&frequency=weekly&count=6&downPayment=24000`,
	})
	await see('This duration is not offered for this product.')
	expect(screen.queryByText(/6 × /)).toBeNull()
	expect(screen.getByRole('button', { name: 'Pay 24,000 FCFA' })).toBeDisabled()
})

test('Checkout names the seller', async () => {
	await (await shop.staff()).patch('/staff/settings', { sellerName: 'Boutique du Plateau' })
	await openCheckout(shop, '')
	await see(/Boutique du Plateau/)
})

test('a product that sold out meanwhile is explained, and cannot be bought', async () => {
	const { product } = await openCheckout(shop, WALLETS.succeeds)
	await changeProduct(product, { stock: 0 })
	await tap(PAY)
	await see('This product has just sold out. You have paid nothing.')
	expect(screen.getByRole('button', { name: PAY })).toBeDisabled()

	await tap('Back')
	await see('Out of stock')
	for (const name of ['Buy cash', 'Buy on credit']) expect(screen.getByRole('button', { name })).toBeDisabled()
})

test('an address added at checkout is the one delivered to, and the typed wallet stays', async () => {
	const { buyer } = await openCheckout(shop, WALLETS.staysPending)
	await tap('Change')
	await tap('Add an address')
	const address = { Label: 'Boutique', City: 'Bouaké', 'Commune or district': 'Koko', Landmark: 'Face à la gare' }
	for (const [label, text] of Object.entries(address)) await fill(label, text)
	await tap('Save')

	await see('Bouaké, Koko · Face à la gare')
	await tap('One more')
	await tap('Pay 200,000 FCFA')
	await see('Orange Money · •••• 0003')
	expect(await onlyOrderOf(buyer)).toMatchObject({ qty: 2, addressSnapshot: { city: 'Bouaké' } })
})

test('a buyer with no address is asked for one before anything can be paid', async () => {
	const product = await shop.addProduct()
	await openApp({ session: await shop.signIn(), link: `products/${product.id}` })
	await tap('Buy cash')
	await findControl('Add an address')
	expect(screen.queryByRole('button', { name: PAY })).toBeNull()
})

test('the mode can be changed at checkout, both ways', async () => {
	await openCheckout(shop, WALLETS.succeeds)
	await tap('On credit', 'radio')
	await tap('Continue')
	await findControl('Pay 24,000 FCFA')
	expect(screen.getByLabelText(WALLET_LABEL)).toHaveDisplayValue(WALLETS.succeeds)

	await tap('Cash', 'radio')
	await findControl(PAY)
})
