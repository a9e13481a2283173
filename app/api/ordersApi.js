import { KEPT, pagedList, shopApi } from './shopApi'

// Without its installments, which the rules compute from the order: a 365-day plan then weighs what a cash sale does.
const BRIEF = { view: 'brief' }
const pathOf = (id) => `/orders/${encodeURIComponent(id)}`

/** Orders. Invalidating the `Order` tag refreshes every list and order on show. */
export const ordersApi = shopApi.injectEndpoints({
	endpoints: (build) => ({
		orders: build.infiniteQuery({
			...KEPT,
			...pagedList((scope) => ({ url: '/orders', params: { scope } })),
			providesTags: ['Order'],
		}),
		order: build.query({ query: (id) => ({ url: pathOf(id), params: BRIEF }), providesTags: ['Order'] }),
		orderPayments: build.infiniteQuery({
			...pagedList((id) => ({ url: `${pathOf(id)}/payments` })),
			providesTags: ['Order'],
		}),
		placeOrder: build.mutation({
			query: ({ key, data }) => ({
				method: 'POST',
				url: '/orders',
				params: BRIEF,
				headers: { 'Idempotency-Key': key },
				data,
			}),
			invalidatesTags: ['Order', 'Product'],
		}),
		cancelOrder: build.mutation({
			query: (id) => ({ method: 'POST', url: `${pathOf(id)}/cancel`, params: BRIEF, data: {} }),
			invalidatesTags: ['Order', 'Product'],
		}),
	}),
})

/** An order as the server holds it now, past the cache. Throws the call's error. */
export const readOrder =
	(id) =>
	async (dispatch, getState, { send }) => {
		const { data, error } = await send({ url: pathOf(id), params: BRIEF })
		if (error) throw error
		return data
	}

export const {
	useOrdersInfiniteQuery,
	useOrderQuery,
	useOrderPaymentsInfiniteQuery,
	usePlaceOrderMutation,
	useCancelOrderMutation,
} = ordersApi
