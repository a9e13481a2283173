import { sql } from 'kysely'
import { asJson } from '../db/values.js'
import { notificationView } from './views.js'

// One for each of the buyer's phones, in that phone's language.
const toPush = (row) => {
	const view = notificationView(row, row.language)
	return { ...view, session: row.tokenHash, silent: view.type === 'order_status' && !row.notifyOrders }
}

const insertNotices = (db, notices, now) =>
	sql`
		with made as (
			insert into notifications (user_id, kind, details, order_id, tag, created_at)
			select buyer.id, kind, details, "orderId", tag, ${now}
			from jsonb_to_recordset(${asJson(notices)}) as notice ("userId" uuid, kind text, details jsonb, "orderId" uuid, tag text),
				lateral (select * from users where id = "userId" limit 1) as buyer
			where deletion_requested_at is null
				and case kind when 'reminder' then notify_reminders when 'offer' then notify_offers else true end
			on conflict do nothing
			returning *
		)
		select made.*, notify_orders, sessions.token_hash, sessions.language
		from made, lateral (select * from users where id = made.user_id limit 1) as buyer
			join sessions on sessions.user_id = buyer.id
		where sessions.push_token is not null`.execute(db)

/**
 * Puts notices `{ userId, kind, details, orderId?, tag? }` in their inboxes, and pushes them after the commit.
 * A reminder or offer whose toggle is off is not made, nor is a second notice with the same tag.
 */
export const notify = async ({ db, now, announce }, notices) => {
	if (notices.length === 0) return
	const { rows } = await insertNotices(db, notices, now)
	if (rows.length > 0) announce('pushes', rows.map(toPush))
}

/** A notice about an order, for its buyer. */
export const orderNotice = (order, kind, details, tag) => ({
	userId: order.userId,
	orderId: order.id,
	kind,
	details: { ref: order.ref, product: order.productName, ...details },
	tag,
})
