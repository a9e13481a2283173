import { balanceOf, totalOf } from '@installment-shopping/rules'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useI18n } from '../../hooks/useI18n'
import { RADIUS, SPACE, themedStyles } from '../../theme'
import Text from '../../ui/atoms/Text'

/** How much of an order is paid. The bar grows when a payment arrives. */
const RepaymentBar = ({ order }) => {
	const styles = useStyles()
	const { t } = useI18n()
	const total = totalOf(order)
	const percent = (100 * (total - balanceOf(order))) / total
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
			<Text variant="caption" tone="muted">
				{t('orders.paidOf', { paid: order.paidTotal, total })}
			</Text>
		</View>
	)
}

const useStyles = themedStyles(({ colors }) => ({
	block: { gap: SPACE.sm },
	track: { height: SPACE.sm, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.track },
	bar: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.success },
}))

export default RepaymentBar
