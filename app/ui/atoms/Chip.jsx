import { RADIUS, SIZE, SPACE, themedStyles } from '../../theme'
import Text from './Text'
import Touchable from './Touchable'

/** One choice among a few, filled when it is the chosen one. A `snug` chip gets its width from its parent. */
const Chip = ({ title, selected = false, snug, disabled, style, ...props }) => {
	const styles = useStyles()
	const restingTone = disabled ? 'muted' : 'text'
	return (
		<Touchable
			role="radio"
			aria-checked={selected}
			disabled={disabled}
			frameStyle={style}
			style={[styles.chip, snug && styles.snug, selected && styles.selected]}
			{...props}
		>
			<Text variant="strong" tone={selected ? 'onPrimary' : restingTone} center>
				{title}
			</Text>
		</Touchable>
	)
}

const useStyles = themedStyles(({ colors, surface }) => ({
	chip: {
		...surface,
		minHeight: SIZE.touch,
		paddingHorizontal: SPACE.block,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.sm,
		justifyContent: 'center',
	},
	snug: { paddingHorizontal: 2 },
	selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}))

export default Chip
