import { balanceOf, isConfirmed } from '#rules'
import { lockBuyer } from '../db/buyerLock.js'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { Refusal } from '../http/refusal.js'
import { cancelLocked } from '../orders/cancel.js'

/** The query for a buyer's orders that are not yet in History. */
export const selectCurrentOrders = (db, userId) =>
	db.selectFrom('orders').selectAll().where('userId', '=', userId).where('inHistory', '=', false).orderBy('seq')

/** Whether an order is paid for and not yet delivered. */
export const isAwaitingDelivery = (order) => isConfirmed(order) && order.status !== 'delivered'

const sumOutstanding = (orders) => orders.filter(isConfirmed).reduce((sum, order) => sum + balanceOf(order), 0)

const listWithStatus = (db, userId, table, status) =>
	db
		.selectFrom(`${table} as item`)
		.innerJoin('orders', 'orders.id', 'item.orderId')
		.select(['item.orderId', 'orders.ref', 'item.amount'])
		.where('orders.userId', '=', userId)
		.where('item.status', '=', status)
		.execute()

/** What a buyer should know before deleting the account: the debt that forbids it, and what is still open. */
export const previewDeletion = async (db, userId) => {
	const orders = await selectCurrentOrders(db, userId).execute()
	const refunds = await listWithStatus(db, userId, 'refunds', 'owed')
	const holds = await listWithStatus(db, userId, 'holds', 'held')
	return {
		outstanding: sumOutstanding(orders),
		deliveries: orders.filter(isAwaitingDelivery).map(({ id, ref }) => ({ orderId: id, ref })),
		payments: await listWithStatus(db, userId, 'payments', 'pending'),
		refunds: [...refunds, ...holds],
	}
}

/** Cancels locked orders. Their products are always locked in the order of their ids, so that none can deadlock. */
export const cancelForDeletion = async (tx, orders) => {
	for (const order of orders.toSorted((a, b) => a.productId.localeCompare(b.productId))) {
		await cancelLocked(tx, order, 'account_deleted')
	}
}

/** Ends the sessions, cancels unpaid orders and frees the number. The erasure job does the rest. */
export const requestDeletion = (shop, userId) =>
	transact(shop, async (tx) => {
		await lockBuyer(tx.db, userId)
		const orders = await selectCurrentOrders(tx.db, userId).forNoKeyUpdate().execute()
		const outstanding = sumOutstanding(orders)
		if (outstanding > 0) throw new Refusal(409, 'credit_outstanding', { outstanding })
		const user = await updateRow(tx.db, 'users', userId, { deletionRequestedAt: tx.now })
		const unpaid = orders.filter((order) => !isConfirmed(order))
		await cancelForDeletion(tx, unpaid)
		await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute()
		tx.announce('signedOut', userId)
		return user
	})
