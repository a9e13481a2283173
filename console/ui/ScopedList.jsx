import { Tab, Tabs } from '@mui/material'
import { useResourceContext, useTranslate } from 'react-admin'
import { useState } from 'react'
import { CursorList } from './CursorList.jsx'
import { Hint } from './Hint.jsx'

/** One list under several tabs, each with a line that says what it holds. */
export const ScopedList = ({ scopes, columnsOf }) => {
	const [t, resource] = [useTranslate(), useResourceContext()]
	const [scope, setScope] = useState(scopes[0])
	return (
		<>
			<Tabs value={scope} onChange={(event, chosen) => setScope(chosen)} variant="scrollable" sx={{ mt: 1 }}>
				{scopes.map((name) => (
					<Tab key={name} value={name} label={t(`${resource}.${name}.tab`)} />
				))}
			</Tabs>
			<Hint>{t(`${resource}.${scope}.hint`)}</Hint>
			<CursorList key={scope} filter={{ scope }} columns={columnsOf(scope)} empty={`${resource}.${scope}.empty`} />
		</>
	)
}
