import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { sql } from 'kysely'
import { SECOND } from '#rules'
import { migrate } from './migrate.js'
import { isReadOnlyError, openPostgres } from './postgres.js'
import { UsageError } from './usageError.js'

const LONGEST_QUERY = 15 * SECOND
const LONGEST_WAIT_FOR_NOTIFY = 5 * SECOND

const NO_NOTIFY = `The shop cannot start: a NOTIFY sent to the database did not come back, so pushes and chat could not \
pass between processes. A pooler in transaction mode, such as PgBouncer, does that. Set DATABASE_DIRECT_URL to a \
connection to the same database that does not go through the pooler.`

const READ_ONLY = 'The shop cannot start: the database is read-only. DATABASE_URL must name the primary server.'

/** Sends a NOTIFY as a query would, and listens as the socket relay does. It also shows that both reach one database. */
const requireNotify = async ({ db, relayPool }) => {
	const channel = `check_${randomUUID().replaceAll('-', '')}`
	const listener = await relayPool.connect()
	try {
		await listener.query(`listen ${channel}`)
		const signal = AbortSignal.timeout(LONGEST_WAIT_FOR_NOTIFY)
		await Promise.all([once(listener, 'notification', { signal }), sql`notify ${sql.id(channel)}`.execute(db)])
	} catch (error) {
		throw error.name === 'AbortError' ? new UsageError(NO_NOTIFY) : error
	} finally {
		await listener.release()
	}
}

/**
 * Has PostgreSQL end a transaction that is left open for a minute, so that a frozen process cannot keep an order
 * locked. It is set on our role, because PgBouncer does not pass it on as a connection setting.
 */
const limitIdleTransactions = (db) =>
	sql`do $$ begin
		if current_setting('idle_in_transaction_session_timeout') = '0' then
			-- Two processes that start together must not both change the role.
			perform pg_advisory_xact_lock(hashtext('alter role'));
			execute format(
				'alter role session_user in database %I set idle_in_transaction_session_timeout = 60000', current_database()
			);
		end if;
	end $$`.execute(db)

const using = (database, work) => work(database).finally(database.close)

/**
 * Checks and migrates a live shop's database, then connects to it. `url` may lead through a pooler in transaction
 * mode. `directUrl` must then go round it, because LISTEN and the migrations' lock each need a session of their own.
 */
export const openLiveDatabase = async (url, directUrl = url) => {
	try {
		await using(openPostgres(url, { directUrl }), requireNotify)
		// These connections have no time limit, since a migration may take longer than a query is allowed.
		await using(openPostgres(directUrl), async ({ db }) => {
			await migrate(db, 'live')
			await limitIdleTransactions(db)
		})
	} catch (error) {
		throw isReadOnlyError(error) ? new UsageError(READ_ONLY) : error
	}
	return openPostgres(url, { directUrl, longestQuery: LONGEST_QUERY })
}
