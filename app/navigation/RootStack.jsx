import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Fragment, useMemo } from 'react'
import { useSelector, useStore } from 'react-redux'
import linking from '../linking'
import { ROUTES } from '../routes'
import { selectAwaitedOrderId } from '../store/purchases'
import { selectUser } from '../store/user'
import { useTheme } from '../theme'
import { toNavigationTheme } from '../theme/libraryThemes'
import { loadOnUse } from '../ui/loadOnUse'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator()

// Only the screens of the buyer's stage exist, so a change of stage is the only navigation that signing in or out needs.
// Each is loaded when it is first opened, so that the app starts with Home's code alone.
const SCREENS = {
	signedOut: {
		[ROUTES.SIGN_IN]: loadOnUse(() => import('../auth/SignIn')),
		[ROUTES.CODE]: loadOnUse(() => import('../auth/Code')),
	},
	unnamed: { [ROUTES.PROFILE_SETUP]: loadOnUse(() => import('../auth/ProfileSetup')) },
	signedIn: {
		[ROUTES.TABS]: Tabs,
		[ROUTES.PRODUCT]: loadOnUse(() => import('../screens/product/Product')),
		[ROUTES.SIMULATOR]: loadOnUse(() => import('../screens/checkout/Simulator')),
		[ROUTES.PLAN_SCHEDULE]: loadOnUse(() => import('../screens/checkout/PlanSchedule')),
		[ROUTES.CHECKOUT]: loadOnUse(() => import('../screens/checkout/Checkout')),
		[ROUTES.PAY]: loadOnUse(() => import('../screens/payment/Pay')),
		[ROUTES.PAYMENT]: loadOnUse(() => import('../screens/payment/PaymentStatus')),
		[ROUTES.AWAITED_PAYMENT]: loadOnUse(() => import('../screens/payment/AwaitedPayment')),
		[ROUTES.RECEIPT]: loadOnUse(() => import('../screens/receipt/Receipt')),
		[ROUTES.ORDER]: loadOnUse(() => import('../screens/orders/OrderDetail')),
		[ROUTES.ORDER_SCHEDULE]: loadOnUse(() => import('../screens/orders/OrderSchedule')),
		[ROUTES.ORDER_PAYMENTS]: loadOnUse(() => import('../screens/orders/OrderPayments')),
		[ROUTES.SEARCH]: loadOnUse(() => import('../screens/search/Search')),
		[ROUTES.ACCOUNT]: loadOnUse(() => import('../screens/account/Account')),
		[ROUTES.PROFILE]: loadOnUse(() => import('../screens/account/Profile')),
		[ROUTES.NOTIFICATION_SETTINGS]: loadOnUse(() => import('../screens/notifications/NotificationSettings')),
		[ROUTES.ADDRESSES]: loadOnUse(() => import('../screens/addresses/Addresses')),
		[ROUTES.ADDRESS_FORM]: loadOnUse(() => import('../screens/addresses/AddressForm')),
	},
}

const selectStage = (state) => {
	const user = selectUser(state)
	if (!user) return 'signedOut'
	return user.fullName ? 'signedIn' : 'unnamed'
}

// A link to another order or payment may only change the parameters of the screen on show, which must then start anew.
const freshForEachRecord = ({ route: { params }, children }) => (
	<Fragment key={params?.paymentId ?? params?.orderId ?? params?.productId}>{children}</Fragment>
)

/** The one stack. Screens draw their own header, through `ui/Screen`. */
const RootStack = () => {
	const theme = useTheme()
	const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme])
	const stage = useSelector(selectStage)
	const navigation = useNavigationContainerRef()
	const store = useStore()

	// Cheap phones kill the app while the buyer approves a payment. A link that started the app comes first.
	const reopenPayment = () => {
		const orderId = selectAwaitedOrderId(store.getState())
		if (orderId && navigation.getCurrentRoute().name === ROUTES.HOME)
			navigation.navigate(ROUTES.AWAITED_PAYMENT, { orderId })
	}

	return (
		<NavigationContainer
			ref={navigation}
			onReady={reopenPayment}
			theme={navigationTheme}
			linking={linking}
			documentTitle={{ enabled: false }}
		>
			<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={freshForEachRecord}>
				{Object.entries(SCREENS[stage]).map(([name, component]) => (
					<Stack.Screen key={name} name={name} component={component} />
				))}
			</Stack.Navigator>
		</NavigationContainer>
	)
}

export default RootStack
