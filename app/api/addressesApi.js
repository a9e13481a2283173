import { shopApi, WHOLE_LIST } from './shopApi'

/** The buyer's delivery addresses, the default first. */
export const addressesApi = shopApi.injectEndpoints({
	endpoints: (build) => ({
		addresses: build.query({ ...WHOLE_LIST, query: () => '/addresses', providesTags: ['Address'] }),
		addAddress: build.mutation({
			query: (data) => ({ method: 'POST', url: '/addresses', data }),
			invalidatesTags: ['Address'],
		}),
	}),
})

export const { useAddressesQuery, useAddAddressMutation } = addressesApi
