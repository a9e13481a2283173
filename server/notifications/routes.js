import Joi from 'joi'
import { pageOf } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { cursorQuery, routeSchema, extend, nothing, page, integer } from '../http/schemas.js'
import { notificationReplySchema, notificationView } from './views.js'

const inboxReplySchema = extend(page(notificationReplySchema), { unread: integer })
const readSchema = Joi.object({ read: Joi.boolean().required() })

/** A buyer's inbox. */
export const notificationRoutes = async (app, { shop: { db } }) => {
	const inboxOf = (user) => db.selectFrom('notifications').where('userId', '=', user.id)
	const marking = (user, read) => db.updateTable('notifications').set({ read }).where('userId', '=', user.id)

	app.get(
		'/notifications',
		routeSchema('The inbox', inboxReplySchema, { querystring: cursorQuery }),
		async ({ user, query }) => ({
			...(await pageOf(inboxOf(user).selectAll(), query.cursor, {
				view: (row) => notificationView(row, user.language),
			})),
			...(await inboxOf(user).select(db.fn.countAll().as('unread')).where('read', '=', false).executeTakeFirst()),
		}),
	)

	app.patch(
		'/notifications/:id',
		routeSchema('Mark a notification', notificationReplySchema, { body: readSchema }),
		async ({ user, params, body }) => {
			const row = await marking(user, body.read).where('id', '=', asId(params.id)).returningAll().executeTakeFirst()
			return notificationView(found(row, 'notification'), user.language)
		},
	)

	app.post('/notifications/read', routeSchema('Mark all as read', nothing, { status: 204 }), async ({ user }) => {
		await marking(user, true).where('read', '=', false).execute()
	})
}
