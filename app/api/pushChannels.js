import { onAlertTap } from '../device/alerts'
import { listenTo } from './socket'

// A PushChannel has three methods. The last two return the function that stops them.
//   register()          gives the token under which the server can reach this device
//   onMessage(handler)  hands over each push: { id, type, title, body, orderId, productId, tag, silent }
//   onOpen(handler)     hands over the target of each alert that is tapped, even one that started the app

/** Pushes over the shop's own socket, while the app runs. The server finds the socket by its session. */
export const socketChannel = (socket) => ({
	register: async () => 'socket',
	onMessage: (handler) => listenTo(socket, { push: handler }),
	onOpen: onAlertTap,
})

/** Plays a script with no server: each push comes `after` so many milliseconds. */
export const localChannel = (script) => ({
	register: async () => 'local',
	onMessage: (handler) => {
		const timers = script.map(({ after, ...push }) => setTimeout(() => handler(push), after))
		return () => timers.forEach((timer) => clearTimeout(timer))
	},
	onOpen: onAlertTap,
})
