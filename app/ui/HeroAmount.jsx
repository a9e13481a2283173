import { StyleSheet, View } from 'react-native'
import { useI18n } from '../hooks/useI18n'
import { SPACE } from '../theme'
import Text from './atoms/Text'

const LONG_AMOUNT = 10_000_000

/** The one amount that a screen is about. A null `value` shows as a dash. */
const HeroAmount = ({ value, unit = 'FCFA', center, muted }) => {
	const { amount } = useI18n()
	const text = value === null ? '—' : amount(value)
	return (
		<View accessible aria-label={`${text} ${unit}`} style={[styles.line, center && styles.center]}>
			<Text
				variant={value < LONG_AMOUNT ? 'hero' : 'heroLong'}
				tone={muted ? 'muted' : 'text'}
				maxFontSizeMultiplier={1.3}
			>
				{text}
			</Text>
			<Text variant="subtitle" tone="muted">
				{unit}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
	center: { justifyContent: 'center' },
})

export default HeroAmount
