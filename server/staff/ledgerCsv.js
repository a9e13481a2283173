import { compose } from 'node:stream'
import { stringify } from 'csv-stringify'
import { sql } from 'kysely'
import { after, DAY } from '#rules'
import { ACCOUNTS, totalsOf } from '../ledger/entries.js'

const ROWS_AT_A_TIME = 1000

const HEADINGS = {
	fr: [
		'N°',
		'Date (UTC)',
		'Écriture',
		'Commande',
		'Opérateur',
		'Référence opérateur',
		'Paiement',
		'Devise',
		'Reçu',
		'Affecté',
		'Retenu',
		'À rembourser',
		'Remboursé',
		'Abandonné',
		'Manquant',
		'Solde annulé par un retour',
		'Remis en stock',
		'Saisi par',
	],
	en: [
		'No.',
		'Date (UTC)',
		'Entry',
		'Order',
		'Operator',
		'Operator reference',
		'Payment',
		'Currency',
		'Received',
		'Applied',
		'Held',
		'Refunds owed',
		'Refunds sent',
		'Written off',
		'Shortfall',
		'Balance ended by a return',
		'Restocked',
		'Recorded by',
	],
}

/** The English file names an entry by its kind, which programs can rely on. */
export const FRENCH_KINDS = {
	applied: 'Paiement affecté',
	surplus: 'Trop-perçu',
	cancelled: 'Annulation',
	held: 'Somme retenue',
	hold_corrected: 'Retenue corrigée',
	hold_refunded: 'Retenue à rembourser',
	hold_withdrawn: 'Remboursement de retenue retiré',
	shortfall: 'Manque',
	shortfall_corrected: 'Manque corrigé',
	refund_sent: 'Remboursement envoyé',
	written_off: 'Solde abandonné',
	direct: 'Paiement direct',
	direct_reversed: 'Paiement direct annulé',
	refund_withdrawn: 'Remboursement retiré',
	returned: 'Retour',
	return_refund: 'Retour à rembourser',
}

// A spreadsheet would round a long id, drop its zeros, or read it as a date.
const keptAsText = (reference) => (/^\d/.test(reference ?? '') ? `'${reference}` : reference)

const toRow = (entry, language) => {
	const totals = totalsOf([entry])
	const at = entry.at.toISOString().slice(0, 19).replace('T', ' ')
	const { seq, kind, ref, operator, currency, author } = entry
	const isFrench = language === 'fr'
	const isReturn = kind === 'returned'
	// Staff can correct a transfer's id on its refund, but the ledger never changes.
	const operatorRef = kind === 'refund_sent' ? entry.transferId : entry.operatorRef
	return [
		seq,
		at,
		isFrench ? FRENCH_KINDS[kind] : kind,
		ref,
		isFrench && operator === 'cash' ? 'espèces' : operator,
		keptAsText(operatorRef),
		entry.paymentId ?? entry.directPaymentId,
		currency,
		...ACCOUNTS.map((account) => totals[account]),
		isReturn ? entry.amount : 0,
		isReturn && entry.restocked ? entry.qty : 0,
		author,
	]
}

async function* readRows(db, { from, to }, language) {
	yield HEADINGS[language]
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
		yield* entries.map((entry) => toRow(entry, language))
		last = entries.at(-1)
	}
}

// Only text is escaped: a negative amount must stay a number.
const withoutFormula = (value) => (/^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/.test(value) ? `'${value}` : value)

/** The ledger from one day through another, streamed as a French spreadsheet opens it: BOM, semicolons, CRLF. */
export const ledgerCsv = (db, range, language) =>
	compose(
		readRows(db, range, language),
		stringify({
			bom: true,
			delimiter: ';',
			record_delimiter: 'windows',
			quoted_match: /[\r\n,]/,
			cast: { string: withoutFormula },
		}),
	)
