import { KEPT, pagedList, shopApi, WHOLE_LIST } from './shopApi'

/** The public catalogue. */
export const catalogApi = shopApi.injectEndpoints({
	endpoints: (build) => ({
		categories: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/categories' }),
		offers: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/offers' }),
		products: build.infiniteQuery({
			...KEPT,
			...pagedList((categoryId) => ({ url: '/products', params: { categoryId } })),
		}),
		product: build.query({ query: (id) => `/products/${encodeURIComponent(id)}`, providesTags: ['Product'] }),
	}),
})

export const { useCategoriesQuery, useOffersQuery, useProductsInfiniteQuery, useProductQuery } = catalogApi
