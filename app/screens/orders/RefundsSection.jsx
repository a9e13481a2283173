import { refundReasonOf } from '../../helpers/refundReason'
import { useI18n } from '../../hooks/useI18n'
import Card from '../../ui/atoms/Card'
import Section from '../../ui/Section'
import StatusRow from '../../ui/StatusRow'

const TONES = { owed: 'warning', sent: 'success' }

/** Each sum that goes back to the buyer, why, and whether it has left. */
const RefundsSection = ({ order }) => {
	const { refunds } = order
	const { t, money, moment } = useI18n()
	if (!refunds?.length) return null
	return (
		<Section title={t('orders.refund.title')}>
			<Card>
				{refunds.map(({ id, amount, reason, status, createdAt, sentAt }) => (
					<StatusRow
						key={id}
						title={money(amount)}
						detail={`${t(`orders.refund.why.${refundReasonOf(order, { reason })}`)}\n${moment(sentAt ?? createdAt)}`}
						badge={{ title: t(`orders.refund.status.${status}`), tone: TONES[status] }}
					/>
				))}
			</Card>
		</Section>
	)
}

export default RefundsSection
