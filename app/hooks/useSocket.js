import { useEffect, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { createSocket, listenTo } from '../api/socket'
import config from '../config'
import { probeServer } from '../store/connection'
import { endSession, selectToken } from '../store/session'
import { selectLanguage } from '../store/settings'
import { useIsOnline } from './useIsOnline'

/** The session's socket, connected whenever the shop can be reached. */
export const useSocket = () => {
	const dispatch = useDispatch()
	const token = useSelector(selectToken)
	const language = useSelector(selectLanguage)
	const isOnline = useIsOnline()
	const socket = useMemo(() => createSocket({ token, language }), [token, language])

	useEffect(() => {
		if (!isOnline) return undefined
		let timer
		const recover = (reason) => {
			if (reason.data?.code === 'unauthorized') return dispatch(endSession())
			// Socket.IO reconnects by itself, except after the server has turned it away.
			if (!socket.active) timer = setTimeout(() => socket.connect(), config.reconnectInterval)
			// A dropped socket is often the first sign of being offline.
			return dispatch(probeServer())
		}
		const stopListening = listenTo(socket, { disconnect: recover, connect_error: recover })
		socket.connect()
		return () => {
			stopListening()
			clearTimeout(timer)
			socket.disconnect()
		}
	}, [dispatch, isOnline, socket])

	return socket
}
