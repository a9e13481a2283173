import { Typography } from '@mui/material'

/** A paragraph that tells staff what a page or a block is for. */
export const Hint = ({ children }) => (
	<Typography variant="body2" sx={{ my: 1.5, maxWidth: 760, color: 'text.secondary' }}>
		{children}
	</Typography>
)

/** A quieter second line under a value. */
export const Aside = ({ children }) => (
	<Typography variant="body2" component="div" sx={{ color: 'text.secondary' }}>
		{children}
	</Typography>
)
