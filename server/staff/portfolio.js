import { sql } from 'kysely'
import { after, AGEING_BANDS, CHANNELS, DAY, dayOf, lastDayLateBy, summarizePortfolio } from '#rules'
import { transact } from '../db/transaction.js'
import { integer, listOf, nullable, oneOf, record, routeSchema, text } from '../http/schemas.js'

const DAYS_OF_TAKINGS = 30

const portfolioReplySchema = record({
	credits: integer,
	outstanding: integer,
	dueCredits: integer,
	dueNow: integer,
	lateCredits: integer,
	arrears: integer,
	ageing: listOf(
		record({ minDays: integer, maxDays: nullable(integer), credits: integer, outstanding: integer, arrears: integer }),
	),
	takingsFrom: text,
	takingsTo: text,
	takings: listOf(
		record({ day: text, channel: oneOf(CHANNELS), recordedBy: nullable(text), amount: integer, count: integer }),
	),
})

/**
 * A table of the money that orders took from one day through another: what operators confirmed, and the direct
 * payments that were not reversed. Refunds are not taken off.
 */
export const takings = ({ from, to }) => {
	const start = new Date(from)
	const end = after(to, DAY)
	return sql`(
		select order_id, at, operator as channel, null as recorded_by, amount from ledger
		where kind = 'applied' and at >= ${start} and at < ${end}
		union all
		select order_id, created_at, channel, recorded_by, amount::bigint from direct_payments
		where reversed_at is null and created_at >= ${start} and created_at < ${end}
	)`.as('takings')
}

const sumTakings = (db, range) =>
	db
		.selectFrom(takings(range))
		.select([sql`(at at time zone 'UTC')::date`.as('day'), 'channel', 'recordedBy'])
		.select([db.fn.sum('amount').as('amount'), db.fn.countAll().as('count')])
		.groupBy(['day', 'channel', 'recordedBy'])
		.orderBy('day', 'desc')
		.orderBy('channel')
		.orderBy('recordedBy')
		.execute()

/** The groups that `summarizePortfolio` adds up. Only a delivered credit with a balance has a next due date. */
const groupCredits = async (db, now) => {
	const today = dayOf(now)
	const bands = AGEING_BANDS.toReversed().map(
		({ minDays }) => sql`when next_due_on <= ${lastDayLateBy(minDays, now)} then ${sql.lit(minDays)}`,
	)
	const { rows } = await sql`
		select
			case ${sql.join(bands, sql` `)} when next_due_on <= ${today} then 0 end as min_days,
			delivered_on, frequency, count,
			count(*) as credits,
			sum(credit_total - paid_total) as outstanding,
			sum((credit_total - down_payment) / count) as installments,
			sum(paid_total - down_payment) as repaid
		from orders where next_due_on is not null
		group by 1, 2, 3, 4`.execute(db)
	return rows
}

const readPortfolio = async ({ db, now }) => {
	// On one core, so that a large shop's payments keep the others.
	await sql`set local max_parallel_workers_per_gather = 0`.execute(db)
	const range = { from: dayOf(after(now, -(DAYS_OF_TAKINGS - 1) * DAY)), to: dayOf(now) }
	return {
		...summarizePortfolio(await groupCredits(db, now), now),
		takingsFrom: range.from,
		takingsTo: range.to,
		takings: await sumTakings(db, range),
	}
}

/** What the shop is owed, and what it took lately. */
export const portfolioRoutes = async (app, { shop }) => {
	app.get('/portfolio', routeSchema('What the shop is owed', portfolioReplySchema), () => transact(shop, readPortfolio))
}
