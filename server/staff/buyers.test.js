import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { DAY, MINUTE } from '#rules'
import { dumpAsText } from '../testing/databases.js'
import { CREDIT, ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const owner = await shop.staff()

const change = (buyer, body) =>
	owner.call('PATCH', `/staff/buyers/${buyer.user.id}`, { body: { reason: 'Pièce vérifiée', ...body } })
const signInAgain = async (phone) => {
	await shop.skip(MINUTE)
	return shop.signIn(phone, {})
}
const countOrders = async (buyer) => (await buyer.get('/orders')).items.length

test('an account moves to a new number with its orders, and the old number starts from nothing', async () => {
	const { buyer } = await shop.deliveredCredit()
	assert.equal((await ok(change(buyer, { phone: '05 44 33 22 11' }))).phone, '+2250544332211')
	await refused(buyer.call('GET', '/me'), 401, 'unauthorized')

	const moved = await signInAgain('+2250544332211')
	await ok(change(buyer, { phone: '0544332211' }))
	assert.deepEqual([moved.user.id, await countOrders(moved)], [buyer.user.id, 1])
	assert.match((await moved.get('/notifications')).items[0].body, /now uses \+225 05 44 33 22 11/)
	assert.equal(await countOrders(await signInAgain(buyer.phone)), 0)

	const { items } = await owner.get(`/staff/audit-log?buyerId=${buyer.user.id}`)
	assert.deepEqual(
		items.map(({ action, old, details, reason }) => [action, old.phone, details.phone, reason]),
		[['buyer.phone', `•••• ${buyer.phone.slice(-4)}`, '•••• 2211', 'Pièce vérifiée']],
	)
})

test('an account with no order gives way, and one with any order does not', async () => {
	const { buyer, product } = await shop.deliveredCredit()
	const taken = await shop.signIn()
	await taken.post(`/orders/${(await ok(taken.order(product))).id}/cancel`)
	await refused(change(buyer, { phone: taken.phone, creditCeiling: 5 }), 409, 'phone_in_use')
	await refused(change(buyer, { phone: '27 22 44 55 66' }), 400, 'phone_not_mobile')
	await refused(change(buyer, { phone: '0544332200', reason: '' }), 400, 'field_required')
	await refused(change(buyer, { ceiling: 0 }), 400, 'field_required')
	assert.equal((await buyer.get('/me/credit')).ceiling, 1_000_000)

	const empty = await shop.signIn()
	await ok(change(buyer, { phone: empty.phone }))
	await refused(empty.call('GET', '/me'), 401, 'unauthorized')
	assert.equal((await signInAgain(empty.phone)).user.id, buyer.user.id)
	await refused(change(empty, { creditCeiling: 0 }), 409, 'account_deleted')
})

test('of two accounts moved to one number at once, one gets it', async () => {
	const credits = [await shop.deliveredCredit(), await shop.deliveredCredit()]
	const replies = await Promise.all(credits.map(({ buyer }) => change(buyer, { phone: '0100000077' })))
	assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409])
})

test('a buyer’s own ceiling overrides the shop’s, and 0 stops only new credit', async () => {
	const { buyer, product, order } = await shop.deliveredCredit()
	assert.equal((await ok(change(buyer, { creditCeiling: '2 000 000' }))).credit.available, 1_904_000)
	await ok(change(buyer, { creditCeiling: 0 }))
	assert.match((await buyer.get('/notifications')).items[0].body, /cannot buy on credit/)
	await refused(buyer.order(product, CREDIT), 409, 'credit_ceiling')
	await buyer.buy(product)
	await buyer.pay(order, { amount: 16_000 })
	assert.equal((await ok(change(buyer, { creditCeiling: null }))).credit.ceiling, 1_000_000)
	await ok(buyer.order(product, CREDIT))
})

test('erasure waits 30 days for a direct payment, then leaves no name, number or reason anywhere', async () => {
	const first = await shop.signIn('+2250166778899', { fullName: 'Aminata Zongo' })
	const order = await shop.deliver((await first.buy(await shop.addProduct(), CREDIT)).id)
	const reason = 'Mme Zongo, 0166778899'
	await ok(change(first, { phone: '0155667788', creditCeiling: 9, reason }))
	await owner.get('/staff/orders?q=Zongo')
	const record = (reference) =>
		owner.post(`/staff/orders/${order.id}/direct-payments`, { amount: 96_000, channel: 'cash', reference })
	await owner.post(`/staff/direct-payments/${(await record('E1')).id}/reverse`, { reason })
	await record('E2')
	await shop.skip(20 * DAY)
	await (await signInAgain('+2250155667788')).delete('/me')

	const readErasure = async () => (await owner.get(`/staff/buyers/${first.user.id}`)).erasedAt
	await shop.skip(9 * DAY)
	assert.equal(await readErasure(), null)
	await shop.skip(DAY)
	assert.notEqual(await readErasure(), null)

	const { buyerName } = await owner.post(`/staff/orders/${order.id}/return`, { refund: 0, restock: false, reason })
	assert.equal(buyerName, null)
	assert.doesNotMatch(await dumpAsText(shop.db), /Zongo|166778899|155667788/i)
})
