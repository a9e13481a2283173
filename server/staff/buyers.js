import { erasureDeadlineOf } from '../accounts/erasure.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { dateTime, extend, integer, nullable, record, text } from '../http/schemas.js'
import { creditReplySchema, readCredit } from '../orders/creditLimit.js'

/** What a query must select from `users` for `buyerView`. */
export const BUYER_COLUMNS = ['users.id as buyerId', 'users.phone', 'fullName', 'deletionRequestedAt', 'erasedAt']

export const buyerReplySchema = record({
	id: text,
	phone: nullable(text),
	fullName: text,
	eraseBy: nullable(dateTime),
	erasedAt: nullable(dateTime),
})

/** A buyer as staff see them. `eraseBy` warns that the account is deleted, and when its details go at the latest. */
export const buyerView = (row) =>
	row.buyerId && {
		id: row.buyerId,
		phone: row.phone,
		fullName: row.fullName,
		eraseBy: row.erasedAt ? null : erasureDeadlineOf(row),
		erasedAt: row.erasedAt,
	}

export const buyerDetailReplySchema = extend(buyerReplySchema, {
	creditCeiling: nullable(integer),
	credit: creditReplySchema,
})

/** A buyer with their own ceiling, if they have one, and what they owe. */
export const readBuyer = async (shop, id) => {
	const query = shop.db.selectFrom('users').selectAll().where('id', '=', asId(id))
	const user = found(await query.executeTakeFirst(), 'account')
	const { creditCeiling } = user
	return { ...buyerView({ ...user, buyerId: user.id }), creditCeiling, credit: await readCredit(shop, user) }
}

/** Locks buyers for staff, deleted accounts too. They are locked in id order, so that two callers never deadlock. */
export const lockUsers = (db, ids) =>
	db.selectFrom('users').selectAll().where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute()
