import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { selectListed } from '../api/baseApi'
import { useProductQuery } from '../api/catalogApi'
import { ordersApi } from '../api/ordersApi'

const { currentOrders, order: oneOrder } = ordersApi.endpoints
const selectCurrentOrders = currentOrders.select()

// Payment status reads an order just before Order detail opens, so a copy that is seconds old will do.
const JUST_READ = { refetchOnMountOrArgChange: 15 }

/** `[product, query]`. Until the server answers, and offline, the product is its row in a cached list. */
export const useProduct = (id) => {
	const query = useProductQuery(id)
	const listed = useSelector((state) =>
		query.currentData ? undefined : selectListed(state, ['products', 'searchProducts'], id),
	)
	return [query.error?.status === 404 ? undefined : (query.currentData ?? listed), query]
}

/**
 * `[order, query]`. A current order is its row in the list, so every screen shows the same figures. The server is
 * asked only for an order that the list lacks, or `withPayments`, which adds `payments` and `refunds`.
 * An order from the disk has no `lastPayment` until the server has answered.
 */
export const useOrder = (id, { withPayments = false } = {}) => {
	const row = useSelector((state) => selectCurrentOrders(state).data?.find((order) => order.id === id))
	const pastRow = useSelector((state) => (row ? undefined : selectListed(state, ['pastOrders'], id)))
	const mustRead = id && (withPayments || row?.lastPayment === undefined)
	const { refetch } = oneOrder.useQuerySubscription(mustRead ? id : skipToken, JUST_READ)
	const { currentData: detail, error, isFetching } = oneOrder.useQueryState(id ?? skipToken)
	const order = useMemo(() => (row ? { ...detail, ...row } : (detail ?? pastRow)), [detail, row, pastRow])
	return [error?.status === 404 ? undefined : order, { error, isFetching, refetch }]
}
