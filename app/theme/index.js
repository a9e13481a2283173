import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { COLORS, RADIUS } from './tokens'

export * from './tokens'

const buildTheme = (mode, tintAlpha) => {
	const colors = COLORS[mode]
	return {
		mode,
		colors,
		/** A wash of a colour, pale enough for text of that colour to stand on. */
		tint: (tone) => colors[tone] + tintAlpha,
		/** The one card rule: fields, tiles and chips all sit on it. */
		surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, borderRadius: RADIUS.md },
	}
}

/** The two themes, by the system's name for them. */
export const THEMES = { dark: buildTheme('dark', '1F'), light: buildTheme('light', '14') }

/** Carries the theme that the system asks for. */
export const ThemeContext = createContext(THEMES.light)

/** The current theme. */
export const useTheme = () => useContext(ThemeContext)

/** Makes a hook that gives a component's styles in the current theme, built once for each. */
export const themedStyles = (stylesOf) => {
	const sheets = {}
	return () => {
		const theme = useTheme()
		return (sheets[theme.mode] ??= StyleSheet.create(stylesOf(theme)))
	}
}
