import { Toaster } from 'sonner-native'
import { TYPE, useTheme } from '../theme'

/** Where sonner-native's toasts appear, in the theme's colours. */
const Toasts = () => {
	const { mode, surface, colors } = useTheme()
	const options = {
		style: { ...surface, borderColor: colors.accent },
		titleStyle: { ...TYPE.strong, fontWeight: 'normal', color: colors.text },
	}
	return <Toaster theme={mode} position="top-center" toastOptions={options} />
}

export default Toasts
