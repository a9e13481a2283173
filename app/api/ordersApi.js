import { isHistory } from '@installment-shopping/rules'
import { baseApi, KEPT, pagedList } from './baseApi'

// Every screen reads a current order from one cache entry, `currentOrders`. Reading one order updates its row there,
// which costs far less data than reading the list again.
//
// Tags: { type: 'Order', id } is one order, 'OrderList' the two lists, and 'OrderSummary' whatever the server computes
// from all of a buyer's orders. Plain 'Order' refreshes all of them.

// Without its installments, which the rules compute from the order: a 365-day plan then weighs what a cash sale does.
const BRIEF = { view: 'brief' }
const LIST_TAGS = ['Order', 'OrderList']

const orderPath = (id) => `/orders/${encodeURIComponent(id)}`
const orderTag = (id) => ({ type: 'Order', id })

// Totals and reminders need every current order, so all pages are read before any is shown.
const readCurrentOrders = async (arg, api, options, send) => {
	const orders = []
	let cursor
	do {
		const { data, error } = await send({ url: '/orders', params: { scope: 'current', cursor } })
		if (error) return { error }
		orders.push(...data.items)
		cursor = data.next
	} while (cursor)
	return { data: orders }
}

/** Gives one order the two fields that only rows of a list have, so that screens can treat both alike. */
const addRowFields = (order) => ({
	...order,
	lastPayment: order.payments.find(({ status }) => status === 'pending') ?? order.payments[0] ?? null,
	refundOwed: order.refunds.reduce((sum, { status, amount }) => sum + (status === 'owed' ? amount : 0), 0),
})

/** Changes the current orders. A read of the list that began earlier may lack the change, so it is made again after. */
const updateCurrentOrders = (recipe) => async (dispatch) => {
	const update = () => dispatch(ordersApi.util.updateQueryData('currentOrders', undefined, recipe))
	update()
	if (await dispatch(ordersApi.util.getRunningQueryThunk('currentOrders'))) update()
}

const saveOrder =
	({ payments, directPayments, directPaymentCount, refunds, ...row }) =>
	(dispatch) => {
		dispatch(
			updateCurrentOrders((rows) => {
				const others = rows.filter(({ id }) => id !== row.id)
				return isHistory(row) ? others : [row, ...others]
			}),
		)
		// Polling stops after 3 minutes, so a late result reaches Payment status through its order.
		for (const payment of payments.filter(({ status }) => status !== 'pending')) {
			dispatch(ordersApi.util.updateQueryData('payment', payment.id, () => payment))
		}
	}

/** Orders, and the payments made on them. */
export const ordersApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		currentOrders: build.query({ ...KEPT, queryFn: readCurrentOrders, providesTags: LIST_TAGS }),
		pastOrders: build.infiniteQuery({
			...KEPT,
			...pagedList(() => ({ url: '/orders', params: { scope: 'history' } })),
			providesTags: LIST_TAGS,
		}),
		order: build.query({
			query: (id) => ({ url: orderPath(id), params: BRIEF }),
			transformResponse: addRowFields,
			providesTags: (data, error, id) => [orderTag(id)],
			// Long enough to read a receipt and come back to the same screen.
			keepUnusedDataFor: 600,
			onQueryStarted: async (id, { dispatch, queryFulfilled }) => {
				const { data } = await queryFulfilled.catch(() => ({}))
				if (data) dispatch(saveOrder(data))
			},
		}),
		orderPayments: build.infiniteQuery({
			...pagedList(({ id, list }) => ({ url: `${orderPath(id)}/${list}` })),
			providesTags: (data, error, { id }) => [orderTag(id)],
		}),
		payment: build.query({
			query: (id) => `/payments/${encodeURIComponent(id)}`,
			onQueryStarted: async (id, { dispatch, getCacheEntry, queryFulfilled }) => {
				const statusBefore = getCacheEntry().data?.status
				const { data } = await queryFulfilled.catch(() => ({}))
				if (data && data.status !== 'pending' && data.status !== statusBefore) dispatch(refreshOrder(data.orderId))
			},
		}),
		placeOrder: build.mutation({
			query: ({ key, data }) => ({
				method: 'POST',
				url: '/orders',
				params: BRIEF,
				headers: { 'Idempotency-Key': key },
				data,
			}),
			transformResponse: addRowFields,
			invalidatesTags: ['Order', 'Product'],
		}),
		cancelOrder: build.mutation({
			query: (id) => ({ method: 'POST', url: `${orderPath(id)}/cancel`, params: BRIEF, data: {} }),
			invalidatesTags: ['Order', 'Product'],
		}),
	}),
})

/** Reads an order that has changed, whether or not a screen shows it. */
export const refreshOrder = (id) => async (dispatch) => {
	dispatch(ordersApi.util.invalidateTags([orderTag(id), 'OrderSummary', 'Notification']))
	const read = dispatch(ordersApi.endpoints.order.initiate(id, { forceRefetch: true }))
	const { data, error } = await read
	read.unsubscribe()
	if (error || !data || isHistory(data)) dispatch(ordersApi.util.invalidateTags(['OrderList']))
}

/** Records a payment that has just started. It changes nothing else in its order, so no data is spent on a read. */
export const savePendingPayment = (payment) => (dispatch) => {
	dispatch(ordersApi.util.upsertQueryEntries([{ endpointName: 'payment', arg: payment.id, value: payment }]))
	dispatch(ordersApi.util.invalidateTags([orderTag(payment.orderId)]))
	dispatch(
		updateCurrentOrders((rows) => {
			const row = rows.find(({ id }) => id === payment.orderId)
			if (row?.lastPayment === undefined || row.lastPayment?.id === payment.id) return
			row.lastPayment = payment
			row.paymentCount += 1
		}),
	)
}

/** An order as the server holds it now, past the cache. Throws the call's error. */
export const readOrder =
	(id) =>
	async (dispatch, getState, { send }) => {
		const { data, error } = await send({ url: orderPath(id), params: BRIEF })
		if (error) throw error
		return addRowFields(data)
	}

export const {
	useCurrentOrdersQuery,
	usePastOrdersInfiniteQuery,
	useOrderQuery,
	useOrderPaymentsInfiniteQuery,
	usePaymentQuery,
	usePlaceOrderMutation,
	useCancelOrderMutation,
} = ordersApi
