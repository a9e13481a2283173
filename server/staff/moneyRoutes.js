import Joi from 'joi'
import { isDay, parsedBy, textField } from '#rules'
import { found, Refusal } from '../http/refusal.js'
import { languageOf } from '../http/request.js'
import { cursorQuery, routeSchema, page } from '../http/schemas.js'
import { refundHold } from '../ledger/holds.js'
import { refundReplySchema } from '../ledger/refunds.js'
import { paymentReplySchema, paymentView } from '../orders/views.js'
import { askAbout } from '../payments/reconcile.js'
import { findPayment } from '../payments/store.js'
import { logAction, logged } from './auditLog.js'
import { ledgerCsv } from './ledgerCsv.js'
import {
	holdReplySchema,
	listHolds,
	listPendingPayments,
	listRefunds,
	REFUND_SCOPE_NAMES,
	staffPaymentReplySchema,
	staffRefundReplySchema,
	takenRefundReplySchema,
} from './moneyLists.js'
import { correctTransfer, giveRefundBack, recordTransfer, takeRefund } from './refundQueue.js'

const scoped = (scopes) => ({
	querystring: cursorQuery.keys({
		scope: Joi.string()
			.valid(...scopes)
			.default(scopes[0]),
	}),
})

const parseRange = (value) =>
	isDay(value.from) && isDay(value.to) && value.from <= value.to ? { value } : { problem: { code: 'date_range' } }
const rangeQuery = Joi.object({ from: Joi.string().required(), to: Joi.string().required() }).custom(
	parsedBy(parseRange),
)
const transferSchema = Joi.object({ transferId: textField(100).required(), isShared: Joi.boolean() })
const correctionSchema = transferSchema.keys({ from: textField(100).required() })
const takingSchema = Joi.object({ from: textField(64) })

const askAgain = async (shop, { params, staff }) => {
	const read = async () => found(await findPayment(shop.db, params.id), 'payment')
	const payment = await read()
	if (!shop.operators[payment.operator]) throw new Refusal(409, 'operator_not_offered')
	// Logged on its own, since no transaction may stay open during a call to an operator.
	await logAction(shop, { author: staff.username, action: 'payment.ask', target: payment.id })
	await askAbout(shop, payment).catch((err) => {
		shop.log.warn({ err, paymentId: payment.id }, 'no answer')
		throw new Refusal(502, 'operator_unreachable')
	})
	return paymentView(await read())
}

/** The money that needs a person, and the ledger. */
export const moneyRoutes = async (app, { shop }) => {
	app.get('/refunds', routeSchema('Refunds', page(staffRefundReplySchema), scoped(REFUND_SCOPE_NAMES)), ({ query }) =>
		listRefunds(shop, query),
	)

	app.post(
		'/refunds/:id/take',
		routeSchema('Take a refund before paying it by hand', takenRefundReplySchema, { body: takingSchema }),
		logged(shop, 'refund.take', (tx, { params, staff, body }) => takeRefund(tx, params.id, staff, body.from)),
	)

	app.post(
		'/refunds/:id/give-back',
		routeSchema('Give back a refund, unpaid', takenRefundReplySchema),
		logged(shop, 'refund.giveBack', (tx, { params, staff }) => giveRefundBack(tx, params.id, staff), {
			details: () => ({}),
		}),
	)

	app.post(
		'/refunds/:id/sent',
		routeSchema('Record a refund sent by hand', refundReplySchema, { body: transferSchema }),
		logged(shop, 'refund.sent', (tx, { params, staff, body }) => recordTransfer(tx, params.id, staff, body)),
	)

	app.post(
		'/refunds/:id/correct',
		routeSchema('Correct the id of a transfer sent by hand', refundReplySchema, { body: correctionSchema }),
		logged(shop, 'refund.correct', (tx, { params, staff, body }) => correctTransfer(tx, params.id, staff, body)),
	)

	app.get(
		'/payments',
		routeSchema('Pending payments', page(staffPaymentReplySchema), scoped(['unresolved', 'pending'])),
		({ query }) => listPendingPayments(shop, query),
	)

	app.post('/payments/:id/ask', routeSchema('Ask the operator again', paymentReplySchema), (request) =>
		askAgain(shop, request),
	)

	app.get('/holds', routeSchema('Held money', page(holdReplySchema), { querystring: cursorQuery }), ({ query }) =>
		listHolds(shop, query),
	)

	app.post(
		'/holds/:id/refund',
		routeSchema('Refund held money', refundReplySchema),
		logged(shop, 'hold.refund', (tx, { params }) => refundHold(tx, params.id), {
			details: ({ currency }) => ({ currency }),
		}),
	)

	app.get(
		'/ledger.csv',
		{ schema: { summary: 'The ledger as CSV', querystring: rangeQuery } },
		async (request, reply) => {
			const { from, to } = request.query
			reply
				.type('text/csv; charset=utf-8')
				.header('content-disposition', `attachment; filename="ledger-${from}-${to}.csv"`)
			return ledgerCsv(shop.db, { from, to }, languageOf(request))
		},
	)
}
