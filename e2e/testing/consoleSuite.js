import assert from 'node:assert/strict'
import sharp from 'sharp'
import { startTestShop } from '../../server/testing/testShop.js'
import { launchBrowser } from './browser.js'
import { openConsole } from './staff.js'

/** A shop and a browser for one file's tests. `signedIn` opens a console that must end its test with no crash. */
export const startConsoleSuite = async () => {
	const [shop, browser] = await Promise.all([startTestShop(), launchBrowser()])
	const signedIn = async (t, path, options) => {
		const staff = await openConsole(browser, shop, options)
		t.after(async () => {
			await staff.page.context().close()
			assert.deepEqual(staff.page.errors, [])
		})
		await staff.open(path)
		return staff
	}
	return { shop, browser, signedIn, stop: () => browser.close().then(shop.stop) }
}

/** The path of an order's page. */
export const orderPage = ({ id }) => `/orders/${id}/show`

/** A plain PNG to upload. */
export const makePicture = (background) =>
	sharp({ create: { width: 400, height: 400, channels: 3, background } })
		.png()
		.toBuffer()
