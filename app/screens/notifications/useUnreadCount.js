import { useIsFocused } from '@react-navigation/native'
import { unreadOf, useInboxInfiniteQuery } from '../../api/notificationsApi'

const selectCount = ({ data }) => ({ unread: unreadOf(data) })

/** The number on the tab. News that comes while another screen covers the tabs is fetched on the way back. */
export const useUnreadCount = () => {
	const options = { skip: !useIsFocused(), refetchOnMountOrArgChange: false, selectFromResult: selectCount }
	return useInboxInfiniteQuery(undefined, options).unread
}
