import { useEffect, useEffectEvent, useState } from 'react'
import { pendingPaymentOf } from '../../helpers/pendingPayment'
import { usePaymentPolling } from '../../hooks/usePaymentPolling'

/**
 * Gives the order's pending payment while the buyer prepares another. If it succeeds meanwhile, `onSuccess` gets its
 * id: the warning must not just vanish and let them pay again.
 */
export const useEarlierPayment = (order, now, onSuccess) => {
	const pending = pendingPaymentOf(order)
	const [earlierId, setEarlierId] = useState(null)
	if (pending && !earlierId) setEarlierId(pending.id)
	const hasSucceeded = usePaymentPolling(earlierId, now).currentData?.status === 'success'
	const tell = useEffectEvent(() => onSuccess(earlierId))
	useEffect(() => {
		if (hasSucceeded) tell()
	}, [hasSucceeded])

	return pending
}
