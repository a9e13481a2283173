import assert from 'node:assert/strict'
import { sql } from 'kysely'
import { HOUR } from '#rules'
import { ok } from '../../testing/driver.js'

const MOST_ROUNDS = 60

const everyItemOf = async ({ asStaff }, path) => {
	const items = []
	for (let cursor = ''; cursor !== null;) {
		const page = await ok(asStaff('GET', path + cursor))
		items.push(...page.items)
		cursor = page.next && `?cursor=${page.next}`
	}
	return items
}

const portalShowsSent = (mock, charge, refund) =>
	mock.refunds ? mock.refunds.get(refund.id)?.status === 'SUCCESSFUL' : charge.refunded > 0

/** Staff pay the queue by hand. They look in the portal first only where the shop says that it may have gone. */
export const payQueuedRefunds = async (trial) => {
	for (const refund of await everyItemOf(trial, '/refunds')) {
		const mock = trial.mocks[refund.operator]
		const charge = mock.transactions.get(refund.transactionId)
		assert.ok(charge, `Refund ${refund.id} names no transaction that ${refund.operator} knows`)
		const hasGone = refund.queueReason === 'unconfirmed' && portalShowsSent(mock, charge, refund)
		if (!hasGone) charge.refundedByHand = (charge.refundedByHand ?? 0) + refund.amount
		await ok(trial.asStaff('POST', `/refunds/${refund.id}/sent`, { transferId: `by hand ${refund.transactionId}` }))
	}
}

/** Staff return all held money. */
export const refundHeldMoney = async (trial) => {
	for (const hold of await everyItemOf(trial, '/holds')) await ok(trial.asStaff('POST', `/holds/${hold.id}/refund`))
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
export const windDown = async (trial, runJobs = trial.runJobs) => {
	for (let round = 0; round < MOST_ROUNDS && (await hasWorkLeft(trial.shop.db)); round += 1) {
		trial.clock.advance(12 * HOUR)
		await runJobs()
		await refundHeldMoney(trial)
		await payQueuedRefunds(trial)
	}
}
