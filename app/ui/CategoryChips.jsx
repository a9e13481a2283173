import { ScrollView, StyleSheet } from 'react-native'
import { useI18n } from '../hooks/useI18n'
import { SPACE } from '../theme'
import Chip from './atoms/Chip'

/** "All", then each category, in a line that scrolls to the screen's edges. `value` is an id, or undefined for all. */
const CategoryChips = ({ categories = [], value, onChange }) => {
	const { t } = useI18n()
	if (categories.length === 0) return null
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label={t('home.categories')}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.line}
			contentContainerStyle={styles.chips}
		>
			{[{ name: t('home.all') }, ...categories].map(({ id, name }) => (
				<Chip key={id ?? 'all'} title={name} selected={id === value} onPress={() => onChange(id)} style={styles.chip} />
			))}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	line: { flexGrow: 0, marginHorizontal: -SPACE.md },
	chips: { paddingHorizontal: SPACE.md, gap: SPACE.sm },
	chip: { minWidth: 56 },
})

export default CategoryChips
