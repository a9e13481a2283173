import { balanceOf, isBilling, isSmallWriteOff, returnSchema, statusChangeSchema, writeOffSchema } from '#rules'
import { transact } from '../db/transaction.js'
import { found, Refusal } from '../http/refusal.js'
import { page, routeSchema } from '../http/schemas.js'
import { takeReturn, writeOffBalance } from '../orders/closing.js'
import { moveOrder, undoDelivery } from '../orders/delivery.js'
import { checkAmountsSeen, lockOrder, orderQuery } from '../orders/store.js'
import { logAction } from './auditLog.js'
import { lockUsers } from './buyers.js'
import { orderListQuery } from './orderFilters.js'
import { readStaffOrder, searchOrders, staffOrderDetailReplySchema, staffOrderReplySchema } from './orderSearch.js'
import { ownerOnly, requireOwner } from './roles.js'

const requireOwnerWithReason = (staff, reason) => {
	requireOwner(staff)
	if (!reason) throw new Refusal(400, 'field_required', { field: 'reason' })
}

// Each action gets the locked order and its buyer. It returns its log entry, or null when it changed nothing.

const changeStatus = async (tx, { order, staff, body }) => {
	const { status, from, reason } = body
	if (order.status === status) return null
	if (from && order.status !== from) throw new Refusal(409, 'order_moved', { status: order.status })
	checkAmountsSeen(order, body)
	if (order.status === 'delivered' && status === 'out_for_delivery') {
		requireOwnerWithReason(staff, reason)
		await undoDelivery(tx, order)
		return { action: 'order.undoDelivery', details: { status }, old: { deliveredOn: order.deliveredOn } }
	}
	await moveOrder(tx, order, status)
	const refund = status === 'cancelled' ? order.paidTotal : undefined
	return { action: 'order.status', details: { status, refund }, old: { status: order.status } }
}

const writeOff = async (tx, { order, buyer, staff, body }) => {
	const isSmall = isSmallWriteOff(order)
	if (isBilling(order)) checkAmountsSeen(order, body)
	if (!isSmall) requireOwnerWithReason(staff, body.reason)
	await writeOffBalance(tx, order, { author: staff.username })
	const old = isSmall ? undefined : { creditCeiling: buyer.creditCeiling }
	return { action: 'order.writeOff', details: { amount: balanceOf(order) }, old }
}

const takeBack = async (tx, { order, staff, body }) => {
	const { refund, restock } = body
	checkAmountsSeen(order, body)
	await takeReturn(tx, order, { refund, restock, author: staff.username })
	return { action: 'order.return', details: { refund, restock, balance: balanceOf(order) } }
}

/** Finding orders, moving them along and closing them. */
export const orderRoutes = async (app, { shop }) => {
	const handle =
		(action) =>
		({ params, staff, body }) =>
			transact(shop, async (tx) => {
				const { userId } = found(await orderQuery(tx.db, { id: params.id }).executeTakeFirst(), 'order')
				const [buyer] = await lockUsers(tx.db, [userId])
				const order = await lockOrder(tx.db, params.id)
				const entry = await action(tx, { order, buyer, staff, body })
				if (entry)
					await logAction(tx, { ...entry, author: staff.username, target: order.id, reason: body.reason, userId })
				return readStaffOrder(tx, order.id)
			})

	const actionSchema = (summary, body) => routeSchema(summary, staffOrderDetailReplySchema, { body })

	app.get(
		'/orders',
		routeSchema('Find orders', page(staffOrderReplySchema), { querystring: orderListQuery }),
		({ query }) => searchOrders(shop, query),
	)

	app.get('/orders/:id', routeSchema('An order with its buyer', staffOrderDetailReplySchema), ({ params }) =>
		readStaffOrder(shop, params.id),
	)

	app.post(
		'/orders/:id/status',
		actionSchema('Advance or cancel an order, or undo its delivery', statusChangeSchema),
		handle(changeStatus),
	)

	app.post('/orders/:id/write-off', actionSchema('Give up the balance', writeOffSchema), handle(writeOff))

	app.post('/orders/:id/return', ownerOnly(actionSchema('Take the goods back', returnSchema)), handle(takeBack))
}
