import { sql } from 'kysely'

/**
 * Applies a partial change to the row with that id and gives the row back. Columns go in name order, and the id is
 * always among them, so that an empty change is valid SQL and one set of columns is one prepared statement.
 */
export const updateRow = (db, table, id, changes) =>
	db
		.updateTable(table)
		.set({ id: sql.ref('id'), ...inNameOrder(changes) })
		.where('id', '=', id)
		.returningAll()
		.executeTakeFirst()

/** Inserts a row and gives it back. */
export const insertRow = (db, table, values) =>
	db.insertInto(table).values(inNameOrder(values)).returningAll().executeTakeFirst()

const inNameOrder = (values) => Object.fromEntries(Object.entries(values).sort(([a], [b]) => (a < b ? -1 : 1)))
