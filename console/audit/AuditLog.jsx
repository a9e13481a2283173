import { Box, Button } from '@mui/material'
import { Link } from 'react-admin'
import { useShopPages } from '../api/hooks.js'
import { useI18n } from '../locales/useI18n.js'
import { CursorList } from '../ui/CursorList.jsx'
import { chatPath, OrderLink, ordersPath } from '../ui/links.jsx'
import { Loaded } from '../ui/Loaded.jsx'
import { RecordTable } from '../ui/RecordTable.jsx'
import { Section } from '../ui/Section.jsx'
import { Caption, Hint } from '../ui/Text.jsx'
import { describeEntry } from './describeEntry.js'

const FORM_PATHS = { product: '/products', category: '/categories', offer: '/offers' }

const Description = ({ entry }) => {
	const { sentence, notes } = describeEntry(entry, useI18n())
	return (
		<Box sx={{ overflowWrap: 'anywhere' }}>
			{sentence}
			{notes.map((note) => (
				<Caption key={note}>{note}</Caption>
			))}
		</Box>
	)
}

const TargetLink = ({ entry: { action, target, targetName, order, buyer } }) => {
	const { t } = useI18n()
	const [subject] = action.split('.')
	if (order) return <OrderLink order={order} />
	if (subject === 'chat') return <Link to={chatPath({ id: target })}>{t('resources.chats.name')}</Link>
	if (buyer) return <Link to={ordersPath({ buyerId: buyer.id })}>{t('buyer.orders')}</Link>
	return subject in FORM_PATHS && targetName && <Link to={`${FORM_PATHS[subject]}/${target}`}>{targetName}</Link>
}

const useColumns = () => {
	const { moment } = useI18n()
	return { date: ({ at }) => moment(at), change: (entry) => <Description entry={entry} /> }
}

/** Who changed what. Nobody can edit it. */
export const AuditLog = () => {
	const { t } = useI18n()
	const columns = { ...useColumns(), target: (entry) => <TargetLink entry={entry} /> }
	return (
		<>
			<Hint>{t('audit.hint')}</Hint>
			<CursorList columns={columns} empty="audit.empty" />
		</>
	)
}

/** The entries about one order, or about one buyer's account. It is left out while there are none. */
export const LogSection = ({ title, filter }) => {
	const { t } = useI18n()
	const columns = useColumns()
	const query = useShopPages('audit-log', '/staff/audit-log', filter)
	if (query.data?.length === 0) return null
	return (
		<Section title={t(title)} flush>
			<Loaded query={query}>{(entries) => <RecordTable rows={entries} columns={columns} />}</Loaded>
			{query.hasNextPage && (
				<Button loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()} sx={{ m: 1 }}>
					{t('audit.older')}
				</Button>
			)}
		</Section>
	)
}
