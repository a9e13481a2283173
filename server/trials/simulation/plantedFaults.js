/** Mistakes that a change to the server could make, each as one edit to its source. */
export const PLANTED_FAULTS = [
	{
		name: 'A success after a failure or an expiry is ignored',
		file: 'payments/reports.js',
		find: /if \(report\.status === 'success'\) return takeMoney/,
		put: "if (report.status === 'success' && payment.status === 'pending') return takeMoney",
	},
	{
		name: 'A wrong amount is applied as if it were the right one',
		file: 'ledger/statements.js',
		find: /statement\.amount === payment\.amount/,
		put: 'true',
	},
	{
		name: 'A start call with no answer counts as failed',
		file: 'payments/start.js',
		find: /('start call had no answer'\)\s+return) null/,
		put: "$1 { status: 'failed' }",
	},
	{
		name: 'A refund is tried again under a new id',
		file: 'operators/mtn.js',
		find: /const \[context, isFirst\]/,
		put: 'owed = { ...owed, id: crypto.randomUUID() }; $&',
	},
	{
		name: 'An order that times out keeps its stock',
		file: 'orders/cancel.js',
		find: /await releaseStock\(/,
		put: "if (reason !== 'unpaid') $&",
	},
]
