import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY } from '#rules'
import { CREDIT } from '../testing/driver.js'
import { startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const owner = await shop.staff()

const search = async (filters) => (await owner.get(`/staff/orders?${new URLSearchParams(filters)}`)).items
const findIds = async (filters) => (await search(filters)).map(({ id }) => id)

const product = await shop.addProduct()
const other = await (await shop.signIn()).buy(product)
const buyer = await shop.signIn('+2250511223344', { fullName: 'Marie-Ève N’Guessan Traoré' })
const address = { label: 'Maison', city: 'Abidjan', commune: 'Abobo', landmark: 'Gare', phone: '0199887766' }
const order = await buyer.buy(product, { ...CREDIT, addressId: (await buyer.post('/addresses', address)).id })
const direct = await owner.post(`/staff/orders/${order.id}/direct-payments`, {
	amount: 500,
	channel: 'orange',
	reference: 'MP270106.0915.A1',
})

test('an order is found by its reference, a name, either phone or a transfer, however it is typed', async () => {
	const code = order.ref.slice(4)
	const searches = [
		[order.ref, code.toLowerCase(), ` cmd ${code} `],
		['TRAORE', 'traore\u0301', 'eve marie', 'nguessan', "N'Guess", 'guessan', 'Marie-Eve'],
		['05 11 22 33 44', '+225 0199887766'],
		[order.payments[0].providerRef.toLowerCase(), 'mp270106. 0915.a1'],
	]
	for (const q of searches.flat()) assert.deepEqual(await findIds({ q }), [order.id], q)
})

test('half a phone number, or text that looks like search syntax, finds nothing and is not refused', async () => {
	for (const q of ['05 11', 'Traoré Koffi', "'", '%', '\\', 'a:* | b', '!&(', '☺']) {
		assert.deepEqual(await findIds({ q }), [], q)
	}
})

test('a buyer who changed their name is found by the old one and the new', async () => {
	await buyer.patch('/me', { fullName: 'Awa Bamba' })
	for (const q of ['traore', 'bamba']) assert.deepEqual(await findIds({ q }), [order.id])
})

test('rows give the commune and warn where the buyer is late on another order', async () => {
	await shop.deliver(order.id)
	await shop.skip(35 * DAY)
	const fresh = await buyer.buy(product)
	assert.deepEqual(
		(await search({})).map((row) => [row.id, row.addressSnapshot.commune, row.daysLate, row.lateElsewhere]),
		[
			[fresh.id, 'Yopougon', 0, true],
			[order.id, 'Abobo', 4, false],
			[other.id, 'Yopougon', 0, false],
		],
	)
	assert.deepEqual(await findIds({ status: 'confirmed', buyerId: buyer.user.id }), [fresh.id])
	const { otherCredits, buyer: standing } = await owner.get(`/staff/orders/${fresh.id}`)
	assert.deepEqual([otherCredits[0].arrears, standing.credit.lateOrderId], [15_500, order.id])
})

test('an order’s log has its own entries and those of its money, with old values and reasons', async () => {
	await owner.post(`/staff/direct-payments/${direct.id}/reverse`, { reason: 'Mauvaise commande' })
	const { refunds } = await owner.post(`/staff/orders/${order.id}/return`, {
		refund: 900,
		restock: true,
		reason: 'Panne',
	})
	await owner.post(`/staff/refunds/${refunds[0].id}/take`)
	await shop.setStatus(other.id, 'preparing')
	const { items } = await owner.get(`/staff/audit-log?orderId=${order.id}`)
	assert.ok(items.every((entry) => entry.order.ref === order.ref && entry.buyer.fullName === 'Awa Bamba'))
	assert.deepEqual(
		items.map(({ action, old, reason, amount, targetName }) => [action, old?.status, reason, amount, targetName]),
		[
			['refund.take', undefined, null, 900, null],
			['order.return', undefined, 'Panne', null, null],
			['directPayment.reverse', undefined, 'Mauvaise commande', 500, direct.reference],
			['order.status', 'out_for_delivery', null, null, null],
			['order.status', 'preparing', null, null, null],
			['order.status', 'confirmed', null, null, null],
			['directPayment.record', undefined, null, 500, direct.reference],
		],
	)
})

test('the log keeps the old value of each setting that changed', async () => {
	await owner.patch('/staff/settings', { creditCeiling: 500_000, lateSms: true })
	const [{ action, old, order: about }] = (await owner.get('/staff/audit-log')).items
	assert.deepEqual([action, old, about], ['settings.change', { creditCeiling: 1_000_000 }, null])
})
