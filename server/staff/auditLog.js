import { isDeepStrictEqual } from 'node:util'
import { sql } from 'kysely'
import { insertRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'
import { Refusal } from '../http/refusal.js'

/** Writes who did what to the append-only audit log. */
export const logAction = ({ db, clock }, { details = {}, ...entry }) =>
	insertRow(db, 'auditLog', { at: clock.now(), ...entry, details: asJson(details) })

/** The record that this same change already made under its key, if it did. Another change under the key is refused. */
const targetOfRepeat = async (db, { author, idempotencyKey, action, target, details }) => {
	// A repeat can arrive while the first is still running.
	await sql`select pg_advisory_xact_lock(hashtextextended(${idempotencyKey}, 0))`.execute(db)
	const first = await db
		.selectFrom('auditLog')
		.selectAll()
		.where('author', '=', author)
		.where('idempotencyKey', '=', idempotencyKey)
		.executeTakeFirst()
	if (!first) return undefined
	const asked = [action, target ?? first.target, JSON.parse(JSON.stringify(details))]
	if (isDeepStrictEqual(asked, [first.action, first.target, first.details])) return first.target
	throw new Refusal(409, 'idempotency_mismatch', { id: first.target, saved: first.details })
}

/**
 * A route handler whose change and log entry commit together. The entry holds the request's body unless `details`
 * says otherwise, as it must for a buyer's words, which the log could never erase. With `readAgain`, a repeat under
 * the same Idempotency-Key changes nothing and is answered by that function.
 */
export const logged =
	(shop, action, change, { details, readAgain } = {}) =>
	(request) =>
		transact(shop, async (tx) => {
			const { staff, params, body, headers } = request
			const idempotencyKey = readAgain && headers['idempotency-key']
			const entry = { author: staff.username, idempotencyKey, action, target: params.id, details: details ?? body }
			const repeated = idempotencyKey && (await targetOfRepeat(tx.db, entry))
			if (repeated) return readAgain(tx.db, repeated)
			const result = await change(tx, request)
			await logAction(tx, { ...entry, target: params.id ?? result.id })
			return result
		})
