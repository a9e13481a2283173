import { runInEditedCopy } from './testing/editedCopy.js'

const ROW_LOCK = { find: /\.forNoKeyUpdate\(\)/, put: '' }

/** The edit that removes each lock. Its name is that of its group of tests in `payments/races.test.js`. */
const LOCKS = [
	{ name: 'the buyer’s lock', file: 'db/buyerLock.js', ...ROW_LOCK },
	{ name: 'the check of the stock', file: 'catalog/products.js', find: / and stock >= \$\{qty\}/, put: '' },
	{ name: 'the idempotency key', file: 'db/idempotency.js', find: /if \(!request\.key\)/, put: 'if (true)' },
	{ name: 'the order’s lock in requests', file: 'orders/store.js', ...ROW_LOCK },
	{ name: 'the order’s lock in settling', file: 'payments/reports.js', ...ROW_LOCK },
	{ name: 'the lock on a transfer’s reference', file: 'payments/direct.js', find: /pg_advisory_xact_lock/, put: '' },
	{ name: 'the lock on held money', file: 'ledger/statements.js', ...ROW_LOCK },
]

for (const lock of LOCKS) {
	const args = ['--test-reporter=tap', `--test-name-pattern=${lock.name}`, 'server/payments/races.test.js']
	const { stdout, stderr } = await runInEditedCopy(lock, args)
	// The tests themselves are indented twice, under their group.
	const results = [...stdout.matchAll(/^ {8}(ok|not ok) \d+ - ([^#\n]*)$/gm)]
	if (results.length === 0) throw new Error(`No test ran for ${lock.name}:\n${stdout}${stderr}`)
	console.log(`Without ${lock.name}:`)
	for (const [, result, title] of results) {
		console.log(`  ${result === 'ok' ? 'STILL PASSES' : 'fails'}: ${title}`)
		if (result === 'ok') process.exitCode = 1
	}
}
