import Joi from 'joi'
import { pageOf } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { cursorQuery, describe, extend, nothing, page, whole } from '../http/shapes.js'
import { notificationShape, notificationView } from './views.js'

const inboxShape = extend(page(notificationShape), { unread: whole })
const readSchema = Joi.object({ read: Joi.boolean().required() })

/** A buyer's inbox. */
export const notificationRoutes = async (app, { shop: { db } }) => {
	const inboxOf = (user) => db.selectFrom('notifications').where('userId', '=', user.id)
	const marking = (user, read) => db.updateTable('notifications').set({ read }).where('userId', '=', user.id)

	app.get(
		'/notifications',
		describe('The inbox', inboxShape, { querystring: cursorQuery }),
		async ({ user, query }) => ({
			...(await pageOf(inboxOf(user).selectAll(), query.cursor, {
				view: (row) => notificationView(row, user.language),
			})),
			...(await inboxOf(user).select(db.fn.countAll().as('unread')).where('read', '=', false).executeTakeFirst()),
		}),
	)

	app.patch(
		'/notifications/:id',
		describe('Mark a notification', notificationShape, { body: readSchema }),
		async ({ user, params, body }) => {
			const row = await marking(user, body.read).where('id', '=', asId(params.id)).returningAll().executeTakeFirst()
			return notificationView(found(row, 'notification'), user.language)
		},
	)

	app.post('/notifications/read', describe('Mark all as read', nothing, { status: 204 }), async ({ user }) => {
		await marking(user, true).where('read', '=', false).execute()
	})
}
