import { messageSchema } from '#rules'
import { addMessage, messageReplySchema, messagesOf } from '../chat/messages.js'
import { pageOf } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { cursorQuery, routeSchema, boolean, dateTime, page, record, text } from '../http/schemas.js'
import { logged } from './auditLog.js'
import { BUYER_COLUMNS, buyerOf, buyerReplySchema } from './buyers.js'

const conversationReplySchema = record({
	id: text,
	buyer: buyerReplySchema,
	unanswered: boolean,
	lastText: text,
	lastAt: dateTime,
})

const conversations = (db) =>
	db
		.selectFrom('conversations')
		.innerJoin('users', 'users.id', 'conversations.userId')
		.innerJoin('chatMessages', 'chatMessages.seq', 'conversations.lastMessageSeq')
		.select([
			'conversations.seq',
			'unanswered',
			'text as lastText',
			'chatMessages.createdAt as lastAt',
			...BUYER_COLUMNS,
		])

const view = (row) => ({ ...row, id: row.buyerId, buyer: buyerOf(row) })

/** Support's side of the chat. A conversation's id is its buyer's. */
export const chatRoutes = async (app, { shop }) => {
	const { db } = shop
	const paged = { querystring: cursorQuery }

	app.get('/chats', routeSchema('Conversations, unanswered first', page(conversationReplySchema), paged), ({ query }) =>
		pageOf(conversations(db), query.cursor, { column: 'conversations.seq', view }),
	)

	app.get('/chats/:id', routeSchema('One conversation', conversationReplySchema), async ({ params }) =>
		view(found(await conversations(db).where('users.id', '=', asId(params.id)).executeTakeFirst(), 'account')),
	)

	app.get(
		'/chats/:id/messages',
		routeSchema('Its messages, newest first', page(messageReplySchema), paged),
		({ params, query }) => messagesOf(db, params.id, query.cursor),
	)

	app.post(
		'/chats/:id/messages',
		routeSchema('Reply', messageReplySchema, { body: messageSchema, status: 201 }),
		logged(shop, 'chat.reply', (tx, { params, body }) => addMessage(tx, params.id, 'agent', body), { details: {} }),
	)
}
