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
	productId: nullable(text),
	tag: nullable(text),
	read: boolean,
	createdAt: dateTime,
})

const QUOTES = { fr: ['«\u00a0', '\u00a0»'], en: ['“', '”'] }

// Notices from before release 0.3.0 have only the reference.
const nameOrder = ({ ref, product }, language) => (product ? `${QUOTES[language].join(product)} (${ref})` : ref)

/** A stored notification, translated. */
export const notificationView = ({ id, userId, kind, details, orderId, tag, read, createdAt }, language) => {
	const [title, body] = MESSAGES[language][kind]({ ...details, order: nameOrder(details, language) })
	const productId = details.productId ?? null
	return { id, userId, type: TYPES[kind] ?? 'order_status', title, body, orderId, productId, tag, read, createdAt }
}
