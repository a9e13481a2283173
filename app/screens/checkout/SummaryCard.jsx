import { View } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import LinkRow from '../../ui/LinkRow'

const CreditFacts = ({ quote: { frequency, count, installment, lastInstallment, creditTotal } }) => {
	const { t, amount, money } = useI18n()
	const series =
		installment === lastInstallment
			? `${count} × ${amount(installment)}`
			: t('checkout.series', { times: count - 1, installment, last: lastInstallment })
	return (
		<>
			<Fact label={t(`checkout.later.${frequency}`)} value={series} />
			<Fact label={t('checkout.creditTotal')} value={money(creditTotal)} />
		</>
	)
}

/** What is paid today and, on credit, what follows. */
const SummaryCard = ({ price: { firstPayment, quote }, onEditPlan, disabled }) => {
	const { t } = useI18n()
	return (
		<Card>
			<View>
				<Text tone="muted">{t('checkout.dueToday')}</Text>
				<HeroAmount value={firstPayment} />
			</View>
			{quote && !quote.problem ? <CreditFacts quote={quote} /> : null}
			{quote ? <LinkRow title={t('checkout.editPlan')} disabled={disabled} onPress={onEditPlan} /> : null}
		</Card>
	)
}

export default SummaryCard
