import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { sql } from 'kysely'
import { createShop, systemClock } from '../shop.js'
import { ON_POSTGRES, openTestDatabase } from '../testing/databases.js'
import { transact } from './transaction.js'

let database, shop
before(async () => {
	database = await openTestDatabase()
	shop = createShop({ ...database, clock: systemClock })
	await sql`create table notes (topic text)`.execute(shop.db)
})
after(() => database.close())

const addNote = (db, note) => db.insertInto('notes').values(note).execute()
const countNotes = async (topic) =>
	(await shop.db.selectFrom('notes').selectAll().where('topic', '=', topic).execute()).length

test('a failure undoes the writes, refuses later ones and announces nothing', async (t) => {
	const heard = t.mock.fn()
	shop.events.on('done', heard)
	let escaped
	const work = async ({ db, announce }) => {
		escaped = db
		announce('done')
		await addNote(db, { topic: 'undone' })
		throw new Error('refused')
	}
	await assert.rejects(transact(shop, work), /refused/)
	await assert.rejects(addNote(escaped, { topic: 'undone' }), /rolled back/)
	assert.deepEqual([await countNotes('undone'), heard.mock.callCount()], [0, 0])
})

test('a failed statement that the work ignores does not pass for a commit', async () => {
	const work = async ({ db }) => {
		await addNote(db, { topic: 'ignored' })
		await sql`select 1 / 0`.execute(db).catch(() => {})
	}
	await assert.rejects(transact(shop, work), /aborted/i)
	assert.equal(await countNotes('ignored'), 0)
})

test('a lost connection fails its transaction whole, and is replaced', ON_POSTGRES, async () => {
	const work = async ({ db }) => {
		await addNote(db, { topic: 'lost' })
		await sql`select pg_terminate_backend(pg_backend_pid())`.execute(db).catch(() => {})
		await addNote(db, { topic: 'lost' })
	}
	// More of them than there are connections.
	await Promise.all(Array.from({ length: 30 }, () => assert.rejects(transact(shop, work))))
	await transact(shop, ({ db }) => addNote(db, { topic: 'lost' }))
	assert.equal(await countNotes('lost'), 1)
})
