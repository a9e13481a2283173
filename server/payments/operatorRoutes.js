import { OPERATORS } from '#rules'
import { wholeList } from '../db/paging.js'
import { asId } from '../db/values.js'
import { returnPage as en } from '../http/messages/en.js'
import { returnPage as fr } from '../http/messages/fr.js'
import { plainPage } from '../http/pages.js'
import { found, Refusal } from '../http/refusal.js'
import { languageOf } from '../http/request.js'
import { routeSchema, boolean, page, record, text } from '../http/schemas.js'
import { ForgedCallback } from '../operators/errors.js'
import { callSoon } from '../operators/pacing.js'
import { recordReport } from './reports.js'
import { findPayment, forAdapter } from './store.js'

// All of an operator's callbacks come from a few IP addresses.
const CALLBACKS_A_MINUTE = 120_000

const RETURN_PAGE = { fr, en }

const readCallback = async (shop, request) => {
	const { operator, segment } = request.params
	const findOwnPayment = async (id) => {
		const payment = await findPayment(shop.db, id)
		return payment?.operator === operator ? forAdapter(payment) : null
	}
	const adapter = found(Object.hasOwn(shop.operators, operator) && shop.operators[operator], 'operator')
	const rawBody = request.body ?? Buffer.alloc(0)
	try {
		return await adapter.readCallback({
			headers: request.headers,
			rawBody,
			segment,
			now: shop.clock.now(),
			findPayment: findOwnPayment,
			paced: (call) => callSoon(shop, operator, call),
		})
	} catch (err) {
		if (err instanceof ForgedCallback) throw new Refusal(401, 'forged_callback')
		request.log.warn({ err }, 'callback not checked')
		throw new Refusal(503, 'operator_unreachable')
	}
}

const callbackRoutes = async (app, { shop }) => {
	// A signature covers the bytes as they were sent.
	app.removeAllContentTypeParsers()
	app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => done(null, body))
	for (const url of ['/callbacks/:operator', '/callbacks/:operator/:segment']) {
		app.route({
			method: ['POST', 'PUT'],
			url,
			...routeSchema('An operator’s callback, acknowledged after the commit', record({ received: boolean })),
			config: { rateLimit: { max: CALLBACKS_A_MINUTE }, countsOnlyRefusals: true },
			handler: async (request) => {
				const report = await readCallback(shop, request)
				if (report) await recordReport(shop, request.params.operator, report)
				return { received: true }
			},
		})
	}
}

/** What faces the operators: their list, their callbacks, and the page to which theirs send a payer back. */
export const operatorRoutes = async (app, { shop }) => {
	app.register(callbackRoutes, { shop })

	app.get(
		'/operators',
		routeSchema('The operators this shop can take', page(record({ id: text, name: text }))),
		async () =>
			wholeList(Object.entries(OPERATORS).flatMap(([id, { name }]) => (shop.operators[id] ? { id, name } : []))),
	)

	// Says nothing of the payment: whoever pays may not be the buyer.
	app.get(
		'/return/:id',
		{ schema: { summary: 'Leads from an operator’s page back to the app' } },
		async (request, reply) => {
			const id = asId(request.params.id)
			const language = languageOf(request)
			const { title, explanation, toApp, toBrowser } = RETURN_PAGE[language]
			const links = `<a href="installmentshopping://payments/${id}">${toApp}</a><a href="/app/payments/${id}">${toBrowser}</a>`
			return plainPage(reply, { language, title, body: `<p>${explanation}</p>${links}` })
		},
	)
}
