import { debtOf, isKnownStatus, nextPaymentOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { isAwaitingApproval, pendingPaymentOf } from '../../helpers/pendingPayment'
import { minutesReserved } from '../../helpers/reservation'
import { useI18n } from '../../hooks/useI18n'
import { useUnpaidStage } from '../../hooks/useUnpaidStage'
import { ROUTES } from '../../routes'
import { SIZE, SPACE } from '../../theme'
import Button from '../../ui/atoms/Button'
import Fill from '../../ui/atoms/Fill'
import Picture from '../../ui/atoms/Picture'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Touchable from '../../ui/atoms/Touchable'
import MoneyButton from '../../ui/MoneyButton'

const RowAction = ({ order, amount, unpaidStage, now }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const pending = pendingPaymentOf(order)
	const product = order.productName
	// An old pending payment must not keep a credit from being paid. Pay warns of it.
	if (isAwaitingApproval(pending, now) || (pending && debtOf(order, now).dueNow === 0)) {
		return (
			<Button
				compact
				variant="secondary"
				title={t('home.due.follow')}
				label={t('home.due.followFor', { product })}
				onPress={() => navigation.navigate(ROUTES.PAYMENT, { paymentId: pending.id })}
				style={styles.button}
			/>
		)
	}
	if (unpaidStage === 'lapsed' || !isKnownStatus(order.status)) return null
	return (
		<MoneyButton
			compact
			title={t('payment.pay')}
			label={t('home.due.payFor', { product, amount })}
			onPress={() => navigation.navigate(ROUTES.PAY, { orderId: order.id })}
			style={styles.button}
		/>
	)
}

/** An order that needs the buyer: its amount, why, and the button that deals with it. The rest opens the order. */
const DueRow = ({ order, now }) => {
	const { t, money } = useI18n()
	const navigation = useNavigation()
	const unpaidStage = useUnpaidStage(order, now)
	const pending = pendingPaymentOf(order)
	const { dueNow, daysLate } = debtOf(order, now)
	const amount = dueNow || (pending ?? nextPaymentOf(order)).amount
	const state = pending ? 'pending' : (unpaidStage ?? (daysLate > 0 ? 'late' : null))
	return (
		<Row>
			<Touchable
				onPress={() => navigation.navigate(ROUTES.ORDER, { orderId: order.id })}
				frameStyle={styles.frame}
				style={styles.item}
			>
				<Picture url={order.productImageUrl} pixels={160} style={styles.thumbnail} />
				<Fill>
					<Text variant="strong">{money(amount)}</Text>
					<Row style={styles.caption}>
						<Text variant="caption" tone="muted" numberOfLines={1} style={styles.shrinks}>
							{order.productName}
						</Text>
						{state ? (
							<Text variant="caption" tone={state === 'late' ? 'danger' : 'warning'} style={styles.shrinks}>
								{t(`home.due.states.${state}`, { minutes: minutesReserved(order, now) })}
							</Text>
						) : null}
					</Row>
				</Fill>
			</Touchable>
			<RowAction order={order} amount={amount} unpaidStage={unpaidStage} now={now} />
		</Row>
	)
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
	item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.block },
	thumbnail: { width: SIZE.touch, height: SIZE.touch },
	caption: { flexWrap: 'wrap', columnGap: SPACE.xs },
	shrinks: { flexShrink: 1, maxWidth: '100%' },
	button: { minWidth: 72 },
})

export default DueRow
