import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

/** Views that stay clear of the keyboard. */
export { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'

/** The native views that gestures and the keyboard need around the whole app. */
export const InputRoot = ({ children }) => (
	<GestureHandlerRootView style={styles.root}>
		<KeyboardProvider>{children}</KeyboardProvider>
	</GestureHandlerRootView>
)

const styles = StyleSheet.create({ root: { flex: 1 } })
