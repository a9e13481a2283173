import { baseApi, WHOLE_LIST } from './baseApi'

const addressUrl = (id) => `/addresses/${encodeURIComponent(id)}`

/** The buyer's delivery addresses, the default first. Saving one that has no `id` adds it, once for each `key`. */
export const addressesApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		addresses: build.query({ ...WHOLE_LIST, query: () => '/addresses', providesTags: ['Address'] }),
		saveAddress: build.mutation({
			query: ({ id, key, ...data }) =>
				id
					? { method: 'PATCH', url: addressUrl(id), data }
					: { method: 'POST', url: '/addresses', data, headers: { 'Idempotency-Key': key } },
			invalidatesTags: ['Address'],
		}),
		deleteAddress: build.mutation({
			query: (id) => ({ method: 'DELETE', url: addressUrl(id) }),
			invalidatesTags: ['Address'],
		}),
	}),
})

export const { useAddressesQuery, useSaveAddressMutation, useDeleteAddressMutation } = addressesApi
