import { Box } from '@mui/material'
import { useTranslate } from 'react-admin'
import { Buyer } from '../ui/Buyer.jsx'
import { OrderLink } from '../ui/links.jsx'
import { Caption } from '../ui/Text.jsx'

/** An operator's id. One click selects all of it, to paste into the operator's portal. */
export const Reference = ({ children }) => (
	<Box sx={{ minWidth: 140, fontFamily: 'monospace', userSelect: 'all', overflowWrap: 'anywhere' }}>{children}</Box>
)

/**
 * Where money came from, and the reference to look for. The number is only what the buyer entered: anyone can pay an
 * Orange link, so another wallet may have paid.
 */
export const Source = ({ operator, walletNumber, reference }) => {
	const t = useTranslate()
	return (
		<>
			{t(`columns.channels.${operator}`)}
			<Reference>{reference}</Reference>
			{walletNumber && <Caption>{t('payments.entered', { number: walletNumber.replace(' ', '\u00a0') })}</Caption>}
		</>
	)
}

/** The payment that a refund returns. A return's refund has none. */
export const RefundSource = ({ refund }) =>
	refund.operator && <Source {...refund} reference={refund.transactionId ?? refund.paymentId} />

/** The order and the buyer that money belongs to. Held money may have neither. */
export const OrderAndBuyer = ({ orderId, orderRef, buyer }) =>
	orderId ? (
		<>
			<OrderLink order={{ id: orderId, ref: orderRef }} />
			<Buyer buyer={buyer} />
		</>
	) : (
		'–'
	)
