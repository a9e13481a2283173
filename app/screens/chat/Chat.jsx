import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GiftedChat } from 'react-native-gifted-chat'
import { useDispatch, useSelector } from 'react-redux'
import { itemsOf } from '../../api/baseApi'
import { useLazyOlderMessagesQuery } from '../../api/chatApi'
import { notificationsApi, useInboxInfiniteQuery, useMarkReadMutation } from '../../api/notificationsApi'
import { useIsOnline } from '../../hooks/useIsOnline'
import { useI18n } from '../../hooks/useI18n'
import { chatClosed, chatOpened, messageWithdrawn, queueMessage, selectChat } from '../../store/chat'
import { SPACE } from '../../theme'
import Button from '../../ui/atoms/Button'
import Text from '../../ui/atoms/Text'
import EmptyState from '../../ui/EmptyState'
import Notice from '../../ui/Notice'
import QueryState from '../../ui/QueryState'
import Screen from '../../ui/Screen'
import { CHAT_TARGET, findTarget } from '../notifications/target'
import Composer from './Composer'
import MessageBubble from './MessageBubble'

const BUYER = { _id: 'buyer' }
// The chat starts under our header, which Gifted Chat's own offset does not count. Its default behavior moves the
// view, which is then measured wrongly if a banner appears while the keyboard is open.
const KEYBOARD = { behavior: 'padding', automaticOffset: true, keyboardVerticalOffset: 0 }

// The client id is the key, so a bubble stays in place when the server confirms it.
const toRow = (message) => ({ ...message, _id: `${message.author}:${message.clientId}`, user: { _id: message.author } })

// Fetches the messages that came `before` the oldest one held. The chat's slice takes them in.
const OlderMessages = ({ before }) => {
	const { t, failure } = useI18n()
	const [fetchOlder, { isFetching, error }] = useLazyOlderMessagesQuery({ refetchOnFocus: false })
	return (
		<>
			<Notice text={error && !isFetching && failure(error)} />
			<Button variant="link" title={t('chat.older')} loading={isFetching} onPress={() => fetchOlder(before)} />
		</>
	)
}

// While the chat is on screen its replies count as read, and so does the inbox's notice that support has written.
const useMarkAsRead = () => {
	const dispatch = useDispatch()
	const isFocused = useIsFocused()
	const [markRead] = useMarkReadMutation()
	// The inbox costs data, so it is read only if something in it is unread.
	const { data: count } = notificationsApi.endpoints.unreadCount.useQueryState()
	const { data: inbox } = useInboxInfiniteQuery(undefined, { skip: !isFocused || !count?.unread })
	const noticeId = itemsOf(inbox).find((notice) => !notice.read && findTarget(notice) === CHAT_TARGET)?.id

	useEffect(() => {
		dispatch(isFocused ? chatOpened() : chatClosed())
	}, [dispatch, isFocused])

	useEffect(() => {
		if (isFocused && noticeId) markRead(noticeId)
	}, [isFocused, markRead, noticeId])
}

/** The one conversation with support. Gifted Chat lays it out; its parts are ours, for the theme and the language. */
const Chat = ({ navigation, route }) => {
	const { t, day } = useI18n()
	const dispatch = useDispatch()
	const isOnline = useIsOnline()
	const { messages, outbox, hasOlder, connection } = useSelector(selectChat)
	const composer = useRef()
	useMarkAsRead()
	const orderRef = route.params?.orderRef
	const rows = useMemo(() => [...messages, ...outbox].map(toRow).reverse(), [messages, outbox])

	const dropOrderRef = () => navigation.setParams({ orderRef: undefined })
	const send = ([{ text }]) => {
		dispatch(queueMessage(text, orderRef))
		dropOrderRef()
	}
	const edit = ({ clientId, text }) => {
		composer.current.append(text)
		dispatch(messageWithdrawn(clientId))
	}

	// The list is upside down, and turns this view back through its style.
	const empty = (
		<View style={styles.empty}>
			{isOnline && connection === 'connecting' ? (
				<QueryState query={{}} />
			) : (
				<EmptyState icon="headset" title={t('chat.empty')} text={t('chat.emptyHint')} />
			)}
		</View>
	)

	return (
		<Screen title={t('chat.title')} leave={null} scroll={false}>
			<Notice
				tone="warning"
				text={isOnline && connection === 'failed' && t('chat.reconnecting')}
				style={styles.notice}
			/>
			<GiftedChat
				messages={rows}
				user={BUYER}
				onSend={send}
				isDayAnimationEnabled={false}
				keyboardAvoidingViewProps={KEYBOARD}
				listProps={{ ListEmptyComponent: empty, contentContainerStyle: styles.list }}
				loadEarlierMessagesProps={{ isAvailable: hasOlder }}
				renderLoadEarlier={() => <OlderMessages before={messages[0].id} />}
				renderDay={({ createdAt }) => (
					<Text variant="label" tone="muted" center style={styles.day}>
						{day(createdAt)}
					</Text>
				)}
				renderMessage={({ currentMessage }) => <MessageBubble message={currentMessage} onEdit={edit} />}
				renderInputToolbar={({ onSend }) => (
					<Composer
						ref={composer}
						orderRef={orderRef}
						onDropOrderRef={dropOrderRef}
						onSend={(text) => onSend({ text })}
					/>
				)}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	notice: { marginHorizontal: SPACE.md, marginBottom: SPACE.sm },
	list: { flexGrow: 1, paddingHorizontal: SPACE.md },
	empty: { flexGrow: 1 },
	day: { paddingVertical: SPACE.block },
})

export default Chat
