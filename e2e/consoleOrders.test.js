import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'
import { DAY } from '#rules'
import { CREDIT } from '../server/testing/driver.js'
import { startConsoleSuite } from './testing/consoleSuite.js'

describe('orders in the console', () => {
	let suite, shop
	before(async () => {
		suite = await startConsoleSuite()
		shop = suite.shop
	})
	after(() => suite.stop())

	const pathOf = ({ id }) => `/orders/${id}/show`

	test('are found by a phone or a reference as typed, and by status', async (t) => {
		const product = await shop.addProduct()
		const paid = await (await shop.signIn('0701020304')).buy(product)
		const { body: unpaid } = await (await shop.signIn()).order(product)
		const staff = await suite.signedIn(t, '/orders')
		const seeOnly = async (shown, hidden) => {
			await staff.row(shown.ref).waitFor()
			await staff.row(hidden.ref).waitFor({ state: 'detached' })
		}
		await staff.fill({ 'Reference or phone': '07 01 02 03 04' })
		await seeOnly(paid, unpaid)
		await staff.fill({ 'Reference or phone': unpaid.ref.toLowerCase() })
		await seeOnly(unpaid, paid)
		await staff.fill({ 'Reference or phone': '01020304' })
		await staff.see(/8.digit/)
		await staff.fill({ 'Reference or phone': '' })
		await staff.row(paid.ref).waitFor()
		await staff.choose('Status', 'Confirmed')
		await seeOnly(paid, unpaid)
	})

	test('cancelling names the refund first, and a failed delivery goes back to preparing', async (t) => {
		const buyer = await shop.signIn()
		const order = await buyer.buy(await shop.addProduct(), CREDIT)
		const staff = await suite.signedIn(t, pathOf(order))
		await staff.press('Start preparing')
		await staff.press('Send out for delivery')
		await staff.button('Back to preparing').waitFor()
		assert.equal(await staff.button('Cancel order').count(), 0)
		await staff.press('Back to preparing')
		await staff.press('Cancel order')
		await staff.see(/The 24,000\sFCFA already paid will be refunded/)
		await staff.press('Yes, cancel it')
		await staff.see('Cancelled by staff.')
		assert.deepEqual(
			(await buyer.get(`/orders/${order.id}`)).refunds.map(({ amount }) => amount),
			[24_000],
		)
	})

	test('only a balance under 500 can be written off', async (t) => {
		const { buyer, order, read } = await shop.deliveredCredit()
		const staff = await suite.signedIn(t, pathOf(order))
		await staff.see('Schedule: 0 of 6 paid')
		assert.equal(await staff.button(/^Write off/).count(), 0)
		await buyer.pay(order, { amount: 95_700 })
		await staff.page.reload()
		await staff.press(/^Write off 300\sFCFA/)
		await staff.press('Yes, write it off')
		await staff.see('The credit is completed.')
		assert.equal((await read()).writtenOff, 300)
	})

	test('a deleted account is flagged with its erasure date', async (t) => {
		const buyer = await shop.signIn()
		const order = await buyer.buy(await shop.addProduct())
		await buyer.delete('/me')
		const staff = await suite.signedIn(t, pathOf(order))
		await staff.see(/deleted this account.* erased by \d Feb 2027/)
	})

	test('a 730-day plan opens at its oldest unpaid day, and its arrears show on the buyer’s next order', async (t) => {
		const { buyer, product, order } = await shop.deliveredCredit({ frequency: 'daily', count: 730 })
		await buyer.pay(order, { amount: 131 * 100 })
		await shop.skip(103 * DAY)
		const next = await buyer.buy(product, CREDIT)
		const staff = await suite.signedIn(t, pathOf(next))
		await staff.see(/This buyer is 262\sFCFA behind/)
		await staff.row(order.ref).click()
		await staff.see('97 to 108 of 730')
		await staff.press('Go to last page')
		await staff.see('721 to 730 of 730')

		await staff.open('/orders')
		await staff.row(next.ref).waitFor()
		await staff.field('Late only').check()
		await staff.row(next.ref).waitFor({ state: 'detached' })
		assert.match(await staff.row(order.ref).innerText(), /262\sFCFA/)
	})
})
