import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { Refusal } from '../http/refusal.js'
import { asJson } from './values.js'

// The insert is also the lock: a repeat that arrives while the first request is running waits here for its commit.
const claimKey = async (db, { owner, scope, key, target = '', body }, recordId) => {
	const { rows } = await sql`
		insert into idempotency_keys (owner, scope, key, target, body, record_id)
		values (${owner}, ${scope}, ${key}, ${target}, ${asJson(body)}, ${recordId})
		on conflict do nothing returning true`.execute(db)
	return rows.length > 0
}

const isKey =
	({ owner, scope, key }) =>
	(where) =>
		where.and({ owner, scope, key })

const findFirstRecordId = async (db, request) => {
	const { target = '', body } = request
	const first = await db
		.selectFrom('idempotencyKeys')
		.select(['recordId', 'body', sql`target = ${target} and body = ${asJson(body)}`.as('isSameRequest')])
		.where(isKey(request))
		.executeTakeFirstOrThrow()
	if (!first.isSameRequest) throw new Refusal(409, 'idempotency_mismatch', { id: first.recordId, saved: first.body })
	return first.recordId
}

/**
 * Runs a request once for its Idempotency-Key. Call it inside a transaction, before any lock. A refusal rolls the
 * key back with the rest, so it can be used again.
 *
 * `request` is `{ owner, scope, key, body, target? }`. A key belongs to one owner in one scope. `body` is stored until
 * the owner is erased, so it must hold no secret. `target` is whatever else must be the same in a repeat.
 *
 * `run(newId)` does the work and returns a record with an `id`. Giving a new record `newId` saves a statement.
 * `replay(id)` answers a repeat. With no key, `run` is always called.
 */
export const runOnce = async (db, request, { run, replay }) => {
	const newId = randomUUID()
	if (!request.key) return run(newId)
	if (!(await claimKey(db, request, newId))) return replay(await findFirstRecordId(db, request))
	const record = await run(newId)
	if (record.id !== newId) {
		await db.updateTable('idempotencyKeys').set({ recordId: record.id }).where(isKey(request)).execute()
	}
	return record
}
