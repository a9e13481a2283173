import assert from 'node:assert/strict'
import { sql } from 'kysely'
import { DAY } from '#rules'
import { ok } from '../../testing/driver.js'
import { addTo } from './facts.js'

const MOST_ROUNDS = 60

const readWholeList = async ({ asClerk }, path) => {
	const items = []
	for (let cursor = ''; cursor !== null;) {
		const page = await ok(asClerk('GET', path + cursor))
		items.push(...page.items)
		cursor = page.next && `?cursor=${page.next}`
	}
	return items
}

/** Whether the operator's portal shows that the shop's own attempts at this refund sent the money. */
const portalShowsSent = async ({ shop, mocks }, refund, charge) => {
	const { refunds } = mocks[refund.operator]
	if (refunds) return Boolean(refunds.get(refund.id)?.isSent)
	// Wave's portal lists no id for a refund. One that the shop never attempted cannot be the one shown.
	const { tries } = await shop.db.selectFrom('refunds').select('tries').where('id', '=', refund.id).executeTakeFirst()
	return tries > 0 && charge.refunded === refund.amount
}

/** The refund of a return or of a direct payment belongs to no transaction of an operator's. */
const handBack = ({ facts }, refund) => {
	addTo(facts.handedBack, refund.orderId, refund.amount)
	const direct = refund.directPaymentId && facts.directPayments.findLast(({ id }) => id === refund.directPaymentId)
	if (direct) direct.isHandedBack = true
}

const sendToPayer = async (trial, refund) => {
	const charge = trial.mocks[refund.operator].transactions.get(refund.transactionId)
	assert.ok(charge, `Refund ${refund.id} names no transaction that ${refund.operator} knows`)
	const hasGone = refund.queueReason === 'unconfirmed' && (await portalShowsSent(trial, refund, charge))
	if (!hasGone) charge.refundedByHand = (charge.refundedByHand ?? 0) + refund.amount
}

/** Staff pay the queue by hand. They look in the portal first only where the shop says that it may have gone. */
export const payQueuedRefunds = async (trial) => {
	for (const refund of await readWholeList(trial, '/refunds')) {
		if (refund.queueReason === 'manual') handBack(trial, refund)
		else await sendToPayer(trial, refund)
		const asStaff = refund.ownerOnly ? trial.asOwner : trial.asClerk
		await ok(asStaff('POST', `/refunds/${refund.id}/sent`, { transferId: `by hand ${refund.id}` }))
	}
}

/** Staff return all held money. */
export const refundHeldMoney = async (trial) => {
	for (const hold of await readWholeList(trial, '/holds')) await ok(trial.asClerk('POST', `/holds/${hold.id}/refund`))
}

const hasWorkLeft = async (db) => {
	const { rows } = await sql`
		select exists (select from payments where next_check_at is not null)
			or exists (select from orders where status = 'awaiting_payment')
			or exists (select from refunds where status = 'owed')
			or exists (select from holds where status = 'held') as answer`.execute(db)
	return rows[0].answer
}

/** Lets days pass with healthy operators and diligent staff, until the shop has nothing left to ask or send. */
export const windDown = async (trial) => {
	for (let round = 0; round < MOST_ROUNDS && (await hasWorkLeft(trial.shop.db)); round += 1) {
		trial.clock.advance(DAY)
		await trial.runJobs()
		await refundHeldMoney(trial)
		await payQueuedRefunds(trial)
	}
}
