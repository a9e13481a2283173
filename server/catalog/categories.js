import { insertRow, updateRow } from '../db/rows.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'

/** Every category, in the order that staff gave. */
export const listCategories = (db) =>
	db.selectFrom('categories').selectAll().orderBy('sortOrder').orderBy('name').execute()

/** One category, or a 404. Inside a transaction it cannot be deleted until the end. */
export const findCategory = async (db, id) =>
	found(
		await db.selectFrom('categories').selectAll().where('id', '=', asId(id)).forKeyShare().executeTakeFirst(),
		'category',
	)

/** Adds a category. */
export const addCategory = ({ db }, fields) => insertRow(db, 'categories', fields)

/** Edits a category. */
export const changeCategory = async ({ db }, id, changes) =>
	found(await updateRow(db, 'categories', asId(id), changes), 'category')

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
