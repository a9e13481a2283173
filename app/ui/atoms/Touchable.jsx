import { Pressable, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const PRESS = { duration: 90 }

/** Anything tappable: it sinks under the finger. `frameStyle` places it in its parent, and `style` draws it. */
const Touchable = ({ role = 'button', label, disabled, frameStyle, style, children, ...props }) => {
	const depth = useSharedValue(0)
	const sinking = useAnimatedStyle(() => ({
		opacity: 1 - 0.2 * depth.get(),
		transform: [{ scale: 1 - 0.03 * depth.get() }],
	}))
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			onPressIn={() => depth.set(withTiming(1, PRESS))}
			onPressOut={() => depth.set(withTiming(0, PRESS))}
			style={frameStyle}
			{...props}
		>
			<Animated.View style={[styles.face, style, sinking]}>{children}</Animated.View>
		</Pressable>
	)
}

const styles = StyleSheet.create({ face: { flexGrow: 1 } })

export default Touchable
