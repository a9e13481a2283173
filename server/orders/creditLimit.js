import { summarizeCredit } from '#rules'
import { boolean, integer, listOf, nullable, record, routeSchema, text } from '../http/schemas.js'
import { readSettings } from '../settings/settings.js'

export const creditReplySchema = record({
	ceiling: integer,
	owed: integer,
	available: integer,
	creditWhileLate: boolean,
	arrears: integer,
	lateOrderId: nullable(text),
	unpaid: listOf(record({ orderId: text, productId: text, financed: integer })),
})

/** What a buyer owes on credit and may still borrow. Under the buyer's lock, no other order can be placed meanwhile. */
export const readCredit = async ({ db, clock }, buyer) => {
	const { creditCeiling, creditWhileLate } = await readSettings(db)
	const orders = await db
		.selectFrom('orders')
		.selectAll()
		.where('userId', '=', buyer.id)
		.where('inHistory', '=', false)
		.orderBy('seq')
		.execute()
	return summarizeCredit(orders, { ceiling: buyer.creditCeiling ?? creditCeiling, creditWhileLate }, clock.now())
}

/** The call that lets the app explain a refusal before checkout. */
export const creditRoutes = async (app, { shop }) => {
	app.get('/me/credit', routeSchema('What the buyer owes and may still borrow', creditReplySchema), ({ user }) =>
		readCredit(shop, user),
	)
}
