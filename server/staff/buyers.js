import { erasureDeadlineOf } from '../accounts/deletion.js'
import { dateTime, nullable, record, text } from '../http/schemas.js'

/** What a query must select from `users` for `buyerOf`. */
export const BUYER_COLUMNS = ['users.id as buyerId', 'users.phone', 'fullName', 'deletionRequestedAt', 'erasedAt']

export const buyerReplySchema = record({
	id: text,
	phone: nullable(text),
	fullName: text,
	eraseBy: nullable(dateTime),
	erasedAt: nullable(dateTime),
})

/** A buyer as staff see them. `eraseBy` warns that the account is deleted, and when its details go at the latest. */
export const buyerOf = (row) =>
	row.buyerId && {
		id: row.buyerId,
		phone: row.phone,
		fullName: row.fullName,
		eraseBy: row.erasedAt ? null : erasureDeadlineOf(row),
		erasedAt: row.erasedAt,
	}
