import { dayOf, nextStatusesOf } from '#rules'
import { Refusal } from '../http/refusal.js'
import { orderNotice, notify } from '../notifications/notify.js'
import { cancelOrder } from './cancel.js'
import { refuseClosed } from './closing.js'
import { scheduleReminders } from './reminders.js'
import { saveOrder } from './store.js'

/** Moves a locked order one step for staff. Delivery dates the schedule. */
export const moveOrder = async (tx, order, status) => {
	if (status === 'cancelled') return cancelOrder(tx, order.id)
	if (!nextStatusesOf(order).includes(status)) {
		throw new Refusal(409, 'status_not_allowed', { from: order.status, to: status })
	}
	const moved = await saveOrder(tx, order, { status, deliveredOn: status === 'delivered' ? dayOf(tx.now) : null })
	await scheduleReminders(tx, moved)
	await notify(tx, [orderNotice(moved, status, { nextDueOn: moved.nextDueOn })])
}

/** Puts a locked order that was marked delivered by mistake back on the road. Its payments stay. */
export const undoDelivery = async (tx, order) => {
	refuseClosed(order)
	await saveOrder(tx, order, { status: 'out_for_delivery', deliveredOn: null })
	await tx.db.deleteFrom('alarms').where('orderId', '=', order.id).execute()
	// These name dates that no longer hold, and their tags would block the reminders of the next delivery.
	await tx.db
		.deleteFrom('notifications')
		.where('userId', '=', order.userId)
		.where('orderId', '=', order.id)
		.where('kind', 'in', ['reminder', 'late'])
		.execute()
	await notify(tx, [orderNotice(order, 'delivery_undone', { hadDates: order.nextDueOn !== null })])
}
