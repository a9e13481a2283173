import { screen, waitFor } from '@testing-library/react-native'
import { openApp, openTab, see, tap, untilPushesFlow } from '../../testing/phone'
import { DAILY, deliveredCredit, moveToDay, openOrder, rowOf } from '../../testing/purchases'
import { withShop } from '../../testing/shop'

// What the buyer sees of the things that staff do to a credit after its delivery.

const shop = withShop()
const reason = 'Vu avec le client'
const askStaff = async (path, body) => (await shop.staff()).post(`/staff/${path}`, body)

test('cash at the counter shows among the payments with its receipt, and says so once reversed', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await untilPushesFlow(await openOrder(buyer, order))
	const cash = { amount: 16_000, channel: 'cash', reference: 'CAISSE-41' }
	const { id } = await askStaff(`orders/${order.id}/direct-payments`, cash)
	await see('40,000 paid of 120,000')
	await tap(/Cash at the shop/)
	expect((await rowOf('Reference')).getByText('CAISSE-41')).toBeOnTheScreen()
	expect((await rowOf('Installment paid')).getByText('1 of 6')).toBeOnTheScreen()

	await askStaff(`direct-payments/${id}/reverse`, { reason })
	await see(/This receipt is no longer valid/)
	await tap('Back')
	await see('24,000 paid of 120,000')
	expect((await rowOf(/Cash at the shop/)).getByText('Reversed')).toBeOnTheScreen()
})

test('every direct payment can be listed, past the latest five', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	for (const amount of [501, 502, 503, 504, 505, 506]) {
		await askStaff(`orders/${order.id}/direct-payments`, { amount, channel: 'wave', reference: `T-${amount}` })
	}
	await openOrder(buyer, order)
	await tap('See all 7 payments')
	expect((await rowOf('501 FCFA')).getByText(/Wave transfer/)).toBeOnTheScreen()
})

test('what was written off never shows as paid', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await buyer.pay(order, { amount: 95_700 })
	await askStaff(`orders/${order.id}/write-off`, {})
	await openOrder(buyer, order)
	await see(/The shop gave up the rest/)
	expect((await rowOf(/^No\. 6 .* 15,700 paid$/)).getByText('Not paid')).toBeOnTheScreen()
	expect((await rowOf('Not paid, and no longer owed')).getByText('300 FCFA')).toBeOnTheScreen()
	expect(screen.getByText('119,700 paid of 120,000')).toBeOnTheScreen()
	expect(screen.queryByText(/Paid in full|Completed/)).toBeNull()
})

test('a return takes the credit off Home, and its refund can be followed', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await moveToDay(shop, order, 3)
	await untilPushesFlow(await openApp({ session: buyer }))
	await see('To pay today')
	await askStaff(`orders/${order.id}/return`, { refund: 20_000, restock: true, reason })
	await waitFor(() => expect(screen.queryByText('To pay today')).not.toBeOnTheScreen())

	await openTab('Orders')
	await tap('See History')
	await see('Refund of 20,000 FCFA on its way')
	await tap(/Returned/)
	await see(/The shop took the item back/)
	const refund = await rowOf(/^The item was returned\. From the shop/)
	expect(refund.getByText('On its way')).toBeOnTheScreen()
	expect(screen.queryByText(/Late|Upcoming|Paid in full/)).toBeNull()
})

test('an undone delivery takes away the dates and the lateness, and says why', async () => {
	const { buyer, order } = await deliveredCredit(shop, DAILY)
	await moveToDay(shop, order, 3)
	await untilPushesFlow(await openOrder(buyer, order))
	await see('2 days late')
	await askStaff(`orders/${order.id}/status`, { status: 'out_for_delivery', reason })

	await see(/marked as delivered by mistake\. Nothing is due before delivery/)
	expect(screen.getByLabelText('Delivered: not yet')).toBeOnTheScreen()
	expect(screen.queryByText(/late$|To pay today/i)).toBeNull()
})
