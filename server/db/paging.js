import { sql } from 'kysely'
import { LIMITS } from '#rules'

/** Narrows a query to the rows before a cursor, newest first, with one extra row that tells whether more follow. */
const before = (query, cursor, { column = 'seq', size = LIMITS.pageSize } = {}) =>
	query
		.where(column, '<', cursor ?? Number.MAX_SAFE_INTEGER)
		.orderBy(column, 'desc')
		.limit(sql.lit(size + 1))

/** Rows fetched through `before`, as a list's `{ items, next }`. */
const asPage = (rows, view, size = LIMITS.pageSize) => {
	const items = rows.slice(0, size)
	return { items: view ? items.map(view) : items, next: rows.length > size ? String(items.at(-1).seq) : null }
}

/** One page of a query. It pages by position, so the last page costs what the first does. */
export const fetchPage = async (query, cursor, { view, ...options } = {}) =>
	asPage(await before(query, cursor, options).execute(), view, options.size)

/**
 * The same page as the JSON text of a reply, for a list so busy that reading rows and writing JSON would take most of
 * the server's time. `itemJson` is the SQL for one item's JSON, from the query's columns.
 */
export const fetchPageAsJson = async (db, query, cursor, itemJson) => {
	const { rows } = await sql`
		select seq, ${itemJson}::text as json from ${before(query, cursor)} as page order by seq desc`.execute(db)
	const { items, next } = asPage(rows, ({ json }) => json)
	return `{"items":[${items.join(',')}],"next":${JSON.stringify(next)}}`
}

/** A list that is always whole, in the same shape as a page. */
export const wholeList = (items) => ({ items, next: null })
