import { runOnce } from '../db/idempotency.js'
import { insertRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'

/** Writes who did what to the append-only audit log. */
export const logAction = ({ db, clock }, { details = {}, ...entry }) =>
	insertRow(db, 'auditLog', { at: clock.now(), ...entry, details: asJson(details) })

/**
 * A route handler whose change and log entry commit together. The entry holds the request's body unless `details`
 * says otherwise, as it must for a buyer's words, which the log could never erase. With `readAgain`, a repeat under
 * the same Idempotency-Key changes nothing. It is answered by `readAgain(db, id)`, with the id of the first result.
 */
export const logged =
	(shop, action, change, { details, readAgain } = {}) =>
	(request) =>
		transact(shop, async (tx) => {
			const { staff, params, body, headers } = request
			const run = async () => {
				const result = await change(tx, request)
				await logAction(tx, {
					author: staff.username,
					action,
					target: params.id ?? result.id,
					details: details ?? body,
				})
				return result
			}
			if (!readAgain) return run()
			const target = params.id ? `${action} ${params.id}` : action
			const keyed = { owner: staff.username, scope: 'staff', key: headers['idempotency-key'], target, body }
			return runOnce(tx.db, keyed, { run, replay: (id) => readAgain(tx.db, id) })
		})
