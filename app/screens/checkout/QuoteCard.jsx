import { draftOrderOf, shownDateOf } from '@installment-shopping/rules'
import { View } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import LinkRow from '../../ui/LinkRow'

// These do not depend on the down payment.
const PlanFacts = ({ frequency, count, cost, creditTotal }) => {
	const { t, money } = useI18n()
	const now = useNow()
	const estimateDate = (index) => t('checkout.around', { day: shownDateOf(draftOrderOf({ frequency }), index, now) })
	return (
		<>
			<Fact label={t('checkout.firstDue')} value={estimateDate(1)} />
			<Fact label={t('checkout.lastDue')} value={estimateDate(count)} />
			<Fact label={t('checkout.cost')} value={`+ ${money(cost)}`} />
			<Fact label={t('checkout.creditTotal')} value={money(creditTotal)} />
		</>
	)
}

/** The simulator's figures. The installment is null while nothing is left to split, and muted while it is refused. */
const QuoteCard = ({ quote, onOpenSchedule }) => {
	const { t } = useI18n()
	const { frequency, count, cost, creditTotal, installment, lastInstallment, problem } = quote
	const countKey = lastInstallment === installment ? 'checkout.installments' : 'checkout.installmentsAndLast'
	return (
		<Card>
			<View aria-live="polite">
				<Text tone="muted">{t('checkout.youPay')}</Text>
				<HeroAmount value={installment} unit={t(`checkout.per.${frequency}`)} muted={Boolean(problem)} />
				<Text tone="muted">{t(countKey, { count, last: lastInstallment })}</Text>
			</View>
			<PlanFacts frequency={frequency} count={count} cost={cost} creditTotal={creditTotal} />
			<LinkRow title={t('checkout.seeSchedule')} disabled={!installment} onPress={onOpenSchedule} />
		</Card>
	)
}

export default QuoteCard
