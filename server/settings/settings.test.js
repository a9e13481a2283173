import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

test('buyers read the seller that staff saved, and none of the other settings', async () => {
	const seller = { sellerName: 'Maison du Froid', sellerAddress: 'Adjamé, Abidjan', minAppVersion: '0.3.0' }
	const saved = await staff.patch('/staff/settings', { ...seller, sellerPhone: '27.22.00.00.01', lateSms: false })
	assert.deepEqual(await shop.get('/shop'), { ...seller, sellerPhone: '+2252722000001' })
	assert.deepEqual([saved.lateSms, saved.creditCeiling, saved.creditWhileLate], [false, 1_000_000, false])
	assert.deepEqual(await staff.patch('/staff/settings', {}), saved)
})

test('a bad setting is refused by name, and changes nothing', async () => {
	const before = await staff.get('/staff/settings')
	for (const [change, code] of [
		[{ minAppVersion: '3' }, 'version_format'],
		[{ sellerPhone: '22 00 00 01' }, 'phone_old_format'],
		[{ creditCeiling: '25,5' }, 'amount_not_whole'],
	]) {
		await refused(staff.call('PATCH', '/staff/settings', { body: { sellerName: 'Autre', ...change } }), 400, code)
	}
	assert.deepEqual(await staff.get('/staff/settings'), before)
})
