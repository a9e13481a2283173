import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useProfileQuery, useUpdateProfileMutation } from '../api/accountApi'
import { useCurrentOrdersQuery, usePastOrdersInfiniteQuery } from '../api/ordersApi'
import { paymentsApi } from '../api/paymentsApi'
import { useIsOnline } from '../hooks/useIsOnline'
import { useSocket } from '../hooks/useSocket'
import { useChatSocket } from '../screens/chat/useChatSocket'
import { usePushes } from '../screens/notifications/usePushes'
import { planReminders } from '../store/alerts'
import { selectLanguage } from '../store/settings'
import { selectUser } from '../store/user'

// Saves a field of the profile that the device decides, whenever the server holds another value and is in reach.
const useProfileSync = (field, value) => {
	const isOnline = useIsOnline()
	const saved = useSelector((state) => selectUser(state)?.[field])
	const [updateProfile] = useUpdateProfileMutation()
	useEffect(() => {
		if (isOnline && value && saved !== undefined && saved !== value) updateProfile({ [field]: value })
	}, [field, isOnline, saved, updateProfile, value])
}

// Plans the phone's own reminders anew after each sync of the orders, and a change of toggle or language.
const useReminders = () => {
	const dispatch = useDispatch()
	const isWanted = useSelector((state) => selectUser(state)?.notifyReminders)
	const language = useSelector(selectLanguage)
	const { data: orders, fulfilledTimeStamp } = useCurrentOrdersQuery()

	useEffect(() => {
		if (!isWanted) dispatch(planReminders([]))
		else if (orders) dispatch(planReminders(orders))
	}, [orders, dispatch, fulfilledTimeStamp, isWanted, language])
}

/** What goes on behind every screen while a buyer is signed in. It draws nothing, so its updates redraw nothing. */
const SessionWork = () => {
	// Kept fresh so that they are there offline. The reminders do the same for the current orders.
	useProfileQuery()
	usePastOrdersInfiniteQuery()
	// Read at each start, so that Pay opens with no wait.
	paymentsApi.useOperatorsQuery(undefined, { refetchOnFocus: false, refetchOnReconnect: false })

	const socket = useSocket()
	useChatSocket(socket)
	useProfileSync('pushToken', usePushes(socket))
	useProfileSync('language', useSelector(selectLanguage))
	useReminders()
	return null
}

export default SessionWork
