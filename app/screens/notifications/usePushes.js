import { useNavigation } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { refreshOrder } from '../../api/ordersApi'
import { localChannel, socketChannel } from '../../api/pushChannels'
import { baseApi } from '../../api/baseApi'
import { listenTo } from '../../api/socket'
import config from '../../config'
import { askForAlerts } from '../../device/alerts'
import { showPush } from '../../store/alerts'
import { selectWantsAlerts } from '../../store/user'
import { CHAT_TARGET, findTarget, openTarget } from './target'

// A push that names no order may be about any.
const refreshSubject = ({ type, orderId }) =>
	orderId ? refreshOrder(orderId) : baseApi.util.invalidateTags(['Notification', type === 'offer' ? 'Offer' : 'Order'])

/** Shows pushes, refreshes what they are about, and follows taps. Gives the channel's token once it is known. */
export const usePushes = (socket) => {
	const dispatch = useDispatch()
	const navigation = useNavigation()
	const wantsAlerts = useSelector(selectWantsAlerts)
	const [token, setToken] = useState()
	const channel = useMemo(() => (config.pushScript ? localChannel(config.pushScript) : socketChannel(socket)), [socket])

	useEffect(() => {
		if (wantsAlerts) askForAlerts()
	}, [wantsAlerts])

	useEffect(() => {
		channel.register().then(setToken)
		return channel.onMessage((push) => {
			dispatch(refreshSubject(push))
			const target = findTarget(push)
			// The chat shows its own alert, with the message's text.
			if (!push.silent && target !== CHAT_TARGET) dispatch(showPush(push, target))
		})
	}, [channel, dispatch])

	// What was pushed while the socket was down is only in the inbox.
	useEffect(() => listenTo(socket.io, { reconnect: () => dispatch(refreshSubject({})) }), [dispatch, socket])

	useEffect(() => channel.onOpen((target) => openTarget(navigation, target)), [channel, navigation])

	return token
}
