import accepts from '@fastify/accepts'
import compress from '@fastify/compress'
import Fastify, { LogController } from 'fastify'
import { sql } from 'kysely'
import { MINUTE } from '#rules'
import { addressRoutes } from './accounts/addressRoutes.js'
import { profileRoutes, signInRoutes } from './accounts/routes.js'
import { authenticateBuyer } from './accounts/sessions.js'
import { catalogRoutes } from './catalog/routes.js'
import { chatRoutes } from './chat/routes.js'
import { answerError } from './http/errors.js'
import { readInputs } from './http/input.js'
import { logRequest } from './http/log.js'
import { describeApi, guardRoutes } from './http/openapi.js'
import { singlePageSite } from './http/pages.js'
import { limitCalls } from './http/rateLimits.js'
import { found, Refusal } from './http/refusal.js'
import { readBearerToken } from './http/request.js'
import { routeSchema, record, text } from './http/schemas.js'
import { addSecurityHeaders } from './http/securityHeaders.js'
import { notificationRoutes } from './notifications/routes.js'
import { creditRoutes } from './orders/creditLimit.js'
import { orderRoutes } from './orders/routes.js'
import { operatorRoutes } from './payments/operatorRoutes.js'
import { paymentRoutes } from './payments/routes.js'
import { shopRoutes } from './settings/routes.js'
import { attachSockets } from './sockets.js'
import { staffRoutes } from './staff/routes.js'

const MAX_BODY_BYTES = 64 * 1024

// A page of a list is compressed in less time than it takes to hand it to another thread.
const COMPRESSION = { encodings: ['br', 'gzip'], globalDecompression: false, threshold: 512, syncThreshold: 32 * 1024 }

const buyerRoutes = async (scope, { shop }) => {
	scope.decorateRequest('user', null)
	guardRoutes(scope, 'buyer', async (request) => {
		request.user = await authenticateBuyer(shop, readBearerToken(request))
		scope.rememberBuyer(readBearerToken(request), request.user.id)
	})
	for (const routes of [
		profileRoutes,
		addressRoutes,
		creditRoutes,
		orderRoutes,
		paymentRoutes,
		notificationRoutes,
		chatRoutes,
	]) {
		scope.register(routes, { shop })
	}
}

const api = async (scope, { shop }) => {
	scope.addHook('onRequest', (request, reply, done) => {
		reply.header('shop-time', shop.clock.now().toISOString()).header('cache-control', 'no-store')
		done()
	})
	scope.get(
		'/health',
		routeSchema('Whether the database answers and takes writes', record({ status: text })),
		async () => {
			// This changes no row, but a read-only database refuses it.
			await sql`delete from shop where false`.execute(shop.db)
			return { status: 'ok' }
		},
	)
	for (const routes of [signInRoutes, shopRoutes, catalogRoutes, operatorRoutes, buyerRoutes, staffRoutes]) {
		scope.register(routes, { shop })
	}
}

/**
 * The whole HTTP and socket interface of a shop, not yet listening. `trustedProxies` lists those whose
 * `X-Forwarded-For` is believed, and `limits` are the options of `limitCalls`.
 */
export const buildApp = async (shop, { trustedProxies = ['loopback'], homePath = '/app/', ...limits } = {}) => {
	const app = Fastify({
		loggerInstance: shop.log,
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy: trustedProxies,
		bodyLimit: MAX_BODY_BYTES,
		requestTimeout: 2 * MINUTE,
		frameworkErrors: (error, request, reply) =>
			reply.code(400).send(new Refusal(400, 'unreadable_request').bodyIn('fr')),
	})
	readInputs(app)
	app.setErrorHandler(answerError)
	app.addHook('onResponse', logRequest)
	await app.register(accepts)
	await addSecurityHeaders(app)
	await app.register(compress, COMPRESSION)
	await limitCalls(app, limits)
	await describeApi(app)
	app.setNotFoundHandler({ preHandler: app.rateLimit() }, async () => found(null, 'page'))
	app.get('/', (request, reply) => reply.redirect(homePath))
	app.register(api, { shop })
	app.register(singlePageSite, { prefix: '/app', folder: new URL('../app/dist/', import.meta.url) })
	app.register(singlePageSite, { prefix: '/console', folder: new URL('../console/dist/', import.meta.url) })
	attachSockets(app, shop, trustedProxies)
	app.addHook('preClose', async () => shop.stopping.abort())
	app.addHook('onClose', () => shop.tasks.drain())
	return app
}
