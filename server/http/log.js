import pino from 'pino'
import { SECOND } from '#rules'

// Eight digits or more, however spaced, may be a phone or wallet number.
const maskNumbers = (text) => text?.replace(/\d(?:[ .-]?\d){7,}/g, '[number]')

// Database and HTTP errors carry rows, requests and replies in their other fields.
const err = (error) => ({ type: error.name, code: error.code, stack: maskNumbers(error.stack ?? String(error)) })

/** JSON lines that hold no body, query, header, token or number. */
export const createLog = (level, destination) => pino({ level, serializers: { err } }, destination)

const MOST_UNWRITTEN_BYTES = 32 * 1024 * 1024
const LONGEST_LAST_WRITE = 2 * SECOND

/**
 * Standard output, written in blocks or after a moment, and at exit: a write for each request slows a busy shop.
 * A reader that stalls loses lines, and can neither fill the memory nor keep the process from ending.
 */
export const bufferedOutput = () => {
	let giveUpAt = Infinity
	process.prependListener('exit', () => (giveUpAt = Date.now() + LONGEST_LAST_WRITE))
	return pino.destination({
		sync: false,
		minLength: 4096,
		periodicFlush: 100,
		maxLength: MOST_UNWRITTEN_BYTES,
		retryEAGAIN: () => Date.now() < giveUpAt,
	})
}

/** One line a request, naming the route and not the URL that was asked for. */
export const logRequest = (request, reply, done) => {
	const { method, routeOptions } = request
	request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) })
	done()
}
