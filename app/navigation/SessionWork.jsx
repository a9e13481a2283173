import { useSelector } from 'react-redux'
import { useSocket } from '../hooks/useSocket'
import { useProfileSync } from '../screens/account/useProfileSync'
import { useChatLine } from '../screens/chat/useChatLine'
import { usePushes } from '../screens/notifications/usePushes'
import { useReminders } from '../screens/notifications/useReminders'
import { selectLanguage } from '../store/settings'

/** What goes on behind every screen while a buyer is signed in. It draws nothing, so its updates redraw nothing. */
const SessionWork = () => {
	const socket = useSocket()
	useChatLine(socket)
	useProfileSync('pushToken', usePushes(socket))
	useProfileSync('language', useSelector(selectLanguage))
	useReminders()
	return null
}

export default SessionWork
