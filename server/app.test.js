import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { buildApp } from './app.js'
import en from './http/messages/en.js'
import fr from './http/messages/fr.js'
import { dumpAsText } from './testing/databases.js'
import { ok } from './testing/driver.js'
import { refused, startTestShop } from './testing/testShop.js'

const shop = await startTestShop()
after(shop.stop)

const description = await shop.get('/openapi.json')
const ROUTES = Object.entries(description.paths).flatMap(([path, methods]) =>
	Object.entries(methods).map(([method, operation]) => ({
		...operation,
		path,
		method: method.toUpperCase(),
		guard: Object.keys(operation.security?.[0] ?? {})[0],
	})),
)
const withId = (path, id) => path.replace(/\{\w+\}/g, id)

test('the description comes from the schemas, and only the intended routes are public', () => {
	assert.deepEqual([...new Set(ROUTES.filter(({ guard }) => !guard).map(({ path }) => path.split('/')[1]))].sort(), [
		'auth',
		'callbacks',
		'categories',
		'health',
		'media',
		'offers',
		'operators',
		'products',
		'return',
		'shop',
		'staff',
	])
	const openToAll = ROUTES.filter(({ path, guard }) => path.startsWith('/staff') && guard !== 'staff')
	assert.deepEqual(
		openToAll.map(({ method, path }) => `${method} ${path}`),
		['POST /staff/session'],
	)
	const { properties, required } = description.paths['/payments'].post.requestBody.content['application/json'].schema
	assert.deepEqual([properties.kind.enum.length, required.includes('walletNumber')], [3, true])
})

test('on every route, a buyer can neither read nor change another’s records, nor reach a staff call', async () => {
	const { buyer: owner, product, order: delivered } = await shop.deliveredCredit()
	const order = await ok(owner.order(product))
	const payment = await ok(owner.startPayment(order))
	const [notification] = (await owner.get('/notifications')).items
	const ownersIds = [order.id, delivered.id, payment.id, order.addressId, notification.id, owner.user.id]
	const other = await shop.signIn()
	const staff = await shop.staff()
	const body = {
		...order,
		...payment,
		...order.addressSnapshot,
		walletNumber: '0500000003',
		expectedTotal: 100_000,
		read: true,
	}
	const stored = await dumpAsText(shop.db)

	for (const { method, path, guard } of ROUTES.filter((route) => route.guard)) {
		const send = (id, token) =>
			shop.call(method, withId(path, id), { token, body: method === 'GET' ? undefined : body })
		for (const token of [undefined, 'none', guard === 'staff' ? other.token : staff.token]) {
			await refused(send(order.id, token), 401, 'unauthorized')
		}
		if (guard === 'staff') continue
		if (path.includes('{') || (method === 'POST' && ['/orders', '/payments'].includes(path))) {
			for (const id of [...ownersIds, 'not-an-id']) await refused(send(id, other.token), 404, 'not_found')
		} else if (method === 'GET') {
			assert.doesNotMatch(JSON.stringify(await ok(send('', other.token))), new RegExp(ownersIds.join('|')), path)
		}
	}
	assert.equal(await dumpAsText(shop.db), stored)
})

test('no odd value in any field of any route crashes a request', async () => {
	const ODD = [
		null,
		'',
		'x'.repeat(6000),
		-1,
		1e21,
		2.5,
		true,
		[],
		[[]],
		{},
		{ toString: 1 },
		'a\u0000',
		'\ud800',
		"';--",
	]
	const tokens = { buyer: (await shop.signIn()).token, staff: (await shop.staff()).token }
	const product = await shop.addProduct()
	for (const { method, path, guard, requestBody, parameters = [] } of ROUTES) {
		const url = withId(path, product.id)
		const token = tokens[guard]
		const fields = Object.keys(requestBody?.content['application/json'].schema.properties ?? {})
		const bodies =
			fields.length > 0 ? [...ODD, ...fields.flatMap((field) => ODD.map((value) => ({ [field]: value })))] : []
		const queries = parameters
			.filter((parameter) => parameter.in === 'query')
			.flatMap(({ name }) => ['%00', '-1', '9'.repeat(30), '%ff', `1&${name}=2`].map((value) => `?${name}=${value}`))
		const replies = [
			...bodies.map((body) => shop.call(method, url, { token, body })),
			...queries.map((query) => shop.call(method, url + query, { token })),
		]
		for (const { status, body } of await Promise.all(replies))
			assert.ok(status < 500, `${method} ${path}: ${JSON.stringify(body)}`)
	}
})

test('an unreadable or oversized request is refused without being echoed', async () => {
	const post = async (body, type = 'application/json') => {
		const response = await fetch(`${shop.url}/auth/code`, { method: 'POST', body, headers: { 'content-type': type } })
		return { status: response.status, body: await response.json() }
	}
	assert.doesNotMatch(JSON.stringify(await refused(post('{"phone": 0711220003'), 400, 'unreadable_request')), /1122/)
	await refused(post('phone=1', 'application/x-www-form-urlencoded'), 415, 'unreadable_request')
	await refused(post(`{"phone":${'['.repeat(30_000)}${']'.repeat(30_000)}}`), 400, 'field_not_text')
	assert.match((await refused(post(`"${'x'.repeat(70_000)}"`), 413, 'request_too_large')).message, /64 ko/)
	await refused(shop.call('GET', '/products/%E0%A4%A'), 400, 'unreadable_request')
	await refused(shop.call('GET', '/nowhere'), 404, 'not_found')
})

test('both languages word every refusal', () => assert.deepEqual(Object.keys(fr), Object.keys(en)))

test('the root address leads to the app, or in the demo to its page', async (t) => {
	const live = await buildApp({ ...shop.parts, relayPool: undefined, stopping: new AbortController() })
	t.after(() => live.close())
	assert.equal((await live.inject('/')).headers.location, '/app/')
	assert.equal((await shop.app.inject('/')).headers.location, '/demo/')
})

test('pages get the full security headers, and JSON only those that apply to it', async () => {
	const page = await shop.call('GET', '/return/none')
	const data = await shop.call('GET', '/health')
	assert.match(page.headers.get('content-security-policy'), /script-src 'self'/)
	assert.deepEqual(
		['x-content-type-options', 'content-security-policy'].map((name) => data.headers.get(name)),
		['nosniff', null],
	)
})
