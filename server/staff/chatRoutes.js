import { messageSchema } from '#rules'
import { addMessage, messageShape, messagesOf } from '../chat/messages.js'
import { pageOf } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { cursorQuery, describe, flag, moment, page, record, text } from '../http/shapes.js'
import { logged } from './auditLog.js'
import { BUYER_COLUMNS, buyerOf, buyerShape } from './buyers.js'

const conversationShape = record({ id: text, buyer: buyerShape, unanswered: flag, lastText: text, lastAt: moment })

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

	app.get('/chats', describe('Conversations, unanswered first', page(conversationShape), paged), ({ query }) =>
		pageOf(conversations(db), query.cursor, { column: 'conversations.seq', view }),
	)

	app.get('/chats/:id', describe('One conversation', conversationShape), async ({ params }) =>
		view(found(await conversations(db).where('users.id', '=', asId(params.id)).executeTakeFirst(), 'account')),
	)

	app.get(
		'/chats/:id/messages',
		describe('Its messages, newest first', page(messageShape), paged),
		({ params, query }) => messagesOf(db, params.id, query.cursor),
	)

	app.post(
		'/chats/:id/messages',
		describe('Reply', messageShape, { body: messageSchema, status: 201 }),
		logged(shop, 'chat.reply', (tx, { params, body }) => addMessage(tx, params.id, 'agent', body), { details: {} }),
	)
}
