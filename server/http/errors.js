import { isReadOnlyError } from '../db/postgres.js'
import { Refusal } from './refusal.js'
import { languageOf } from './request.js'

const asRefusal = (error, request) => {
	if (error instanceof Refusal) return error
	if (error.statusCode === 413) return new Refusal(413, 'request_too_large', { limit: request.routeOptions.bodyLimit })
	if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(error.statusCode, 'unreadable_request')
	if (isReadOnlyError(error)) {
		request.log.error('the database is read-only')
		return new Refusal(503, 'database_read_only')
	}
	request.log.error({ err: error }, 'request failed')
	return new Refusal(500, 'server_error')
}

/** Answers every error in the API's one shape. A library's own message never reaches the caller. */
export const answerError = (error, request, reply) => {
	const refusal = asRefusal(error, request)
	if (refusal.details.retryAfter) reply.header('retry-after', refusal.details.retryAfter)
	return reply
		.code(refusal.status)
		.type('application/json')
		.send(refusal.bodyIn(languageOf(request)))
}
