import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely'

const [INT8, DATE, NUMERIC] = [20, 1082, 1700]

/** Both engines read these types alike: sums as numbers, and days as text so that no time zone moves them. */
export const TYPE_PARSERS = { [INT8]: Number, [NUMERIC]: Number, [DATE]: String }

const camelCase = new CamelCasePlugin()

/** Kysely over anything shaped like a `pg` pool, which stays within reach of transactions and prepared statements. */
export class Database extends Kysely {
	constructor(pool) {
		super({ dialect: new PostgresDialect({ pool }), plugins: [camelCase] })
		this.pool = pool
	}

	/** Sends finished SQL at once, and names the rows' fields as Kysely would. */
	async rowsOf(text, values) {
		const { rows } = await this.pool.query(text, values)
		return rows.map((row) => camelCase.mapRow(row))
	}
}
