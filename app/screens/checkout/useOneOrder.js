import { useState } from 'react'
import { useDispatch } from 'react-redux'
import { isRefusal } from '../../api/client'
import { readOrder, usePlaceOrderMutation } from '../../api/ordersApi'
import { newIdempotencyKey } from '../../helpers/idempotencyKey'
import { isSameOrder, orderRequestOf } from './purchase'

/**
 * Makes sure that a checkout leads to one order. From the moment one may exist, the purchase is `held` as it was
 * confirmed: a retry sends the same request under the same key, and only a refusal lets go of it. An unpaid order
 * with the same terms, left by an earlier visit, is taken up instead of being made again.
 */
export const useOneOrder = (unpaidOrders) => {
	const dispatch = useDispatch()
	const [placeOrder] = usePlaceOrderMutation()
	const [held, setHeld] = useState(null)

	const takeUpOrPlace = async ({ purchase, key }) => {
		const data = orderRequestOf(purchase)
		const twin = unpaidOrders.find((order) => isSameOrder(order, data))
		return twin ? dispatch(readOrder(twin.id)) : placeOrder({ key, data }).unwrap()
	}

	const orderFor = async (purchase) => {
		if (held?.order) return held.order
		const attempt = held ?? { purchase, key: newIdempotencyKey() }
		setHeld(attempt)
		try {
			const order = await takeUpOrPlace(attempt)
			setHeld({ ...attempt, order })
			return order
		} catch (error) {
			if (isRefusal(error)) setHeld(null)
			throw error
		}
	}

	return { held, orderFor }
}
