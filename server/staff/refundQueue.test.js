import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { MINUTE } from '#rules'
import { ok } from '../testing/driver.js'
import { refused, startTestShop } from '../testing/testShop.js'
import { addStaff, changeStaff, openStaffSession } from './accounts.js'

const shop = await startTestShop()
after(shop.stop)
const staff = await shop.staff()

const TRANSFER = { transferId: 'MP2701.A1' }

const member = async (username) => {
	await addStaff(shop.parts, username, null)
	const { token } = await openStaffSession(shop.parts, username)
	return (move, { id }, body) => shop.call('POST', `/staff/refunds/${id}/${move}`, { token, body })
}
const caisse = await member('caisse')
const depot = await member('depot')

const owedRefund = async (wallet) => {
	const order = await (await shop.signIn()).buy(await shop.addProduct(), {}, wallet)
	return (await shop.setStatus(order.id, 'cancelled')).refunds[0]
}
const queuedRefund = async () => {
	const refund = await owedRefund({ operator: 'orange', walletNumber: '0700000003' })
	await shop.skip(MINUTE)
	return refund
}
const findHolder = async (refund) =>
	(await staff.get('/staff/refunds')).items.find(({ id }) => id === refund.id).takenBy

test('of two who take a refund at once, one gets it and the other is told who', async () => {
	const refund = await queuedRefund()
	const replies = await Promise.all([caisse('take', refund), depot('take', refund)])
	const [won, lost] = replies.sort((a, b) => a.status - b.status)
	const { takenBy } = await refused(lost, 409, 'refund_taken')
	assert.deepEqual([won.body.takenBy, await findHolder(refund)], [takenBy, takenBy])
})

test('only the one who has a refund records it or gives it back, and a repeat changes nothing', async () => {
	const refund = await queuedRefund()
	const taken = await ok(caisse('take', refund))
	await shop.skip(MINUTE)
	assert.deepEqual(await ok(caisse('take', refund)), taken)
	await refused(depot('sent', refund, TRANSFER), 409, 'refund_taken')
	await refused(depot('give-back', refund), 409, 'refund_taken')
	for (let tries = 0; tries < 2; tries++) await ok(caisse('give-back', refund))
	assert.equal(await findHolder(refund), null)
	await ok(depot('take', refund))
	assert.equal((await ok(depot('sent', refund, TRANSFER))).status, 'sent')
	for (const move of ['take', 'give-back', 'sent'])
		await refused(depot(move, refund, TRANSFER), 409, 'refund_not_queued')
})

test('a refund is taken over by naming who has it, even a disabled account, and the log says so', async () => {
	const refund = await queuedRefund()
	const absent = await member('absent')
	await ok(absent('take', refund))
	await changeStaff(shop.parts, 'absent', { disabledAt: new Date() })
	await ok(caisse('take', refund, { from: 'absent' }))
	assert.equal((await refused(depot('take', refund, { from: 'absent' }), 409, 'refund_taken')).takenBy, 'caisse')
	await ok(caisse('give-back', refund))
	const { items } = await staff.get('/staff/audit-log')
	assert.deepEqual(
		items.filter(({ target }) => target === refund.id).map(({ author, action, details }) => [author, action, details]),
		[
			['caisse', 'refund.giveBack', {}],
			['caisse', 'refund.take', { from: 'absent' }],
			['absent', 'refund.take', {}],
		],
	)
})

test('a refund that nobody took can be recorded, and one that the shop is sending cannot be taken', async () => {
	assert.equal((await ok(depot('sent', await queuedRefund(), { transferId: 'MP2701.A2' }))).status, 'sent')
	await refused(depot('take', await owedRefund()), 409, 'refund_not_queued')
	await refused(depot('take', { id: 'none' }), 404, 'not_found')
})

test('one transfer id on two refunds is refused, even at once, unless staff say that it paid both', async () => {
	const refunds = [await queuedRefund(), await queuedRefund()]
	const replies = await Promise.all([
		caisse('sent', refunds[0], { transferId: 'MP2701.B1' }),
		depot('sent', refunds[1], { transferId: 'mp 2701.b1' }),
	])
	const second = replies.findIndex(({ status }) => status !== 200)
	const { message } = await refused(replies[second], 409, 'transfer_used')
	assert.match(message, /100,000\sFCFA for CMD-/)
	await ok(depot('sent', refunds[second], { transferId: 'MP2701.B1', isShared: true }))
})

test('a mistyped transfer id is corrected in the list and the ledger’s file, and the log keeps the old one', async () => {
	const refund = await queuedRefund()
	const other = await queuedRefund()
	const correction = { from: 'MP2701.WRONG', transferId: 'MP2701.C1' }
	await refused(depot('correct', refund, correction), 409, 'refund_not_sent_by_hand')
	await ok(caisse('sent', refund, { transferId: 'MP2701.WRONG' }))
	await ok(caisse('sent', other, { transferId: 'MP2701.C2' }))
	await refused(depot('correct', refund, { ...correction, transferId: 'MP2701.C2' }), 409, 'transfer_used')
	for (let tries = 0; tries < 2; tries++) await ok(depot('correct', refund, correction))
	await refused(caisse('correct', refund, { ...correction, transferId: 'MP2701.C3' }), 409, 'transfer_changed')

	const sent = (await staff.get('/staff/refunds?scope=sent')).items.find(({ id }) => id === refund.id)
	assert.equal(sent.transferId, 'MP2701.C1')
	const csv = await staff.get('/staff/ledger.csv?from=2027-01-01&to=2027-12-31')
	assert.deepEqual([csv.includes('MP2701.C1'), csv.includes('WRONG')], [true, false])
	assert.deepEqual((await staff.get('/staff/audit-log')).items[0].details, correction)
})
