import { useI18n } from '../../hooks/useI18n'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import LinkRow from '../../ui/LinkRow'
import Section from '../../ui/Section'
import PaymentRow from './PaymentRow'

/** An order's latest payments. The device keeps none, so offline there is only a word to say so. */
const PaymentsSection = ({ order: { payments, paymentCount }, onOpen }) => {
	const { t } = useI18n()
	return (
		<Section title={t('orders.payments.title')}>
			<Card>
				{payments?.length ? (
					payments.map((payment) => <PaymentRow key={payment.id} payment={payment} />)
				) : (
					<Text tone="muted">{t(payments ? 'orders.payments.none' : 'orders.payments.notKept')}</Text>
				)}
				{paymentCount > payments?.length ? (
					<LinkRow title={t('orders.payments.seeAll', { total: paymentCount })} onPress={onOpen} />
				) : null}
			</Card>
		</Section>
	)
}

export default PaymentsSection
