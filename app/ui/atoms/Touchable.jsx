import { Pressable, StyleSheet, View } from 'react-native'

/** Anything tappable: it sinks under the finger. `frameStyle` places it in its parent, and `style` draws it. */
const Touchable = ({ role = 'button', label, frameStyle, style, children, ...props }) => (
	<Pressable role={role} aria-label={label} style={frameStyle} {...props}>
		{({ pressed }) => <View style={[styles.face, style, pressed && styles.pressed]}>{children}</View>}
	</Pressable>
)

const styles = StyleSheet.create({ face: { flexGrow: 1 }, pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] } })

export default Touchable
