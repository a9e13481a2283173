import { messageSchema } from '#rules'
import { checked } from '../http/input.js'
import { Refusal } from '../http/refusal.js'
import { addMessage, messagesOf } from './messages.js'

const MAX_WAITING = 200

/** Serves one buyer's socket: the history at once, then each `message:send` in the order it came. */
export const serveChat = (shop, socket, checkSession) => {
	const { userId, language } = socket.data
	let waiting = 0
	let lastTurn = shop.tasks.run('chat history', async () => {
		socket.emit('history', (await messagesOf(shop.db, userId)).items.reverse())
	})

	const answer = async (payload) => {
		try {
			await checkSession()
			return { message: await addMessage(shop, userId, 'buyer', checked(messageSchema, payload)) }
		} catch (err) {
			if (err instanceof Refusal) return err.bodyIn(language)
			shop.log.error({ err }, 'message not stored')
			return new Refusal(500, 'server_error').bodyIn(language)
		}
	}

	socket.on('message:send', (...args) => {
		const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {}
		if (waiting >= MAX_WAITING)
			return acknowledge(new Refusal(429, 'too_many_messages', { retryAfter: 60 }).bodyIn(language))
		waiting++
		const previousTurn = lastTurn
		lastTurn = shop.tasks.run('chat message', async () => {
			await previousTurn
			acknowledge(await answer(args[0]))
			waiting--
		})
	})
}
