import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import { useOrderQuery } from '../../api/ordersApi'
import { useI18n } from '../../hooks/useI18n'
import { ROUTES } from '../../routes'
import { waitEnded } from '../../store/purchases'
import EmptyState from '../../ui/EmptyState'
import Screen from '../../ui/Screen'

/** Opens when the app was killed during a payment. The device keeps only the order's id, so the server names the payment. */
const AwaitedPayment = ({ navigation, route }) => {
	const { orderId } = route.params
	const { t } = useI18n()
	const dispatch = useDispatch()
	const { currentData: order, error, isFetching, refetch } = useOrderQuery(orderId)
	const paymentId = order?.payments[0]?.id
	const hasNoPayment = error?.status === 404 || order?.payments.length === 0

	// Closing this screen ends the wait. When Payment status replaces it, that screen does.
	useEffect(() => {
		const endWait = ({ data }) => data.action.type !== 'REPLACE' && dispatch(waitEnded(orderId))
		return navigation.addListener('beforeRemove', endWait)
	}, [dispatch, navigation, orderId])

	useEffect(() => {
		if (paymentId) navigation.replace(ROUTES.PAYMENT, { paymentId })
		if (hasNoPayment) navigation.goBack()
	}, [navigation, paymentId, hasNoPayment])

	return (
		<Screen leave="close">
			<EmptyState
				icon="hourglass-half"
				title={t('payment.checking.title')}
				text={t('payment.checking.text')}
				action={{ title: t('payment.checkAgain'), loading: isFetching, onPress: () => refetch() }}
			/>
		</Screen>
	)
}

export default AwaitedPayment
