import proxyAddr from '@fastify/proxy-addr'
import { MINUTE, SECOND } from '#rules'
import { createMinuteCounter } from './rateLimits.js'
import { toNetwork } from './request.js'

/** What a visitor's sockets may cost one process. */
export const SOCKET_LIMITS = {
	signInTime: 5 * SECOND,
	eventBytes: 64 * 1024,
	openPerAccount: 10,
	openPerNetwork: 1000,
	openingsPerMinute: 3000,
	packetsPerMinute: 600,
	bytesPerMinute: 1024 * 1024,
	unreadCharacters: 256 * 1024,
}

/** Ends a connection now. A polite close would go on reading, and wait for the other side to answer. */
export const dropConnection = (connection) => {
	connection.close(true)
	connection.request.socket.destroy()
}

/** Gives `add(amount)`, which drops the connection once a minute's amounts pass `max`. */
const createMeter = (connection, max) => {
	let total = 0
	let resetAt = 0
	return (amount) => {
		if (Date.now() >= resetAt) {
			total = 0
			resetAt = Date.now() + MINUTE
		}
		total += amount
		if (total > max) dropConnection(connection)
	}
}

const dropFastSender = (connection) => {
	const addBytes = createMeter(connection, SOCKET_LIMITS.bytesPerMinute)
	const addPackets = createMeter(connection, SOCKET_LIMITS.packetsPerMinute)
	connection.request.socket.on('data', (chunk) => addBytes(chunk.length))
	connection.on('packet', () => addPackets(1))
	// The WebSocket library answers pings by itself, and its answers would pile up unread.
	connection.request.websocket.on('ping', () => addPackets(1))
}

const dropSlowReader = (connection) => {
	let unread = 0
	connection.on('drain', () => (unread = 0))
	connection.on('packetCreate', ({ data = '' }) => {
		unread += data.length
		if (unread > SOCKET_LIMITS.unreadCharacters) dropConnection(connection)
	})
}

// A client signs in with Socket.IO's packet of type 0. The type is read here as its parser reads it.
const isSignIn = ({ type, data }) => type === 'message' && Number(String(data).charAt(0)) === 0

const allowOneSignIn = (connection) => {
	let signIns = 0
	connection.on('packet', (packet) => {
		if (isSignIn(packet) && ++signIns > 1) dropConnection(connection)
	})
}

/** The engine's middleware that turns away a network with too many sockets, before a socket is made. */
const limitNetworks = (app, trustedProxies) => {
	const isTrusted = proxyAddr.compile(trustedProxies)
	const isWithinOpenings = createMinuteCounter(app, SOCKET_LIMITS.openingsPerMinute)
	const openCounts = new Map()
	const addOpen = (network, change) => {
		const count = (openCounts.get(network) ?? 0) + change
		if (count === 0) openCounts.delete(network)
		else openCounts.set(network, count)
		return count
	}

	return async (request, response, next) => {
		const ip = proxyAddr(request, isTrusted)
		// With `sid`, a second WebSocket could attach itself to a connection and escape that connection's limits.
		const hasSid = new URL(request.url, 'http://localhost').searchParams.has('sid')
		if (!ip || !request.upgrade || hasSid) return next(new Error('Not a new WebSocket'))
		const network = toNetwork(ip)
		request.socket.once('close', () => addOpen(network, -1))
		const isAllowed = addOpen(network, 1) <= SOCKET_LIMITS.openPerNetwork && (await isWithinOpenings(network))
		next(isAllowed ? undefined : new Error('Too many sockets'))
	}
}

/** Applies the limits of a network and of a connection to a Socket.IO server. */
export const limitSockets = (io, app, trustedProxies) => {
	io.engine.use(limitNetworks(app, trustedProxies))
	io.engine.on('connection', (connection) => {
		dropFastSender(connection)
		dropSlowReader(connection)
		allowOneSignIn(connection)
		// Socket.IO closes a connection politely, for example when no sign-in came in time.
		connection.once('close', () => connection.request.socket.destroySoon())
	})
}

/** Joins a socket to its account's room. The oldest gives way, since a phone that lost its signal leaves dead ones. */
export const joinAccount = (socket, room) => {
	socket.join(room)
	const { adapter, sockets } = socket.nsp
	const extraIds = [...adapter.rooms.get(room)].slice(0, -SOCKET_LIMITS.openPerAccount)
	for (const id of extraIds) dropConnection(sockets.get(id).conn)
}
