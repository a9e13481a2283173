import { Tab, Tabs } from '@mui/material'
import { useResourceContext, useTranslate } from 'react-admin'
import { useSearchParams } from 'react-router'
import { CursorList } from './CursorList.jsx'
import { Hint } from './Text.jsx'

/** One list under several tabs, each with a line that says what it holds. The tab is in the URL, so Back keeps it. */
export const ScopedList = ({ scopes, columnsFor }) => {
	const t = useTranslate()
	const resource = useResourceContext()
	const [search, setSearch] = useSearchParams()
	const scope = scopes.find((name) => name === search.get('tab')) ?? scopes[0]
	return (
		<>
			<Tabs value={scope} onChange={(event, tab) => setSearch({ tab })} variant="scrollable" sx={{ mt: 1 }}>
				{scopes.map((name) => (
					<Tab key={name} value={name} label={t(`${resource}.${name}.tab`)} />
				))}
			</Tabs>
			<Hint>{t(`${resource}.${scope}.hint`)}</Hint>
			<CursorList
				key={scope}
				filter={{ scope }}
				columns={columnsFor(scope)}
				empty={`${resource}.${scope}.empty`}
				disableSyncWithLocation
			/>
		</>
	)
}
