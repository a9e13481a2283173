import { codeAnswerSchema, codeRequestSchema, LANGUAGES, profileChangeSchema, RESEND_TIME, SECOND } from '#rules'
import { lockBuyer } from '../db/buyerLock.js'
import { updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { languageOf, tokenOf } from '../http/request.js'
import { describe, flag, listOf, moment, nothing, oneOf, orNull, record, text, whole } from '../http/shapes.js'
import { openMattersOf, requestDeletion } from './deletion.js'
import { signOut } from './sessions.js'
import { sendCode, verifyCode } from './signIn.js'

const userShape = record({
	id: text,
	phone: text,
	fullName: text,
	preferredOperator: orNull(text),
	notifyOrders: flag,
	notifyReminders: flag,
	notifyOffers: flag,
	language: oneOf(LANGUAGES),
	pushToken: orNull(text),
	createdAt: moment,
	deletionRequestedAt: orNull(moment),
})

const matters = listOf(record({ orderId: text, ref: text, amount: whole }))
const openMattersShape = record({ outstanding: whole, deliveries: matters, payments: matters, refunds: matters })

/** The two public calls that open a session. */
export const signInRoutes = async (app, { shop }) => {
	app.post(
		'/auth/code',
		describe('Send a sign-in code by SMS', record({ resendIn: whole }), { body: codeRequestSchema }),
		async (request) => {
			await sendCode(shop, { phone: request.body.phone, address: request.ip, language: languageOf(request) })
			return { resendIn: RESEND_TIME / SECOND }
		},
	)

	app.post(
		'/auth/verify',
		describe('Trade a code for a session', record({ token: text, user: userShape, isNew: flag }), {
			body: codeAnswerSchema,
		}),
		(request) => verifyCode(shop, { ...request.body, language: languageOf(request) }),
	)
}

/** The signed-in buyer's own account. */
export const profileRoutes = async (app, { shop }) => {
	app.post('/auth/logout', describe('End this session', nothing, { status: 204 }), (request) =>
		signOut(shop, request.user, tokenOf(request)),
	)

	app.get('/me', describe('The profile', userShape), async ({ user }) => user)

	app.patch('/me', describe('Edit the profile', userShape, { body: profileChangeSchema }), ({ user, body }) =>
		transact(shop, async ({ db }) => {
			await lockBuyer(db, user.id)
			return updateRow(db, 'users', user.id, body)
		}),
	)

	app.get('/me/deletion', describe('What deleting the account would leave open', openMattersShape), ({ user }) =>
		openMattersOf(shop.db, user.id),
	)

	app.delete('/me', describe('Delete the account', userShape), ({ user }) => requestDeletion(shop, user.id))
}
