import { useNavigation } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { refreshOrder } from '../../api/ordersApi'
import { localChannel, socketChannel } from '../../api/pushChannels'
import { baseApi } from '../../api/baseApi'
import { listenTo } from '../../api/socket'
import config from '../../config'
import { askForAlerts } from '../../device/alerts'
import { ROUTES } from '../../routes'
import { showPush } from '../../store/alerts'
import { selectUser } from '../../store/user'

// A push that names no order may be about any.
const refreshOf = ({ type, orderId }) =>
	orderId ? refreshOrder(orderId) : baseApi.util.invalidateTags(['Notification', type === 'offer' ? 'Offer' : 'Order'])

const selectWantsAlerts = (state) => {
	const user = selectUser(state)
	return Boolean(user?.notifyOrders || user?.notifyReminders || user?.notifyOffers)
}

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
			dispatch(refreshOf(push))
			if (!push.silent) dispatch(showPush(push))
		})
	}, [channel, dispatch])

	// What was pushed while the line was down is only in the inbox.
	useEffect(() => listenTo(socket.io, { reconnect: () => dispatch(refreshOf({})) }), [dispatch, socket])

	useEffect(
		() =>
			channel.onOpen(({ orderId }) =>
				orderId
					? navigation.navigate(ROUTES.ORDER, { orderId })
					: navigation.navigate(ROUTES.TABS, { screen: ROUTES.NOTIFICATIONS }, { pop: true }),
			),
		[channel, navigation],
	)

	return token
}
