import QueryState from './QueryState'
import Screen from './Screen'

/** A whole screen whose record has not arrived: loading, or the error with a retry. */
const WaitingScreen = ({ query, ...props }) => (
	<Screen hasData={false} {...props}>
		<QueryState query={query} />
	</Screen>
)

export default WaitingScreen
