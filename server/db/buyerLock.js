import { Refusal } from '../http/refusal.js'
import { prepareOne } from './prepared.js'

const selectLocked = prepareOne((db, $) =>
	db
		.selectFrom('users')
		.select('id')
		.where('id', '=', $.userId)
		.where('deletionRequestedAt', 'is', null)
		.forNoKeyUpdate(),
)

/**
 * Makes one buyer's changes take turns, and refuses those that lost a race with the account's deletion.
 * Locks are always taken in this order: buyer, order, product.
 */
export const lockBuyer = async (db, userId) => {
	if (!(await selectLocked(db, { userId }))) throw new Refusal(401, 'unauthorized')
}
