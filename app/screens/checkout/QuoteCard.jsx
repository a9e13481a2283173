import { draftOrderOf, shownDateOf } from '@installment-shopping/rules'
import { memo } from 'react'
import { View } from 'react-native'
import useLatestCallback from 'use-latest-callback'
import { useNow } from '../../hooks/useNow'
import { useWords } from '../../hooks/useWords'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import LinkRow from '../../ui/LinkRow'
import { useQuote } from './QuoteContext'

// Nothing here depends on the down payment, so a keystroke does not draw it again.
const Terms = memo(({ frequency, count, cost, creditTotal }) => {
	const { t, money } = useWords()
	const now = useNow()
	const dateOf = (index) => t('orders.schedule.around', { day: shownDateOf(draftOrderOf({ frequency }), index, now) })
	return (
		<>
			<Fact label={t('checkout.firstDue')} value={dateOf(1)} />
			<Fact label={t('checkout.lastDue')} value={dateOf(count)} />
			<Fact label={t('checkout.cost')} value={`+ ${money(cost)}`} />
			<Fact label={t('checkout.creditTotal')} value={money(creditTotal)} />
		</>
	)
})

/** The simulator's figures. `quote.installment` is null while the down payment leaves nothing to split. */
const QuoteCard = ({ onOpenSchedule }) => {
	const { quote } = useQuote()
	const openSchedule = useLatestCallback(() => onOpenSchedule(quote))
	const { t } = useWords()
	const { frequency, count, installment, lastInstallment, cost, creditTotal } = quote
	const countKey = lastInstallment === installment ? 'checkout.installments' : 'checkout.installmentsAndLast'
	return (
		<Card>
			<View aria-live="polite">
				<Text tone="muted">{t('checkout.youPay')}</Text>
				{installment ? (
					<HeroAmount value={installment} unit={t(`checkout.per.${frequency}`)} />
				) : (
					<Text variant="hero" tone="muted">
						—
					</Text>
				)}
				<Text tone="muted">{t(countKey, { count, last: lastInstallment })}</Text>
			</View>
			<Terms frequency={frequency} count={count} cost={cost} creditTotal={creditTotal} />
			<LinkRow title={t('checkout.seeSchedule')} disabled={!installment} onPress={openSchedule} />
		</Card>
	)
}

export default QuoteCard
