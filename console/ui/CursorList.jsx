import { LinearProgress } from '@mui/material'
import { CreateButton, InfiniteList, TopToolbar } from 'react-admin'
import { POLL_INTERVAL } from '../api/hooks.js'
import { Failure } from './Loaded.jsx'
import { RecordTable } from './RecordTable.jsx'

// A list stays cached for a while, so that react-admin can scroll back to the same row. It is read again at once.
const QUERY_OPTIONS = {
	// The failure shows above the list, so no toast repeats it.
	onError: () => {},
	// Each loaded page is one request, so a long list is read less often.
	refetchInterval: ({ state }) => POLL_INTERVAL * (state.data?.pages.length ?? 1),
}

/** A list that loads more as it scrolls. The shop fixes its order and gives no total, so nothing sorts or counts. */
export const CursorList = ({ columns, empty, rowPath, addLabel, header, ...props }) => (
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
		render={({ data, error, refetch }) => (
			<>
				{header}
				{error && <Failure error={error} onRetry={refetch} />}
				{data ? <RecordTable rows={data} {...{ columns, empty, rowPath }} /> : !error && <LinearProgress />}
			</>
		)}
		{...props}
	/>
)
