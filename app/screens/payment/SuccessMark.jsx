import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring, withTiming } from 'react-native-reanimated'
import { RADIUS, themedStyles } from '../../theme'
import Icon from '../../ui/atoms/Icon'
import { RING_SIDE } from './StageRing'

const POP = { duration: 500, dampingRatio: 0.55 }

/** A disc that springs up, then its tick, while a ripple spreads. Reanimated skips this if the phone reduces motion. */
const SuccessMark = ({ size = RING_SIDE }) => {
	const styles = useStyles()
	const disc = useSharedValue(0)
	const tick = useSharedValue(0)
	const ripple = useSharedValue(0)

	useEffect(() => {
		disc.set(withSpring(1, POP))
		tick.set(withDelay(200, withSpring(1, POP)))
		ripple.set(withDelay(200, withTiming(1, { duration: 800 })))
	}, [disc, tick, ripple])

	const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: disc.get() }] }))
	const tickStyle = useAnimatedStyle(() => ({ transform: [{ scale: tick.get() }] }))
	const rippleStyle = useAnimatedStyle(() => ({
		opacity: 0.4 * (1 - ripple.get()),
		transform: [{ scale: 1.6 * ripple.get() }],
	}))

	return (
		<View aria-hidden testID="success-mark" style={[styles.frame, { width: size, height: size }]}>
			<Animated.View style={[StyleSheet.absoluteFill, styles.disc, rippleStyle]} />
			<Animated.View style={[StyleSheet.absoluteFill, styles.disc, discStyle]} />
			<Animated.View style={tickStyle}>
				<Icon name="check" size={0.46 * size} tone="background" />
			</Animated.View>
		</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
	disc: { borderRadius: RADIUS.pill, backgroundColor: colors.success },
}))

export default SuccessMark
