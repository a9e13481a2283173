import { isHistory } from '@installment-shopping/rules'
import { ordersApi } from './ordersApi'
import { itemsOf, baseApi } from './baseApi'

const { order: oneOrder, orders } = ordersApi.endpoints

// A list being read, or whose last read failed, may be older than the order. A row cannot move to History by itself.
const canTakeCopy = (list, order) =>
	list.isSuccess && !isHistory(order) && itemsOf(list.data).some(({ id }) => id === order.id)

// Only the row's own fields: lists stay on the device, and an order's payments must not.
const copyToItsRow = (order) =>
	ordersApi.util.updateQueryData('orders', 'current', (list) => {
		const row = itemsOf(list).find(({ id }) => id === order.id)
		for (const field of Object.keys(row)) row[field] = order[field]
	})

/** Reads an order that has changed. Its row in Current is updated from that reply, which spares reading the list. */
export const refreshOrder = (id) => async (dispatch, getState) => {
	dispatch(baseApi.util.invalidateTags(['OrderPart']))
	// A read under way may have been answered before the change.
	await dispatch(ordersApi.util.getRunningQueryThunk('order', id))
	const { isSuccess, data } = await dispatch(oneOrder.initiate(id, { forceRefetch: true, subscribe: false }))
	const isCopied = isSuccess && canTakeCopy(orders.select('current')(getState()), data)
	dispatch(isCopied ? copyToItsRow(data) : baseApi.util.invalidateTags(['Current']))
}
