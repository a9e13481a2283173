import { Refusal } from '../http/refusal.js'

/**
 * Locks a buyer's row and returns it. Refuses a request that lost a race with the account's deletion.
 * Locks are always taken in this order: buyer, order, product.
 */
export const lockBuyer = async (db, userId) => {
	const buyer = await db
		.selectFrom('users')
		.selectAll()
		.where('id', '=', userId)
		.where('deletionRequestedAt', 'is', null)
		.forNoKeyUpdate()
		.executeTakeFirst()
	if (!buyer) throw new Refusal(401, 'unauthorized')
	return buyer
}
