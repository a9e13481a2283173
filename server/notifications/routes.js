import Joi from 'joi'
import { idField } from '#rules'
import { fetchPage } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { cursorQuery, routeSchema, extend, page, record, integer } from '../http/schemas.js'
import { markingRead } from './inbox.js'
import { notificationReplySchema, notificationView } from './views.js'

const unreadReplySchema = record({ unread: integer })
const inboxReplySchema = extend(page(notificationReplySchema), unreadReplySchema.properties)
const readSchema = Joi.object({ read: Joi.boolean().required() })
const readManySchema = Joi.object({ orderId: idField })

/** A buyer's inbox. */
export const notificationRoutes = async (app, { shop: { db } }) => {
	const inboxOf = (user) => db.selectFrom('notifications').where('userId', '=', user.id)
	const countUnread = (user) =>
		inboxOf(user).select(db.fn.countAll().as('unread')).where('read', '=', false).executeTakeFirst()

	app.get(
		'/notifications',
		routeSchema('The inbox', inboxReplySchema, { querystring: cursorQuery }),
		async ({ user, query }) => ({
			...(await fetchPage(inboxOf(user).selectAll(), query.cursor, {
				view: (row) => notificationView(row, user.language),
			})),
			...(await countUnread(user)),
		}),
	)

	app.get('/notifications/unread', routeSchema('How many are unread', unreadReplySchema), ({ user }) =>
		countUnread(user),
	)

	app.patch(
		'/notifications/:id',
		routeSchema('Mark a notification', notificationReplySchema, { body: readSchema }),
		async ({ user, params, body }) => {
			const row = await db
				.updateTable('notifications')
				.set({ read: body.read })
				.where('userId', '=', user.id)
				.where('id', '=', asId(params.id))
				.returningAll()
				.executeTakeFirst()
			return notificationView(found(row, 'notification'), user.language)
		},
	)

	app.post(
		'/notifications/read',
		routeSchema('Mark all as read, or those of one order', unreadReplySchema, { body: readManySchema }),
		async ({ user, body: { orderId } }) => {
			await markingRead(db, user.id)
				.$if(orderId !== undefined, (query) => query.where('orderId', '=', asId(orderId)))
				.execute()
			return countUnread(user)
		},
	)
}
