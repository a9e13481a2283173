import { draftOrderOf, shownDateOf } from '@installment-shopping/rules'
import { View } from 'react-native'
import { useNow } from '../../hooks/useNow'
import { useI18n } from '../../hooks/useI18n'
import Card from '../../ui/atoms/Card'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import LinkRow from '../../ui/LinkRow'
import { useQuote } from './liveQuote'

// The installment is null while the down payment leaves nothing to split, and muted while it cannot be accepted.
const Installment = ({ live, unit }) => {
	const { t } = useI18n()
	const { count, installment, lastInstallment, problem } = useQuote(live)
	const countKey = lastInstallment === installment ? 'checkout.installments' : 'checkout.installmentsAndLast'
	return (
		<>
			<HeroAmount value={installment} unit={unit} muted={Boolean(problem)} />
			<Text tone="muted">{t(countKey, { count, last: lastInstallment })}</Text>
		</>
	)
}

const ScheduleLink = ({ live, ...props }) => (
	<LinkRow disabled={useQuote(live, ({ installment }) => !installment)} {...props} />
)

/** The simulator's figures. Only the two parts above depend on the down payment, so only they follow the typing. */
const QuoteCard = ({ live, onOpenSchedule }) => {
	const { t, money } = useI18n()
	const now = useNow()
	const { frequency, count, cost, creditTotal } = live.read()
	const dateOf = (index) => t('orders.schedule.around', { day: shownDateOf(draftOrderOf({ frequency }), index, now) })
	return (
		<Card>
			<View aria-live="polite">
				<Text tone="muted">{t('checkout.youPay')}</Text>
				<Installment live={live} unit={t(`checkout.per.${frequency}`)} />
			</View>
			<Fact label={t('checkout.firstDue')} value={dateOf(1)} />
			<Fact label={t('checkout.lastDue')} value={dateOf(count)} />
			<Fact label={t('checkout.cost')} value={`+ ${money(cost)}`} />
			<Fact label={t('checkout.creditTotal')} value={money(creditTotal)} />
			<ScheduleLink live={live} title={t('checkout.seeSchedule')} onPress={onOpenSchedule} />
		</Card>
	)
}

export default QuoteCard
