import { useLayoutEffect } from 'react'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider, useSelector } from 'react-redux'
import SessionGate from './auth/SessionGate'
import { InputRoot } from './device/input'
import { useConnectionWatch } from './hooks/useConnectionWatch'
import i18n from './locales'
import RootStack from './navigation/RootStack'
import { selectLanguage } from './store/settings'
import ErrorBoundary from './ui/ErrorBoundary'
import ThemedRoot from './ui/ThemedRoot'
import UpdatePrompt from './ui/UpdatePrompt'

const Shop = () => {
	const language = useSelector(selectLanguage)
	useConnectionWatch()
	useLayoutEffect(() => {
		i18n.changeLanguage(language)
	}, [language])
	return (
		<SessionGate>
			<RootStack />
			<UpdatePrompt />
		</SessionGate>
	)
}

/** The whole app around a store, which is handed in so that a test can restart it. */
const App = ({ store }) => (
	<Provider store={store}>
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<InputRoot>
				<ThemedRoot>
					<ErrorBoundary>
						<Shop />
					</ErrorBoundary>
				</ThemedRoot>
			</InputRoot>
		</SafeAreaProvider>
	</Provider>
)

export default App
