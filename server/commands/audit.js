import { formatMoney } from '#rules'
import { readMode } from '../db/migrate.js'
import { UsageError } from '../db/usageError.js'
import { auditBooks } from '../ledger/audit.js'
import { withDatabase } from './database.js'

/** `audit`: checks the books and exits 1 if anything is off. It only reads. */
export const run = async (options) => {
	const { orderCount, totals, findings } = await withDatabase(options, async (db) => {
		if (!(await readMode(db))) throw new UsageError('This database holds no shop.')
		return auditBooks(db)
	})
	const money = (account) => formatMoney(totals[account], 'en')
	console.log(
		`Received ${money('received')} = applied ${money('applied')} + held ${money('held')}`,
		`+ refunds owed ${money('refundOwed')} + refunds sent ${money('refundSent')}`,
	)
	if (totals.shortfall > 0)
		console.log(`Of that, operators have since taken back ${money('shortfall')} by corrections.`)
	for (const finding of findings) console.log(finding)
	console.log(
		`Orders checked: ${orderCount}. ${findings.length ? `Differences: ${findings.length}.` : 'The books are clean.'}`,
	)
	process.exitCode = findings.length ? 1 : 0
}
