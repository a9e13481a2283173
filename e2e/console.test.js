import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'
import en from '../console/locales/en/index.js'
import fr from '../console/locales/fr/index.js'
import { buildApp } from '../server/app.js'
import { PUBLIC_URL } from '../server/testing/liveShop.js'
import { startTestShop } from '../server/testing/testShop.js'
import { openPage } from './testing/browser.js'
import { startConsoleSuite } from './testing/consoleSuite.js'
import { addMember, MEMBER, staffOn, watchTraffic } from './testing/staff.js'

const PAGES = Object.keys(fr.resources)

const outlineOf = (words) =>
	typeof words === 'string'
		? [...new Set(words.match(/%{\w+}/g))].sort()
		: Object.entries(words).map(([key, value]) => [key, outlineOf(value)])

describe('the console', () => {
	let suite, shop
	before(async () => {
		suite = await startConsoleSuite()
		shop = suite.shop
	})
	after(() => suite.stop())

	test('has the same sentences and blanks in both languages', () => assert.deepEqual(outlineOf(fr), outlineOf(en)))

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
		const [staff, traffic] = [staffOn(page, PUBLIC_URL), watchTraffic(page)]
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
		const [staff, traffic] = [staffOn(page, shop.url), watchTraffic(page)]
		await staff.open('/')
		await page.getByLabel('Identifiant').fill('nobody')
		await page.locator('[name=password]').fill('not the password')
		await staff.press('Connexion')
		await staff.see('L’identifiant ou le mot de passe est incorrect.')
		await staff.press('Entrer dans la démo')
		for (const name of PAGES) {
			await page.getByRole('menuitem', { name: fr.resources[name].name, exact: true }).click()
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
		const staff = await suite.signedIn(t, `/orders/${order.id}/show`)
		await staff.button('Start preparing').waitFor()
		await shop.call('DELETE', '/staff/session', { token: staff.token })
		await staff.press('Start preparing')
		await staff.page.waitForURL(/#\/login/)
		assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'confirmed')
	})

	test('the demo’s controls show the code, decide a payment and move the clock', async (t) => {
		const buyer = await shop.signIn()
		const { body: order } = await buyer.order(await shop.addProduct())
		await buyer.startPayment(order)
		const [staff, start] = [await suite.signedIn(t, '/demo'), await shop.now()]
		await staff.see(await shop.codeFor(buyer.phone))
		await staff.press('Succeed', staff.row(order.ref))
		await staff.row(order.ref).waitFor({ state: 'detached' })
		assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'confirmed')
		await staff.press('+ 1 day')
		await staff.see('The clock has moved.')
		assert.equal((await shop.now()).getUTCDate(), start.getUTCDate() + 1)
	})

	test('the audit log names each change and its author', async (t) => {
		await shop.addProduct({ name: 'Radio du journal' })
		const staff = await suite.signedIn(t, '/audit-log')
		assert.match(await staff.row('Radio du journal').innerText(), /demo\s+Product added/)
	})
})
