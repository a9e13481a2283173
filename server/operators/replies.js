import Joi from 'joi'
import { SECOND } from '#rules'
import { OutcomeUnknown, RateLimited } from './errors.js'
import { loggableCode } from './http.js'
import { urlField } from './settings.js'

// A 408 or a 409 is left out: the request may have been carried out.
const REFUSALS = [400, 401, 403, 404, 422, 429]
const LASTING_REFUSALS = [400, 403, 404, 422]

/** Fields that operators' replies share. */
export const REPLY_FIELDS = {
	id: Joi.string().pattern(/^[\x20-\x7e]{1,255}$/),
	amount: Joi.number().integer().min(1),
	currency: Joi.string().pattern(/^[A-Z]{3}$/),
	page: urlField,
}

/** A reply as text that is safe to log. A token call names its error in `error`, and the others in `code`. */
export const describeReply = ({ service, status, body }) =>
	`${service} answered ${status} ${loggableCode(body?.code ?? body?.error)}`.trim()

const readRetryAfter = ({ headers }) => (Number(headers['retry-after']) || 0) * SECOND

/** The error for a reply that settles nothing. */
export const unexpected = (reply) =>
	reply.status === 429
		? new RateLimited(describeReply(reply), readRetryAfter(reply))
		: new OutcomeUnknown(describeReply(reply))

/** Whether the operator turned the request down without acting on it. */
export const isRefusal = (reply) => REFUSALS.includes(reply.status)

/** Whether it did so for a reason that waiting will not cure. */
export const isLastingRefusal = (reply) => LASTING_REFUSALS.includes(reply.status)

/** Whether the operator accepted the request. */
export const isAccepted = (reply) => reply.status >= 200 && reply.status < 300

/** The fields of `schema` and no others, so that a payer's number in a reply goes no further. */
export const readFields = (service, schema, body) => {
	const { value, error } = schema.validate(body ?? null, { stripUnknown: true })
	if (error) throw new OutcomeUnknown(`${service} sent an unreadable ${error.details[0].path.join('.') || 'body'}`)
	return value
}

/** The fields of an accepted reply. Any other reply leaves the outcome unknown. */
export const readReply = (reply, schema) => {
	if (!isAccepted(reply)) throw unexpected(reply)
	return readFields(reply.service, schema, reply.body)
}

/** The report of a start that the operator turned down. `note` tells the log why. */
export const refusedStart = (payment, reply, reason) => ({
	reference: payment.id,
	status: 'failed',
	reason: reason ?? ([400, 422].includes(reply.status) ? 'operator_refused' : 'operator_unavailable'),
	note: describeReply(reply),
	...(reply.status === 429 && { retryAfter: readRetryAfter(reply) }),
})

/** The outcome of a refund call that the operator turned down. `reason` and `note` tell staff why. */
export const refusedRefund = (reply, reason) => ({
	status: 'refused',
	reason: reason ?? (reply.status === 403 ? 'not_allowed' : 'other'),
	note: describeReply(reply),
})
