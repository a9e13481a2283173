import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY } from '#rules'
import { CREDIT } from '../server/testing/driver.js'
import { orderPage, startConsoleSuite } from './testing/consoleSuite.js'

const SEARCH = 'Ref., name, phone, transaction'

const suite = await startConsoleSuite()
after(suite.stop)
const { shop } = suite

test('are found by a phone, a reference, a name or a transaction id, and by status', async (t) => {
	const product = await shop.addProduct()
	const paid = await (await shop.signIn('0701020304', { fullName: 'Aïcha Koné' })).buy(product)
	const { body: unpaid } = await (await shop.signIn()).order(product)
	const staff = await suite.signedIn(t, '/orders')
	const seeOnly = async (shown, hidden) => {
		await staff.row(shown.ref).waitFor()
		await staff.row(hidden.ref).waitFor({ state: 'detached' })
	}
	await staff.fill({ [SEARCH]: '07 01 02 03 04' })
	await seeOnly(paid, unpaid)
	await staff.fill({ [SEARCH]: unpaid.ref.toLowerCase() })
	await seeOnly(unpaid, paid)
	await staff.fill({ [SEARCH]: 'aicha' })
	await seeOnly(paid, unpaid)
	await staff.fill({ [SEARCH]: '07 01 0' })
	await staff.see('No orders.')
	assert.equal(await staff.page.getByRole('alert').count(), 0)
	await staff.fill({ [SEARCH]: paid.payments[0].providerRef })
	await seeOnly(paid, unpaid)
	await staff.fill({ [SEARCH]: '' })
	await staff.row(paid.ref).waitFor()
	await staff.choose('Status', 'Confirmed')
	await seeOnly(paid, unpaid)
})

test('cancelling names the refund first, and a failed delivery goes back to preparing', async (t) => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct(), CREDIT)
	const staff = await suite.signedIn(t, orderPage(order))
	await staff.press('Start preparing')
	await staff.press('Send out for delivery')
	await staff.button('Back to preparing').waitFor()
	assert.equal(await staff.button('Cancel order').count(), 0)
	await staff.press('Back to preparing')
	await staff.press('Yes, it is back')
	await staff.press('Cancel order')
	await staff.see(/The 24,000\sFCFA already paid will be refunded/)
	await staff.press('Yes, cancel it')
	await staff.see('Cancelled by staff.')
	assert.deepEqual(
		(await buyer.get(`/orders/${order.id}`)).refunds.map(({ amount }) => amount),
		[24_000],
	)
})

for (const width of [1280, 360]) {
	test(`a second click where “Start preparing” was does nothing, ${width} pixels wide`, async (t) => {
		const buyer = await shop.signIn()
		const order = await buyer.buy(await shop.addProduct(), CREDIT)
		const staff = await suite.signedIn(t, orderPage(order), { viewport: { width, height: 720 } })
		const box = await staff.button('Start preparing').boundingBox()
		await staff.press('Start preparing')
		await staff.button('Send out for delivery').click({ trial: true })
		assert.deepEqual(await staff.button('Start preparing').boundingBox(), box)
		await staff.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2)
		await staff.press('Cancel order')
		await staff.dialog.waitFor()
		assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'preparing')
	})
}

test('a page left open cannot move back an order that a colleague dispatched', async (t) => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct())
	const staff = await suite.signedIn(t, orderPage(order), { isStale: true })
	await staff.button('Start preparing').waitFor()
	await shop.setStatus(order.id, 'preparing')
	await shop.setStatus(order.id, 'out_for_delivery')
	await staff.press('Start preparing')
	await staff.see('This order has moved on')
	await staff.button('Back to preparing').waitFor()
	assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'out_for_delivery')
})

test('cancelling names what is paid now, and is refused if more arrives while the dialog is open', async (t) => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct(), CREDIT)
	const staff = await suite.signedIn(t, orderPage(order), { isStale: true })
	await staff.button('Cancel order').waitFor()
	await buyer.pay(order, { amount: 16_000 })
	await staff.press('Cancel order')
	assert.match(await staff.dialog.innerText(), /The 40,000\sFCFA already paid/)
	await buyer.pay(order, { amount: 16_000 })
	await staff.press('Yes, cancel it')
	await staff.see(/56,000/, staff.page.getByRole('alert'))
	assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'confirmed')
})

test('a number is a call link, and is copied without opening the order', async (t) => {
	const buyer = await shop.signIn('0505050505')
	const order = await buyer.buy(await shop.addProduct())
	const staff = await suite.signedIn(t, '/orders', { permissions: ['clipboard-read', 'clipboard-write'] })
	const link = staff.row(order.ref).getByRole('link', { name: '+225 05 05 05 05 05' })
	assert.equal(await link.getAttribute('href'), 'tel:+2250505050505')
	await staff.press(/^Copy/, staff.row(order.ref))
	await staff.see('Number copied')
	assert.equal(await staff.page.evaluate(() => navigator.clipboard.readText()), '+2250505050505')
	assert.match(staff.page.url(), /#\/orders$/)
})

test('a deleted account is flagged with its erasure date', async (t) => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct())
	await buyer.delete('/me')
	const staff = await suite.signedIn(t, orderPage(order))
	await staff.see(/deleted this account.* erased by \d Feb 2027/)
})

test('a 730-day plan opens at its oldest unpaid day, and its arrears show on the buyer’s next order', async (t) => {
	const { buyer, product, order } = await shop.deliveredCredit({ frequency: 'daily', count: 730 })
	await buyer.pay(order, { amount: 131 * 100 })
	const next = await buyer.buy(product, CREDIT)
	await shop.skip(103 * DAY)
	const staff = await suite.signedIn(t, orderPage(next))
	await staff.see(/This buyer is 262\sFCFA behind/)
	await staff.row(order.ref).click()
	await staff.see('97 to 108 of 730')
	await staff.press('Go to last page')
	await staff.see('721 to 730 of 730')

	await staff.open('/orders')
	await staff.see('Late on another credit', staff.row(next.ref))
	await staff.see('Yopougon', staff.row(next.ref))
	await staff.field('Late only').check()
	await staff.row(next.ref).waitFor({ state: 'detached' })
	assert.match(await staff.row(order.ref).innerText(), /262\sFCFA\s+2 days/)
})
