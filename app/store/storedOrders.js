import { baseApi, itemsOf } from '../api/baseApi'

// A field that is not named here stays off the disk, so no payment, refund or wallet can get there by accident.
const STORED_FIELDS = [
	...['id', 'ref', 'createdAt', 'status', 'timeline', 'cancelReason', 'closedAs', 'deliveredOn'],
	...['productId', 'productName', 'productImageUrl', 'unitPrice', 'qty', 'addressId', 'addressSnapshot'],
	...['mode', 'cashTotal', 'creditTotal', 'downPayment', 'frequency', 'count', 'paidTotal', 'writtenOff'],
	// The app computes these itself, except for an order whose status or frequency it does not know.
	...['balance', 'arrears', 'dueNow', 'daysLate', 'nextDueOn', 'lastDueOn'],
]

/** An order as the disk keeps it. Of a refund it knows only that one is awaited, to say that it needs a connection. */
export const toStoredOrder = (order) => ({
	...Object.fromEntries(STORED_FIELDS.map((field) => [field, order[field]])),
	awaitsRefund: order.awaitsRefund || order.refundOwed > 0,
})

/** Version 1 kept the first page of both lists under one endpoint, `orders`. */
export const splitOrderLists = (stored) => {
	const cache = stored[baseApi.reducerPath]
	if (!cache) return stored
	const { 'orders("current")': current, 'orders("history")': past, ...queries } = cache.queries
	const rename = ({ originalArgs, ...query }, endpointName, data) => {
		queries[`${endpointName}(undefined)`] = { ...query, endpointName, data }
	}
	if (current) rename(current, 'currentOrders', itemsOf(current.data))
	if (past) rename(past, 'pastOrders', past.data)
	return { ...stored, [baseApi.reducerPath]: { ...cache, queries } }
}
