import { CHANNELS } from '@installment-shopping/rules'

const AMOUNTS = [
	...CHANNELS.map((channel) => `channels.${channel}`),
	'amount',
	'total',
	'paid',
	'balance',
	'arrears',
	'price',
	'creditPrice',
	'stock',
	'installment',
	'nominal',
	'compounded',
]

// The least room, in pixels, in which a column stays readable.
const WIDTHS = {
	number: 50,
	status: 120,
	action: 130,
	order: 150,
	buyer: 160,
	source: 200,
	channel: 160,
	credits: 60,
	phone: 150,
}
const TEXTS = ['product', 'offer', 'reason', 'lastMessage', 'message', 'change', 'target']

const minWidth = (name) => WIDTHS[name] ?? (TEXTS.includes(name) ? 160 : AMOUNTS.includes(name) ? 115 : 90)

/** A cell's props: amounts line up on the right, unbroken. */
export const cellProps = (name) => (AMOUNTS.includes(name) ? { align: 'right', sx: { whiteSpace: 'nowrap' } } : {})

/** Where those columns would not fit, each row becomes labelled lines, so no amount, warning or button is out of sight. */
export const stackedWhenNarrow = (names) => ({
	[`@container (width < ${names.reduce((sum, name) => sum + minWidth(name), 0)}px)`]: {
		'&, & tbody, & tr': { display: 'block' },
		'& thead, & td:has(> div:empty)': { display: 'none' },
		'& tr': { py: 1 },
		'& tr + tr': { borderTop: 1, borderColor: 'divider' },
		'& td': {
			display: 'grid',
			gridTemplateColumns: 'min(30%, 160px) minmax(0, 1fr)',
			gap: 1.5,
			alignItems: 'start',
			justifyItems: 'start',
			px: 2,
			py: 0.5,
			border: 0,
			textAlign: 'left',
			'&::before': { content: 'attr(data-label)', color: 'text.secondary', whiteSpace: 'normal' },
		},
	},
})
