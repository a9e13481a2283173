import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { RADIUS, themedStyles } from '../../theme'

/** A pulsing bar that holds the place of a line or a picture. `ui/Skeletons` builds rows from it. */
const Skeleton = ({ width, height, style }) => {
	const styles = useStyles()
	const opacity = useSharedValue(1)
	const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))
	useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)), [opacity])
	return <Animated.View style={[styles.block, { width, height }, style, pulse]} />
}

const useStyles = themedStyles(({ colors }) => ({
	block: { backgroundColor: colors.track, borderRadius: RADIUS.pill },
}))

export default Skeleton
