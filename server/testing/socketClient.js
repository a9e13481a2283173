import { io } from 'socket.io-client'

/** A socket that keeps all it hears. `heard(event, count)` waits until that many have come, and gives them all. */
export const connectSocket = (t, url, auth) => {
	const socket = io(url, { transports: ['websocket'], auth, reconnection: false, forceNew: true })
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
