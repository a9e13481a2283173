import { LIMITS } from '#rules'
import { lockBuyer } from '../db/buyerLock.js'
import { insertRow, updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'

/** A buyer's addresses: the default, then the newest. */
export const addressesOf = (db, userId) =>
	db
		.selectFrom('addresses')
		.selectAll()
		.where('userId', '=', userId)
		.orderBy('isDefault', 'desc')
		.orderBy('seq', 'desc')
		.execute()

const withAddressBook = (shop, userId, work) =>
	transact(shop, async ({ db }) => {
		await lockBuyer(db, userId)
		return work(db, await addressesOf(db, userId))
	})

const pick = (book, id) =>
	found(
		book.find((address) => address.id === asId(id)),
		'address',
	)

const setDefault = (db, address, isDefault) => address && updateRow(db, 'addresses', address.id, { isDefault })

/** Adds an address. A buyer with any address has exactly one default, so the first becomes it. */
export const addAddress = (shop, userId, fields) =>
	withAddressBook(shop, userId, async (db, book) => {
		if (book.length >= LIMITS.maxAddresses) throw new Refusal(409, 'too_many_addresses')
		if (fields.isDefault) await setDefault(db, book[0], false)
		return insertRow(db, 'addresses', { ...fields, userId, isDefault: fields.isDefault || book.length === 0 })
	})

/** Edits an address. It stops being the default only when there is another to take over. */
export const changeAddress = (shop, userId, id, changes) =>
	withAddressBook(shop, userId, async (db, book) => {
		const address = pick(book, id)
		const isDefault = book.length === 1 || (changes.isDefault ?? address.isDefault)
		if (isDefault && !address.isDefault) await setDefault(db, book[0], false)
		const changed = await updateRow(db, 'addresses', address.id, { ...changes, isDefault })
		if (!isDefault && address.isDefault) await setDefault(db, book[1], true)
		return changed
	})

/** Deletes an address. Orders keep their own copy. */
export const removeAddress = (shop, userId, id) =>
	withAddressBook(shop, userId, async (db, book) => {
		const address = pick(book, id)
		await db.deleteFrom('addresses').where('id', '=', address.id).execute()
		if (address.isDefault) await setDefault(db, book[1], true)
	})
