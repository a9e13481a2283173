import { StyleSheet, View } from 'react-native'
import { SPACE } from '../../theme'

/** Children side by side. `spread` pushes them to both ends and lets them wrap under large text. */
const Row = ({ spread, style, ...props }) => <View style={[styles.row, spread && styles.spread, style]} {...props} />

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
	spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 2 },
})

export default Row
