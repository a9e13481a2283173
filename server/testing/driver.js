const ADDRESS = {
	label: 'Maison',
	city: 'Abidjan',
	commune: 'Yopougon',
	landmark: 'Près du marché',
	phone: '0700000099',
}

const PRODUCT = {
	name: 'Téléviseur test',
	description: '',
	imageUrls: [],
	cashPrice: 100_000,
	creditMarkupPct: 20,
	minDownPct: 20,
	allowedDailyDays: [30, 365, 730],
	allowedMonthlyMonths: [3, 6],
	stock: 10,
}

/** 120,000 in all, 24,000 down, 6 × 16,000, on the default product. */
export const CREDIT = { mode: 'credit', frequency: 'monthly', count: 6, downPayment: 24_000, expectedTotal: 120_000 }

/** The stand-in leaves this wallet's payments pending until `decide`. */
export const PENDING_WALLET = { operator: 'mtn', walletNumber: '0500000003' }

/** The body of a reply that must have succeeded. */
export const ok = async (reply) => {
	const { status, body } = await reply
	if (status >= 300) throw new Error(`The shop answered ${status}: ${JSON.stringify(body)}`)
	return body
}

const once = (make) => {
	let made
	return () => (made ??= make())
}

/** A caller's verbs: `call` gives `{ status, body, headers }`, and the others the body of a success. */
const callerWith = (send, token) => {
	const call = (method, path, options) => send(method, path, { token, ...options })
	const verb = (method) => (path, body) => ok(call(method, path, { body }))
	return { token, call, get: verb('GET'), post: verb('POST'), patch: verb('PATCH'), delete: verb('DELETE') }
}

/**
 * Drives a shop over HTTP as its buyers and staff would. By default it uses the demo's controls; for a live shop,
 * pass `codeFor(phone)` and `staffToken()`.
 */
export const driveShop = (url, live = {}) => {
	let buyers = 0

	const call = async (method, path, { body, token, headers } = {}) => {
		const response = await fetch(url + path, {
			method,
			body: body === undefined ? undefined : JSON.stringify(body),
			headers: {
				'accept-language': 'en',
				...(body !== undefined && { 'content-type': 'application/json' }),
				...(token && { authorization: `Bearer ${token}` }),
				...headers,
			},
		})
		const isJson = response.headers.get('content-type')?.includes('json')
		return {
			status: response.status,
			headers: response.headers,
			body: await (isJson ? response.json() : response.text()),
		}
	}

	const visitor = callerWith(call)
	const codeFor =
		live.codeFor ?? (async (phone) => (await visitor.get(`/demo/sms?phone=${encodeURIComponent(phone)}`)).code)
	const staffToken = live.staffToken ?? (async () => (await visitor.post('/demo/staff-session')).token)
	const staff = once(async () => callerWith(call, await staffToken()))
	const clerk = once(async () => callerWith(call, (await visitor.post('/demo/staff-session', { role: 'clerk' })).token))
	const categoryId = once(async () => {
		const [first] = (await visitor.get('/categories')).items
		return (first ?? (await (await staff()).post('/staff/categories', { name: 'Électronique' }))).id
	})

	const decide = (paymentId, outcome = 'success', callbacks = 1) =>
		visitor.post(`/demo/payments/${paymentId}`, { outcome, callbacks })

	/** A signed-in buyer with a name. `order` and `startPayment` give whole replies, so that refusals can be read. */
	const signIn = async (phone = `+22507${String(10_000_000 + ++buyers)}`, profile = { fullName: 'Client Test' }) => {
		await visitor.post('/auth/code', { phone })
		const session = await visitor.post('/auth/verify', { phone, code: await codeFor(phone) })
		const buyer = callerWith(call, session.token)
		const address = once(() => buyer.post('/addresses', ADDRESS))
		const order = async (product, fields, headers) => {
			const body = {
				productId: product.id,
				qty: 1,
				addressId: (await address()).id,
				mode: 'cash',
				expectedTotal: product.cashPrice,
			}
			return buyer.call('POST', '/orders', { body: { ...body, ...fields }, headers })
		}
		const startPayment = ({ id, mode, cashTotal, downPayment }, fields, headers) => {
			const first =
				mode === 'cash' ? { kind: 'cash_full', amount: cashTotal } : { kind: 'down_payment', amount: downPayment }
			const body = {
				orderId: id,
				...first,
				...(fields?.amount && { kind: 'installment' }),
				...PENDING_WALLET,
				...fields,
			}
			return buyer.call('POST', '/payments', { body, headers })
		}
		/** Pays the first payment, or an installment when `fields` has an amount, and gives the order after. */
		const pay = async (target, fields) => {
			await decide((await ok(startPayment(target, fields))).id)
			return buyer.get(`/orders/${target.id}`)
		}
		const buy = async (product, fields, wallet) => pay(await ok(order(product, fields)), wallet)
		return { ...buyer, phone, user: await buyer.patch('/me', profile), address, order, startPayment, pay, buy }
	}

	const now = async () => new Date((await call('GET', '/health')).headers.get('shop-time'))
	const moveClock = (moment) => visitor.post('/demo/clock', { now: moment })
	const setStatus = async (orderId, status) => (await staff()).post(`/staff/orders/${orderId}/status`, { status })

	return {
		...visitor,
		url,
		codeFor,
		signIn,
		staff,
		clerk,
		decide,
		setStatus,
		addProduct: async (fields) =>
			(await staff()).post('/staff/products', { ...PRODUCT, categoryId: await categoryId(), ...fields }),
		deliver: async (orderId) => {
			await setStatus(orderId, 'preparing')
			await setStatus(orderId, 'out_for_delivery')
			return setStatus(orderId, 'delivered')
		},
		now,
		moveClock,
		skip: async (milliseconds) => moveClock(new Date((await now()).getTime() + milliseconds)),
	}
}
