import { io } from 'socket.io-client'
import config from '../config'

/** The socket that carries chat and pushes for `{ token, language }`. It is not connected yet. */
export const createSocket = (auth) =>
	io(config.shopUrl, {
		auth,
		transports: ['websocket'],
		autoConnect: false,
		forceNew: true,
		timeout: config.requestTimeout,
		reconnectionDelay: config.reconnectInterval,
		reconnectionDelayMax: 10 * config.reconnectInterval,
	})

/** Adds a handler for each event named. Returns the function that removes them. */
export const listenTo = (emitter, handlers) => {
	const entries = Object.entries(handlers)
	entries.forEach(([event, handler]) => emitter.on(event, handler))
	return () => entries.forEach(([event, handler]) => emitter.off(event, handler))
}
