import { sql } from 'kysely'
import { after, DAY } from '#rules'
import { sweep } from '../db/sweep.js'

const PASSING_NOTICE_LIFE = 90 * DAY
const DELETES_AT_A_TIME = 2000

/** The query that marks a buyer's unread notices as read. Callers narrow it. */
export const markingRead = (db, userId) =>
	db
		.updateTable('notifications')
		.set({ read: true })
		.where('userId', '=', userId)
		.where(sql`not read`)

/** Marks as read the reminders and late notices whose amount the order no longer owes. */
export const markPaidRemindersRead = (db, { id, userId, nextDueOn }) =>
	markingRead(db, userId)
		.where('orderId', '=', id)
		.where('kind', 'in', ['reminder', 'late'])
		.$if(nextDueOn !== null, (query) => query.where(sql`details ->> 'dueDate'`, '<', nextDueOn))
		.execute()

/** The tag of an offer's notices. */
export const offerTag = (offerId) => `offer:${offerId}`

/** Takes an offer out of every inbox. */
export const withdrawOffer = (db, offerId) =>
	db
		.deleteFrom('notifications')
		.where(sql`kind = 'offer'`)
		.where('tag', '=', offerTag(offerId))
		.execute()

/** Deletes the reminders, late notices and offers that are 90 days old. Other notices stay. */
export const purgeInboxes = (shop) =>
	sweep(shop, async () => {
		const { numAffectedRows } = await sql`
			delete from notifications where ctid = any (array(
				select ctid from notifications
				where kind in ('reminder', 'late', 'offer') and created_at <= ${after(shop.clock.now(), -PASSING_NOTICE_LIFE)}
				order by created_at limit ${sql.lit(DELETES_AT_A_TIME)} for update skip locked
			))`.execute(shop.db)
		return Number(numAffectedRows)
	})
