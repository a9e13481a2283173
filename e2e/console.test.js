import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import en from '../console/locales/en/index.js'
import fr from '../console/locales/fr/index.js'
import { buildApp } from '../server/app.js'
import { addMessage } from '../server/chat/messages.js'
import { PUBLIC_URL } from '../server/testing/liveShop.js'
import { startTestShop } from '../server/testing/testShop.js'
import { openPage } from './testing/browser.js'
import { startConsoleSuite } from './testing/consoleSuite.js'
import { addMember, MEMBER, staffOn, watchTraffic } from './testing/staff.js'

const PAGES = Object.keys(fr.resources)

const outline = (texts) =>
	typeof texts === 'string'
		? [...new Set(texts.match(/%{\w+}/g))].sort()
		: Object.entries(texts).map(([key, value]) => [key, outline(value)])

const suite = await startConsoleSuite()
after(suite.stop)
const { shop } = suite

test('has the same sentences and blanks in both languages', () => assert.deepEqual(outline(fr), outline(en)))

test('a live shop asks for a password, in French, and gets no demo request and no error', async (t) => {
	const live = await startTestShop()
	// The same shop without the demo's routes.
	const app = await buildApp(live.parts)
	const url = await app.listen({ host: '127.0.0.1', port: 0 })
	const page = await openPage(suite.browser)
	t.after(() =>
		page
			.context()
			.close()
			.then(() => app.close())
			.then(live.stop),
	)
	await addMember(live)
	// Stands in for the proxy that gives a live shop its HTTPS address.
	await page.route('**', async (route) =>
		route.fulfill({ response: await route.fetch({ url: route.request().url().replace(PUBLIC_URL, url) }) }),
	)
	await page.routeWebSocket(/socket\.io/, () => {})
	const staff = staffOn(page, PUBLIC_URL)
	const traffic = watchTraffic(page)
	await staff.open('/orders')
	await page.getByLabel('Identifiant').fill(MEMBER.username)
	await page.locator('[name=password]').fill(MEMBER.password)
	assert.equal(await staff.button('Entrer dans la démo').count(), 0)
	await staff.press('Connexion')
	await staff.see('Aucune commande.')
	await page.unrouteAll({ behavior: 'wait' })
	assert.equal(await page.getByRole('menuitem', { name: 'Démo' }).count(), 0)
	assert.deepEqual(
		traffic.paths.filter((path) => path.startsWith('/demo')),
		[],
	)
	assert.deepEqual([...traffic.complaints, ...page.errors], [])
})

test('the demo refuses a wrong password, opens with one click, and no page leaves its origin', async (t) => {
	const page = await openPage(suite.browser)
	t.after(() => page.context().close())
	const staff = staffOn(page, shop.url)
	const traffic = watchTraffic(page)
	await staff.open('/')
	await page.getByLabel('Identifiant').fill('nobody')
	await page.locator('[name=password]').fill('not the password')
	await staff.press('Connexion')
	await staff.see('L’identifiant ou le mot de passe est incorrect.')
	await staff.press('Entrer dans la démo')
	for (const name of PAGES) {
		await page.getByRole('menuitem', { name: fr.resources[name].name }).click()
		await page.getByRole('banner').getByText(fr.resources[name].name, { exact: true }).waitFor()
	}
	assert.deepEqual([...traffic.origins], [shop.url])
	assert.deepEqual(
		traffic.complaints.filter((text) => !text.includes('status of 400')),
		[],
	)
	assert.deepEqual(page.errors, [])
})

test('an action on an ended session signs out and changes nothing', async (t) => {
	const buyer = await shop.signIn()
	const order = await buyer.buy(await shop.addProduct())
	const staff = await suite.signedIn(t, `/orders/${order.id}/show`, { isStale: true })
	await staff.button('Start preparing').waitFor()
	await staff.endSession()
	await staff.press('Start preparing')
	await staff.page.waitForURL(/#\/login/)
	assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'confirmed')
})

test('the demo’s controls show the code, decide a payment and move the clock', async (t) => {
	const buyer = await shop.signIn()
	const { body: order } = await buyer.order(await shop.addProduct())
	await buyer.startPayment(order)
	const staff = await suite.signedIn(t, '/demo')
	const start = await shop.now()
	await staff.see(await shop.codeFor(buyer.phone))
	await staff.press('Succeed', staff.row(order.ref))
	await staff.row(order.ref).waitFor({ state: 'detached' })
	assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'confirmed')
	await staff.press('+ 1 day')
	await staff.see('The clock has moved.')
	assert.equal((await shop.now()).getUTCDate(), start.getUTCDate() + 1)
})

test('the demo’s controls switch an outage and the role', async (t) => {
	const staff = await suite.signedIn(t, '/demo')
	await staff.press('Start an outage')
	await staff.see('Outage:')
	assert.equal((await shop.get('/demo/state')).reachable, false)
	await staff.press('End the outage')
	await staff.see('They answer the shop.')
	await staff.press('Continue as a clerk')
	await staff.see('demo-clerk', staff.page.getByRole('banner'))
	await staff.menuItem('Settings').waitFor({ state: 'detached' })
})

test('the menu counts new orders and messages while another page is open', async (t) => {
	const buyer = await shop.signIn()
	const { orders, chats } = await (await shop.staff()).get('/staff/waiting')
	const staff = await suite.signedIn(t, '/categories')
	await staff.row('Électronique').waitFor()
	await buyer.buy(await shop.addProduct())
	await addMessage(shop.parts, buyer.user.id, 'buyer', { clientId: '1', text: 'Bonjour' })
	await staff.see(String(orders + 1), staff.menuItem('Orders'))
	await staff.see(String(chats + 1), staff.menuItem('Chat'))
})

test('an owner changes the settings, which buyers then read, and the log gives the old values', async (t) => {
	const staff = await suite.signedIn(t, '/settings')
	await staff.fill({ 'Seller’s phone': '22 00 00 01', 'Credit ceiling per buyer (FCFA)': '' })
	await staff.press('Save')
	for (const cause of [/8-digit/, /required/]) await staff.see(cause)
	await staff.fill({
		'Seller’s name': 'Maison du Froid',
		'Seller’s phone': '27.22.00.00.01',
		'Seller’s address': 'Adjamé',
		'Credit ceiling per buyer (FCFA)': '750 000',
		'Sign-in codes a day to new numbers': '2 000',
		'Oldest app version allowed': '0.2.0',
	})
	await staff.field('Give new credit to late buyers').check()
	await staff.field('Send an SMS to late buyers').uncheck()
	await staff.press('Save')
	await staff.see('Saved')
	assert.deepEqual(await (await shop.staff()).get('/staff/settings'), {
		sellerName: 'Maison du Froid',
		sellerPhone: '+2252722000001',
		sellerAddress: 'Adjamé',
		minAppVersion: '0.2.0',
		creditCeiling: 750_000,
		creditWhileLate: true,
		lateSms: false,
		dailyNewNumberCodes: 2000,
	})
	await staff.open('/audit-log')
	const entry = staff.row('demo changed the settings.')
	await staff.see('Credit ceiling per buyer (FCFA): 1,000,000 → 750,000', entry)
	await staff.see('Send an SMS to late buyers: yes → no', entry)
})
