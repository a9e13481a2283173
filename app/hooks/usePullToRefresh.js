import { useState } from 'react'

/** The props of a pull to refresh. Its spinner shows for the buyer's own pull, not for a refresh in the background. */
export const usePullToRefresh = ({ refetch }) => {
	const [refreshing, setRefreshing] = useState(false)
	const onRefresh = async () => {
		setRefreshing(true)
		await refetch()
		setRefreshing(false)
	}
	return { refreshing, onRefresh }
}
