import { screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { ok } from '../../../server/testing/driver.js'
import { closeApp, fill, openApp, see, storedText, tap } from '../../testing/phone'
import { DAILY, deliveredCredit, moveToDay, onlyOrderOf, openOrder, rowOf } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

const shop = withShop()
const share = jest.spyOn(Share, 'share').mockResolvedValue({})
const readSharedLines = () => share.mock.lastCall[0].message.replaceAll('\u00a0', ' ').split('\n')

beforeAll(async () => {
	const seller = { sellerName: 'Chez Awa', sellerAddress: 'Treichville', sellerPhone: '27 00 00 00 00' }
	await (await shop.staff()).patch('/staff/settings', seller)
})

test('a new payment offers its receipt, which is shared as text and never stored', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await openOrder(buyer, order)
	await tap('Pay amount')
	await fill('Amount', '40000')
	await tap('Pay 40,000 FCFA')
	await see('Your payment of 40,000 FCFA has arrived.')
	await tap('See the receipt')
	await see(/Chez Awa/)
	await tap('Share the receipt')

	const [{ providerRef }] = (await onlyOrderOf(buyer)).payments
	expect(readSharedLines()).toEqual([
		'Receipt: 40,000 FCFA',
		expect.stringMatching(/^Received on \d+ \w+ \d{4} at \d\d:\d\d$/),
		'For: Téléviseur test',
		`Order: ${order.ref}`,
		'Installments paid: 1 to 2 of 6',
		'Installment 3, in part: 8,000 of 16,000 FCFA',
		'Left after this payment: 56,000 FCFA',
		'Operator: Orange Money',
		'Number given: •••• 0001',
		`Transaction: ${providerRef}`,
		'Chez Awa',
		'Treichville',
		'+225 27 00 00 00 00',
	])
	await closeApp()
	expect(await storedText()).not.toContain(providerRef)
})

test('a past payment opens its receipt as it was then', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await buyer.pay(order, { amount: 16_000 })
	await openOrder(buyer, order)
	await tap(/Down payment$/)
	expect((await rowOf('Purpose')).getByText('Down payment')).toBeOnTheScreen()
	expect((await rowOf('Left after this payment')).getByText('96,000 FCFA')).toBeOnTheScreen()
})

test('a payment that has not succeeded has no receipt', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	const { id } = await ok(buyer.startPayment(order, { amount: 16_000 }))
	await openApp({ session: buyer, link: `payments/${id}/receipt` })
	await see('This could not be loaded')
	expect(screen.queryByRole('button', { name: 'Share the receipt' })).toBeNull()
})

test('a credit’s terms and standing can be shared', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await buyer.pay(order, { amount: 3200 })
	await moveToDay(shop, order, 3)
	await openOrder(buyer, order)
	await see('1 day late')
	await tap('Share this credit’s status')
	expect(readSharedLines()).toEqual(
		expect.arrayContaining([
			'1 × Téléviseur test',
			'30 daily installments of 3,200 FCFA',
			'Paid so far: 27,200 FCFA',
			'Left to pay: 92,800 FCFA',
			'To pay today: 6,400 FCFA',
			'Of which late: 3,200 FCFA',
		]),
	)
})
