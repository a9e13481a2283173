import Joi from 'joi'
import { sql } from 'kysely'
import {
	channelField,
	dayOf,
	idField,
	isDay,
	lastDayLateBy,
	parsedBy,
	parsePhone,
	plainText,
	statusField,
	textField,
} from '#rules'
import { asId } from '../db/values.js'
import { cursorQuery } from '../http/schemas.js'
import { takings } from './portfolio.js'

const dayField = Joi.string().custom(
	parsedBy((value) => (isDay(value) ? { value } : { problem: { code: 'date_range' } })),
)
const daysField = Joi.number().integer().min(1).max(36_500).empty('')

/** The filters of the staff's order list. Each figure of the portfolio has one that gives its orders. */
export const orderListQuery = cursorQuery.keys({
	q: textField(100).empty(''),
	status: statusField.empty(''),
	buyerId: idField.empty(''),
	owing: Joi.boolean().empty(''),
	due: Joi.boolean().empty(''),
	late: Joi.boolean().empty(''),
	minDaysLate: daysField,
	maxDaysLate: daysField,
	paidFrom: dayField.empty(''),
	paidTo: dayField.empty(''),
	channel: channelField.empty(''),
	direct: Joi.boolean().empty(''),
	recordedBy: textField(64).empty(''),
})

const withRef = (typed) => {
	const code = /^(?:cmd\W*)?([a-z0-9]{6})$/i.exec(typed.replaceAll(' ', ''))?.[1]
	return code ? [sql`select id from orders where ref = ${`CMD-${code.toUpperCase()}`}`] : []
}

const withPhone = (phone) => [
	// Each half has its own index: live accounts, and deleted ones not yet erased.
	sql`select id from orders where user_id in (select id from users where phone = ${phone}
		and (deletion_requested_at is null or (deletion_requested_at is not null and erased_at is null)))`,
	sql`select id from orders where address_snapshot ->> 'phone' = ${phone}`,
]

const withName = (typed) => [
	sql`select id from orders where name_words(buyer_name) @@ name_query(${typed})`,
	sql`select id from orders
		where user_id = any (array(select id from users where name_words(full_name) @@ name_query(${typed})))`,
]

const withTransfer = (typed) => [
	sql`select order_id from payments where reference_key(transaction_id) = reference_key(${typed})`,
	// Until the operator names its transaction, the buyer is shown our own id.
	sql`select order_id from payments where id = ${asId(typed)}`,
	sql`select order_id from holds where reference_key(transaction_id) = reference_key(${typed})`,
	sql`select order_id from direct_payments where reference_key(reference) = reference_key(${typed})`,
]

// Six letters can be a reference or a name, and ten digits a phone or a transaction, so every reading is tried.
const matchesSearch = (q) => {
	const typed = plainText(q)
	const phone = parsePhone(typed).value
	const readings = [...withRef(typed), ...(phone ? withPhone(phone) : withName(typed)), ...withTransfer(typed)]
	return sql`orders.id = any (array(${sql.join(readings, sql` union all `)}))`
}

const TAKINGS_FILTERS = ['paidFrom', 'paidTo', 'channel', 'direct', 'recordedBy']

const matchesTakings = (db, { paidFrom, paidTo, channel, direct, recordedBy }) => {
	const paid = db
		.selectFrom(takings({ from: paidFrom ?? '2000-01-01', to: paidTo ?? '2999-12-31' }))
		.select('orderId')
		.$if(channel !== undefined, (query) => query.where('channel', '=', channel))
		.$if(direct !== undefined, (query) => query.where('recordedBy', direct ? 'is not' : 'is', null))
		.$if(recordedBy !== undefined, (query) => query.where('recordedBy', '=', recordedBy))
	return sql`orders.id in ${paid}`
}

/** The conditions on the oldest unpaid due date. A list that has any is sorted by that date. */
export const listDueConditions = ({ owing, due, late, minDaysLate, maxDaysLate }, now) =>
	[
		owing && sql`next_due_on is not null`,
		due && sql`next_due_on <= ${dayOf(now)}`,
		(late || minDaysLate || maxDaysLate) && sql`next_due_on <= ${lastDayLateBy(minDaysLate ?? 1, now)}`,
		maxDaysLate && sql`next_due_on > ${lastDayLateBy(maxDaysLate + 1, now)}`,
	].filter(Boolean)

/** The other conditions that a list's filters ask for. */
export const listOtherConditions = (db, filters) => {
	const { q, status, buyerId } = filters
	const isAboutTakings = TAKINGS_FILTERS.some((name) => filters[name] !== undefined)
	return [
		q && matchesSearch(q),
		status && sql`orders.status = ${status}`,
		buyerId && sql`orders.user_id = ${asId(buyerId)}`,
		isAboutTakings && matchesTakings(db, filters),
	].filter(Boolean)
}
