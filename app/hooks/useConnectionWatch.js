import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDispatch } from 'react-redux'
import { baseApi } from '../api/baseApi'
import config from '../config'
import { watchNetwork } from '../device/network'
import { probeServer, wentOffline } from '../store/connection'
import { revokeSessions } from '../store/revocation'
import { useIsOnline } from './useIsOnline'

const { onFocus, onFocusLost } = baseApi.internalActions

/**
 * Keeps the online state up to date, refreshes the screen's data when the buyer returns to the app, and finishes a
 * sign-out that the server has not heard of.
 */
export const useConnectionWatch = () => {
	const dispatch = useDispatch()
	const isOnline = useIsOnline()

	useEffect(() => watchNetwork((hasNetwork) => dispatch(hasNetwork ? probeServer() : wentOffline())), [dispatch])

	useEffect(() => {
		const listener = AppState.addEventListener('change', (state) =>
			dispatch(state === 'active' ? onFocus() : onFocusLost()),
		)
		return () => listener.remove()
	}, [dispatch])

	useEffect(() => {
		if (isOnline) dispatch(revokeSessions())
	}, [dispatch, isOnline])

	useEffect(() => {
		if (isOnline) return undefined
		const probe = () => AppState.currentState !== 'background' && dispatch(probeServer())
		const timer = setInterval(probe, config.reconnectInterval)
		return () => clearInterval(timer)
	}, [dispatch, isOnline])
}
