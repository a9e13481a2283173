import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { startConsoleSuite } from './testing/consoleSuite.js'

let suite, longLate, justLate, dueToday, upToDate

// Each credit owes 6 × 16,000, from a month after its delivery. The book is read on 20 March.
before(async () => {
	suite = await startConsoleSuite()
	const deliverOn = async (day) => {
		await suite.shop.moveClock(`${day}T10:00:00Z`)
		return (await suite.shop.deliveredCredit()).order
	}
	longLate = await deliverOn('2027-01-06')
	justLate = await deliverOn('2027-02-17')
	dueToday = await deliverOn('2027-02-20')
	upToDate = await deliverOn('2027-03-20')
	const cash = { amount: 2000, channel: 'cash', reference: '1' }
	await (await suite.shop.clerk()).post(`/staff/orders/${longLate.id}/direct-payments`, cash)
})

after(() => suite.stop())

/** Follows a link of the book, checks the orders that it lists and their order, and comes back. */
const follow = async (staff, link, orders) => {
	await link.click()
	await staff.row('CMD-').first().waitFor()
	assert.deepEqual(
		await staff.page.getByRole('link', { name: 'CMD-' }).allInnerTexts(),
		orders.map(({ ref }) => ref),
	)
	await staff.page.goBack()
}

test('the book is the first page, and each figure leads to its orders, longest late first', async (t) => {
	const staff = await suite.signedIn(t, '/', { role: 'clerk' })
	const link = (name, within = staff.page) => within.getByRole('link', { name })
	await follow(staff, link(/^Owed.* 382,000\sFCFA 4 credits/), [longLate, justLate, dueToday, upToDate])
	await follow(staff, link(/^Due now.* 62,000\sFCFA 3 credits/), [longLate, justLate, dueToday])
	await follow(staff, link(/^Arrears 46,000\sFCFA 2 credits/), [longLate, justLate])
	await follow(staff, link('1 to 7 days'), [justLate])
	await follow(staff, link('31 to 90 days'), [longLate])

	const today = staff.row('20 Mar 2027')
	await staff.see('by demo-clerk', today)
	await follow(staff, link(/^2,000/, today), [longLate])
	await follow(staff, link(/^24,000/, today), [upToDate])
	await follow(staff, link(/^50,000/, staff.row('All 30 days')), [upToDate, dueToday, longLate])
})

test('a list that the book opened names its filter, which can be removed', async (t) => {
	const staff = await suite.signedIn(t, '/')
	await staff.page.getByRole('link', { name: '31 to 90 days' }).click()
	await staff.see('42 days', staff.row(longLate.ref))
	await staff.press('Late by 31 to 90 days')
	await staff.row(upToDate.ref).waitFor()
})
