import { OPERATORS } from '@installment-shopping/rules'
import { Box } from '@mui/material'
import { Buyer } from '../ui/Buyer.jsx'
import { OrderLink } from '../ui/OrderLink.jsx'

/** An operator's id, which one click selects whole for its portal. */
export const Reference = ({ children }) => (
	<Box sx={{ minWidth: 140, fontFamily: 'monospace', userSelect: 'all', overflowWrap: 'anywhere' }}>{children}</Box>
)

/** Where money came from: the operator, the masked wallet and the reference to look for. */
export const Source = ({ operator, walletNumber, reference }) => (
	<>
		{OPERATORS[operator].name}{' '}
		<Box component="span" sx={{ whiteSpace: 'nowrap' }}>
			{walletNumber}
		</Box>
		<Reference>{reference}</Reference>
	</>
)

/** The order and the buyer that money belongs to. Held money may have neither. */
export const Owner = ({ orderId, orderRef, buyer }) =>
	orderId ? (
		<>
			<OrderLink order={{ id: orderId, ref: orderRef }} />
			<Buyer buyer={buyer} />
		</>
	) : (
		'–'
	)
