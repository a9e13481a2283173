import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { setTimeout } from 'node:timers/promises'
import { openPhone } from './testing/browser.js'
import { buyerOn, openSignedIn } from './testing/buyer.js'
import { startBuyerSuite } from './testing/buyerSuite.js'
import { controlNetwork } from './testing/network.js'

const { browser, shop, stop } = await startBuyerSuite()
after(stop)

const BUY_BUTTONS = { cash: /^Buy cash/, credit: /^Buy on credit/ }
const PAY = /^Pay [\d,]+\sFCFA$/
// Home and Orders refresh behind the purchase, at the same moments as its own requests.
const BACKGROUND_REFRESH = /^\w+ \/(orders\?scope|products |notifications)/
const FIRST_POLL = 'GET /payments/:id #1'
const SOON = { timeout: 2000 }
const LOOK_INTERVAL = 100
const MAX_LOOKS = 600

const readOrders = async (buyer) =>
	Promise.all((await buyer.get('/orders')).items.map(({ id }) => buyer.get(`/orders/${id}`)))

const approveEveryPrompt = async (buyer) => {
	const payments = (await readOrders(buyer)).flatMap((order) => order.payments)
	for (const { id, status } of payments) if (status === 'pending') await shop.decide(id)
}

// Screens under the top one stay in the page, hidden.
const readScreen = (page) =>
	page.evaluate(() => ({
		text: document.body.innerText,
		buttons: [...document.querySelectorAll('[role="button"]:not([aria-disabled="true"])')]
			.filter((button) => button.checkVisibility({ visibilityProperty: true }))
			.map((button) => button.ariaLabel),
	}))

/** One step of a buyer who wants the product, and keeps buying it until a screen says that it is paid. */
const followScreen = async ({ page, buyer, product, mode, isSlowToApprove }) => {
	const { text, buttons } = await readScreen(page)
	if (/Paid in full|24,000 paid of 120,000/.test(text)) return 'done'
	if (text.includes('Confirm on your phone')) return isSlowToApprove() ? undefined : approveEveryPrompt(buyer)
	if (page.url().endsWith('/app/home') && text.includes('Notifications')) {
		return page.goto(`${shop.url}/app/products/${product.id}`)
	}

	const isToldPaid = /Your payment went through|You have already bought this|Payment received/.test(text)
	const wanted = isToldPaid ? [/^See my order/] : [BUY_BUTTONS[mode], PAY, /^(Continue|See the pending|Try again)/]
	const label = buttons.find((candidate) => wanted.some((pattern) => pattern.test(candidate)))
	if (!label) return undefined
	try {
		if (PAY.test(label)) await page.locator('[aria-label="MTN MoMo number"]:visible').fill('0500000003', SOON)
		await page.locator(`[role="button"][aria-label="${label}"]:visible`).click(SOON)
	} catch (error) {
		// The screen can change under the finger. The buyer then looks again.
		assert.equal(error.name, 'TimeoutError')
	}
	return undefined
}

const followScreens = async (visit, isInterrupted) => {
	for (let look = 0; look < MAX_LOOKS; look += 1) {
		if (isInterrupted() || (await followScreen(visit)) === 'done') return
		await setTimeout(LOOK_INTERVAL)
	}
	assert.fail(`The buyer is stuck on: ${await visit.page.locator('body').innerText()}`)
}

const WAYS_OUT = {
	back: (page) => page.locator(':is([aria-label="Back"], [aria-label="Close"]):visible').first().click(),
	restart: (page) => page.goto(`${shop.url}/app/`),
}

/** Buys with the network cut as planned, checks the result, and returns the requests made. */
const buy = async (mode, cut) => {
	const buyer = await shop.signIn(undefined, { fullName: 'Awa Koné', preferredOperator: 'mtn' })
	const product = await shop.addProduct()
	await buyer.address()
	const page = await openPhone(browser)
	const network = await controlNetwork(page)
	// An approval is pushed at once, so only a buyer who takes a few seconds makes the app poll.
	const needsPoll = !cut || cut.request.startsWith('GET /payments')
	const visit = {
		page,
		buyer,
		product,
		mode,
		isSlowToApprove: () => needsPoll && !network.requests.includes(FIRST_POLL),
	}
	await openSignedIn(page, shop.url, buyer, `products/${product.id}`)
	await buyerOn(page).see(product.name)
	await page.waitForLoadState('networkidle')

	network.cutAt(cut)
	await followScreens(visit, () => network.isCut)
	const wasCut = network.isCut
	if (wasCut) {
		await approveEveryPrompt(buyer)
		await WAYS_OUT[cut.wayOut](page)
		network.cutAt(null)
		network.restore()
		await page.evaluate(() => dispatchEvent(new Event('online')))
		await followScreens({ ...visit, isSlowToApprove: () => false }, () => false)
	}

	const orders = (await readOrders(buyer)).map(({ status, payments }) => [status, payments.map((paid) => paid.status)])
	assert.deepEqual(orders, [['confirmed', ['success']]])
	assert.deepEqual(page.errors, [])
	await page.context().close()
	return { requests: network.requests, wasCut }
}

describe('a purchase ends with one order and one payment, wherever the network is cut', { concurrency: 2 }, () => {
	for (const mode of Object.keys(BUY_BUTTONS)) {
		test(mode, async (t) => {
			const { requests } = await buy(mode)
			for (const call of ['POST /orders?view #1', 'POST /payments #1', FIRST_POLL])
				assert.ok(requests.includes(call), call)

			for (const request of requests.filter((name) => !BACKGROUND_REFRESH.test(name))) {
				const isRead = request.startsWith('GET')
				// A read changes nothing, so losing it and losing its reply are the same.
				for (const when of isRead ? ['before'] : ['before', 'after']) {
					for (const wayOut of Object.keys(WAYS_OUT)) {
						await t.test(`cut ${when} ${request}, then ${wayOut}`, async () => {
							const { wasCut } = await buy(mode, { request, when, wayOut })
							// The number of refreshes varies a little from one purchase to the next.
							assert.ok(wasCut || isRead, 'the network was never cut')
						})
					}
				}
			}
		})
	}
})
