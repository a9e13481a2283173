import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { startDemo } from '../server/testing/cliProcess.js'
import { driveShop } from '../server/testing/driver.js'
import { launchBrowser, openPhone } from './testing/browser.js'
import { buyerOn, openSignedIn } from './testing/buyer.js'
import { makePicture } from './testing/consoleSuite.js'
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
