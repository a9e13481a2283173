import assert from 'node:assert/strict'
import { test } from 'node:test'
import { inspect } from 'node:util'
import { configureKannel } from './kannel.js'
import { startKannelMock } from './testing/kannelMock.js'

const PHONE = '+2250700000001'

const bench = async (t, envOf = () => ({}), options) => {
	const mock = await startKannelMock()
	t.after(() => mock.stop())
	return { mock, ...configureKannel({ ...mock.env, ...envOf(mock) }, options) }
}

test('a text arrives whole, in UCS-2 only when the 7-bit alphabet lacks a letter', async (t) => {
	const { mock, sms } = await bench(t, ({ url }) => ({ KANNEL_FROM: 'Shop', KANNEL_URL: `${url}/cgi-bin/sendsms` }))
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

test('a failure is thrown without the number, the code or the password', async (t) => {
	const { mock, sms } = await bench(t, () => ({ KANNEL_PASSWORD: 'hunter' }))
	await assert.rejects(sms.send(PHONE, '123456'), /^OutcomeUnknown: The SMS gateway answered 403$/)
	for (const fault of ['error', 'drop']) {
		mock.failNext(fault)
		await assert.rejects(sms.send(PHONE, '123456'), (error) => !/0700000001|123456|hunter/.test(inspect(error)))
	}
})

test('a gateway that hangs is given up on', async (t) => {
	const { mock, sms } = await bench(t, undefined, { timeout: 50 })
	mock.failNext('hang')
	await assert.rejects(sms.send(PHONE, '123456'), /did not answer/)
})

test('missing settings are named', () => {
	assert.deepEqual(configureKannel({}), { sms: null, problems: [] })
	assert.deepEqual(configureKannel({ KANNEL_USERNAME: 'shop' }), {
		sms: null,
		problems: ['KANNEL_URL is required.', 'KANNEL_PASSWORD is required.'],
	})
})
