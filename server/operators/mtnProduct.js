import Joi from 'joi'
import { basicAuthorization } from './http.js'
import { readReply, REPLY_FIELDS } from './replies.js'
import { withTokens } from './tokens.js'

const reasonField = Joi.alternatives(Joi.string(), Joi.object({ code: Joi.string() })).empty([null, ''])

const transactionSchema = Joi.object({
	status: Joi.string().valid('CREATED', 'PENDING', 'SUCCESSFUL', 'FAILED').required(),
	externalId: Joi.string(),
	amount: REPLY_FIELDS.amount.when('status', { is: 'SUCCESSFUL', then: Joi.required() }),
	currency: REPLY_FIELDS.currency.when('status', { is: 'SUCCESSFUL', then: Joi.required() }),
	financialTransactionId: Joi.alternatives(REPLY_FIELDS.id, Joi.number().cast('string')).empty([null, '']),
	reason: reasonField,
})

/**
 * One kind of MTN transaction: `collection/v1_0/requesttopay` or `disbursement/v1_0/refund`. Each product has its own
 * keys and tokens. A transaction is created under an id of ours, which MTN accepts only once.
 */
export const createProduct = (http, { product, resource, subscriptionKey, apiUser, apiKey, environment, currency }) => {
	const subscription = { 'ocp-apim-subscription-key': subscriptionKey }
	const headers = { ...subscription, 'x-target-environment': environment }
	const path = `/${product}/v1_0/${resource}`
	const send = withTokens(http, {
		path: `/${product}/token/`,
		headers: { ...subscription, authorization: basicAuthorization(apiUser, apiKey) },
	})

	return {
		create: ({ id, amount }, { now, note, callbackUrl, ...fields }) =>
			send({
				now,
				method: 'POST',
				path,
				headers: {
					...headers,
					'content-type': 'application/json',
					'x-reference-id': id,
					'x-callback-url': callbackUrl,
				},
				body: JSON.stringify({
					amount: String(amount),
					currency,
					externalId: id,
					payerMessage: note,
					payeeNote: note,
					...fields,
				}),
			}),

		/** The transaction, or null when MTN knows none. A bare 404 may come from its gateway, and proves nothing. */
		async find(id, now) {
			const reply = await send({ now, path: `${path}/${id}`, headers })
			if (reply.status === 404 && reply.body?.code === 'RESOURCE_NOT_FOUND') return null
			return readReply(reply, transactionSchema)
		},
	}
}
