import { asId } from '../db/values.js'

/** One payment, or undefined. */
export const findPayment = (db, id) =>
	db.selectFrom('payments').selectAll().where('id', '=', asId(id)).executeTakeFirst()

/** A payment as an operator's adapter is shown it. */
export const forAdapter = ({ id, amount, createdAt, closeRequested, handle }) => ({
	id,
	amount,
	createdAt,
	closeRequested,
	handle: JSON.parse(handle),
})
