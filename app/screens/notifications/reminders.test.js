import { after, DAY, LIMITS, MINUTE, reminderMomentOf, SECOND, toEpochMs } from '@installment-shopping/rules'
import { screen, waitFor } from '@testing-library/react-native'
import {
	afterAlerts,
	closeApp,
	openApp,
	openTab,
	restartApp,
	see,
	setAppState,
	tap,
	untilPushesFlow,
} from '../../testing/phone'
import { deliveredCredit } from '../../testing/purchases'
import { withShop } from '../../testing/shop'
import { fireAlert, tray } from '../../testing/tray'

const shop = withShop()

const reminderTag = (order, index) => `reminder:${order.id}:${index}`
const reminderTime = (order, index) => reminderMomentOf(order.installments[index - 1].dueDate, order.frequency)
const shownWith = (tag) => tray.shown.filter(({ id }) => id === tag)

const untilWaiting = (order, first, count) =>
	waitFor(() =>
		expect(new Set(tray.waiting.keys())).toEqual(
			new Set(Array.from({ length: count }, (_, n) => reminderTag(order, first + n))),
		),
	)

// A push refreshes the inbox, so its row proves that the push has come.
const serverReminds = async (order) => {
	await openTab('Notifications')
	await shop.moveClock(after(reminderTime(order, 1), MINUTE))
	await see('Installment due')
	await afterAlerts(() => {})
}

test('the next 30 reminders wait on the phone without amounts, and follow payments and the toggle', async () => {
	await shop.skip(90 * MINUTE)
	const { buyer, order } = await deliveredCredit(shop, { frequency: 'daily', count: 365 })
	await untilPushesFlow(await openApp({ session: buyer, link: 'account/notifications' }))
	await untilWaiting(order, 1, 30)

	// The shop's clock is ahead of the phone's, and the alarm allows for it.
	const waitInShop = toEpochMs(reminderTime(order, 1)) - (await shop.now())
	const timeError = ({ trigger }) => Math.abs(trigger.timestamp - Date.now() - waitInShop)
	await waitFor(() => expect(timeError(tray.waiting.get(reminderTag(order, 1)))).toBeLessThan(60 * SECOND))
	expect(tray.waiting.get(reminderTag(order, 1)).notification.body).toMatch(
		/^An installment of CMD-\w+ is due on \d+ \w+ \d+\.$/,
	)

	await buyer.pay(order, { amount: 2 * order.installments[0].amount })
	await untilWaiting(order, 3, 30)

	await tap('Reminders', 'switch')
	await untilWaiting(order, 0, 0)
	await screen.findByRole('switch', { name: 'Reminders', checked: false })
	await tap('Reminders', 'switch')
	await untilWaiting(order, 3, 30)
})

test('a credit beyond the first page of orders is reminded too, and still after a start offline', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	const product = await shop.addProduct({ stock: LIMITS.pageSize })
	for (let bought = 0; bought < LIMITS.pageSize; bought += 1) {
		// A buyer may start only so many payments in a row.
		await shop.skip(20 * MINUTE)
		await buyer.buy(product)
	}
	await openApp({ session: buyer })
	await untilWaiting(order, 1, 6)

	shop.network.cut()
	await restartApp()
	await see(/You are offline/)
	await afterAlerts(() => {})
	expect(tray.waiting.size).toBe(6)
})

test('a reminder that the phone has shown is not shown again by the push, even after a restart', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await openApp({ session: buyer })
	await untilWaiting(order, 1, 6)
	await afterAlerts(() => fireAlert(reminderTag(order, 1)))

	await untilPushesFlow(await restartApp())
	await serverReminds(order)
	expect(shownWith(reminderTag(order, 1))).toHaveLength(1)
	await untilWaiting(order, 2, 5)
})

test('a push that comes first takes the place of the phone’s reminder', async () => {
	const { buyer, order } = await deliveredCredit(shop)
	await untilPushesFlow(await openApp({ session: buyer }))
	await untilWaiting(order, 1, 6)

	await serverReminds(order)
	setAppState('active')
	expect(shownWith(reminderTag(order, 1))).toMatchObject([{ body: expect.stringContaining('16,000') }])
	await untilWaiting(order, 2, 5)
})

describe('after the owner corrects an order', () => {
	const correct = async (order, action, body) =>
		(await shop.staff()).post(`/staff/orders/${order.id}/${action}`, { reason: 'Erreur de saisie', ...body })
	const undoDelivery = (order) => correct(order, 'status', { status: 'out_for_delivery' })

	test.each([
		['a write-off', (order) => correct(order, 'write-off')],
		['a return', (order) => correct(order, 'return', { refund: 0, restock: true })],
		['an undone delivery', undoDelivery],
	])('%s ends the phone’s reminders', async (name, act) => {
		const { buyer, order } = await deliveredCredit(shop)
		await untilPushesFlow(await openApp({ session: buyer }))
		await untilWaiting(order, 1, 6)
		await act(order)
		await untilWaiting(order, 0, 0)
	})

	test('a delivery made again while the app was closed is reminded anew, even if its first reminder had shown', async () => {
		const { buyer, order } = await deliveredCredit(shop)
		await openApp({ session: buyer })
		await untilWaiting(order, 1, 6)
		await closeApp()
		fireAlert(reminderTag(order, 1))
		await undoDelivery(order)
		await shop.skip(5 * DAY)
		await shop.setStatus(order.id, 'delivered')

		await openApp()
		await untilWaiting(order, 1, 6)
	})
})
