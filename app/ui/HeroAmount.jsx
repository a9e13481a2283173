import { StyleSheet, View } from 'react-native'
import { useWords } from '../hooks/useWords'
import { SPACE } from '../theme'
import Text from './atoms/Text'

const LONG_AMOUNT = 10_000_000

/** The one amount that a screen is about. */
const HeroAmount = ({ value, unit = 'FCFA', center }) => {
	const { amount } = useWords()
	return (
		<View accessible aria-label={`${amount(value)} ${unit}`} style={[styles.line, center && styles.center]}>
			<Text variant={value < LONG_AMOUNT ? 'hero' : 'heroLong'} maxFontSizeMultiplier={1.3}>
				{amount(value)}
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
