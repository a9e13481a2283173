import { useNavigation } from '@react-navigation/native'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Button from '../../ui/atoms/Button'
import MoneyButton from '../../ui/MoneyButton'
import OfflineNotice from '../../ui/OfflineNotice'
import { toCheckoutParams } from '../checkout/purchase'
import { canOrderAgain, hasLivePage } from './stage'
import { usePayAgain } from './usePayAgain'
import { usePaymentPage } from './usePaymentPage'

/** What the buyer can do at each stage. While a payment may still succeed, paying again is never the main action. */
const StageActions = ({ onSeeOrder, ...view }) => {
	const { stage, payment, order, operator, query } = view
	const { t } = useI18n()
	const navigation = useNavigation()
	const page = usePaymentPage(view)
	const payAgain = usePayAgain(view)
	const seeOrder = (variant) => <Button variant={variant} title={t('payment.seeOrder')} onPress={onSeeOrder} />

	if (hasLivePage(view)) {
		return (
			<>
				<Button title={t('payment.page.open', { operator })} onPress={page.open} />
				{seeOrder('secondary')}
			</>
		)
	}
	if (canOrderAgain(order) && stage !== 'received') {
		const orderAgain = () =>
			navigation.replace(ROUTES.CHECKOUT, { ...toCheckoutParams(order), operator: payment.operator })
		return (
			<>
				<OfflineNotice />
				<MoneyButton title={t('payment.orderAgain')} onPress={orderAgain} />
				{seeOrder('secondary')}
			</>
		)
	}
	// Nobody can approve a payment whose page never came, so it is as safe to replace as one that failed.
	if (['failed', 'unanswered'].includes(stage) && payAgain) {
		return (
			<>
				<OfflineNotice />
				<MoneyButton title={t('common.retry')} onPress={() => payAgain(payment.operator)} />
				<MoneyButton variant="secondary" title={t('payment.otherOperator')} onPress={() => payAgain('other')} />
			</>
		)
	}
	if (stage === 'stillPending') {
		return (
			<>
				<Button title={t('payment.checkAgain')} loading={query.isFetching} onPress={() => query.refetch()} />
				{seeOrder('secondary')}
			</>
		)
	}
	return seeOrder(stage === 'approving' ? 'secondary' : 'primary')
}

export default StageActions
