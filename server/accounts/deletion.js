import { after, balanceOf, DAY, HOUR, isConfirmed } from '#rules'
import { lockBuyer } from '../db/buyerLock.js'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { Refusal } from '../http/refusal.js'
import { cancelLocked } from '../orders/cancel.js'

/** The last moment for erasing a deleted account, an hour inside the promised 30 days. */
export const erasureDeadlineOf = (user) => user.deletionRequestedAt && after(user.deletionRequestedAt, 30 * DAY - HOUR)

const currentOrders = (db, userId) =>
	db.selectFrom('orders').selectAll().where('userId', '=', userId).where('inHistory', '=', false).orderBy('seq')

const openRows = (db, userId, table, status) =>
	db
		.selectFrom(`${table} as open`)
		.innerJoin('orders', 'orders.id', 'open.orderId')
		.select(['open.orderId', 'orders.ref', 'open.amount'])
		.where('orders.userId', '=', userId)
		.where('open.status', '=', status)
		.execute()

const outstandingOf = (orders) => orders.filter(isConfirmed).reduce((sum, order) => sum + balanceOf(order), 0)
const isUnderWay = (order) => isConfirmed(order) && order.status !== 'delivered'

/** What a buyer should know before deleting the account: the debt that forbids it, and what is still open. */
export const openMattersOf = async (db, userId) => {
	const orders = await currentOrders(db, userId).execute()
	return {
		outstanding: outstandingOf(orders),
		deliveries: orders.filter(isUnderWay).map(({ id, ref }) => ({ orderId: id, ref })),
		payments: await openRows(db, userId, 'payments', 'pending'),
		refunds: [...(await openRows(db, userId, 'refunds', 'owed')), ...(await openRows(db, userId, 'holds', 'held'))],
	}
}

/** Ends the sessions, cancels unpaid orders and frees the number. The erasure job does the rest. */
export const requestDeletion = (shop, userId) =>
	transact(shop, async (tx) => {
		await lockBuyer(tx.db, userId)
		const orders = await currentOrders(tx.db, userId).forNoKeyUpdate().execute()
		const outstanding = outstandingOf(orders)
		if (outstanding > 0) throw new Refusal(409, 'credit_outstanding', { outstanding })
		const user = await updateRow(tx.db, 'users', userId, { deletionRequestedAt: tx.now, pushToken: null })
		await cancelAll(
			tx,
			orders.filter((order) => !isConfirmed(order)),
		)
		await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute()
		tx.announce('signedOut', userId)
		return user
	})

// In product order, so that two of these never wait on each other's stock.
const cancelAll = async (tx, orders) => {
	for (const order of orders.sort((a, b) => a.productId.localeCompare(b.productId))) {
		await cancelLocked(tx, order, 'account_deleted')
	}
}

const erase = async (tx, userId) => {
	const { db } = tx
	await cancelAll(tx, (await currentOrders(db, userId).forNoKeyUpdate().execute()).filter(isUnderWay))
	for (const table of [
		'addresses',
		'conversations',
		'chatMessages',
		'notifications',
		'smsQueue',
		'sessions',
		'staffReasons',
	]) {
		await db.deleteFrom(table).where('userId', '=', userId).execute()
	}
	await db.updateTable('orders').set({ addressSnapshot: null, buyerName: null }).where('userId', '=', userId).execute()
	await db.updateTable('payments').set({ walletNumber: '••••' }).where('userId', '=', userId).execute()
	await updateRow(db, 'users', userId, { phone: null, fullName: '', preferredOperator: null, erasedAt: tx.now })
}

// A direct payment may yet prove mistaken, and staff then need to know whose debt came back.
const hasRecentDirectPayment = async ({ db, now }, userId) => {
	const direct = await db
		.selectFrom('directPayments')
		.innerJoin('orders', 'orders.id', 'directPayments.orderId')
		.select('directPayments.id')
		.where('userId', '=', userId)
		.where('directPayments.createdAt', '>', after(now, -30 * DAY))
		.executeTakeFirst()
	return Boolean(direct)
}

/** Erases each deleted account that has nothing open and no recent direct payment, or whose 30 days are up. */
export const eraseDeletedAccounts = async (shop) => {
	const waiting = (db) =>
		db.selectFrom('users').where('deletionRequestedAt', 'is not', null).where('erasedAt', 'is', null)
	for (const { id } of await waiting(shop.db).select('id').execute()) {
		await transact(shop, async (tx) => {
			const user = await waiting(tx.db)
				.selectAll()
				.where('id', '=', id)
				.forNoKeyUpdate()
				.skipLocked()
				.executeTakeFirst()
			if (!user) return
			// A pending payment may yet take money, which staff may have to send back by hand.
			const { deliveries, payments, refunds } = await openMattersOf(tx.db, id)
			const isOpen = deliveries.length + payments.length + refunds.length > 0 || (await hasRecentDirectPayment(tx, id))
			if (!isOpen || erasureDeadlineOf(user) <= tx.now) await erase(tx, id)
		})
	}
}
