import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { unreadOf, useInboxInfiniteQuery } from '../../api/notificationsApi'
import { refreshInbox, selectIsInboxStale } from '../../store/inbox'

const COUNT_ONLY = { selectFromResult: ({ data }) => ({ unread: unreadOf(data) }) }

/** The number on the tab. News that comes while another screen covers the tabs is fetched on the way back. */
export const useUnreadCount = () => {
	const dispatch = useDispatch()
	const isInSight = useIsFocused()
	const isStale = useSelector(selectIsInboxStale)
	useEffect(() => {
		if (isInSight && isStale) dispatch(refreshInbox())
	}, [dispatch, isInSight, isStale])
	return useInboxInfiniteQuery(undefined, COUNT_ONLY).unread
}
