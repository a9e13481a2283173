import { Box } from '@mui/material'
import { Link } from 'react-admin'
import { useI18n } from '../locales/useI18n.js'
import { CursorList } from '../ui/CursorList.jsx'
import { Hint } from '../ui/Hint.jsx'

const PAGES = {
	order: (id) => `/orders/${id}/show`,
	chat: (id) => `/chats/${id}/show`,
	product: (id) => `/products/${id}`,
	category: (id) => `/categories/${id}`,
	offer: (id) => `/offers/${id}`,
}
const RAW = { fontFamily: 'monospace', fontSize: 12, overflowWrap: 'anywhere' }

const Target = ({ action, target }) => {
	const [subject, verb] = action.split('.')
	const path = verb !== 'remove' && PAGES[subject]?.(target)
	return <Box sx={{ ...RAW, minWidth: 140 }}>{path ? <Link to={path}>{target}</Link> : target}</Box>
}

const Details = ({ details }) => (
	<Box sx={{ ...RAW, maxWidth: 420 }}>
		{Object.entries(details)
			.map(([name, value]) => `${name}: ${JSON.stringify(value)}`)
			.join(', ')}
	</Box>
)

/** Who changed what. Nobody can edit it. */
export const AuditLog = () => {
	const { t, moment } = useI18n()
	const columns = {
		date: ({ at }) => moment(at),
		author: ({ author }) => author,
		change: ({ action }) => t(`audit.${action}`, { _: action }),
		target: (entry) => <Target {...entry} />,
		details: ({ details }) => Object.keys(details).length > 0 && <Details details={details} />,
	}
	return (
		<>
			<Hint>{t('audit.hint')}</Hint>
			<CursorList columns={columns} empty="audit.empty" />
		</>
	)
}
