import Joi from 'joi'
import { dayOf, parsedBy, textField, timeOf } from '#rules'
import { found, Refusal } from '../http/refusal.js'
import { languageOf } from '../http/request.js'
import { cursorQuery, describe, page } from '../http/shapes.js'
import { refundHold } from '../ledger/holds.js'
import { refundShape } from '../ledger/refunds.js'
import { paymentShape, paymentView } from '../orders/views.js'
import { askAbout } from '../payments/reconcile.js'
import { findPayment } from '../payments/store.js'
import { logAction, logged } from './auditLog.js'
import { ledgerCsv } from './ledgerCsv.js'
import {
	holdShape,
	listHolds,
	listPendingPayments,
	listRefunds,
	REFUND_SCOPE_NAMES,
	staffPaymentShape,
	staffRefundShape,
	takenRefundShape,
} from './moneyLists.js'
import { giveRefundBack, recordTransfer, takeRefund } from './refundQueue.js'

const scoped = (scopes) => ({
	querystring: cursorQuery.keys({
		scope: Joi.string()
			.valid(...scopes)
			.default(scopes[0]),
	}),
})

const isDay = (day) => /^2\d{3}-/.test(day) && !Number.isNaN(timeOf(day)) && dayOf(day) === day
const parseRange = (value) =>
	isDay(value.from) && isDay(value.to) && value.from <= value.to ? { value } : { problem: { code: 'date_range' } }
const rangeQuery = Joi.object({ from: Joi.string().required(), to: Joi.string().required() }).custom(
	parsedBy(parseRange),
)
const transferSchema = Joi.object({ transferId: textField(100).required() })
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
	app.get('/refunds', describe('Refunds', page(staffRefundShape), scoped(REFUND_SCOPE_NAMES)), ({ query }) =>
		listRefunds(shop, query),
	)

	app.post(
		'/refunds/:id/take',
		describe('Take a refund before paying it by hand', takenRefundShape, { body: takingSchema }),
		logged(shop, 'refund.take', (tx, { params, staff, body }) => takeRefund(tx, params.id, staff.username, body.from)),
	)

	app.post(
		'/refunds/:id/give-back',
		describe('Give back a refund, unpaid', takenRefundShape),
		logged(shop, 'refund.giveBack', (tx, { params, staff }) => giveRefundBack(tx, params.id, staff.username), {
			details: {},
		}),
	)

	app.post(
		'/refunds/:id/sent',
		describe('Record a refund sent by hand', refundShape, { body: transferSchema }),
		logged(shop, 'refund.sent', (tx, { params, staff, body }) =>
			recordTransfer(tx, params.id, staff.username, body.transferId),
		),
	)

	app.get(
		'/payments',
		describe('Pending payments', page(staffPaymentShape), scoped(['unresolved', 'pending'])),
		({ query }) => listPendingPayments(shop, query),
	)

	app.post('/payments/:id/ask', describe('Ask the operator again', paymentShape), (request) => askAgain(shop, request))

	app.get('/holds', describe('Held money', page(holdShape), { querystring: cursorQuery }), ({ query }) =>
		listHolds(shop, query),
	)

	app.post(
		'/holds/:id/refund',
		describe('Refund held money', refundShape),
		logged(shop, 'hold.refund', (tx, { params }) => refundHold(tx, params.id), { details: {} }),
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
