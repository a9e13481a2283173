import { DAY, debtOf, isKnownOrder, nextPaymentOf, toEpochMs, totalOf } from '@installment-shopping/rules'
import { StyleSheet } from 'react-native'
import { chooseOrderBadge, nameStatus } from '../../helpers/orderBadges'
import { minutesReserved } from '../../helpers/reservation'
import { useI18n } from '../../hooks/useI18n'
import { useShortDays } from '../../hooks/useShortDays'
import { useUnpaidStage } from '../../hooks/useUnpaidStage'
import { SPACE } from '../../theme'
import Badge from '../../ui/atoms/Badge'
import Card from '../../ui/atoms/Card'
import Icon from '../../ui/atoms/Icon'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import ItemRow from '../../ui/ItemRow'
import RepaymentBar from './RepaymentBar'

const Remark = ({ icon, tone = 'warning', text }) =>
	text ? (
		<Row style={styles.remark}>
			<Icon name={icon} size={12} tone={tone} />
			<Text variant="label" tone={tone} style={styles.shrinks}>
				{text}
			</Text>
		</Row>
	) : null

/** A payment that is pending or has just failed, a reservation that is running out, and a refund that is owed. */
const Remarks = ({ order, now }) => {
	const { t } = useI18n()
	const unpaidStage = useUnpaidStage(order, now)
	const { lastPayment: payment, refundOwed, awaitsRefund } = order
	const isPending = payment?.status === 'pending'
	const hasJustFailed =
		['failed', 'expired'].includes(payment?.status) && nextPaymentOf(order) && now - toEpochMs(payment.createdAt) < DAY
	const unpaidText = t(`orders.unpaid.${unpaidStage}`, { minutes: minutesReserved(order, now) })
	return (
		<>
			<Remark icon="hourglass-half" text={isPending && t('orders.card.pending', payment)} />
			<Remark icon="circle-exclamation" tone="danger" text={hasJustFailed && t('orders.card.failed', payment)} />
			<Remark icon="clock" text={unpaidStage && !isPending && unpaidText} />
			<Remark icon="rotate-left" text={refundOwed > 0 && t('orders.card.refund', { amount: refundOwed })} />
			<Remark icon="rotate-left" text={awaitsRefund && t('orders.refund.needsConnection')} />
		</>
	)
}

/** What the order asks for next, and when, as `{ amount, when }`. Null when it asks for nothing. */
const useNextAmount = (order, now) => {
	const { t } = useI18n()
	const { shortDay } = useShortDays(now)
	const { dueNow, nextDueOn } = debtOf(order, now)
	if (dueNow > 0) return { amount: dueNow, when: t('orders.card.toPay') }
	const next = isKnownOrder(order) && nextPaymentOf(order)
	if (!next) return null
	// The badge already says that a first payment is awaited.
	if (next.kind !== 'installment') return { amount: next.amount }
	const when = nextDueOn ? t('orders.onDay', { day: shortDay(nextDueOn) }) : t('orders.afterDelivery')
	return { amount: next.amount, when }
}

/** An order in a list: its status and total, what is due and when, and a credit's progress. */
const OrderCard = ({ order, now, onPress }) => {
	const { t, day, money } = useI18n()
	const next = useNextAmount(order, now)
	const badge = chooseOrderBadge(order, now, t)
	const status = nameStatus(order.status, t)
	const { balance, lastDueOn } = debtOf(order, now)
	const isRepaying = order.mode === 'credit' && order.status !== 'awaiting_payment' && balance > 0
	const total = t(order.mode === 'credit' ? 'orders.card.onCredit' : 'orders.card.cash', { total: totalOf(order) })
	const reference = `${order.ref} · ${day(order.createdAt)}`

	return (
		<Card onPress={onPress} frameStyle={styles.cell} style={styles.card}>
			<ItemRow
				imageUrl={order.productImageUrl}
				name={order.productName}
				detail={badge.title === status ? total : `${status} · ${money(totalOf(order))}`}
			/>
			<Row spread>
				{next ? (
					<Text tone="muted">
						<Text variant="subtitle">{money(next.amount)}</Text> {next.when}
					</Text>
				) : (
					<Text variant="caption" tone="muted">
						{reference}
					</Text>
				)}
				<Badge {...badge} />
			</Row>
			{isRepaying ? (
				<RepaymentBar
					key={order.id}
					order={order}
					captions={[t(lastDueOn ? 'orders.card.leftUntil' : 'orders.card.left', { balance, lastDueOn }), order.ref]}
				/>
			) : null}
			{next && !isRepaying ? (
				<Text variant="caption" tone="muted">
					{reference}
				</Text>
			) : null}
			<Remarks order={order} now={now} />
		</Card>
	)
}

const styles = StyleSheet.create({
	cell: { marginBottom: SPACE.block },
	card: { gap: SPACE.sm },
	remark: { alignItems: 'baseline' },
	shrinks: { flexShrink: 1 },
})

export default OrderCard
