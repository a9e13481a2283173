import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'

const { INT8, NUMERIC, DATE } = pg.types.builtins

/** Both engines read these types alike: sums as numbers, and days as text so that no time zone moves them. */
export const TYPE_PARSERS = { [INT8]: Number, [NUMERIC]: Number, [DATE]: String }

/** Kysely on a `pg` pool, or on anything with the same `connect` and `end`. */
export const createKysely = (pool) =>
	new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] })
