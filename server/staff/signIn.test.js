import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { HOUR, MINUTE } from '#rules'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'
import { addStaff, changeStaff } from './accounts.js'
import { hashPassword } from './passwords.js'

const shop = await startTestShop()
after(shop.stop)

const PASSWORD = 'un long mot de passe'
const signIn = (username, password = PASSWORD, ip = '192.0.2.1') =>
	shop.call('POST', '/staff/session', { body: { username, password }, headers: { 'x-forwarded-for': ip } })
const whoIs = (token) => shop.call('GET', '/staff/session', { token })
const passwordHash = await hashPassword(PASSWORD)

test('a staff session ends after 12 hours, or when the account is disabled', async () => {
	await addStaff(shop.parts, 'caisse', passwordHash)
	const first = await ok(signIn(' Caisse '))
	await shop.skip(11 * HOUR)
	const second = await ok(signIn('caisse'))
	assert.equal((await ok(whoIs(first.token))).username, 'caisse')
	await shop.skip(HOUR)
	await refused(whoIs(first.token), 401, 'unauthorized')
	await changeStaff(shop.parts, 'caisse', { disabledAt: new Date() })
	await refused(whoIs(second.token), 401, 'unauthorized')
	await refused(signIn('caisse'), 400, 'wrong_credentials')
})

test('tries are limited, and there is no default password', async () => {
	await addStaff(shop.parts, 'depot', passwordHash)
	for (let tries = 0; tries < 5; tries++) await refused(signIn('depot', 'wrong'), 400, 'wrong_credentials')
	await refused(signIn('depot'), 429, 'too_many_tries')
	await shop.skip(15 * MINUTE)
	await ok(signIn('depot'))
	for (const name of ['demo', 'admin']) await refused(signIn(name, name), 400, 'wrong_credentials')
})

test('one network’s guesses lock out no other, all together get thirty, and a reset clears both', async () => {
	await addStaff(shop.parts, 'gerant', passwordHash)
	const guessFiveTimes = async (ip) => {
		for (let tries = 0; tries < 5; tries++) await refused(signIn('gerant', 'wrong', ip), 400, 'wrong_credentials')
	}
	await guessFiveTimes('2001:db8::1')
	await refused(signIn('gerant', PASSWORD, '2001:db8::2'), 429, 'too_many_tries')
	await ok(signIn('gerant'))
	for (let host = 11; host <= 15; host++) await guessFiveTimes(`192.0.2.${host}`)
	await refused(signIn('gerant'), 429, 'too_many_tries')
	await changeStaff(shop.parts, 'gerant', { passwordHash: await hashPassword(PASSWORD) })
	await ok(signIn('gerant', PASSWORD, '2001:db8::1'))
})
