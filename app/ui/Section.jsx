import { StyleSheet, View } from 'react-native'
import { SPACE } from '../theme'
import Row from './atoms/Row'
import Text from './atoms/Text'

/** A heading, an optional `note` across from it, and what they head. */
const Section = ({ title, note, children }) => (
	<View style={styles.section}>
		<Row spread>
			<Text role="heading" variant="subtitle">
				{title}
			</Text>
			{note ? <Text tone="muted">{note}</Text> : null}
		</Row>
		{children}
	</View>
)

const styles = StyleSheet.create({ section: { gap: SPACE.sm } })

export default Section
