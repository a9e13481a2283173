import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useOrdersInfiniteQuery } from '../../api/ordersApi'
import { itemsOf } from '../../api/baseApi'
import { planReminders } from '../../store/alerts'
import { selectLanguage } from '../../store/settings'
import { selectUser } from '../../store/user'

/** Plans the phone's own reminders anew after each sync of the orders, and a change of toggle or language. */
export const useReminders = () => {
	const dispatch = useDispatch()
	const isWanted = useSelector((state) => selectUser(state)?.notifyReminders)
	const language = useSelector(selectLanguage)
	const { data, fulfilledTimeStamp, hasNextPage, fetchNextPage, isFetching, error } = useOrdersInfiniteQuery('current')

	useEffect(() => {
		if (isWanted && hasNextPage && !isFetching && !error) fetchNextPage()
	}, [data, error, fetchNextPage, hasNextPage, isFetching, isWanted])

	// A plan made from part of the list would drop the reminders of the rest.
	useEffect(() => {
		if (!isWanted) dispatch(planReminders([]))
		else if (data && !hasNextPage) dispatch(planReminders(itemsOf(data)))
	}, [data, dispatch, fulfilledTimeStamp, hasNextPage, isWanted, language])
}
