import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import { after, test } from 'node:test'
import { openPhone } from './testing/browser.js'
import { buyerOn, openSignedIn } from './testing/buyer.js'
import { startBuyerSuite } from './testing/buyerSuite.js'

const { browser, shop, stop } = await startBuyerSuite()
after(stop)

test('the script that Home waits for leaves out the form, chat and animation libraries', () => {
	const [, file] = /<script[^>]+src="\/app\/(.+?)"/.exec(readFileSync('app/dist/index.html', 'utf8'))
	const { size } = statSync(`app/dist/${file}`)
	// Joi or Gifted Chat alone would add 170 kB, and Reanimated 500 kB.
	assert.ok(size < 1_300_000, `${size} bytes: does something on Home import one of them?`)
})

test('screens that were never opened still open offline, on a first visit and on the next', async () => {
	const page = await openPhone(browser)
	const { see, tap, field } = buyerOn(page)
	await openSignedIn(page, shop.url, await shop.signIn())
	await see('Téléviseur 32 pouces')
	await page.waitForLoadState('networkidle')

	await page.context().setOffline(true)
	await tap('Account')
	await tap(/Client Test/)
	await field('Full name').waitFor()

	await page.context().setOffline(false)
	await page.goto(`${shop.url}/app/`)
	await page.context().setOffline(true)
	await tap(/Chat/, 'tab')
	await field('Message').waitFor()
	assert.deepEqual(page.errors, [])
})
