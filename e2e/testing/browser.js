import { execFileSync } from 'node:child_process'
import { chromium } from 'playwright-core'

/** Starts the Chromium found on the PATH. */
export const launchBrowser = () =>
	chromium.launch({ executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim() })

/**
 * A page in a browser profile of its own, with Playwright's context options. `page.errors` collects uncaught
 * exceptions, which a test should find empty.
 */
export const openPage = async (browser, options) => {
	const context = await browser.newContext({ locale: 'en-GB', ...options })
	context.setDefaultTimeout(30_000)
	const page = await context.newPage()
	page.errors = []
	page.on('pageerror', (error) => page.errors.push(error))
	return page
}

/** A page the size of a small phone. */
export const openPhone = (browser, options) =>
	openPage(browser, { viewport: { width: 360, height: 640 }, hasTouch: true, ...options })
