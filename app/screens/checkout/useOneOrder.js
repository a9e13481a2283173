import { useDispatch } from 'react-redux'
import { isRefusal } from '../../api/client'
import { usePlaceOrderMutation } from '../../api/ordersApi'
import { newIdempotencyKey } from '../../helpers/idempotencyKey'
import { attemptEnded, attemptSaved } from '../../store/purchases'
import { canTakeUp, isUnanswered } from './earlierOrders'
import { buildOrderTerms } from './purchase'

/**
 * Gives `getOrder(purchase, { attempt, unpaid, now })`, which returns the one unpaid order for a purchase. The
 * buyer's `unpaid` order is taken up if it fits, and otherwise replaced. Each attempt is saved before it is sent.
 */
export const useOneOrder = () => {
	const dispatch = useDispatch()
	const [placeOrder] = usePlaceOrderMutation()
	const saveAttempt = (attempt) => dispatch(attemptSaved({ ...attempt, startedAt: Date.now() }))

	const place = async (terms, key) => {
		saveAttempt({ key, terms })
		const { data: order, error } = await placeOrder({ key, data: terms })
		if (error && isRefusal(error)) dispatch(attemptEnded(terms.productId))
		if (error) throw error
		saveAttempt({ key, terms, orderId: order.id })
		return order
	}

	return async (purchase, { attempt, unpaid, now }) => {
		if (unpaid && canTakeUp(unpaid, purchase, now)) {
			saveAttempt({ terms: buildOrderTerms(purchase), orderId: unpaid.id })
			return unpaid
		}
		const terms = { ...buildOrderTerms(purchase), ...(unpaid && { replaces: unpaid.id }) }
		if (isUnanswered(attempt, terms)) {
			const order = await place(terms, attempt.key)
			// Otherwise the first request did arrive, and its order has lapsed since.
			if (order.status !== 'cancelled') return order
		}
		return place(terms, newIdempotencyKey())
	}
}
