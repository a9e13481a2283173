import { APPROVAL_TIME } from '@installment-shopping/rules'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useTheme } from '../../theme'
import Icon from '../../ui/atoms/Icon'

export const RING_SIDE = 96
const STROKE = 8
const RING = { cx: RING_SIDE / 2, cy: RING_SIDE / 2, r: (RING_SIDE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' }
const LENGTH = 2 * Math.PI * RING.r

const LOOKS = {
	approving: { icon: 'mobile-screen', tone: 'accent' },
	stillPending: { icon: 'hourglass-half', tone: 'warning' },
	unanswered: { icon: 'hourglass-half', tone: 'warning' },
	timeUp: { icon: 'clock', tone: 'warning' },
	needless: { icon: 'hand', tone: 'warning' },
	failed: { icon: 'xmark', tone: 'danger' },
	received: { icon: 'check', tone: 'success' },
	applied: { icon: 'check', tone: 'success' },
	refunded: { icon: 'rotate-left', tone: 'warning' },
}

/** The payment's stage at a glance. While it awaits approval, the ring drains with the time left. */
const StageRing = ({ stage, timeLeft }) => {
	const { colors } = useTheme()
	const { icon, tone } = LOOKS[stage]
	const isDraining = stage === 'approving'
	const share = isDraining ? Math.min(1, timeLeft / APPROVAL_TIME) : 1
	return (
		<View aria-hidden style={styles.frame}>
			<View style={styles.ring}>
				<Svg width={RING_SIDE} height={RING_SIDE}>
					<Circle {...RING} stroke={colors.track} />
					<Circle {...RING} stroke={colors[isDraining ? 'primary' : tone]} strokeDasharray={[share * LENGTH, LENGTH]} />
				</Svg>
			</View>
			<Icon name={icon} size={36} tone={tone} />
		</View>
	)
}

const styles = StyleSheet.create({
	frame: { width: RING_SIDE, height: RING_SIDE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
	ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})

export default StageRing
