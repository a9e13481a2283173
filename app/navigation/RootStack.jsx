import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import Code from '../auth/Code'
import ProfileSetup from '../auth/ProfileSetup'
import SignIn from '../auth/SignIn'
import linking from '../linking'
import { ROUTES } from '../routes'
import Account from '../screens/account/Account'
import AddressForm from '../screens/addresses/AddressForm'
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
		[ROUTES.ACCOUNT]: Account,
		[ROUTES.ADDRESS_FORM]: AddressForm,
	},
}

const selectStage = (state) => {
	const user = selectUser(state)
	if (!user) return 'signedOut'
	return user.fullName ? 'signedIn' : 'unnamed'
}

// A link to another order or payment opens a new screen, and never reuses the state of the one on show.
const idOf = ({ params }) => params?.paymentId ?? params?.orderId ?? params?.productId

/** The one stack. Screens draw their own header, through `ui/Screen`. */
const RootStack = () => {
	const theme = useTheme()
	const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme])
	const stage = useSelector(selectStage)
	return (
		<NavigationContainer theme={navigationTheme} linking={linking} documentTitle={{ enabled: false }}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				{Object.entries(SCREENS[stage]).map(([name, component]) => (
					<Stack.Screen key={name} name={name} component={component} getId={idOf} />
				))}
			</Stack.Navigator>
		</NavigationContainer>
	)
}

export default RootStack
