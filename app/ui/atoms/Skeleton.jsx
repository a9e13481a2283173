import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { RADIUS, themedStyles } from '../../theme'

/** A pulsing block that holds the place of what is loading. */
const Skeleton = ({ height }) => {
	const styles = useStyles()
	const opacity = useSharedValue(1)
	const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))
	useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)), [opacity])
	return <Animated.View style={[styles.block, { height }, pulse]} />
}

const useStyles = themedStyles(({ colors }) => ({
	block: { backgroundColor: colors.surface, borderRadius: RADIUS.md },
}))

export default Skeleton
