import { Box } from '@mui/material'
import { useI18n } from '../locales/useI18n.js'

/** What is late on an order, or a dash. */
export const Arrears = ({ order: { arrears } }) => {
	const { money } = useI18n()
	if (arrears === 0) return '–'
	return (
		<Box component="span" sx={{ color: 'error.main', fontWeight: 500 }}>
			{money(arrears)}
		</Box>
	)
}
