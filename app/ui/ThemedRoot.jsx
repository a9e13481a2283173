import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, useColorScheme, View } from 'react-native'
import { SystemBars } from 'react-native-edge-to-edge'
import { PaperProvider } from 'react-native-paper'
import config from '../config'
import { ThemeContext, THEMES } from '../theme'
import { toPaperTheme } from '../theme/libraryThemes'
import Icon from './atoms/Icon'
import { loadOnUse } from './loadOnUse'

const PAPER_SETTINGS = { icon: Icon }

// If a browser cannot download the toasts, the app goes on without them.
const Toasts = loadOnUse(() => import('./Toasts').catch(() => ({ default: () => null })))

/** Follows the system's theme, and hands it to our atoms, to Paper and to the system bars. */
const ThemedRoot = ({ children }) => {
	const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light
	const paperTheme = useMemo(() => toPaperTheme(theme), [theme])
	const [hasStarted, setHasStarted] = useState(false)
	useEffect(() => {
		const timer = setTimeout(() => setHasStarted(true), config.toastsDelay)
		return () => clearTimeout(timer)
	}, [])
	return (
		<ThemeContext value={theme}>
			<PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
				<SystemBars style="auto" />
				<View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
				{hasStarted ? <Toasts /> : null}
			</PaperProvider>
		</ThemeContext>
	)
}

const styles = StyleSheet.create({ root: { flex: 1 } })

export default ThemedRoot
