/** Mistakes that a change to the server could make, each as one edit to its source. */
export const PLANTED_FAULTS = [
	{
		name: 'A success after a failure or an expiry is ignored',
		file: 'payments/reports.js',
		find: /if \(report\.status === 'success'\) return recordSuccess/,
		put: "if (report.status === 'success' && payment.status === 'pending') return recordSuccess",
	},
	{
		name: 'A wrong amount is applied as if it were the right one',
		file: 'ledger/statements.js',
		find: /statement\.amount === payment\.amount/,
		put: 'true',
	},
	{
		name: 'A correction leaves held money as it was',
		file: 'ledger/statements.js',
		find: /if \(current \? .*\) continue/,
		put: 'if (current || difference === 0) continue',
	},
	{
		name: 'A start call with no answer counts as failed',
		file: 'payments/startCall.js',
		find: /err instanceof NotSent/,
		put: 'true',
	},
	{
		name: 'A refund is tried again under a new id',
		file: 'operators/mtn.js',
		find: /const isFirst = /,
		put: 'owed = { ...owed, id: crypto.randomUUID() }; $&',
	},
	{
		name: 'An order that times out keeps its stock',
		file: 'orders/cancel.js',
		find: /await releaseStock\(/,
		put: "if (reason !== 'unpaid') $&",
	},
	{
		name: 'An expired order does not wait for a silent operator',
		file: 'payments/expiry.js',
		find: /isAnswered \? askedAt/,
		put: 'true ? askedAt',
	},
	{
		name: 'A transfer counts both as a direct payment and as a payment',
		file: 'payments/sameTransfer.js',
		find: /if \(!match\) return/,
		put: 'if (true) return',
	},
	{
		name: 'Returned goods always go back in stock',
		file: 'orders/closing.js',
		find: /if \(restock\) /,
		put: '',
	},
]
