import { StyleSheet } from 'react-native'
import Row from './atoms/Row'
import Text from './atoms/Text'

/** A label and its value on one line of a card. */
const Fact = ({ label, value, tone }) => (
	<Row accessible spread>
		<Text tone="muted">{label}</Text>
		<Text variant="strong" tone={tone} style={styles.value}>
			{value}
		</Text>
	</Row>
)

// A value that wraps stays in the column of values.
const styles = StyleSheet.create({ value: { marginLeft: 'auto', textAlign: 'right' } })

export default Fact
