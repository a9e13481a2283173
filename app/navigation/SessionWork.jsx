import { useSelector } from 'react-redux'
import { useProfileQuery } from '../api/accountApi'
import { usePastOrdersInfiniteQuery } from '../api/ordersApi'
import { useSocket } from '../hooks/useSocket'
import { useProfileSync } from '../screens/account/useProfileSync'
import { useChatSocket } from '../screens/chat/useChatSocket'
import { usePushes } from '../screens/notifications/usePushes'
import { useReminders } from '../screens/notifications/useReminders'
import { selectLanguage } from '../store/settings'

/** What goes on behind every screen while a buyer is signed in. It draws nothing, so its updates redraw nothing. */
const SessionWork = () => {
	// Kept fresh so that they are there offline. The reminders do the same for the current orders.
	useProfileQuery()
	usePastOrdersInfiniteQuery()

	const socket = useSocket()
	useChatSocket(socket)
	useProfileSync('pushToken', usePushes(socket))
	useProfileSync('language', useSelector(selectLanguage))
	useReminders()
	return null
}

export default SessionWork
