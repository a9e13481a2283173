import { once } from 'node:events'
import { createServer } from 'node:http'
import config from '../config'
import { createClient, isRefusal } from './client'

const SHOP = { 'shop-time': '2027-01-06T08:00:00.000Z', 'content-type': 'application/json' }
let server

const createTestClient = async (answer, getToken = () => 'token') => {
	server = createServer(answer)
	await once(server.listen(0, '127.0.0.1'), 'listening')
	Object.assign(config, { shopUrl: `http://127.0.0.1:${server.address().port}`, requestTimeout: 15_000 })
	const told = { onReply: jest.fn(), onNoReply: jest.fn(), onUnauthorized: jest.fn() }
	return { ...told, send: createClient({ ...told, getToken, getLanguage: () => 'fr' }) }
}

afterEach(() => server.close().closeAllConnections())

test('a carrier’s page is no reply, whatever its status', async () => {
	const { send, onNoReply, onUnauthorized } = await createTestClient(({ url }, reply) =>
		reply.writeHead(Number(url.slice(1))).end('<h1>Rechargez</h1>'),
	)
	for (const status of [200, 401, 502])
		expect(await send({ url: `/${status}` })).toEqual({ error: { code: 'unreachable' } })
	expect(onNoReply).toHaveBeenCalledTimes(3)
	expect(onUnauthorized).not.toHaveBeenCalled()
})

test('a timeout is no refusal, and its error holds nothing of the request', async () => {
	const { send } = await createTestClient(() => {})
	config.requestTimeout = 50
	const { error } = await send({ method: 'POST', url: '/payments', data: { walletNumber: '+2250700000001' } })
	expect(error).toEqual({ code: 'timeout' })
	expect(isRefusal(error)).toBe(false)
})

test('a 401 ends the session that was refused, and not one begun since', async () => {
	let token = 'first'
	const { send, onUnauthorized } = await createTestClient(
		(request, reply) => reply.writeHead(401, SHOP).end('{}'),
		() => token,
	)
	const late = send({ url: '/me' })
	token = 'second'
	await late
	expect(onUnauthorized).not.toHaveBeenCalled()

	await send({ url: '/me' })
	expect(onUnauthorized).toHaveBeenCalledTimes(1)
})
