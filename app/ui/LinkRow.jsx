import { StyleSheet } from 'react-native'
import { SIZE, SPACE } from '../theme'
import Icon from './atoms/Icon'
import Text from './atoms/Text'
import Touchable from './atoms/Touchable'

/** The last line of a card, which leads to more. */
const LinkRow = ({ title, icon = 'chevron-right', onPress, disabled }) => {
	const tone = disabled ? 'muted' : 'accent'
	return (
		<Touchable label={title} onPress={onPress} disabled={disabled} frameStyle={styles.frame} style={styles.row}>
			<Text variant="strong" tone={tone} style={styles.title}>
				{title}
			</Text>
			<Icon name={icon} size={14} tone={tone} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	frame: { marginTop: -SPACE.sm, marginBottom: -SPACE.block },
	row: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
	title: { flex: 1 },
})

export default LinkRow
