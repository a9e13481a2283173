import { dayOf, MINUTE } from '#rules'
import { fetchPage } from '../db/paging.js'
import { consumeRateLimit } from '../db/rateWindows.js'
import { insertRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { found } from '../http/refusal.js'
import { dateTime, oneOf, nullable, record, text as textReplySchema } from '../http/schemas.js'
import { notify } from '../notifications/notify.js'

const PAGE_SIZE = 50
const MESSAGES_OF_A_BUYER = { code: 'too_many_messages', max: 120, window: MINUTE }

export const messageReplySchema = record({
	id: textReplySchema,
	userId: textReplySchema,
	clientId: textReplySchema,
	author: oneOf(['buyer', 'agent']),
	text: textReplySchema,
	orderRef: nullable(textReplySchema),
	createdAt: dateTime,
})

/** A stored message as it travels. Its id gives the order of the conversation. */
const messageView = ({ seq, userId, clientId, author, text, orderRef, createdAt }) => ({
	id: String(seq),
	userId,
	clientId,
	author,
	text,
	orderRef,
	createdAt: createdAt.toISOString(),
})

const conversation = (db, userId) => db.selectFrom('chatMessages').selectAll().where('userId', '=', asId(userId))

/** A page of a conversation, newest first. */
export const listMessages = (db, userId, cursor) =>
	fetchPage(conversation(db, userId), cursor, { view: messageView, size: PAGE_SIZE })

// Makes a conversation's messages take turns, so that their ids commit in order.
const lockConversation = async (db, userId) =>
	found(
		await db
			.selectFrom('users')
			.select('phone')
			.where('id', '=', asId(userId))
			.where('erasedAt', 'is', null)
			.forNoKeyUpdate()
			.executeTakeFirst(),
		'account',
	)

const requireOwnOrder = async (db, userId, ref) =>
	found(
		await db.selectFrom('orders').select('id').where('ref', '=', ref).where('userId', '=', userId).executeTakeFirst(),
		'order',
	)

// A buyer who waits for no answer has no reason to open the chat, so the inbox tells them, once a day.
const notifyIfUnexpected = async (tx, userId) => {
	const state = await tx.db.selectFrom('conversations').selectAll().where('userId', '=', userId).executeTakeFirst()
	if (!state?.unanswered) await notify(tx, [{ userId, kind: 'chat', details: {}, tag: `chat:${dayOf(tx.now)}` }])
}

const updateConversation = async (tx, { userId, seq, author }) => {
	if (author === 'agent') await notifyIfUnexpected(tx, userId)
	const state = { lastMessageSeq: seq, unanswered: author === 'buyer' }
	await tx.db
		.insertInto('conversations')
		.values({ userId, ...state })
		.onConflict((conflict) => conflict.column('userId').doUpdateSet(state))
		.execute()
}

/**
 * Stores a message and then announces it. A client id that is sent again gives the first message back. An automatic
 * reply leaves the conversation unanswered.
 */
export const addMessage = (shop, userId, author, { clientId, text, orderRef = null }, { isAutomatic = false } = {}) =>
	transact(shop, async (tx) => {
		const { db, now } = tx
		const { phone } = await lockConversation(db, userId)
		const first = await conversation(db, userId)
			.where('author', '=', author)
			.where('clientId', '=', clientId)
			.executeTakeFirst()
		if (first) return messageView(first)
		if (author === 'buyer') await consumeRateLimit(tx, MESSAGES_OF_A_BUYER, phone)
		if (orderRef) await requireOwnOrder(db, userId, orderRef)
		const row = await insertRow(db, 'chatMessages', { userId, author, clientId, text, orderRef, createdAt: now })
		if (!isAutomatic) await updateConversation(tx, row)
		tx.announce('chatMessage', messageView(row))
		return messageView(row)
	})
