import { Box, Stack } from '@mui/material'
import { Link } from 'react-admin'

/** A small picture from the shop, or an empty tile of the same size. */
export const Picture = ({ url, size = 48, alt = '' }) => (
	<Box
		{...(url && { component: 'img', src: `${url}?w=${size > 80 ? 320 : 160}`, alt, loading: 'lazy' })}
		sx={{
			display: 'block',
			flex: 'none',
			width: size,
			height: size,
			objectFit: 'contain',
			borderRadius: 1,
			bgcolor: 'background.default',
		}}
	/>
)

/** A record's picture and name, leading to its form. */
export const PictureLink = ({ to, picture, children }) => (
	<Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', overflowWrap: 'anywhere' }}>
		<Picture url={picture} />
		<Link to={to} sx={{ minWidth: 80 }}>
			{children}
		</Link>
	</Stack>
)
