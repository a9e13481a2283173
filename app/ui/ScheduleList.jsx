import { balanceOf, paidCountOf } from '@installment-shopping/rules'
import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNow } from '../hooks/useNow'
import { useI18n } from '../hooks/useI18n'
import { SPACE, themedStyles } from '../theme'
import Text from './atoms/Text'
import Fact from './Fact'
import InstallmentRow from './InstallmentRow'

// Rows are cheap to draw, so few are drawn ahead and a long schedule opens about as fast as a short one.
const ROOM_AHEAD = 120

/** A whole schedule, opened just above what is due next. Only the rows in sight are computed. */
const ScheduleList = ({ order }) => {
	const styles = useStyles()
	const { t, money } = useI18n()
	const { bottom } = useSafeAreaInsets()
	const now = useNow()
	const indexes = useMemo(() => Array.from({ length: order.count }, (_, position) => position + 1), [order.count])
	const lastPaid = balanceOf(order) > 0 ? paidCountOf(order) : 0
	return (
		<>
			<View style={styles.summary}>
				<Fact label={t('checkout.downPayment')} value={money(order.downPayment)} />
				<Fact
					label={t('checkout.installments', { count: order.count })}
					value={money(order.creditTotal - order.downPayment)}
				/>
				{order.deliveredOn ? null : (
					<Text variant="caption" tone="muted">
						{t('orders.schedule.estimated')}
					</Text>
				)}
			</View>
			<FlashList
				data={indexes}
				keyExtractor={String}
				drawDistance={ROOM_AHEAD}
				initialScrollIndex={lastPaid > 1 ? lastPaid - 1 : undefined}
				renderItem={({ item }) => <InstallmentRow order={order} index={item} now={now} style={styles.row} />}
				contentContainerStyle={{ paddingBottom: bottom }}
			/>
		</>
	)
}

const useStyles = themedStyles(({ colors, surface }) => ({
	summary: { ...surface, marginHorizontal: SPACE.md, marginBottom: SPACE.sm, padding: SPACE.md, gap: SPACE.sm },
	row: { marginHorizontal: SPACE.md, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.border },
}))

export default ScheduleList
