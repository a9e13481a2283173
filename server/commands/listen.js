import { SECOND } from '#rules'
import { UsageError } from '../db/usageError.js'

// Longer than any call to an operator, and shorter than the 30 seconds that a supervisor usually waits.
const LONGEST_DRAIN = 25 * SECOND

/** A port number from a setting. 0 takes any free one. */
export const parsePort = (text, setting) => {
	if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535)
		throw new UsageError(`${setting} must be a port from 0 to 65535, not "${text}".`)
	return Number(text)
}

/** Listens, and on SIGTERM or SIGINT finishes the requests and jobs under way before closing the database. */
export const listenUntilSignal = async (app, database, { host, port }) => {
	const url = await app.listen({ host, port })
	let isDraining = false
	const drain = async () => {
		if (isDraining) return
		isDraining = true
		setTimeout(() => process.exit(1), LONGEST_DRAIN).unref()
		// A connection that is busy now would stay open after its reply.
		setInterval(() => app.server.closeIdleConnections(), 100).unref()
		await app.close()
		await database.close()
		process.exit(0)
	}
	process.on('SIGTERM', drain).on('SIGINT', drain)
	return url
}
