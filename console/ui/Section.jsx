import { Box, Card, Stack, Typography } from '@mui/material'

/** A titled card. A table runs to its edges (`flush`); anything else is padded. */
export const Section = ({ title, flush, children }) => (
	<Card component="section" aria-label={title}>
		<Typography variant="h6" component="h2" sx={{ px: 2, pt: 2, pb: 1 }}>
			{title}
		</Typography>
		<Box sx={flush ? undefined : { px: 2, pb: 2, overflowWrap: 'anywhere' }}>{children}</Box>
	</Card>
)

/** Buttons or chips side by side, wrapping where there is no room. */
export const WrappingRow = ({ sx, children }) => (
	<Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap', alignItems: 'center', '&:empty': { display: 'none' }, ...sx }}>
		{children}
	</Stack>
)
