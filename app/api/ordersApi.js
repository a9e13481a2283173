import { KEPT, itemsOf, pagedList, baseApi } from './baseApi'

// Without its installments, which the rules compute from the order: a 365-day plan then weighs what a cash sale does.
const BRIEF = { view: 'brief' }
const pathOf = (id) => `/orders/${encodeURIComponent(id)}`

/** For a screen opened over the order's own: a copy from the last minute will do. */
export const RECENT_ORDER = { refetchOnMountOrArgChange: 60 }

/** Orders. Invalidating the `Order` tag refreshes every list and order on show; `refreshOrder`, only one. */
export const ordersApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		orders: build.infiniteQuery({
			...KEPT,
			...pagedList((scope) => ({ url: '/orders', params: { scope } })),
			providesTags: (data, error, scope) => (scope === 'current' ? ['Order', 'Current'] : ['History']),
			// History changes only when an order leaves Current.
			onQueryStarted: async (scope, { dispatch, getCacheEntry, queryFulfilled }) => {
				const before = itemsOf(getCacheEntry().data)
				const { data } = await queryFulfilled.catch(() => ({}))
				const hasLeft = ({ id }) => !itemsOf(data).some((order) => order.id === id)
				if (scope === 'current' && data && before.some(hasLeft)) dispatch(baseApi.util.invalidateTags(['History']))
			},
		}),
		order: build.query({ query: (id) => ({ url: pathOf(id), params: BRIEF }), providesTags: ['Order'] }),
		orderPayments: build.infiniteQuery({
			...pagedList((id) => ({ url: `${pathOf(id)}/payments` })),
			providesTags: ['Order', 'OrderPart'],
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
