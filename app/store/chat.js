import { createSlice, nanoid } from '@reduxjs/toolkit'
import { chatApi } from '../api/chatApi'
import { selectShopTime } from './settings'

// The length of the server's `history`, and of what the device keeps.
const HISTORY_SIZE = 50

const byId = (one, other) => Number(one.id) - Number(other.id)

const markRead = (state) => {
	state.lastReadId = state.messages.at(-1)?.id ?? null
}

// A message may arrive by its acknowledgement, as an event and in the history: it counts once, and leaves the outbox.
const merge = (state, arrived) => {
	state.messages = [...new Map([...state.messages, ...arrived].map((message) => [message.id, message])).values()].sort(
		byId,
	)
	state.outbox = state.outbox.filter(
		({ clientId }) => !arrived.some((message) => message.author === 'buyer' && message.clientId === clientId),
	)
	if (state.isOnScreen) markRead(state)
}

const chat = createSlice({
	name: 'chat',
	initialState: {
		messages: [],
		outbox: [],
		hasOlder: false,
		lastReadId: null,
		isOnScreen: false,
		connection: 'connecting',
	},
	reducers: {
		historyArrived: (state, { payload: history }) => {
			const isJoined = state.messages.some(({ id }) => id === history[0]?.id)
			if (!isJoined && history.length > 0) {
				// After a long absence there may be a gap above the history. It is filled from the server, on request.
				state.messages = state.messages.filter((message) => byId(message, history[0]) > 0)
				state.hasOlder = history.length >= HISTORY_SIZE
			}
			merge(state, history)
			state.connection = 'open'
		},
		connectionFailed: (state) => {
			state.connection = 'failed'
		},
		chatOpened: (state) => {
			state.isOnScreen = true
			markRead(state)
		},
		chatClosed: (state) => {
			state.isOnScreen = false
		},
		messageArrived: (state, { payload }) => merge(state, [payload]),
		messageQueued: (state, { payload }) => {
			state.outbox.push(payload)
		},
		messageRefused: (state, { payload: { clientId, refusal } }) => {
			state.outbox = state.outbox.map((queued) => (queued.clientId === clientId ? { ...queued, refusal } : queued))
		},
		messageWithdrawn: (state, { payload: clientId }) => {
			state.outbox = state.outbox.filter((queued) => queued.clientId !== clientId)
		},
	},
	extraReducers: (builder) =>
		builder.addMatcher(chatApi.endpoints.olderMessages.matchFulfilled, (state, { payload, meta }) => {
			// Only a page that still joins what is held: not one that outlived a new history, or its buyer.
			if (meta.arg.originalArgs !== state.messages[0]?.id) return
			merge(state, payload.items)
			state.hasOlder = payload.next !== null
		}),
	selectors: {
		selectChat: (state) => state,
		selectNextToSend: (state) => state.outbox.find(({ refusal }) => !refusal),
		// A reply that the buyer has answered was read, perhaps on another phone.
		selectUnreadReplyCount: ({ messages, lastReadId }) =>
			messages.length - 1 - messages.findLastIndex(({ id, author }) => id === lastReadId || author === 'buyer'),
		selectUnsentCount: (state) => state.outbox.length,
	},
})

export const {
	chatOpened,
	chatClosed,
	historyArrived,
	connectionFailed,
	messageArrived,
	messageRefused,
	messageWithdrawn,
} = chat.actions
export const { selectChat, selectNextToSend, selectUnreadReplyCount, selectUnsentCount } = chat.selectors
export default chat.reducer

/** Puts a message in the outbox, which is the only way out, online or not. */
export const queueMessage = (text, orderRef) => (dispatch, getState) => {
	const createdAt = new Date(selectShopTime(getState())).toISOString()
	dispatch(chat.actions.messageQueued({ clientId: nanoid(), author: 'buyer', text, orderRef, createdAt }))
}

/** What of the chat stays on the device: the whole outbox, and the latest messages. */
export const toStoredChat = ({ messages, outbox, hasOlder, lastReadId }) => ({
	...chat.getInitialState(),
	outbox,
	lastReadId,
	messages: messages.slice(-HISTORY_SIZE),
	hasOlder: hasOlder || messages.length > HISTORY_SIZE,
})
