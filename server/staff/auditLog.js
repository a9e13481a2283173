import { insertRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'

/** Writes who did what to the append-only audit log. */
export const logAction = ({ db, clock }, { author, action, target = null, details = {} }) =>
	insertRow(db, 'auditLog', { at: clock.now(), author, action, target, details: asJson(details) })

/**
 * A route handler whose change and log entry commit together. The entry holds the request's body unless `details`
 * says otherwise, as it must for a buyer's words, which the log could never erase.
 */
export const logged =
	(shop, action, change, { details } = {}) =>
	(request) =>
		transact(shop, async (tx) => {
			const result = await change(tx, request)
			const target = request.params.id ?? result.id
			await logAction(tx, { author: request.staff.username, action, target, details: details ?? request.body })
			return result
		})
