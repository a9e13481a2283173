import { StyleSheet, View } from 'react-native'
import { SPACE } from '../theme'
import Chip from './atoms/Chip'

/** Chips of equal width, `columns` to a line, of which one is chosen. An option is `{ value, title }`. */
const Choices = ({ label, options, value, onChange, columns = options.length, disabled }) => (
	<View role="radiogroup" aria-label={label} style={styles.group}>
		{options.map((option) => (
			<Chip
				key={option.value}
				snug
				title={option.title}
				selected={option.value === value}
				disabled={disabled}
				onPress={() => onChange(option.value)}
				style={[styles.chip, { flexBasis: `${100 / (columns + 1)}%` }]}
			/>
		))}
	</View>
)

const styles = StyleSheet.create({
	group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
	chip: { flexGrow: 1 },
})

export default Choices
