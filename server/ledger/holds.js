import { sql } from 'kysely'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { addEntry } from './entries.js'
import { oweRefund } from './refunds.js'

const sourceOfHold = (hold) => ({ ...hold, holdId: hold.id, operatorRef: hold.transactionId ?? hold.reference })

const closeHold = (db, id, status) =>
	db
		.updateTable('holds')
		.set({ status })
		.where('id', '=', id)
		.where('status', '=', 'held')
		.returningAll()
		.executeTakeFirst()

/** The hold for the money that a report speaks of. Only two differing transaction ids mean different money. */
export const findHold = (db, { operator, reference, transactionId = null }) =>
	db
		.selectFrom('holds')
		.selectAll()
		.where('operator', '=', operator)
		.where('reference', '=', reference)
		.where(sql`(transaction_id = ${transactionId}) is not false`)
		.orderBy('seq')
		.executeTakeFirst()

/** Books verified money that no payment can take, once however often it is reported. */
export const holdMoney = async (tx, fields) => {
	if (await findHold(tx.db, fields)) return
	const hold = await tx.db
		.insertInto('holds')
		.values({ ...fields, createdAt: tx.now })
		.onConflict((conflict) => conflict.doNothing())
		.returningAll()
		.executeTakeFirst()
	if (hold) await addEntry(tx, 'held', hold.amount, sourceOfHold(hold))
}

/** Takes a hold off the books because the operator now states the right amount. False if it was refunded first. */
export const correctHold = async (tx, id) => {
	const hold = await closeHold(tx.db, id, 'corrected')
	if (hold) await addEntry(tx, 'hold_corrected', hold.amount, sourceOfHold(hold))
	return Boolean(hold)
}

/** Holds what an operator now says that it took beyond a hold that staff have already refunded. */
export const holdRemainder = async (tx, hold, money) => {
	const amount = money.amount - hold.amount
	if (amount <= 0 || money.currency !== hold.currency) return
	await holdMoney(tx, { ...money, reference: `${hold.reference}/rest`, amount, reason: 'understated' })
}

/** Turns held money into a refund. */
export const refundHold = async (tx, id) => {
	const hold = await closeHold(tx.db, asId(id), 'refunded')
	if (hold) return oweRefund(tx, 'held', hold.amount, sourceOfHold(hold))
	found(await tx.db.selectFrom('holds').select('id').where('id', '=', asId(id)).executeTakeFirst(), 'payment')
	throw new Refusal(409, 'hold_settled')
}
