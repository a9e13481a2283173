import { Stack } from '@mui/material'
import { Link } from 'react-admin'
import { Picture } from '../ui/Picture.jsx'

/** A record's picture and name, leading to its form. */
export const Named = ({ to, picture, children }) => (
	<Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', overflowWrap: 'anywhere' }}>
		<Picture url={picture} />
		<Link to={to} sx={{ minWidth: 80 }}>
			{children}
		</Link>
	</Stack>
)
