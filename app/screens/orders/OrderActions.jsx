import { dueNowOf, isKnownOrder, nextPaymentOf, suggestPayment } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { isAwaitingApproval, pendingPaymentOf } from '../../helpers/pendingPayment'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import Row from '../../ui/atoms/Row'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'

const InstallmentActions = ({ order, now, pay }) => {
	const { t } = useI18n()
	const next = nextPaymentOf(order).amount
	const amount = suggestPayment(order, now)
	const isPart = amount < Math.max(next, dueNowOf(order, now))
	const payAnother = { variant: 'secondary', title: t('orders.payAmount'), onPress: pay({ blank: true }) }
	if (!isKnownOrder(order)) return <MoneyButton title={t('payment.pay')} onPress={pay()} />
	if (amount <= next) {
		return (
			<>
				<MoneyButton title={t(isPart ? 'orders.payPart' : 'orders.payNextAmount', { amount })} onPress={pay()} />
				<MoneyButton {...payAnother} />
			</>
		)
	}
	return (
		<>
			<MoneyButton title={t(isPart ? 'orders.payPart' : 'orders.catchUp', { amount })} onPress={pay()} />
			<Row style={styles.pair}>
				<MoneyButton
					compact
					variant="secondary"
					title={t('orders.payNext')}
					onPress={pay({ amount: next })}
					style={styles.half}
				/>
				<MoneyButton compact {...payAnother} style={styles.half} />
			</Row>
		</>
	)
}

/** The ways to pay an order that has a balance. While a payment awaits approval, the only way is to follow it. */
const OrderActions = ({ order, hasLapsed, now }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const pending = pendingPaymentOf(order)
	const { kind, amount } = nextPaymentOf(order)
	const pay = (params) => () => navigation.navigate(ROUTES.PAY, { orderId: order.id, ...params })

	if (isAwaitingApproval(pending, now) || (pending && hasLapsed)) {
		return (
			<Button
				title={t('payment.seePayment')}
				onPress={() => navigation.navigate(ROUTES.PAYMENT, { paymentId: pending.id })}
			/>
		)
	}
	return (
		<>
			<OfflineNotice />
			{kind === 'installment' ? (
				<InstallmentActions order={order} now={now} pay={pay} />
			) : (
				<MoneyButton title={t('payment.payAmount', { amount })} onPress={pay()} />
			)}
		</>
	)
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' }, half: { flex: 1 } })

export default OrderActions
