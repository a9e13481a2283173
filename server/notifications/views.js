import { boolean, dateTime, oneOf, nullable, record, text } from '../http/schemas.js'
import en from './messages/en.js'
import fr from './messages/fr.js'

const MESSAGES = { fr, en }
const TYPES = { reminder: 'reminder', late: 'reminder', offer: 'offer' }

export const notificationReplySchema = record({
	id: text,
	userId: text,
	type: oneOf(['order_status', 'reminder', 'offer']),
	title: text,
	body: text,
	orderId: nullable(text),
	tag: nullable(text),
	read: boolean,
	createdAt: dateTime,
})

/** A stored notification in words. */
export const notificationView = ({ id, userId, kind, details, orderId, tag, read, createdAt }, language) => {
	const [title, body] = MESSAGES[language][kind](details)
	return { id, userId, type: TYPES[kind] ?? 'order_status', title, body, orderId, tag, read, createdAt }
}
