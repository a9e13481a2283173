import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useCurrentOrdersQuery } from '../../api/ordersApi'
import { planReminders } from '../../store/alerts'
import { selectLanguage } from '../../store/settings'
import { selectUser } from '../../store/user'

/** Plans the phone's own reminders anew after each sync of the orders, and a change of toggle or language. */
export const useReminders = () => {
	const dispatch = useDispatch()
	const isWanted = useSelector((state) => selectUser(state)?.notifyReminders)
	const language = useSelector(selectLanguage)
	const { data: orders, fulfilledTimeStamp } = useCurrentOrdersQuery()

	useEffect(() => {
		if (!isWanted) dispatch(planReminders([]))
		else if (orders) dispatch(planReminders(orders))
	}, [orders, dispatch, fulfilledTimeStamp, isWanted, language])
}
