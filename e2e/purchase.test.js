import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY } from '#rules'
import { CREDIT } from '../server/testing/driver.js'
import { openPhone } from './testing/browser.js'
import { brokenAmountsOn, buyerOn, enlargeText, openSignedIn } from './testing/buyer.js'
import { startBuyerSuite } from './testing/buyerSuite.js'

const { browser, shop, stop } = await startBuyerSuite()
after(stop)

test('a buyer signs in, buys on credit, gets the delivery, pays 20,000 and sees 3,334 on installment 2', async () => {
	const page = await openPhone(browser)
	const { tap, fill, see, field } = buyerOn(page)
	await page.goto(`${shop.url}/app/`)

	await fill('Phone number', '07 00 00 00 01')
	await tap('Get a code')
	await see('Enter your code')
	await fill('Code', await shop.codeFor('+2250700000001'))
	await tap('Sign in')
	await fill('Full name', 'Awa Koné')
	await tap('Save')

	await see('Téléviseur 32 pouces')
	await page.goto(`${shop.url}/app/products/${(await shop.get('/products?q=Réfrigérateur 90')).items[0].id}`)
	await tap('Buy on credit')
	await tap('6 months', 'radio')
	await fill('Down payment', '20000')
	await see('6 installments, the last one 16,670')
	await tap('Continue')

	await tap('Add an address')
	const address = { Label: 'Maison', City: 'Abidjan', 'Commune or district': 'Yopougon', Landmark: 'Près du marché' }
	for (const [label, text] of Object.entries(address)) await fill(label, text)
	await tap('Save')
	assert.equal(await field('Orange Money number').inputValue(), '07 00 00 00 01')
	await fill('Orange Money number', '0788990001')
	await tap('Pay 20,000 FCFA')
	await see('20,000 paid of 120,000')

	await shop.deliver(new URL(page.url()).pathname.split('/').at(-1))
	await page.reload()
	await see(/^Delivered · /)
	await tap('Pay amount')
	await fill('Amount', '20000')
	await see('3,334 of 16,666')
	await tap('Pay 20,000 FCFA')
	await see(/^No\. 2 · .*\s3,334 paid$/)
	await see('40,000 paid of 120,000')

	assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /0788990001|••••/)
	assert.deepEqual(page.errors, [])
})

test('the real fields read keys and pasted text as people give them', async () => {
	const [product, buyer] = await Promise.all([shop.addProduct(), shop.signIn()])
	await buyer.address()
	const page = await openPhone(browser, { locale: 'fr-FR' })
	const { tap, see, field } = buyerOn(page)
	const ways = [(text) => page.keyboard.type(text), (text) => page.keyboard.insertText(text)]
	const enterEachWay = async (label, texts, check) => {
		for (const text of texts) {
			for (const enter of ways) {
				await field(label).clear()
				await enter(text)
				await check()
			}
		}
	}

	await openSignedIn(page, shop.url, buyer, `products/${product.id}/credit`)
	await tap('6 mois', 'radio')
	await enterEachWay('Acompte', ['25000', '25 000', '25.000', '25,000', '25000 FCFA', '25 000,00'], () => see('15 833'))
	await tap('Continuer')

	const wallet = 'Numéro Orange Money'
	await enterEachWay(wallet, ['07 00 00 00 01', '07.00.00.00.01', '+225 0700000001', '002250700000001'], async () =>
		assert.equal(await field(wallet).inputValue(), '07 00 00 00 01'),
	)
})

test('Wave is approved on its own page, and the app then shows the order', async () => {
	const [product, buyer] = await Promise.all([shop.addProduct(), shop.signIn()])
	const { body: order } = await buyer.order(product, CREDIT)
	const { body: payment } = await buyer.startPayment(order, { operator: 'wave' })
	const page = await openPhone(browser)
	const { tap, see } = buyerOn(page)
	await openSignedIn(page, shop.url, buyer, `payments/${payment.id}`)

	const [operatorPage] = await Promise.all([page.context().waitForEvent('page'), tap('Open Wave')])
	await operatorPage.getByRole('button', { name: /approve|approuver|valider/i }).click()
	await page.bringToFront()
	await see('24,000 paid of 120,000')

	await tap('Contact support')
	await page.waitForURL(`**/app/chat?orderRef=${order.ref}`)
})

test('in French with text at 130%, no amount of a large credit is split or runs off the screen', async () => {
	const [product, buyer] = await Promise.all([shop.addProduct({ cashPrice: 20_000_000, minDownPct: 5 }), shop.signIn()])
	const ceiling = { creditCeiling: 50_000_000, reason: 'Grossiste' }
	await (await shop.staff()).patch(`/staff/buyers/${buyer.user.id}`, ceiling)
	const { id } = await buyer.buy(product, { ...CREDIT, downPayment: 2_000_000, expectedTotal: 24_000_000 })
	await shop.deliver(id)
	await shop.skip(70 * DAY)
	const page = await openPhone(browser, { locale: 'fr-FR' })
	const screens = {
		[`products/${product.id}`]: 'Prix à crédit',
		[`products/${product.id}/credit`]: 'Vous payez',
		[`products/${product.id}/checkout?mode=cash&qty=1`]: 'À payer aujourd’hui',
		home: 'en retard',
		orders: 'Reste à payer en tout',
		[`orders/${id}`]: 'Autre montant',
		[`orders/${id}/pay`]: 'Il restera',
	}
	for (const [path, text] of Object.entries(screens)) {
		await openSignedIn(page, shop.url, buyer, path)
		await buyerOn(page).see(text)
		await enlargeText(page)
		assert.deepEqual(await brokenAmountsOn(page), [], path)
	}
})
