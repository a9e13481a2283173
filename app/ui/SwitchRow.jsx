import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import Fill from './atoms/Fill'
import RowCard from './atoms/RowCard'
import Text from './atoms/Text'

/** A setting that is on or off. The whole card is the switch, so the knob is only its picture. */
const SwitchRow = ({ title, detail, value, onChange }) => (
	<RowCard role="switch" label={title} aria-checked={value} onPress={() => onChange(!value)}>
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
	</RowCard>
)

const styles = StyleSheet.create({ knob: { pointerEvents: 'none' } })

export default SwitchRow
