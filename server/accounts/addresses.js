import { LIMITS } from '#rules'
import { lockBuyer } from '../db/buyerLock.js'
import { runOnce } from '../db/idempotency.js'
import { insertRow, updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'

/** A buyer's addresses: the default, then the newest. */
export const listAddresses = (db, userId) =>
	db
		.selectFrom('addresses')
		.selectAll()
		.where('userId', '=', userId)
		.orderBy('isDefault', 'desc')
		.orderBy('seq', 'desc')
		.execute()

const lockAddressBook = async (db, userId) => {
	await lockBuyer(db, userId)
	return listAddresses(db, userId)
}

const pick = (book, id) =>
	found(
		book.find((address) => address.id === asId(id)),
		'address',
	)

const setDefault = (db, address, isDefault) => address && updateRow(db, 'addresses', address.id, { isDefault })

// A buyer with any address has exactly one default, so the first becomes it.
const insertAddress = async (db, userId, fields) => {
	const book = await lockAddressBook(db, userId)
	if (book.length >= LIMITS.maxAddresses) throw new Refusal(409, 'too_many_addresses')
	if (fields.isDefault) await setDefault(db, book[0], false)
	return insertRow(db, 'addresses', { ...fields, userId, isDefault: fields.isDefault || book.length === 0 })
}

/** Adds an address, once for each Idempotency-Key. */
export const addAddress = (shop, userId, fields, key) =>
	transact(shop, ({ db }) =>
		runOnce(
			db,
			{ owner: userId, scope: 'address', key, body: fields },
			{
				run: (id) => insertAddress(db, userId, { ...fields, id }),
				replay: async (id) => pick(await listAddresses(db, userId), id),
			},
		),
	)

/** Edits an address. It stops being the default only when there is another to take over. */
export const changeAddress = (shop, userId, id, changes) =>
	transact(shop, async ({ db }) => {
		const book = await lockAddressBook(db, userId)
		const address = pick(book, id)
		const isDefault = book.length === 1 || (changes.isDefault ?? address.isDefault)
		if (isDefault && !address.isDefault) await setDefault(db, book[0], false)
		const changed = await updateRow(db, 'addresses', address.id, { ...changes, isDefault })
		if (!isDefault && address.isDefault) await setDefault(db, book[1], true)
		return changed
	})

/** Deletes an address. Orders keep their own copy. */
export const removeAddress = (shop, userId, id) =>
	transact(shop, async ({ db }) => {
		const book = await lockAddressBook(db, userId)
		const address = pick(book, id)
		await db.deleteFrom('addresses').where('id', '=', address.id).execute()
		if (address.isDefault) await setDefault(db, book[1], true)
	})
