import { PALETTE } from '@installment-shopping/rules'
import { createTheme } from '@mui/material'
import { defaultDarkTheme, defaultLightTheme } from 'react-admin'

const OUTLINED = { defaultProps: { variant: 'outlined' } }

const buildTheme = (base, mode, { page, paper }) => {
	const { primary, track: line, text, muted, accent, success, warning, danger, ...grounds } = PALETTE[mode]
	return createTheme({
		...base,
		palette: {
			mode,
			primary: { main: accent },
			secondary: { main: primary },
			success: { main: success },
			warning: { main: warning },
			error: { main: danger },
			background: { default: grounds[page], paper: grounds[paper] },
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
			MuiFormHelperText: { styleOverrides: { root: { marginBottom: 6, lineHeight: 1.4 } } },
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

/** The app's light colours, with white cards on a grey page, and the system's font so that nothing is fetched. */
export const lightTheme = buildTheme(defaultLightTheme, 'light', { page: 'surface', paper: 'background' })

/** The app's dark colours. */
export const darkTheme = buildTheme(defaultDarkTheme, 'dark', { page: 'background', paper: 'surface' })
