import { lowestInstallmentOf } from '@installment-shopping/rules'
import { baseApi, KEPT, pagedList, selectListed, WHOLE_LIST } from './baseApi'

const PRODUCT_LISTS = { type: 'Product', id: 'LIST' }

// The exact stock is left out: it changes with each sale, and a tile only says when it is zero.
const describeTile = (product) =>
	JSON.stringify([
		product.name,
		product.imageUrls[0],
		product.cashPrice,
		product.stock === 0,
		lowestInstallmentOf(product),
	])

// A product that is gone, or differs from its tile, shows that staff have edited the catalogue since it was read.
const refreshListsIfStale = async (id, { queryFulfilled, dispatch, getState }) => {
	const { data: product, error } = await queryFulfilled.catch((failure) => failure)
	const listed = selectListed(getState(), ['products', 'searchProducts'], id)
	const hasChanged = product && listed && describeTile(product) !== describeTile(listed)
	if (hasChanged || error?.status === 404) dispatch(baseApi.util.invalidateTags([PRODUCT_LISTS, 'Offer']))
}

/** The public catalogue. Home's lists stay on the device; searches do not. */
export const catalogApi = baseApi.injectEndpoints({
	endpoints: (build) => ({
		categories: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/categories' }),
		offers: build.query({ ...KEPT, ...WHOLE_LIST, query: () => '/offers', providesTags: ['Offer'] }),
		products: build.infiniteQuery({
			...KEPT,
			...pagedList((categoryId) => ({ url: '/products', params: { categoryId } })),
			providesTags: [PRODUCT_LISTS],
		}),
		searchProducts: build.infiniteQuery({
			...pagedList((filters) => ({ url: '/products', params: filters })),
			providesTags: [PRODUCT_LISTS],
		}),
		product: build.query({
			query: (id) => `/products/${encodeURIComponent(id)}`,
			providesTags: ['Product'],
			onQueryStarted: refreshListsIfStale,
		}),
	}),
})

export const {
	useCategoriesQuery,
	useOffersQuery,
	useProductsInfiniteQuery,
	useSearchProductsInfiniteQuery,
	useProductQuery,
} = catalogApi
