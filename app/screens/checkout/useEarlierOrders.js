import { MINUTE, RESERVATION_TIME } from '@installment-shopping/rules'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useProductOrdersQuery } from '../../api/purchasesApi'
import { useIsOnline } from '../../hooks/useIsOnline'
import { useNow } from '../../hooks/useNow'
import { attemptEnded, selectAttempt } from '../../store/purchases'
import { reviewOrders } from './earlierOrders'

/**
 * The buyer's orders of a product, as `reviewOrders` sorts them, with the remembered `attempt` and the `query`.
 * `isKnown` is false until the server has answered, and again when it cannot be reached.
 */
export const useEarlierOrders = (productId, options) => {
	const dispatch = useDispatch()
	const now = useNow(MINUTE)
	const isOnline = useIsOnline()
	const attempt = useSelector((state) => selectAttempt(state, productId))
	const query = useProductOrdersQuery(productId, options)
	const isKnown = isOnline && Boolean(query.currentData) && !query.error
	const { purchases, unpaid } = reviewOrders(query.currentData ?? [], attempt, now)

	// An attempt that led to no payment is kept for as long as a delayed request could still pay its order.
	const isReadLongAfter = isKnown && attempt && query.startedTimeStamp - attempt.startedAt > RESERVATION_TIME
	const ledToNothing = Boolean(isReadLongAfter) && !query.isFetching && !purchases[0]?.isFromAttempt
	useEffect(() => {
		if (ledToNothing) dispatch(attemptEnded(productId))
	}, [dispatch, ledToNothing, productId])

	return { query, isKnown, attempt, purchases, unpaid }
}
