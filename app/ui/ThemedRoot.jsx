import { useMemo } from 'react'
import { StyleSheet, useColorScheme, View } from 'react-native'
import { SystemBars } from 'react-native-edge-to-edge'
import { PaperProvider } from 'react-native-paper'
import { Toaster } from 'sonner-native'
import { ThemeContext, THEMES, TYPE } from '../theme'
import { paperThemeOf } from '../theme/libraryThemes'
import Icon from './atoms/Icon'

const PAPER_SETTINGS = { icon: Icon }

/** Follows the system's theme, and hands it to our atoms, to Paper, to the system bars and to toasts. */
const ThemedRoot = ({ children }) => {
	const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light
	const paperTheme = useMemo(() => paperThemeOf(theme), [theme])
	const toastOptions = {
		style: { ...theme.surface, borderColor: theme.colors.accent },
		titleStyle: { ...TYPE.strong, fontWeight: 'normal', color: theme.colors.text },
	}
	return (
		<ThemeContext value={theme}>
			<PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
				<SystemBars style="auto" />
				<View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
				<Toaster theme={theme.mode} position="top-center" toastOptions={toastOptions} />
			</PaperProvider>
		</ThemeContext>
	)
}

const styles = StyleSheet.create({ root: { flex: 1 } })

export default ThemedRoot
