import { sql } from 'kysely'
import { insertRow, updateRow } from '../db/rows.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'

// To a buyer, "Électronique" and "electronique" are the same name.
const NAMES = new Intl.Collator('fr', { sensitivity: 'base', ignorePunctuation: true })

/** Every category, in the order that staff gave. */
export const listCategories = (db) =>
	db.selectFrom('categories').selectAll().orderBy('sortOrder').orderBy('name').execute()

/** One category, or a 404. With `locked`, it cannot be deleted until the transaction ends. */
export const findCategory = async (db, id, { locked = false } = {}) => {
	const query = db.selectFrom('categories').selectAll().where('id', '=', asId(id))
	return found(await (locked ? query.forKeyShare() : query).executeTakeFirst(), 'category')
}

// Not a unique index: an older database may hold a name twice, and those categories stay until staff rename them.
const requireFreeName = async (db, name, ownId) => {
	await sql`lock table categories in share row exclusive mode`.execute(db)
	const namesakes = (await listCategories(db)).filter((category) => NAMES.compare(category.name, name) === 0)
	if (namesakes.length > 0 && !namesakes.some(({ id }) => id === ownId)) {
		throw new Refusal(409, 'category_name_used', { field: 'name', name: namesakes[0].name })
	}
}

/** Adds a category, inside a transaction. */
export const addCategory = async ({ db }, fields) => {
	await requireFreeName(db, fields.name)
	return insertRow(db, 'categories', fields)
}

/** Edits a category, inside a transaction. */
export const changeCategory = async ({ db }, id, changes) => {
	if (changes.name) await requireFreeName(db, changes.name, asId(id))
	return found(await updateRow(db, 'categories', asId(id), changes), 'category')
}

/** Deletes a category that has no products. */
export const removeCategory = async ({ db }, id) => {
	const category = await findCategory(db, id)
	const used = await db
		.selectFrom('products')
		.select('id')
		.where('categoryId', '=', category.id)
		.limit(1)
		.executeTakeFirst()
	if (used) throw new Refusal(409, 'category_in_use')
	await db.deleteFrom('categories').where('id', '=', category.id).execute()
	return category
}
