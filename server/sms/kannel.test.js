import assert from 'node:assert/strict'
import { test } from 'node:test'
import { inspect } from 'node:util'
import { SmsNotSent } from './errors.js'
import { configureKannel } from './kannel.js'
import { startKannelMock } from './testing/kannelMock.js'

const PHONE = '+2250700000001'

const setUp = async (t, changeEnv = () => ({}), options) => {
	const mock = await startKannelMock()
	t.after(() => mock.stop())
	return { mock, ...configureKannel({ ...mock.env, ...changeEnv(mock) }, options) }
}

test('a text arrives whole, in UCS-2 only when the 7-bit alphabet lacks a letter', async (t) => {
	const { mock, sms } = await setUp(t, ({ url }) => ({ KANNEL_FROM: 'Shop', KANNEL_URL: `${url}/cgi-bin/sendsms` }))
	const texts = ['Petit à Petit : 123456 & +', 'Votre code est prêt : 654321']
	for (const text of texts) await sms.send(PHONE, text)
	assert.deepEqual(
		mock.messages.map(({ from, to, text, coding }) => [from, to, text, coding]),
		[
			['Shop', PHONE, texts[0], '0'],
			['Shop', PHONE, texts[1], '2'],
		],
	)
})

const catchFailure = (sms) => sms.send(PHONE, '123456').then(assert.fail, (error) => error)

test('only a refusal or a failure to connect counts as surely not sent, and no error quotes the request', async (t) => {
	const { mock, sms } = await setUp(t, () => ({ KANNEL_PASSWORD: 'hunter' }))
	const closed = await setUp(t)
	closed.mock.stop()
	const errors = { password: await catchFailure(sms), closed: await catchFailure(closed.sms) }
	const faults = { full: [503, 'Temporal failure, try again later.'], error: 'error_after', lost: 'lose_reply' }
	for (const [name, fault] of Object.entries(faults)) {
		mock.failNext(fault)
		errors[name] = await catchFailure(sms)
	}
	assert.deepEqual(
		Object.keys(errors).filter((name) => errors[name] instanceof SmsNotSent),
		['password', 'closed', 'full'],
	)
	assert.doesNotMatch(inspect(errors), /0700000001|123456|hunter/)
})

test('a sender made of letters holds 11, and a number 15 digits', () => {
	const env = { KANNEL_URL: 'https://sms.invalid', KANNEL_USERNAME: 'shop', KANNEL_PASSWORD: 'secret' }
	const isAccepted = (sender) => configureKannel({ ...env, KANNEL_FROM: sender }).problems.length === 0
	assert.deepEqual(['PetitAPetit', PHONE, 'Petit a Petit', 'Bouaké'].map(isAccepted), [true, true, false, false])
})

test('a gateway that hangs is given up on', async (t) => {
	const { mock, sms } = await setUp(t, undefined, { timeout: 50 })
	mock.failNext('hang')
	await assert.rejects(sms.send(PHONE, '123456'), /did not answer/)
})

test('missing settings are named', () => {
	assert.deepEqual(configureKannel({ KANNEL_USERNAME: 'shop' }), {
		sms: null,
		problems: ['KANNEL_URL is required.', 'KANNEL_PASSWORD is required.'],
	})
})
