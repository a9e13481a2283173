import Joi from 'joi'
import { ROLES, textField } from '#rules'
import { guardRoutes } from '../http/openapi.js'
import { readBearerToken, toNetwork } from '../http/request.js'
import { dateTime, extend, nothing, oneOf, record, routeSchema, text } from '../http/schemas.js'
import { signOutStaff, authenticateStaff } from './accounts.js'
import { buyerRoutes } from './buyerRoutes.js'
import { catalogRoutes } from './catalogRoutes.js'
import { chatRoutes } from './chatRoutes.js'
import { imageRoutes } from './imageRoutes.js'
import { directPaymentRoutes } from './directPaymentRoutes.js'
import { logRoutes } from './logRoutes.js'
import { moneyRoutes } from './moneyRoutes.js'
import { orderRoutes } from './orderRoutes.js'
import { portfolioRoutes } from './portfolio.js'
import { settingsRoutes } from './settingsRoutes.js'
import { signInStaff } from './signIn.js'
import { waitingWorkRoutes } from './waitingWork.js'

const credentialsSchema = Joi.object({
	username: textField(64).lowercase().required(),
	password: Joi.string().max(256).required(),
})
const memberReplySchema = record({ username: text, role: oneOf(ROLES), expiresAt: dateTime })

const guardedRoutes = async (app, { shop }) => {
	app.decorateRequest('staff', null)
	guardRoutes(app, 'staff', async (request) => {
		request.staff = await authenticateStaff(shop, readBearerToken(request))
	})

	app.get('/session', routeSchema('Who is signed in', memberReplySchema), async ({ staff }) => staff)

	app.delete('/session', routeSchema('Sign out', nothing, { status: 204 }), (request) =>
		signOutStaff(shop, readBearerToken(request)),
	)

	for (const routes of [
		catalogRoutes,
		imageRoutes,
		orderRoutes,
		directPaymentRoutes,
		buyerRoutes,
		portfolioRoutes,
		moneyRoutes,
		chatRoutes,
		logRoutes,
		settingsRoutes,
		waitingWorkRoutes,
	])
		app.register(routes, { shop })
}

/** Everything under `/staff`. Only signing in needs no staff token. */
export const staffRoutes = async (app, { shop }) => {
	app.post(
		'/staff/session',
		routeSchema('Sign in as staff', extend(memberReplySchema, { token: text }), {
			body: credentialsSchema,
			status: 201,
		}),
		({ body, ip }) => signInStaff(shop, { ...body, network: toNetwork(ip) }),
	)
	app.register(guardedRoutes, { shop, prefix: '/staff' })
}
