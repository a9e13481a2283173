import { StyleSheet } from 'react-native'
import { SIZE } from '../../theme'
import Icon from './Icon'
import Touchable from './Touchable'

/** A button that is only a glyph, so `label` is required. */
const IconButton = ({ icon, tone, size = 18, disabled, ...props }) => (
	<Touchable disabled={disabled} style={styles.button} {...props}>
		<Icon name={icon} size={size} tone={disabled ? 'track' : tone} />
	</Touchable>
)

const styles = StyleSheet.create({
	button: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
})

export default IconButton
