import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useI18n } from '../hooks/useI18n'
import { ROUTES } from '../routes'
import Chat from '../screens/chat/Chat'
import Home from '../screens/home/Home'
import Notifications from '../screens/notifications/Notifications'
import { useUnreadCount } from '../screens/notifications/useUnreadCount'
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

/** The four tabs. They last as long as the session, and so does the work behind them. */
const Tabs = () => {
	const { t } = useI18n()
	const { colors } = useTheme()
	const { bottom } = useSafeAreaInsets()
	const unread = useUnreadCount()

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
