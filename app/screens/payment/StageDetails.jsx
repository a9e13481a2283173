import { failureText } from '@installment-shopping/rules'
import { refundReasonOf } from '../../helpers/refundReason'
import { minutesReserved } from '../../helpers/reservation'
import { useI18n } from '../../hooks/useI18n'
import Button from '../../ui/atoms/Button'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import MoneyButton from '../../ui/MoneyButton'
import Notice from '../../ui/Notice'
import { findRefunds, hasLapsed, hasLivePage } from './stage'
import { usePayAgain } from './usePayAgain'
import { usePaymentPage } from './usePaymentPage'

const chooseAdvice = (view, canPayAgain) => {
	const { stage, payment } = view
	const instructions = [`payment.instructions.${payment.operator}`, 'payment.instructions.other']
	return {
		approving: instructions,
		stillPending: 'payment.stillPending',
		unanswered: canPayAgain ? 'payment.unanswered' : 'payment.waitingForPage',
		needless: 'payment.needless',
	}[stage]
}

const OrderFacts = ({ order, payment, now }) => {
	const { t, moment } = useI18n()
	const minutes = order.status === 'awaiting_payment' ? minutesReserved(order, now) : 0
	return (
		<Card>
			<Fact label={t('payment.order')} value={order.ref} />
			{payment.status === 'success' ? <Fact label={t('payment.date')} value={moment(payment.createdAt)} /> : null}
			{minutes > 0 && payment.status !== 'success' ? (
				<Fact label={t('payment.reservedFor')} value={t('payment.minutes', { minutes })} />
			) : null}
		</Card>
	)
}

/** The words under the amount: what to do now, why it failed, what became of the order, or where the money went. */
const StageDetails = (view) => {
	const { stage, payment, order, now, operator } = view
	const { t, language } = useI18n()
	const page = usePaymentPage(view)
	const payAgain = usePayAgain(view)
	const advice = chooseAdvice(view, Boolean(payAgain))
	const isUnpaid = payment.status !== 'success'
	return (
		<>
			{advice ? <Text center>{t(advice, { operator, amount: payment.amount })}</Text> : null}
			{stage === 'approving' ? (
				<Text variant="caption" tone="muted" center>
					{t('payment.mayLeave')}
				</Text>
			) : null}
			{hasLivePage(view) ? (
				<Button variant="link" icon="share-nodes" title={t('payment.page.share')} onPress={page.share} />
			) : null}
			{stage === 'failed' ? <Notice text={failureText(payment.failureReason ?? 'timed_out', language)} /> : null}
			<Notice tone="warning" icon="clock" text={isUnpaid && hasLapsed(order, now) && t('payment.timeUp')} />
			<Notice
				tone="accent"
				text={
					isUnpaid &&
					order?.cancelReason &&
					t([`orders.cancelled.${order.cancelReason}`, 'orders.refund.why.cancelled'])
				}
			/>
			{findRefunds(order, payment).map((refund) => (
				<Notice
					key={refund.id}
					tone="warning"
					icon="rotate-left"
					text={`${t(`orders.refund.why.${refundReasonOf(order, refund)}`)} ${t(`orders.refund.state.${refund.status}`, refund)}`}
				/>
			))}
			{order ? <OrderFacts order={order} payment={payment} now={now} /> : null}
			{stage === 'stillPending' && payAgain ? (
				<MoneyButton variant="link" title={t('payment.startAnother')} onPress={() => payAgain(payment.operator)} />
			) : null}
		</>
	)
}

export default StageDetails
