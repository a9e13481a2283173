import FontAwesome6 from '@react-native-vector-icons/fontawesome6/static'
import { useTheme } from '../../theme'

/** A solid Font Awesome glyph. Screen readers skip it, so whatever holds it carries the label. */
const Icon = ({ name, size = 16, tone = 'text', color, style }) => {
	const { colors } = useTheme()
	return (
		<FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={color ?? colors[tone]} style={style} />
	)
}

export default Icon
