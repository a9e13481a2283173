import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { sql } from 'kysely'
import { createShop, systemClock } from '../shop.js'
import { ON_POSTGRES, openTestDatabase } from '../testing/databases.js'
import { prepare, prepareOne } from './prepared.js'
import { transact } from './transaction.js'

let database, shop
before(async () => {
	database = await openTestDatabase()
	shop = createShop({ ...database, clock: systemClock })
	await sql`create table door as select 1 as id`.execute(shop.db)
	await sql`create table notes (topic text, line_number integer)`.execute(shop.db)
})
after(() => database.close())

const lockDoor = prepare((db, $) => db.selectFrom('door').select('id').where('id', '=', $.id).forUpdate())
const addNote = prepare((db, $) => db.insertInto('notes').values({ topic: $.topic, lineNumber: $.lineNumber }))
const countNotes = prepareOne((db, $) => sql`select count(*) as note_count from notes where topic = ${$.topic}`)
const notesOn = async (topic) => (await countNotes(shop.db, { topic })).noteCount

test('a read sent together with a lock sees what the lock’s last holder wrote', async () => {
	const addNextLine = async ({ db }) => {
		const [, { noteCount }] = await Promise.all([lockDoor(db, { id: 1 }), countNotes(db, { topic: 'turns' })])
		await addNote(db, { topic: 'turns', lineNumber: noteCount })
		return noteCount
	}
	const lines = await Promise.all(Array.from({ length: 60 }, () => transact(shop, addNextLine)))
	assert.equal(new Set(lines).size, 60)
})

test('a failure undoes the writes sent with it, stops the other branches and announces nothing', async (t) => {
	const heard = t.mock.fn()
	shop.events.on('done', heard)
	let escaped
	const work = async ({ db, announce }) => {
		escaped = db
		announce('done')
		await Promise.all([addNote(db, { topic: 'undone' }), Promise.reject(new Error('refused'))])
	}
	await assert.rejects(transact(shop, work), /refused/)
	await assert.rejects(addNote(escaped, { topic: 'undone' }), /has ended/)
	await assert.rejects(escaped.insertInto('notes').values({ topic: 'undone' }).execute(), /has ended/)
	assert.deepEqual([await notesOn('undone'), heard.mock.callCount()], [0, 0])
})

test('a failed statement that the work ignores does not pass for a commit', async () => {
	const work = async ({ db }) => {
		await addNote(db, { topic: 'ignored' })
		await sql`select 1 / 0`.execute(db).catch(() => {})
	}
	await assert.rejects(transact(shop, work), /undid the transaction/)
	assert.equal(await notesOn('ignored'), 0)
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
	assert.equal(await notesOn('lost'), 1)
})
