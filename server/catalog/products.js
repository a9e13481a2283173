import { sql } from 'kysely'
import { pageOf } from '../db/paging.js'
import { insertRow, updateRow } from '../db/rows.js'
import { transact } from '../db/transaction.js'
import { asId, asJson } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { findCategory } from './categories.js'
import { requireImages } from './images.js'
import { matchesWords, searchWordsOf } from './searchWords.js'
import { productShape } from './shapes.js'

const COLUMNS = ['seq', ...Object.keys(productShape.properties)]
const LIST_COLUMNS = ['imageUrls', 'allowedDailyDays', 'allowedMonthlyMonths']

const products = (db, { withHidden }) =>
	db
		.selectFrom('products')
		.select(COLUMNS)
		.$if(!withHidden, (query) => query.where(sql`active`))

/** A page of the catalogue, newest first. Only staff see hidden products. */
export const searchProducts = (db, { q, categoryId, minPrice, maxPrice, cursor, withHidden }) =>
	pageOf(
		products(db, { withHidden })
			.$if(q !== undefined, (query) => query.where(matchesWords(q)))
			.$if(categoryId !== undefined, (query) => query.where('categoryId', '=', asId(categoryId)))
			.$if(minPrice !== undefined, (query) => query.where('cashPrice', '>=', minPrice))
			.$if(maxPrice !== undefined, (query) => query.where('cashPrice', '<=', maxPrice)),
		cursor,
	)

/** One product, or a 404. */
export const findProduct = async (db, id, { withHidden = false, locked = false } = {}) => {
	const query = products(db, { withHidden }).where('id', '=', asId(id))
	return found(await (locked ? query.forNoKeyUpdate() : query).executeTakeFirst(), 'product')
}

const checkedColumns = async (db, fields) => {
	if (fields.categoryId) await findCategory(db, fields.categoryId)
	await requireImages(db, fields.imageUrls ?? [])
	const lists = LIST_COLUMNS.filter((name) => fields[name]).map((name) => [name, asJson(fields[name])])
	return { ...fields, ...Object.fromEntries(lists), stockSeen: undefined }
}

/** Adds a product. */
export const addProduct = async ({ db }, fields) =>
	insertRow(db, 'products', {
		...(await checkedColumns(db, fields)),
		stockSupplied: fields.stock,
		searchWords: searchWordsOf(fields),
	})

/** Edits a product. Stock moves by the difference from `stockSeen`, so what orders reserved meanwhile stays theirs. */
export const changeProduct = (shop, id, changes) =>
	transact(shop, async ({ db }) => {
		const product = await findProduct(db, id, { withHidden: true, locked: true })
		const added = changes.stock === undefined ? 0 : changes.stock - (changes.stockSeen ?? product.stock)
		if (product.stock + added < 0) throw new Refusal(409, 'stock_reserved', { stock: product.stock })
		return updateRow(db, 'products', product.id, {
			...(await checkedColumns(db, changes)),
			stock: product.stock + added,
			stockSupplied: sql`stock_supplied + ${added}`,
			searchWords: searchWordsOf({ ...product, ...changes }),
		})
	})

/** Takes units for an order and gives the product as it is at that instant. A rollback puts them back. */
export const reserveStock = async (db, id, qty) => {
	const reserved = await db
		.updateTable('products')
		.set({ stock: sql`stock - ${qty}` })
		.where('id', '=', asId(id))
		.where(sql`active and stock >= ${qty}`)
		.returning(COLUMNS)
		.executeTakeFirst()
	if (reserved) return reserved
	throw new Refusal(409, 'out_of_stock', { stock: (await findProduct(db, id)).stock })
}

/** Puts a cancelled order's units back. */
export const releaseStock = (db, id, qty) =>
	db
		.updateTable('products')
		.set({ stock: sql`stock + ${qty}` })
		.where('id', '=', id)
		.execute()
