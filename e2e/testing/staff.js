import { addStaff } from '../../server/staff/accounts.js'
import { hashPassword } from '../../server/staff/passwords.js'
import { openPage } from './browser.js'

/** The account that `addMember` creates. */
export const MEMBER = { username: 'tester', password: 'a password for tests' }

/** Gives a test shop a member of staff with a password. */
export const addMember = async (shop) => addStaff(shop.parts, MEMBER.username, await hashPassword(MEMBER.password))

/** Records each URL that a page asks for, sockets included, and each error in the browser's own console. */
export const watchTraffic = (page) => {
	const traffic = { origins: new Set(), paths: [], complaints: [] }
	const note = (url) => {
		const { origin, pathname } = new URL(url.replace(/^ws/, 'http'))
		traffic.origins.add(origin)
		traffic.paths.push(pathname)
	}
	page.on('request', (request) => note(request.url()))
	page.on('websocket', (socket) => note(socket.url()))
	page.on('console', (message) => message.type() === 'error' && traffic.complaints.push(message.text()))
	return traffic
}

/** What staff do in the console of the shop at `url`. A name is an exact text or a pattern. */
export const staffOn = (page, url) => {
	const field = (label) => page.getByLabel(label, { exact: true })
	const button = (name, within = page) => within.getByRole('button', { name, exact: true })
	return {
		page,
		field,
		button,
		open: (path) => page.goto(`${url}/console/#${path}`),
		press: (name, within) => button(name, within).click(),
		row: (text) => page.getByRole('row').filter({ hasText: text }),
		see: (text, within = page) => within.getByText(text).first().waitFor(),
		tab: (name) => page.getByRole('tab', { name }).click(),
		upload: (buffer, name = 'photo.png') =>
			page.locator('input[type=file]').setInputFiles({ name, mimeType: 'image/png', buffer }),
		fill: async (values) => {
			for (const [label, text] of Object.entries(values)) await field(label).fill(text)
		},
		dialog: page.getByRole('dialog'),
		section: (name) => page.getByRole('region', { name, exact: true }),
		menuItem: (name) => page.getByRole('menuitem', { name }),
		// The next change reaches the shop, but its reply never comes back.
		loseReply: async (act) => {
			await page.route('**/staff/**', async (route) => {
				if (route.request().method() === 'GET') return route.continue()
				await route.fetch()
				return route.abort()
			})
			await act()
			await page.getByText('The shop did not answer').first().waitFor()
			await page.unrouteAll({ behavior: 'wait' })
		},
		choose: async (label, option) => {
			await page.getByRole('combobox', { name: label }).click()
			await page.getByRole('option', { name: option }).click()
		},
	}
}

/**
 * The console in a browser of its own, in English and as the demo's owner unless told otherwise. With `isStale` it
 * behaves as a tab in the background, which polls nothing and so shows what it first read.
 */
export const openConsole = async (browser, shop, { language = 'en', member, role, isStale, ...options } = {}) => {
	const session = member ? shop.post('/staff/session', member) : shop.post('/demo/staff-session', { role })
	const { token, username } = await session
	const localStorage = [
		{ name: 'staff-session', value: JSON.stringify({ token, username }) },
		{ name: 'RaStore.locale', value: JSON.stringify(language) },
	]
	const storageState = { cookies: [], origins: [{ origin: shop.url, localStorage }] }
	const page = await openPage(browser, { storageState, ...options })
	if (isStale) await page.addInitScript(() => Object.defineProperty(document, 'visibilityState', { value: 'hidden' }))
	const endSession = () => shop.call('DELETE', '/staff/session', { token })
	return { ...staffOn(page, shop.url), endSession }
}
