import { useNavigation } from '@react-navigation/native'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import Notice from '../../ui/Notice'

/** Why the buyer cannot have this credit, with the way out: their late order, or the down payment that fits. */
const CreditLimitNotice = ({ problem, onChooseDownPayment }) => {
	const { t, problem: describe } = useI18n()
	const navigation = useNavigation()
	if (!problem) return null
	const { orderId, downPayment } = problem
	const payArrears = orderId && {
		title: t('checkout.limit.payArrears'),
		onPress: () => navigation.navigate(ROUTES.ORDER, { orderId }),
	}
	const raiseDownPayment = downPayment && {
		title: t('checkout.limit.useDownPayment', { downPayment }),
		onPress: () => onChooseDownPayment(downPayment),
	}
	return <Notice tone="warning" text={describe(problem)} action={payArrears || raiseDownPayment} />
}

export default CreditLimitNotice
