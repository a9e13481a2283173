import { sql } from 'kysely'
import { after, DAY, HOUR } from '#rules'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { cancelForDeletion, isAwaitingDelivery, selectCurrentOrders } from './deletion.js'

// An hour inside the promised 30 days.
const LONGEST_WAIT = 30 * DAY - HOUR
const DIRECT_PAYMENT_WAIT = 30 * DAY

const PERSONAL_TABLES = [
	'addresses',
	'chatMessages',
	'conversations',
	'notifications',
	'sessions',
	'smsQueue',
	'staffReasons',
]

/** The last moment for erasing a deleted account. */
export const erasureDeadlineOf = (user) => user.deletionRequestedAt && after(user.deletionRequestedAt, LONGEST_WAIT)

/**
 * Whether staff may still need to reach the buyer:
 * - a delivery or a refund is open, or money is held;
 * - a payment is pending or still asked about, so it may yet take money that must go back by hand;
 * - a direct payment is recent, so it may yet prove mistaken and bring a debt back.
 */
const isStillNeeded = (now) => sql`exists (
	select from orders where user_id = users.id and (
		status not in ('delivered', 'cancelled')
		or exists (select from refunds where order_id = orders.id and status = 'owed')
		or exists (select from holds where order_id = orders.id and status = 'held')
		or exists (select from payments where order_id = orders.id and (status = 'pending' or next_check_at is not null))
		or exists (
			select from direct_payments where order_id = orders.id and created_at > ${after(now, -DIRECT_PAYMENT_WAIT)}
		)
	)
)`

const selectErasable = (db, now) =>
	db
		.selectFrom('users')
		.select('id')
		.where('deletionRequestedAt', 'is not', null)
		.where('erasedAt', 'is', null)
		.where(sql`(deletion_requested_at <= ${after(now, -LONGEST_WAIT)} or not ${isStillNeeded(now)})`)

const eraseAccount = async (tx, userId) => {
	const { db, now } = tx
	// Another process may be erasing this account, or something may have opened since it was listed.
	if (!(await selectErasable(db, now).where('id', '=', userId).forNoKeyUpdate().skipLocked().executeTakeFirst())) return
	const orders = await selectCurrentOrders(db, userId).forNoKeyUpdate().execute()
	await cancelForDeletion(tx, orders.filter(isAwaitingDelivery))
	for (const table of PERSONAL_TABLES) await db.deleteFrom(table).where('userId', '=', userId).execute()
	await db.deleteFrom('idempotencyKeys').where('owner', '=', userId).execute()
	await db.updateTable('orders').set({ addressSnapshot: null, buyerName: null }).where('userId', '=', userId).execute()
	await db
		.updateTable('payments')
		.set({ walletNumber: '••••' })
		.where('orderId', 'in', db.selectFrom('orders').select('id').where('userId', '=', userId))
		.execute()
	await updateRow(db, 'users', userId, { phone: null, fullName: '', preferredOperator: null, erasedAt: now })
}

/** Erases each deleted account that staff no longer need to reach, or whose 30 days are up. */
export const eraseDeletedAccounts = async (shop) => {
	for (const { id } of await selectErasable(shop.db, shop.clock.now()).execute()) {
		await transact(shop, (tx) => eraseAccount(tx, id))
	}
}
