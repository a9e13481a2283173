import { LinearProgress } from '@mui/material'
import { CreateButton, InfiniteList, TopToolbar } from 'react-admin'
import { Failure } from './Loaded.jsx'
import { RecordTable } from './RecordTable.jsx'

// The failure shows in the list's place, so no toast repeats it.
const QUERY_OPTIONS = { onError: () => {}, gcTime: 0 }

/** A list that loads more as it scrolls. The shop fixes its order and gives no total, so nothing sorts or counts. */
export const CursorList = ({ columns, empty, linkOf, addLabel, ...props }) => (
	<InfiniteList
		empty={false}
		storeKey={false}
		queryOptions={QUERY_OPTIONS}
		actions={
			Boolean(addLabel) && (
				<TopToolbar>
					<CreateButton label={addLabel} variant="contained" size="medium" />
				</TopToolbar>
			)
		}
		render={({ data, error, refetch }) => {
			if (error) return <Failure error={error} onRetry={refetch} />
			return data ? <RecordTable rows={data} {...{ columns, empty, linkOf }} /> : <LinearProgress />
		}}
		{...props}
	/>
)
