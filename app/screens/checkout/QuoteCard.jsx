import { buildDraftOrder, shownDateOf } from '@installment-shopping/rules'
import { memo } from 'react'
import { View } from 'react-native'
import useLatestCallback from 'use-latest-callback'
import { useI18n } from '../../hooks/useI18n'
import { useNow } from '../../hooks/useNow'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import LinkRow from '../../ui/LinkRow'
import { useQuote } from './QuoteProvider'

// The installment is null while the down payment leaves nothing to split, and muted while it cannot be accepted.
const Installment = ({ unit }) => {
	const { t } = useI18n()
	const { count, installment, lastInstallment, problem } = useQuote().quote
	const countKey = lastInstallment === installment ? 'checkout.installments' : 'checkout.installmentsAndLast'
	return (
		<>
			<HeroAmount value={installment} unit={unit} muted={Boolean(problem)} />
			<Text tone="muted">{t(countKey, { count, last: lastInstallment })}</Text>
		</>
	)
}

const MemoLinkRow = memo(LinkRow)

const ScheduleLink = ({ title, onOpen }) => {
	const { installment, downPayment } = useQuote().quote
	const open = useLatestCallback(() => onOpen(downPayment))
	return <MemoLinkRow title={title} disabled={!installment} onPress={open} />
}

/** The simulator's figures. Only the two parts above depend on the down payment, so only they follow the typing. */
const QuoteCard = ({ plan: { frequency, count }, terms: { cost, creditTotal }, onOpenSchedule }) => {
	const { t, money } = useI18n()
	const now = useNow()
	const estimateDate = (index) => t('checkout.around', { day: shownDateOf(buildDraftOrder({ frequency }), index, now) })
	return (
		<Card>
			<View aria-live="polite">
				<Text tone="muted">{t('checkout.youPay')}</Text>
				<Installment unit={t(`checkout.per.${frequency}`)} />
			</View>
			<Fact label={t('checkout.firstDue')} value={estimateDate(1)} />
			<Fact label={t('checkout.lastDue')} value={estimateDate(count)} />
			<Fact label={t('checkout.cost')} value={`+ ${money(cost)}`} />
			<Fact label={t('checkout.creditTotal')} value={money(creditTotal)} />
			<ScheduleLink title={t('checkout.seeSchedule')} onOpen={onOpenSchedule} />
		</Card>
	)
}

export default QuoteCard
