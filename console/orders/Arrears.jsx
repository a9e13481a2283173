import { Box } from '@mui/material'
import { useWords } from '../locales/useWords.js'

/** What is late on an order, or a dash. */
export const Arrears = ({ order: { arrears } }) => {
	const { money } = useWords()
	if (arrears === 0) return '–'
	return (
		<Box component="span" sx={{ color: 'error.main', fontWeight: 500 }}>
			{money(arrears)}
		</Box>
	)
}
