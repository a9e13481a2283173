import { retryAtOf, toEpochMs } from '@installment-shopping/rules'
import { useNavigation } from '@react-navigation/native'
import { isAwaitingApproval, isNeedless } from '../../helpers/pendingPayment'
import { useI18n } from '../../hooks/useI18n'
import { useOperatorName } from '../../hooks/useOperatorName'
import { ROUTES } from '../../routes'
import Notice from '../../ui/Notice'

/** An order's pending payment. Once a second one is allowed, it warns against approving both. */
const PendingNotice = ({ order, payment, now }) => {
	const { t } = useI18n()
	const navigation = useNavigation()
	const nameOperator = useOperatorName()
	if (!payment) return null
	const details = { amount: payment.amount, operator: nameOperator(payment.operator) }
	if (isNeedless(order, payment)) return <Notice tone="warning" text={t('payment.needless', details)} />
	if (isAwaitingApproval(payment, now))
		return <Notice tone="accent" icon="clock" text={t('payment.inProgress', details)} />
	// A payment whose page never came cannot be approved, so it is no danger to the next one.
	if (toEpochMs(retryAtOf(payment)) <= toEpochMs(payment.createdAt)) {
		return <Notice tone="accent" text={`${t('payment.stages.unanswered', details)}. ${t('payment.unanswered')}`} />
	}
	const open = () => navigation.navigate(ROUTES.PAYMENT, { paymentId: payment.id })
	return (
		<Notice
			tone="warning"
			text={t('payment.notBoth', details)}
			action={{ title: t('payment.seePayment'), onPress: open }}
		/>
	)
}

export default PendingNotice
