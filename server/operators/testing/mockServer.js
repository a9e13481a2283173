import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { parseJson } from '../http.js'

const write = (response, [status, body = '', headers]) =>
	response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body))

const quoteCall = (call, reply) => `Could not handle ${call.url.search} ${call.text} ${JSON.stringify(reply)}`
const outage = (response, call, reply) => write(response, [503, { code: call.text, message: quoteCall(call, reply) }])
const cut = (response) => response.destroy()
const silence = () => {}

// `acts` says whether the service carries the request out before the reply goes wrong.
const FAULTS = {
	hang: { acts: false, answer: silence },
	hang_after: { acts: true, answer: silence },
	drop: { acts: false, answer: cut },
	lose_reply: { acts: true, answer: cut },
	error: { acts: false, answer: outage },
	error_after: { acts: true, answer: outage },
	garble: { acts: true, answer: (response, call, reply) => write(response, [200, `<p>${quoteCall(call, reply)}`]) },
}

/** The ways in which a call can go wrong. The error and garbled replies quote the request, wallet number included. */
export const FAULT_NAMES = Object.keys(FAULTS)

/**
 * A loopback HTTP service. `routes` is `{ name: [/METHOD path/, (call, ...groups) => [status, body]] }`, and `guard`
 * may refuse a call before its route sees it.
 */
export const startMockServer = async (routes, guard = () => null) => {
	const planned = []
	const takePlanned = ({ name }) => {
		const position = planned.findIndex((plan) => (plan.name ?? name) === name)
		return position < 0 ? undefined : planned.splice(position, 1)[0].fault
	}

	const mock = {
		/** How many calls each route has received. */
		counts: Object.fromEntries(Object.keys(routes).map((name) => [name, 0])),
		/** Spoils the next call (to that route) with a fault's name, or answers it with `[status, body]`. */
		failNext: (fault, name) => planned.push({ fault, name }),
		/** Replace it to choose a fault for each call. The call waits for it. */
		faultFor: () => undefined,
		/** Replace it to learn that a call has been left without an answer. */
		onHang: () => {},
	}

	const handle = async (request, response) => {
		const url = new URL(request.url, mock.url)
		const requestLine = `${request.method} ${url.pathname}`
		const [name, [pattern, route] = []] = Object.entries(routes).find(([, [path]]) => path.test(requestLine)) ?? []
		if (!name) return write(response, [404, 'No such route'])
		const body = await text(request).catch(() => null)
		if (body === null) return cut(response)
		const call = { name, url, headers: request.headers, text: body, json: parseJson(body) }
		mock.counts[name] += 1
		const fault = takePlanned(call) ?? (await mock.faultFor(call))
		if (Array.isArray(fault)) return write(response, fault)
		const { acts = true, answer } = FAULTS[fault] ?? {}
		const reply = acts ? (guard(call) ?? (await route(call, ...pattern.exec(requestLine).slice(1)))) : null
		if (answer === silence) mock.onHang(call)
		return answer ? answer(response, call, reply) : write(response, reply)
	}

	// Idle connections stay open, so that none closes just as a call sets out on it.
	const server = createServer({ keepAliveTimeout: 0 }, handle).listen(0, '127.0.0.1')
	await once(server, 'listening')
	return Object.assign(mock, {
		url: `http://127.0.0.1:${server.address().port}`,
		stop() {
			server.close().closeAllConnections()
		},
	})
}
