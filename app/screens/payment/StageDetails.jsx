import { failureText, OPERATORS } from '@installment-shopping/rules'
import { refundReasonOf } from '../../helpers/refundReason'
import { minutesReserved } from '../../helpers/reservation'
import { useI18n } from '../../hooks/useI18n'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import Notice from '../../ui/Notice'
import { refundsOf } from './stage'
import { usePaymentPage } from './usePaymentPage'

const OrderFacts = ({ order, now }) => {
	const { t } = useI18n()
	const minutes = minutesReserved(order, now)
	return (
		<Card>
			<Fact label={t('payment.order')} value={order.ref} />
			{order.status === 'awaiting_payment' ? (
				<Fact label={t('payment.reservedFor')} value={t('payment.minutes', { minutes })} />
			) : null}
		</Card>
	)
}

/** The words under the amount: what to do now, why it failed, or where the money went. */
const StageDetails = ({ stage, payment, order, now }) => {
	const { t, language } = useI18n()
	const page = usePaymentPage(payment)
	const advice = {
		approving: t(`payment.instructions.${payment.operator}`),
		stillPending: t('payment.stillPending'),
		needless: t('payment.needless', { amount: payment.amount, operator: OPERATORS[payment.operator].name }),
	}[stage]
	return (
		<>
			{advice ? <Text center>{advice}</Text> : null}
			{stage === 'approving' ? (
				<Text variant="caption" tone="muted" center>
					{t('payment.mayLeave')}
				</Text>
			) : null}
			{stage === 'approving' && payment.actionUrl ? (
				<Button variant="link" icon="share-nodes" title={t('payment.page.share')} onPress={page.share} />
			) : null}
			{stage === 'failed' ? <Notice text={failureText(payment.failureReason ?? 'timed_out', language)} /> : null}
			{refundsOf(order, payment).map((refund) => (
				<Notice
					key={refund.id}
					tone="warning"
					icon="rotate-left"
					text={`${t(`orders.refund.why.${refundReasonOf(order, refund)}`)} ${t(`orders.refund.state.${refund.status}`, refund)}`}
				/>
			))}
			{order ? <OrderFacts order={order} now={now} /> : null}
		</>
	)
}

export default StageDetails
