import { sql } from 'kysely'
import { Database } from './kysely.js'

class Slot {
	constructor(name) {
		this.name = name
	}
}

const compiler = new Database()
const slots = new Proxy({}, { get: (target, name) => sql.val(new Slot(name)) })

/**
 * A query that is built once, for the paths that every payment takes: building one costs more than running it.
 * In `build(db, $)`, `$.name` stands for a value. The result is called as `(db, values)` and gives the rows.
 *
 * A call is sent without waiting for earlier ones. So in a transaction, those of one `Promise.all` share a round
 * trip and still run one after another, in the order written. Ordinary Kysely queries give no such order.
 */
export const prepare = (build) => {
	const { sql: text, parameters } = build(compiler, slots).compile(compiler)
	return (db, values) =>
		db.rowsOf(
			text,
			parameters.map((parameter) => (parameter instanceof Slot ? (values[parameter.name] ?? null) : parameter)),
		)
}

/** The same, for a query that gives one row or none. */
export const prepareOne = (build) => {
	const query = prepare(build)
	return async (db, values) => (await query(db, values))[0]
}

/** Columns that each take the value of the same name, for `values` or `set`. */
export const slotsFor = (...columns) => Object.fromEntries(columns.map((column) => [column, slots[column]]))
