import { randomInt } from 'node:crypto'
import { sql } from 'kysely'
import { cashTotalOf, LIMITS, quoteCredit, totalOf } from '#rules'
import { reserveStock } from '../catalog/products.js'
import { lockBuyer } from '../db/buyerLock.js'
import { transact } from '../db/transaction.js'
import { asId, asJson } from '../db/values.js'
import { found, Refusal, refuseProblem } from '../http/refusal.js'
import { replayed } from './idempotency.js'
import { lockOrder } from './store.js'

// No 0, O, 1, I or L: a reference gets read out over the phone.
const REF_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const newRef = () => `CMD-${Array.from({ length: 6 }, () => REF_ALPHABET[randomInt(REF_ALPHABET.length)]).join('')}`

const checkTotal = (terms, expectedTotal) => {
	if (totalOf(terms) !== expectedTotal) throw new Refusal(409, 'price_changed', { total: totalOf(terms) })
}

const termsOf = (product, request) => {
	if (request.mode === 'cash') {
		const terms = { cashTotal: cashTotalOf(product, request.qty) }
		checkTotal(terms, request.expectedTotal)
		return terms
	}
	const { cashTotal, creditTotal, downPayment, frequency, count, problem } = quoteCredit(product, request)
	// A new price moves the bounds too, and is the cause that the buyer needs to hear.
	if (creditTotal) checkTotal({ creditTotal }, request.expectedTotal)
	refuseProblem(problem)
	return { cashTotal, creditTotal, downPayment, frequency, count }
}

const findKeyedOrUnpaid = async (db, userId, idempotencyKey) => {
	const { rows } = await sql`
		select id, idempotency_key from orders where user_id = ${userId} and idempotency_key = ${idempotencyKey}
		union all
		select id, idempotency_key from orders where user_id = ${userId} and status = 'awaiting_payment'`.execute(db)
	return rows
}

const findAddress = (db, userId, id) =>
	db
		.selectFrom('addresses')
		.select(['label', 'city', 'commune', 'landmark', 'phone', 'lat', 'lng'])
		.where('id', '=', id)
		.where('userId', '=', userId)
		.executeTakeFirst()

const insertOrder = async (db, values) => {
	const order = await db
		.insertInto('orders')
		.values({ ...values, ref: newRef() })
		.onConflict((conflict) => conflict.column('ref').doNothing())
		.returningAll()
		.executeTakeFirst()
	// The random reference was taken, so draw another.
	return order ?? insertOrder(db, values)
}

/** Reserves the stock and makes the order, or gives back the one that this key already made. */
export const placeOrder = (shop, userId, body, idempotencyKey = null) =>
	transact(shop, async ({ db, now }) => {
		const request = { ...body, productId: asId(body.productId), addressId: asId(body.addressId) }
		await lockBuyer(db, userId)
		const earlier = await findKeyedOrUnpaid(db, userId, idempotencyKey)
		const keyed = idempotencyKey && earlier.find((order) => order.idempotencyKey === idempotencyKey)
		if (keyed) {
			const first = await lockOrder(db, keyed.id)
			return { order: replayed(first, request, { expectedTotal: totalOf(first) }), isReplay: true }
		}
		if (earlier.length >= LIMITS.maxUnpaidOrders) throw new Refusal(409, 'too_many_unpaid_orders')

		const address = found(await findAddress(db, userId, request.addressId), 'address')
		const product = await reserveStock(db, request.productId, request.qty)
		const order = await insertOrder(db, {
			userId,
			idempotencyKey,
			productId: product.id,
			productName: product.name,
			productImageUrl: product.imageUrls[0],
			unitPrice: product.cashPrice,
			qty: request.qty,
			mode: request.mode,
			addressId: request.addressId,
			addressSnapshot: asJson(address),
			status: 'awaiting_payment',
			timeline: asJson([{ status: 'awaiting_payment', at: now }]),
			createdAt: now,
			...termsOf(product, request),
		})
		return { order, isReplay: false }
	})
