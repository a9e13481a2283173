import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch } from 'react-redux'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { usePaymentPolling } from '../../hooks/usePaymentPolling'
import { paymentAwaited } from '../../store/purchases'

/**
 * Gives the order's pending payment while the buyer prepares another. If it succeeds meanwhile, `onSuccess` gets its
 * id: the warning must not just vanish and let them pay again.
 */
export const useEarlierPayment = (order, now, onSuccess) => {
	const dispatch = useDispatch()
	const pending = pendingPaymentOf(order)
	const [earlierId, setEarlierId] = useState(null)
	if (pending && !earlierId) setEarlierId(pending.id)
	const hasSucceeded = usePaymentPolling(earlierId, now).currentData?.status === 'success'
	const tell = useEffectEvent(() => {
		dispatch(paymentAwaited(order.id))
		onSuccess(earlierId)
	})
	useEffect(() => {
		if (hasSucceeded) tell()
	}, [hasSucceeded])

	return pending
}
