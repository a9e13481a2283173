import { messageSchema } from '#rules'
import { addMessage, messageReplySchema, listMessages } from '../chat/messages.js'
import { fetchPage } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { cursorQuery, routeSchema, boolean, dateTime, nullable, page, record, text } from '../http/schemas.js'
import { logged } from './auditLog.js'
import { BUYER_COLUMNS, buyerView, buyerReplySchema } from './buyers.js'

const conversationReplySchema = record({
	id: text,
	buyer: buyerReplySchema,
	unanswered: boolean,
	lastText: nullable(text),
	lastAt: nullable(dateTime),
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

const view = (row) => ({ ...row, id: row.buyerId, buyer: buyerView(row) })

// Staff can write first, so a buyer who has never written has an empty conversation.
const findConversation = async (db, userId) => {
	const started = await conversations(db).where('users.id', '=', userId).executeTakeFirst()
	if (started) return view(started)
	const buyer = await db.selectFrom('users').select(BUYER_COLUMNS).where('id', '=', userId).executeTakeFirst()
	return view({ ...found(buyer, 'account'), unanswered: false, lastText: null, lastAt: null })
}

/** Support's side of the chat. A conversation's id is its buyer's. */
export const chatRoutes = async (app, { shop }) => {
	const { db } = shop
	const paged = { querystring: cursorQuery }

	app.get('/chats', routeSchema('Conversations, unanswered first', page(conversationReplySchema), paged), ({ query }) =>
		fetchPage(conversations(db), query.cursor, { column: 'conversations.seq', view }),
	)

	app.get('/chats/:id', routeSchema('One conversation', conversationReplySchema), ({ params }) =>
		findConversation(db, asId(params.id)),
	)

	app.get(
		'/chats/:id/messages',
		routeSchema('Its messages, newest first', page(messageReplySchema), paged),
		({ params, query }) => listMessages(db, params.id, query.cursor),
	)

	app.post(
		'/chats/:id/messages',
		routeSchema('Write to the buyer', messageReplySchema, { body: messageSchema, status: 201 }),
		logged(shop, 'chat.reply', (tx, { params, body }) => addMessage(tx, params.id, 'agent', body), {
			details: () => ({}),
		}),
	)
}
