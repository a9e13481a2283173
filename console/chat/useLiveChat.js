import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { io } from 'socket.io-client'
import { session } from '../api/client.js'

const RETRY_DELAY = 5000

/** Reads the chats again when the shop says that one changed, and after each reconnection, which may have missed that. */
export const useLiveChat = () => {
	const queryClient = useQueryClient()
	useEffect(() => {
		const socket = io({ transports: ['websocket'], auth: { token: session.read()?.token, staff: true } })
		const refresh = async () => {
			// A first read still under way would otherwise be kept, though it began before the change.
			await queryClient.cancelQueries({ queryKey: ['chats'] })
			await Promise.all(['chats', '/staff/waiting'].map((name) => queryClient.invalidateQueries({ queryKey: [name] })))
		}
		socket.on('connect', refresh).on('chat:changed', refresh)
		// Socket.IO does not try again by itself once the shop has answered, even with a passing error.
		let timer
		socket.on('connect_error', ({ data }) => {
			if (data?.code === 'server_error') timer = setTimeout(() => socket.connect(), RETRY_DELAY)
		})
		return () => {
			clearTimeout(timer)
			socket.close()
		}
	}, [queryClient])
}
