import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely'

const [INT8, DATE, NUMERIC] = [20, 1082, 1700]

/** Both engines read these types alike: sums as numbers, and days as text so that no time zone moves them. */
export const TYPE_PARSERS = { [INT8]: Number, [NUMERIC]: Number, [DATE]: String }

/** Kysely over anything shaped like a `pg` pool. */
export const kyselyOver = (pool) =>
	new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] })
