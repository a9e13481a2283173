import { StyleSheet } from 'react-native'
import { SIZE, SPACE } from '../../theme'
import Card from './Card'

/** A card that is one line of a menu or of settings, with its children side by side. */
const RowCard = (props) => <Card style={styles.row} {...props} />

const styles = StyleSheet.create({
	row: {
		minHeight: SIZE.control,
		flexDirection: 'row',
		alignItems: 'center',
		paddingVertical: SPACE.block,
		gap: SPACE.block,
	},
})

export default RowCard
