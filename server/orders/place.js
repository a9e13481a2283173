import { randomInt } from 'node:crypto'
import { sql } from 'kysely'
import { cashTotalOf, findCreditProblem, findFirstPaymentProblem, quoteCredit, totalOf } from '#rules'
import { reserveStock } from '../catalog/products.js'
import { lockBuyer } from '../db/buyerLock.js'
import { runOnce } from '../db/idempotency.js'
import { transact } from '../db/transaction.js'
import { asId, asJson } from '../db/values.js'
import { found, Refusal, refuseProblem } from '../http/refusal.js'
import { readCredit } from './creditLimit.js'
import { cancelReplacedOrder } from './replace.js'
import { checkUnpaidLimits } from './unpaidLimits.js'

// No 0, O, 1, I or L: a reference gets read out over the phone.
const REF_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const newRef = () => `CMD-${Array.from({ length: 6 }, () => REF_ALPHABET[randomInt(REF_ALPHABET.length)]).join('')}`

const checkTotal = (terms, expectedTotal) => {
	if (totalOf(terms) !== expectedTotal) throw new Refusal(409, 'price_changed', { total: totalOf(terms) })
}

const priceOrder = (product, request) => {
	if (request.mode === 'cash') {
		const terms = { cashTotal: cashTotalOf(product, request.qty) }
		checkTotal(terms, request.expectedTotal)
		return terms
	}
	const quote = quoteCredit(product, request)
	// A new price moves the bounds too, and is the cause that the buyer needs to hear.
	if (quote.creditTotal) checkTotal(quote, request.expectedTotal)
	refuseProblem(quote.problem)
	return quote
}

/** SQL for a copy of one of the buyer's addresses, or for null if they have none with that id. */
const copyAddress = (userId, id) => sql`(
	select to_jsonb(address) from (
		select label, city, commune, landmark, phone, lat, lng from addresses where id = ${id} and user_id = ${userId}
	) as address
)`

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

const createOrder = async (tx, { id, userId }, request) => {
	const { db, now } = tx
	const buyer = await lockBuyer(db, userId)
	if (request.replaces) await cancelReplacedOrder(tx, userId, request)
	await checkUnpaidLimits(tx, buyer)
	const credit = request.mode === 'credit' && (await readCredit(tx, buyer))
	// The terms come from the locked product, so no price change can slip in. A refusal rolls the reservation back.
	const product = await reserveStock(db, request.productId, request.qty)
	const terms = priceOrder(product, request)
	refuseProblem(findFirstPaymentProblem(terms))
	if (credit) refuseProblem(findCreditProblem(credit, terms))
	const order = await insertOrder(db, {
		id,
		userId,
		buyerName: buyer.fullName,
		productId: product.id,
		productName: product.name,
		productImageUrl: product.imageUrls[0],
		unitPrice: product.cashPrice,
		qty: request.qty,
		mode: request.mode,
		addressId: request.addressId,
		addressSnapshot: copyAddress(userId, request.addressId),
		status: 'awaiting_payment',
		timeline: asJson([{ status: 'awaiting_payment', at: now }]),
		createdAt: now,
		cashTotal: terms.cashTotal,
		creditTotal: terms.creditTotal,
		downPayment: terms.downPayment,
		frequency: terms.frequency,
		count: terms.count,
	})
	found(order.addressSnapshot, 'address')
	return order
}

/** Reserves the stock and makes the order. A repeat under the same key returns only the first order's id. */
export const placeOrder = async (shop, userId, body, key) => {
	const request = { ...body, productId: asId(body.productId), addressId: asId(body.addressId) }
	const { isReplay = false, ...order } = await transact(shop, (tx) =>
		runOnce(
			tx.db,
			{ owner: userId, scope: 'order', key, body: request },
			{ run: (id) => createOrder(tx, { id, userId }, request), replay: (id) => ({ id, isReplay: true }) },
		),
	)
	return { order, isReplay }
}
