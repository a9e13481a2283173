import { failureText } from '@installment-shopping/rules'
import { minutesReserved } from '../../helpers/reservation'
import { useWords } from '../../hooks/useWords'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import Notice from '../../ui/Notice'
import { refundsOf } from './stage'
import { usePaymentPage } from './usePaymentPage'

const OrderFacts = ({ order, now }) => {
	const { t } = useWords()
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
	const { t, language } = useWords()
	const page = usePaymentPage(payment)
	const isPending = payment.status === 'pending'
	const isCancelled = order?.status === 'cancelled'
	return (
		<>
			{isPending && isCancelled ? <Notice text={t('payment.orderCancelled')} /> : null}
			{stage === 'approving' && !isCancelled ? (
				<Text center>{t(`payment.instructions.${payment.operator}`)}</Text>
			) : null}
			{stage === 'stillPending' && !isCancelled ? <Text center>{t('payment.stillPending')}</Text> : null}
			{stage === 'failed' ? <Notice text={failureText(payment.failureReason ?? 'timed_out', language)} /> : null}
			{refundsOf(order, payment).map((refund) => (
				<Notice
					key={refund.id}
					tone="warning"
					icon="rotate-left"
					text={`${t(`orders.refund.why.${refund.reason}`)} ${t(`orders.refund.state.${refund.status}`, refund)}`}
				/>
			))}
			{order ? <OrderFacts order={order} now={now} /> : null}
			{isPending && payment.actionUrl && !isCancelled ? (
				<Button variant="link" icon="share-nodes" title={t('payment.page.share')} onPress={page.share} />
			) : null}
			{stage === 'approving' ? (
				<Text variant="caption" tone="muted" center>
					{t('payment.mayLeave')}
				</Text>
			) : null}
		</>
	)
}

export default StageDetails
