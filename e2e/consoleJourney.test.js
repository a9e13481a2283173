import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { startDemo } from '../server/testing/cliProcess.js'
import { CREDIT, driveShop } from '../server/testing/driver.js'
import { launchBrowser, openPhone } from './testing/browser.js'
import { buyerOn, openSignedIn } from './testing/buyer.js'
import { makePicture, orderPage } from './testing/consoleSuite.js'
import { openConsole } from './testing/staff.js'

let browser, demo

before(async () => {
	browser = await launchBrowser()
	demo = await startDemo()
})

after(() => Promise.all([browser.close(), demo.stop()]))

test('staff add a product, a buyer orders it, staff deliver it and answer a chat, and the buyer sees each step', async () => {
	const shop = driveShop(demo.url)
	const staff = await openConsole(browser, shop)
	await staff.open('/products/create')
	await staff.fill({
		Name: 'Radio solaire',
		'Cash price (FCFA)': '25 000',
		'Available stock': '3',
		'Credit markup (%)': '10',
		'Minimum down payment (%)': '20',
	})
	await staff.choose('Category', 'Électronique')
	await staff.upload(await makePicture('orange'))
	await staff.page.getByAltText('Picture 1').waitFor()
	await staff.press('Save')
	await staff.row('Radio solaire').waitFor()

	const account = await shop.signIn(undefined, { fullName: 'Cliente Radio' })
	const phone = await openPhone(browser)
	const buyer = buyerOn(phone)
	const [product] = (await shop.get('/products')).items
	await account.address()
	const picture = phone.waitForResponse((reply) => reply.url().includes(product.imageUrls[0]) && reply.ok())
	await openSignedIn(phone, demo.url, account)
	await picture
	await buyer.tap(/Radio solaire/)
	await buyer.tap('Buy cash')
	await buyer.tap(/^Pay 25,000/)
	await buyer.see('Paid in full')

	await staff.open('/orders')
	await staff.row('Cliente Radio').click()
	await staff.press('Start preparing')
	await buyer.see(/^Preparing · /)
	await staff.press('Send out for delivery')
	await buyer.see(/^Out for delivery · /)
	await staff.press('Mark as delivered')
	await staff.press('Yes, it is delivered')
	await buyer.see(/^Delivered · /)

	await staff.open('/chats')
	await buyer.tap('Contact support')
	await buyer.fill('Message', 'Où est la notice ?')
	await buyer.tap('Send')
	await staff.row('Cliente Radio').click()
	await staff.see('Où est la notice ?', staff.page.getByRole('log'))
	await staff.fill({ 'Your reply': 'Au fond du carton.' })
	await staff.press('Send')
	await buyer.see('Au fond du carton.')

	assert.deepEqual([...staff.page.errors, ...phone.errors], [])
})

/** A delivered credit with 96,000 left, open in the buyer's app and in the console of someone with that role. */
const openCredit = async (t, phoneNumber, role) => {
	const shop = driveShop(demo.url)
	const account = await shop.signIn(phoneNumber)
	const order = await shop.deliver((await account.buy(await shop.addProduct(), CREDIT)).id)
	const phone = await openPhone(browser)
	await openSignedIn(phone, demo.url, account, `orders/${order.id}`)
	const staff = await openConsole(browser, shop, { role })
	await staff.open(orderPage(order))
	t.after(async () => {
		await Promise.all([phone.context().close(), staff.page.context().close()])
		assert.deepEqual([...staff.page.errors, ...phone.errors], [])
	})
	const buyer = buyerOn(phone)
	await buyer.see(/96,000/)
	return { order, staff, buyer }
}

test('a clerk records cash, and the buyer sees it with its receipt', async (t) => {
	const { staff, buyer } = await openCredit(t, '+2250720000001', 'clerk')
	await staff.press('Record a payment')
	await staff.fill({ 'Amount received (FCFA)': '20 000', Reference: 'R-0042' })
	await staff.press('Record it')
	await staff.see(/Payment of 20,000\sFCFA recorded/)

	await buyer.see(/76,000/)
	await buyer.tap(/Cash at the shop/)
	await buyer.see('R-0042')
	await buyer.see('1 of 6')
	await buyer.see(/^4,000 of 16,000/)
})

test('an owner takes a return, and the buyer follows the refund until it is sent', async (t) => {
	const { order, staff, buyer } = await openCredit(t, '+2250720000002', 'owner')
	await staff.press('Take a return')
	await staff.fill({ 'Amount to refund (FCFA)': '30 000', Reason: 'Dented door' })
	await staff.choose('The goods', 'Go back in stock')
	await staff.press('Yes, take them back')
	await staff.see(/cannot be more than the 24,000/, staff.dialog)
	await staff.fill({ 'Amount to refund (FCFA)': '19 000' })
	await staff.press('Yes, take them back')
	await staff.see('The goods went back in stock.', staff.section('Log of this order'))

	await buyer.see(/^The shop took the item back/)
	await buyer.see(/19,000/)
	await buyer.see('On its way')

	await staff.page.getByRole('link', { name: 'See Refunds' }).click()
	await staff.press('Take this refund', staff.row(order.ref))
	await staff.press('Record transfer', staff.row(order.ref))
	await staff.fill({ 'Transfer id': 'MP270106.R1' })
	await staff.press('Mark as sent')
	await buyer.see('Refunded')
})
