import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { SIZE, SPACE } from '../theme'
import Card from './atoms/Card'
import Fill from './atoms/Fill'
import Text from './atoms/Text'

/** A setting that is on or off. The whole card is the switch, so the knob is only its picture. */
const SwitchRow = ({ title, detail, value, onChange }) => (
	<Card role="switch" label={title} aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
		<Fill>
			<Text variant="strong">{title}</Text>
			{detail ? (
				<Text variant="caption" tone="muted">
					{detail}
				</Text>
			) : null}
		</Fill>
		<View aria-hidden inert style={styles.knob}>
			<Switch value={value} />
		</View>
	</Card>
)

const styles = StyleSheet.create({
	row: {
		minHeight: SIZE.control,
		flexDirection: 'row',
		alignItems: 'center',
		paddingVertical: SPACE.block,
		gap: SPACE.md,
	},
	knob: { pointerEvents: 'none' },
})

export default SwitchRow
