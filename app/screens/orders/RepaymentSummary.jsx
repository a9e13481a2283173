import { balanceOf, nextPaymentOf, totalOf } from '@installment-shopping/rules'
import { View } from 'react-native'
import { useI18n } from '../../hooks/useI18n'
import Badge from '../../ui/atoms/Badge'
import Card from '../../ui/atoms/Card'
import Row from '../../ui/atoms/Row'
import Text from '../../ui/atoms/Text'
import Fact from '../../ui/Fact'
import HeroAmount from '../../ui/HeroAmount'
import RepaymentBar from './RepaymentBar'
import { creditBadgeOf, statusBadgeOf } from './standing'

const heroOf = (order) => {
	if (order.status === 'cancelled') return ['orders.total', totalOf(order)]
	if (order.status === 'awaiting_payment') return ['orders.toPay', nextPaymentOf(order).amount]
	return balanceOf(order) > 0 ? ['orders.balance', balanceOf(order)] : ['orders.paidInFull', order.paidTotal]
}

/** Where the money stands: the amount that matters now, and a credit's progress. */
const RepaymentSummary = ({ order, now }) => {
	const { t, money } = useI18n()
	const [label, amount] = heroOf(order)
	const creditBadge = creditBadgeOf(order, now, t)
	return (
		<Card>
			<View>
				<Row spread>
					<Text tone="muted">{t(label)}</Text>
					<Badge {...(creditBadge ?? statusBadgeOf(order, t))} />
				</Row>
				<HeroAmount value={amount} muted={order.status === 'cancelled'} />
			</View>
			{creditBadge ? <RepaymentBar order={order} /> : null}
			{order.mode === 'credit' && order.status === 'awaiting_payment' ? (
				<Fact label={t('checkout.creditTotal')} value={money(order.creditTotal)} />
			) : null}
			{order.writtenOff > 0 ? <Fact label={t('orders.writtenOff')} value={money(order.writtenOff)} /> : null}
		</Card>
	)
}

export default RepaymentSummary
