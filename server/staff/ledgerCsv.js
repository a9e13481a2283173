import { compose } from 'node:stream'
import { stringify } from 'csv-stringify'
import { sql } from 'kysely'
import { after, DAY } from '#rules'
import { ACCOUNTS, sumEntries } from '../ledger/entries.js'
import en from './messages/en.js'
import fr from './messages/fr.js'

const ROWS_AT_A_TIME = 1000

const MESSAGES = { fr, en }

// A spreadsheet would round a long id, drop its zeros, or read it as a date.
const keptAsText = (reference) => (/^\d/.test(reference ?? '') ? `'${reference}` : reference)

const toRow = (entry, { kinds, channels }) => {
	const totals = sumEntries([entry])
	const at = entry.at.toISOString().slice(0, 19).replace('T', ' ')
	const { seq, kind, ref, operator, currency, author } = entry
	const isReturn = kind === 'returned'
	// Staff can correct a transfer's id on its refund, but the ledger never changes.
	const operatorRef = kind === 'refund_sent' ? entry.transferId : entry.operatorRef
	return [
		seq,
		at,
		kinds[kind] ?? kind,
		ref,
		channels[operator] ?? operator,
		keptAsText(operatorRef),
		entry.paymentId ?? entry.directPaymentId,
		currency,
		...ACCOUNTS.map((account) => totals[account]),
		isReturn ? entry.amount : 0,
		isReturn && entry.restocked ? entry.qty : 0,
		author,
	]
}

async function* readRows(db, { from, to }, messages) {
	yield messages.headings
	for (let last = { at: new Date(from), seq: 0 }; last;) {
		const entries = await db
			.selectFrom('ledger')
			.leftJoin('orders', 'orders.id', 'ledger.orderId')
			.leftJoin('refunds', 'refunds.id', 'ledger.refundId')
			.selectAll('ledger')
			.select(['ref', 'qty', 'restocked', 'transferId'])
			.where(sql`(at, ledger.seq) > (${last.at}, ${last.seq})`)
			.where('at', '<', after(to, DAY))
			.orderBy('at')
			.orderBy('ledger.seq')
			.limit(ROWS_AT_A_TIME)
			.execute()
		yield* entries.map((entry) => toRow(entry, messages))
		last = entries.at(-1)
	}
}

// Only text is escaped: a negative amount must stay a number.
const withoutFormula = (value) => (/^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/.test(value) ? `'${value}` : value)

/** The ledger from one day through another, streamed as a French spreadsheet opens it: BOM, semicolons, CRLF. */
export const ledgerCsv = (db, range, language) =>
	compose(
		readRows(db, range, MESSAGES[language]),
		stringify({
			bom: true,
			delimiter: ';',
			record_delimiter: 'windows',
			quoted_match: /[\r\n,]/,
			cast: { string: withoutFormula },
		}),
	)
