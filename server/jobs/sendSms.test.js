import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { LANGUAGES } from '#rules'
import { smsTexts } from '../notifications/messages/fr.js'
import { writeSms } from '../notifications/sms.js'
import { SmsNotSent } from '../sms/errors.js'
import { CREDIT } from '../testing/driver.js'
import { startTestShop } from '../testing/testShop.js'
import { sendQueuedSms } from './sendSms.js'

const shop = await startTestShop({ now: '2027-01-06T10:00:00Z' })
after(shop.stop)

const DAILY = { frequency: 'daily', count: 30 }
const at = async (...moments) => {
	for (const moment of moments) await shop.moveClock(`2027-${moment}Z`)
}
const textsOf = async ({ phone }) => (await shop.get(`/demo/sms?phone=${encodeURIComponent(phone)}`)).messages
const timesOf = async (buyer) => (await textsOf(buyer)).map((sms) => sms.at.slice(5, 16))
const failingWith = (error) => ({ ...shop.parts, sms: { send: () => Promise.reject(error) } })

test('a late buyer gets one SMS for all credits, on the first morning and then weekly, until they pay', async () => {
	const { buyer, order, product } = await shop.deliveredCredit(DAILY)
	const other = await shop.deliver((await buyer.buy(product, { ...CREDIT, ...DAILY })).id)
	await at('01-07T23:59', '01-08T08:59')
	assert.deepEqual(await textsOf(buyer), [])
	await at('01-08T09:00', '01-08T17:00', '01-09T09:00', '01-14T17:59', '01-15T09:00')
	assert.deepEqual(await timesOf(buyer), ['01-08T09:00', '01-15T09:00'])
	assert.equal(
		(await textsOf(buyer))[0].text,
		'Petit à Petit: a payment is late. Due today: 12,800 FCFA. Pay in the app or call +225 27 00 00 00 00.',
	)
	for (const credit of [order, other]) await buyer.pay(credit, { amount: 96_000 })
	await at('01-22T09:00')
	assert.equal((await textsOf(buyer)).length, 2)
})

test('arrears that are paid before the morning get no SMS, and falling late again gets none within the week', async () => {
	const { buyer, order } = await shop.deliveredCredit(DAILY)
	await at('01-23T23:59')
	await buyer.pay(order, { amount: 3200 })
	await at('01-24T09:00', '01-25T09:00')
	await buyer.pay(order, { amount: 6400 })
	await at('01-26T09:00', '01-27T09:00', '01-31T09:00', '02-01T09:00')
	assert.deepEqual(await timesOf(buyer), ['01-25T09:00', '02-01T09:00'])
})

test('no SMS goes after 18:00, or while the owner has turned them off', async () => {
	const { buyer } = await shop.deliveredCredit(DAILY)
	const staff = await shop.staff()
	await at('02-03T18:00')
	await staff.patch('/staff/settings', { lateSms: false })
	await at('02-04T09:00')
	await staff.patch('/staff/settings', { lateSms: true })
	await at('02-05T09:00')
	assert.deepEqual(await timesOf(buyer), ['02-05T09:00'])
})

test('queued SMS outlast a dead gateway, and several processes send each once', async () => {
	const credits = await Promise.all(Array.from({ length: 6 }, () => shop.deliveredCredit(DAILY)))
	await at('02-06T23:59')
	await shop.parts.clock.set('2027-02-07T09:00:00Z')
	for (let run = 0; run < 8; run++) await sendQueuedSms(failingWith(new SmsNotSent('down')))
	await Promise.all([1, 2, 3, 4].map(() => sendQueuedSms(shop.parts)))
	for (const { buyer } of credits) assert.equal((await textsOf(buyer)).length, 1)
})

test('an SMS that may have gone is not sent again, and the others wait for the next run', async () => {
	await at('02-07T10:00')
	const credits = await Promise.all([1, 2, 3].map(() => shop.deliveredCredit(DAILY)))
	await at('02-08T17:59', '02-08T23:59')
	await shop.parts.clock.set('2027-02-09T09:00:00Z')
	await sendQueuedSms(failingWith(new Error('no answer')))
	await Promise.all([1, 2, 3, 4].map(() => sendQueuedSms(shop.parts)))
	const texts = await Promise.all(credits.map(({ buyer }) => textsOf(buyer)))
	assert.deepEqual(texts.map(({ length }) => length).sort(), [0, 1, 1])
})

test('the longest SMS of each kind is one message of the 7-bit alphabet', () => {
	const details = { amount: 2e9, balance: 2e9, ref: 'CMD-7K4M2X', sellerPhone: '+2252700000000' }
	for (const language of LANGUAGES) {
		for (const kind of Object.keys(smsTexts))
			assert.match(writeSms({ kind, details }, language), /^[ -Z_a-zéèà]{60,160}$/)
	}
})
