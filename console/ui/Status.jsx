import { Chip } from '@mui/material'
import { useTranslate } from 'react-admin'

const COLORS = {
	primary: ['confirmed', 'preparing', 'out_for_delivery', 'due', 'scheduled'],
	success: ['delivered', 'active', 'completed', 'paid', 'success', 'sent', 'running', 'onSale', 'recorded'],
	warning: ['awaiting_payment', 'partial', 'pending', 'owed', 'unanswered', 'soldOut', 'unseen', 'returned'],
	error: ['late', 'failed', 'written_off'],
}

/** A status as a word and a colour. */
export const Status = ({ value }) => (
	<Chip
		size="small"
		variant="outlined"
		label={useTranslate()(`status.${value}`)}
		color={Object.keys(COLORS).find((colour) => COLORS[colour].includes(value))}
	/>
)
