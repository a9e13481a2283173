import { KEPT, pagedList, shopApi, WHOLE_LIST } from './shopApi'

/** The public catalogue. Home's lists stay on the device; searches do not. */
export const catalogApi = shopApi.injectEndpoints({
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
