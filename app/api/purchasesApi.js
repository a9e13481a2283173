import { baseApi } from './baseApi'

const TAGS = ['Order', 'OrderSummary']

/** What a buyer must know before buying. Any change to an order refreshes it, and none of it stays on the device. */
export const purchasesApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		productOrders: build.query({
			query: (productId) => ({ url: '/orders', params: { productId } }),
			// The first page holds the newest orders, and only those matter.
			transformResponse: ({ items }) => items,
			providesTags: TAGS,
		}),
		credit: build.query({ query: () => '/me/credit', providesTags: TAGS }),
	}),
})

/** The buyer's orders of a product as they are now. Throws the call's error. */
export const readProductOrders = (productId) => async (dispatch) => {
	// A read under way may have been answered before the last order was placed.
	await dispatch(purchasesApi.util.getRunningQueryThunk('productOrders', productId))
	const { productOrders } = purchasesApi.endpoints
	return dispatch(productOrders.initiate(productId, { forceRefetch: true, subscribe: false })).unwrap()
}

export const { useProductOrdersQuery, useCreditQuery } = purchasesApi
