import { sql } from 'kysely'
import { fetchPage, fetchPageAsJson } from '../db/paging.js'
import { asId } from '../db/values.js'
import { found, Refusal } from '../http/refusal.js'
import { productReplySchema } from './schemas.js'
import { searchPage } from './search.js'

const FIELDS = Object.keys(productReplySchema.properties)
const COLUMNS = ['seq', ...FIELDS]

const selectAsField = (field) => `${field.replace(/[A-Z]/g, '_$&').toLowerCase()} as "${field}"`
const PRODUCT_JSON = sql.raw(`(select row_to_json(product) from (select ${FIELDS.map(selectAsField)}) as product)`)

// Buyers search by keywords but never see them, so they are not sent over a buyer's data.
const products = (db, { withHidden }) =>
	db
		.selectFrom('products')
		.select(COLUMNS)
		.$call((query) => (withHidden ? query.select('keywords') : query.where(sql`active`)))

const applyFilters = (query, { categoryId, minPrice, maxPrice }) =>
	query
		.$if(categoryId !== undefined, (narrowed) => narrowed.where('categoryId', '=', asId(categoryId)))
		.$if(minPrice !== undefined, (narrowed) => narrowed.where('cashPrice', '>=', minPrice))
		.$if(maxPrice !== undefined, (narrowed) => narrowed.where('cashPrice', '<=', maxPrice))

/** A page of the catalogue: newest first, or best first for a search. Only staff see hidden products. */
export const searchProducts = (db, { q, cursor, withHidden, ...filters }) => {
	const filtered = applyFilters(products(db, { withHidden }), filters)
	return q === undefined ? fetchPage(filtered, cursor) : searchPage(db, filtered, q, cursor)
}

/** What `searchProducts` gives a buyer who typed nothing, as JSON text that PostgreSQL writes. Nothing is cached. */
export const browseProductsAsJson = (db, { cursor, ...filters }) => {
	const shown = db
		.selectFrom('products')
		.selectAll()
		.where(sql`active`)
	return fetchPageAsJson(db, applyFilters(shown, filters), cursor, PRODUCT_JSON)
}

/** One product, or a 404. */
export const findProduct = async (db, id, { withHidden = false, locked = false } = {}) => {
	const query = products(db, { withHidden }).where('id', '=', asId(id))
	return found(await (locked ? query.forNoKeyUpdate() : query).executeTakeFirst(), 'product')
}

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
