import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { ordersApi } from '../../api/ordersApi'
import { itemsOf } from '../../api/shopApi'
import { planReminders } from '../../store/alerts'
import { selectLanguage } from '../../store/settings'
import { selectUser } from '../../store/user'

/** Plans the phone's own reminders anew after each sync of the orders, and a change of toggle or language. */
export const useReminders = () => {
	const dispatch = useDispatch()
	const isWanted = useSelector((state) => selectUser(state)?.notifyReminders)
	const language = useSelector(selectLanguage)
	const { data, fulfilledTimeStamp } = ordersApi.endpoints.orders.useInfiniteQueryState('current')
	useEffect(() => {
		if (data || !isWanted) dispatch(planReminders(isWanted ? itemsOf(data) : []))
	}, [data, dispatch, fulfilledTimeStamp, isWanted, language])
}
