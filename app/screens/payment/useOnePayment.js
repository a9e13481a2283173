import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { shallowEqual, useDispatch } from 'react-redux'
import { isRefusal } from '../../api/client'
import { readOrder, useOrderQuery } from '../../api/ordersApi'
import { startPayment } from '../../api/paymentsApi'
import { newIdempotencyKey } from '../../helpers/idempotencyKey'
import { paymentAwaited } from '../../store/purchases'

const findPaymentSince = (before, order) => (order?.paymentCount > before.paymentCount ? order.payments[0] : undefined)

/**
 * Gives `pay(order, details)`, which leads to one payment however the network behaves, and calls `onStarted` with
 * its id. The key outlives a lost reply; a refusal or an edit takes a new one. After a lost reply the order is
 * watched, and read again before any new key is used: a payment that did start is shown rather than repeated.
 */
export const useOnePayment = (onStarted) => {
	const dispatch = useDispatch()
	const attempt = useRef(null)
	const isShown = useRef(false)
	// The order as it was before a call whose reply never came.
	const [before, setBefore] = useState(null)

	const show = (orderId, paymentId) => {
		if (isShown.current) return
		isShown.current = true
		dispatch(paymentAwaited(orderId))
		onStarted(paymentId)
	}

	const { currentData: watched } = useOrderQuery(before?.id ?? skipToken)
	const foundId = before && findPaymentSince(before, watched)?.id
	const showFound = useEffectEvent(() => show(before.id, foundId))
	useEffect(() => {
		if (foundId) showFound()
	}, [foundId])

	return async (order, details) => {
		const request = { orderId: order.id, ...details }
		if (!shallowEqual(attempt.current?.request, request)) {
			const found = before?.id === order.id && findPaymentSince(before, await dispatch(readOrder(order.id)))
			if (found) return show(order.id, found.id)
			attempt.current = { key: newIdempotencyKey(), request }
		}
		try {
			return show(order.id, (await dispatch(startPayment(attempt.current.key, request))).id)
		} catch (error) {
			if (error.code === 'payment_pending') return show(order.id, error.paymentId)
			if (isRefusal(error)) attempt.current = null
			else setBefore(before?.id === order.id ? before : order)
			throw error
		}
	}
}
