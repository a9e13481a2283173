import { STATUS_LABELS } from '@installment-shopping/rules'

export default {
	scopes: { current: 'Current', history: 'History' },
	empty: 'No orders yet',
	emptyHint: {
		current: 'Follow your deliveries and repayments here.',
		history: 'Orders come here once delivered and paid, or cancelled.',
	},
	browse: 'See the products',

	status: STATUS_LABELS.en.order,
	steps: { confirmed: 'Confirmed', preparing: 'Preparing', out_for_delivery: 'En route', delivered: 'Delivered' },
	stepDone: '{{title}}: reached',
	stepAhead: '{{title}}: not yet',
	credit: STATUS_LABELS.en.credit,
	installment: STATUS_LABELS.en.installment,

	total: 'Total',
	toPay: 'To pay',
	balance: 'Left to pay',
	paidInFull: 'Paid in full',
	writtenOff: 'Waived by the shop',
	repayment: 'Repayment',
	paidOf: '{{paid, amount}} paid of {{total, amount}}',
	reserved: 'Pay within {{minutes}} min, or the order is cancelled.',
	arrears_one: '1 installment is late: {{amount, money}}.',
	arrears_other: '{{count}} installments are late: {{amount, money}}.',
	payArrears: 'Pay the arrears',
	payNext: 'Pay next installment: {{amount, money}}',
	payAmount: 'Pay amount',

	schedule: {
		title: 'Schedule',
		progress: '{{paid}} of {{total}} paid',
		number: 'No. {{index}}',
		on: '{{day, day}}',
		around: 'around {{day, day}}',
		paidSoFar: '{{paidAmount, amount}} paid',
		estimated: 'These dates are estimates. They are set on the day of delivery.',
		seeAll: 'See all {{total}} installments',
	},
	payments: {
		title: 'Payments',
		none: 'No payments yet',
		notKept: 'Payments show once the shop answers. They are not kept on this phone.',
		seeAll: 'See all {{total}} payments',
	},
	refund: {
		title: 'Refunds',
		status: { owed: 'On its way', sent: 'Refunded' },
		why: {
			cancelled: 'The order was cancelled.',
			surplus: 'You paid more than the order needed.',
			held: 'The amount taken did not match the payment.',
		},
		state: {
			owed: '{{amount, money}} will be refunded to the wallet that paid.',
			sent: '{{amount, money}} has been refunded to the wallet that paid.',
		},
	},

	itemAndDelivery: 'Item and delivery',
	placedOn: 'Ordered',
	phone: 'Phone',
	help: 'Help with this order',
	contactSupport: 'Contact support',
	cancel: {
		action: 'Cancel order',
		question: 'Cancel {{ref}}?',
		refund: 'The {{amount, money}} you paid will be refunded to the wallet that paid.',
		nothingPaid: 'You have paid nothing. The item goes back on sale.',
		pending: 'A payment is still pending: do not approve it. If it goes through, it will be refunded.',
		confirm: 'Yes, cancel it',
		keep: 'Keep my order',
		done: 'Order cancelled',
	},
	cancelled: {
		buyer: 'You cancelled this order.',
		staff: 'The shop cancelled this order. Support can tell you why.',
		unpaid: 'This order was cancelled because it was not paid within 30 minutes.',
		account_deleted: 'This order was cancelled when the account was deleted.',
	},
}
