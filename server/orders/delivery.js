import { dayOf, nextStatusesOf } from '#rules'
import { transact } from '../db/transaction.js'
import { Refusal } from '../http/refusal.js'
import { noticeOf, notify } from '../notifications/notify.js'
import { cancelOrder } from './cancel.js'
import { scheduleReminders } from './reminders.js'
import { lockOrder, saveOrder } from './store.js'

/** Moves an order one step for staff. Delivery dates the schedule. Repeating a step changes nothing. */
export const moveOrder = (shop, id, status) =>
	transact(shop, async (tx) => {
		if (status === 'cancelled') return cancelOrder(tx, id)
		const order = await lockOrder(tx.db, id)
		if (order.status === status) return
		if (!nextStatusesOf(order).includes(status)) {
			throw new Refusal(409, 'status_not_allowed', { from: order.status, to: status })
		}
		const moved = await saveOrder(tx, order, { status, deliveredOn: status === 'delivered' ? dayOf(tx.now) : null })
		await scheduleReminders(tx, moved)
		await notify(tx, [noticeOf(moved, status, { nextDueOn: moved.nextDueOn })])
	})
