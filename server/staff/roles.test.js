import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { refused, startTestShop } from '../testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)
const clerk = await shop.clerk()

// Every call that changes something is in one of these lists, so a new one cannot be added without choosing.
const OWNERS_CALLS = [
	'PATCH /staff/buyers/{id}',
	'PATCH /staff/settings',
	'POST /staff/direct-payments/{id}/reverse',
	'POST /staff/orders/{id}/return',
]
const CLERKS_CALLS =
	/^\w+ \/staff\/(products|categories|offers|images|chats|refunds|payments|holds|orders\/\{id\}\/(status|write-off|direct-payments))\b/

test('a clerk is refused the owner’s calls and no other', async () => {
	const { paths } = await shop.get('/openapi.json')
	const calls = Object.entries(paths)
		.filter(([path]) => path.startsWith('/staff/') && path !== '/staff/session')
		.flatMap(([path, methods]) => Object.keys(methods).map((method) => [method.toUpperCase(), path]))
	const forbidden = []
	for (const [method, path] of calls) {
		const name = `${method} ${path}`
		const { status } = await clerk.call(method, path.replace('{id}', 'none'))
		if (status === 403) forbidden.push(name)
		else assert.ok(method === 'GET' || CLERKS_CALLS.test(name), `Who may ${name}?`)
	}
	assert.deepEqual(forbidden.sort(), OWNERS_CALLS)
})

test('a session says its role, and an owner’s call with no session is a 401', async () => {
	assert.equal((await clerk.get('/staff/session')).role, 'clerk')
	assert.equal((await shop.post('/demo/staff-session')).role, 'owner')
	await refused(shop.call('PATCH', '/staff/settings', { body: {} }), 401, 'unauthorized')
})
