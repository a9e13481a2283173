import { setTimeout } from 'node:timers/promises'
import { createAdapter } from '@socket.io/postgres-adapter'
import { Server } from 'socket.io'
import { LANGUAGES } from '#rules'
import { authenticateBuyer } from './accounts/sessions.js'
import { serveChat } from './chat/socket.js'
import { digest } from './db/values.js'
import { Refusal } from './http/refusal.js'
import { createMinuteCounter } from './http/rateLimits.js'
import { dropConnection, joinAccount, limitSockets, SOCKET_LIMITS } from './http/socketLimits.js'
import { authenticateStaff } from './staff/accounts.js'

// Above the chat's own limit, which only the database can count.
const CHAT_EVENTS_PER_MINUTE = 240
// The adapter sends by NOTIFY, whose payload holds 8,000 bytes.
const PUSHES_PER_RELAY = 10
const RELAY_DELAY = 50

const signIn = async (shop, socket) => {
	const { token, language, staff } = socket.handshake.auth
	socket.data.token = typeof token === 'string' ? token : ''
	if (staff) {
		socket.data.username = (await authenticateStaff(shop, socket.data.token)).username
		return
	}
	const user = await authenticateBuyer(shop, socket.data.token)
	socket.data.userId = user.id
	socket.data.language = LANGUAGES.includes(language) ? language : user.language
}

/** The middleware that lets a socket in, or tells it why not and drops it. */
const requireSignIn = (shop) => async (socket, next) => {
	try {
		await signIn(shop, socket)
	} catch (err) {
		if (!(err instanceof Refusal)) shop.log.error({ err }, 'socket refused')
		const code = err instanceof Refusal ? err.code : 'server_error'
		// Socket.IO writes the refusal on the next tick.
		setImmediate(dropConnection, socket.conn)
		return next(Object.assign(new Error(code), { data: { code } }))
	}
	next()
}

/** Passes pushes on to the other processes. Each relay costs a commit, so those of one moment go together. */
const relayPushes = (io, shop) => {
	const waiting = []
	const flush = async () => {
		await setTimeout(RELAY_DELAY)
		while (waiting.length > 0) io.serverSideEmit('pushes', waiting.splice(0, PUSHES_PER_RELAY))
	}
	shop.events.on('pushes', (pushes) => {
		if (waiting.length === 0) shop.tasks.run('relay', flush)
		waiting.push(...pushes)
	})
}

const deliverEvents = (io, shop) => {
	const deliver = (pushes) => pushes.forEach(({ userId, session, ...push }) => io.local.to(session).emit('push', push))
	io.on('pushes', deliver)
	shop.events.on('pushes', deliver)
	shop.events.on('chatMessage', (message) => {
		io.to(message.userId).emit('message:new', message)
		// No text is sent: staff fetch it with a token that is checked each time.
		io.to('staff').emit('chat:changed', { userId: message.userId })
	})
	shop.events.on('signedOut', (room) => io.in(room).disconnectSockets(true))
}

/** Chat and pushes over Socket.IO. On PostgreSQL, an event reaches its buyer through any process. */
export const attachSockets = (app, shop, trustedProxies) => {
	const io = new Server(app.server, {
		transports: ['websocket'],
		serveClient: false,
		maxHttpBufferSize: SOCKET_LIMITS.eventBytes,
		connectTimeout: SOCKET_LIMITS.signInTime,
	})
	limitSockets(io, app, trustedProxies)
	const errorHandler = (err) => shop.log.warn({ err }, 'socket relay failed')
	if (shop.relayPool) io.adapter(createAdapter(shop.relayPool, { tableName: 'socket_attachments', errorHandler }))
	const isWithinChatEvents = createMinuteCounter(app, CHAT_EVENTS_PER_MINUTE)
	io.use(requireSignIn(shop))
	io.on('connection', (socket) => {
		const { userId, username, token } = socket.data
		socket.join(userId ? digest(token) : 'staff')
		joinAccount(socket, userId ?? `staff:${username}`)
		if (!userId) return
		app.rememberBuyer(token, userId)
		serveChat(shop, socket, async () => {
			if (!(await isWithinChatEvents(userId))) throw new Refusal(429, 'too_many_messages', { retryAfter: 60 })
			await authenticateBuyer(shop, token)
		})
	})
	deliverEvents(io, shop)
	if (shop.relayPool) relayPushes(io, shop)
	app.addHook('preClose', async () => {
		io.engine.close()
	})
	app.addHook('onClose', async () => {
		await shop.tasks.drain()
		await io.of('/').adapter.close()
	})
}
