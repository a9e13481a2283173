import { View } from 'react-native'
import { themedStyles } from '../theme'

/** A hairline between two parts of a card. */
const Divider = () => <View style={useStyles().line} />

const useStyles = themedStyles(({ colors }) => ({ line: { height: 1, backgroundColor: colors.track } }))

export default Divider
