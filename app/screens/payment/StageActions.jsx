import { OPERATORS, paymentProblemOf } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'
import { usePaymentPage } from './usePaymentPage'

/** What the buyer can do at each stage of a payment. Paying again is offered only while the order can take it. */
const StageActions = ({ stage, payment, order, query, onSeeOrder }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const page = usePaymentPage(payment)
	const { orderId, amount, kind, operator } = payment
	const canPayAgain = order && !paymentProblemOf(order, payment)
	const payAgainWith = (wished) => () =>
		navigation.replace(ROUTES.PAY, { orderId, amount, editable: kind === 'installment', operator: wished })
	const seeOrder = (variant) => <Button variant={variant} title={t('payment.seeOrder')} onPress={onSeeOrder} />

	if (stage === 'approving' && payment.actionUrl) {
		return (
			<>
				<Button title={t('payment.page.open', { operator: OPERATORS[operator].name })} onPress={page.open} />
				{seeOrder('secondary')}
			</>
		)
	}
	if (stage === 'stillPending') {
		return (
			<>
				<Button title={t('payment.checkAgain')} loading={query.isFetching} onPress={() => query.refetch()} />
				{canPayAgain ? (
					<MoneyButton variant="secondary" title={t('payment.startAnother')} onPress={payAgainWith(operator)} />
				) : (
					seeOrder('secondary')
				)}
			</>
		)
	}
	if (stage === 'failed' && canPayAgain) {
		return (
			<>
				<OfflineNotice />
				<MoneyButton title={t('common.retry')} onPress={payAgainWith(operator)} />
				<MoneyButton variant="secondary" title={t('payment.otherOperator')} onPress={payAgainWith('other')} />
			</>
		)
	}
	return seeOrder(stage === 'approving' ? 'secondary' : 'primary')
}

export default StageActions
