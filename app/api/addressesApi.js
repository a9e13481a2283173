import { baseApi, WHOLE_LIST } from './baseApi'

const pathOf = (id) => `/addresses/${encodeURIComponent(id)}`

/** The buyer's delivery addresses, the default first. Saving one that has no `id` adds it. */
export const addressesApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		addresses: build.query({ ...WHOLE_LIST, query: () => '/addresses', providesTags: ['Address'] }),
		saveAddress: build.mutation({
			query: ({ id, ...data }) =>
				id ? { method: 'PATCH', url: pathOf(id), data } : { method: 'POST', url: '/addresses', data },
			invalidatesTags: ['Address'],
		}),
		deleteAddress: build.mutation({
			query: (id) => ({ method: 'DELETE', url: pathOf(id) }),
			invalidatesTags: ['Address'],
		}),
	}),
})

export const { useAddressesQuery, useSaveAddressMutation, useDeleteAddressMutation } = addressesApi
