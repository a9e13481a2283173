import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useUnreadCountQuery } from '../api/notificationsApi'
import { useI18n } from '../hooks/useI18n'
import { ROUTES } from '../routes'
import Home from '../screens/home/Home'
import { selectUnreadReplyCount } from '../store/chat'
import { SIZE, TYPE, useTheme } from '../theme'
import Icon from '../ui/atoms/Icon'
import { loadOnUse } from '../ui/loadOnUse'

// Only Home is needed to start.
const Chat = loadOnUse(() => import('../screens/chat/Chat'))
const Notifications = loadOnUse(() => import('../screens/notifications/Notifications'))
const Orders = loadOnUse(() => import('../screens/orders/Orders'))
const SessionWork = loadOnUse(() => import('./SessionWork'))

const Tab = createBottomTabNavigator()

const tabIcon =
	(name) =>
	({ color }) => <Icon name={name} size={20} color={color} />

const ICONS = {
	[ROUTES.HOME]: tabIcon('house'),
	[ROUTES.ORDERS]: tabIcon('receipt'),
	[ROUTES.CHAT]: tabIcon('comment-dots'),
	[ROUTES.NOTIFICATIONS]: tabIcon('bell'),
}

const toBadge = (count) => (count > 99 ? '99+' : count || undefined)

// The number on the tab. News that comes while another screen covers the tabs is fetched on the way back.
const useUnreadCount = () => {
	const options = { skip: !useIsFocused(), refetchOnMountOrArgChange: false }
	return useUnreadCountQuery(undefined, options).data?.unread
}

/** The four tabs. They last as long as the session, and so does the work behind them. */
const Tabs = () => {
	const { t } = useI18n()
	const { colors } = useTheme()
	const { bottom } = useSafeAreaInsets()
	const unread = useUnreadCount()
	const unreadReplies = useSelector(selectUnreadReplyCount)

	const screenOptions = ({ route }) => ({
		headerShown: false,
		title: t(`common.tabs.${route.name}`),
		tabBarIcon: ICONS[route.name],
		tabBarInactiveTintColor: colors.muted,
		tabBarLabelPosition: 'below-icon',
		tabBarLabelStyle: { ...TYPE.label, fontSize: 11 },
		tabBarBadgeStyle: { color: colors.onPrimary, fontSize: 11 },
		tabBarAllowFontScaling: false,
		tabBarStyle: { height: SIZE.control + bottom },
	})

	return (
		<>
			<SessionWork />
			<Tab.Navigator screenOptions={screenOptions}>
				<Tab.Screen name={ROUTES.HOME} component={Home} />
				<Tab.Screen name={ROUTES.ORDERS} component={Orders} />
				<Tab.Screen name={ROUTES.CHAT} component={Chat} options={{ tabBarBadge: toBadge(unreadReplies) }} />
				<Tab.Screen name={ROUTES.NOTIFICATIONS} component={Notifications} options={{ tabBarBadge: toBadge(unread) }} />
			</Tab.Navigator>
		</>
	)
}

export default Tabs
