import { Alert, Button, LinearProgress } from '@mui/material'
import { useTranslate } from 'react-admin'

/** Why something could not be read, with a way to try again. */
export const Failure = ({ error, onRetry }) => (
	<Alert
		severity="error"
		sx={{ m: 2 }}
		action={
			<Button color="inherit" size="small" onClick={() => onRetry()}>
				{useTranslate()('common.retry')}
			</Button>
		}
	>
		{error.message}
	</Alert>
)

/** Shows a query's data once it has come. A failed refresh leaves what was there, under a warning. */
export const Loaded = ({ query: { data, error, refetch }, children }) => (
	<>
		{error && <Failure error={error} onRetry={refetch} />}
		{data ? children(data) : !error && <LinearProgress sx={{ mt: 2 }} />}
	</>
)
