import { isDeepStrictEqual } from 'node:util'
import { runOnce } from '../db/idempotency.js'
import { insertRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'

// Call this while holding the lock of the buyer or of their order. An erasure then comes wholly before or after it.
const keepReason = async (db, logSeq, { userId, reason }) => {
	const { erasedAt } = await db.selectFrom('users').select('erasedAt').where('id', '=', userId).executeTakeFirst()
	if (!erasedAt) await insertRow(db, 'staffReasons', { logSeq, userId, reason })
}

/**
 * Writes who did what to the audit log. The log can never be erased, so `details` and `old` (the values that were
 * replaced) must hold no buyer's name, number or words. A `reason` is stored apart, and erased with the buyer `userId`.
 */
export const logAction = async ({ db, clock }, { author, action, target, details = {}, old, reason, userId }) => {
	const entry = { at: clock.now(), author, action, target, details: asJson(details), old: old && asJson(old) }
	const { seq } = await insertRow(db, 'auditLog', entry)
	if (reason) await keepReason(db, seq, { userId, reason })
}

/** The earlier values of the fields that a request named and that did change. */
const pickOldValues = (before, after, body) =>
	Object.fromEntries(
		Object.keys(body)
			.filter((field) => field in before && !isDeepStrictEqual(before[field], after[field]))
			.map((field) => [field, before[field]]),
	)

/**
 * A route handler whose change and log entry commit together. The entry holds the request's body or
 * `details(result)`, which a buyer's words need, since the log could never erase them. With `readAgain`, a repeat under
 * the same Idempotency-Key changes nothing. It is answered by `readAgain(db, id)`, with the id of the first result.
 * With `before(db, id)`, which reads the record, the entry also holds the old values of the fields that changed.
 */
export const logged =
	(shop, action, change, { details, readAgain, before } = {}) =>
	(request) =>
		transact(shop, async (tx) => {
			const { staff, params, body, headers } = request
			const run = async () => {
				const earlier = await before?.(tx.db, params.id)
				const result = await change(tx, request)
				await logAction(tx, {
					author: staff.username,
					action,
					target: params.id ?? result.id,
					details: details ? details(result) : body,
					old: earlier && pickOldValues(earlier, result, body),
				})
				return result
			}
			if (!readAgain) return run()
			const target = params.id ? `${action} ${params.id}` : action
			const keyed = { owner: staff.username, scope: 'staff', key: headers['idempotency-key'], target, body }
			return runOnce(tx.db, keyed, { run, replay: (id) => readAgain(tx.db, id) })
		})
