import { StyleSheet } from 'react-native'
import { SIZE, SPACE } from '../../theme'
import Card from '../../ui/atoms/Card'
import Fill from '../../ui/atoms/Fill'
import Icon from '../../ui/atoms/Icon'
import Text from '../../ui/atoms/Text'

/** A line of the account that leads to a screen. */
const MenuRow = ({ icon, title, detail, onPress }) => (
	<Card label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
		<Icon name={icon} size={18} tone="accent" style={styles.icon} />
		<Fill>
			<Text variant="subtitle" numberOfLines={2}>
				{title}
			</Text>
			{detail ? <Text tone="muted">{detail}</Text> : null}
		</Fill>
		<Icon name="chevron-right" size={14} tone="muted" />
	</Card>
)

const styles = StyleSheet.create({
	row: {
		minHeight: SIZE.control,
		flexDirection: 'row',
		alignItems: 'center',
		paddingVertical: SPACE.block,
		gap: SPACE.block,
	},
	icon: { width: 20, textAlign: 'center' },
})

export default MenuRow
