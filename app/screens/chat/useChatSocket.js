import { SECOND } from '@installment-shopping/rules'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { sendMessage } from '../../api/chatApi'
import { listenTo } from '../../api/socket'
import config from '../../config'
import { showChatReply } from '../../store/alerts'
import {
	connectionFailed,
	historyArrived,
	messageArrived,
	messageRefused,
	selectChat,
	selectNextToSend,
} from '../../store/chat'
import { selectWantsAlerts } from '../../store/user'
import { CHAT_TARGET } from '../notifications/target'

const receive = (message) => (dispatch, getState) => {
	dispatch(messageArrived(message))
	const isSeen = selectChat(getState()).isOnScreen && AppState.currentState !== 'background'
	if (message.author === 'agent' && !isSeen && selectWantsAlerts(getState()))
		dispatch(showChatReply(message.text, CHAT_TARGET))
}

// The outbox leaves one message at a time, which keeps it in order whatever is lost on the way.
const useSending = (socket, queued) => {
	const dispatch = useDispatch()
	useEffect(() => {
		if (!queued) return undefined
		let isWanted = true
		let timer
		const send = async () => {
			clearTimeout(timer)
			if (!socket.connected) return
			const { message, refusal, retryAfter } = await sendMessage(socket, queued)
			if (!isWanted) return
			if (message) dispatch(messageArrived(message))
			else if (refusal) dispatch(messageRefused({ clientId: queued.clientId, refusal }))
			else timer = setTimeout(send, retryAfter ? retryAfter * SECOND : config.reconnectInterval)
		}
		const stopListening = listenTo(socket, { connect: send })
		send()
		return () => {
			isWanted = false
			clearTimeout(timer)
			stopListening()
		}
	}, [dispatch, queued, socket])
}

/** Keeps the conversation in step with the server and empties the outbox, whichever screen is on show. */
export const useChatSocket = (socket) => {
	const dispatch = useDispatch()
	useEffect(
		() =>
			listenTo(socket, {
				history: (messages) => dispatch(historyArrived(messages)),
				'message:new': (message) => dispatch(receive(message)),
				connect_error: () => dispatch(connectionFailed()),
			}),
		[dispatch, socket],
	)
	useSending(socket, useSelector(selectNextToSend))
}
