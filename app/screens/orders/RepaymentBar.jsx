import { totalOf } from '@installment-shopping/rules'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useI18n } from '../../hooks/useI18n'
import { RADIUS, SPACE, themedStyles } from '../../theme'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'

/** How much of an order is paid, over one or two `captions`. The bar grows when a payment arrives. */
const RepaymentBar = ({ order, captions }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const percent = (100 * order.paidTotal) / totalOf(order)
	const growth = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: 600 }) }))
	return (
		<View style={styles.block}>
			<View
				accessible
				role="progressbar"
				aria-label={t('orders.repayment')}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={Math.floor(percent)}
				style={styles.track}
			>
				<Animated.View style={[styles.bar, growth]} />
			</View>
			<Row spread>
				{captions.filter(Boolean).map((caption, position) => (
					<Text key={position} variant="caption" tone="muted">
						{caption}
					</Text>
				))}
			</Row>
		</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	block: { gap: SPACE.sm },
	track: { height: SPACE.sm, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.track },
	bar: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.success },
}))

export default RepaymentBar
