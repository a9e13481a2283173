import { createApi } from '@reduxjs/toolkit/query/react'
import { REHYDRATE } from 'redux-persist'

/** The server's data. Each resource adds its endpoints; a query gives a path or an axios request. */
export const baseApi = createApi({
	baseQuery: (request, { extra }) => extra.send(typeof request === 'string' ? { url: request } : request),
	tagTypes: ['Address', 'Notification', 'Offer', 'Order', 'OrderList', 'OrderSummary', 'Product', 'Profile'],
	// By default a refresh waits for every other call to end, which takes 15 s on a bad network.
	invalidationBehavior: 'immediately',
	refetchOnMountOrArgChange: true,
	refetchOnFocus: true,
	refetchOnReconnect: true,
	extractRehydrationInfo: (action, { reducerPath }) =>
		action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
	endpoints: () => ({}),
})

/** For an endpoint whose data stays on the device. List it in store/persistence.js too. */
export const KEPT = { keepUnusedDataFor: Infinity }

/** For an endpoint that answers a whole list at once. */
export const WHOLE_LIST = { transformResponse: ({ items }) => items }

/** An endpoint that answers `{ items, next }`. `requestOf` turns the hook's argument into `{ url, params }`. */
export const pagedList = (requestOf) => ({
	infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ next }) => next },
	query: ({ queryArg, pageParam }) => {
		const { url, params } = requestOf(queryArg)
		return { url, params: { ...params, cursor: pageParam || undefined } }
	},
})

/** The rows of every loaded page. */
export const itemsOf = (data) => data?.pages.flatMap(({ items }) => items) ?? []

/** A record as some cached list holds it, so that its screen paints at once, and offline. */
export const selectListed = (state, endpoints, id) =>
	Object.values(state[baseApi.reducerPath].queries)
		.filter(({ endpointName, data }) => endpoints.includes(endpointName) && data)
		.sort((one, other) => other.fulfilledTimeStamp - one.fulfilledTimeStamp)
		.flatMap(({ data }) => itemsOf(data))
		.find((item) => item.id === id)
