import { once } from 'node:events'
import { io } from 'socket.io-client'
import WebSocket from 'ws'

/** A socket that keeps all it hears. `heard(event, count)` waits until that many have come, and gives them all. */
export const connectSocket = (t, url, auth, options) => {
	const socket = io(url, { transports: ['websocket'], auth, reconnection: false, forceNew: true, ...options })
	t.after(() => socket.close())
	const events = []
	let wake = () => {}
	const keep = (name, payload) => {
		events.push({ name, payload })
		wake()
	}
	socket.onAny(keep)
	for (const name of ['connect', 'connect_error', 'disconnect']) socket.on(name, (payload) => keep(name, payload))
	const soFar = (name) => events.filter((event) => event.name === name).map(({ payload }) => payload)
	const heard = async (name, count = 1) => {
		while (soFar(name).length < count) await new Promise((resolve) => (wake = resolve))
		return soFar(name)
	}
	return { socket, soFar, heard, send: (message) => socket.emitWithAck('message:send', message) }
}

/** The text with which a Socket.IO client signs in. */
export const signInPacket = (token) => `40${JSON.stringify({ token })}`

/** A bare WebSocket to our own shop, for what a well-behaved client never sends. `ip` is given as a proxy would. */
export const openRawSocket = async (url, { ip = '127.0.0.1', query = '' } = {}) => {
	const socket = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket${query}`, {
		headers: { 'x-forwarded-for': ip },
	})
	const received = []
	socket.on('message', (data) => received.push(String(data))).on('error', () => {})
	const closed = new Promise((resolve) => socket.once('close', resolve))
	await once(socket, 'open')
	return { socket, received, closed }
}
