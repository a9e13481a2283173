import Joi from 'joi'
import { textField } from '#rules'

// Replies are described in JSON Schema. They describe the API, and a field that they leave out never leaves the server.
export const text = { type: 'string' }
export const integer = { type: 'integer' }
export const number = { type: 'number' }
export const boolean = { type: 'boolean' }
export const dateTime = { type: 'string', format: 'date-time' }
export const oneOf = (values) => ({ type: 'string', enum: values })
export const nullable = (schema) => ({ ...schema, nullable: true })
export const listOf = (items) => ({ type: 'array', items })
export const record = (properties) => ({ type: 'object', properties })
export const extend = (schema, properties) => record({ ...schema.properties, ...properties })
export const page = (item) => record({ items: listOf(item), next: nullable(text) })
export const nothing = { type: 'null' }

/** The place in a list, as its last page gave it. */
export const cursorField = Joi.string()
	.pattern(/^\d{1,18}$/)
	.empty('')

/** The query of a plain list. */
export const cursorQuery = Joi.object({ cursor: cursorField })

/** The headers of a call that must not happen twice. Fastify replaces all headers with what this returns. */
export const idempotentHeaders = Joi.object({ 'idempotency-key': textField(255) }).unknown()

/** A route's options: what it does, what it answers with which status, and the Joi schemas of what it takes. */
export const routeSchema = (summary, answer, { status = 200, ...inputs } = {}) => ({
	schema: { summary, ...inputs, response: { [status]: answer } },
	preHandler: (request, reply, done) => {
		reply.code(status)
		done()
	},
})
