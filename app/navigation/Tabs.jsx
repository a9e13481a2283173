import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useProfileQuery } from '../api/accountApi'
import { unreadOf, useInboxInfiniteQuery } from '../api/notificationsApi'
import { useOrdersInfiniteQuery } from '../api/ordersApi'
import { useWords } from '../hooks/useWords'
import { ROUTES } from '../routes'
import Chat from '../screens/chat/Chat'
import Home from '../screens/home/Home'
import Notifications from '../screens/notifications/Notifications'
import Orders from '../screens/orders/Orders'
import { SIZE, TYPE, useTheme } from '../theme'
import Icon from '../ui/atoms/Icon'
import SessionWork from './SessionWork'

const Tab = createBottomTabNavigator()

const iconOf =
	(name) =>
	({ color }) => <Icon name={name} size={20} color={color} />

const ICONS = {
	[ROUTES.HOME]: iconOf('house'),
	[ROUTES.ORDERS]: iconOf('receipt'),
	[ROUTES.CHAT]: iconOf('comment-dots'),
	[ROUTES.NOTIFICATIONS]: iconOf('bell'),
}

const badgeOf = (count) => (count > 99 ? '99+' : count || undefined)

/** The four tabs. They last as long as the session, so they keep fresh what must be there offline. */
const Tabs = () => {
	const { t } = useWords()
	const { colors } = useTheme()
	const { bottom } = useSafeAreaInsets()
	useProfileQuery()
	useOrdersInfiniteQuery('current')
	useOrdersInfiniteQuery('history')
	const { unread } = useInboxInfiniteQuery(undefined, { selectFromResult: ({ data }) => ({ unread: unreadOf(data) }) })

	const optionsOf = ({ route }) => ({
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
			<Tab.Navigator screenOptions={optionsOf}>
				<Tab.Screen name={ROUTES.HOME} component={Home} />
				<Tab.Screen name={ROUTES.ORDERS} component={Orders} />
				<Tab.Screen name={ROUTES.CHAT} component={Chat} />
				<Tab.Screen name={ROUTES.NOTIFICATIONS} component={Notifications} options={{ tabBarBadge: badgeOf(unread) }} />
			</Tab.Navigator>
		</>
	)
}

export default Tabs
