import { StyleSheet } from 'react-native'
import Fill from '../../ui/atoms/Fill'
import Icon from '../../ui/atoms/Icon'
import RowCard from '../../ui/atoms/RowCard'
import Text from '../../ui/atoms/Text'

/** A row of the Account screen that opens another screen. */
const MenuRow = ({ icon, title, detail, onPress }) => (
	<RowCard label={detail ? `${title}, ${detail}` : title} onPress={onPress}>
		<Icon name={icon} size={18} tone="accent" style={styles.icon} />
		<Fill>
			<Text variant="subtitle" numberOfLines={2}>
				{title}
			</Text>
			{detail ? <Text tone="muted">{detail}</Text> : null}
		</Fill>
		<Icon name="chevron-right" size={14} tone="muted" />
	</RowCard>
)

const styles = StyleSheet.create({ icon: { width: 20, textAlign: 'center' } })

export default MenuRow
