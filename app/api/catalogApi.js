import { KEPT, pagedList, baseApi, WHOLE_LIST } from './baseApi'

/** The public catalogue. Home's lists stay on the device; searches do not. */
export const catalogApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		categories: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/categories' }),
		offers: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/offers', providesTags: ['Offer'] }),
		products: build.infiniteQuery({
			...KEPT,
			...pagedList((categoryId) => ({ url: '/products', params: { categoryId } })),
			providesTags: ['Product'],
		}),
		searchProducts: build.infiniteQuery({
			...pagedList((filters) => ({ url: '/products', params: filters })),
			providesTags: ['Product'],
		}),
		product: build.query({ query: (id) => `/products/${encodeURIComponent(id)}`, providesTags: ['Product'] }),
	}),
})

export const {
	useCategoriesQuery,
	useOffersQuery,
	useProductsInfiniteQuery,
	useSearchProductsInfiniteQuery,
	useProductQuery,
} = catalogApi
