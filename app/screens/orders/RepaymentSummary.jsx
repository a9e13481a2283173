import { debtOf, isCancelled, isKnownOrder, nextPaymentOf, totalOf } from '@installment-shopping/rules'
import { View } from 'react-native'
import { chooseOrderBadge } from '../../helpers/orderBadges'
import { useI18n } from '../../hooks/useI18n'
import Badge from '../../ui/atoms/Badge'
import Card from '../../ui/atoms/Card'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Divider from '../../ui/Divider'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import RepaymentBar from './RepaymentBar'

const explainDueNow = ({ arrears, dueNow }, t) => {
	if (arrears === 0) return null
	return arrears < dueNow ? t('orders.lateAndToday', { arrears, today: dueNow - arrears }) : t('orders.allLate')
}

/** The amount that matters now, as `{ name, amount, note }`. */
const chooseHeadline = (order, debt, t) => {
	const { dueNow, nextDueOn, balance } = debt
	if (isCancelled(order)) return { name: 'total', amount: totalOf(order) }
	if (order.status === 'awaiting_payment') return { name: 'toPay', amount: nextPaymentOf(order).amount }
	if (dueNow > 0) return { name: 'dueNow', amount: dueNow, note: explainDueNow(debt, t) }
	if (nextDueOn && isKnownOrder(order)) {
		return { name: 'next', amount: nextPaymentOf(order).amount, note: t('orders.dueOn', { day: nextDueOn }) }
	}
	if (balance > 0) return { name: 'balance', amount: balance }
	const isPaidInFull = order.paidTotal === totalOf(order) && !order.closedAs
	return { name: isPaidInFull ? 'paidInFull' : 'paid', amount: order.paidTotal }
}

/** Where the money stands: what is due now or next, and a credit's balance, progress and end date. */
const RepaymentSummary = ({ order, now }) => {
	const { t, money } = useI18n()
	const debt = debtOf(order, now)
	const { name, amount, note } = chooseHeadline(order, debt, t)
	const total = totalOf(order)
	const isCredit = order.mode === 'credit'
	const hasProgress = isCredit && !isCancelled(order) && order.status !== 'awaiting_payment'
	const dropped = hasProgress ? total - order.paidTotal - debt.balance : 0
	const captions = [
		t('orders.paidOf', { paid: order.paidTotal, total }),
		debt.balance > 0 && debt.lastDueOn && t('orders.endsOn', { day: debt.lastDueOn }),
	]
	return (
		<Card>
			<View>
				<Row spread>
					<Text tone="muted">{t(`orders.${name}`)}</Text>
					<Badge {...chooseOrderBadge(order, now, t)} />
				</Row>
				<HeroAmount value={amount} muted={isCancelled(order)} />
				{note ? <Text tone="muted">{note}</Text> : null}
			</View>
			{name === 'dueNow' || name === 'next' ? (
				<>
					<Divider />
					<Fact label={t('orders.balance')} value={money(debt.balance)} />
				</>
			) : null}
			{hasProgress ? <RepaymentBar order={order} captions={captions} /> : null}
			{dropped > 0 ? <Fact label={t('orders.noLongerOwed')} value={money(dropped)} /> : null}
			{isCredit && name === 'toPay' ? <Fact label={t('checkout.creditTotal')} value={money(total)} /> : null}
		</Card>
	)
}

export default RepaymentSummary
