import { setTimeout } from 'node:timers/promises'
import { createAdapter } from '@socket.io/postgres-adapter'
import { Server } from 'socket.io'
import { LANGUAGES } from '#rules'
import { userOfToken } from './accounts/sessions.js'
import { serveChat } from './chat/socket.js'
import { digest } from './db/values.js'
import { Refusal } from './http/refusal.js'
import { staffOfToken } from './staff/accounts.js'

const MAX_EVENT_BYTES = 64 * 1024
// The adapter sends by NOTIFY, whose payload holds 8,000 bytes.
const PUSHES_A_RELAY = 10
const RELAY_DELAY = 50

const admit = async (shop, socket) => {
	const { token, language, staff } = socket.handshake.auth
	socket.data.token = typeof token === 'string' ? token : ''
	if (staff) return staffOfToken(shop, socket.data.token)
	const user = await userOfToken(shop, socket.data.token)
	Object.assign(socket.data, { userId: user.id, language: LANGUAGES.includes(language) ? language : user.language })
}

const refuseConnection = (shop, error) => {
	if (!(error instanceof Refusal)) shop.log.error({ err: error }, 'socket refused')
	const code = error instanceof Refusal ? error.code : 'server_error'
	return Object.assign(new Error(code), { data: { code } })
}

/** Passes pushes on to the other processes. Each relay costs a commit, so those of one moment go together. */
const relayPushes = (io, shop) => {
	const waiting = []
	const flush = async () => {
		await setTimeout(RELAY_DELAY)
		while (waiting.length > 0) io.serverSideEmit('pushes', waiting.splice(0, PUSHES_A_RELAY))
	}
	shop.events.on('pushes', (pushes) => {
		if (waiting.length === 0) shop.tasks.run('relay', flush)
		waiting.push(...pushes)
	})
}

const deliverEvents = (io, shop) => {
	const deliver = (pushes) => pushes.forEach(({ userId, ...push }) => io.local.to(userId).emit('push', push))
	io.on('pushes', deliver)
	shop.events.on('pushes', deliver)
	shop.events.on('chatMessage', (message) => {
		io.to(message.userId).emit('message:new', message)
		// Only a nudge: staff fetch the words with a token that is checked each time.
		io.to('staff').emit('chat:changed', { userId: message.userId })
	})
	shop.events.on('signedOut', (room) => io.in(room).disconnectSockets(true))
}

/** Chat and pushes over Socket.IO. On PostgreSQL, an event reaches its buyer through any process. */
export const attachSockets = (app, shop) => {
	const io = new Server(app.server, {
		transports: ['websocket'],
		serveClient: false,
		maxHttpBufferSize: MAX_EVENT_BYTES,
	})
	const errorHandler = (err) => shop.log.warn({ err }, 'socket relay failed')
	if (shop.relayPool) io.adapter(createAdapter(shop.relayPool, { tableName: 'socket_attachments', errorHandler }))
	io.use((socket, next) =>
		admit(shop, socket).then(
			() => next(),
			(error) => next(refuseConnection(shop, error)),
		),
	)
	io.on('connection', (socket) => {
		const { userId, token } = socket.data
		if (!userId) return socket.join('staff')
		socket.join([userId, digest(token)])
		serveChat(shop, socket, () => userOfToken(shop, token))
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
