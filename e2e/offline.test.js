import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { openPhone } from './testing/browser.js'
import { buyerOn, openSignedIn } from './testing/buyer.js'
import { startBuyerSuite } from './testing/buyerSuite.js'

const BANNER = 'You are offline. Showing saved data.'
// The page's own files stand for the installed app, so they are neither cut off nor counted.
const isData = (url) => !new URL(url).pathname.startsWith('/app/')

const { browser, shop, stop } = await startBuyerSuite()
after(stop)

const openHome = async (page) => {
	const buyer = await shop.signIn()
	await openSignedIn(page, shop.url, buyer)
	await buyerOn(page).see('Téléviseur 32 pouces')
	// The other screens are still being downloaded.
	await page.waitForLoadState('networkidle')
	return buyer
}

test('acceptance check 8: offline, Home shows cached products with the banner, and Buy is disabled', async () => {
	const page = await openPhone(browser)
	const { see, tap, control } = buyerOn(page)
	await openHome(page)

	await page.context().setOffline(true)
	await see(BANNER)
	await tap(/Téléviseur 32 pouces/)
	await see('Buying and paying need a connection.')
	for (const name of ['Buy cash', 'Buy on credit']) assert.equal(await control(name).isDisabled(), true)

	await page.context().setOffline(false)
	await tap('Buy on credit')
	await see('Continue')
	assert.deepEqual(page.errors, [])
})

test('acceptance check 10: a message sent offline is queued, delivered on reconnect, and answered', async () => {
	const page = await openPhone(browser)
	const { see, tap, fill } = buyerOn(page)
	const buyer = await openHome(page)
	await tap(/Chat/, 'tab')

	await page.context().setOffline(true)
	await see(BANNER)
	await fill('Message', 'Où est ma télé ?')
	await tap('Send')
	await see('Waiting to send')
	assert.deepEqual((await buyer.get('/chat/messages')).items, [])

	await page.context().setOffline(false)
	await see('Automatic demo reply. You wrote: “Où est ma télé ?”')
	assert.equal(await page.getByText('Waiting to send').count(), 0)
	assert.equal((await buyer.get('/chat/messages')).items.length, 2)
	assert.deepEqual(page.errors, [])
})

test('from a cold start, Home paints from the cache while no call has been answered', async () => {
	const page = await openPhone(browser)
	await openHome(page)
	await page.waitForFunction(() => localStorage.getItem('persist:shop').includes('Téléviseur 32 pouces'))

	await page.route(isData, () => {})
	await page.reload()
	await buyerOn(page).see('Téléviseur 32 pouces')
	// The banner would mean that a call had timed out first.
	assert.equal(await page.getByText(BANNER).count(), 0)
})

test('the first Home takes under 300 kB with its pictures', async (t) => {
	const page = await openPhone(browser)
	const sizes = []
	page.on('requestfinished', (request) => isData(request.url()) && sizes.push(request.sizes()))
	await openHome(page)
	await page.waitForLoadState('networkidle')
	// A size asked for later would be refused once the browser closes, and fail the whole file.
	page.removeAllListeners('requestfinished')

	const bytes = (await Promise.all(sizes)).flatMap(Object.values).reduce((sum, size) => sum + size)
	t.diagnostic(`${bytes} bytes in ${sizes.length} calls, headers included`)
	assert.ok((await page.locator('img[src*="/media/"]').count()) > 2)
	assert.ok(bytes < 300_000, `${bytes} bytes`)
})
