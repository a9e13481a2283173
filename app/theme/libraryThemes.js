// By path: Paper's Babel plugin does not know these two names, and would keep all of Paper in the bundle.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes'
import { FONT } from './tokens'

/** Our tokens in the shape that Paper takes. */
export const toPaperTheme = ({ mode, colors }) => {
	const base = mode === 'dark' ? MD3DarkTheme : MD3LightTheme
	return {
		...base,
		colors: {
			...base.colors,
			primary: colors.primary,
			onPrimary: colors.onPrimary,
			background: colors.background,
			surface: colors.surface,
			onSurface: colors.text,
			onSurfaceVariant: colors.muted,
			outline: colors.track,
			error: colors.danger,
			backdrop: '#000000A6',
		},
	}
}

const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal' })

/** Our tokens in the shape that React Navigation takes. */
export const toNavigationTheme = ({ mode, colors }) => ({
	dark: mode === 'dark',
	colors: {
		primary: colors.accent,
		background: colors.background,
		card: colors.background,
		text: colors.text,
		border: colors.border,
		notification: colors.primary,
	},
	fonts: { regular: face(FONT.regular), medium: face(FONT.medium), bold: face(FONT.medium), heavy: face(FONT.bold) },
})
