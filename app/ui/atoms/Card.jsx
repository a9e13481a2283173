import { View } from 'react-native'
import { SPACE, themedStyles } from '../../theme'
import Touchable from './Touchable'

/** A surface that groups related lines. With `onPress` the whole of it is a button. */
const Card = ({ style, ...props }) => {
	const styles = useStyles()
	const Frame = props.onPress ? Touchable : View
	return <Frame style={[styles.card, style]} {...props} />
}

const useStyles = themedStyles(({ surface }) => ({ card: { ...surface, padding: SPACE.md, gap: SPACE.sm } }))

export default Card
