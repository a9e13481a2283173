import { sql } from 'kysely'

/** Applies a partial change to the row with that id and returns the row. */
export const updateRow = (db, table, id, changes) =>
	db
		.updateTable(table)
		// Setting the id to itself makes an empty change valid SQL.
		.set({ id: sql.ref('id'), ...changes })
		.where('id', '=', id)
		.returningAll()
		.executeTakeFirst()

/** Inserts a row and returns it. */
export const insertRow = (db, table, values) => db.insertInto(table).values(values).returningAll().executeTakeFirst()
