import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { itemsOf } from '../../api/baseApi'
import { catalogApi, useProductsInfiniteQuery } from '../../api/catalogApi'
import { useIsOnline } from '../../hooks/useIsOnline'

const selectAllProducts = catalogApi.endpoints.products.select(undefined)

/** The query for a category's products, or for all. Offline, a category that is not cached is picked out of all. */
export const useCategoryProducts = (categoryId) => {
	const query = useProductsInfiniteQuery(categoryId)
	const isOnline = useIsOnline()
	const all = useSelector((state) => selectAllProducts(state).data)
	const picked = useMemo(() => {
		const items = itemsOf(all).filter((product) => product.categoryId === categoryId)
		return items.length > 0 ? { pages: [{ items }] } : undefined
	}, [all, categoryId])
	return query.currentData || isOnline ? query : { ...query, currentData: picked, hasNextPage: false }
}
