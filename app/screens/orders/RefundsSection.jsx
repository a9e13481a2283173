import { refundReasonOf } from '../../helpers/refundReason'
import { useI18n } from '../../hooks/useI18n'
import { useOperatorName } from '../../hooks/useOperatorName'
import Card from '../../ui/atoms/Card'
import Notice from '../../ui/Notice'
import Section from '../../ui/Section'
import StatusRow from '../../ui/StatusRow'

const TONES = { owed: 'warning', sent: 'success' }

const RefundRow = ({ order, refund }) => {
	const { t, money, moment } = useI18n()
	const nameOperator = useOperatorName()
	const { amount, status, paymentId, operator, walletNumber, createdAt, sentAt } = refund
	// Anyone can pay an operator's link, so the digits are only those that the buyer typed.
	const destination = paymentId
		? t('orders.refund.toWallet', { operator: nameOperator(operator), walletNumber })
		: t('orders.refund.byHand')
	const reason = t([`orders.refund.why.${refundReasonOf(order, refund)}`, 'orders.refund.why.other'])
	return (
		<StatusRow
			title={money(amount)}
			detail={[reason, destination, moment(sentAt ?? createdAt)].join('\n')}
			badge={{ title: t([`orders.refund.status.${status}`, 'orders.unknownStatus']), tone: TONES[status] }}
		/>
	)
}

/** Each sum that goes back to the buyer: why, where to, and whether it has left. The device keeps none. */
const RefundsSection = ({ order }) => {
	const { t } = useI18n()
	const { refunds, refundOwed, awaitsRefund } = order
	if (!refunds) {
		const isAwaited = awaitsRefund || refundOwed > 0
		return <Notice tone="warning" icon="rotate-left" text={isAwaited && t('orders.refund.needsConnection')} />
	}
	return refunds.length > 0 ? (
		<Section title={t('orders.refund.title')}>
			<Card>
				{refunds.map((refund) => (
					<RefundRow key={refund.id} order={order} refund={refund} />
				))}
			</Card>
		</Section>
	) : null
}

export default RefundsSection
