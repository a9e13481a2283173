import { cursorQuery, describe, page } from '../http/shapes.js'
import { messageShape, messagesOf } from './messages.js'

/** The part of the chat that is not on the socket: older messages. */
export const chatRoutes = async (app, { shop }) => {
	app.get(
		'/chat/messages',
		describe('The conversation, newest first', page(messageShape), { querystring: cursorQuery }),
		({ user, query }) => messagesOf(shop.db, user.id, query.cursor),
	)
}
