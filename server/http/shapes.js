import Joi from 'joi'
import { textField } from '#rules'

// Reply shapes are JSON Schema. They describe the API, and a field that they leave out never leaves the server.
export const text = { type: 'string' }
export const whole = { type: 'integer' }
export const number = { type: 'number' }
export const flag = { type: 'boolean' }
export const moment = { type: 'string', format: 'date-time' }
export const oneOf = (values) => ({ type: 'string', enum: values })
export const orNull = (shape) => ({ ...shape, nullable: true })
export const listOf = (items) => ({ type: 'array', items })
export const record = (properties) => ({ type: 'object', properties })
export const extend = (shape, properties) => record({ ...shape.properties, ...properties })
export const page = (item) => record({ items: listOf(item), next: orNull(text) })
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
export const describe = (summary, answer, { status = 200, ...inputs } = {}) => ({
	schema: { summary, ...inputs, response: { [status]: answer } },
	preHandler: (request, reply, done) => {
		reply.code(status)
		done()
	},
})
