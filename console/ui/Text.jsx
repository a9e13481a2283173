import { Box, Typography } from '@mui/material'
import { useTranslate } from 'react-admin'

/** A paragraph that tells staff what a page or a block is for. */
export const Hint = ({ children }) => (
	<Typography variant="body2" sx={{ my: 1.5, maxWidth: 760, color: 'text.secondary' }}>
		{children}
	</Typography>
)

/** A quieter second line under a value. */
export const Caption = ({ children }) => (
	<Typography variant="body2" component="div" sx={{ color: 'text.secondary' }}>
		{children}
	</Typography>
)

/** The heading of a part of a form. `text` is a translation key. */
export const Heading = ({ text }) => (
	<Typography variant="h6" component="h2" sx={{ my: 1 }}>
		{useTranslate()(text)}
	</Typography>
)

/** Text that needs attention, such as arrears. */
export const Alarming = ({ children }) => <Box sx={{ color: 'error.main', fontWeight: 500 }}>{children}</Box>
