import { useI18n } from '../../hooks/useI18n'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import LinkRow from '../../ui/LinkRow'
import Section from '../../ui/Section'
import PaymentRow, { mergePayments } from './PaymentRow'

const MOST_ROWS = 5

/** An order's latest payments. The device keeps none, so offline there is only a word to say so. */
const PaymentsSection = ({ order: { payments, paymentCount, directPayments, directPaymentCount }, now, onOpen }) => {
	const { t } = useI18n()
	const latest = payments ? mergePayments(payments, directPayments).slice(0, MOST_ROWS) : []
	const total = paymentCount + directPaymentCount
	return (
		<Section title={t('orders.payments.title')}>
			<Card>
				{latest.map((payment) => (
					<PaymentRow key={payment.id} payment={payment} now={now} />
				))}
				{latest.length === 0 ? (
					<Text tone="muted">{t(payments ? 'orders.payments.none' : 'orders.payments.notKept')}</Text>
				) : null}
				{payments && total > latest.length ? (
					<LinkRow title={t('orders.payments.seeAll', { total })} onPress={onOpen} />
				) : null}
			</Card>
		</Section>
	)
}

export default PaymentsSection
