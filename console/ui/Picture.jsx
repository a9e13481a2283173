import { Box } from '@mui/material'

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
