import { validate } from '#rules'
import { Refusal, refuseProblem } from './refusal.js'

/** The input as its schema cleans it, or a 400 that names the first problem. */
export const checked = (schema, input) => {
	const { value, problems } = validate(schema, input ?? {})
	refuseProblem(problems[0])
	return value
}

/** Has the app read JSON bodies and check each route's input against its Joi schemas. */
export const readInputs = (app) => {
	const parseJson = app.getDefaultJsonParser('error', 'error')
	app.removeAllContentTypeParsers()
	// HTTP clients label even an empty body, each in its own way.
	app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
		body === '' ? done(null) : parseJson(request, body, done),
	)
	app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
		done(body === '' ? null : new Refusal(415, 'unreadable_request')),
	)
	app.setValidatorCompiler(({ schema }) => (input) => ({ value: checked(schema, input) }))
}
