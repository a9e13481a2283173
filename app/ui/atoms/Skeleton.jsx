import { useEffect, useState } from 'react'
import { Animated } from 'react-native'
import { RADIUS, themedStyles } from '../../theme'

/** A pulsing bar that holds the place of a line or a picture. `ui/Skeletons` builds rows from it. */
const Skeleton = ({ width, height, style }) => {
	const styles = useStyles()
	const [opacity] = useState(() => new Animated.Value(1))
	useEffect(() => {
		const fadeTo = (toValue) => Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true })
		const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]))
		pulse.start()
		return () => pulse.stop()
	}, [opacity])
	return <Animated.View style={[styles.block, { width, height }, style, { opacity }]} />
}

const useStyles = themedStyles(({ colors }) => ({
	block: { backgroundColor: colors.track, borderRadius: RADIUS.pill },
}))

export default Skeleton
