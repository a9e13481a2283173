import { sql } from 'kysely'
import { insertRow, updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asJson } from '../db/values.js'
import { findCategory } from './categories.js'
import { requireImages } from './images.js'
import { findProduct } from './products.js'

const LIST_COLUMNS = ['imageUrls', 'allowedDailyDays', 'allowedMonthlyMonths']

const checkedColumns = async (db, fields) => {
	if (fields.categoryId) await findCategory(db, fields.categoryId, { locked: true })
	await requireImages(db, fields.imageUrls ?? [])
	const lists = LIST_COLUMNS.filter((name) => fields[name]).map((name) => [name, asJson(fields[name])])
	return { ...fields, ...Object.fromEntries(lists), stockSeen: undefined }
}

/** Adds a product. */
export const addProduct = async ({ db }, fields) =>
	insertRow(db, 'products', {
		...(await checkedColumns(db, fields)),
		stockSupplied: fields.stock,
	})

// Stock moves by the difference from `stockSeen`, so what orders reserved meanwhile stays theirs. Zero means sold out.
const stockAfterEdit = (current, { stock, stockSeen = current }) => {
	if (stock === undefined || stock === stockSeen) return current
	return stock === 0 ? 0 : Math.max(0, current + stock - stockSeen)
}

/** Edits a product. */
export const changeProduct = (shop, id, changes) =>
	transact(shop, async ({ db }) => {
		const product = await findProduct(db, id, { withHidden: true, locked: true })
		const stock = stockAfterEdit(product.stock, changes)
		return updateRow(db, 'products', product.id, {
			...(await checkedColumns(db, changes)),
			stock,
			stockSupplied: sql`stock_supplied + ${stock - product.stock}`,
		})
	})
