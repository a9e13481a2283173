import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { paymentAwaited, selectAwaitedOrderId, waitEnded } from '../../store/purchases'

const isNewestPayment = (order, id) => order?.lastPayment?.id === id || order?.payments?.[0]?.id === id

/**
 * Remembers the order while its pending payment is on show, so that the app reopens here if it is killed. Returns
 * whether the buyer has been waiting for this payment. An old link to a past payment gives false.
 */
export const useAwaitedPayment = (payment, order) => {
	const navigation = useNavigation()
	const dispatch = useDispatch()
	const awaitedOrderId = useSelector(selectAwaitedOrderId)
	const orderId = payment?.orderId
	const isPending = payment?.status === 'pending'

	const [wasAwaited, setWasAwaited] = useState(false)
	const isAwaited = isPending || (orderId === awaitedOrderId && isNewestPayment(order, payment.id))
	if (isAwaited && !wasAwaited) setWasAwaited(true)

	useEffect(() => {
		if (!wasAwaited) return undefined
		dispatch(isPending ? paymentAwaited(orderId) : waitEnded(orderId))
		return navigation.addListener('beforeRemove', () => dispatch(waitEnded(orderId)))
	}, [dispatch, navigation, orderId, isPending, wasAwaited])

	return wasAwaited
}
