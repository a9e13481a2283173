import { cursorQuery, routeSchema, page } from '../http/schemas.js'
import { messageReplySchema, listMessages } from './messages.js'

/** The part of the chat that is not on the socket: older messages. */
export const chatRoutes = async (app, { shop }) => {
	app.get(
		'/chat/messages',
		routeSchema('The conversation, newest first', page(messageReplySchema), { querystring: cursorQuery }),
		({ user, query }) => listMessages(shop.db, user.id, query.cursor),
	)
}
