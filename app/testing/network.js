import { once } from 'node:events'
import { createServer, request } from 'node:http'
import { connect } from 'node:net'
import { buffer } from 'node:stream/consumers'

/** The network between the app and a server on loopback, which a test can cut, and which lists the `calls` made. */
export const openNetwork = async (serverUrl) => {
	const { hostname, port } = new URL(serverUrl)
	const sockets = new Set()
	let isCut = false
	let faults = []
	let rewriting = null

	const takeFault = (call) => {
		const fault = faults.find((candidate) => call.startsWith(candidate.call))
		faults = faults.filter((other) => other !== fault || other.lasts)
		return fault ?? {}
	}

	const proxy = createServer(async (incoming, outgoing) => {
		const { method, url, headers } = incoming
		const body = await buffer(incoming).catch(() => '')
		const call = `${method} ${url}`
		const { lose, hold, delay } = takeFault(call)
		network.calls.push({ call, headers, body: String(body) })
		if (lose === 'request') return outgoing.destroy()
		await delay?.()
		const sent = rewriting ? rewriting.request(String(body)) : body
		const sentHeaders = { ...headers, 'content-length': Buffer.byteLength(sent), 'accept-encoding': 'identity' }
		request({ hostname, port, method, path: url, headers: sentHeaders, agent: false }, async (reply) => {
			await hold?.()
			if (lose === 'reply') return reply.resume().on('end', () => outgoing.destroy())
			if (!rewriting) return reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers))
			const text = rewriting.reply(String(await buffer(reply)))
			outgoing.writeHead(reply.statusCode, { ...reply.headers, 'content-length': Buffer.byteLength(text) }).end(text)
		})
			.on('error', () => outgoing.destroy())
			.end(sent)
	})

	proxy.on('connection', (socket) => {
		if (isCut) socket.destroy()
		sockets.add(socket.on('close', () => sockets.delete(socket)))
	})

	proxy.on('upgrade', ({ url, headers }, socket) => {
		const upstream = connect(port, hostname)
		const fields = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`)
		upstream.write(`GET ${url} HTTP/1.1\r\n${fields.join('')}\r\n`)
		socket.pipe(upstream).pipe(socket)
		const hangUp = () => [socket, upstream].forEach((end) => end.destroy())
		for (const end of [socket, upstream]) end.on('error', hangUp).on('close', hangUp)
	})

	await once(proxy.listen(0, '127.0.0.1'), 'listening')

	const network = {
		url: `http://127.0.0.1:${proxy.address().port}`,
		calls: [],
		/** The calls that start with, say, 'POST /payments'. */
		callsTo: (start) => network.calls.filter(({ call }) => call.startsWith(start)),
		/** The next such call reaches the server, but its reply never comes back. */
		loseReply: (call) => faults.push({ call, lose: 'reply' }),
		/** The next such call never reaches the server. */
		loseRequest: (call) => faults.push({ call, lose: 'request' }),
		/** Keeps back the reply to the next such call. Once it is held, gives the function that lets it go. */
		holdReply: (call) => new Promise((onHeld) => faults.push({ call, hold: () => new Promise(onHeld) })),
		/** The same, but the call is held before it reaches the server. */
		holdRequest: (call) => new Promise((onHeld) => faults.push({ call, delay: () => new Promise(onHeld) })),
		/** No such call reaches the server until `restore`. */
		block: (call) => faults.push({ call, lose: 'request', lasts: true }),
		/** Plays a newer server: `request` and `reply` each turn a body's text into another. */
		rewrite: (functions) => {
			rewriting = functions
		},
		cut: () => {
			isCut = true
			sockets.forEach((socket) => socket.destroy())
		},
		restore: () => {
			isCut = false
			faults = []
		},
		close: () => {
			network.cut()
			proxy.close()
		},
	}
	return network
}
