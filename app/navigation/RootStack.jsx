import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Fragment, useMemo } from 'react'
import { useSelector, useStore } from 'react-redux'
import Code from '../auth/Code'
import ProfileSetup from '../auth/ProfileSetup'
import SignIn from '../auth/SignIn'
import linking from '../linking'
import { ROUTES } from '../routes'
import Account from '../screens/account/Account'
import Profile from '../screens/account/Profile'
import Addresses from '../screens/addresses/Addresses'
import AddressForm from '../screens/addresses/AddressForm'
import Checkout from '../screens/checkout/Checkout'
import PlanSchedule from '../screens/checkout/PlanSchedule'
import Simulator from '../screens/checkout/Simulator'
import NotificationSettings from '../screens/notifications/NotificationSettings'
import OrderDetail from '../screens/orders/OrderDetail'
import OrderPayments from '../screens/orders/OrderPayments'
import OrderSchedule from '../screens/orders/OrderSchedule'
import AwaitedPayment from '../screens/payment/AwaitedPayment'
import Pay from '../screens/payment/Pay'
import PaymentStatus from '../screens/payment/PaymentStatus'
import Product from '../screens/product/Product'
import Search from '../screens/search/Search'
import { selectAwaitedOrderId } from '../store/purchases'
import { selectUser } from '../store/user'
import { useTheme } from '../theme'
import { navigationThemeOf } from '../theme/libraryThemes'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator()

// Only the screens of the buyer's stage exist, so a change of stage is the only navigation that signing in or out needs.
const SCREENS = {
	signedOut: { [ROUTES.SIGN_IN]: SignIn, [ROUTES.CODE]: Code },
	unnamed: { [ROUTES.PROFILE_SETUP]: ProfileSetup },
	signedIn: {
		[ROUTES.TABS]: Tabs,
		[ROUTES.PRODUCT]: Product,
		[ROUTES.SIMULATOR]: Simulator,
		[ROUTES.PLAN_SCHEDULE]: PlanSchedule,
		[ROUTES.CHECKOUT]: Checkout,
		[ROUTES.PAY]: Pay,
		[ROUTES.PAYMENT]: PaymentStatus,
		[ROUTES.AWAITED_PAYMENT]: AwaitedPayment,
		[ROUTES.ORDER]: OrderDetail,
		[ROUTES.ORDER_SCHEDULE]: OrderSchedule,
		[ROUTES.ORDER_PAYMENTS]: OrderPayments,
		[ROUTES.SEARCH]: Search,
		[ROUTES.ACCOUNT]: Account,
		[ROUTES.PROFILE]: Profile,
		[ROUTES.NOTIFICATION_SETTINGS]: NotificationSettings,
		[ROUTES.ADDRESSES]: Addresses,
		[ROUTES.ADDRESS_FORM]: AddressForm,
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
	const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme])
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
