import { codeAnswerSchema, codeRequestSchema, LANGUAGES, profileChangeSchema, RESEND_TIME, SECOND } from '#rules'
import { languageOf, readBearerToken, toNetwork } from '../http/request.js'
import {
	routeSchema,
	boolean,
	listOf,
	dateTime,
	nothing,
	oneOf,
	nullable,
	record,
	text,
	integer,
} from '../http/schemas.js'
import { previewDeletion, requestDeletion } from './deletion.js'
import { changeProfile, signOut } from './sessions.js'
import { verifyCode } from './signIn.js'
import { sendCode } from './signInCodes.js'

const userReplySchema = record({
	id: text,
	phone: text,
	fullName: text,
	preferredOperator: nullable(text),
	notifyOrders: boolean,
	notifyReminders: boolean,
	notifyOffers: boolean,
	language: oneOf(LANGUAGES),
	pushToken: nullable(text),
	createdAt: dateTime,
	deletionRequestedAt: nullable(dateTime),
})

const matters = listOf(record({ orderId: text, ref: text, amount: integer }))
const openMattersReplySchema = record({
	outstanding: integer,
	deliveries: matters,
	payments: matters,
	refunds: matters,
})

const readSignIn = (request) => ({ ...request.body, network: toNetwork(request.ip), language: languageOf(request) })

/** The two public calls that open a session. */
export const signInRoutes = async (app, { shop }) => {
	app.post(
		'/auth/code',
		routeSchema('Send a sign-in code by SMS', record({ resendIn: integer }), { body: codeRequestSchema }),
		async (request) => {
			await sendCode(shop, readSignIn(request))
			return { resendIn: RESEND_TIME / SECOND }
		},
	)

	app.post(
		'/auth/verify',
		routeSchema('Trade a code for a session', record({ token: text, user: userReplySchema, isNew: boolean }), {
			body: codeAnswerSchema,
		}),
		(request) => verifyCode(shop, readSignIn(request)),
	)
}

/** The signed-in buyer's own account. */
export const profileRoutes = async (app, { shop }) => {
	app.post('/auth/logout', routeSchema('End this session', nothing, { status: 204 }), (request) =>
		signOut(shop, readBearerToken(request)),
	)

	app.get('/me', routeSchema('The profile', userReplySchema), async ({ user }) => user)

	app.patch('/me', routeSchema('Edit the profile', userReplySchema, { body: profileChangeSchema }), (request) =>
		changeProfile(shop, request.user, readBearerToken(request), request.body),
	)

	app.get(
		'/me/deletion',
		routeSchema('What deleting the account would leave open', openMattersReplySchema),
		({ user }) => previewDeletion(shop.db, user.id),
	)

	app.delete('/me', routeSchema('Delete the account', userReplySchema), async ({ user }) => ({
		...(await requestDeletion(shop, user.id)),
		pushToken: null,
	}))
}
