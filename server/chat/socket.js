import pLimit from 'p-limit'
import { messageSchema } from '#rules'
import { checked } from '../http/input.js'
import { Refusal } from '../http/refusal.js'
import { addMessage, listMessages } from './messages.js'

/**
 * Serves one buyer's socket: the history at once, then each `message:send` in the order it came. `authorize` runs
 * before each message, and throws a refusal if the buyer may not send it.
 */
export const serveChat = (shop, socket, authorize) => {
	const { userId, language } = socket.data
	const queue = pLimit(1)
	const enqueue = (name, work) => shop.tasks.run(name, () => queue(work))

	const storeMessage = async (payload) => {
		try {
			await authorize()
			return { message: await addMessage(shop, userId, 'buyer', checked(messageSchema, payload)) }
		} catch (err) {
			if (err instanceof Refusal) return err.bodyIn(language)
			shop.log.error({ err }, 'message not stored')
			return new Refusal(500, 'server_error').bodyIn(language)
		}
	}

	enqueue('chat history', async () => socket.emit('history', (await listMessages(shop.db, userId)).items.reverse()))

	socket.on('message:send', (...args) => {
		const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {}
		enqueue('chat message', async () => acknowledge(await storeMessage(args[0])))
	})
}
