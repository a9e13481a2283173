import { balanceOf, canWriteOff, isSmallWriteOff } from '#rules'
import { transact } from '../db/transaction.js'
import { Refusal } from '../http/refusal.js'
import { addEntry } from '../ledger/entries.js'
import { noticeOf, notify } from '../notifications/notify.js'
import { lockOrder, saveOrder } from './store.js'

/** Forgives a balance too small to pay, which completes the credit. */
export const writeOffBalance = (shop, id) =>
	transact(shop, async (tx) => {
		const order = await lockOrder(tx.db, id)
		if (!canWriteOff(order) || !isSmallWriteOff(order)) throw new Refusal(409, 'cannot_write_off')
		const amount = balanceOf(order)
		await saveOrder(tx, order, { writtenOff: amount })
		await addEntry(tx, 'written_off', amount, { orderId: order.id })
		await notify(tx, [noticeOf(order, 'written_off', { amount })])
	})
