import { createTheme } from '@mui/material'
import { defaultDarkTheme, defaultLightTheme } from 'react-admin'

const VIOLET = '#6759EF'
const OUTLINED = { defaultProps: { variant: 'outlined' } }

const themeOf = (base, colours) => {
	const { mode, page, paper, line, text, muted, accent, success, warning, danger } = colours
	return createTheme({
		...base,
		palette: {
			mode,
			primary: { main: accent },
			secondary: { main: VIOLET },
			success: { main: success },
			warning: { main: warning },
			error: { main: danger },
			background: { default: page, paper },
			text: { primary: text, secondary: muted },
			divider: line,
		},
		shape: { borderRadius: 8 },
		typography: {
			fontFamily: 'system-ui, sans-serif',
			h6: { fontSize: '1.1rem', fontWeight: 500 },
			button: { textTransform: 'none' },
		},
		components: {
			...base.components,
			MuiTextField: { defaultProps: { ...base.components.MuiTextField.defaultProps, variant: 'outlined' } },
			MuiFormControl: { defaultProps: { ...base.components.MuiFormControl.defaultProps, variant: 'outlined' } },
			MuiCard: { ...OUTLINED, styleOverrides: { root: { borderRadius: 16 } } },
			MuiAppBar: { defaultProps: { elevation: 0, enableColorOnDark: true } },
			MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
			MuiButton: { defaultProps: { disableElevation: true } },
			MuiTableCell: {
				styleOverrides: {
					root: { padding: '10px 12px', '&:first-of-type': { paddingLeft: 16 }, borderColor: line },
					head: { color: muted },
				},
			},
			RaToolbar: { styleOverrides: { root: { background: 'none' } } },
			RaMenuItemLink: {
				styleOverrides: {
					root: {
						'& .MuiTypography-root': { fontSize: 14 },
						'&.RaMenuItemLink-active, &.RaMenuItemLink-active svg': { color: accent },
					},
				},
			},
		},
	})
}

/** The app's light colours, with the system's font so that nothing is fetched. */
export const lightTheme = themeOf(defaultLightTheme, {
	mode: 'light',
	page: '#F0F1F7',
	paper: '#FFFFFF',
	line: '#D5D8E3',
	text: '#1A1A1A',
	muted: '#5B6270',
	accent: '#5546DB',
	success: '#136F35',
	warning: '#9A4A00',
	danger: '#C01C33',
})

/** The app's dark colours. */
export const darkTheme = themeOf(defaultDarkTheme, {
	mode: 'dark',
	page: '#0E0E1C',
	paper: '#1E2039',
	line: '#363956',
	text: '#F7F7F7',
	muted: '#9DA3B4',
	accent: '#A79FFF',
	success: '#7BFFB1',
	warning: '#FF9F43',
	danger: '#FF7A8A',
})
