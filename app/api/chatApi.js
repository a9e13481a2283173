import config from '../config'
import { baseApi } from './baseApi'

/** The part of the chat that is not on the socket: the page of messages before the one with that id. */
export const chatApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		olderMessages: build.query({
			query: (cursor) => ({ url: '/chat/messages', params: { cursor } }),
			keepUnusedDataFor: 0,
		}),
	}),
})

const PASSING_ERRORS = ['too_many_messages', 'server_error']

/**
 * Sends one message. Gives the stored `{ message }`, a final `{ refusal }`, or neither when it is worth sending again,
 * perhaps with `retryAfter` in seconds. The client id makes that harmless.
 */
export const sendMessage = async (socket, { clientId, text, orderRef }) => {
	const { message, error } = await socket
		.timeout(config.requestTimeout)
		.emitWithAck('message:send', { clientId, text, orderRef })
		.catch(() => ({}))
	return error && !PASSING_ERRORS.includes(error.code)
		? { refusal: error.message }
		: { message, retryAfter: error?.retryAfter }
}

export const { useLazyOlderMessagesQuery } = chatApi
