import { updateRow } from '../db/rows.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { markRefundSent } from '../ledger/refunds.js'

/** Locks a refund that staff must send, provided that nobody has it but one of those names. */
const lockQueued = async (db, id, names) => {
	const query = db.selectFrom('refunds').selectAll().where('id', '=', asId(id)).forNoKeyUpdate()
	const refund = found(await query.executeTakeFirst(), 'refund')
	const { status, queueReason, takenBy } = refund
	if (status !== 'owed' || !queueReason) throw new Refusal(409, 'refund_not_queued')
	if (takenBy && !names.includes(takenBy)) throw new Refusal(409, 'refund_taken', { takenBy })
	return refund
}

/** Makes a refund one person's to pay. To take it from a colleague, `from` must name them, so it is never by chance. */
export const takeRefund = async ({ db, now }, id, username, from) => {
	const refund = await lockQueued(db, id, [username, from])
	return refund.takenBy === username ? refund : updateRow(db, 'refunds', refund.id, { takenBy: username, takenAt: now })
}

/** Leaves a refund free for anyone to take. */
export const giveRefundBack = async ({ db }, id, username) =>
	updateRow(db, 'refunds', (await lockQueued(db, id, [username])).id, { takenBy: null, takenAt: null })

/** Books a refund that this member of staff sent by hand. */
export const recordTransfer = async (tx, id, username, transferId) =>
	markRefundSent(tx, (await lockQueued(tx.db, id, [username])).id, { transferId })
