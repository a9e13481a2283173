import { sql } from 'kysely'
import { updateRow } from '../db/rows.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { markRefundSent } from '../ledger/refunds.js'
import { requireOwner } from './roles.js'

const lockRefund = async (db, id, staff) => {
	const query = db.selectFrom('refunds').selectAll().where('id', '=', asId(id)).forNoKeyUpdate()
	const refund = found(await query.executeTakeFirst(), 'refund')
	// Otherwise a clerk could record money that never came, cancel the order, and pay it out.
	if (refund.directPaymentId) requireOwner(staff)
	return refund
}

/** Locks a refund that staff must send, provided that nobody has it but the caller or the colleague `from`. */
const lockQueued = async (db, id, staff, from) => {
	const refund = await lockRefund(db, id, staff)
	const { status, queueReason, takenBy } = refund
	if (status !== 'owed' || !queueReason) throw new Refusal(409, 'refund_not_queued')
	if (takenBy && ![staff.username, from].includes(takenBy)) throw new Refusal(409, 'refund_taken', { takenBy })
	return refund
}

/** Makes a refund one person's to pay. To take it from a colleague, `from` must name them, so it is never by chance. */
export const takeRefund = async ({ db, now }, id, staff, from) => {
	const { username } = staff
	const refund = await lockQueued(db, id, staff, from)
	return refund.takenBy === username ? refund : updateRow(db, 'refunds', refund.id, { takenBy: username, takenAt: now })
}

/** Leaves a refund free for anyone to take. */
export const giveRefundBack = async ({ db }, id, staff) =>
	updateRow(db, 'refunds', (await lockQueued(db, id, staff)).id, { takenBy: null, takenAt: null })

// The same expression as the index `refunds_transfer`.
const comparable = (transferId) => sql`upper(regexp_replace(${transferId}, '\\s', '', 'g'))`

/** Refuses an id that another refund has, unless staff say that one transfer paid both (`isShared`). */
const requireNewTransfer = async (db, refund, { transferId, isShared }) => {
	// Two colleagues may record one id at the same moment.
	await sql`select pg_advisory_xact_lock(hashtextextended(${comparable(transferId)}, 0))`.execute(db)
	if (isShared) return
	const other = await db
		.selectFrom('refunds')
		.leftJoin('orders', 'orders.id', 'refunds.orderId')
		.select(['refunds.amount', 'orders.ref as orderRef'])
		.where(comparable(sql.ref('transferId')), '=', comparable(transferId))
		.where('refunds.id', '<>', refund.id)
		.executeTakeFirst()
	if (other) throw new Refusal(409, 'transfer_used', { field: 'transferId', ...other })
}

/** Books a refund that this member of staff sent by hand. */
export const recordTransfer = async (tx, id, staff, transfer) => {
	const refund = await lockQueued(tx.db, id, staff)
	await requireNewTransfer(tx.db, refund, transfer)
	return markRefundSent(tx, refund.id, { transferId: transfer.transferId, author: staff.username })
}

/** Replaces a mistyped transfer id. `from` is the id that staff saw, so a colleague's correction is not overwritten. */
export const correctTransfer = async ({ db }, id, staff, { from, ...transfer }) => {
	const refund = await lockRefund(db, id, staff)
	if (refund.status !== 'sent' || !refund.queueReason) throw new Refusal(409, 'refund_not_sent_by_hand')
	if (refund.transferId === transfer.transferId) return refund
	if (refund.transferId !== from) throw new Refusal(409, 'transfer_changed', { transferId: refund.transferId })
	await requireNewTransfer(db, refund, transfer)
	return updateRow(db, 'refunds', refund.id, { transferId: transfer.transferId })
}
