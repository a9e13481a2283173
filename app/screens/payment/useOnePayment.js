import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { shallowEqual, useDispatch } from 'react-redux'
import { isRefusal } from '../../api/client'
import { readOrder, useOrderQuery } from '../../api/ordersApi'
import { startPayment } from '../../api/paymentsApi'
import { newIdempotencyKey } from '../../helpers/idempotencyKey'

const paymentSince = (before, order) => (order?.paymentCount > before.paymentCount ? order.payments[0] : undefined)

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

	const show = (paymentId) => {
		if (!isShown.current) onStarted(paymentId)
		isShown.current = true
	}

	const { currentData: watched } = useOrderQuery(before?.id ?? skipToken)
	const foundId = before && paymentSince(before, watched)?.id
	const showFound = useEffectEvent(show)
	useEffect(() => {
		if (foundId) showFound(foundId)
	}, [foundId])

	return async (order, details) => {
		const request = { orderId: order.id, ...details }
		if (!shallowEqual(attempt.current?.request, request)) {
			const found = before && paymentSince(before, await dispatch(readOrder(order.id)))
			if (found) return show(found.id)
			attempt.current = { key: newIdempotencyKey(), request }
		}
		try {
			return show((await dispatch(startPayment(attempt.current.key, request))).id)
		} catch (error) {
			if (error.code === 'payment_pending') return show(error.paymentId)
			if (isRefusal(error)) attempt.current = null
			else setBefore(before ?? order)
			throw error
		}
	}
}
