import { sql } from 'kysely'
import { insertRow, updateRow } from '../db/rows.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { addEntry } from './entries.js'
import { oweRefund } from './refunds.js'

// A hold is a part of an operator's transaction that no payment accounts for. Its status is one of:
// - `held`: the money waits for staff;
// - `refunded`: staff chose to send it back;
// - `short`: the shop applied or refunded this much more than the operator now states;
// - `corrected`: a later statement replaced it.
const OPENING_ENTRIES = { held: 'held', short: 'shortfall' }
const CORRECTING_ENTRIES = { held: 'hold_corrected', short: 'shortfall_corrected', refunded: 'hold_withdrawn' }

const ledgerSource = (hold) => ({ ...hold, holdId: hold.id, operatorRef: hold.transactionId ?? hold.reference })

/** Makes a `held` or `short` hold, with its ledger entry. */
export const openHold = async (tx, fields) => {
	const hold = await insertRow(tx.db, 'holds', { ...fields, createdAt: tx.now })
	await addEntry(tx, OPENING_ENTRIES[hold.status], hold.amount, ledgerSource(hold))
}

/** Takes a locked hold off the books. */
export const correctHold = async (tx, hold) => {
	await updateRow(tx.db, 'holds', hold.id, { status: 'corrected' })
	await addEntry(tx, CORRECTING_ENTRIES[hold.status], hold.amount, ledgerSource(hold))
}

/** Cancels a locked hold's refund and takes the hold off the books. Returns false if the money may already have gone. */
export const withdrawHoldRefund = async (tx, hold) => {
	const refund = await tx.db
		.updateTable('refunds')
		.set({ status: 'withdrawn', nextTryAt: null })
		.where('holdId', '=', hold.id)
		.where('status', '=', 'owed')
		.where('takenBy', 'is', null)
		.where(sql`(tries = 0 or queue_reason = 'refused')`)
		.returning('id')
		.executeTakeFirst()
	if (refund) await correctHold(tx, hold)
	return Boolean(refund)
}

/** Turns held money into a refund. */
export const refundHold = async (tx, id) => {
	const query = tx.db.selectFrom('holds').selectAll().where('id', '=', asId(id)).forNoKeyUpdate()
	const hold = found(await query.executeTakeFirst(), 'payment')
	if (hold.status !== 'held') throw new Refusal(409, 'hold_settled')
	await updateRow(tx.db, 'holds', hold.id, { status: 'refunded' })
	return oweRefund(tx, 'held', hold.amount, ledgerSource(hold))
}
