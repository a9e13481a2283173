import swagger from '@fastify/swagger'
import { record, text } from './schemas.js'

const INPUTS = ['body', 'querystring', 'headers']
const refusal = { description: 'A refusal', ...record({ error: record({ code: text, message: text }) }) }

const toJsonSchema = (joiSchema) => joiSchema['~standard'].jsonSchema.input({ target: 'draft-2020-12' })

const transform = ({ schema, url }) => {
	if (!schema?.summary) return { url, schema: { hide: true } }
	const inputs = INPUTS.filter((part) => schema[part]).map((part) => [part, toJsonSchema(schema[part])])
	return { url, schema: { ...schema, ...Object.fromEntries(inputs), response: { ...schema.response, '4xx': refusal } } }
}

/** Serves `/openapi.json`, made from the schemas of the routes registered after this. */
export const describeApi = async (app) => {
	const bearer = { type: 'http', scheme: 'bearer' }
	await app.register(swagger, {
		transform,
		openapi: {
			openapi: '3.0.3',
			info: { title: 'Installment Shopping', version: '1' },
			components: { securitySchemes: { buyer: bearer, staff: bearer } },
		},
	})
	app.get('/openapi.json', () => app.swagger())
}

/** Puts every route of a scope behind one check, and says so in the description. */
export const guardRoutes = (scope, scheme, authenticate) => {
	// After `onRequest`, where the rate limit counts the call, and before the body is read.
	scope.addHook('preParsing', authenticate)
	scope.addHook('onRoute', (route) => {
		route.schema.security = [{ [scheme]: [] }]
	})
}
