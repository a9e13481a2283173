import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { openPhone } from './testing/browser.js'
import { brokenAmountsOn, buyerOn, enlargeText, openSignedIn } from './testing/buyer.js'
import { startBuyerSuite } from './testing/buyerSuite.js'
import { setUpTrader, TRADER_DEMO } from './testing/trader.js'

const { browser, shop, stop } = await startBuyerSuite(TRADER_DEMO)
after(stop)
const { buyer, freezer } = await setUpTrader(shop, '+2250707110001')

test('in French with large text, no amount is cut on the screens that say what is due', async () => {
	const page = await openPhone(browser, { locale: 'fr-FR' })
	const [{ id }] = (await buyer.get(`/orders/${freezer.id}`)).payments
	const screens = {
		home: 'À payer aujourd’hui',
		orders: 'Reste à payer en tout',
		[`orders/${freezer.id}`]: 'Reçu',
		[`orders/${freezer.id}/pay`]: 'Il restera',
		[`payments/${id}/receipt`]: 'Reste après ce paiement',
	}
	for (const [path, text] of Object.entries(screens)) {
		await openSignedIn(page, shop.url, buyer, path)
		await buyerOn(page).see(text)
		await enlargeText(page)
		assert.deepEqual(await brokenAmountsOn(page), [], path)
	}
	await page.context().close()
})

test('a buyer with three credits pays what Home asks, shares a receipt, and is not late the next morning', async () => {
	const page = await openPhone(browser, { permissions: ['clipboard-read', 'clipboard-write'] })
	const { tap, see, control } = buyerOn(page)
	const seeAmount = (amount) => page.getByLabel(`${amount} FCFA`, { exact: true }).filter({ visible: true }).waitFor()
	await openSignedIn(page, shop.url, buyer)
	await seeAmount('18,800')
	assert.equal(await page.getByRole('button', { name: /^Pay .* for / }).count(), 2)

	await tap(/^Pay 2,800\sFCFA for Congélateur/)
	await tap('Pay 2,800 FCFA')
	await see('Your payment of 2,800 FCFA has arrived.')
	await tap('See the receipt')
	await tap('Share the receipt')
	await see('Text copied')
	const shared = (await page.evaluate(() => navigator.clipboard.readText())).replaceAll('\u00a0', ' ').split('\n')
	const [{ providerRef }] = (await buyer.get(`/orders/${freezer.id}`)).payments
	const facts = ['Installments paid: 32 to 35 of 180', 'Left after this payment: 101,500 FCFA']
	for (const line of ['Receipt: 2,800 FCFA', ...facts, `Transaction: ${providerRef}`]) {
		assert.ok(shared.includes(line), line)
	}

	await tap('Back')
	await tap('Back')
	await seeAmount('16,000')
	await tap(/^Pay 16,000\sFCFA for Téléviseur/)
	await tap('Pay 16,000 FCFA')
	await see('Your payment of 16,000 FCFA has arrived.')
	await tap('Back')
	await see('Next: 700 FCFA on 13 May')

	await shop.moveClock('2027-05-13T08:30:00Z')
	await page.reload()
	await seeAmount('700')
	await control(/^Pay 700\sFCFA for Congélateur/).waitFor()
	assert.equal(await page.getByText('late', { exact: true }).count(), 0)
	const { items } = await buyer.get('/orders')
	assert.deepEqual(
		items.map(({ creditStatus }) => creditStatus),
		['active', 'active', 'active'],
	)
	assert.deepEqual(page.errors, [])
})
