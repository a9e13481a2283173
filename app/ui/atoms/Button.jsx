import { ActivityIndicator } from 'react-native'
import { RADIUS, SIZE, SPACE, themedStyles, useTheme } from '../../theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const TONES = { primary: 'onPrimary', secondary: 'text', danger: 'danger', link: 'accent' }

/**
 * The one button: `primary`, `secondary`, `danger` or `link`. While `loading` it spins and takes no tap.
 * A `compact` one fits in a row.
 */
const Button = ({ title, variant = 'primary', icon, compact, loading = false, disabled = false, style, ...props }) => {
	const styles = useStyles()
	const { colors } = useTheme()
	const tone = disabled ? 'muted' : TONES[variant]
	return (
		<Touchable
			label={title}
			aria-busy={loading}
			disabled={disabled || loading}
			frameStyle={style}
			style={[
				styles.button,
				styles[variant],
				compact && styles.compact,
				disabled && variant === 'primary' && styles.disabled,
			]}
			{...props}
		>
			{loading ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
			<Text variant={compact || variant === 'link' ? 'strong' : 'subtitle'} tone={tone} center style={styles.title}>
				{title}
			</Text>
		</Touchable>
	)
}

const useStyles = themedStyles(({ colors, surface }) => ({
	button: {
		minHeight: 48,
		paddingHorizontal: SPACE.block,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.md,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACE.sm,
	},
	primary: { minHeight: SIZE.control, backgroundColor: colors.primary },
	secondary: surface,
	danger: { ...surface, borderColor: colors.danger },
	link: { minHeight: SIZE.touch, minWidth: SIZE.touch, paddingHorizontal: 0 },
	compact: { minHeight: SIZE.touch, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.sm },
	disabled: surface,
	title: { flexShrink: 1 },
}))

export default Button
