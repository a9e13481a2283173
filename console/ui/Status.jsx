import { Chip } from '@mui/material'
import { useTranslate } from 'react-admin'

const COLOURS = {
	primary: ['confirmed', 'preparing', 'out_for_delivery', 'due', 'scheduled'],
	success: ['delivered', 'active', 'completed', 'paid', 'success', 'sent', 'running', 'onSale'],
	warning: ['awaiting_payment', 'partial', 'pending', 'owed', 'unanswered', 'soldOut'],
	error: ['late', 'failed'],
}

/** A status as a word and a colour. */
export const Status = ({ value }) => (
	<Chip
		size="small"
		variant="outlined"
		label={useTranslate()(`status.${value}`)}
		color={Object.keys(COLOURS).find((colour) => COLOURS[colour].includes(value))}
	/>
)
